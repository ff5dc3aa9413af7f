import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Section } from "@/components/lists/Section";
import { IconNote } from "@/components/messages/IconNote";
import { NoteCard } from "@/components/messages/NoteCard";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findAssignedTrainer } from "@/lib/core/selectors";
import { findOwnerTrainer } from "@/lib/memberships/roster";
import { canManageBarn, isClient } from "@/lib/permissions";

export const ROSTER_ROLES = ["trainer", "client"] as const;
export type RosterRole = (typeof ROSTER_ROLES)[number];

const HEADINGS = {
  trainer: {
    title: "Trainers",
    actionLabel: "Add myself",
    routeName: "AddOwnerTrainer",
    emptyMessage: "No trainers yet. Lessons can be booked once one has joined.",
  },
  client: {
    title: "Clients",
    actionLabel: "Add a rider",
    routeName: "AddRider",
    emptyMessage: "No clients yet. They join with the barn’s code.",
  },
} as const;

interface RosterHeadingProps {
  role: RosterRole;
  memberCount: number;
}

export function RosterHeading({ role, memberCount }: RosterHeadingProps): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const areOthersHidden =
    isClient({ role }) && isClient(viewer) && !findAssignedTrainer(records, viewer.id);
  const canAdd =
    useWritePermission(canManageBarn) && (isClient({ role }) || !findOwnerTrainer(records));
  const { title, actionLabel, routeName, emptyMessage } = HEADINGS[role];
  const action = { label: actionLabel, onPress: () => navigation.navigate(routeName) };
  return (
    <Box paddingTop="xs">
      <Section
        title={areOthersHidden ? title : `${title} · ${memberCount}`}
        action={canAdd ? action : undefined}
      >
        {areOthersHidden && (
          <Box paddingBottom="m">
            <IconNote
              icon="lock-closed-outline"
              text="You’ll see the other riders once the barn gives you a trainer."
            />
          </Box>
        )}
        {memberCount === 0 && <NoteCard message={emptyMessage} />}
      </Section>
    </Box>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { PunchCard } from "@/components/credits/PunchCard";
import { Section } from "@/components/lists/Section";
import { NoteCard } from "@/components/messages/NoteCard";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { hasVisibleBalance, listClientPrepayments } from "@/lib/credits/balances";
import { canManageBarn } from "@/lib/permissions";

export function PackageSection({ member }: { member: Profile }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const canAdd = useWritePermission(canManageBarn);
  const hasPrepaid = listClientPrepayments(records, member.id).length > 0;
  if (!hasVisibleBalance(records, viewer, member) || !(canAdd || hasPrepaid)) return null;
  const addAction = {
    label: "Add a package",
    onPress: () => navigation.navigate("EditPackage", { clientProfileId: member.id }),
  };
  return (
    <Section title="Package" action={canAdd ? addAction : undefined}>
      {hasPrepaid ? (
        <PunchCard clientProfileId={member.id} />
      ) : (
        <NoteCard message="No package or tuition yet." />
      )}
    </Section>
  );
}

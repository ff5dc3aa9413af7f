import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { IllustratedMessage } from "@/components/IllustratedMessage";
import { OpenGateScene } from "@/components/illustrations/OpenGateScene";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { buildInvitation, formatJoinCode } from "@/lib/members/descriptions";
import { NoteCard } from "@/screens/network/NoteCard";
import { useCanManageBarn } from "@/screens/network/usePermissions";

/** Shows a new barn the three ways to its first member. */
export function EmptyRoster(): ReactNode {
  const navigation = useNavigation();
  const { name, joinCode } = useRecords().barn;
  const { sharing } = useServices();
  const canManageBarn = useCanManageBarn();
  if (!canManageBarn || !joinCode)
    return <NoteCard message="No members yet. Renew to invite them." />;
  return (
    <>
      <IllustratedMessage
        title="Invite your barn"
        message={`Trainers and clients join with the code ${formatJoinCode(joinCode)} and their name.`}
        illustration={<OpenGateScene />}
        action={{
          label: "Share the code",
          onPress: () => void sharing.shareText(buildInvitation(name, joinCode)),
        }}
      />
      <RowGroup>
        <ListRow
          title="Add myself as a trainer"
          subtitle="Included with the barn"
          leading={<IconTile icon="school-outline" />}
          onPress={() => navigation.navigate("AddOwnerTrainer")}
        />
        <ListRow
          title="Add a rider"
          subtitle="For someone who has no phone"
          leading={<IconTile icon="person-add-outline" />}
          onPress={() => navigation.navigate("AddRider")}
        />
      </RowGroup>
    </>
  );
}

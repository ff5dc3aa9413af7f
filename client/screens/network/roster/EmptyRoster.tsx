import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { OpenGateScene } from "@/components/illustrations/OpenGateScene";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ShareCodeButton } from "@/components/membership/ShareCodeButton";
import { NoteCard } from "@/components/messages/NoteCard";
import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { canManageBarn } from "@/lib/permissions";
import { ImportRidersRow } from "@/screens/network/import/ImportRidersRow";

/** Shows the actions that add a barn's first member. */
export function EmptyRoster(): ReactNode {
  const navigation = useNavigation();
  const { joinCode } = useRecords().barn;
  const canManage = useWritePermission(canManageBarn);
  if (!canManage || !joinCode) return <NoteCard message="No members yet. Renew to invite them." />;
  return (
    <RowGroup>
      <Box padding="l" gap="m">
        <Box flexDirection="row" alignItems="center" gap="l">
          <Box aria-hidden width={84} height={84} borderRadius="round" overflow="hidden">
            <OpenGateScene />
          </Box>
          <Box flex={1} gap="xs">
            <Text role="heading" variant="section">
              Invite your barn
            </Text>
            <Text variant="secondary">
              Trainers and clients need only your join code and their name.
            </Text>
          </Box>
        </Box>
        <ShareCodeButton joinCode={joinCode} />
      </Box>
      <ListRow
        title="Add myself as a trainer"
        subtitle="Included with the barn"
        leading={<IconTile icon="school-outline" />}
        onPress={() => navigation.navigate("AddOwnerTrainer")}
      />
      <ListRow
        title="Add a rider"
        subtitle="For someone without the app"
        leading={<IconTile icon="person-add-outline" />}
        onPress={() => navigation.navigate("AddRider")}
      />
      <ImportRidersRow />
    </RowGroup>
  );
}

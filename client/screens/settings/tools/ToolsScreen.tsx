import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { StatusChip } from "@/components/messages/StatusChip";
import { useIsDelegate } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { Role } from "@/lib/core/records";
import { canManageBarn } from "@/lib/permissions";
import { BARN_TOOLS, type Tool } from "@/screens/settings/tools/barn-tools";
import type { ScreenProps } from "@/types/routes";

const SHARING_DESCRIPTIONS: Record<Role, string> = {
  barn: "Let someone help run the barn, or take it over",
  trainer: "Let an assistant manage your schedule from their own phone",
  client: "Let a second parent or a partner book from their own phone",
};

export function ToolsScreen({ navigation }: ScreenProps<"Tools">): ReactNode {
  const profile = useProfile();
  const records = useRecords();
  const isDelegate = useIsDelegate();
  const sharingTool: Tool = {
    title: isDelegate ? "Shared with you" : "Share this profile",
    description: isDelegate
      ? "This profile belongs to someone else"
      : SHARING_DESCRIPTIONS[profile.role],
    icon: "people-outline",
    tone: "class",
    routeName: "Sharing",
  };

  function renderTool(tool: Tool, isInUse = false): ReactNode {
    return (
      <ListRow
        key={tool.routeName}
        title={tool.title}
        subtitle={tool.description}
        leading={<IconTile icon={tool.icon} tone={tool.tone} />}
        trailing={isInUse && <StatusChip label="In use" tone="primary" />}
        onPress={() => navigation.navigate(tool.routeName)}
      />
    );
  }

  return (
    <Screen title="More tools" subtitle={profile.displayName}>
      {canManageBarn(profile) && (
        <>
          <Text variant="secondary">
            All optional, at no extra cost. Members see a tool only once you set it up.
          </Text>
          <RowGroup>{BARN_TOOLS.map((tool) => renderTool(tool, tool.isInUse(records)))}</RowGroup>
        </>
      )}
      <RowGroup>{renderTool(sharingTool)}</RowGroup>
    </Screen>
  );
}

import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { IconButton } from "@/components/buttons/IconButton";
import { ListRow, ROW_LAYOUT } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { listLevels } from "@/lib/booking-rules/levels";
import { formatCount } from "@/lib/core/text";
import { canManageBarn } from "@/lib/permissions";
import { buildReorderDrafts, countLevelRiders } from "@/screens/levels/level-edits";
import { LevelSheet } from "@/screens/levels/LevelSheet";
import type { LevelRecord } from "@/types/api.generated";

/** The barn's levels, which the barn can add to, reorder, rename and delete. */
export function LevelSection(): ReactNode {
  const session = useProfileSession();
  const records = useRecords();
  const canEdit = useWritePermission(canManageBarn);
  const [sheet, setSheet] = useState<{ level?: LevelRecord }>();
  const levels = listLevels(records);
  const reordering = useAction((level: LevelRecord, newIndex: number) =>
    session.enqueueMutations(...buildReorderDrafts(levels, level, newIndex)),
  );

  function renderLevel(level: LevelRecord, index: number): ReactNode {
    const subtitle = formatCount(countLevelRiders(records, level), "rider");
    if (!canEdit) return <ListRow key={level.id} title={level.name} subtitle={subtitle} />;
    return (
      <Box key={level.id} flexDirection="row" alignItems="center" paddingRight="s">
        <Touchable {...ROW_LAYOUT} flex={1} onPress={() => setSheet({ level })}>
          <Box flex={1}>
            <Text variant="strong" color="primary">
              {level.name}
            </Text>
            <Text variant="secondary">{subtitle}</Text>
          </Box>
        </Touchable>
        <IconButton
          icon="arrow-up"
          label={`Move ${level.name} earlier`}
          isDisabled={index === 0}
          onPress={() => reordering.run(level, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${level.name} later`}
          isDisabled={index === levels.length - 1}
          onPress={() => reordering.run(level, index + 1)}
        />
      </Box>
    );
  }

  return (
    <Section
      title="Easiest first"
      action={canEdit ? { label: "Add a level", onPress: () => setSheet({}) } : undefined}
    >
      <ErrorBanner message={reordering.errorMessage} />
      <RowGroup>{levels.map(renderLevel)}</RowGroup>
      {sheet && <LevelSheet level={sheet.level} onClose={() => setSheet(undefined)} />}
    </Section>
  );
}

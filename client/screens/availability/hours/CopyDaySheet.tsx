import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { Tile, TileGrid } from "@/components/forms/TileGrid";
import { Sheet } from "@/components/layout/Sheet";
import { listDayRanges, replaceDayRanges } from "@/lib/availability/hours";
import { toggleItem } from "@/lib/core/collections";
import { listWeekdays } from "@/lib/core/dates";
import { formatCount } from "@/lib/core/text";
import { FIRST_WEEKDAY, formatCompactRange, formatWeekday } from "@/services/locale";
import type { WeeklyRange } from "@/types/api.generated";

const WEEKDAYS = listWeekdays(FIRST_WEEKDAY);

interface CopyDaySheetProps {
  weekly: WeeklyRange[];
  emptyLabel: string;
  onChange: (weekly: WeeklyRange[]) => void;
  onClose: () => void;
}

export function CopyDaySheet({
  weekly,
  emptyLabel,
  onChange,
  onClose,
}: CopyDaySheetProps): ReactNode {
  const [sourceWeekday, setSourceWeekday] = useState(
    WEEKDAYS.find((weekday) => listDayRanges(weekly, weekday).length > 0) ?? FIRST_WEEKDAY,
  );
  const [checkedWeekdays, setCheckedWeekdays] = useState<number[]>([]);
  const sourceRanges = listDayRanges(weekly, sourceWeekday);
  const targetWeekdays = checkedWeekdays.filter((weekday) => weekday !== sourceWeekday);

  function copyRanges(): void {
    onClose();
    onChange(replaceDayRanges(weekly, targetWeekdays, sourceRanges));
  }

  const hasTargets = targetWeekdays.length > 0;
  const copyLabel = hasTargets
    ? `Copy to ${formatCount(targetWeekdays.length, "day")}`
    : "Pick the days to copy to";
  return (
    <Sheet
      title="Copy a day"
      onClose={onClose}
      footer={<Button label={copyLabel} isDisabled={!hasTargets} onPress={copyRanges} />}
    >
      <WeekdayTiles
        title="Copy from"
        role="radio"
        weekdays={WEEKDAYS}
        selectedWeekdays={[sourceWeekday]}
        onPress={setSourceWeekday}
        hint={sourceRanges.map(formatCompactRange).join(", ") || emptyLabel}
      />
      <WeekdayTiles
        title="Copy to"
        role="checkbox"
        hint="Replaces the hours of these days"
        weekdays={WEEKDAYS.filter((weekday) => weekday !== sourceWeekday)}
        selectedWeekdays={targetWeekdays}
        onPress={(weekday) => setCheckedWeekdays(toggleItem(checkedWeekdays, weekday))}
      />
    </Sheet>
  );
}

interface WeekdayTilesProps {
  title: string;
  hint: string;
  role: "radio" | "checkbox";
  weekdays: number[];
  selectedWeekdays: number[];
  onPress: (weekday: number) => void;
}

function WeekdayTiles({
  title,
  hint,
  role,
  weekdays,
  selectedWeekdays,
  onPress,
}: WeekdayTilesProps): ReactNode {
  return (
    <Box>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <Text variant="secondary" marginBottom="s">
        {hint}
      </Text>
      <TileGrid role={role === "radio" ? "radiogroup" : "group"} label={title} columnCount={4}>
        {weekdays.map((weekday) => (
          <Tile
            key={weekday}
            role={role}
            label={formatWeekday(weekday, "weekday")}
            accessibilityLabel={formatWeekday(weekday, "longWeekday")}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => onPress(weekday)}
          />
        ))}
      </TileGrid>
    </Box>
  );
}

import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { IconButton } from "@/components/buttons/IconButton";
import { SIZES } from "@/constants/theme";
import { suggestNextRange } from "@/lib/availability/hours";
import { mergeIntervals } from "@/lib/core/intervals";
import { useEntryEditor } from "@/screens/availability/editor/useEntryEditor";
import { TimeRangeSheet } from "@/screens/availability/hours/TimeRangeSheet";
import { formatCompactRange } from "@/services/locale";
import type { TimeRange } from "@/types/api.generated";

interface DayHoursRowProps {
  label: string;
  /** Names the hours in the sheet and for screen readers, such as "Monday hours". */
  title: string;
  emptyLabel: string;
  /** Sorted and merged, as are the ranges that `onChange` receives. */
  ranges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

export function DayHoursRow({
  label,
  title,
  emptyLabel,
  ranges,
  onChange,
}: DayHoursRowProps): ReactNode {
  const listOtherRanges = ({ start, end }: TimeRange): TimeRange[] =>
    ranges.filter((range) => range.start !== start || range.end !== end);
  const { addEntry, editEntry, sheetProps } = useEntryEditor<TimeRange>({
    onApply: (range, initialRange) =>
      onChange(mergeIntervals([...listOtherRanges(initialRange), range])),
    onRemove: (range) => onChange(listOtherRanges(range)),
  });
  return (
    <Box flexDirection="row" alignItems="center" paddingLeft="l" paddingVertical="xs">
      <Text variant="strong" minWidth={44} paddingRight="s">
        {label}
      </Text>
      <Box flex={1} flexDirection="row" flexWrap="wrap" columnGap="xs">
        {ranges.length === 0 && <Text variant="secondary">{emptyLabel}</Text>}
        {ranges.map((range) => (
          <Touchable
            key={range.start}
            aria-label={`${title}: ${formatCompactRange(range)}`}
            onPress={() => editEntry(range)}
            minHeight={SIZES.touchTarget}
            maxWidth="100%"
            justifyContent="center"
          >
            <Box
              paddingHorizontal="s"
              paddingVertical="xs"
              borderRadius="cell"
              backgroundColor="primaryTint"
            >
              <Text variant="label" color="primary">
                {formatCompactRange(range)}
              </Text>
            </Box>
          </Touchable>
        ))}
      </Box>
      <IconButton
        icon="add-circle-outline"
        label={`Add ${title}`}
        onPress={() => addEntry(suggestNextRange(ranges))}
      />
      {sheetProps && (
        <TimeRangeSheet
          {...sheetProps}
          title={title}
          otherRanges={listOtherRanges(sheetProps.initialEntry)}
        />
      )}
    </Box>
  );
}

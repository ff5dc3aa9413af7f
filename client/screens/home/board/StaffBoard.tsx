import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Chip } from "@/components/buttons/Chip";
import { IconButton } from "@/components/buttons/IconButton";
import { PickerChip } from "@/components/forms/PickerChip";
import { StatusBanners } from "@/components/status/StatusBanners";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { useWritePermission } from "@/hooks/usePermissions";
import { useIsWindowTall } from "@/hooks/useWindowSize";
import { canScheduleLessons } from "@/lib/permissions";
import { BoardDatePicker } from "@/screens/home/board/BoardDatePicker";
import { BoardGrid } from "@/screens/home/board/BoardGrid";
import { DaySheetButton } from "@/screens/home/board/DaySheetButton";
import { EmptyBoard } from "@/screens/home/board/EmptyBoard";
import type { BoardGrouping } from "@/screens/home/board/model/columns";
import { useBoardDay } from "@/screens/home/board/useBoardDay";

const GROUPING_OPTIONS: { value: BoardGrouping; label: string }[] = [
  { value: "trainer", label: "Trainers" },
  { value: "venue", label: "Venues" },
  { value: "horse", label: "Horses" },
];

export function StaffBoard(): ReactNode {
  const navigation = useNavigation();
  const canSchedule = useWritePermission(canScheduleLessons);
  const [grouping, setGrouping] = useState<BoardGrouping>("trainer");
  const day = useBoardDay(grouping);
  const isCompact = !useIsWindowTall();
  return (
    <Box flex={1} paddingHorizontal="l" paddingTop="xs" gap="xs">
      <StatusBanners />
      <TimeZoneNote />
      <Box
        flexDirection="row"
        flexWrap="wrap"
        alignItems="flex-end"
        columnGap={isCompact ? "s" : "xl"}
      >
        <BoardDatePicker day={day} />
        <Box flexGrow={1} flexDirection="row" justifyContent="space-between">
          {isCompact ? (
            <PickerChip
              title="Columns"
              options={GROUPING_OPTIONS}
              value={grouping}
              onChange={setGrouping}
            />
          ) : (
            <Box role="radiogroup" aria-label="Columns" flexDirection="row" gap="s">
              {GROUPING_OPTIONS.map(({ value, label }) => (
                <Chip
                  key={value}
                  role="radio"
                  label={label}
                  isSelected={value === grouping}
                  onPress={() => setGrouping(value)}
                />
              ))}
            </Box>
          )}
          <Box flexDirection="row">
            {canSchedule && (
              <IconButton
                icon="add-circle-outline"
                label="New class on this day"
                onPress={() => navigation.navigate("CreateGroupClass", { date: day.date })}
              />
            )}
            <DaySheetButton date={day.date} columns={day.columns} />
          </Box>
        </Box>
      </Box>
      {day.columns.length > 0 ? (
        <BoardGrid key={day.date} day={day} />
      ) : (
        <EmptyBoard grouping={grouping} />
      )}
    </Box>
  );
}

import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Chip } from "@/components/buttons/Chip";
import { EmptyBoard } from "@/screens/home/board/EmptyBoard";
import { BoardGrid } from "@/screens/home/board/grid/BoardGrid";
import { listBoardColumns } from "@/screens/home/board/model/columns";
import type { BoardDay } from "@/screens/home/board/model/day";
import type { BoardLayout } from "@/stores/device-store";

type GridGrouping = BoardLayout["grouping"];

const GROUPING_OPTIONS: { value: GridGrouping; label: string }[] = [
  { value: "trainer", label: "Trainers" },
  { value: "venue", label: "Venues" },
];

interface GridViewProps {
  day: BoardDay;
  grouping: GridGrouping;
  onChangeGrouping: (grouping: GridGrouping) => void;
}

export function GridView({ day, grouping, onChangeGrouping }: GridViewProps): ReactNode {
  const columns = listBoardColumns(day, grouping);
  return (
    <Box flex={1} paddingHorizontal="l" gap="xs">
      <Box role="radiogroup" aria-label="Columns" flexDirection="row" gap="s">
        {GROUPING_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === grouping}
            onPress={() => onChangeGrouping(value)}
          />
        ))}
      </Box>
      {columns.length > 0 ? (
        <BoardGrid key={day.date} day={day} columns={columns} />
      ) : (
        <EmptyBoard grouping={grouping} />
      )}
    </Box>
  );
}

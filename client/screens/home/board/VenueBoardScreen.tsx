import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Screen } from "@/components/layout/Screen";
import { SyncBanner } from "@/components/status/SyncBanner";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { BoardDatePicker } from "@/screens/home/board/BoardDatePicker";
import { BoardGrid } from "@/screens/home/board/BoardGrid";
import { EmptyBoard } from "@/screens/home/board/EmptyBoard";
import { useBoardDay } from "@/screens/home/board/useBoardDay";
import type { ScreenProps } from "@/types/routes";

export function VenueBoardScreen({ route }: ScreenProps<"VenueBoard">): ReactNode {
  const day = useBoardDay("venue", route.params.date);
  return (
    <Screen title="Venue board" subtitle="See when each venue is free" hasOwnScrolling>
      <Box flex={1} paddingHorizontal="l" paddingTop="s" gap="s">
        <SyncBanner />
        <TimeZoneNote />
        <Box flexDirection="row">
          <BoardDatePicker day={day} />
        </Box>
        {day.columns.length > 0 ? (
          <BoardGrid key={day.date} day={day} />
        ) : (
          <EmptyBoard grouping="venue" />
        )}
      </Box>
    </Screen>
  );
}

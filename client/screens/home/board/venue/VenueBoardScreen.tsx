import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { SyncBanner } from "@/components/status/SyncBanner";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { BoardHeader } from "@/screens/home/board/BoardHeader";
import { EmptyBoard } from "@/screens/home/board/EmptyBoard";
import { BoardGrid } from "@/screens/home/board/grid/BoardGrid";
import { listBoardColumns } from "@/screens/home/board/model/columns";
import { isTimed } from "@/screens/home/board/model/entries";
import { SwipeArea } from "@/screens/home/board/SwipeArea";
import { useBoardDate } from "@/screens/home/board/useBoardDate";
import { useBoardDay } from "@/screens/home/board/useBoardDay";
import { VenueSummary } from "@/screens/home/board/venue/VenueSummary";
import type { ScreenProps } from "@/types/routes";

export function VenueBoardScreen({ route }: ScreenProps<"VenueBoard">): ReactNode {
  const selection = useBoardDate(route.params.date);
  const day = useBoardDay(selection.date);
  // A training day occupies no venue time, so it tells a client nothing about when one is free.
  const columns = listBoardColumns({ ...day, entries: day.entries.filter(isTimed) }, "venue");
  return (
    <Box flex={1} backgroundColor="page">
      <BoardHeader selection={selection} subtitle="Venue board" />
      <SwipeArea flex={1} onSwipe={selection.shiftDays}>
        <Box flex={1} paddingHorizontal="l" paddingTop="m" gap="m">
          <SyncBanner />
          <TimeZoneNote />
          {columns.length > 0 ? (
            <>
              <VenueSummary day={day} columns={columns} />
              <BoardGrid key={day.date} day={day} columns={columns} />
            </>
          ) : (
            <EmptyBoard grouping="venue" />
          )}
        </Box>
      </SwipeArea>
    </Box>
  );
}

import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { StatusBanners } from "@/components/status/StatusBanners";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { joinDetails } from "@/lib/core/text";
import { BoardActions } from "@/screens/home/board/BoardActions";
import { BoardHeader } from "@/screens/home/board/BoardHeader";
import { GridView } from "@/screens/home/board/grid/GridView";
import { HorsesView } from "@/screens/home/board/horses/HorsesView";
import { summarizeEntries } from "@/screens/home/board/model/rides";
import { PrintSheet } from "@/screens/home/board/PrintSheet";
import { RidesView } from "@/screens/home/board/rides/RidesView";
import { useHorseAssignment } from "@/screens/home/board/rides/useHorseAssignment";
import { SwipeArea } from "@/screens/home/board/SwipeArea";
import { useBoardDate } from "@/screens/home/board/useBoardDate";
import { useBoardDay } from "@/screens/home/board/useBoardDay";
import { useBoardLayout } from "@/screens/home/board/useBoardLayout";
import { ViewSelector } from "@/screens/home/board/ViewSelector";
import { WeekView } from "@/screens/home/board/week/WeekView";

export function BoardScreen(): ReactNode {
  const selection = useBoardDate();
  const day = useBoardDay(selection.date);
  const [layout, changeLayout] = useBoardLayout();
  const [isPrinting, setIsPrinting] = useState(false);
  const [horseAssignment, horsePicker] = useHorseAssignment(day.entries);
  const { date } = day;
  const isWeek = layout.view === "week";
  // Grid and Horses have no height to spare for event banners.
  const headerEvents = layout.view === "grid" || layout.view === "horses" ? day.events : [];

  function openDay(pressedDate: string): void {
    selection.selectDate(pressedDate);
    changeLayout({ view: "rides" });
  }

  function renderView(): ReactNode {
    switch (layout.view) {
      case "rides":
        return <RidesView day={day} horseAssignment={horseAssignment} />;
      case "grid":
        return (
          <GridView
            day={day}
            grouping={layout.grouping}
            onChangeGrouping={(grouping) => changeLayout({ grouping })}
          />
        );
      case "horses":
        // The key resets each day's scroll position.
        return <HorsesView key={date} day={day} />;
      case "week":
        return <WeekView date={date} bounds={selection.bounds} onOpenDay={openDay} />;
    }
  }

  return (
    <Box flex={1} backgroundColor="page">
      <BoardHeader
        selection={selection}
        subtitle={joinDetails(
          ...headerEvents.map(({ title }) => title),
          summarizeEntries(day.entries),
        )}
        action={{
          icon: "print-outline",
          label: `Print or share this ${isWeek ? "week" : "day"}`,
          onPress: () => setIsPrinting(true),
        }}
      />
      <Box {...CENTERED_COLUMN} paddingHorizontal="l" paddingTop="m" paddingBottom="xs" gap="s">
        <Box flexDirection="row" alignItems="center" gap="s">
          <ViewSelector value={layout.view} onChange={(view) => changeLayout({ view })} />
          <BoardActions date={date} />
        </Box>
        <StatusBanners />
        <TimeZoneNote />
      </Box>
      <SwipeArea flex={1} onSwipe={(step) => selection.shiftDays(isWeek ? 7 * step : step)}>
        {renderView()}
      </SwipeArea>
      {/* Inside the swipe area, a swipe across the picker would change the day. */}
      {horsePicker}
      {isPrinting && <PrintSheet day={day} layout={layout} onClose={() => setIsPrinting(false)} />}
    </Box>
  );
}

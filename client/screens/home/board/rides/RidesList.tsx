import { type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { Section } from "@/components/lists/Section";
import { useBottomInset } from "@/hooks/layout/useBottomInset";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfileState } from "@/hooks/useProfileSession";
import { isStaffForBooking } from "@/lib/permissions";
import { BoardBanners } from "@/screens/home/board/BoardBanners";
import type { BoardDay } from "@/screens/home/board/model/day";
import { type BoardEntry, isTimed } from "@/screens/home/board/model/entries";
import { takeEntriesToFill } from "@/screens/home/board/model/rides";
import { RideRow } from "@/screens/home/board/rides/RideRow";
import type { HorseAssignment } from "@/screens/home/board/rides/useHorseAssignment";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";

/** The header and the view selector are at least this high. */
const MIN_TOP_OFFSET = 160;
const SCROLL_INTERVAL_MS = 50;

interface RidesListProps {
  day: BoardDay;
  /** The rides, then the training days. */
  entries: BoardEntry[];
  horseAssignment: HorseAssignment;
}

/**
 * Renders one page of rows, and stays two pages ahead once it is scrolled. FlashList would take
 * twice as long to open, because it measures its rows two at a time.
 */
export function RidesList({ day, entries, horseAssignment }: RidesListProps): ReactNode {
  const { date, viewer } = day;
  const hasWriteAccess = useCanWrite();
  const unsentIds = useProfileState((state) => state.unsentIds);
  const { startTimeWidth } = useBoardMetrics();
  const refreshControl = useRefreshControl();
  const bottomInset = useBottomInset();
  const { height, fontScale } = useWindowDimensions();
  const pageHeight = height - MIN_TOP_OFFSET;

  const scrollViewRef = useRef<ScrollView>(null);
  const [pages, setPages] = useState({ date, count: 1 });
  if (pages.date !== date) setPages({ date, count: 1 });
  const isScrolledRef = useRef(false);
  useLayoutEffect(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    isScrolledRef.current = false;
  }, [date]);

  function addPages(scrollOffset: number): void {
    if (scrollOffset <= 0) return;
    isScrolledRef.current = true;
    const count = Math.ceil(scrollOffset / pageHeight) + 2;
    if (count > pages.count) setPages({ date, count });
  }

  function renderCard(cardEntries: BoardEntry[]): ReactNode {
    return (
      <Card paddingVertical="none">
        {cardEntries.map((entry, index) => (
          <RideRow
            key={index}
            entry={entry}
            viewer={viewer}
            hasDivider={index > 0}
            unsentIds={unsentIds}
            startTimeWidth={startTimeWidth}
            horseAssignment={
              hasWriteAccess && isStaffForBooking(viewer, entry) ? horseAssignment : undefined
            }
          />
        ))}
      </Card>
    );
  }

  // Smaller text needs more rows.
  const renderedHeight = (pages.count * pageHeight) / Math.min(fontScale, 1);
  const renderedEntries = takeEntriesToFill(entries, renderedHeight);
  const rides = renderedEntries.filter(isTimed);
  const trainingDays = renderedEntries.slice(rides.length);
  return (
    <ScrollView
      ref={scrollViewRef}
      aria-label="The day’s rides"
      refreshControl={refreshControl}
      scrollEventThrottle={SCROLL_INTERVAL_MS}
      onScroll={({ nativeEvent }) => addPages(nativeEvent.contentOffset.y)}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      <Box {...CENTERED_COLUMN} padding="l" paddingTop="s" gap="s">
        <BoardBanners day={day} />
        {rides.length > 0 && renderCard(rides)}
        {trainingDays.length > 0 && (
          <Section title="In training">{renderCard(trainingDays)}</Section>
        )}
      </Box>
    </ScrollView>
  );
}

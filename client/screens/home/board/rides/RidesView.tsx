import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";

import { Box } from "@/components/base/Box";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { ScreenList } from "@/components/layout/ScreenList";
import { CardCell } from "@/components/lists/CardCell";
import { Section } from "@/components/lists/Section";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { LIGHT_THEME } from "@/constants/theme";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useWritePermission } from "@/hooks/usePermissions";
import { occupiesTrainerAndVenue } from "@/lib/booking-rules/rules";
import { canScheduleLessons } from "@/lib/permissions";
import { BoardBanners } from "@/screens/home/board/BoardBanners";
import type { BoardDay } from "@/screens/home/board/model/day";
import type { BoardEntry } from "@/screens/home/board/model/entries";
import { listTrainingDays } from "@/screens/home/board/model/rides";
import { RideRow } from "@/screens/home/board/rides/RideRow";

const TRAINING_HEADING = { type: "heading", id: "training" } as const;
/** In points. Each day renders twice this much below the screen when it opens. */
const DRAW_DISTANCE = 150;

interface EntryRow {
  type: BoardEntry["kind"];
  id: string;
  entry: BoardEntry;
  index: number;
  rowCount: number;
}

type Row = EntryRow | typeof TRAINING_HEADING;

function buildRows(entries: BoardEntry[]): EntryRow[] {
  const rowCount = entries.length;
  return entries.map((entry, index) => ({
    type: entry.kind,
    id: entry.id,
    entry,
    index,
    rowCount,
  }));
}

function renderRow({ item }: { item: Row }): ReactElement {
  if (item.type === "heading") return <Section title="In training" />;
  return (
    <CardCell index={item.index} rowCount={item.rowCount}>
      <RideRow entry={item.entry} />
    </CardCell>
  );
}

export function RidesView({ day }: { day: BoardDay }): ReactNode {
  const openTab = useOpenTab();
  const canBook = useWritePermission(canScheduleLessons) && !day.isClosed;
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<Row>>(null);
  // The list stays mounted when the date changes, so that it recycles its rows.
  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [day.date]);
  const trainingRows = buildRows(listTrainingDays(day.entries));
  const rows = [
    ...buildRows(day.entries.filter(occupiesTrainerAndVenue)),
    ...(trainingRows.length > 0 ? [TRAINING_HEADING, ...trainingRows] : []),
  ];

  if (rows.length === 0) {
    const action = {
      label: "Book a lesson",
      onPress: () => openTab({ screen: "Lesson", params: { date: day.date } }),
    };
    return (
      <ScreenBody refreshControl={refreshControl}>
        <BoardBanners day={day} />
        <IllustratedMessage
          illustration={<EmptyArenaScene />}
          title="No rides this day"
          message="Swipe sideways to see another day."
          action={canBook ? action : undefined}
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenList
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      refreshControl={refreshControl}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Box gap="s" paddingBottom="xs" style={{ marginTop: -LIGHT_THEME.spacing.m }}>
          <BoardBanners day={day} />
        </Box>
      }
    />
  );
}

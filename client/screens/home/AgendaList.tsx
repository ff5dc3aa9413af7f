import { type ReactElement, type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { ScreenList } from "@/components/layout/ScreenList";
import { ListHeading } from "@/components/lists/ListHeading";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { EventCard } from "@/components/schedule/EventCard";
import type { ScheduleCardOptions } from "@/components/schedule/ScheduleCard";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { type AgendaItem, getDetailRoute, insertDateHeadings } from "@/lib/bookings/agenda";
import { getMonthStart } from "@/lib/core/dates";
import type { EventItem } from "@/lib/events/events";
import { formatDate, formatRelativeDate } from "@/services/locale";

const FOOTER_ROW = { type: "footer", id: "today" } as const;
/** FlashList estimates a position for each item at every layout, and a barn has thousands. */
const PAGE_SIZE = 100;

interface AgendaListProps extends Pick<ScheduleCardOptions, "lead"> {
  items: (AgendaItem | EventItem)[];
  today: string;
  /** True if `children` include an empty state. */
  hasEmptyState: boolean;
  /** Scrolls above the items, and ends with the heading of the current day or month. */
  children: ReactNode;
  /** Scrolls between today's items and the later ones. */
  todayFooter?: ReactNode;
}

/** Cards that lead with the time are grouped by day, and those that lead with the date by month. */
export function AgendaList({
  items,
  lead,
  today,
  hasEmptyState,
  children,
  todayFooter,
}: AgendaListProps): ReactNode {
  const refreshControl = useRefreshControl();
  const [pageCount, setPageCount] = useState(1);
  // Unlike a list's header, this fills the screen, so that an empty state is centred. Switching
  // between the two remounts `children`, which would close a sheet that the user is typing in.
  if (hasEmptyState && items.length === 0)
    return (
      <ScreenBody refreshControl={refreshControl}>
        {children}
        {todayFooter}
      </ScreenBody>
    );

  const getHeadingDate = (date: string): string => (lead === "time" ? date : getMonthStart(date));
  const formatHeading = (date: string): string =>
    lead === "time" ? formatRelativeDate(date, today) : formatDate(date, "monthYear");
  const currentItems = items.filter(({ date }) => getHeadingDate(date) === getHeadingDate(today));
  const endIndex = currentItems.length + pageCount * PAGE_SIZE;
  const laterItems = items.slice(currentItems.length, endIndex);
  const rows = [
    ...currentItems,
    ...(todayFooter ? [FOOTER_ROW] : []),
    ...insertDateHeadings(laterItems, ({ date }) => getHeadingDate(date)),
  ];

  function renderRow(row: (typeof rows)[number]): ReactElement {
    if (row.type === "heading") return <ListHeading title={formatHeading(row.date)} />;
    if (row.type === "footer") return <Box gap="m">{todayFooter}</Box>;
    if (row.type === "event") return <EventCard event={row} lead={lead} />;
    return <AgendaRow item={row} lead={lead} />;
  }

  return (
    <ScreenList
      aria-label="Your schedule"
      data={rows}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      getItemType={({ type }) => type}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Box gap="m" paddingBottom={rows[0] === FOOTER_ROW ? "m" : "none"}>
          {children}
        </Box>
      }
      onEndReached={endIndex < items.length ? () => setPageCount(pageCount + 1) : undefined}
      onEndReachedThreshold={2}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

/** Each change rebuilds `item`, so `onPress` depends only on what identifies it. */
function AgendaRow({
  item,
  lead,
}: { item: AgendaItem } & Pick<AgendaListProps, "lead">): ReactNode {
  const { type, id } = item;
  const openRoute = useOpenRoute();
  return (
    <AgendaCard item={item} lead={lead} onPress={() => openRoute(getDetailRoute({ type, id }))} />
  );
}

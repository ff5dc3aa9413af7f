import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { ScreenList } from "@/components/layout/ScreenList";
import { SkeletonList } from "@/components/lists/SkeletonList";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useHistory } from "@/hooks/bookings/useHistory";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useIsBackfilling } from "@/hooks/useProfileSession";
import { buildBookingItem, insertDateHeadings } from "@/lib/bookings/agenda";
import { EMPTY_FILTER, type HistoryFilter, isFilterEmpty } from "@/lib/bookings/history";
import { getMonthStart } from "@/lib/core/dates";
import { describeQueryError } from "@/lib/core/error-messages";
import { EmptyHistory } from "@/screens/history/EmptyHistory";
import { HistoryCard } from "@/screens/history/HistoryCard";
import { HistoryToolbar } from "@/screens/history/HistoryToolbar";
import { MonthHeading } from "@/screens/history/MonthHeading";
import { canFetchNextPage } from "@/services/query-client";

interface HistoryListProps {
  filter: HistoryFilter;
  viewControl: ReactNode;
  onChangeFilter: (filter: HistoryFilter) => void;
}

export function HistoryList({ filter, viewControl, onChangeFilter }: HistoryListProps): ReactNode {
  const history = useHistory(filter);
  const isBackfilling = useIsBackfilling();
  const refreshControl = useRefreshControl();
  const bookings = history.data?.pages.flatMap((page) => page.bookings) ?? [];
  const monthTotals = history.data?.pages.flatMap((page) => page.monthTotals) ?? [];
  const hasBookings = bookings.length > 0;
  const isFiltered = !isFilterEmpty(filter);
  const rows = insertDateHeadings(bookings.map(buildBookingItem), ({ date }) =>
    getMonthStart(date),
  );

  const header = (
    <Box gap="s">
      <StatusBanners />
      {viewControl}
      {isBackfilling && (
        <Banner
          tone="neutral"
          icon="cloud-download-outline"
          message="Older history is still arriving. You can export once it’s all here."
        />
      )}
      {(hasBookings || isFiltered) && (
        <HistoryToolbar
          filter={filter}
          onChange={onChangeFilter}
          canExport={hasBookings && !isBackfilling}
        />
      )}
      <ErrorBanner message={describeQueryError(history)} onRetry={() => void history.refetch()} />
    </Box>
  );
  const emptyState = (
    <Box paddingTop="l">
      {isBackfilling ? (
        <SkeletonList />
      ) : (
        <EmptyHistory isFiltered={isFiltered} onClearFilter={() => onChangeFilter(EMPTY_FILTER)} />
      )}
    </Box>
  );
  return (
    <ScreenList
      aria-label="Past and cancelled bookings"
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      refreshControl={refreshControl}
      onEndReached={canFetchNextPage(history) ? history.fetchNextPage : undefined}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={history.data || isBackfilling ? emptyState : null}
      renderItem={({ item: row }) =>
        row.type === "heading" ? (
          <MonthHeading
            monthStart={row.date}
            totals={monthTotals.find(({ monthStart }) => monthStart === row.date)}
          />
        ) : (
          <HistoryCard booking={row} />
        )
      }
    />
  );
}

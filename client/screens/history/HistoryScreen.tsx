import { type ReactNode, useState } from "react";

import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { TabScreen } from "@/components/layout/TabScreen";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile } from "@/hooks/useProfileSession";
import { EMPTY_FILTER, getMonthRange } from "@/lib/bookings/history";
import { getMonthStart, shiftDate } from "@/lib/core/dates";
import { canManageBarn, isStaff } from "@/lib/permissions";
import { HistoryList } from "@/screens/history/HistoryList";
import { MonthReportList, type ReportGrouping } from "@/screens/history/MonthReportList";

type HistoryView = "bookings" | ReportGrouping;

/** In a month's first days, staff are closing the previous one. */
const MONTH_END_DAY_COUNT = 5;

const BARN_VIEWS = [
  { value: "bookings", label: "Bookings" },
  { value: "rider", label: "By rider" },
  { value: "trainer", label: "By trainer" },
] as const;
const TRAINER_VIEWS = [
  { value: "bookings", label: "Bookings" },
  { value: "rider", label: "My totals" },
] as const;

export function HistoryScreen(): ReactNode {
  const viewer = useProfile();
  const today = useBarnTime().date;
  const [view, setView] = useState<HistoryView>("bookings");
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [pickedMonthStart, setPickedMonthStart] = useState<string>();
  const monthStart = pickedMonthStart ?? getMonthStart(shiftDate(today, -MONTH_END_DAY_COUNT));

  function showBookings(memberId: string): void {
    setFilter({ ...EMPTY_FILTER, period: getMonthRange(monthStart), memberId });
    setView("bookings");
  }

  const viewControl = isStaff(viewer) && (
    <SegmentedControl<HistoryView>
      options={canManageBarn(viewer) ? BARN_VIEWS : TRAINER_VIEWS}
      value={view}
      onChange={setView}
    />
  );
  return (
    <TabScreen title="History" hasOwnScrolling>
      {view === "bookings" ? (
        <HistoryList filter={filter} viewControl={viewControl} onChangeFilter={setFilter} />
      ) : (
        <MonthReportList
          grouping={view}
          monthStart={monthStart}
          viewControl={viewControl}
          onChangeMonth={setPickedMonthStart}
          onShowBookings={showBookings}
        />
      )}
    </TabScreen>
  );
}

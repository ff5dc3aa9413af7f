import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { Sheet } from "@/components/layout/Sheet";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileState } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { getWeekStart } from "@/lib/core/dates";
import { listBoardColumns } from "@/screens/home/board/model/columns";
import type { BoardDay } from "@/screens/home/board/model/day";
import { listEventLines, renderDaySheet } from "@/screens/home/board/model/day-sheet";
import { type BoardSection, listRideSections } from "@/screens/home/board/model/rides";
import { renderWeekSheet } from "@/screens/home/board/model/week-sheet";
import { useBoardWeek } from "@/screens/home/board/useBoardDay";
import { FIRST_WEEKDAY, formatDate } from "@/services/locale";
import type { BoardLayout } from "@/stores/device-store";

interface PrintSheetProps {
  day: BoardDay;
  layout: BoardLayout;
  onClose: () => void;
}

/** Prints or shares the Board, grouped as its current view is. */
export function PrintSheet({ day, layout, onClose }: PrintSheetProps): ReactNode {
  const { date } = day;
  const { sharing } = useServices();
  const days = useBoardWeek(date);
  const unsentIds = useProfileState((state) => state.unsentIds);
  // Off by default, because clients read the sheet in the aisle.
  const [shouldPrintStaffEvents, setShouldPrintStaffEvents] = useState(false);
  const isWeek = layout.view === "week";
  const weekStart = getWeekStart(date, FIRST_WEEKDAY);
  const weekStartText = formatDate(weekStart, "monthDayYear");
  const fileName = isWeek ? `week-sheet-${weekStart}.pdf` : `day-sheet-${date}.pdf`;
  const hasStaffEvents = (isWeek ? days : [day])
    .flatMap(({ events }) => events)
    .some(({ audience }) => audience === "staff");

  function filterEvents(boardDay: BoardDay): BoardDay {
    const events = boardDay.events.filter(
      ({ audience }) => shouldPrintStaffEvents || audience === "everyone",
    );
    return { ...boardDay, events };
  }

  function renderHtml(): string {
    const sheet = { barnName: day.records.barn.name, unsentIds };
    if (isWeek) {
      const title = `Week of ${weekStartText}`;
      return renderWeekSheet({ ...sheet, title, days: days.map(filterEvents) });
    }
    const sections = listSections(day, layout);
    return renderDaySheet({
      ...sheet,
      date,
      sections,
      eventLines: listEventLines(filterEvents(day)),
      isBarnClosed: day.isClosed,
    });
  }

  const printAction = useAction(() => sharing.printHtml(renderHtml()));
  const shareAction = useAction(() => sharing.sharePdf(fileName, renderHtml()));
  return (
    <Sheet title={isWeek ? "Week sheet" : "Day sheet"} onClose={onClose}>
      <Text color="secondaryText">
        The Board for {isWeek ? `the week of ${weekStartText}` : formatDate(date, "long")}, ready
        for the barn aisle. Notes are left off.
      </Text>
      {hasStaffEvents && (
        <RowGroup>
          <SwitchRow
            title="Include staff-only events"
            subtitle="Anyone who sees the sheet can read them"
            isOn={shouldPrintStaffEvents}
            onChange={setShouldPrintStaffEvents}
          />
        </RowGroup>
      )}
      <ErrorBanner message={printAction.errorMessage ?? shareAction.errorMessage} />
      <Button
        label="Print"
        icon="print-outline"
        isPending={printAction.isPending}
        onPress={printAction.run}
      />
      <Button
        label="Share as PDF"
        icon="share-outline"
        variant="tinted"
        isPending={shareAction.isPending}
        onPress={shareAction.run}
      />
    </Sheet>
  );
}

function listSections(day: BoardDay, { view, grouping }: BoardLayout): BoardSection[] {
  if (view === "rides") return listRideSections(day.entries);
  return listBoardColumns(day, view === "horses" ? "horse" : grouping);
}

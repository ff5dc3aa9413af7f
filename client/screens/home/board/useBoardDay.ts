import { useState } from "react";

import { useRuleContext } from "@/hooks/useBookingContext";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useScheduleProblems } from "@/hooks/useScheduleProblems";
import { getBookingWindow } from "@/lib/booking-rules/rules";
import { listBarnIntervals } from "@/lib/booking-rules/schedule";
import { clampDate } from "@/lib/core/dates";
import {
  type BoardColumn,
  type BoardGrouping,
  listBoardColumns,
} from "@/screens/home/board/model/columns";
import { listBoardEntries } from "@/screens/home/board/model/entries";
import { getDrawnInterval, getGridRange } from "@/screens/home/board/model/layout";
import type { TimeRange } from "@/types/api.generated";

export interface BoardDayState {
  date: string;
  columns: BoardColumn[];
  range: TimeRange;
  /** The time that is scrolled into view: now, or another day's first entry. */
  focusTime: string;
  selectDate: (date: string) => void;
}

export function useBoardDay(grouping: BoardGrouping, initialDate?: string): BoardDayState {
  const records = useRecords();
  const viewer = useProfile();
  const context = useRuleContext();
  const { schedule, now } = context;
  // Undefined means today, so that the Board's date advances at midnight.
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const date = clampDate(selectedDate ?? now.date, getBookingWindow(context));
  const problems = useScheduleProblems();
  const entries = listBoardEntries(records, viewer, date, problems);
  const timedEntries = entries.filter(({ kind }) => kind !== "training");
  const range = getGridRange([
    ...listBarnIntervals(schedule, date),
    ...timedEntries.map(getDrawnInterval),
  ]);
  // A training day occupies no venue time, so it tells a client nothing about when one is free.
  const day = {
    date,
    today: now.date,
    entries: context.isStaff ? entries : timedEntries,
    records,
    schedule,
    viewer,
  };
  return {
    date,
    columns: listBoardColumns(day, grouping),
    range,
    focusTime: date === now.date ? now.time : (timedEntries[0]?.start ?? range.start),
    selectDate: (value) => setSelectedDate(value === now.date ? undefined : value),
  };
}

import { getBookingWindow } from "@/lib/booking-rules/rules";
import { listBarnIntervals } from "@/lib/booking-rules/schedule";
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { ScheduleProblem } from "@/lib/bookings/problems";
import { listEventsOnDate } from "@/lib/events/events";
import { listLessonsToAssign } from "@/lib/horses/missing-horses";
import { type BoardEntry, listBoardEntries } from "@/screens/home/board/model/entries";
import type { BarnEventRecord } from "@/types/api.generated";

/** One date as the viewer may see it. Every view and printed sheet is derived from this. */
export interface BoardDay extends BookingContext {
  date: string;
  entries: BoardEntry[];
  events: BarnEventRecord[];
  /** The riders for whom "Suggest" would look for a horse. */
  ridersToAssignCount: number;
  isClosed: boolean;
  /** True before the booking window, where only History has the bookings. */
  isArchived: boolean;
}

export function buildBoardDay(
  context: BookingContext,
  date: string,
  problems: ScheduleProblem[],
): BoardDay {
  const isArchived = date < getBookingWindow(context).startDate;
  const range = { startDate: date, endDate: date };
  return {
    ...context,
    date,
    entries: isArchived ? [] : listBoardEntries(context.records, context.viewer, date, problems),
    events: listEventsOnDate(context.records, date),
    ridersToAssignCount: listLessonsToAssign(context, problems, range).length,
    isClosed: listBarnIntervals(context.schedule, date).length === 0,
    isArchived,
  };
}

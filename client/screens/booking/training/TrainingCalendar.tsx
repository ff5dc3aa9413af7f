import type { ReactNode } from "react";

import type { DayRole, DayStatus } from "@/components/calendar/DayCell";
import { MonthCalendar } from "@/components/calendar/MonthCalendar";
import {
  type ConflictCode,
  findBookingConflict,
  getBookingWindow,
  type RuleContext,
} from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import { getTrainingLoad } from "@/lib/bookings/training-load";

const CONFLICT_CAPTIONS: Partial<Record<ConflictCode, string>> = {
  barn_closed: "Closed",
  trainer_unavailable: "Away",
  venue_unavailable: "Blocked",
  horse_unavailable: "Resting",
  horse_busy: "Booked",
  training_limit_reached: "Full",
};

interface TrainingCalendarProps {
  /** The training day that is checked on each date. */
  entry: ScheduleEntry;
  context: RuleContext;
  initialDate: string;
  dayRole: DayRole;
  selectedDates: string[];
  onPressDate: (date: string) => void;
}

export function TrainingCalendar({
  entry,
  context,
  ...calendarProps
}: TrainingCalendarProps): ReactNode {
  function getDayStatus(date: string): DayStatus {
    const code = findBookingConflict({ ...entry, date }, context);
    if (code) return { isDisabled: true, caption: CONFLICT_CAPTIONS[code] };
    const { limit, horseCount } = getTrainingLoad(context.schedule, entry.trainerProfileId, date);
    return { caption: `${limit - horseCount} left` };
  }

  return (
    <MonthCalendar
      {...calendarProps}
      bounds={getBookingWindow(context)}
      getDayStatus={getDayStatus}
    />
  );
}

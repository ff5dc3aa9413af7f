import type { ReactNode } from "react";

import { ClientLimitNotice } from "@/components/booking/ClientLimitNotice";
import type { DayRole, DayStatus } from "@/components/calendar/DayCell";
import { MonthCalendar } from "@/components/calendar/MonthCalendar";
import { StaffContactRows } from "@/components/contacts/StaffContactRows";
import {
  type ConflictCode,
  findBookingConflict,
  getBookingWindow,
  type RuleContext,
  findClientLimitConflict,
} from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import { getTrainingLoad } from "@/lib/bookings/training-load";

const CONFLICT_CAPTIONS: Partial<Record<ConflictCode, string>> = {
  notice_too_short: "Call",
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

  const bounds = getBookingWindow(context);
  const limitCodes = [bounds.startDate, bounds.endDate].flatMap(
    (date) => findClientLimitConflict({ ...entry, date }, context) ?? [],
  );
  return (
    <>
      <MonthCalendar {...calendarProps} bounds={bounds} getDayStatus={getDayStatus} />
      {limitCodes.length > 0 && (
        <>
          <ClientLimitNotice codes={limitCodes} trainerProfileId={entry.trainerProfileId} />
          <StaffContactRows trainerProfileId={entry.trainerProfileId} />
        </>
      )}
    </>
  );
}

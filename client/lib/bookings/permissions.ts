import { millisecondsInHour } from "date-fns/constants";

import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { getBookingWindow, hasStarted, type RuleContext } from "@/lib/booking-rules/rules";
import { getStartTime } from "@/lib/booking-rules/schedule";
import { hasEnded } from "@/lib/bookings/agenda";
import { convertToInstantMs } from "@/lib/core/barn-time";
import { includesDate } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import type { BookingRecord } from "@/types/api.generated";

export interface BookingPermissions {
  canMove: boolean;
  canCancel: boolean;
  canChangeHorse: boolean;
  canEditNote: boolean;
  canMarkNoShow: boolean;
  canAddToCalendar: boolean;
  canBookAgain: boolean;
  /** True for a client whose booking is in progress. */
  isLockedByStart: boolean;
}

export function getBookingPermissions(
  booking: BookingRecord,
  context: RuleContext,
  hasWriteAccess: boolean,
): BookingPermissions {
  const { isStaff, now, schedule } = context;
  const isBooked = booking.state === "booked";
  const isStarted = hasStarted(buildBookingEntry(booking), context);
  const canCancel = hasWriteAccess && isBooked && (isStaff || !isStarted);
  // Before the booking window, the store lacks the schedule that the rules need.
  const canReschedule = canCancel && includesDate(getBookingWindow(context), booking.date);
  return {
    canMove: canReschedule && booking.groupClassId === null,
    canCancel,
    canChangeHorse: canReschedule && booking.kind === "lesson" && schedule.horses.length > 0,
    canEditNote: hasWriteAccess && isBooked,
    canMarkNoShow: hasWriteAccess && isBooked && isStaff && isStarted,
    canAddToCalendar: isBooked && !isStarted,
    canBookAgain: hasWriteAccess,
    isLockedByStart: hasWriteAccess && isBooked && !canCancel && !hasEnded(booking, now),
  };
}

/** Predicts whether the server will mark a cancellation that reaches it now as late. */
export function isLateToCancel(
  records: BarnRecords,
  booking: BookingRecord,
  { schedule, now, isStaff }: RuleContext,
): boolean {
  const noticeHours = records.barnHours?.cancellationNoticeHours ?? 0;
  if (isStaff || noticeHours === 0) return false;
  const { timeZone } = records.barn;
  const start = { date: booking.date, time: getStartTime(schedule, buildBookingEntry(booking)) };
  const remainingMs = convertToInstantMs(start, timeZone) - convertToInstantMs(now, timeZone);
  // `now` is rounded down to the minute, so equality means that the deadline has just passed.
  return remainingMs <= noticeHours * millisecondsInHour;
}

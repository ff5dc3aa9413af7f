import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { getBookingWindow, hasStarted } from "@/lib/booking-rules/rules";
import { hasEnded } from "@/lib/bookings/agenda";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { includesDate } from "@/lib/core/dates";
import { isUsingPackages } from "@/lib/credits/balances";
import { isStaffForBooking } from "@/lib/permissions";
import type { BookingRecord } from "@/types/api.generated";

export interface BookingActions {
  canMove: boolean;
  canCancel: boolean;
  canChangeHorse: boolean;
  canEditNote: boolean;
  canEditTrainerNote: boolean;
  canMarkNoShow: boolean;
  canMarkTraining: boolean;
  canWaive: boolean;
  canAddToCalendar: boolean;
  canBookAgain: boolean;
  /** True for the booking's client while it is in progress. */
  isLockedByStart: boolean;
}

export function getBookingActions(
  booking: BookingRecord,
  context: BookingContext,
  hasWriteAccess: boolean,
): BookingActions {
  const { viewer, now, schedule } = context;
  const isStaff = isStaffForBooking(viewer, booking);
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
    canEditTrainerNote: hasWriteAccess && isBooked && isStaff,
    canMarkNoShow: hasWriteAccess && isBooked && isStaff && isStarted,
    canMarkTraining:
      hasWriteAccess &&
      isBooked &&
      isStaff &&
      booking.kind === "training" &&
      booking.date <= now.date,
    canWaive:
      hasWriteAccess && isStaff && !booking.conflictCode && isUsingPackages(context.records),
    canAddToCalendar: isBooked && !isStarted,
    canBookAgain: hasWriteAccess,
    isLockedByStart: hasWriteAccess && isBooked && !canCancel && !hasEnded(booking, now),
  };
}

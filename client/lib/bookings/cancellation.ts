import { millisecondsInHour } from "date-fns/constants";

import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { getStartTime } from "@/lib/booking-rules/schedule";
import { type AgendaItem, splitItemIds } from "@/lib/bookings/agenda";
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { SeriesScope } from "@/lib/bookings/series/series";
import { convertToInstantMs } from "@/lib/core/barn-time";
import type { BarnRecords } from "@/lib/core/records";
import { formatCount } from "@/lib/core/text";
import { isStaffForBooking } from "@/lib/permissions";
import type { BookingRecord, CancelBookingsPayload } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

/** One mutation for all `items`, so that the server sends each person one notification. */
export function buildCancellationDraft(
  items: AgendaItem[],
  reason: string,
  conditions: Pick<CancelBookingsPayload, "onlyIfInvalid" | "period"> = {},
): Extract<MutationDraft, { type: "cancelBookings" }> {
  return {
    type: "cancelBookings",
    payload: {
      ...splitItemIds(items),
      reason: reason || null,
      ...conditions,
    },
  };
}

export type CancellationDecision = "barn" | "riderInTime" | "riderLate";

type CauseFields = Pick<CancelBookingsPayload, "cause" | "isLate">;

const CAUSE_FIELDS: Record<CancellationDecision, CauseFields> = {
  barn: { cause: "barn" },
  riderInTime: { cause: "rider" },
  riderLate: { cause: "rider", isLate: true },
};

export function getCauseFields(scope: SeriesScope, decision: CancellationDecision): CauseFields {
  return scope === "following" ? { cause: "seriesEnd" } : CAUSE_FIELDS[decision];
}

export function formatNoticePeriod({ barnHours }: BarnRecords): string {
  return formatCount(barnHours?.cancellationNoticeHours ?? 0, "hour");
}

/** Predicts whether the server will mark a cancellation that reaches it now as late. */
export function isLateToCancel(
  booking: BookingRecord,
  { records, viewer, schedule, now }: BookingContext,
): boolean {
  const noticeHours = records.barnHours?.cancellationNoticeHours ?? 0;
  if (isStaffForBooking(viewer, booking) || noticeHours === 0) return false;
  const { timeZone } = records.barn;
  const start = { date: booking.date, time: getStartTime(schedule, buildBookingEntry(booking)) };
  const remainingMs = convertToInstantMs(start, timeZone) - convertToInstantMs(now, timeZone);
  // `now` is rounded down to the minute, so equality means that the deadline has just passed.
  return remainingMs <= noticeHours * millisecondsInHour;
}

import { includesDate } from "@/lib/core/dates";
import { hasOverlap, WHOLE_DAY } from "@/lib/core/intervals";
import type { BarnRecords } from "@/lib/core/records";
import type { CancelBookingsPayload, ReassignBookingsPayload } from "@/types/api.generated";

/** Omits the bookings and classes that have moved out of the payload's `period`, if it has one. */
export function limitToPeriod<Payload extends CancelBookingsPayload | ReassignBookingsPayload>(
  records: BarnRecords,
  payload: Payload,
): Payload {
  const { period, bookingIds, groupClassIds = [] } = payload;
  if (!period) return payload;
  const ids = new Set(
    [...records.bookings, ...records.groupClasses]
      .filter(
        ({ date, start, end }) =>
          includesDate(period, date) &&
          hasOverlap(start && end ? { start, end } : WHOLE_DAY, period),
      )
      .map(({ id }) => id),
  );
  return {
    ...payload,
    bookingIds: bookingIds.filter((id) => ids.has(id)),
    groupClassIds: groupClassIds.filter((id) => ids.has(id)),
  };
}

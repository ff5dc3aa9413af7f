import type { BookingContext } from "@/lib/bookings/forms/form";
import type { LessonEdits } from "@/lib/bookings/forms/lesson";
import { normalizeLocation } from "@/lib/bookings/location";
import {
  listOccurrencesInScope,
  type Plan,
  planBookings,
  type SeriesScope,
} from "@/lib/bookings/series";
import { findById } from "@/lib/core/collections";
import { countDaysBetween, countMinutesBetween, shiftDate, shiftTime } from "@/lib/core/dates";
import { omitUnchangedFields } from "@/lib/sync/field-edits";
import type { BookingMove, BookingRecord } from "@/types/api.generated";

export type MoveEdits = Pick<
  LessonEdits,
  "trainerProfileId" | "date" | "start" | "slotMinutes" | "venueId" | "offSiteText"
>;

export interface MoveForm {
  /** The booking with the edits applied. */
  target: BookingRecord;
  /** Every booking in the scope with the edits applied. */
  targets: BookingRecord[];
  /** The changed fields of each booking in the scope. */
  moves: BookingMove[];
  plan: Plan<BookingRecord>;
}

/** Later occurrences shift by as many days as `booking`, and keep whatever was not edited. */
export function resolveMoveForm(
  context: BookingContext,
  booking: BookingRecord,
  edits: MoveEdits,
  scope: SeriesScope,
): MoveForm {
  const { records } = context;
  const { date = booking.date, start: editedStart, slotMinutes, ...placement } = edits;
  const dayCount = countDaysBetween(booking.date, date);

  function applyEdits(occurrence: BookingRecord): BookingRecord {
    const moved = {
      ...occurrence,
      ...placement,
      date: shiftDate(occurrence.date, dayCount),
      // The server drops a lesson's horse if it has left, or is hidden from a client and not free.
      horseId:
        occurrence.kind === "training" || findById(context.schedule.horses, occurrence.horseId)
          ? occurrence.horseId
          : null,
    };
    if (!occurrence.start || !occurrence.end) return moved;
    const start = editedStart ?? occurrence.start;
    const end = shiftTime(
      start,
      slotMinutes ?? countMinutesBetween(occurrence.start, occurrence.end),
    );
    return { ...moved, start, end };
  }

  const target = applyEdits(booking);
  const occurrences = listOccurrencesInScope(records.bookings, booking, scope);
  const targets = occurrences.map(applyEdits);
  return {
    target,
    targets,
    moves: occurrences.flatMap((occurrence) => findMove(occurrence, applyEdits(occurrence)) ?? []),
    plan: planBookings(targets, context),
  };
}

function findMove(booking: BookingRecord, target: BookingRecord): BookingMove | undefined {
  const { id, trainerProfileId, date, start, end } = target;
  const move = { ...normalizeLocation(target), bookingId: id, trainerProfileId, date, start, end };
  return omitUnchangedFields(booking, move);
}

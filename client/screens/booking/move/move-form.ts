import type { RuleContext } from "@/lib/booking-rules/rules";
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { LessonEdits } from "@/lib/bookings/forms/lesson";
import { normalizeLocation } from "@/lib/bookings/location";
import { listOccurrencesInScope, type Plan, planBookings } from "@/lib/bookings/series";
import { findById } from "@/lib/core/collections";
import { countMinutesBetween, shiftTime } from "@/lib/core/dates";
import { omitUnchangedFields } from "@/lib/sync/field-edits";
import { TIME_FIELDS } from "@/lib/sync/schedule-changes";
import { planSeriesEdit } from "@/lib/sync/series-edits";
import type { BookingRecord, SeriesRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

export type MoveEdits = Pick<
  LessonEdits,
  "trainerProfileId" | "date" | "start" | "slotMinutes" | "venueId" | "offSiteText"
>;

export interface MoveForm {
  /** The booking with the edits applied. */
  target: BookingRecord;
  /** Every booking in the scope with the edits applied. */
  targets: BookingRecord[];
  /** Empty if nothing is changed. */
  drafts: MutationDraft[];
  editedSeries?: SeriesRecord;
  plan: Plan<BookingRecord>;
}

/** Moves `booking` alone, or `series` from that booking on. */
export function resolveMoveForm(
  context: BookingContext,
  booking: BookingRecord,
  edits: MoveEdits,
  series?: SeriesRecord,
): MoveForm {
  const target = omitUncheckedHorse(applyEdits(booking, edits), context);
  const { trainerProfileId, date, start, end } = target;
  const values = { ...normalizeLocation(target), trainerProfileId, date };
  if (!series) {
    const move = omitUnchangedFields(booking, { ...values, start, end, bookingId: booking.id });
    const drafts: MutationDraft[] = move
      ? [{ type: "moveBookings", payload: { moves: [move] } }]
      : [];
    return { target, targets: [target], drafts, plan: planMoves(booking, [target], context) };
  }

  const { editedRecords, ...seriesEdit } = planSeriesEdit(context, series, booking, {
    ...values,
    ...(start && end && { start, end }),
  });
  const targets = listOccurrencesInScope(context.records.bookings, booking, "following").map(
    (occurrence) =>
      omitUncheckedHorse(findById(editedRecords.bookings, occurrence.id) ?? occurrence, context),
  );
  return { ...seriesEdit, target, targets, plan: planMoves(booking, targets, context) };
}

/** A move adds no lesson, so the limit of upcoming lessons does not bind it. */
export function omitUpcomingLimit(context: RuleContext): RuleContext {
  const { policyLimits } = context;
  return {
    ...context,
    policyLimits: policyLimits && { ...policyLimits, maxUpcomingLessons: null },
  };
}

/** As on the server, the policy binds only a new time of `booking`, and no later occurrence. */
function planMoves(
  booking: BookingRecord,
  targets: BookingRecord[],
  context: RuleContext,
): Plan<BookingRecord> {
  const isExempt = (target: BookingRecord): boolean =>
    target.id !== booking.id || TIME_FIELDS.every((field) => target[field] === booking[field]);
  const exemptIds = targets.filter(isExempt).map(({ id }) => id);
  return planBookings(targets, { ...omitUpcomingLimit(context), exemptIds });
}

function applyEdits(booking: BookingRecord, edits: MoveEdits): BookingRecord {
  const { start: editedStart, slotMinutes, ...placement } = edits;
  const moved = { ...booking, ...placement };
  if (!booking.start || !booking.end) return moved;
  const start = editedStart ?? booking.start;
  const minuteCount = slotMinutes ?? countMinutesBetween(booking.start, booking.end);
  return { ...moved, start, end: shiftTime(start, minuteCount) };
}

/** The server drops a lesson's horse if it has left, or is hidden from a client and not free. */
function omitUncheckedHorse(booking: BookingRecord, { schedule }: BookingContext): BookingRecord {
  const isChecked = booking.kind === "training" || findById(schedule.horses, booking.horseId);
  return isChecked ? booking : { ...booking, horseId: null };
}

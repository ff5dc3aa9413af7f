import type { RuleContext } from "@/lib/booking-rules/rules";
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { LessonEdits } from "@/lib/bookings/forms/lesson";
import { normalizeLocation } from "@/lib/bookings/location";
import { TIME_FIELDS } from "@/lib/bookings/placement";
import { planBookings, type SkippedEntry } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import { countMinutesBetween, shiftTime } from "@/lib/core/dates";
import { omitUnchangedFields } from "@/lib/sync/optimistic/field-edits";
import { planSeriesEdit, type SeriesEdit } from "@/lib/sync/series-edits";
import type { BookingRecord, SeriesRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

export type MoveEdits = Pick<
  LessonEdits,
  "trainerProfileId" | "date" | "start" | "slotMinutes" | "venueId" | "offSiteText"
>;

export interface MoveForm extends SeriesEdit<BookingRecord> {
  /** The booking with the edits applied. */
  target: BookingRecord;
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
    return {
      target,
      targets: [target],
      drafts,
      conflicts: listMoveConflicts(booking, [target], context),
    };
  }

  const seriesEdit = planSeriesEdit(context, {
    series,
    occurrence: booking,
    values: { ...values, ...(start && end && { start, end }) },
    listCandidates: ({ bookings }) => bookings,
    listConflicts: (targets) => listMoveConflicts(booking, targets, context),
  });
  return { ...seriesEdit, target };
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
function listMoveConflicts(
  booking: BookingRecord,
  targets: BookingRecord[],
  context: RuleContext,
): SkippedEntry[] {
  const isExempt = (target: BookingRecord): boolean =>
    target.id !== booking.id || TIME_FIELDS.every((field) => target[field] === booking[field]);
  const exemptIds = targets.filter(isExempt).map(({ id }) => id);
  const checkedTargets = targets.map((target) => omitUncheckedHorse(target, context));
  return planBookings(checkedTargets, { ...omitUpcomingLimit(context), exemptIds }).skipped;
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
function omitUncheckedHorse(booking: BookingRecord, { schedule }: RuleContext): BookingRecord {
  const isChecked = booking.kind === "training" || findById(schedule.horses, booking.horseId);
  return isChecked ? booking : { ...booking, horseId: null };
}

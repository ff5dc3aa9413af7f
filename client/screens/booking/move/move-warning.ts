import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { hasStarted } from "@/lib/booking-rules/rules";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { TIME_FIELDS } from "@/lib/bookings/placement";
import { findById } from "@/lib/core/collections";
import { formatCount } from "@/lib/core/text";
import { isStaff } from "@/lib/permissions";
import type { MoveForm } from "@/screens/booking/move/move-form";
import type { BookingRecord } from "@/types/api.generated";

/** Says what the user may not intend about the move of `booking`. */
export function findMoveWarning(
  booking: BookingRecord,
  { target, preview }: MoveForm,
  context: BookingContext,
): string | undefined {
  const isRescheduled = TIME_FIELDS.some((field) => target[field] !== booking[field]);
  const isPast =
    target.kind === "training"
      ? target.date < context.now.date
      : hasStarted(buildBookingEntry(target), context);
  const excludedCount = preview?.excludedEntries.length ?? 0;
  const warnings = [
    excludedCount > 0 && `${formatCount(excludedCount, "later date")} won’t move.`,
    isRescheduled && isPast && "That time has already passed.",
    booking.attendance === "noShow" && "Moving it clears the no-show.",
    isRescheduled &&
      booking.trainingOutcome !== null &&
      `Moving it clears the “${booking.trainingOutcome}” mark.`,
    findHorseWarning(booking, context),
  ];
  return warnings.filter(Boolean).join(" ") || undefined;
}

function findHorseWarning(
  { kind, horseId, horseName, horseProblemCode }: BookingRecord,
  { schedule, viewer }: BookingContext,
): string | undefined {
  if (kind === "training" || horseId === null || findById(schedule.horses, horseId))
    return undefined;
  return isStaff(viewer) || horseProblemCode === "horse_departed"
    ? `${horseName} is no longer at the barn, so the lesson moves without a horse.`
    : `If ${horseName} isn’t free then, the lesson moves without a horse and we’ll tell you.`;
}

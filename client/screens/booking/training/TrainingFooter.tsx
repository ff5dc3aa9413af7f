import type { ReactNode } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import type { BookingFormState } from "@/hooks/bookings/useBookingForm";
import { useBarnTime } from "@/hooks/useClock";
import type { TrainingForm } from "@/lib/bookings/forms/training";
import { findLocationStep } from "@/lib/bookings/location";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { formatCount } from "@/lib/core/text";
import { formatDate, formatDateList } from "@/services/locale";

function describeConflicts(conflicts: SkippedEntry[]): string | undefined {
  const [conflict] = conflicts;
  if (!conflict) return undefined;
  if (conflicts.length > 1)
    return `${formatDateList(conflicts.map(({ date }) => date))} aren’t free.`;
  const dateLabel = formatDate(conflict.date, "long");
  return conflict.code === "training_limit_reached"
    ? `${dateLabel} is now full.`
    : `${dateLabel}: ${CONFLICT_MESSAGES[conflict.code]}`;
}

interface TrainingFooterProps {
  form: TrainingForm;
  state: BookingFormState;
}

export function TrainingFooter({
  form: { dates, location, plan },
  state,
}: TrainingFooterProps): ReactNode {
  const today = useBarnTime().date;
  const hasPastDate = dates.some((date) => date < today);
  // A repeat may be skipped, but a date that the user tapped is never dropped without asking.
  const conflicts = plan.skipped.filter(({ date }) => dates.includes(date));
  const freeDates = dates.filter((date) => !conflicts.some((conflict) => conflict.date === date));
  return (
    <BookingFooter
      label={`Book ${formatCount(plan.accepted.length + conflicts.length, "training day")}`}
      bookings={plan.accepted}
      status={state.submit}
      missingStep={dates.length === 0 ? "Pick one or more days" : findLocationStep(location)}
      conflictMessage={describeConflicts(conflicts)}
      conflictAction={{ label: "Remove", onPress: () => state.updateEdits({ dates: freeDates }) }}
      warning={hasPastDate ? "You’ve picked a day that has passed." : undefined}
      onPress={() => state.submit.run(plan.accepted)}
    />
  );
}

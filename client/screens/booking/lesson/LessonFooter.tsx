import type { ReactNode } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import type { BookingFormState } from "@/hooks/bookings/useBookingForm";
import { useBarnTime } from "@/hooks/useClock";
import type { ConflictCode } from "@/lib/booking-rules/rules";
import type { LessonForm } from "@/lib/bookings/forms/lesson";
import { findLocationStep } from "@/lib/bookings/location";
import { isAtOrBefore } from "@/lib/core/barn-time";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { formatDate, formatTime } from "@/services/locale";

function describeConflict(code: ConflictCode, wasOffered = false): string {
  const isTaken = wasOffered && (code === "trainer_busy" || code === "venue_full");
  return isTaken ? "That time was just taken. Pick another." : CONFLICT_MESSAGES[code];
}

function findMissingStep({ query, start, location }: LessonForm): string | undefined {
  if (query.clientProfileId === null) return "Pick a rider";
  return start === null ? "Pick a time" : findLocationStep(location);
}

interface LessonFooterProps {
  form: LessonForm;
  state: BookingFormState;
}

export function LessonFooter({ form, state: { edits, submit } }: LessonFooterProps): ReactNode {
  const now = useBarnTime();
  const { date, start } = form.entry;
  const isPast = form.start !== null && isAtOrBefore({ date, time: start }, now);
  const { accepted = [], skipped = [] } = form.plan ?? {};
  const conflict = skipped.find((entry) => entry.date === date);
  const subject = accepted.length > 1 ? `${accepted.length} lessons` : formatDate(date, "short");
  return (
    <BookingFooter
      label={`Book ${subject} at ${formatTime(start)}`}
      bookings={accepted}
      status={submit}
      missingStep={findMissingStep(form)}
      conflictMessage={conflict && describeConflict(conflict.code, edits.wasOffered)}
      warning={isPast ? "That time has already passed." : undefined}
      onPress={() => submit.run(accepted)}
    />
  );
}

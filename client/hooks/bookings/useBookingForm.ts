import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import type { LessonEdits } from "@/lib/bookings/forms/lesson";
import type { TrainingEdits } from "@/lib/bookings/forms/training";
import { hasErrorCode } from "@/lib/core/api-error";
import { findById } from "@/lib/core/collections";
import { generateId } from "@/services/ids";
import { formatDateList } from "@/services/locale";
import type { NewBooking } from "@/types/api.generated";
import type { BookingPrefill } from "@/types/routes";

type Edits = LessonEdits & TrainingEdits;

export interface BookingFormState {
  edits: Edits;
  updateEdits: (changes: Edits) => void;
  submit: Action<[NewBooking[]]>;
}

/** Holds a booking tab's edits, which restart from each new `prefill` and after each booking. */
export function useBookingForm(prefill: BookingPrefill | undefined): BookingFormState {
  const navigation = useNavigation();
  const session = useProfileSession();
  const [appliedPrefill, setAppliedPrefill] = useState(prefill);
  const [edits, setEdits] = useState<Edits>(prefill ?? {});

  if (prefill && prefill !== appliedPrefill) {
    setAppliedPrefill(prefill);
    setEdits(prefill);
  }

  function updateEdits(changes: Edits): void {
    setEdits({ ...edits, ...changes, serverConflicts: undefined });
  }

  function openConfirmation(bookings: NewBooking[]): void {
    Keyboard.dismiss();
    setEdits({});
    navigation.navigate("BookingConfirmation", { bookingIds: bookings.map(({ id }) => id) });
  }

  function recordConflicts(bookings: NewBooking[], error: unknown): void {
    if (!hasErrorCode(error, "booking_conflict")) throw error;
    const serverConflicts = error.conflicts.flatMap(({ bookingId, code }) => {
      const booking = findById(bookings, bookingId);
      return booking ? [{ ...buildBookingEntry(booking), code }] : [];
    });
    setEdits((currentEdits) => ({ ...currentEdits, serverConflicts }));
  }

  /** A booking for another rider, or a training day of another horse, replaces nothing. */
  function findReplacedId(draft: NewBooking): NewBooking["replacesBookingId"] {
    const subjectField = draft.kind === "training" ? "horseId" : "clientProfileId";
    return draft[subjectField] === appliedPrefill?.[subjectField]
      ? edits.replacesBookingId
      : undefined;
  }

  const submit = useAction((drafts: NewBooking[]) => {
    const seriesId = generateId();
    const bookings = drafts.map((draft, index) => ({
      ...draft,
      id: generateId(),
      replacesBookingId: index === 0 ? findReplacedId(draft) : undefined,
      seriesId: draft.repeatWeeks ? seriesId : null,
    }));
    return session.confirmBookings(bookings).then(
      () => openConfirmation(bookings),
      (error: unknown) => recordConflicts(bookings, error),
    );
  });

  const refusedDates = edits.serverConflicts?.map(({ date }) => date);
  const errorMessage =
    submit.errorMessage ??
    (refusedDates && `Nothing is booked yet. No longer free: ${formatDateList(refusedDates)}.`);
  return { edits, updateEdits, submit: { ...submit, errorMessage } };
}

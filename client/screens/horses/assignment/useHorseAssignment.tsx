import { type ReactNode, useState } from "react";

import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { findEditableSeries, listOccurrencesInScope } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { type HorseAssignment, planHorseAssignment } from "@/lib/horses/assignment";
import { formatDate, formatDateList } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

interface HorseAssignmentAction {
  /** Queues the horse for those of `lessons` for which it is free. */
  assignHorse: (lessons: BookingRecord[], horseId: string | null) => void;
  /** Reports the last assignment or its failure; null if there is nothing to report. */
  resultBanner: ReactNode;
}

export function useHorseAssignment(): HorseAssignmentAction {
  const session = useProfileSession();
  const context = useBookingContext();
  const { records, schedule } = context;
  const [lastAssignment, setLastAssignment] = useState<HorseAssignment>();

  const { run, errorMessage } = useAction(
    async (lessons: BookingRecord[], horseId: string | null) => {
      const assignment = planHorseAssignment(lessons, horseId, schedule);
      const bookingIds = assignment.accepted.map(({ id }) => id);
      if (bookingIds.length > 0) {
        await session.enqueueMutations(
          findSeriesDraft(context, lessons, horseId) ?? {
            type: "assignBookingHorse",
            payload: { bookingIds, horseId },
          },
        );
      }
      setLastAssignment(assignment);
    },
  );

  function renderResult(): ReactNode {
    if (errorMessage) return <ErrorBanner message={errorMessage} />;
    const message = lastAssignment && describeHorseAssignment(records, lastAssignment);
    if (!message) return null;
    return lastAssignment.skipped.length > 0 ? (
      <Banner tone="warning" icon="alert-circle-outline" message={message} />
    ) : (
      <Banner tone="primary" icon="checkmark-circle-outline" message={message} />
    );
  }

  return { assignHorse: run, resultBanner: renderResult() };
}

/** If `lessons` are the whole rest of a series, its future dates take the horse too. */
function findSeriesDraft(
  context: BookingContext,
  lessons: BookingRecord[],
  horseId: string | null,
): MutationDraft | undefined {
  const [lesson, nextLesson] = lessons;
  const series = lesson && nextLesson && findEditableSeries(context, lesson);
  if (!series) return undefined;
  const following = listOccurrencesInScope(context.records.bookings, lesson, "following");
  if (following.length > lessons.length) return undefined;
  return { type: "updateSeries", payload: { id: series.id, occurrenceId: lesson.id, horseId } };
}

/** Returns undefined if the assignment gives no lesson a horse. */
function describeHorseAssignment(
  records: BarnRecords,
  { accepted, skipped }: HorseAssignment,
): string | undefined {
  const [lesson] = accepted;
  const horse = findById(records.horses, lesson?.horseId);
  if (!horse || !lesson?.clientProfileId) return undefined;
  const dateText =
    accepted.length === 1
      ? formatDate(lesson.date, "short")
      : formatDateList(accepted.map(({ date }) => date));
  const summary = `${getProfileName(records, lesson.clientProfileId)} rides ${horse.name} on ${dateText}.`;
  if (skipped.length === 0) return summary;
  return `${summary} ${horse.name} isn’t free on ${formatDateList(skipped.map(({ date }) => date))}.`;
}

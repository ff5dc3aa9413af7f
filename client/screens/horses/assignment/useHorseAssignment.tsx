import { type ReactNode, useState } from "react";

import { Banner } from "@/components/Banner";
import { ErrorBanner } from "@/components/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useRuleContext } from "@/hooks/useRuleContext";
import {
  describeHorseAssignment,
  type HorseAssignment,
  planHorseAssignment,
} from "@/lib/horses/assignment";
import type { BookingRecord } from "@/services/api/types.generated";

interface HorseAssignmentAction {
  /** Queues the horse for those of `lessons` for which it is free. */
  assignHorse: (lessons: BookingRecord[], horseId: string | null) => void;
  /** Reports the last assignment or its failure; null if there is nothing to report. */
  resultBanner: ReactNode;
}

export function useHorseAssignment(): HorseAssignmentAction {
  const session = useProfileSession();
  const records = useRecords();
  const { schedule } = useRuleContext();
  const [lastAssignment, setLastAssignment] = useState<HorseAssignment>();

  const { run, errorMessage } = useAction(
    async (lessons: BookingRecord[], horseId: string | null) => {
      const assignment = planHorseAssignment(lessons, horseId, schedule);
      const bookingIds = assignment.accepted.map(({ id }) => id);
      if (bookingIds.length > 0) {
        await session.enqueueMutations({
          type: "assignBookingHorse",
          payload: { bookingIds, horseId },
        });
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

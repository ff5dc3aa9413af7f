import { type ReactNode, useState } from "react";

import { AffectedItemsSheet } from "@/components/booking/AffectedItemsSheet";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfileSession } from "@/hooks/useProfileSession";
import { isLessonItem } from "@/lib/bookings/agenda";
import { listAffectedItems } from "@/lib/sync/review";
import { HorseSwapSheet } from "@/screens/horses/assignment/HorseSwapSheet";
import { countAffectedBusyBookings } from "@/screens/horses/horse-bookings";
import type { MutationDraft } from "@/types/mutations";

interface ReviewedHorseChange {
  /** Queues `drafts`, or opens `reviewSheet` if they would break any of the horse's bookings. */
  saveDrafts: (drafts: MutationDraft[]) => Promise<void>;
  reviewSheet: ReactNode;
}

interface HorseReview {
  drafts: MutationDraft[];
  /** False if the only choice is between keeping and cancelling. */
  hasSwapStep: boolean;
}

export function useReviewedHorseChange(horseId: string, onSaved: () => void): ReviewedHorseChange {
  const session = useProfileSession();
  const context = useBookingContext();
  const hasWriteAccess = useCanWrite();
  const [review, setReview] = useState<HorseReview>();
  const closeReview = (): void => setReview(undefined);

  async function enqueueDrafts(drafts: MutationDraft[]): Promise<void> {
    await session.enqueueMutations(...drafts);
    closeReview();
    onSaved();
  }

  async function saveDrafts(drafts: MutationDraft[]): Promise<void> {
    const items = listAffectedItems(context, drafts);
    const busyCount = countAffectedBusyBookings(horseId, drafts, context);
    // Without write access the queue refuses the drafts, so there is nothing to review.
    if (!hasWriteAccess || items.length + busyCount === 0) return enqueueDrafts(drafts);
    const canSwap = items.some(isLessonItem) && context.records.horses.length > 1;
    setReview({ drafts, hasSwapStep: canSwap || busyCount > 0 });
  }

  function renderSheet({ drafts, hasSwapStep }: HorseReview): ReactNode {
    if (!hasSwapStep)
      return <AffectedItemsSheet drafts={drafts} onSave={enqueueDrafts} onClose={closeReview} />;
    return (
      <HorseSwapSheet
        drafts={drafts}
        busyCount={countAffectedBusyBookings(horseId, drafts, context)}
        onSave={enqueueDrafts}
        onClose={closeReview}
      />
    );
  }

  return { saveDrafts, reviewSheet: review && renderSheet(review) };
}

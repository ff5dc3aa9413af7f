import { type ReactNode, useState } from "react";

import { AffectedItemsSheet } from "@/components/booking/AffectedItemsSheet";
import { useBarnTime } from "@/hooks/useClock";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { buildCancellationDraft } from "@/lib/bookings/cancellation";
import { listAffectedItems } from "@/screens/availability/editor/affected-items";
import type { MutationDraft } from "@/types/mutations";

export interface SaveResult {
  mutationIds: string[];
  cancelledItems: AgendaItem[];
}

interface ReviewedSave {
  /** Queues `drafts`, or opens `reviewSheet` if they would break any booking or class. */
  saveDrafts: (drafts: MutationDraft[]) => Promise<void>;
  reviewSheet: ReactNode;
}

interface Review {
  drafts: MutationDraft[];
  affectedItems: AgendaItem[];
}

export function useReviewedSave(onSaved: (result: SaveResult) => void): ReviewedSave {
  const session = useProfileSession();
  const records = useRecords();
  const profile = useProfile();
  const now = useBarnTime();
  const hasWriteAccess = useCanWrite();
  const [review, setReview] = useState<Review>();

  async function enqueueDrafts(
    drafts: MutationDraft[],
    cancelledItems: AgendaItem[],
  ): Promise<void> {
    const mutationIds = await session.enqueueMutations(...drafts);
    setReview(undefined);
    onSaved({ mutationIds, cancelledItems });
  }

  async function saveDrafts(drafts: MutationDraft[]): Promise<void> {
    // Without write access the queue refuses the drafts, so there is nothing to review.
    const affectedItems = hasWriteAccess ? listAffectedItems(records, profile, drafts, now) : [];
    if (affectedItems.length > 0) setReview({ drafts, affectedItems });
    else await enqueueDrafts(drafts, []);
  }

  const reviewSheet = review && (
    <AffectedItemsSheet
      items={review.affectedItems}
      onKeepItems={() => enqueueDrafts(review.drafts, [])}
      onCancelItems={(reason) =>
        enqueueDrafts(
          [...review.drafts, buildCancellationDraft(review.affectedItems, reason)],
          review.affectedItems,
        )
      }
      onClose={() => setReview(undefined)}
    />
  );
  return { saveDrafts, reviewSheet };
}

import { type ReactNode, useState } from "react";

import { AffectedItemsSheet } from "@/components/booking/AffectedItemsSheet";
import { useBarnTime } from "@/hooks/useClock";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { buildReviewedDrafts } from "@/lib/bookings/cancellation";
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

export function useReviewedSave(onSaved: (result: SaveResult) => void): ReviewedSave {
  const session = useProfileSession();
  const records = useRecords();
  const profile = useProfile();
  const now = useBarnTime();
  const hasWriteAccess = useCanWrite();
  const [reviewedDrafts, setReviewedDrafts] = useState<MutationDraft[]>();

  async function enqueueDrafts(
    drafts: MutationDraft[],
    cancelledItems: AgendaItem[] = [],
    reason = "",
  ): Promise<void> {
    const mutationIds = await session.enqueueMutations(
      ...buildReviewedDrafts(drafts, cancelledItems, reason),
    );
    setReviewedDrafts(undefined);
    onSaved({ mutationIds, cancelledItems });
  }

  async function saveDrafts(drafts: MutationDraft[]): Promise<void> {
    // Without write access the queue refuses the drafts, so there is nothing to review.
    const affectedItems = hasWriteAccess ? listAffectedItems(records, profile, drafts, now) : [];
    if (affectedItems.length > 0) setReviewedDrafts(drafts);
    else await enqueueDrafts(drafts);
  }

  const reviewSheet = reviewedDrafts && (
    <AffectedItemsSheet
      drafts={reviewedDrafts}
      items={listAffectedItems(records, profile, reviewedDrafts, now)}
      onSave={(cancelledItems, reason) => enqueueDrafts(reviewedDrafts, cancelledItems, reason)}
      onClose={() => setReviewedDrafts(undefined)}
    />
  );
  return { saveDrafts, reviewSheet };
}

import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { AffectedItemsSheet } from "@/components/booking/AffectedItemsSheet";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { buildDayChangeParams } from "@/lib/bookings/day-change";
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import { listAffectedItems, listNewProblems } from "@/lib/sync/review";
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

export function useReviewedSave(
  onSaved: (result: SaveResult) => void | Promise<void>,
): ReviewedSave {
  const navigation = useNavigation();
  const session = useProfileSession();
  const context = useBookingContext();
  const hasWriteAccess = useCanWrite();
  const [reviewedDrafts, setReviewedDrafts] = useState<MutationDraft[]>();

  async function enqueueDrafts(
    drafts: MutationDraft[],
    cancelledItems: AgendaItem[],
  ): Promise<void> {
    const mutationIds = await session.enqueueMutations(...drafts);
    setReviewedDrafts(undefined);
    await onSaved({ mutationIds, cancelledItems });
  }

  async function saveDrafts(drafts: MutationDraft[]): Promise<void> {
    // Without write access the queue refuses the drafts, so there is nothing to review.
    const affectedItems = hasWriteAccess ? listAffectedItems(context, drafts) : [];
    if (affectedItems.length > 0) setReviewedDrafts(drafts);
    else await enqueueDrafts(drafts, []);
  }

  function renderSheet(drafts: MutationDraft[]): ReactNode {
    const params = buildDayChangeParams(
      listNewProblems(context, previewDrafts(context.records, drafts)),
    );
    const saveAndChangeDay = async (): Promise<void> => {
      await enqueueDrafts(drafts, []);
      navigation.navigate("ChangeDay", params);
    };
    return (
      <AffectedItemsSheet
        drafts={drafts}
        onSave={enqueueDrafts}
        onChangeDay={params && saveAndChangeDay}
        onClose={() => setReviewedDrafts(undefined)}
      />
    );
  }

  return { saveDrafts, reviewSheet: reviewedDrafts && renderSheet(reviewedDrafts) };
}

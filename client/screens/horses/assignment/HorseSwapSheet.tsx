import { Fragment, type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { AffectedItemsSheet } from "@/components/booking/AffectedItemsSheet";
import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { usePagedItems } from "@/components/lists/usePagedItems";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IconNote } from "@/components/messages/IconNote";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useConfirmDiscard } from "@/hooks/forms/useDiscardGuard";
import { useAction } from "@/hooks/useAction";
import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { isLessonItem } from "@/lib/bookings/agenda";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { formatCount } from "@/lib/core/text";
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import { listAffectedItems } from "@/lib/sync/review";
import { useHorseSuggestions } from "@/screens/horses/assignment/useHorseSuggestions";
import type { MutationDraft } from "@/types/mutations";

const PAGE_SIZE = 10;

interface HorseSwapSheetProps {
  /** The change under review. */
  drafts: MutationDraft[];
  /** Other trainers' lessons, which a trainer has only as busy records. */
  busyCount: number;
  onSave: (drafts: MutationDraft[]) => Promise<void>;
  onClose: () => void;
}

/** Suggests another horse for each affected lesson, and saves the swaps with the change. */
export function HorseSwapSheet({
  drafts,
  busyCount,
  onSave,
  onClose,
}: HorseSwapSheetProps): ReactNode {
  const context = useBookingContext();
  const [decisionDrafts, setDecisionDrafts] = useState<MutationDraft[]>();
  const items = listAffectedItems(context, drafts);
  const lessons = items.filter(isLessonItem);
  const records = previewDrafts(context.records, drafts);
  const changedContext = { ...context, records, schedule: buildSchedule(records) };
  const {
    groups,
    renderGroup,
    seriesControl,
    drafts: swapDrafts,
    hasEdits,
  } = useHorseSuggestions(lessons, changedContext);
  const { visibleItems, showMoreButton } = usePagedItems(groups, PAGE_SIZE);
  const confirmDiscard = useConfirmDiscard(hasEdits);
  const draftsWithSwaps = [...swapDrafts, ...drafts];
  const saveAction = useAction(() => onSave(draftsWithSwaps));
  const remainingCount = items.length - swapDrafts.length;
  const hasSwaps = swapDrafts.length > 0;
  const swapText = `Swap ${formatCount(swapDrafts.length, "ride")}`;

  const footer = (
    <>
      <ErrorBanner message={saveAction.errorMessage} />
      {remainingCount === 0 && (
        <Button
          label={hasSwaps ? `${swapText} and save` : "Save the change"}
          isPending={saveAction.isPending}
          onPress={saveAction.run}
        />
      )}
      {remainingCount > 0 && hasSwaps && (
        <Button
          label={`${swapText}, decide on ${remainingCount} more`}
          onPress={() => setDecisionDrafts(draftsWithSwaps)}
        />
      )}
      {items.length > 0 && (
        <Button
          label={
            hasSwaps
              ? "Keep or cancel instead"
              : `Keep or cancel ${formatCount(items.length, "booking")}`
          }
          variant={hasSwaps ? "plain" : "primary"}
          onPress={() => setDecisionDrafts(drafts)}
        />
      )}
    </>
  );
  return (
    <Sheet title="Swap horses" footer={footer} onClose={() => void confirmDiscard(onClose)}>
      <Text color="secondaryText">
        {items.length > 0
          ? `This change affects ${summarizeItems(items)}.`
          : "Nothing is left for you to swap."}
      </Text>
      {busyCount > 0 && (
        <Banner
          tone="warning"
          icon="people-outline"
          message={`${formatCount(busyCount, "lesson with another trainer stays", "lessons with other trainers stay")} booked on this horse. Let them know.`}
        />
      )}
      {lessons.length < items.length && (
        <IconNote icon="lock-closed-outline" text="A training day can’t change horse." />
      )}
      {seriesControl}
      {visibleItems.map((group) => (
        <Fragment key={group.id}>{renderGroup(group)}</Fragment>
      ))}
      {showMoreButton}
      {decisionDrafts && (
        <AffectedItemsSheet
          drafts={decisionDrafts}
          onSave={onSave}
          onClose={() => setDecisionDrafts(undefined)}
        />
      )}
    </Sheet>
  );
}

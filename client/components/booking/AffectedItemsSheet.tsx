import { type ReactNode, useState } from "react";

import { CancellableItemCard } from "@/components/booking/CancellableItemCard";
import { CancellationDelayBanner } from "@/components/booking/CancellationDelayBanner";
import { CancellationOptionRow } from "@/components/booking/CancellationOptionRow";
import { Button } from "@/components/buttons/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { usePagedItems } from "@/components/lists/usePagedItems";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useTextSheetForm } from "@/hooks/forms/useTextSheetForm";
import { useAction } from "@/hooks/useAction";
import type { AgendaItem } from "@/lib/bookings/agenda";
import {
  type CancellationChoice,
  resolveCancellationChoice,
  toggleCancellation,
} from "@/lib/bookings/cancellation-choice";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { canManageBarn } from "@/lib/permissions";
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import { buildReviewedDrafts, listAffectedItems } from "@/lib/sync/review";
import type { MutationDraft } from "@/types/mutations";

const TITLE = "Keep or cancel?";
/** Few at first, so that the reason below them stays within reach. */
const INITIAL_COUNT = 4;
const PAGE_SIZE = 20;

interface AffectedItemsSheetProps {
  /** The change under review. */
  drafts: MutationDraft[];
  /** `reviewedDrafts` are `drafts` and the decision about what they break. */
  onSave: (reviewedDrafts: MutationDraft[], cancelledItems: AgendaItem[]) => Promise<void>;
  /** Saves, and opens the screen that moves the bookings or gives them to a substitute. */
  onChangeDay?: () => Promise<void>;
  onClose: () => void;
}

/** Lists what a change would break, and asks whether to keep or cancel it. */
export function AffectedItemsSheet({
  drafts,
  onSave,
  onChangeDay,
  onClose,
}: AffectedItemsSheetProps): ReactNode {
  const context = useBookingContext();
  const { viewer: profile, now } = context;
  // Derived on each render, so that a booking that another phone has fixed is never cancelled.
  const items = listAffectedItems(context, drafts);
  const records = previewDrafts(context.records, drafts);
  const [choice, setChoice] = useState<CancellationChoice>({ cancelledIds: [], keptIds: [] });
  const selection = resolveCancellationChoice({ profile, records }, now, items, choice);
  const { options, selectedIds } = selection;
  const selectedItems = options.filter(({ id }) => selectedIds.includes(id));
  const hasChoice = selectedItems.length < options.length;
  const { visibleItems, showMoreButton } = usePagedItems(
    options,
    PAGE_SIZE,
    hasChoice ? PAGE_SIZE : INITIAL_COUNT,
  );
  const saveDecision = (cancelledItems: AgendaItem[], reason: string): Promise<void> =>
    onSave(buildReviewedDrafts(context, drafts, cancelledItems, reason), cancelledItems);
  const {
    control,
    submission: cancelAction,
    requestClose,
  } = useTextSheetForm({
    limits: FIELD_LIMITS.CancelBookingsPayload.reason,
    initialText: "",
    saveText: (reason) => saveDecision(selectedItems, reason),
    onClose,
  });
  const keepAction = useAction(() => saveDecision([], ""));
  const changeDayAction = useAction(async () => onChangeDay?.());
  const [verb, pronoun] = items.length === 1 ? ["fits", "it"] : ["fit", "them"];
  const errorBanner = (
    <ErrorBanner
      message={keepAction.errorMessage ?? cancelAction.errorMessage ?? changeDayAction.errorMessage}
    />
  );
  const keepButtonProps = { isPending: keepAction.isPending, onPress: keepAction.run };

  if (items.length === 0) {
    const saveFooter = (
      <>
        {errorBanner}
        <Button label="Save the change" {...keepButtonProps} />
      </>
    );
    return (
      <Sheet title={TITLE} footer={saveFooter} onClose={onClose}>
        <Banner tone="primary" icon="checkmark-circle" message="Every booking fits now." />
      </Sheet>
    );
  }
  const footer = (
    <>
      {errorBanner}
      <Button label={`Save and keep ${hasChoice ? "all" : pronoun}`} {...keepButtonProps} />
      <Button
        label={`Save and cancel ${hasChoice ? `${selectedItems.length} selected` : pronoun}`}
        variant="danger"
        isDisabled={selectedItems.length === 0}
        isPending={cancelAction.isPending}
        onPress={cancelAction.run}
      />
    </>
  );
  return (
    <Sheet title={TITLE} footer={footer} onClose={requestClose}>
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        message={`${summarizeItems(items)} no longer ${verb} after this change.`}
      />
      {onChangeDay && (
        <RowGroup>
          <ListRow
            title="Save and change the day"
            subtitle={
              canManageBarn(profile)
                ? "Pick another venue or a substitute"
                : "Decide on each booking"
            }
            leading={<IconTile icon="swap-horizontal-outline" />}
            onPress={changeDayAction.run}
          />
        </RowGroup>
      )}
      <CancellationDelayBanner />
      {hasChoice && (
        <Section title="Choose which to cancel">
          <RowGroup>
            {visibleItems.map((item) => (
              <CancellationOptionRow
                key={item.id}
                item={item}
                isSelected={selectedIds.includes(item.id)}
                onPress={() => setChoice(toggleCancellation(selection, item.id))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {!hasChoice &&
        visibleItems.map((item, index) => (
          <CancellableItemCard key={item.id} item={item} previousItem={options[index - 1]} />
        ))}
      {showMoreButton}
      <FormTextField
        control={control}
        name="text"
        label="Reason, if you cancel"
        placeholder="Sent to everyone affected"
        enterKeyHint="done"
      />
    </Sheet>
  );
}

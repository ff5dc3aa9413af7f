import { type ReactNode, useState } from "react";

import { CancellableItemCard } from "@/components/booking/CancellableItemCard";
import { Button } from "@/components/buttons/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { Sheet } from "@/components/layout/Sheet";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useAction } from "@/hooks/useAction";
import { useTextSheetForm } from "@/hooks/useTextSheetForm";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { summarizeItems } from "@/lib/bookings/descriptions";

const PAGE_SIZE = 20;

interface AffectedItemsSheetProps {
  items: AgendaItem[];
  onKeepItems: () => Promise<void>;
  onCancelItems: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** Lists what a change would break, and asks whether to keep or cancel it. */
export function AffectedItemsSheet({
  items,
  onKeepItems,
  onCancelItems,
  onClose,
}: AffectedItemsSheetProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const {
    control,
    submission: cancelAction,
    requestClose,
  } = useTextSheetForm({
    limits: FIELD_LIMITS.CancelBookingsPayload.reason,
    initialText: "",
    saveText: onCancelItems,
    onClose,
  });
  const keepAction = useAction(onKeepItems);
  const [verb, pronoun] = items.length === 1 ? ["fits", "it"] : ["fit", "them"];

  const footer = (
    <>
      <ErrorBanner message={keepAction.errorMessage ?? cancelAction.errorMessage} />
      <Button
        label={`Save and keep ${pronoun}`}
        isPending={keepAction.isPending}
        onPress={keepAction.run}
      />
      <Button
        label={`Save and cancel ${pronoun}`}
        variant="danger"
        isPending={cancelAction.isPending}
        onPress={cancelAction.run}
      />
    </>
  );
  return (
    <Sheet title="Keep or cancel?" footer={footer} onClose={requestClose}>
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        message={`${summarizeItems(items)} no longer ${verb} after this change.`}
      />
      <FormTextField
        control={control}
        name="text"
        label="Reason, if you cancel"
        placeholder="Sent to everyone affected"
        enterKeyHint="done"
      />
      {items.slice(0, visibleCount).map((item, index) => (
        <CancellableItemCard key={item.id} item={item} previousItem={items[index - 1]} />
      ))}
      {items.length > visibleCount && (
        <Button
          label={`Show more (${items.length - visibleCount} left)`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

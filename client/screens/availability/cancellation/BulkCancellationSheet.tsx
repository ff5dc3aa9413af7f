import type { ReactNode } from "react";

import { CancellationDelayBanner } from "@/components/booking/CancellationDelayBanner";
import { Button } from "@/components/buttons/Button";
import { CancellationPreview } from "@/components/credits/CancellationPreview";
import { FormTextField } from "@/components/forms/FormTextField";
import { Sheet } from "@/components/layout/Sheet";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useTextSheetForm } from "@/hooks/useTextSheetForm";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { buildCancellationDraft } from "@/lib/bookings/cancellation";
import { CancellationSummary } from "@/screens/availability/cancellation/CancellationSummary";

interface BulkCancellationSheetProps {
  items: AgendaItem[];
  onConfirm: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function BulkCancellationSheet({
  items,
  onConfirm,
  onClose,
}: BulkCancellationSheetProps): ReactNode {
  const { control, submission, requestClose } = useTextSheetForm({
    limits: FIELD_LIMITS.CancelBookingsPayload.reason,
    initialText: "",
    saveText: onConfirm,
    onClose,
  });
  const footer = (
    <>
      <ErrorBanner message={submission.errorMessage} />
      <Button
        label="Cancel and notify"
        variant="danger"
        isPending={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
  return (
    <Sheet title="Cancel for everyone?" footer={footer} onClose={requestClose}>
      <CancellationDelayBanner />
      <FormTextField
        control={control}
        name="text"
        label="Reason (optional)"
        placeholder="Snowstorm"
        hint="Riders with the app get one message, and you’ll see who to call. Cancelling can’t be undone."
        enterKeyHint="done"
      />
      <CancellationSummary items={items} />
      <CancellationPreview payload={buildCancellationDraft(items, "").payload} />
    </Sheet>
  );
}

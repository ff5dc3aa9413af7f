import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { FormTextField } from "@/components/forms/FormTextField";
import { Sheet } from "@/components/Sheet";
import { useTextSheetForm } from "@/hooks/useTextSheetForm";
import type { AgendaItem } from "@/lib/agenda";
import { CancellationSummary } from "@/screens/availability/cancellation/CancellationSummary";
import { FIELD_LIMITS } from "@/services/api/limits.generated";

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
      <FormTextField
        control={control}
        name="text"
        label="Reason (optional)"
        placeholder="Snowstorm"
        hint="Each person gets one message. Cancelling can’t be undone."
        enterKeyHint="done"
      />
      <CancellationSummary items={items} />
    </Sheet>
  );
}

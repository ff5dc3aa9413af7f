import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { FormTextField } from "@/components/forms/FormTextField";
import { Sheet } from "@/components/Sheet";
import type { AgendaItem } from "@/lib/agenda";
import { CancellationSummary } from "@/screens/availability/cancellation/CancellationSummary";
import { useReasonForm } from "@/screens/availability/cancellation/useReasonForm";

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
  const { control, submission, requestClose } = useReasonForm(onConfirm, onClose);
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
        name="reason"
        label="Reason (optional)"
        placeholder="Snowstorm"
        hint="Each person gets one notification. Cancelling can’t be undone."
        enterKeyHint="done"
      />
      <CancellationSummary items={items} />
    </Sheet>
  );
}

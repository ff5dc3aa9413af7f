import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import type { LabelledAction } from "@/components/buttons/TextButton";
import { CreditPreview } from "@/components/credits/CreditPreview";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IconNote } from "@/components/messages/IconNote";
import { useRiderName } from "@/hooks/accounts/useRiderName";
import type { Action } from "@/hooks/useAction";
import { useCanWrite } from "@/hooks/usePermissions";
import { buildCreditBooking } from "@/lib/credits/preview";
import type { NewBooking } from "@/types/api.generated";

interface BookingFooterProps extends LabelledAction {
  status: Pick<Action, "isPending" | "errorMessage">;
  /** What the button books or moves, for the note on what that uses. */
  bookings?: NewBooking[];
  /** What the user has yet to do. It disables the button and replaces its label. */
  missingStep?: string;
  /** Why the selection breaks a rule. It disables the button. */
  conflictMessage?: string;
  conflictAction?: LabelledAction;
  /** What the user may not intend about a selection that the rules allow. */
  warning?: string;
}

export function BookingFooter({
  label,
  onPress,
  status,
  bookings = [],
  missingStep,
  conflictMessage,
  conflictAction,
  warning,
}: BookingFooterProps): ReactNode {
  const hasWriteAccess = useCanWrite();
  const riderName = useRiderName();
  // While it is being saved, a selection conflicts with its own stored copy.
  const hasConflict = conflictMessage !== undefined && !status.isPending;
  return (
    <>
      {hasConflict ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={conflictMessage}
          action={conflictAction}
        />
      ) : (
        <ErrorBanner message={status.errorMessage} />
      )}
      {missingStep === undefined && !hasConflict && (
        <CreditPreview bookings={bookings.map(buildCreditBooking)} />
      )}
      {warning !== undefined && !hasConflict && (
        <Banner tone="warning" icon="alert-circle-outline" message={warning} />
      )}
      {riderName !== undefined && (
        <IconNote icon="person" tone="primary" text={`For ${riderName}`} />
      )}
      <Button
        label={missingStep ?? label}
        isDisabled={missingStep !== undefined || hasConflict || !hasWriteAccess}
        isPending={status.isPending}
        onPress={onPress}
      />
    </>
  );
}

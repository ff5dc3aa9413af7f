import type { ReactNode } from "react";

import { IconNote } from "@/components/messages/IconNote";
import { usePrepaidLedgers } from "@/hooks/bookings/useLedgers";
import type { CreditBooking } from "@/lib/credits/ledger";
import { describeCreditChange } from "@/lib/credits/preview";
import { dateFormatter } from "@/services/locale";

interface CreditPreviewProps {
  /** The bookings as they would be after the user's action. */
  bookings: CreditBooking[];
  /** Precedes the note, to say for whom or in which case it holds. */
  prefix?: string;
}

/** Says what the action would use or earn. Renders nothing for clients who have not prepaid. */
export function CreditPreview({ bookings, prefix = "" }: CreditPreviewProps): ReactNode {
  const { ledgers } = usePrepaidLedgers(
    bookings.map(({ clientProfileId }) => clientProfileId),
    "history",
  );
  const text = ledgers && describeCreditChange(ledgers, bookings, dateFormatter);
  return text ? <IconNote icon="ticket-outline" text={prefix + text} /> : null;
}

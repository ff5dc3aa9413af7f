import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { CancellationCauseChoice } from "@/components/booking/CancellationCauseChoice";
import { CancellationDelayBanner } from "@/components/booking/CancellationDelayBanner";
import { Button } from "@/components/buttons/Button";
import { CancellationPreview } from "@/components/credits/CancellationPreview";
import { Sheet } from "@/components/layout/Sheet";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { type CancellationDecision, getCauseFields } from "@/lib/bookings/cancellation";
import { listOccurrencesInScope, type SeriesScope } from "@/lib/bookings/series/series";
import { getProfileName } from "@/lib/core/selectors";
import { describeClassScope } from "@/screens/classes/detail/descriptions";
import type { BookingRecord } from "@/types/api.generated";

interface RemoveSeatSheetProps {
  seat: BookingRecord;
  scope: SeriesScope;
  onClose: () => void;
}

/** After the removal, it unmounts with the seat's row. */
export function RemoveSeatSheet({ seat, scope, onClose }: RemoveSeatSheetProps): ReactNode {
  const session = useProfileSession();
  const records = useRecords();
  const [decision, setDecision] = useState<CancellationDecision>("barn");
  const bookingIds = listOccurrencesInScope(records.bookings, seat, scope).map(({ id }) => id);
  const payload = { bookingIds, ...getCauseFields(scope, decision) };
  const removal = useAction(() => session.enqueueMutations({ type: "cancelBookings", payload }));

  const footer = (
    <>
      <ErrorBanner message={removal.errorMessage} />
      <Button label="Remove" variant="danger" isPending={removal.isPending} onPress={removal.run} />
    </>
  );
  return (
    <Sheet
      title={`Remove ${getProfileName(records, seat.clientProfileId)}?`}
      footer={footer}
      onClose={onClose}
    >
      <Text color="secondaryText">
        They lose their spot in {describeClassScope(bookingIds.length)}, and anyone waiting may get
        it.
      </Text>
      <CancellationDelayBanner />
      {scope === "single" && (
        <CancellationCauseChoice booking={seat} decision={decision} onChange={setDecision} />
      )}
      <CancellationPreview payload={payload} />
    </Sheet>
  );
}

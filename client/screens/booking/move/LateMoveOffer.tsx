import { type ReactNode, useState } from "react";

import { CancellationSheet } from "@/components/booking/CancellationSheet";
import { Button } from "@/components/buttons/Button";
import { StaffContactRows } from "@/components/contacts/StaffContactRows";
import { ClosedGateScene } from "@/components/illustrations/ClosedGateScene";
import { Screen } from "@/components/layout/Screen";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { BookingCard } from "@/components/schedule/BookingCard";
import { useBookAgain } from "@/hooks/bookings/useBookAgain";
import { useRecords } from "@/hooks/useProfileSession";
import { formatNoticePeriod } from "@/lib/bookings/cancellation";
import type { BookingRecord } from "@/types/api.generated";

/** Replaces the move form for a client whose booking starts inside the notice period. */
export function LateMoveOffer({ booking }: { booking: BookingRecord }): ReactNode {
  const records = useRecords();
  const bookAgain = useBookAgain();
  const [isCancelling, setIsCancelling] = useState(false);
  const footer = (
    <Button
      label="Cancel late and book again"
      variant="danger"
      onPress={() => setIsCancelling(true)}
    />
  );
  return (
    <Screen title="Move booking" footer={footer}>
      <BookingCard booking={booking} lead="date" />
      <IllustratedMessage
        illustration={<ClosedGateScene />}
        title="Too late to move"
        message={`It starts in less than ${formatNoticePeriod(records)}. Ask your trainer to move it, or cancel it late and book another time.`}
      />
      <StaffContactRows trainerProfileId={booking.trainerProfileId} />
      {isCancelling && (
        <CancellationSheet
          occurrence={booking}
          onCancelled={() => bookAgain(booking)}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}

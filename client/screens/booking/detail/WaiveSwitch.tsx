import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { BookingRecord } from "@/types/api.generated";

export function WaiveSwitch({ booking }: { booking: BookingRecord }): ReactNode {
  const session = useProfileSession();
  const waiver = useAction((isWaived: boolean) =>
    session.enqueueMutations({
      type: "waiveBooking",
      payload: { bookingId: booking.id, isWaived },
    }),
  );
  return (
    <Card padding="none">
      <SwitchRow
        leading={<IconTile icon="gift-outline" tone="class" />}
        title="Waive this one"
        subtitle="Nothing is used, billed or earned"
        isOn={booking.isWaived}
        onChange={waiver.run}
      />
      <ErrorBanner message={waiver.errorMessage} />
    </Card>
  );
}

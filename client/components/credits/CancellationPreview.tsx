import { millisecondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";

import { CreditPreview } from "@/components/credits/CreditPreview";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useNowMs } from "@/hooks/useClock";
import { isLateToCancel } from "@/lib/bookings/cancellation";
import { applyMutations } from "@/lib/sync/optimistic/apply-mutations";
import type { CancelBookingsPayload } from "@/types/api.generated";

/** Says what the cancellation would use, return or earn if it reached the server now. */
export function CancellationPreview({ payload }: { payload: CancelBookingsPayload }): ReactNode {
  const context = useBookingContext();
  const { records, viewer } = context;
  // The end of the current minute, so that it follows every cancellation made so far.
  const updatedAt = new Date(useNowMs() + millisecondsInMinute - 1).toISOString();
  const mutation = { id: "draft", type: "cancelBookings", updatedAt, payload } as const;
  const unchangedBookings = new Set(records.bookings);
  const cancelledBookings = applyMutations(records, [mutation], viewer.id)
    .bookings.filter((booking) => !unchangedBookings.has(booking))
    .map((booking) => ({
      ...booking,
      isLateCancellation: booking.isLateCancellation || isLateToCancel(booking, context),
    }));
  return <CreditPreview bookings={cancelledBookings} />;
}

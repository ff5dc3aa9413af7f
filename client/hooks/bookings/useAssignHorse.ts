import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { BookingRecord } from "@/types/api.generated";

export function useAssignHorse(): Action<[booking: BookingRecord, horseId: string | null]> {
  const session = useProfileSession();
  return useAction(async (booking: BookingRecord, horseId: string | null) => {
    if (horseId === booking.horseId) return;
    await session.enqueueMutations({
      type: "assignBookingHorse",
      payload: { bookingIds: [booking.id], horseId },
    });
  });
}

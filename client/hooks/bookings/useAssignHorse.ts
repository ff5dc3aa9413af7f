import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { BookingRecord } from "@/types/api.generated";

export async function assignHorse(
  session: ProfileSession,
  booking: BookingRecord,
  horseId: string | null,
): Promise<void> {
  if (horseId === booking.horseId) return;
  await session.enqueueMutations({
    type: "assignBookingHorse",
    payload: { bookingIds: [booking.id], horseId },
  });
}

export function useAssignHorse(booking: BookingRecord): Action<[horseId: string | null]> {
  const session = useProfileSession();
  return useAction((horseId: string | null) => assignHorse(session, booking, horseId));
}

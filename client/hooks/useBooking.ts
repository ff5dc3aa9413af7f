import { useEffect, useState } from "react";

import { useProfileState } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { findById } from "@/lib/core/collections";
import { loadBooking } from "@/services/database/history";
import type { BookingRecord } from "@/types/api.generated";

interface BookingLookup {
  booking: BookingRecord | undefined;
  isLoading: boolean;
}

/** Takes a recent booking from the store, and an older one from SQLite. */
export function useBooking(bookingId: string): BookingLookup {
  const { database } = useRuntime();
  const profileState = useProfileState((state) => state);
  const recentBooking = findById(profileState.records.bookings, bookingId);
  const [result, setResult] = useState<{ bookingId: string; booking?: BookingRecord }>();

  useEffect(() => {
    if (recentBooking) return;
    // The database answers in order, so the last result is the current one.
    void loadBooking(database, profileState, bookingId).then((booking) =>
      setResult({ bookingId, booking }),
    );
  }, [database, profileState, bookingId, recentBooking]);

  if (recentBooking) return { booking: recentBooking, isLoading: false };
  if (result?.bookingId === bookingId) return { booking: result.booking, isLoading: false };
  return { booking: undefined, isLoading: true };
}

import { type ReactNode, useState } from "react";

import { HorsePickerList } from "@/components/booking/HorsePickerList";
import { assignHorse } from "@/hooks/bookings/useAssignHorse";
import { useProfileSession } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { ApiError } from "@/lib/core/api-error";
import type { BoardEntry } from "@/screens/home/board/model/entries";
import { listRiders } from "@/screens/home/board/model/rides";
import type { BookingRecord } from "@/types/api.generated";

export interface HorseAssignment {
  openPicker: (bookingId: string) => void;
  /** The bookings whose picked horse could not be saved. */
  failedBookingIds: string[];
}

/** One picker serves every rider in `entries`. It closes if its rider leaves them. */
export function useHorseAssignment(entries: BoardEntry[]): [HorseAssignment, ReactNode] {
  const session = useProfileSession();
  const [openBookingId, setOpenBookingId] = useState<string>();
  const [failedBookingIds, setFailedBookingIds] = useState<string[]>([]);
  const openRider = listRiders(entries).find(({ booking }) => booking.id === openBookingId);
  if (openBookingId && !openRider) setOpenBookingId(undefined);

  // `useAction` would ignore one rider's horse while another's is being saved.
  function saveHorse(booking: BookingRecord, horseId: string | null): void {
    setFailedBookingIds((ids) => ids.filter((id) => id !== booking.id));
    void assignHorse(session, booking, horseId).catch((error: unknown) => {
      setFailedBookingIds((ids) => [...ids, booking.id]);
      if (!(error instanceof ApiError)) throw error;
    });
  }

  const picker = openRider && (
    <HorsePickerList
      entry={buildBookingEntry(openRider.booking)}
      onClose={() => setOpenBookingId(undefined)}
      onChange={(horseId) => saveHorse(openRider.booking, horseId)}
    />
  );
  return [{ openPicker: setOpenBookingId, failedBookingIds }, picker];
}

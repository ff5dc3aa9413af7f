import { type ReactNode, useState } from "react";

import { HorsePickerList } from "@/components/booking/HorsePickerList";
import { useAssignHorse } from "@/hooks/bookings/useAssignHorse";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import type { BoardEntry } from "@/screens/home/board/model/entries";
import { listRiders } from "@/screens/home/board/model/rides";

export interface HorseAssignment {
  openPicker: (bookingId: string) => void;
  /** The booking whose horse was last picked, if saving it failed. */
  failedBookingId: string | undefined;
}

/** One picker serves every rider in `entries`. It closes if its rider leaves them. */
export function useHorseAssignment(entries: BoardEntry[]): [HorseAssignment, ReactNode] {
  const assignment = useAssignHorse();
  const [openBookingId, setOpenBookingId] = useState<string>();
  const [assignedBookingId, setAssignedBookingId] = useState<string>();
  const openRider = listRiders(entries).find(({ booking }) => booking.id === openBookingId);
  if (openBookingId && !openRider) setOpenBookingId(undefined);

  const picker = openRider && (
    <HorsePickerList
      entry={buildBookingEntry(openRider.booking)}
      onClose={() => setOpenBookingId(undefined)}
      onChange={(horseId) => {
        setAssignedBookingId(openRider.booking.id);
        assignment.run(openRider.booking, horseId);
      }}
    />
  );
  const failedBookingId = assignment.errorMessage ? assignedBookingId : undefined;
  return [{ openPicker: setOpenBookingId, failedBookingId }, picker];
}

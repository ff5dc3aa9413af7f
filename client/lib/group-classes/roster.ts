import { type BarnTime, isAtOrBefore } from "@/lib/barn-time";
import { findById, sortByName } from "@/lib/collections";
import type { Rider } from "@/lib/group-classes/seats";
import type { BarnRecords, Profile } from "@/lib/records";
import { countTakenSeats, getProfileName, listMembers } from "@/lib/selectors";
import type {
  BookingRecord,
  GroupClassRecord,
  WaitlistEntryRecord,
} from "@/services/api/types.generated";

export function canManageClass(viewer: Profile, groupClass: GroupClassRecord): boolean {
  return viewer.role === "barn" || viewer.id === groupClass.trainerProfileId;
}

/** For a trainer, leaves out the dates of their series that were handed to another trainer. */
export function listManagedClasses(records: BarnRecords, viewer: Profile): GroupClassRecord[] {
  return records.groupClasses.filter((groupClass) => canManageClass(viewer, groupClass));
}

export function hasClassStarted({ date, start }: GroupClassRecord, now: BarnTime): boolean {
  return isAtOrBefore({ date, time: start }, now);
}

export function countFreeSeats(records: BarnRecords, { id, capacity }: GroupClassRecord): number {
  // An unsent seat can be one too many.
  return Math.max(0, capacity - countTakenSeats(records, id));
}

/** Lists the booked seats that the viewer can see, by the rider's name. */
export function listClassSeats(records: BarnRecords, groupClassId: string): BookingRecord[] {
  const seats = records.bookings.filter(
    (seat) => seat.groupClassId === groupClassId && seat.state === "booked",
  );
  return sortByName(seats, ({ clientProfileId }) => getProfileName(records, clientProfileId));
}

export function findSeat(
  records: BarnRecords,
  groupClassId: string,
  clientProfileId: string,
): BookingRecord | undefined {
  return listClassSeats(records, groupClassId).find(
    (seat) => seat.clientProfileId === clientProfileId,
  );
}

/** Lists the entries that the viewer can see in order; those without a position yet come last. */
export function listWaitlist(records: BarnRecords, groupClassId: string): WaitlistEntryRecord[] {
  const entries = records.waitlistEntries.filter((entry) => entry.groupClassId === groupClassId);
  return [
    ...entries
      .filter(({ position }) => position > 0)
      .sort((first, second) => first.position - second.position),
    ...entries.filter(({ position }) => position === 0),
  ];
}

export function findWaitlistEntry(
  records: BarnRecords,
  groupClassId: string,
  clientProfileId: string,
): WaitlistEntryRecord | undefined {
  return listWaitlist(records, groupClassId).find(
    (entry) => entry.clientProfileId === clientProfileId,
  );
}

/** Lists the members whose seats the server refused, each with their horse if it still exists. */
export function listRefusedRiders(records: BarnRecords, groupClassId: string): Rider[] {
  const seats = records.bookings.filter(
    (seat) => seat.groupClassId === groupClassId && seat.conflictCode !== null,
  );
  return listMembers(records, "client").flatMap(({ id }) => {
    const seat = seats.find(({ clientProfileId }) => clientProfileId === id);
    return seat
      ? [{ clientProfileId: id, horseId: findById(records.horses, seat.horseId)?.id ?? null }]
      : [];
  });
}

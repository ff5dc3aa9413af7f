import type { RuleContext } from "@/lib/booking-rules/rules";
import { hasEnded } from "@/lib/bookings/agenda";
import { CANCELLED_STATUS, REFUSED_STATUS, UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { type BarnTime, isAtOrBefore } from "@/lib/core/barn-time";
import { findById, sortByName } from "@/lib/core/collections";
import type { StatusLabel } from "@/lib/core/labels";
import type { BarnRecords, Profile } from "@/lib/core/records";
import {
  countTakenSeats,
  getProfileName,
  listMembers,
  findAssignedTrainer,
} from "@/lib/core/selectors";
import { isStaffForBooking } from "@/lib/permissions";
import type { BookingRecord, GroupClassRecord, WaitlistEntryRecord } from "@/types/api.generated";

export type Rider = Pick<BookingRecord, "clientProfileId" | "horseId">;

/** For a trainer, excludes the dates of their series that were reassigned to another trainer. */
export function listManagedClasses(records: BarnRecords, viewer: Profile): GroupClassRecord[] {
  return records.groupClasses.filter((groupClass) => isStaffForBooking(viewer, groupClass));
}

/** A class with a substitute is also a class of its series' trainer. */
function isClassOfTrainer(
  records: BarnRecords,
  { trainerProfileId, seriesId }: GroupClassRecord,
  trainerId: string,
): boolean {
  return (
    trainerProfileId === trainerId ||
    findById(records.series, seriesId)?.trainerProfileId === trainerId
  );
}

export function isForOtherClients(
  records: BarnRecords,
  groupClass: GroupClassRecord,
  clientProfileId: string,
): boolean {
  if (groupClass.audience !== "trainerClients") return false;
  const trainer = findAssignedTrainer(records, clientProfileId);
  return !trainer || !isClassOfTrainer(records, groupClass, trainer.id);
}

/** Beside a trainer's free times go their classes, and for a client those for all clients. */
export function listDayClasses(
  records: BarnRecords,
  { date, trainerProfileId }: Pick<GroupClassRecord, "date" | "trainerProfileId">,
  { isStaff }: RuleContext,
): GroupClassRecord[] {
  return records.groupClasses.filter((groupClass) => {
    if (groupClass.date !== date || groupClass.state !== "booked") return false;
    if (isStaff) return groupClass.trainerProfileId === trainerProfileId;
    return (
      groupClass.audience === "allClients" ||
      isClassOfTrainer(records, groupClass, trainerProfileId)
    );
  });
}

export function hasClassStarted({ date, start }: GroupClassRecord, now: BarnTime): boolean {
  return isAtOrBefore({ date, time: start }, now);
}

export function countFreeSeats(records: BarnRecords, { id, capacity }: GroupClassRecord): number {
  // An unsent seat can exceed `capacity`.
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

export function getClassStatus(
  groupClass: GroupClassRecord,
  isUnsent: boolean,
  now: BarnTime,
): StatusLabel {
  if (isUnsent) return UNSENT_STATUS;
  if (groupClass.conflictCode) return REFUSED_STATUS;
  if (groupClass.state === "cancelled") return CANCELLED_STATUS;
  if (hasEnded(groupClass, now)) return { label: "Completed", tone: "neutral" };
  if (hasClassStarted(groupClass, now)) return { label: "In progress", tone: "primary" };
  return { label: "Class", tone: "class" };
}

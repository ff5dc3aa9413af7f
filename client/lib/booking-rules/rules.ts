// The booking rules. The server is the authority, so `server/tackboard/booking_rules/rules.py`
// repeats this module. Both run every case in `contract/booking-rule-cases.json`.
import {
  type ClientLimitCode,
  findAdmissionConflict,
  findPolicyConflict,
  type PolicyLimits,
} from "@/lib/booking-rules/client-limits";
import {
  countTrainingDays,
  getHorseLimit,
  getStartTime,
  isHorseResting,
  isTrainerAway,
  listBarnIntervals,
  listBlockedIntervals,
  listEntries,
  listTrainerIntervals,
  type Schedule,
  type ScheduleEntry,
} from "@/lib/booking-rules/schedule";
import { type BarnTime, isAtOrBefore } from "@/lib/core/barn-time";
import { findById } from "@/lib/core/collections";
import { countDaysBetween, type DateRange, shiftDate } from "@/lib/core/dates";
import { hasOverlap, isCovered } from "@/lib/core/intervals";
import type { BookingConflict } from "@/types/api.generated";

const MAX_DAYS_AHEAD = 366;
export const MAX_STAFF_DAYS_BACK = 30;

export type ConflictCode = BookingConflict["code"];

export interface RuleContext {
  schedule: Schedule;
  now: BarnTime;
  isStaff: boolean;
  /** Absent for staff. */
  policyLimits?: PolicyLimits;
  /** The entries that `findClientLimitConflict` accepts unchecked. */
  exemptIds?: string[];
}

/** Returns the first rule that `entry` breaks; it never conflicts with its own stored copy. */
export function findBookingConflict(
  entry: ScheduleEntry,
  context: RuleContext,
): ConflictCode | null {
  if (isOutsideBookingWindow(entry, context)) return "outside_booking_window";
  return findClientLimitConflict(entry, context) ?? findScheduleConflict(entry, context);
}

export function findClientLimitConflict(
  entry: ScheduleEntry,
  { schedule, now, isStaff, policyLimits, exemptIds }: RuleContext,
): ClientLimitCode | null {
  if (isStaff || exemptIds?.includes(entry.id)) return null;
  return (
    findAdmissionConflict(entry, schedule) ??
    (policyLimits ? findPolicyConflict(entry, policyLimits, schedule, now) : null)
  );
}

function findScheduleConflict(entry: ScheduleEntry, context: RuleContext): ConflictCode | null {
  const { schedule } = context;
  const others = listOtherEntries(entry, schedule);
  const resourceConflict = entry.kind !== "seat" && findResourceConflict(entry, others, schedule);
  if (resourceConflict) return resourceConflict;
  const isClientSeat = entry.kind === "seat" && !context.isStaff;
  const signUpConflict = isClientSeat && findSignUpConflict(entry, schedule);
  if (signUpConflict) return signUpConflict;
  if (entry.kind === "seat" && isClassFull(entry, others)) return "class_full";
  if (isClientBusy(entry, others)) return "client_busy";
  const horseConflict = findHorseConflict(entry, schedule);
  if (horseConflict) return horseConflict;
  if (entry.kind === "training" && isTrainingLimitReached(entry, others, schedule)) {
    return "training_limit_reached";
  }
  return null;
}

export function findHorseConflict(
  entry: ScheduleEntry,
  schedule: Schedule,
  dayEntries = listEntries(schedule, entry.date),
): Extract<ConflictCode, `horse_${string}`> | null {
  if (entry.horseId === null) return null;
  const horse = findById(schedule.horses, entry.horseId);
  if (!horse || isHorseResting(schedule, horse.id, entry.date)) return "horse_unavailable";
  const others = dayEntries.filter(({ id, horseId }) => horseId === horse.id && id !== entry.id);
  if (entry.kind === "training") {
    return others.some(({ kind }) => kind === "training") ? "horse_busy" : null;
  }
  const lessons = others.filter(({ kind }) => kind !== "training");
  if (lessons.some((lesson) => hasOverlap(lesson, entry))) return "horse_busy";
  if (horse.maxLessonsPerDay !== null && lessons.length >= horse.maxLessonsPerDay) {
    return "horse_lesson_limit_reached";
  }
  return null;
}

export function isHorseCode(code: string): boolean {
  return code.startsWith("horse_");
}

/** Returns the dates that a calendar offers for a booking. */
export function getBookingWindow({ now, isStaff }: Omit<RuleContext, "schedule">): DateRange {
  return {
    startDate: shiftDate(now.date, isStaff ? -MAX_STAFF_DAYS_BACK : 0),
    endDate: shiftDate(now.date, MAX_DAYS_AHEAD),
  };
}

export function hasStarted(entry: ScheduleEntry, { schedule, now }: RuleContext): boolean {
  return isAtOrBefore({ date: entry.date, time: getStartTime(schedule, entry) }, now);
}

export function listOtherEntries(
  entry: Pick<ScheduleEntry, "id" | "date">,
  schedule: Schedule,
): ScheduleEntry[] {
  return listEntries(schedule, entry.date).filter(({ id }) => id !== entry.id);
}

export function occupiesTrainerAndVenue({ kind }: ScheduleEntry): boolean {
  return kind === "lesson" || kind === "class";
}

export function isOutsideBookingWindow(entry: ScheduleEntry, context: RuleContext): boolean {
  const daysAhead = countDaysBetween(context.now.date, entry.date);
  if (daysAhead > MAX_DAYS_AHEAD) return true;
  return context.isStaff ? daysAhead < -MAX_STAFF_DAYS_BACK : hasStarted(entry, context);
}

/** Checks the barn, the trainer and the venue. */
function findResourceConflict(
  entry: ScheduleEntry,
  others: ScheduleEntry[],
  schedule: Schedule,
): ConflictCode | null {
  if (!isBarnOpen(entry, schedule)) return "barn_closed";
  if (!isTrainerAvailable(entry, schedule)) return "trainer_unavailable";
  if (!isVenueAvailable(entry, schedule)) return "venue_unavailable";
  if (entry.kind === "training") return null;
  const concurrentEntries = listConcurrentEntries(entry, others);
  if (isTrainerBusy(entry, concurrentEntries)) return "trainer_busy";
  if (isVenueFull(entry, concurrentEntries, schedule)) return "venue_full";
  return null;
}

/** Closes a class that cannot be held to clients; one kept outside the hours stays open. */
export function findSignUpConflict(entry: ScheduleEntry, schedule: Schedule): ConflictCode | null {
  if (listBarnIntervals(schedule, entry.date).length === 0) return "barn_closed";
  const trainer = findById(schedule.trainers, entry.trainerProfileId);
  if (!trainer || isTrainerAway(schedule, trainer.id, entry.date)) return "trainer_unavailable";
  return isVenueAvailable(entry, schedule) ? null : "venue_unavailable";
}

export function isTrainerBusy(entry: ScheduleEntry, concurrentEntries: ScheduleEntry[]): boolean {
  return concurrentEntries.some((other) => other.trainerProfileId === entry.trainerProfileId);
}

export function listConcurrentEntries(
  entry: ScheduleEntry,
  others: ScheduleEntry[],
): ScheduleEntry[] {
  return others.filter((other) => occupiesTrainerAndVenue(other) && hasOverlap(other, entry));
}

export function isBarnOpen(entry: ScheduleEntry, schedule: Schedule): boolean {
  const barnIntervals = listBarnIntervals(schedule, entry.date);
  if (entry.kind === "training") return barnIntervals.length > 0;
  return isCovered(entry, barnIntervals);
}

export function isTrainerAvailable(entry: ScheduleEntry, schedule: Schedule): boolean {
  const trainer = findById(schedule.trainers, entry.trainerProfileId);
  if (!trainer) return false;
  if (entry.kind === "training") {
    return trainer.offersTraining && !isTrainerAway(schedule, trainer.id, entry.date);
  }
  const trainerIntervals = listTrainerIntervals(schedule, trainer.id, entry.date);
  return trainer.offersLessons && isCovered(entry, trainerIntervals);
}

export function isVenueAvailable(entry: ScheduleEntry, schedule: Schedule): boolean {
  if (entry.venueId === null) return true;
  if (!findById(schedule.venues, entry.venueId)) return false;
  const blockedIntervals = listBlockedIntervals(schedule, entry.venueId, entry.date);
  if (entry.kind === "training") {
    const barnIntervals = listBarnIntervals(schedule, entry.date);
    return !barnIntervals.every((interval) => isCovered(interval, blockedIntervals));
  }
  return !blockedIntervals.some((interval) => hasOverlap(interval, entry));
}

export function isVenueFull(
  entry: ScheduleEntry,
  concurrentEntries: ScheduleEntry[],
  schedule: Schedule,
): boolean {
  const venue = findById(schedule.venues, entry.venueId);
  if (!venue) return false;
  const occupants = [entry, ...concurrentEntries.filter(({ venueId }) => venueId === venue.id)];
  // The rider count rises only when an entry starts, so the peak is at one of the starts.
  const startTimes = occupants.map(({ start }) => (start > entry.start ? start : entry.start));
  return startTimes.some((time) => countRiders(occupants, time) > venue.capacity);
}

function countRiders(entries: ScheduleEntry[], time: string): number {
  return entries
    .filter(({ start, end }) => start <= time && time < end)
    .reduce((total, { riderCount }) => total + riderCount, 0);
}

/** A class that is missing from the schedule was cancelled, so it has no seats. */
function isClassFull(seat: ScheduleEntry, others: ScheduleEntry[]): boolean {
  const capacity = findById(others, seat.groupClassId)?.riderCount ?? 0;
  return others.filter(({ groupClassId }) => groupClassId === seat.groupClassId).length >= capacity;
}

export function isClientBusy(entry: ScheduleEntry, others: ScheduleEntry[]): boolean {
  if (entry.kind === "training" || entry.clientProfileId === null) return false;
  return others.some(
    (other) =>
      other.clientProfileId === entry.clientProfileId &&
      other.kind !== "training" &&
      hasOverlap(other, entry),
  );
}

export function isTrainingLimitReached(
  entry: ScheduleEntry,
  others: ScheduleEntry[],
  schedule: Schedule,
): boolean {
  const horseCount = countTrainingDays(others, entry.trainerProfileId);
  return horseCount >= getHorseLimit(schedule, entry.trainerProfileId, entry.date);
}

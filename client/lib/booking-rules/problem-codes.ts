// The booking rules as they apply to a stored entry: every rule that it breaks, and the exact cause.
import {
  findHorseConflict,
  isBarnOpen,
  isClientBusy,
  isTrainerAvailable,
  isTrainerBusy,
  isTrainingLimitReached,
  isVenueAvailable,
  isVenueFull,
  listConcurrentEntries,
  listOtherEntries,
} from "@/lib/booking-rules/rules";
import {
  isTrainerAway,
  listBarnIntervals,
  type Schedule,
  type ScheduleEntry,
} from "@/lib/booking-rules/schedule";
import { findById } from "@/lib/core/collections";
import type { BookingRecord } from "@/types/api.generated";

export type ProblemCode = BookingRecord["keptProblemCodes"][number];

/**
 * A limit counts only `precedingEntries`, so that it names only the entries that exceed it. The
 * problems of a seat's trainer, venue and hours are reported for its class.
 */
export function listProblemCodes(
  entry: ScheduleEntry,
  precedingEntries: ScheduleEntry[],
  schedule: Schedule,
): ProblemCode[] {
  const resourceCodes =
    entry.kind === "seat"
      ? []
      : [
          findBarnProblem(entry, schedule),
          findTrainerProblem(entry, schedule),
          findTrainerLoadProblem(entry, precedingEntries, schedule),
          findVenueProblem(entry, precedingEntries, schedule),
        ];
  return [
    ...resourceCodes,
    findClientProblem(entry, precedingEntries),
    findHorseProblem(entry, precedingEntries, schedule),
  ].filter((code) => code !== null);
}

function findBarnProblem(entry: ScheduleEntry, schedule: Schedule): ProblemCode | null {
  if (isBarnOpen(entry, schedule)) return null;
  return listBarnIntervals(schedule, entry.date).length > 0 ? "outside_barn_hours" : "barn_closed";
}

function findTrainerProblem(entry: ScheduleEntry, schedule: Schedule): ProblemCode | null {
  if (isTrainerAvailable(entry, schedule)) return null;
  if (isTrainerAway(schedule, entry.trainerProfileId, entry.date)) return "trainer_away";
  const trainer = findById(schedule.trainers, entry.trainerProfileId);
  return entry.kind !== "training" && trainer?.offersLessons
    ? "outside_trainer_hours"
    : "trainer_unavailable";
}

function findTrainerLoadProblem(
  entry: ScheduleEntry,
  precedingEntries: ScheduleEntry[],
  schedule: Schedule,
): ProblemCode | null {
  if (entry.kind === "training") {
    const isOverLimit = isTrainingLimitReached(entry, precedingEntries, schedule);
    return isOverLimit ? "training_limit_reached" : null;
  }
  // The other lesson may be in another barn, where no precedence applies.
  const concurrentEntries = listConcurrentEntries(entry, listOtherEntries(entry, schedule));
  return isTrainerBusy(entry, concurrentEntries) ? "trainer_busy" : null;
}

function findVenueProblem(
  entry: ScheduleEntry,
  precedingEntries: ScheduleEntry[],
  schedule: Schedule,
): ProblemCode | null {
  if (!isVenueAvailable(entry, schedule))
    return findById(schedule.venues, entry.venueId) ? "venue_blocked" : "venue_deleted";
  if (entry.kind === "training") return null;
  const concurrentEntries = listConcurrentEntries(entry, precedingEntries);
  return isVenueFull(entry, concurrentEntries, schedule) ? "venue_full" : null;
}

function findClientProblem(
  entry: ScheduleEntry,
  precedingEntries: ScheduleEntry[],
): ProblemCode | null {
  return isClientBusy(entry, precedingEntries) ? "client_busy" : null;
}

function findHorseProblem(
  entry: ScheduleEntry,
  precedingEntries: ScheduleEntry[],
  schedule: Schedule,
): ProblemCode | null {
  const code = findHorseConflict(entry, schedule, precedingEntries);
  if (code !== "horse_unavailable") return code;
  return findById(schedule.horses, entry.horseId) ? "horse_resting" : "horse_departed";
}

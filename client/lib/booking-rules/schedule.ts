// The records that the booking rules read, and pure lookups on them.
// `server/tackboard/booking_rules/schedule.py` has the same structure.
import { findByTrainerId, sortChronologically } from "@/lib/core/collections";
import { getWeekday, includesDate } from "@/lib/core/dates";
import { mergeIntervals, WHOLE_DAY } from "@/lib/core/intervals";
import type { BarnRecords, Profile } from "@/lib/core/records";
import type {
  GroupClassRecord,
  HoursExceptionRecord,
  TimeRange,
  WeeklyRange,
} from "@/types/api.generated";

/** A booking or a group class as the rules see it; a training day spans the whole day. */
export interface ScheduleEntry extends TimeRange {
  id: string;
  kind: "lesson" | "training" | "class" | "seat";
  date: string;
  trainerProfileId: string;
  clientProfileId: string | null;
  horseId: string | null;
  venueId: string | null;
  groupClassId: string | null;
  /** 1 for a booking; the capacity for a class. */
  riderCount: number;
  /** This and `minLevelId` are set only for a class. */
  audience?: GroupClassRecord["audience"];
  minLevelId?: string | null;
  /** True for a repeating booking that staff made for its client. */
  isInStaffSeries?: boolean;
}

export const RULE_COLLECTIONS = [
  "hoursExceptions",
  "trainerHours",
  "horseLimits",
  "horseLimitOverrides",
  "venues",
  "venueBlocks",
  "horses",
  "horseRestPeriods",
  "levels",
  "riderLevels",
] as const;

/** Holds nothing deleted or cancelled, no former member's horse, and only bookable trainers. */
export interface Schedule extends Pick<BarnRecords, (typeof RULE_COLLECTIONS)[number]> {
  barnWeekly: WeeklyRange[];
  trainers: Profile[];
  entriesByDate: Map<string, ScheduleEntry[]>;
}

export function listEntries(schedule: Schedule, date: string): ScheduleEntry[] {
  return schedule.entriesByDate.get(date) ?? [];
}

export function listBarnIntervals(schedule: Schedule, date: string): TimeRange[] {
  return resolveIntervals(schedule.barnWeekly, listExceptions(schedule, null, date), date);
}

export function listTrainerIntervals(
  schedule: Schedule,
  trainerId: string,
  date: string,
): TimeRange[] {
  const hours = findByTrainerId(schedule.trainerHours, trainerId);
  return resolveIntervals(hours?.weekly ?? [], listExceptions(schedule, trainerId, date), date);
}

export function isTrainerAway(schedule: Schedule, trainerId: string, date: string): boolean {
  return listExceptions(schedule, trainerId, date).some(({ ranges }) => ranges.length === 0);
}

export function listBlockedIntervals(
  schedule: Schedule,
  venueId: string,
  date: string,
): TimeRange[] {
  return mergeIntervals(
    schedule.venueBlocks
      .filter((block) => block.venueId === venueId && includesDate(block, date))
      .map((block) => ({
        start: block.startDate === date ? block.start : WHOLE_DAY.start,
        end: block.endDate === date ? block.end : WHOLE_DAY.end,
      })),
  );
}

export function getHorseLimit(schedule: Schedule, trainerId: string, date: string): number {
  const override = schedule.horseLimitOverrides.find(
    (candidate) => candidate.trainerProfileId === trainerId && candidate.date === date,
  );
  const limit = findByTrainerId(schedule.horseLimits, trainerId);
  return override?.limit ?? limit?.perDay ?? 0;
}

export function countTrainingDays(entries: ScheduleEntry[], trainerId: string): number {
  return entries.filter(
    ({ kind, trainerProfileId }) => kind === "training" && trainerProfileId === trainerId,
  ).length;
}

export function isHorseResting(schedule: Schedule, horseId: string, date: string): boolean {
  return schedule.horseRestPeriods.some(
    (period) => period.horseId === horseId && includesDate(period, date),
  );
}

/** Returns `entry.start`, or the barn's opening time for a training day. */
export function getStartTime(schedule: Schedule, entry: ScheduleEntry): string {
  if (entry.kind !== "training") return entry.start;
  return listBarnIntervals(schedule, entry.date)[0]?.start ?? entry.start;
}

function listExceptions(
  schedule: Schedule,
  trainerId: string | null,
  date: string,
): HoursExceptionRecord[] {
  return schedule.hoursExceptions.filter(
    (exception) => exception.trainerProfileId === trainerId && includesDate(exception, date),
  );
}

/** Lets `exceptions` replace `weekly`; among several, one without ranges closes the day. */
function resolveIntervals(
  weekly: WeeklyRange[],
  exceptions: HoursExceptionRecord[],
  date: string,
): TimeRange[] {
  if (exceptions.some(({ ranges }) => ranges.length === 0)) return [];
  const weekday = getWeekday(date);
  return mergeIntervals(
    exceptions.length > 0
      ? exceptions.flatMap(({ ranges }) => ranges)
      : weekly.filter((range) => range.weekday === weekday),
  );
}

/** Lists the horse's lessons and class seats on `date`, earliest first. */
export function listRides(schedule: Schedule, horseId: string, date: string): ScheduleEntry[] {
  return sortChronologically(
    listEntries(schedule, date).filter(
      (entry) => entry.horseId === horseId && entry.kind !== "training",
    ),
  );
}

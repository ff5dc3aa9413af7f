// Inferring the regular days of a series from its occurrences, some of which may have been moved.

import { listRepeatDates, type Occurrence } from "@/lib/bookings/series";
import { groupByKey, sortChronologically } from "@/lib/core/collections";
import { countDaysBetween, shiftDate } from "@/lib/core/dates";

/** The number of final repeats from which the regular days and times are read. */
const PATTERN_CYCLE_COUNT = 3;
/** A lesson moved by up to this many days still stands for the date that it left. */
const MAX_MOVE_DAY_COUNT = 3;

export interface Series<T extends Occurrence> {
  /** The final occurrence, which may be cancelled. */
  last: T;
  /** The latest occurrence on each regular day; only training has several. */
  templates: T[];
}

export function findSeries<T extends Occurrence>(
  candidates: T[],
  seriesId: string,
): Series<T> | undefined {
  const occurrences = sortChronologically(
    candidates.filter((candidate) => candidate.seriesId === seriesId),
  );
  const last = occurrences.at(-1);
  if (!last) return undefined;
  const cycleDays = 7 * (last.repeatWeeks ?? 1);
  const countDaysToEnd = ({ date }: T): number => countDaysBetween(date, last.date);
  const groups = [
    ...groupByKey(
      occurrences.filter(
        (occurrence) => countDaysToEnd(occurrence) < PATTERN_CYCLE_COUNT * cycleDays,
      ),
      (occurrence) =>
        `${countDaysToEnd(occurrence) % cycleDays} ${occurrence.start} ${occurrence.trainerProfileId}`,
    ).values(),
  ];
  // After two full cycles, a day, time and trainer that occur only once come from a single move.
  const recurringGroups = groups.filter((group) => group.length > 1);
  const hasTwoCycles = occurrences.some(
    (occurrence) => countDaysToEnd(occurrence) >= 2 * cycleDays - 1,
  );
  const regularGroups = hasTwoCycles && recurringGroups.length > 0 ? recurringGroups : groups;
  const templates = sortChronologically(regularGroups.flatMap((group) => group.slice(-1)));
  return { last, templates: isTrainingDay(last) ? templates : templates.slice(-1) };
}

function isTrainingDay({ start }: Occurrence): boolean {
  return start === null;
}

export function listNextOccurrences<T extends Occurrence>(
  { last, templates }: Series<T>,
  untilDate: string,
): T[] {
  const coveredUntil = shiftDate(last.date, isTrainingDay(last) ? 0 : MAX_MOVE_DAY_COUNT);
  const repeat = { repeatWeeks: last.repeatWeeks ?? 1, untilDate };
  return sortChronologically(
    templates.flatMap((template) =>
      listRepeatDates(template.date, repeat)
        .filter((date) => date > coveredUntil)
        .map((date) => ({ ...template, id: date, date })),
    ),
  );
}

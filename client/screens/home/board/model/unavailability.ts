import {
  isHorseResting,
  isTrainerAway,
  listBarnIntervals,
  listBlockedIntervals,
  listTrainerIntervals,
  type Schedule,
} from "@/lib/booking-rules/schedule";
import { findById } from "@/lib/core/collections";
import { invertIntervals, WHOLE_DAY } from "@/lib/core/intervals";
import type { Profile } from "@/lib/core/records";
import type { TimeRange } from "@/types/api.generated";

/** A time in which nothing can be booked in a column, with the reason. */
export interface UnavailableRange extends TimeRange {
  label: string;
}

function labelIntervals(label: string, intervals: TimeRange[]): UnavailableRange[] {
  return intervals.map((interval) => ({ ...interval, label }));
}

export function listTrainerUnavailability(
  schedule: Schedule,
  trainer: Profile,
  date: string,
): UnavailableRange[] {
  if (!findById(schedule.trainers, trainer.id)) return labelIntervals("Unavailable", [WHOLE_DAY]);
  if (isTrainerAway(schedule, trainer.id, date)) return labelIntervals("Away", [WHOLE_DAY]);
  const lessonHours = trainer.offersLessons ? listTrainerIntervals(schedule, trainer.id, date) : [];
  return labelIntervals("No lessons", invertIntervals(lessonHours));
}

export function listVenueUnavailability(
  schedule: Schedule,
  venueId: string,
  date: string,
): UnavailableRange[] {
  return labelIntervals("Blocked", listBlockedIntervals(schedule, venueId, date));
}

export function listHorseUnavailability(
  schedule: Schedule,
  horseId: string,
  date: string,
): UnavailableRange[] {
  return labelIntervals("Resting", isHorseResting(schedule, horseId, date) ? [WHOLE_DAY] : []);
}

/** Adds the barn's closed time, and removes that time from `ranges` so that none overlap. */
export function overlayClosedTime(
  schedule: Schedule,
  ranges: UnavailableRange[],
  date: string,
): UnavailableRange[] {
  const closedIntervals = invertIntervals(listBarnIntervals(schedule, date));
  const clippedRanges = ranges.flatMap((range) =>
    labelIntervals(range.label, invertIntervals([...invertIntervals([range]), ...closedIntervals])),
  );
  return [...labelIntervals("Closed", closedIntervals), ...clippedRanges];
}

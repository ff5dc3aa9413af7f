import {
  isHorseResting,
  isTrainerAway,
  listBarnIntervals,
  listBlockedIntervals,
  listTrainerIntervals,
  type Schedule,
} from "@/lib/booking-rules/schedule";
import { findById } from "@/lib/collections";
import { invertIntervals, WHOLE_DAY } from "@/lib/intervals";
import type { Profile } from "@/lib/records";
import type { TimeRange } from "@/services/api/types.generated";

/** A time in which nothing can be booked in a column, with the reason. */
export interface BoardShade extends TimeRange {
  label: string;
}

function buildShades(label: string, intervals: TimeRange[]): BoardShade[] {
  return intervals.map((interval) => ({ ...interval, label }));
}

export function listTrainerShades(
  schedule: Schedule,
  trainer: Profile,
  date: string,
): BoardShade[] {
  if (!findById(schedule.trainers, trainer.id)) return buildShades("Unavailable", [WHOLE_DAY]);
  if (isTrainerAway(schedule, trainer.id, date)) return buildShades("Away", [WHOLE_DAY]);
  const lessonHours = trainer.offersLessons ? listTrainerIntervals(schedule, trainer.id, date) : [];
  return buildShades("No lessons", invertIntervals(lessonHours));
}

export function listVenueShades(schedule: Schedule, venueId: string, date: string): BoardShade[] {
  return buildShades("Blocked", listBlockedIntervals(schedule, venueId, date));
}

export function listHorseShades(schedule: Schedule, horseId: string, date: string): BoardShade[] {
  return buildShades("Resting", isHorseResting(schedule, horseId, date) ? [WHOLE_DAY] : []);
}

/** Adds the barn's closed time, and removes that time from `shades` so that none overlap. */
export function overlayClosedTime(
  schedule: Schedule,
  shades: BoardShade[],
  date: string,
): BoardShade[] {
  const closedIntervals = invertIntervals(listBarnIntervals(schedule, date));
  const clippedShades = shades.flatMap((shade) =>
    buildShades(shade.label, invertIntervals([...invertIntervals([shade]), ...closedIntervals])),
  );
  return [...buildShades("Closed", closedIntervals), ...clippedShades];
}

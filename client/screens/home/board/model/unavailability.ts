import {
  isHorseResting,
  isTrainerAway,
  listBarnIntervals,
  listBlockedIntervals,
  listEntries,
  listRides,
  listTrainerIntervals,
  type Schedule,
} from "@/lib/booking-rules/schedule";
import { listFreeIntervals } from "@/lib/booking-rules/slots";
import { findById } from "@/lib/core/collections";
import { invertIntervals, WHOLE_DAY } from "@/lib/core/intervals";
import type { Profile } from "@/lib/core/records";
import { canManageBarn, canManageSchedule, canScheduleLessons } from "@/lib/permissions";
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
  const horse = findById(schedule.horses, horseId);
  if (!horse) return labelIntervals("Left the barn", [WHOLE_DAY]);
  if (isHorseResting(schedule, horseId, date)) return labelIntervals("Resting", [WHOLE_DAY]);
  const isFull = listRides(schedule, horseId, date).length >= (horse.maxLessonsPerDay ?? Infinity);
  return labelIntervals("No rides left", isFull ? [WHOLE_DAY] : []);
}

export function listClosedTime(schedule: Schedule, date: string): UnavailableRange[] {
  return labelIntervals("Closed", invertIntervals(listBarnIntervals(schedule, date)));
}

/** Lists the time in which no trainer whom `viewer` may book is free, for a venue or a horse. */
export function listUnstaffedTime(
  schedule: Schedule,
  viewer: Profile,
  date: string,
): UnavailableRange[] {
  if (!canScheduleLessons(viewer)) return [];
  const entries = listEntries(schedule, date);
  const freeIntervals = schedule.trainers
    .filter(({ id, offersLessons }) => offersLessons && canManageSchedule(viewer, id))
    .flatMap(({ id }) => listFreeIntervals({ date, trainerProfileId: id }, entries, schedule));
  const label = canManageBarn(viewer) ? "No trainer free" : "You’re not free";
  return labelIntervals(label, invertIntervals(freeIntervals));
}

/** Removes from each range the time of those before it, so that none overlap. */
export function removeOverlaps(ranges: UnavailableRange[]): UnavailableRange[] {
  return ranges.flatMap((range, index) =>
    labelIntervals(
      range.label,
      invertIntervals([...invertIntervals([range]), ...ranges.slice(0, index)]),
    ),
  );
}

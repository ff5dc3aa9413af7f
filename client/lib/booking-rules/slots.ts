import {
  findHorseConflict,
  isClientBusy,
  isOutsideBookingWindow,
  isVenueAvailable,
  isVenueFull,
  listConcurrentEntries,
  listOtherEntries,
  occupiesTrainerAndVenue,
  type RuleContext,
} from "@/lib/booking-rules/rules";
import {
  listBarnIntervals,
  listTrainerIntervals,
  type Schedule,
  type ScheduleEntry,
} from "@/lib/booking-rules/schedule";
import { convertMinutesToTime, convertTimeToMinutes } from "@/lib/dates";
import { invertIntervals } from "@/lib/intervals";
import type { TimeRange } from "@/services/api/types.generated";

/** A lesson without its time. When it is being moved, its `id` frees the time that it has now. */
export interface SlotQuery extends Pick<
  ScheduleEntry,
  "id" | "date" | "trainerProfileId" | "clientProfileId" | "horseId" | "venueId"
> {
  slotMinutes: number;
}

/** Lists the times on `query.date` at which the lesson would pass `findBookingConflict`. */
export function listFreeSlots(query: SlotQuery, context: RuleContext): TimeRange[] {
  const { schedule } = context;
  const others = listOtherEntries(query, schedule);
  const lessons = listFreeIntervals(query, others, schedule)
    .flatMap((interval) => splitIntoSlots(interval, query.slotMinutes))
    .map((slot) => buildLesson(query, slot));
  // Within one date, the booking window excludes only the earliest lessons or all of them.
  const firstIndex = lessons.findIndex((lesson) => !isOutsideBookingWindow(lesson, context));
  if (firstIndex === -1) return [];
  return lessons
    .slice(firstIndex)
    .filter(
      (lesson) =>
        isVenueAvailable(lesson, schedule) &&
        !isVenueFull(lesson, listConcurrentEntries(lesson, others), schedule) &&
        !isClientBusy(lesson, others) &&
        findHorseConflict(lesson, schedule) === null,
    )
    .map(({ start, end }) => ({ start, end }));
}

function listFreeIntervals(
  { date, trainerProfileId }: SlotQuery,
  others: ScheduleEntry[],
  schedule: Schedule,
): TimeRange[] {
  return invertIntervals([
    ...invertIntervals(listBarnIntervals(schedule, date)),
    ...invertIntervals(listTrainerIntervals(schedule, trainerProfileId, date)),
    ...others.filter(
      (other) => other.trainerProfileId === trainerProfileId && occupiesTrainerAndVenue(other),
    ),
  ]);
}

function splitIntoSlots(interval: TimeRange, slotMinutes: number): TimeRange[] {
  const slots: TimeRange[] = [];
  const lastStart = convertTimeToMinutes(interval.end) - slotMinutes;
  for (let start = convertTimeToMinutes(interval.start); start <= lastStart; start += slotMinutes) {
    slots.push({
      start: convertMinutesToTime(start),
      end: convertMinutesToTime(start + slotMinutes),
    });
  }
  return slots;
}

function buildLesson(query: SlotQuery, { start, end }: TimeRange): ScheduleEntry {
  const { id, date, trainerProfileId, clientProfileId, horseId, venueId } = query;
  return {
    id,
    kind: "lesson",
    date,
    start,
    end,
    trainerProfileId,
    clientProfileId,
    horseId,
    venueId,
    groupClassId: null,
    riderCount: 1,
  };
}

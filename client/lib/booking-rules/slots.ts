import type { ClientLimitCode } from "@/lib/booking-rules/client-limits";
import {
  findClientLimitConflict,
  findHorseConflict,
  getBookingWindow,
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
import { findById } from "@/lib/core/collections";
import { shiftDate } from "@/lib/core/dates";
import { invertIntervals, splitInterval, WHOLE_DAY } from "@/lib/core/intervals";
import type { TimeRange } from "@/types/api.generated";

/** A lesson without its time. When it is being moved, its `id` frees the time that it has now. */
export interface SlotQuery extends Pick<
  ScheduleEntry,
  "id" | "date" | "trainerProfileId" | "clientProfileId" | "horseId" | "venueId"
> {
  slotMinutes: number;
}

/** Lists the times on `query.date` at which the lesson would pass `findBookingConflict`. */
export function listFreeSlots(query: SlotQuery, context: RuleContext): TimeRange[] {
  const schedule = narrowSchedule(context.schedule, query);
  if (!findById(schedule.trainers, query.trainerProfileId)?.offersLessons) return [];
  const others = listOtherEntries(query, schedule);
  const lessons = listFreeIntervals(query, others, schedule)
    .flatMap((interval) => splitInterval(interval, query.slotMinutes))
    .map((slot) => buildLessonEntry(query, slot));
  // Within one date, the window and the notice exclude only the earliest lessons or all of them.
  const firstIndex = lessons.findIndex(
    (lesson) =>
      !isOutsideBookingWindow(lesson, context) &&
      findClientLimitConflict(lesson, context) !== "notice_too_short",
  );
  const firstLesson = lessons[firstIndex];
  // Any other limit excludes the whole date.
  if (!firstLesson || findClientLimitConflict(firstLesson, context)) return [];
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

/** Returns the first date from `query.date` on that has a free slot. */
export function findNextFreeDate(query: SlotQuery, context: RuleContext): string | undefined {
  const { endDate } = getBookingWindow(context);
  // The limits are checked only on a date with a slot, since one of them reads the whole schedule.
  const unlimitedContext = { ...context, policyLimits: undefined };
  for (let { date } = query; date <= endDate; date = shiftDate(date, 1)) {
    const dateQuery = { ...query, date };
    const lastSlot = listFreeSlots(dateQuery, unlimitedContext).at(-1);
    if (!lastSlot) continue;
    const limitCode = findClientLimitConflict(buildLessonEntry(dateQuery, lastSlot), context);
    if (!limitCode) return date;
    // Every other limit also excludes all later dates.
    if (limitCode !== "notice_too_short") return undefined;
  }
  return undefined;
}

/** Returns the limit of the booking policy that hides some or all of the times on `query.date`. */
export function findDateLimitCode(query: SlotQuery, context: RuleContext): ClientLimitCode | null {
  if (!context.policyLimits) return null;
  const [firstSlot] = listFreeSlots(query, { ...context, policyLimits: undefined });
  const code = findClientLimitConflict(buildLessonEntry(query, firstSlot ?? WHOLE_DAY), context);
  return code === "notice_too_short" && !firstSlot ? null : code;
}

/** Keeps only the horse and venue of `query`, because the rules look them up for each slot. */
function narrowSchedule(schedule: Schedule, { horseId, venueId }: SlotQuery): Schedule {
  return {
    ...schedule,
    horses: schedule.horses.filter(({ id }) => id === horseId),
    venues: schedule.venues.filter(({ id }) => id === venueId),
  };
}

export function listFreeIntervals(
  { date, trainerProfileId }: Pick<SlotQuery, "date" | "trainerProfileId">,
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

export function buildLessonEntry(query: SlotQuery, { start, end }: TimeRange): ScheduleEntry {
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

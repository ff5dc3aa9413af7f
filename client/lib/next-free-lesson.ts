import type { RuleContext } from "@/lib/booking-rules/rules";
import { listFreeSlots } from "@/lib/booking-rules/slots";
import { findById, sortChronologically } from "@/lib/collections";
import { listDates } from "@/lib/dates";

const SEARCH_DAY_COUNT = 28;

interface FreeLesson {
  date: string;
  start: string;
  venueId: string;
}

/** Finds the earliest lesson that the client could book at one of the barn's own venues. */
export function findNextFreeLesson(
  participants: { clientProfileId: string; trainerProfileId: string },
  context: RuleContext,
): FreeLesson | undefined {
  const { schedule, now } = context;
  const trainer = findById(schedule.trainers, participants.trainerProfileId);
  const hours = schedule.trainerHours.find((other) => other.trainerProfileId === trainer?.id);
  if (!trainer?.offersLessons || !hours) return undefined;

  const query = { ...participants, id: "", horseId: null, slotMinutes: hours.slotMinutes };
  const venues = schedule.venues.filter(({ offSite }) => !offSite);
  for (const date of listDates(now.date, SEARCH_DAY_COUNT)) {
    const lessons = venues.flatMap(({ id: venueId }) => {
      const slots = listFreeSlots({ ...query, date, venueId }, context);
      return slots.map(({ start }) => ({ date, start, venueId }));
    });
    if (lessons.length > 0) return sortChronologically(lessons)[0];
  }
  return undefined;
}

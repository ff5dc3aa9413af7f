import type { RuleContext } from "@/lib/booking-rules/rules";
import { findNextFreeDate, listFreeSlots } from "@/lib/booking-rules/slots";
import { findById, findByTrainerId, sortChronologically } from "@/lib/core/collections";

interface FreeLesson {
  date: string;
  start: string;
  venueId: string | null;
}

/** Finds the earliest lesson that the client could book at the barn. */
export function findNextFreeLesson(
  participants: { clientProfileId: string; trainerProfileId: string },
  context: RuleContext,
): FreeLesson | undefined {
  const { schedule, now } = context;
  const trainer = findById(schedule.trainers, participants.trainerProfileId);
  const hours = findByTrainerId(schedule.trainerHours, participants.trainerProfileId);
  if (!trainer?.offersLessons || !hours) return undefined;

  const { slotMinutes } = hours;
  const venueIds = schedule.venues.filter(({ offSite }) => !offSite).map(({ id }) => id);
  const lessons = (venueIds.length > 0 ? venueIds : [null]).flatMap((venueId) => {
    const query = {
      ...participants,
      id: "new",
      date: now.date,
      horseId: null,
      venueId,
      slotMinutes,
    };
    const date = findNextFreeDate(query, context);
    if (!date) return [];
    return listFreeSlots({ ...query, date }, context).map(({ start }) => ({
      date,
      start,
      venueId,
    }));
  });
  return sortChronologically(lessons)[0];
}

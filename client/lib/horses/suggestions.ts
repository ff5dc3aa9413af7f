import { maxBy } from "es-toolkit/array/maxBy";

import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { findUnmetHorseLevel } from "@/lib/booking-rules/levels";
import { findHorseConflict } from "@/lib/booking-rules/rules";
import { listEntries, type ScheduleEntry } from "@/lib/booking-rules/schedule";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { listRecentHorses, type RecentHorse } from "@/lib/bookings/recent-horses";
import { findById, groupByKey, sortChronologically } from "@/lib/core/collections";
import { getWeekStart, listDates } from "@/lib/core/dates";
import { listLessonHorses } from "@/lib/core/selectors";
import { type HorseRequest, matchHorses, type Ride } from "@/lib/horses/matching";
import type { BookingRecord, HorseRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

export interface HorseSuggestion {
  lesson: BookingRecord;
  /** Null leaves the lesson as it is. */
  horseId: string | null;
  /** True if staff chose `horseId` in the preview. */
  isManual: boolean;
  /** The lesson horse that the rider has ridden most often of late. */
  usualHorse: RecentHorse | undefined;
  /** The horse's rides in the lesson's week, including the suggested ones. */
  weekRideCount: number;
}

export interface SuggestionContext extends Pick<BookingContext, "records" | "schedule" | "now"> {
  /** Starts the weeks within which the workload is evened. */
  firstWeekday: number;
}

/**
 * Proposes a lesson horse for each of `lessons`, earliest first. Each of `pinnedSuggestions` is
 * kept if it fits after those before it.
 */
export function suggestHorses(
  lessons: BookingRecord[],
  context: SuggestionContext,
  pinnedSuggestions: HorseSuggestion[] = [],
): HorseSuggestion[] {
  const lessonsByWeek = groupByKey(sortChronologically(lessons), ({ date }) =>
    getWeekStart(date, context.firstWeekday),
  );
  const riders = indexRiders(lessons, context);
  return [...lessonsByWeek].flatMap(([weekStart, weekLessons]) => {
    const lessonsById = new Map(weekLessons.map((lesson) => [lesson.id, lesson]));
    const fixedRides = listDates(weekStart, 7)
      .flatMap((date) => listEntries(context.schedule, date))
      .filter(isRide)
      .filter(({ id }) => !lessonsById.has(id));
    return suggestWeek({ ...context, riders, lessonsById, fixedRides }, pinnedSuggestions);
  });
}

interface Rider {
  /** The lesson horses that the rider's level allows, by name. */
  horseIds: string[];
  usualHorse: RecentHorse | undefined;
}

interface Week extends SuggestionContext {
  riders: Map<string, Rider>;
  lessonsById: Map<string, BookingRecord>;
  /** The rides of the week's other lessons. */
  fixedRides: Ride[];
}

function isRide(entry: ScheduleEntry): entry is Ride {
  return entry.horseId !== null && entry.kind !== "training";
}

function indexRiders(lessons: BookingRecord[], context: SuggestionContext): Map<string, Rider> {
  const { records, now } = context;
  const horses = listLessonHorses(records);
  const bookingsByRider = groupByKey(records.bookings, ({ clientProfileId }) => clientProfileId);

  function buildRider(riderId: string): Rider {
    const isAllowed = (horse: HorseRecord): boolean =>
      !findUnmetHorseLevel(records, riderId, horse);
    const recentHorses = listRecentHorses(bookingsByRider.get(riderId) ?? [], now).filter(
      ({ horseId }) => findById(horses, horseId),
    );
    return {
      horseIds: horses.filter(isAllowed).map(({ id }) => id),
      usualHorse: maxBy(recentHorses, ({ rideCount }) => rideCount),
    };
  }

  const riderIds = new Set(lessons.map(({ clientProfileId }) => clientProfileId));
  return new Map([...riderIds].map((riderId) => [riderId, buildRider(riderId)]));
}

function suggestWeek(week: Week, pinnedSuggestions: HorseSuggestion[]): HorseSuggestion[] {
  const { riders, lessonsById, schedule } = week;
  const lessons = [...lessonsById.values()];
  const { fixedRides, pinsById } = applyPins(week, pinnedSuggestions);
  const requests = buildRequests(
    lessons.filter(({ id }) => !pinsById.has(id)),
    riders,
  );
  const rides = matchHorses(requests, fixedRides, schedule);
  const horseIdsByLesson = new Map(rides.map(({ id, horseId }) => [id, horseId]));
  const ridesByHorse = groupByKey(rides, ({ horseId }) => horseId);
  return lessons.map((lesson) => {
    const horseId = horseIdsByLesson.get(lesson.id) ?? null;
    return {
      lesson,
      horseId,
      isManual: pinsById.get(lesson.id)?.isManual ?? false,
      usualHorse: riders.get(lesson.clientProfileId)?.usualHorse,
      weekRideCount: horseId === null ? 0 : (ridesByHorse.get(horseId)?.length ?? 0),
    };
  });
}

function applyPins(
  { riders, lessonsById, schedule, fixedRides: storedRides }: Week,
  pinnedSuggestions: HorseSuggestion[],
): { fixedRides: Ride[]; pinsById: Map<string, HorseSuggestion> } {
  const fixedRides = [...storedRides];
  const pinsById = new Map<string, HorseSuggestion>();
  for (const pin of pinnedSuggestions) {
    const lesson = lessonsById.get(pin.lesson.id);
    if (!lesson) continue;
    if (pin.horseId !== null) {
      const ride = { ...buildBookingEntry(lesson), horseId: pin.horseId };
      const dayRides = fixedRides.filter(({ date }) => date === ride.date);
      // Staff may overrule a level, but no other rule.
      const isAllowed =
        pin.isManual || riders.get(lesson.clientProfileId)?.horseIds.includes(pin.horseId);
      if (!isAllowed || findHorseConflict(ride, schedule, dayRides)) continue;
      fixedRides.push(ride);
    }
    pinsById.set(lesson.id, pin);
  }
  return { fixedRides, pinsById };
}

/** Of two riders with the same usual horse, the one who has ridden it more often comes first. */
function buildRequests(lessons: BookingRecord[], riders: Map<string, Rider>): HorseRequest[] {
  return lessons
    .map((lesson) => {
      const { horseIds = [], usualHorse } = riders.get(lesson.clientProfileId) ?? {};
      return {
        entry: buildBookingEntry(lesson),
        horseIds,
        usualHorseId: usualHorse?.horseId,
        priority: usualHorse?.rideCount ?? 0,
      };
    })
    .sort((first, second) => second.priority - first.priority);
}

/** Gives each lesson its own mutation, so that the server's refusal of one loses no other. */
export function buildAssignmentDrafts(suggestions: HorseSuggestion[]): MutationDraft[] {
  return suggestions
    .filter(({ lesson, horseId }) => horseId !== null && horseId !== lesson.horseId)
    .map(({ lesson, horseId }) => ({
      type: "assignBookingHorse",
      payload: { bookingIds: [lesson.id], horseId },
    }));
}

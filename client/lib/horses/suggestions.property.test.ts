import { sumBy } from "es-toolkit/math/sumBy";
import * as fc from "fast-check";

import { buildBookingEntry, buildSchedule } from "@/lib/booking-rules/build-schedule";
import { findUnmetHorseLevel } from "@/lib/booking-rules/levels";
import { findBookingConflict } from "@/lib/booking-rules/rules";
import { shiftTime } from "@/lib/core/dates";
import { suggestHorses } from "@/lib/horses/suggestions";
import { buildBookingContext, buildRestDay } from "@/testing/booking-builders";
import { buildBooking, buildGroupClass } from "@/testing/builders";
import { NEXT_TUESDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import { buildLessonHorse } from "@/testing/horse-builders";
import { buildLevelRecords } from "@/testing/level-builders";

const RUN_PARAMETERS = { seed: 20270112, numRuns: 300 };
const LEVELS = buildLevelRecords().levels;
const HORSE_IDS = ["clover", "dot", "finn", "pepper"];

interface Timing {
  date: string;
  start: string;
  end: string;
}

/** A level is an index into LEVELS, and -1 is none. */
interface Barn {
  horses: { id: string; minLevel: number; maxRideCount: number | null; restDate: string | null }[];
  storedRides: (Timing & { horseId: string })[];
  riders: (Timing & { id: string; level: number; usualHorseId: string | null })[];
}

/** The horse of each rider, by the rider's index. */
type Assignment = (string | null)[];

function generateTiming(dates: string[], starts: string[], durationsMinutes: number[]) {
  return fc
    .tuple(
      fc.constantFrom(...dates),
      fc.constantFrom(...starts),
      fc.constantFrom(...durationsMinutes),
    )
    .map(([date, start, minutes]) => ({ date, start, end: shiftTime(start, minutes) }));
}

function generateBarn(timing: fc.Arbitrary<Timing>): fc.Arbitrary<Barn> {
  const level = fc.integer({ min: -1, max: LEVELS.length - 1 });
  const horseId = fc.constantFrom(...HORSE_IDS);
  const generateHorse = (id: string) =>
    fc.record({
      id: fc.constant(id),
      minLevel: fc.oneof(fc.constant(-1), level),
      maxRideCount: fc.constantFrom(1, 2, 3, null),
      restDate: fc.constantFrom(null, null, null, TUESDAY, WEDNESDAY),
    });
  const storedRide = fc.tuple(timing, horseId).map(([times, id]) => ({ ...times, horseId: id }));
  const rider = fc.tuple(timing, fc.record({ level, usualHorseId: fc.option(horseId) }));
  return fc.record({
    horses: fc.tuple(...HORSE_IDS.map(generateHorse)),
    storedRides: fc.array(storedRide, { maxLength: 3 }),
    riders: fc
      .array(rider, { minLength: 2, maxLength: 6 })
      .map((riders) =>
        riders.map(([times, fields], index) => ({ ...times, ...fields, id: `rider ${index}` })),
      ),
  });
}

const STAGGERED_STARTS = ["10:00", "10:30", "11:00", "11:30", "12:00"];
const HOURLY_DAY = generateBarn(generateTiming([TUESDAY], ["10:00", "11:00", "12:00"], [60]));
const ONE_CLASS = HOURLY_DAY.map((barn) => ({
  ...barn,
  riders: barn.riders.map((rider) => ({ ...rider, start: "10:00", end: "11:00" })),
}));
const STAGGERED_DAY = generateBarn(generateTiming([TUESDAY], STAGGERED_STARTS, [30, 60, 90]));
const STAGGERED_WEEKS = generateBarn(
  generateTiming([TUESDAY, WEDNESDAY, NEXT_TUESDAY], STAGGERED_STARTS, [30, 60, 90]),
);

/** Seats each rider in a class of their own, so that only the horse can break a rule. */
function runSuggestion({ horses, storedRides, riders }: Barn) {
  const lessons = riders.map(({ id, date, start, end }) =>
    buildBooking({ id, date, start, end, clientProfileId: id, groupClassId: `class of ${id}` }),
  );
  const pastRides = riders.map(({ id, usualHorseId }) =>
    buildBooking({ clientProfileId: id, horseId: usualHorseId, date: "2027-01-05" }),
  );
  const riderLevelIds = riders.flatMap(({ id, level }) => {
    const levelId = LEVELS[level]?.id;
    return levelId ? [[id, levelId] as const] : [];
  });
  const context = buildBookingContext("owner", {
    ...buildLevelRecords(Object.fromEntries(riderLevelIds)),
    horses: horses.map(({ id, minLevel, maxRideCount }) =>
      buildLessonHorse(id, {
        minLevelId: LEVELS[minLevel]?.id ?? null,
        maxLessonsPerDay: maxRideCount,
      }),
    ),
    horseRestPeriods: horses.flatMap(({ id, restDate }) =>
      restDate ? [buildRestDay(id, restDate)] : [],
    ),
    groupClasses: riders.map(({ id, date, start, end }) =>
      buildGroupClass({ id: `class of ${id}`, date, start, end }),
    ),
    bookings: [...pastRides, ...storedRides.map((ride) => buildBooking(ride)), ...lessons],
  });
  const suggestions = suggestHorses(lessons, { ...context, firstWeekday: 1 });
  const assignment = riders.map(
    ({ id }) => suggestions.find(({ lesson }) => lesson.id === id)?.horseId ?? null,
  );
  return { context, suggestions, assignment };
}

/** The brute-force search, with its own statement of the rules. */
function listValidAssignments(barn: Barn, prefix: Assignment = []): Assignment[] {
  const rider = barn.riders[prefix.length];
  if (!rider) return [prefix];
  const allowedHorses = barn.horses.filter((horse) => {
    const rides = listHorseRides(barn, prefix, horse.id).filter(({ date }) => date === rider.date);
    return (
      rider.level >= horse.minLevel &&
      horse.restDate !== rider.date &&
      rides.length < (horse.maxRideCount ?? Infinity) &&
      rides.every(({ start, end }) => end <= rider.start || rider.end <= start)
    );
  });
  return [null, ...allowedHorses.map(({ id }) => id)].flatMap((horseId) =>
    listValidAssignments(barn, [...prefix, horseId]),
  );
}

function listHorseRides(barn: Barn, assignment: Assignment, horseId: string): Timing[] {
  return [
    ...barn.storedRides.filter((ride) => ride.horseId === horseId),
    ...barn.riders.filter((_, index) => assignment[index] === horseId),
  ];
}

function countServedRiders(assignment: Assignment) {
  return assignment.filter((horseId) => horseId !== null).length;
}

function listFullAssignments(barn: Barn) {
  return listValidAssignments(barn).filter((assignment) => !assignment.includes(null));
}

function countUsualHorses(barn: Barn, assignment: Assignment) {
  return barn.riders.filter((rider, index) => assignment[index] === rider.usualHorseId).length;
}

/** The sum of the squared ride counts, which is lowest when they are even. */
function computeImbalance(barn: Barn, assignment: Assignment) {
  return sumBy(HORSE_IDS, (horseId) => listHorseRides(barn, assignment, horseId).length ** 2);
}

test("applied suggestions pass the booking rules and every horse's level", () => {
  const property = fc.property(STAGGERED_WEEKS, (barn) => {
    const { context, suggestions } = runSuggestion(barn);

    const seats = suggestions.map(({ lesson, horseId }) => ({ ...lesson, horseId }));
    const otherRides = context.records.bookings.filter(({ groupClassId }) => groupClassId === null);
    const records = { ...context.records, bookings: [...otherRides, ...seats] };
    const ruleContext = { ...context, schedule: buildSchedule(records) };
    for (const seat of seats) {
      const horse = records.horses.find(({ id }) => id === seat.horseId);
      expect(findBookingConflict(buildBookingEntry(seat), ruleContext)).toBeNull();
      expect(horse && findUnmetHorseLevel(records, seat.clientProfileId, horse)).toBeUndefined();
    }
  });
  fc.assert(property, RUN_PARAMETERS);
});

test("leaves nobody without a horse if brute force serves everyone", () => {
  const property = fc.property(STAGGERED_DAY, (barn) => {
    fc.pre(listFullAssignments(barn).length > 0);

    expect(runSuggestion(barn).assignment).not.toContain(null);
  });
  fc.assert(property, RUN_PARAMETERS);
});

test("serves as many riders of hourly lessons as brute force, even in a shortage", () => {
  const property = fc.property(HOURLY_DAY, (barn) => {
    const expectedCount = Math.max(...listValidAssignments(barn).map(countServedRiders));

    expect(countServedRiders(runSuggestion(barn).assignment)).toBe(expectedCount);
  });
  fc.assert(property, RUN_PARAMETERS);
});

test("keeps as many riders on their usual horse as brute force", () => {
  const property = fc.property(HOURLY_DAY, (barn) => {
    const usualCounts = listFullAssignments(barn).map((other) => countUsualHorses(barn, other));
    fc.pre(usualCounts.length > 0);

    expect(countUsualHorses(barn, runSuggestion(barn).assignment)).toBe(Math.max(...usualCounts));
  });
  fc.assert(property, RUN_PARAMETERS);
});

test("evens a class's workload as well as brute force with as many usual horses", () => {
  const property = fc.property(ONE_CLASS, (barn) => {
    const { assignment } = runSuggestion(barn);
    fc.pre(!assignment.includes(null));

    const imbalances = listFullAssignments(barn)
      .filter((other) => countUsualHorses(barn, other) === countUsualHorses(barn, assignment))
      .map((other) => computeImbalance(barn, other));
    expect(computeImbalance(barn, assignment)).toBe(Math.min(...imbalances));
  });
  fc.assert(property, RUN_PARAMETERS);
});

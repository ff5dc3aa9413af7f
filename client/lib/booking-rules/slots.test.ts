import * as fc from "fast-check";
import { execFileSync } from "node:child_process";

import { findBookingConflict } from "@/lib/booking-rules/rules";
import {
  buildLessonEntry,
  findNextFreeDate,
  listFreeSlots,
  type SlotQuery,
} from "@/lib/booking-rules/slots";
import { convertMinutesToTime } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import {
  buildClosedDate,
  buildRestDay,
  buildRuleContext,
  buildTrainerHours,
} from "@/testing/booking-builders";
import {
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildMetadata,
  buildProfile,
  buildVenue,
  buildWeekly,
} from "@/testing/builders";
import { FRIDAY, TUESDAY } from "@/testing/dates";

const QUERY: SlotQuery = {
  id: "new",
  date: TUESDAY,
  trainerProfileId: "sarah",
  clientProfileId: "emma",
  horseId: null,
  venueId: "arena",
  slotMinutes: 60,
};
const MORNING_HOURS = [buildTrainerHours(buildWeekly([2], "09:00", "11:00"))];

function listStartTimes(records: Partial<BarnRecords>, query: Partial<SlotQuery> = {}) {
  return listFreeSlots({ ...QUERY, ...query }, buildRuleContext(records)).map(({ start }) => start);
}

test("steps by slotMinutes from the start of a range", () => {
  expect(listStartTimes({ trainerHours: MORNING_HOURS }, { slotMinutes: 40 })).toEqual([
    "09:00",
    "09:40",
    "10:20",
  ]);
});

test("joins touching ranges that are stored out of order", () => {
  const weekly = [...buildWeekly([2], "10:00", "11:00"), ...buildWeekly([2], "09:00", "10:00")];

  expect(
    listStartTimes({ trainerHours: [buildTrainerHours(weekly)] }, { slotMinutes: 120 }),
  ).toEqual(["09:00"]);
});

test("offers the time at which another lesson ends", () => {
  const bookings = [buildBooking({ start: "09:00", end: "10:00" })];

  expect(listStartTimes({ trainerHours: MORNING_HOURS, bookings })).toEqual(["10:00"]);
});

test.each(["2027-03-14", "2027-11-07"])(
  "keeps the wall time on the daylight-saving Sunday %s",
  (date) => {
    const trainerHours = [buildTrainerHours(buildWeekly([0], "15:00", "16:30"))];

    expect(listStartTimes({ trainerHours }, { date })).toEqual(["15:00"]);
  },
);

// Jest cannot change the time zone of its own process, so the slots are listed in a child process.
const LIST_FREE_DATES_SCRIPT = `
  import { listFreeSlots } from "./client/lib/booking-rules/slots";
  const { queries, context } = JSON.parse(process.env.INPUT);
  context.schedule.entriesByDate = new Map();
  const freeQueries = queries.filter((query) => listFreeSlots(query, context).length > 0);
  console.log(JSON.stringify(freeQueries.map(({ date }) => date)));
`;

describe.each(["America/Los_Angeles", "Pacific/Auckland"])("on a phone in %s", (timeZone) => {
  test.each<[string, Partial<BarnRecords>]>([
    ["a closed date", { hoursExceptions: [buildClosedDate(FRIDAY)] }],
    ["weekly hours", { trainerHours: [buildTrainerHours(buildWeekly([4, 6], "09:00", "11:00"))] }],
  ])("a Friday closed by %s is Friday", (_, records) => {
    const queries = ["2027-01-14", FRIDAY, "2027-01-16"].map((date) => ({ ...QUERY, date }));
    const input = JSON.stringify({ queries, context: buildRuleContext(records) });

    const output = execFileSync("node_modules/.bin/tsx", ["--eval", LIST_FREE_DATES_SCRIPT], {
      env: { ...process.env, TZ: timeZone, INPUT: input },
      encoding: "utf8",
    });

    expect(JSON.parse(output)).toEqual(["2027-01-14", "2027-01-16"]);
  });
});

test.each([
  ["booked", ["09:00"]],
  ["cancelled", ["09:00", "10:00"]],
] as const)("a %s lesson in a one-rider venue leaves %j", (state, expectedStarts) => {
  const records = {
    trainerHours: MORNING_HOURS,
    venues: [buildVenue({ id: "arena", capacity: 1 })],
    bookings: [buildBooking({ state, trainerProfileId: "tom", clientProfileId: "leo" })],
  };

  expect(listStartTimes(records)).toEqual(expectedStarts);
});

test.each([{ offersLessons: false }, { state: "expired" }] as const)(
  "offers nothing for a trainer with %j",
  (overrides) => {
    expect(
      listStartTimes({ profiles: [buildProfile({ id: "sarah", role: "trainer", ...overrides })] }),
    ).toEqual([]);
  },
);

test("finds the next free date beyond a full week", () => {
  const context = buildRuleContext({
    trainerHours: MORNING_HOURS,
    bookings: [buildBooking({ start: "09:00" })],
  });

  expect(findNextFreeDate(QUERY, context)).toBe("2027-01-19");
});

const intervalArbitrary = fc
  .tuple(fc.integer({ min: 24, max: 72 }), fc.integer({ min: 1, max: 24 }))
  .map(([startQuarter, quarterCount]) => ({
    start: convertMinutesToTime(15 * startQuarter),
    end: convertMinutesToTime(15 * (startQuarter + quarterCount)),
  }));
const rareFlagArbitrary = fc.nat(7).map((value) => value === 3);
const placementArbitrary = fc
  .tuple(intervalArbitrary, fc.constantFrom("sarah", "tom"), fc.constantFrom("arena", null))
  .map(([interval, trainerProfileId, venueId]) => ({ ...interval, trainerProfileId, venueId }));
const recordsArbitrary = fc.record({
  profiles: fc.tuple(rareFlagArbitrary, rareFlagArbitrary).map(([isTrainingOnly, isExpired]) => [
    buildProfile({
      id: "sarah",
      role: "trainer",
      offersLessons: !isTrainingOnly,
      state: isExpired ? "expired" : "active",
    }),
  ]),
  trainerHours: fc
    .array(intervalArbitrary, { minLength: 1, maxLength: 3 })
    .map((intervals) => [
      buildTrainerHours(intervals.map((interval) => ({ ...interval, weekday: 2 }))),
    ]),
  venues: fc.integer({ min: 1, max: 5 }).map((capacity) => [buildVenue({ id: "arena", capacity })]),
  venueBlocks: fc.array(
    intervalArbitrary.map((interval) => ({
      ...buildMetadata(),
      ...interval,
      venueId: "arena",
      startDate: TUESDAY,
      endDate: TUESDAY,
      reason: "",
    })),
    { maxLength: 1 },
  ),
  horses: fc
    .constantFrom(null, 1, 2)
    .map((maxLessonsPerDay) => [buildHorse({ id: "juniper", maxLessonsPerDay })]),
  horseRestPeriods: rareFlagArbitrary.map((isResting) =>
    isResting ? [buildRestDay("juniper", TUESDAY)] : [],
  ),
  groupClasses: fc.array(placementArbitrary.map(buildGroupClass), { maxLength: 1 }),
  bookings: fc.array(
    fc
      .tuple(placementArbitrary, fc.constantFrom("emma", "leo"), fc.constantFrom("juniper", null))
      .map(([placement, clientProfileId, horseId]) =>
        buildBooking({ ...placement, clientProfileId, horseId }),
      ),
    { maxLength: 4 },
  ),
});
const queryArbitrary = fc
  .record({
    slotMinutes: fc.integer({ min: 15, max: 120 }),
    horseId: fc.constantFrom("juniper", null),
    venueId: fc.constantFrom("arena", null),
  })
  .map((fields) => ({ ...QUERY, ...fields }));
const contextArbitrary = fc
  .tuple(recordsArbitrary, fc.nat(900), fc.boolean())
  .map(([records, minutes, isStaff]) => ({
    ...buildRuleContext(records),
    now: { date: TUESDAY, time: convertMinutesToTime(minutes) },
    isStaff,
  }));

test("every offered slot passes the conflict check", () => {
  expect.hasAssertions();
  fc.assert(
    fc.property(queryArbitrary, contextArbitrary, (query, context) => {
      for (const slot of listFreeSlots(query, context)) {
        expect(findBookingConflict(buildLessonEntry(query, slot), context)).toBeNull();
      }
    }),
    { seed: 20270111, numRuns: 1000 },
  );
});

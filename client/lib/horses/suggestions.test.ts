import type { BarnRecords } from "@/lib/core/records";
import { describeSuggestion } from "@/lib/horses/suggestion-reasons";
import { type HorseSuggestion, suggestHorses } from "@/lib/horses/suggestions";
import { buildBookingContext, buildBusyBooking, buildRestDay } from "@/testing/booking-builders";
import { buildBooking, buildHorse } from "@/testing/builders";
import { FRIDAY, NEXT_TUESDAY, TUESDAY } from "@/testing/dates";
import { buildLessonHorse } from "@/testing/horse-builders";
import { buildLevelRecords } from "@/testing/level-builders";
import type { BookingRecord } from "@/types/api.generated";

const CLOVER = buildLessonHorse("Clover");
const PEPPER = buildLessonHorse("Pepper");
const ADVANCED_PEPPER = { ...PEPPER, minLevelId: "advanced" };
const EMMA_LESSON = buildBooking();
const LEO_LESSON = buildBooking({ clientProfileId: "leo" });

/** One ride a day from December 20 on, oldest first. */
function buildPastRides(clientProfileId: string, horseIds: string[]) {
  return horseIds.map((horseId, index) =>
    buildBooking({ clientProfileId, horseId, date: `2026-12-${20 + index}` }),
  );
}

function runSuggestion(
  lessons: BookingRecord[],
  { bookings = [], ...overrides }: Partial<BarnRecords> = {},
  pins: HorseSuggestion[] = [],
) {
  const context = buildBookingContext("owner", {
    horses: [CLOVER, PEPPER, buildHorse({ id: "juniper" })],
    ...buildLevelRecords({ emma: "advanced", leo: "beginner" }),
    bookings: [...bookings, ...lessons],
    ...overrides,
  });
  const suggestions = suggestHorses(lessons, { ...context, firstWeekday: 1 }, pins);
  return {
    suggestions,
    horseIds: suggestions.map(({ horseId }) => horseId),
    reasons: suggestions.map((suggestion) => describeSuggestion(context.records, suggestion)),
  };
}

test.each([
  [["pepper"], "Rode last time"],
  [["clover", "pepper"], "Rode last time"],
  [["clover", "pepper", "pepper"], "Rode the last 2 times"],
  [["pepper", "pepper", "clover"], "Rode 2 of the last 3 times"],
  [["pepper", "juniper", "juniper"], "Rode 1 of the last 3 times"],
])("prefers the usual lesson horse after rides on %j", (pastHorseIds, expectedReason) => {
  const result = runSuggestion([EMMA_LESSON], { bookings: buildPastRides("emma", pastHorseIds) });

  expect(result).toMatchObject({ horseIds: ["pepper"], reasons: [expectedReason] });
});

test.each([{ state: "cancelled" }, { attendance: "noShow" }, { date: NEXT_TUESDAY }] as const)(
  "does not take a usual horse from a booking with %j",
  (overrides) => {
    const bookings = [buildBooking({ horseId: "pepper", date: "2027-01-05", ...overrides })];

    expect(runSuggestion([EMMA_LESSON], { bookings }).horseIds).toEqual(["clover"]);
  },
);

test("gives a shared usual horse to the rider who has ridden it more often", () => {
  const bookings = [
    ...buildPastRides("emma", ["pepper"]),
    ...buildPastRides("leo", ["pepper", "pepper"]),
  ];

  expect(runSuggestion([EMMA_LESSON, LEO_LESSON], { bookings })).toMatchObject({
    horseIds: ["clover", "pepper"],
    reasons: ["Pepper isn’t free\nEvens the work: 1 ride that week", "Rode the last 2 times"],
  });
});

test("adds the first line of the notes of a horse that is not the usual one", () => {
  const horses = [{ ...CLOVER, notes: "Riders under 90 lb.\nSnaffle only." }];

  const { reasons } = runSuggestion([EMMA_LESSON], { horses });

  expect(reasons).toEqual(["Evens the work: 1 ride that week\nRiders under 90 lb."]);
});

test("counts another trainer's busy record towards the week's workload", () => {
  const busyBookings = [buildBusyBooking({ date: FRIDAY, horseId: "clover" })];

  expect(runSuggestion([EMMA_LESSON], { busyBookings }).horseIds).toEqual(["pepper"]);
});

test("takes a rider off their usual horse if no other suits a classmate", () => {
  const { horseIds } = runSuggestion([EMMA_LESSON, LEO_LESSON], {
    horses: [CLOVER, ADVANCED_PEPPER],
    bookings: buildPastRides("emma", ["clover"]),
  });

  expect(horseIds).toEqual(["pepper", "clover"]);
});

test("frees a horse from both lessons that another overlaps", () => {
  const lessons = [
    EMMA_LESSON,
    { ...LEO_LESSON, start: "10:30", end: "11:30" },
    buildBooking({ start: "11:00", end: "12:00" }),
  ];

  const { horseIds } = runSuggestion(lessons, {
    horses: [CLOVER, ADVANCED_PEPPER],
    bookings: buildPastRides("emma", ["clover"]),
  });

  expect(horseIds).toEqual(["pepper", "clover", "pepper"]);
});

test.each([
  ["No free horse suits Beginner level", { horses: [ADVANCED_PEPPER] }],
  ["No free horse suits a rider with no level", { horses: [ADVANCED_PEPPER], riderLevels: [] }],
  [
    "No lesson horse is free",
    { horses: [PEPPER], horseRestPeriods: [buildRestDay("pepper", TUESDAY)] },
  ],
])("gives no horse, with the reason %j", (expectedReason, overrides) => {
  expect(runSuggestion([LEO_LESSON], overrides)).toMatchObject({
    horseIds: [null],
    reasons: [expectedReason],
  });
});

describe("a pinned suggestion", () => {
  function pinPepper(isManual: boolean) {
    const { suggestions } = runSuggestion([LEO_LESSON]);
    return suggestions.map((suggestion) => ({ ...suggestion, horseId: "pepper", isManual }));
  }

  test.each([
    [true, "Your pick · Pepper is for Advanced and up"],
    [false, "Evens the work: 1 ride that week"],
  ])("overrules a level only if it is manual (isManual: %j)", (isManual, expectedReason) => {
    const horses = [CLOVER, ADVANCED_PEPPER];

    const { reasons } = runSuggestion([LEO_LESSON], { horses }, pinPepper(isManual));

    expect(reasons).toEqual([expectedReason]);
  });

  test("is replaced once another phone has taken its horse", () => {
    const bookings = [buildBooking({ horseId: "pepper" })];

    const { horseIds } = runSuggestion([LEO_LESSON], { bookings }, pinPepper(true));

    expect(horseIds).toEqual(["clover"]);
  });
});

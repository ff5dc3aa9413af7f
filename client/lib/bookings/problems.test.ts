import type { ProblemCode } from "@/lib/booking-rules/problem-codes";
import { listItemProblems, listScheduleProblems } from "@/lib/bookings/problems";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import {
  buildBusyBooking,
  buildBusyTrainingDay,
  buildClosedDate,
  buildDayAway,
  buildRestDay,
  TRAINING_DAY_FIELDS,
} from "@/testing/booking-builders";
import {
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildMetadata,
  buildProfile,
  buildVenue,
} from "@/testing/builders";
import { getInstantInDays, MONDAY, TUESDAY } from "@/testing/dates";
import { buildHorseRecords, buildLessonOnPepper } from "@/testing/horse-builders";

const LESSON = buildLessonOnPepper({ id: "lesson" });
const AFTERNOON = [{ start: "13:00", end: "17:00" }];
const WHOLE_TUESDAY = { startDate: TUESDAY, start: "00:00", endDate: TUESDAY, end: "24:00" };
const ONE_HORSE_A_DAY = [{ ...buildMetadata(), trainerProfileId: "sarah", perDay: 1 }];

function listProblems(
  overrides: Partial<BarnRecords>,
  viewerId = "owner",
  now = { date: MONDAY, time: "08:00" },
) {
  const records = buildHorseRecords({ bookings: [LESSON], ...overrides });
  return listScheduleProblems(records, buildProfile(findById(records.profiles, viewerId)), now);
}

function listIdsAndCodes(...parameters: Parameters<typeof listProblems>) {
  return listProblems(...parameters).map(({ item, code }) => [item.id, code]);
}

test("finds no problem in a valid schedule", () => {
  expect(listProblems({})).toEqual([]);
});

test.each<[ProblemCode, Partial<BarnRecords>]>([
  ["barn_closed", { hoursExceptions: [buildClosedDate(TUESDAY)] }],
  ["outside_barn_hours", { hoursExceptions: [{ ...buildClosedDate(TUESDAY), ranges: AFTERNOON }] }],
  ["trainer_away", { hoursExceptions: [buildDayAway(TUESDAY)] }],
  ["outside_trainer_hours", { hoursExceptions: [{ ...buildDayAway(TUESDAY), ranges: AFTERNOON }] }],
  [
    "trainer_unavailable",
    { profiles: [buildProfile({ id: "sarah", role: "trainer", state: "expired" })] },
  ],
  ["trainer_busy", { busyBookings: [buildBusyBooking({ venueId: null })] }],
  ["venue_deleted", { venues: [buildVenue({ id: "arena", isDeleted: true })] }],
  [
    "venue_blocked",
    { venueBlocks: [{ ...buildMetadata(), ...WHOLE_TUESDAY, venueId: "arena", reason: "" }] },
  ],
  ["horse_resting", { horseRestPeriods: [buildRestDay("pepper", TUESDAY)] }],
  ["horse_departed", { horses: [] }],
  [
    "horse_departed",
    {
      profiles: [buildProfile({ id: "leo", state: "removed" })],
      horses: [buildHorse({ id: "pepper", ownerProfileId: "leo" })],
    },
  ],
])("reports %s (case %#)", (expectedCode, overrides) => {
  expect(listIdsAndCodes(overrides)).toEqual([["lesson", expectedCode]]);
});

test("reports every broken rule, and which of them were kept", () => {
  const problems = listProblems({
    bookings: [{ ...LESSON, keptProblemCodes: ["trainer_away"] }],
    hoursExceptions: [buildDayAway(TUESDAY)],
    horses: [],
  });

  expect(problems).toMatchObject([
    { code: "trainer_away", isKept: true },
    { code: "horse_departed", isKept: false },
  ]);
});

test("ignores a lesson that has ended", () => {
  expect(listProblems({ horses: [] }, "owner", { date: TUESDAY, time: "11:00" })).toEqual([]);
});

test("reports only the last booked ride over a horse's maximum", () => {
  const bookings = [
    { ...LESSON, createdAt: getInstantInDays(0) },
    buildLessonOnPepper({ start: "11:00", end: "12:00" }),
    buildLessonOnPepper({ start: "12:00", end: "13:00" }),
  ];

  expect(listIdsAndCodes({ bookings })).toEqual([["lesson", "horse_lesson_limit_reached"]]);
});

test("reports the training day that staff kept over the limit, whenever it was booked", () => {
  const bookings = [
    buildBooking({
      ...TRAINING_DAY_FIELDS,
      id: "kept",
      keptProblemCodes: ["training_limit_reached"],
    }),
    buildBooking({ ...TRAINING_DAY_FIELDS, horseId: "clover", createdAt: getInstantInDays(0) }),
  ];

  expect(listIdsAndCodes({ bookings, horseLimits: ONE_HORSE_A_DAY })).toEqual([
    ["kept", "training_limit_reached"],
  ]);
});

test("marks a client's booking that is part of an excess", () => {
  const overrides = {
    bookings: [buildBooking(TRAINING_DAY_FIELDS)],
    busyBookings: [buildBusyTrainingDay(TUESDAY)],
    horseLimits: ONE_HORSE_A_DAY,
  };

  expect(listProblems(overrides, "emma")).toMatchObject([{ code: "training_limit_reached" }]);
});

test.each([
  [null, []],
  ["horse_resting", [["lesson", "horse_resting"]]],
] as const)("takes a client's lesson horse problem from the booking: %s", (code, expected) => {
  const bookings = [{ ...LESSON, horseProblemCode: code }];

  expect(listIdsAndCodes({ bookings, horses: [] }, "emma")).toEqual(expected);
});

describe("a class over its venue's capacity", () => {
  const seat = buildBooking({ groupClassId: "class" });
  const records = {
    groupClasses: [buildGroupClass({ id: "class", capacity: 7 })],
    bookings: [seat],
  };

  test("is reported once", () => {
    expect(listIdsAndCodes(records)).toEqual([["class", "venue_full"]]);
  });

  test("marks its seats", () => {
    expect(listItemProblems(listProblems(records), seat)).toMatchObject([{ code: "venue_full" }]);
  });
});

test.each<[string, Partial<BarnRecords>, ProblemCode]>([
  ["the hours", { hoursExceptions: [buildDayAway(TUESDAY)] }, "trainer_away"],
  ["the busy times", { busyBookings: [buildBusyBooking({ venueId: null })] }, "trainer_busy"],
  ["the booking", { bookings: [{ ...LESSON, start: "08:00" }] }, "outside_trainer_hours"],
])("checks a date again after a change to %s", (_subject, changes, expectedCode) => {
  const records = buildHorseRecords({ bookings: [LESSON] });
  const viewer = buildProfile({ id: "owner", role: "barn" });
  const now = { date: MONDAY, time: "08:00" };
  listScheduleProblems(records, viewer, now);

  const problems = listScheduleProblems({ ...records, ...changes }, viewer, now);

  expect(problems).toMatchObject([{ code: expectedCode }]);
});

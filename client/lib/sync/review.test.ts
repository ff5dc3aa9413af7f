import type { BarnRecords } from "@/lib/core/records";
import { listAffectedItems } from "@/lib/sync/review";
import { buildBookingContext, TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildGroupClass, buildMetadata, buildWeekly } from "@/testing/builders";
import { getInstantInDays, MONDAY, TUESDAY } from "@/testing/dates";
import type { BookingRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const NOW = { date: MONDAY, time: "10:30" };
const AFTERNOONS = buildWeekly([1, 2], "13:00", "17:00");
const ON_TUESDAY = { id: "new", startDate: TUESDAY, endDate: TUESDAY };

const DRAFTS = {
  shorterBarnHours: { type: "saveBarnHours", payload: { weekly: AFTERNOONS } },
  longerBarnHours: {
    type: "saveBarnHours",
    payload: { weekly: buildWeekly([2], "05:00", "23:00") },
  },
  shorterTrainerHours: {
    type: "saveTrainerHours",
    payload: { trainerProfileId: "sarah", weekly: AFTERNOONS, slotMinutes: 60 },
  },
  closedDate: {
    type: "saveHoursException",
    payload: { ...ON_TUESDAY, trainerProfileId: null, ranges: [] },
  },
  dayAway: {
    type: "saveHoursException",
    payload: { ...ON_TUESDAY, trainerProfileId: "sarah", ranges: [] },
  },
  venueBlock: {
    type: "saveVenueBlock",
    payload: { ...ON_TUESDAY, venueId: "arena", start: "09:00", end: "10:15" },
  },
  venueDeletion: { type: "deleteVenue", payload: { venueId: "arena" } },
} satisfies Record<string, MutationDraft>;

function buildLimitDraft(perDay: number): MutationDraft {
  return { type: "saveHorseLimit", payload: { trainerProfileId: "sarah", perDay } };
}

function buildCapacityDraft(capacity: number): MutationDraft {
  return { type: "saveVenue", payload: { id: "arena", name: "Main arena", capacity } };
}

function buildThreeBookings(overrides: Partial<BookingRecord> = {}) {
  return ["newest", "middle", "oldest"].map((id, index) =>
    buildBooking({ id, createdAt: getInstantInDays(-index), ...overrides }),
  );
}

function listAffectedIds(overrides: Partial<BarnRecords>, ...drafts: MutationDraft[]) {
  return listAffectedItems({ ...buildBookingContext("owner", overrides), now: NOW }, drafts).map(
    ({ id }) => id,
  );
}

test.each([
  "shorterBarnHours",
  "shorterTrainerHours",
  "closedDate",
  "dayAway",
  "venueBlock",
  "venueDeletion",
] as const)("lists a lesson that %s breaks", (draftName) => {
  const bookings = [buildBooking({ id: "lesson" })];

  expect(listAffectedIds({ bookings }, DRAFTS[draftName])).toEqual(["lesson"]);
});

test.each<[string, Partial<BookingRecord>]>([
  ["still fits", { start: "13:00", end: "14:00" }],
  ["has ended", { date: MONDAY, start: "09:30", end: "10:30" }],
  ["is cancelled", { state: "cancelled" }],
  ["was already outside them", { start: "08:00", end: "09:00" }],
  ["is a training day", TRAINING_DAY_FIELDS],
])("shorter trainer hours do not list a booking that %s", (_, overrides) => {
  const bookings = [buildBooking(overrides)];

  expect(listAffectedIds({ bookings }, DRAFTS.shorterTrainerHours)).toEqual([]);
});

test("lists a class in place of its seats", () => {
  const groupClasses = [buildGroupClass({ id: "class" })];
  const bookings = [buildBooking({ groupClassId: "class" })];

  expect(listAffectedIds({ groupClasses, bookings }, DRAFTS.dayAway)).toEqual(["class"]);
});

test("lists a new violation that an earlier broken rule would hide", () => {
  const barnHours = { ...buildMetadata(), weekly: AFTERNOONS, cancellationNoticeHours: 0 };
  const bookings = [buildBooking({ id: "lesson" })];

  expect(listAffectedIds({ barnHours, bookings }, DRAFTS.shorterTrainerHours)).toEqual(["lesson"]);
});

test("does not list an old violation that the change only reveals", () => {
  const bookings = [buildBooking({ start: "06:00", end: "07:00" })];

  expect(listAffectedIds({ bookings }, DRAFTS.longerBarnHours)).toEqual([]);
});

test.each(["closedDate", "dayAway"] as const)(
  "%s lists a lesson that was kept outside the hours",
  (draftName) => {
    const bookings = [buildBooking({ id: "lesson", start: "06:00", end: "07:00" })];

    expect(listAffectedIds({ bookings }, DRAFTS[draftName])).toEqual(["lesson"]);
  },
);

test.each([
  [3, []],
  [2, ["newest"]],
  [0, ["oldest", "middle", "newest"]],
])("a horse limit of %i lists only the training days over it", (perDay, expectedIds) => {
  const bookings = buildThreeBookings(TRAINING_DAY_FIELDS);

  expect(listAffectedIds({ bookings }, buildLimitDraft(perDay))).toEqual(expectedIds);
});

test("a raised limit lists nothing on a day that stays over it", () => {
  const horseLimits = [{ ...buildMetadata(), trainerProfileId: "sarah", perDay: 1 }];
  const bookings = buildThreeBookings(TRAINING_DAY_FIELDS);

  expect(listAffectedIds({ horseLimits, bookings }, buildLimitDraft(2))).toEqual([]);
});

test("a lowered capacity lists only the lessons over it", () => {
  expect(listAffectedIds({ bookings: buildThreeBookings() }, buildCapacityDraft(2))).toEqual([
    "newest",
  ]);
});

test("a lowered capacity keeps a class before an older lesson", () => {
  const groupClasses = [buildGroupClass({ capacity: 4 })];
  const bookings = [buildBooking({ id: "lesson", createdAt: getInstantInDays(-9) })];

  expect(listAffectedIds({ groupClasses, bookings }, buildCapacityDraft(4))).toEqual(["lesson"]);
});

test("a lesson that another rule lists takes none of the lowered capacity", () => {
  const bookings = [
    buildBooking({ id: "blocked", createdAt: getInstantInDays(-9) }),
    buildBooking({ start: "10:30", end: "11:30" }),
  ];

  expect(listAffectedIds({ bookings }, DRAFTS.venueBlock, buildCapacityDraft(1))).toEqual([
    "blocked",
  ]);
});

import { EMPTY_FILTER, type HistoryFilter } from "@/lib/bookings/history";
import { loadHistory, loadMonthTotals, prepareHistoryQuery } from "@/services/database/history";
import { createRuntime } from "@/services/runtime";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildRecords } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";
import { createFakePhone, installProfile } from "@/testing/fake-phone";
import type { BookingRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const PAST_DATE = "2027-01-05";

interface HistoryOptions {
  filter?: Partial<HistoryFilter>;
  drafts?: MutationDraft[];
}

/** Prepares the owner's query at 11:00 on MONDAY, on a phone that has a second profile. */
async function prepareHistory(
  bookings: BookingRecord[],
  { filter, drafts = [] }: HistoryOptions = {},
) {
  const runtime = await createRuntime((await createFakePhone()).services);
  const session = await installProfile(runtime, "owner", buildRecords({ bookings }));
  const otherBookings = [buildBooking({ id: "otherProfile", date: PAST_DATE })];
  await installProfile(runtime, "emma", buildRecords({ bookings: otherBookings }));
  await session.enqueueMutations(...drafts);
  const { database } = runtime;
  const query = await prepareHistoryQuery(
    database,
    session.store.getState(),
    { ...EMPTY_FILTER, ...filter },
    { date: MONDAY, time: "11:00" },
  );
  return { database, query };
}

async function listHistoryIds(bookings: BookingRecord[], options?: HistoryOptions) {
  const { database, query } = await prepareHistory(bookings, options);
  return (await loadHistory(database, query)).map(({ id }) => id);
}

test("excludes the bookings of another profile on the phone", async () => {
  expect(await listHistoryIds([])).toEqual([]);
});

test.each<[string, number, Partial<BookingRecord>]>([
  ["a lesson that ends now", 1, { date: MONDAY }],
  ["a lesson in progress", 0, { date: MONDAY, end: "11:01" }],
  ["today's training day", 0, { ...TRAINING_DAY_FIELDS, date: MONDAY }],
  ["yesterday's training day", 1, { ...TRAINING_DAY_FIELDS, date: "2027-01-10" }],
  ["a refused lesson", 0, { date: PAST_DATE, state: "cancelled", conflictCode: "trainer_busy" }],
  ["a cancelled future lesson", 1, { date: TUESDAY, state: "cancelled" }],
])("%s gives %i rows", async (_, expectedCount, fields) => {
  expect(await listHistoryIds([buildBooking(fields)])).toHaveLength(expectedCount);
});

test("pages newest first through equal times without a gap or a repeat", async () => {
  const { database, query } = await prepareHistory([
    buildBooking({ id: "earlier", date: "2027-01-04", start: "16:00", end: "17:00" }),
    buildBooking({ ...TRAINING_DAY_FIELDS, id: "training", date: PAST_DATE }),
    ...["a", "b", "c"].map((id) => buildBooking({ id, date: PAST_DATE })),
  ]);

  const bookings: BookingRecord[] = [];
  for (let pageIndex = 0; pageIndex < 4; pageIndex++) {
    bookings.push(...(await loadHistory(database, query, { after: bookings.at(-1), limit: 2 })));
  }

  expect(bookings.map(({ id }) => id)).toEqual(["c", "b", "a", "training", "earlier"]);
});

test.each<[Partial<HistoryFilter>, string[]]>([
  [{ period: "thisMonth" }, ["january"]],
  [{ period: "thisYear" }, ["january"]],
  [{ period: "lastMonth" }, ["december"]],
  [{ period: "lastThreeMonths" }, ["january", "december", "november"]],
  [{ period: { startDate: "2026-10-31", endDate: "2026-11-01" } }, ["november", "october"]],
  [{ horseId: "dot" }, ["december"]],
  [{ memberId: "leo" }, ["november"]],
  [{ memberId: "tom" }, ["october"]],
])("the filter %j selects %j", async (filter, expectedIds) => {
  const bookings = [
    buildBooking({ id: "january", date: "2027-01-01" }),
    buildBooking({ id: "december", date: "2026-12-31", horseId: "dot" }),
    buildBooking({ id: "november", date: "2026-11-01", clientProfileId: "leo" }),
    buildBooking({ id: "october", date: "2026-10-31", trainerProfileId: "tom" }),
  ];

  expect(await listHistoryIds(bookings, { filter })).toEqual(expectedIds);
});

test.each<[string, MutationDraft, string[]]>([
  ["cancellation", { type: "cancelBookings", payload: { bookingIds: ["seat"] } }, ["seat", "past"]],
  [
    "class cancellation",
    { type: "cancelBookings", payload: { bookingIds: [], groupClassIds: ["class"] } },
    ["seat", "past"],
  ],
  [
    "past booking",
    {
      type: "createBookings",
      payload: { bookings: [buildBooking({ id: "new", date: "2027-01-04" })] },
    },
    ["past", "new"],
  ],
  [
    "move into the future",
    {
      type: "moveBookings",
      payload: { moves: [{ ...buildBooking({ id: "past" }), bookingId: "past" }] },
    },
    [],
  ],
])("applies an unsent %s", async (_, draft, expectedIds) => {
  const bookings = [
    buildBooking({ id: "past", date: PAST_DATE }),
    buildBooking({ id: "seat", groupClassId: "class" }),
  ];

  expect(await listHistoryIds(bookings, { drafts: [draft] })).toEqual(expectedIds);
});

test("totals cover the whole month of oldestDate, with unsent changes", async () => {
  const { database, query } = await prepareHistory(
    [
      buildBooking({ date: "2027-01-01" }),
      buildBooking({ date: "2027-01-02", attendance: "noShow" }),
      buildBooking({ ...TRAINING_DAY_FIELDS, date: "2027-01-03" }),
      buildBooking({ ...TRAINING_DAY_FIELDS, date: "2027-01-02", trainingOutcome: "skipped" }),
      buildBooking({ id: "cancelled", date: PAST_DATE }),
    ],
    { drafts: [{ type: "cancelBookings", payload: { bookingIds: ["cancelled"] } }] },
  );

  expect(await loadMonthTotals(database, query, PAST_DATE)).toEqual([
    {
      monthStart: "2027-01-01",
      lessonCount: 1,
      trainingDayCount: 1,
      noShowCount: 1,
      cancelledCount: 1,
    },
  ]);
});

import { sortByKey } from "@/lib/core/collections";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import { listEntryLines } from "@/screens/home/board/model/entries";
import { buildBoardColumns } from "@/testing/board-builders";
import { buildBusyBooking } from "@/testing/booking-builders";
import {
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildMetadata,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { TUESDAY, WEDNESDAY } from "@/testing/dates";

const ADAM = buildProfile({ id: "adam", role: "trainer", displayName: "Adam Reyes" });
const CLOVER = buildHorse({ id: "clover", name: "Clover", ownerProfileId: "owner" });
const ON_TUESDAY = { ...buildMetadata(), startDate: TUESDAY, endDate: TUESDAY };

function getEntryTitles(columns: BoardColumn[]) {
  return columns.map(({ title, entries }) => [
    title,
    entries.map((entry) => listEntryLines(entry)[0]),
  ]);
}

describe("a class", () => {
  const records = buildRecords({
    horses: [CLOVER],
    groupClasses: [buildGroupClass({ id: "class" })],
    bookings: [buildBooking({ groupClassId: "class", horseId: "clover" })],
  });

  test.each([
    { grouping: "trainer", expectedTitles: [["Sarah Cole", ["Pony club"]]] },
    { grouping: "venue", expectedTitles: [["Main arena", ["Pony club"]]] },
    { grouping: "horse", expectedTitles: [["Clover", ["Emma Ward"]]] },
  ] as const)("appears once when grouped by $grouping", ({ grouping, expectedTitles }) => {
    expect(getEntryTitles(buildBoardColumns(records, "owner", grouping))).toEqual(expectedTitles);
  });

  test("is only busy time to a client", () => {
    expect(getEntryTitles(buildBoardColumns(records, "emma", "venue"))).toEqual([
      ["Main arena", ["Busy"]],
    ]);
  });
});

test("shows a trainer their own column first, and others' entries as busy", () => {
  const records = buildRecords({
    profiles: [ADAM],
    bookings: [buildBooking()],
    busyBookings: [buildBusyBooking({ trainerProfileId: "adam" })],
    groupClasses: [buildGroupClass({ trainerProfileId: "adam", start: "12:00", end: "13:00" })],
  });

  expect(getEntryTitles(buildBoardColumns(records, "sarah", "trainer"))).toEqual([
    ["Sarah Cole", ["Emma Ward"]],
    ["Adam Reyes", ["Busy", "Busy"]],
  ]);
});

test("excludes cancelled bookings and other dates", () => {
  const bookings = [buildBooking({ state: "cancelled" }), buildBooking({ date: WEDNESDAY })];

  const columns = buildBoardColumns(buildRecords({ bookings }), "owner", "trainer");

  expect(getEntryTitles(columns)).toEqual([["Sarah Cole", []]]);
});

test.each([
  { grouping: "venue", expectedTitle: "Elsewhere" },
  { grouping: "horse", expectedTitle: "No horse" },
] as const)(
  "lists a lesson without a $grouping under $expectedTitle",
  ({ grouping, expectedTitle }) => {
    const bookings = [buildBooking({ venueId: null, offSiteText: "Showgrounds" })];

    const columns = buildBoardColumns(buildRecords({ bookings }), "owner", grouping);

    expect(getEntryTitles(columns).at(-1)).toEqual([expectedTitle, ["Emma Ward"]]);
  },
);

describe("unavailable ranges", () => {
  function describeRanges([column]: BoardColumn[]) {
    return sortByKey(column?.unavailableRanges ?? [], ({ start }) => start).map(
      ({ start, end, label }) => `${start}-${end} ${label}`,
    );
  }

  test("cover the time outside the barn's and the trainer's hours", () => {
    expect(describeRanges(buildBoardColumns(buildRecords(), "owner", "trainer"))).toEqual([
      "00:00-07:00 Closed",
      "07:00-09:00 No lessons",
      "17:00-20:00 No lessons",
      "20:00-24:00 Closed",
    ]);
  });

  test("cover a closed date with one range", () => {
    const records = buildRecords({
      hoursExceptions: [{ ...ON_TUESDAY, trainerProfileId: null, ranges: [] }],
    });

    expect(describeRanges(buildBoardColumns(records, "owner", "trainer"))).toEqual([
      "00:00-24:00 Closed",
    ]);
  });

  test.each([
    { grouping: "trainer", expectedRange: "07:00-20:00 Away" },
    { grouping: "venue", expectedRange: "12:00-14:00 Blocked" },
    { grouping: "horse", expectedRange: "07:00-20:00 Resting" },
  ] as const)("say why a $grouping is unavailable", ({ grouping, expectedRange }) => {
    const records = buildRecords({
      horses: [CLOVER],
      hoursExceptions: [{ ...ON_TUESDAY, trainerProfileId: "sarah", ranges: [] }],
      venueBlocks: [{ ...ON_TUESDAY, venueId: "arena", start: "12:00", end: "14:00", reason: "" }],
      horseRestPeriods: [{ ...ON_TUESDAY, horseId: "clover", reason: "" }],
    });

    expect(describeRanges(buildBoardColumns(records, "owner", grouping))).toContain(expectedRange);
  });

  test.each([
    ["owner", "10:00-11:00 No trainer free"],
    ["sarah", "10:00-11:00 You’re not free"],
  ])("cover a venue's time in which %s can book no trainer", (viewerId, expectedRange) => {
    const records = buildRecords({ bookings: [buildBooking({ venueId: null })] });

    expect(describeRanges(buildBoardColumns(records, viewerId, "venue"))).toContain(expectedRange);
  });

  test("cover the day of a horse that has reached its maximum", () => {
    const records = buildRecords({
      horses: [{ ...CLOVER, maxLessonsPerDay: 1 }],
      bookings: [buildBooking({ horseId: "clover" })],
    });

    expect(describeRanges(buildBoardColumns(records, "owner", "horse"))).toContain(
      "07:00-20:00 No rides left",
    );
  });

  test("cover only the colleagues' columns on a trainer's past day", () => {
    const records = buildRecords({ profiles: [ADAM] });

    const columns = buildBoardColumns(records, "sarah", "trainer", WEDNESDAY);

    const hiddenColumns = columns.filter((column) =>
      describeRanges([column]).includes("07:00-20:00 Past not shown"),
    );
    expect(hiddenColumns).toMatchObject([{ title: "Adam Reyes" }]);
  });
});

test("shows a trainer the details of their own horse's training day with another trainer", () => {
  const records = buildRecords({
    profiles: [ADAM],
    bookings: [buildBooking({ kind: "training", start: null, end: null, clientProfileId: "adam" })],
  });

  const entries = buildBoardColumns(records, "adam", "trainer").flatMap((column) => column.entries);

  expect(entries).toMatchObject([{ details: { activityName: "Training day" } }]);
});

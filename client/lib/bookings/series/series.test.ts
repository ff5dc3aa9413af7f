import { buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import {
  listEndingSeries,
  listOccurrencesInScope,
  planBookings,
  planEntries,
} from "@/lib/bookings/series/series";
import { listPatternDates } from "@/lib/bookings/series/series-pattern";
import {
  addOpenEndedSeries,
  buildClosedDate,
  buildRuleContext,
  buildSeries,
} from "@/testing/booking-builders";
import { buildBooking, buildGroupClass, buildProfile, buildRecords } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";

const TUESDAYS = [TUESDAY, "2027-01-19", "2027-01-26"];

test.each([
  ["an earlier date", { date: MONDAY }],
  ["a cancelled date", { state: "cancelled" }],
  ["another series", { seriesId: "other" }],
  ["an earlier date that was moved later", { originalDate: "2027-01-05" }],
] as const)("this and following excludes %s", (_, overrides) => {
  const booking = buildBooking({ seriesId: "series" });
  const laterBooking = buildBooking({ seriesId: "series", date: "2027-01-19" });
  const candidates = [laterBooking, booking, { ...laterBooking, id: "other", ...overrides }];

  expect(listOccurrencesInScope(candidates, booking, "following")).toEqual([booking, laterBooking]);
});

describe("planning", () => {
  test("checks each booking against the earlier accepted ones", () => {
    const bookings = [buildBooking({ id: "first" }), buildBooking({ id: "second" })];

    expect(planBookings(bookings, buildRuleContext())).toMatchObject({
      accepted: [{ id: "first" }],
      skipped: [{ id: "second", code: "trainer_busy" }],
    });
  });

  test("lets a series move onto its own dates", () => {
    const bookings = buildSeries(TUESDAYS);
    const movedBookings = bookings.map((booking, index) => ({
      ...booking,
      date: TUESDAYS[index + 1] ?? "2027-02-02",
    }));

    expect(planBookings(movedBookings, buildRuleContext({ bookings })).skipped).toEqual([]);
  });

  test("skips only the closed date of a twelve-week class across a daylight-saving change", () => {
    const dates = listPatternDates({ nextDates: ["2027-02-02"], repeatWeeks: 1 }, "2027-04-20");
    const context = buildRuleContext({ hoursExceptions: [buildClosedDate("2027-03-16")] });

    const plan = planEntries(
      dates.map((date) => buildGroupClass({ date })),
      buildGroupClassEntry,
      context,
    );

    expect(plan.accepted).toHaveLength(11);
    expect(plan.skipped).toMatchObject([{ date: "2027-03-16", code: "barn_closed" }]);
  });
});

describe("ending series", () => {
  const client = buildProfile({ id: "emma" });

  test.each([
    ["2027-01-31", 1],
    ["2027-02-01", 0],
    ["2027-01-10", 0],
  ])("a series that ends on %s is listed %i times", (date, expectedCount) => {
    const records = buildRecords({ bookings: buildSeries(["2027-01-05", date]) });

    expect(listEndingSeries(records, client, MONDAY)).toHaveLength(expectedCount);
  });

  test("excludes a series whose later dates were cancelled", () => {
    const bookings = [
      ...buildSeries([TUESDAY]),
      ...buildSeries(["2027-03-02"], { state: "cancelled" }),
    ];

    expect(listEndingSeries(buildRecords({ bookings }), client, MONDAY)).toEqual([]);
  });

  test("excludes a series with no end date", () => {
    const records = buildRecords(addOpenEndedSeries({ bookings: buildSeries([TUESDAY]) }));

    expect(listEndingSeries(records, client, MONDAY)).toEqual([]);
  });

  test.each([
    [buildProfile({ id: "sarah", role: "trainer" }), ["classes"]],
    [buildProfile({ id: "tom", role: "trainer" }), []],
    [client, []],
  ])("offers an ending class, and not its seats, only to its staff (%#)", (viewer, expectedIds) => {
    const records = buildRecords({
      groupClasses: [buildGroupClass({ id: "class", seriesId: "classes" })],
      bookings: buildSeries([TUESDAY], { groupClassId: "class" }),
    });

    expect(listEndingSeries(records, viewer, MONDAY).map(({ seriesId }) => seriesId)).toEqual(
      expectedIds,
    );
  });
});

import { getBookingWindow } from "@/lib/booking-rules/rules";
import type { BarnRecords } from "@/lib/core/records";
import {
  findExtensionBlocker,
  isBookingSeries,
  planNextBookings,
} from "@/screens/booking/extend/extension";
import { buildBookingContext, buildSeries, TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildGroupClass } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";

function buildClientSeries(overrides: Partial<BarnRecords>) {
  const context = buildBookingContext("emma", overrides);
  const series = context.records.series.find(isBookingSeries);
  if (!series) throw new Error("overrides.bookings must include a seriesId");
  return { series, context };
}

function planUntilFebruary2(overrides: Partial<BarnRecords>) {
  const { context, series } = buildClientSeries(overrides);
  const period = { untilDate: "2027-02-02", bounds: getBookingWindow(context) };
  return planNextBookings({ series, location: series, isOpenEnded: false, period }, context);
}

function buildMovedLesson(date: string) {
  return buildSeries([date], { originalDate: "2027-01-26" });
}

const WEEKLY_CLASSES = [TUESDAY, "2027-01-19", "2027-01-26", "2027-02-02"].map((date) =>
  buildGroupClass({ id: `class ${date}`, date, seriesId: "classes", repeatWeeks: 1 }),
);

test.each<[string, Partial<BarnRecords>, string[]]>([
  [
    "a weekly lesson",
    { bookings: buildSeries([TUESDAY, "2027-01-19"]) },
    ["2027-01-26", "2027-02-02"],
  ],
  [
    "a lesson every two weeks",
    { bookings: buildSeries([TUESDAY], { repeatWeeks: 2 }) },
    ["2027-01-26"],
  ],
  [
    "a lesson whose last date was moved later",
    { bookings: buildMovedLesson("2027-01-27") },
    ["2027-02-02"],
  ],
  [
    "a lesson whose last date was moved earlier",
    { bookings: buildMovedLesson("2027-01-22") },
    ["2027-02-02"],
  ],
  [
    "training on two weekdays",
    {
      bookings: buildSeries(
        [TUESDAY, "2027-01-14", "2027-01-19", "2027-01-21", "2027-01-26"],
        TRAINING_DAY_FIELDS,
      ),
    },
    ["2027-01-28", "2027-02-02"],
  ],
  [
    "training that ended before its second weekday recurred",
    { bookings: buildSeries(["2027-01-19", "2027-01-21", "2027-01-26"], TRAINING_DAY_FIELDS) },
    ["2027-01-28", "2027-02-02"],
  ],
  [
    "a seat in every other class",
    {
      groupClasses: WEEKLY_CLASSES,
      bookings: buildSeries([TUESDAY], { groupClassId: `class ${TUESDAY}`, repeatWeeks: 2 }),
    },
    ["2027-01-26"],
  ],
])("continues %s on its regular days", (_, records, expectedDates) => {
  expect(planUntilFebruary2(records).accepted.map(({ date }) => date)).toEqual(expectedDates);
});

test.each([
  ["horseDeleted", TRAINING_DAY_FIELDS],
  ["trainerUnavailable", { trainerProfileId: "tom" }],
  ["staffOnly", { end: "11:30" }],
  ["classEnds", { groupClassId: "class 2027-02-02", originalDate: "2027-02-02" }],
])("reports %s to a client", (expectedBlocker, overrides) => {
  const { context, series } = buildClientSeries({
    groupClasses: WEEKLY_CLASSES,
    bookings: buildSeries([TUESDAY], overrides),
  });

  expect(findExtensionBlocker(context, series)).toBe(expectedBlocker);
});

test("skips a substitute trainer's class, for which the server would refuse every seat", () => {
  const plan = planUntilFebruary2({
    groupClasses: WEEKLY_CLASSES.map((groupClass) =>
      groupClass.date === "2027-01-26" ? { ...groupClass, trainerProfileId: "tom" } : groupClass,
    ),
    bookings: buildSeries([TUESDAY], { groupClassId: `class ${TUESDAY}` }),
  });

  expect(plan).toMatchObject({
    accepted: [{ date: "2027-01-19" }, { date: "2027-02-02" }],
    skipped: [{ date: "2027-01-26", code: "trainer_unavailable" }],
  });
});

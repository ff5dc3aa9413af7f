import type { BarnRecords } from "@/lib/core/records";
import { findExtensionBlocker, planNextBookings } from "@/screens/booking/extend/extension";
import { findSeries } from "@/screens/booking/extend/series-pattern";
import { buildRuleContext, buildSeries, TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildGroupClass, buildProfile, buildRecords } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";

function buildClientSeries(overrides: Partial<BarnRecords>) {
  const records = buildRecords(overrides);
  const series = findSeries(records.bookings, "series");
  if (!series) throw new Error('overrides.bookings must include seriesId "series"');
  return {
    series,
    context: { ...buildRuleContext(overrides), records, viewer: buildProfile({ id: "emma" }) },
  };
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
    { bookings: buildSeries([TUESDAY, "2027-01-19", "2027-01-27"]) },
    ["2027-02-02"],
  ],
  [
    "a lesson whose last date was moved earlier",
    { bookings: buildSeries([TUESDAY, "2027-01-19", "2027-01-25"]) },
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
  const { context, series } = buildClientSeries(records);

  expect(planNextBookings(context, series, "2027-02-02").accepted.map(({ date }) => date)).toEqual(
    expectedDates,
  );
});

test.each([
  ["horseDeleted", TRAINING_DAY_FIELDS],
  ["trainerUnavailable", { trainerProfileId: "tom" }],
  ["staffOnly", { end: "11:30" }],
  ["classEnds", { groupClassId: "class 2027-02-02" }],
])("reports %s to a client", (expectedBlocker, overrides) => {
  const { context, series } = buildClientSeries({
    groupClasses: WEEKLY_CLASSES,
    bookings: buildSeries([TUESDAY], overrides),
  });

  expect(findExtensionBlocker(context, series)).toBe(expectedBlocker);
});

test("skips a substitute trainer's class, for which the server would refuse every seat", () => {
  const { context, series } = buildClientSeries({
    groupClasses: WEEKLY_CLASSES.map((groupClass) =>
      groupClass.date === "2027-01-26" ? { ...groupClass, trainerProfileId: "tom" } : groupClass,
    ),
    bookings: buildSeries([TUESDAY], { groupClassId: `class ${TUESDAY}` }),
  });

  expect(planNextBookings(context, series, "2027-02-02")).toMatchObject({
    accepted: [{ date: "2027-01-19" }, { date: "2027-02-02" }],
    skipped: [{ date: "2027-01-26", code: "trainer_unavailable" }],
  });
});

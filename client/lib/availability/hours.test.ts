import { DEFAULT_RANGE, listCurrentPeriods, suggestNextRange } from "@/lib/availability/hours";
import { buildClosedDate } from "@/testing/booking-builders";
import { FRIDAY, MONDAY, TUESDAY } from "@/testing/dates";

test.each([
  [[], DEFAULT_RANGE],
  [[{ start: "09:00", end: "12:00" }], { start: "13:00", end: "15:00" }],
  [[{ start: "09:00", end: "21:00" }], { start: "22:00", end: "24:00" }],
  [[{ start: "20:00", end: "23:00" }], DEFAULT_RANGE],
])("after %j suggests %j", (ranges, expectedRange) => {
  expect(suggestNextRange(ranges)).toEqual(expectedRange);
});

test("lists the periods that have not ended, in order of their start", () => {
  const periods = [FRIDAY, MONDAY, TUESDAY].map(buildClosedDate);

  expect(listCurrentPeriods(periods, TUESDAY)).toMatchObject([
    { startDate: TUESDAY },
    { startDate: FRIDAY },
  ]);
});

import { findRangeError } from "@/lib/availability/hours";
import { findBlockedPeriodError } from "@/screens/availability/validation";
import { MONDAY, TUESDAY } from "@/testing/dates";

test("refuses an eleventh range on one day", () => {
  const ranges = Array.from({ length: 10 }, (_, hour) => ({
    start: `0${hour}:00`,
    end: `0${hour}:30`,
  }));

  expect(findRangeError({ start: "12:00", end: "13:00" }, ranges)).toMatch(/at most 10/);
});

test.each([
  [MONDAY, "The end time must be after the start time."],
  [TUESDAY, undefined],
])("a block from Monday 18:00 until %s 08:00 has the error %s", (endDate, expectedError) => {
  const period = { startDate: MONDAY, start: "18:00", endDate, end: "08:00" };

  expect(findBlockedPeriodError(period)).toBe(expectedError);
});

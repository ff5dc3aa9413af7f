import { shiftDate } from "@/lib/core/dates";
import { describeScheduleItems } from "@/lib/sync/schedule-descriptions";
import { buildSeries } from "@/testing/booking-builders";
import { buildRecords } from "@/testing/builders";
import { dateFormatter, TUESDAY } from "@/testing/dates";

test.each([
  ["Tue, Jan 12 at 10:00 AM", [0]],
  ["Jan 13, Jan 19 and Jan 26 · 10:00 AM", [1, 7, 14]],
  ["Every Tuesday, Jan 12 – Feb 2 · 10:00 AM", [0, 7, 14, 21]],
  ["Every other Tuesday, Jan 12 – Feb 23 · 10:00 AM", [0, 14, 28, 42]],
  ["Every Tuesday, Jan 12 – Mar 2, except Jan 26 · 10:00 AM", [0, 7, 21, 28, 35, 42, 49]],
])("describes the dates of lessons as %s", (expectedText, dayOffsets) => {
  const lessons = buildSeries(dayOffsets.map((offset) => shiftDate(TUESDAY, offset)));

  const text = describeScheduleItems(buildRecords(), lessons, dateFormatter);

  expect(text?.replace(/\s/g, " ")).toBe(`Emma Ward with Sarah Cole · ${expectedText}`);
});

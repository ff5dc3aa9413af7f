import { formatBlockedTimes, formatCompactRange } from "@/lib/format/availability";
import { MONDAY, TUESDAY } from "@/testing/dates";

test.each([
  ["09:00", "12:00", "9\u00A0AM – 12\u00A0PM"],
  ["15:00", "18:30", "3 – 6:30\u00A0PM"],
  ["09:00", "24:00", "9\u00A0AM – midnight"],
  ["00:00", "24:00", "All day"],
])("formats %s to %s as %s", (start, end, expectedText) => {
  expect(formatCompactRange({ start, end })).toBe(expectedText);
});

test("names both weekdays of an overnight block", () => {
  const period = { startDate: MONDAY, start: "18:00", endDate: TUESDAY, end: "08:00" };

  expect(formatBlockedTimes(period)).toBe("Mon 6:00\u00A0PM – Tue 8:00\u00A0AM");
});

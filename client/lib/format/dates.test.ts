import { formatInterval, formatRelativeDate } from "@/lib/format/dates";
import { FRIDAY, MONDAY, TUESDAY } from "@/testing/dates";

test.each([
  ["18:00", "19:00", "6:00 – 7:00\u00A0PM"],
  ["11:30", "12:15", "11:30\u00A0AM – 12:15\u00A0PM"],
  ["09:00", "24:00", "9:00\u00A0AM – 12:00\u00A0AM"],
])("formats %s to %s as %s", (start, end, expectedText) => {
  expect(formatInterval({ start, end })).toBe(expectedText);
});

test.each([
  [MONDAY, "Today"],
  [TUESDAY, "Tomorrow"],
  [FRIDAY, "Fri, Jan 15"],
])("on Monday, formats %s as %s", (date, expectedText) => {
  expect(formatRelativeDate(date, MONDAY)).toBe(expectedText);
});

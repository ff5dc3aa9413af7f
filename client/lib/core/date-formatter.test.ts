import { DateFormatter } from "@/lib/core/date-formatter";
import { dateFormatter, FRIDAY, MONDAY, TUESDAY } from "@/testing/dates";

const { formatBlockedTimes, formatCompactRange, formatInterval, formatRelativeDate } =
  dateFormatter;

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
  ["2026-12-18", "Fri, Dec 18, 2026"],
  ["2028-01-07", "Fri, Jan 7, 2028"],
])("on Monday, formats %s as %s", (date, expectedText) => {
  expect(formatRelativeDate(date, MONDAY)).toBe(expectedText);
});

test.each([
  ["09:00", "12:00", "9\u00A0AM – 12\u00A0PM"],
  ["15:00", "18:30", "3 – 6:30\u00A0PM"],
  ["09:00", "24:00", "9\u00A0AM – midnight"],
  ["00:00", "24:00", "All day"],
])("formats %s to %s compactly as %s", (start, end, expectedText) => {
  expect(formatCompactRange({ start, end })).toBe(expectedText);
});

test("names both weekdays of an overnight block", () => {
  const period = { startDate: MONDAY, start: "18:00", endDate: TUESDAY, end: "08:00" };

  expect(formatBlockedTimes(period)).toBe("Mon 6:00\u00A0PM – Tue 8:00\u00A0AM");
});

describe("for de-DE with a 24-hour clock", () => {
  const { formatDate, formatTime } = new DateFormatter("de-DE", true, () => 2027);

  test("formats a date in German", () => {
    expect(formatDate(MONDAY, "long")).toBe("Montag, 11. Januar");
  });

  test("gives the hour two digits", () => {
    expect(formatTime("08:30")).toBe("08:30");
  });
});

test.each([
  [MONDAY, "today"],
  [TUESDAY, "tomorrow"],
  [FRIDAY, "on Fri, Jan 15"],
])("formatDatePhrase of %s gives %s", (date, expectedText) => {
  expect(dateFormatter.formatDatePhrase(date, MONDAY)).toBe(expectedText);
});

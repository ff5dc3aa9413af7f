import { formatCountdown } from "@/screens/home/client/countdown";
import { FRIDAY, MONDAY, TUESDAY } from "@/testing/dates";

test.each([
  [MONDAY, "22:30", "now"],
  [MONDAY, "23:01", "in 1 minute"],
  [TUESDAY, "00:00", "in 1 hour"],
  [TUESDAY, "09:10", "in 10 hours"],
  [FRIDAY, "09:00", "in 4 days"],
])("formatCountdown from Monday 23:00 to %s %s gives %s", (date, time, expectedText) => {
  expect(formatCountdown({ date, time }, { date: MONDAY, time: "23:00" })).toBe(expectedText);
});

import { listOccurrenceDrafts, type Repeat } from "@/lib/bookings/series/repeat";
import { MONDAY, TUESDAY } from "@/testing/dates";

const NOW = { date: MONDAY, time: "08:00" };
const WEEKLY: Repeat = { repeatWeeks: 1, isOpenEnded: false };

test.each<[string, string, Repeat | null, number, string]>([
  ["no repeat", TUESDAY, null, 1, TUESDAY],
  ["the default term", TUESDAY, WEEKLY, 12, "2027-03-30"],
  ["a picked end", TUESDAY, { ...WEEKLY, untilDate: "2027-01-26" }, 3, "2027-01-26"],
  [
    "every two weeks",
    TUESDAY,
    { ...WEEKLY, repeatWeeks: 2, untilDate: "2027-02-08" },
    2,
    "2027-01-26",
  ],
  [
    "a first date after the picked end",
    "2027-02-02",
    { ...WEEKLY, untilDate: "2027-01-26" },
    12,
    "2027-04-20",
  ],
  ["no end date", TUESDAY, { ...WEEKLY, isOpenEnded: true }, 16, "2027-04-27"],
  [
    "no end date, starting after the horizon",
    "2027-06-01",
    { ...WEEKLY, isOpenEnded: true },
    2,
    "2027-06-08",
  ],
])("lists the dates of %s", (_, firstDate, repeat, expectedCount, expectedLastDate) => {
  const drafts = listOccurrenceDrafts([firstDate], repeat, NOW);

  expect([drafts.length, drafts.at(-1)?.date]).toEqual([expectedCount, expectedLastDate]);
});

test("a date that cannot repeat within the booking window is not a series", () => {
  expect(listOccurrenceDrafts(["2028-01-11"], WEEKLY, NOW)).toMatchObject([{ repeatWeeks: null }]);
});

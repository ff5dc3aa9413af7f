import { listLessonsWithoutHorse } from "@/lib/horses/missing-horses";
import { buildBooking, buildHorse, buildRecords } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import type { BookingRecord } from "@/types/api.generated";

const NOW = { date: MONDAY, time: "12:00" };

test.each<[string, Partial<BookingRecord>, number]>([
  ["a lesson with no horse", {}, 1],
  ["a class seat with no horse", { groupClassId: "class" }, 1],
  ["a lesson on the seventh day", { date: "2027-01-17" }, 1],
  ["a lesson on the eighth day", { date: "2027-01-18" }, 0],
  ["a lesson with a horse", { horseId: "pepper" }, 0],
  ["a lesson that has ended", { date: MONDAY }, 0],
  ["a cancelled lesson", { state: "cancelled" }, 0],
  ["a training day", { kind: "training", horseId: "pepper" }, 0],
])("counts %s (%j) %i times", (_name, overrides, expectedCount) => {
  const records = buildRecords({
    horses: [buildHorse({ id: "pepper", ownerProfileId: "owner" })],
    bookings: [buildBooking(overrides)],
  });

  expect(listLessonsWithoutHorse(records, NOW)).toHaveLength(expectedCount);
});

test("lists nothing in a barn without lesson horses", () => {
  const records = buildRecords({ horses: [buildHorse()], bookings: [buildBooking()] });

  expect(listLessonsWithoutHorse(records, NOW)).toEqual([]);
});

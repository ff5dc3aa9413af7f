import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { type BookingItem, listUnavailableItems, listUpcomingItems } from "@/lib/bookings/agenda";
import type { BarnRecords } from "@/lib/core/records";
import { buildBooking, buildGroupClass, buildProfile, buildRecords } from "@/testing/builders";
import { FRIDAY, MONDAY } from "@/testing/dates";

function buildContext(records: BarnRecords) {
  return { schedule: buildSchedule(records), now: { date: MONDAY, time: "10:00" }, isStaff: true };
}

test.each([
  { member: buildProfile({ id: "emma" }), expectedIds: ["seat", "lesson"] },
  { member: buildProfile({ id: "sarah", role: "trainer" }), expectedIds: ["class", "lesson"] },
])("listUpcomingItems gives $expectedIds for a $member.role", ({ member, expectedIds }) => {
  const records = buildRecords({
    groupClasses: [buildGroupClass({ id: "class" })],
    bookings: [
      buildBooking({ id: "lesson", date: FRIDAY }),
      buildBooking({ id: "seat", groupClassId: "class" }),
      buildBooking({ id: "started", date: MONDAY }),
      buildBooking({ id: "cancelled", state: "cancelled" }),
      buildBooking({ id: "other", clientProfileId: "leo", trainerProfileId: "tom" }),
    ],
  });

  const items = listUpcomingItems(records, member, buildContext(records));

  expect(items.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  { start: "18:00", end: "19:00" },
  // The barn is closed then too.
  { start: "22:00", end: "23:00" },
])("listUnavailableItems keeps only the lesson at $start, outside the trainer's hours", (times) => {
  const morningLesson: BookingItem = {
    ...buildBooking({ trainerProfileId: "tom" }),
    type: "booking",
  };
  const eveningLesson = { ...morningLesson, ...times };

  const items = listUnavailableItems(
    [morningLesson, eveningLesson],
    "sarah",
    buildContext(buildRecords()),
  );

  expect(items).toEqual([eveningLesson]);
});

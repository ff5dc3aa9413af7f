import type { BookingItem } from "@/lib/agenda";
import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { listUnavailableItems, listUpcomingItems, summarizeItems } from "@/lib/members/upcoming";
import type { BarnRecords } from "@/lib/records";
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

test("listUnavailableItems keeps only the items outside the trainer's hours", () => {
  const morningLesson: BookingItem = {
    ...buildBooking({ trainerProfileId: "tom" }),
    type: "booking",
  };
  const eveningLesson = { ...morningLesson, start: "18:00", end: "19:00" };

  const items = listUnavailableItems(
    [morningLesson, eveningLesson],
    "sarah",
    buildContext(buildRecords()),
  );

  expect(items).toEqual([eveningLesson]);
});

test("summarizeItems counts each kind", () => {
  const items = [
    buildBooking(),
    buildGroupClass(),
    buildGroupClass(),
    buildBooking({ kind: "training" }),
  ];

  expect(summarizeItems(items)).toBe("1 lesson, 2 classes and 1 training day");
});

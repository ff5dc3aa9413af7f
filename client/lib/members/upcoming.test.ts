import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { listUnavailableItems, listUpcomingItems, summarizeItems } from "@/lib/members/upcoming";
import type { BarnRecords } from "@/lib/records";
import { buildBooking, buildGroupClass, buildRecords } from "@/testing/builders";
import { FRIDAY, MONDAY } from "@/testing/dates";

function buildContext(records: BarnRecords) {
  return { schedule: buildSchedule(records), now: { date: MONDAY, time: "10:00" }, isStaff: true };
}

test.each([
  { profileId: "emma", expectedIds: ["seat", "lesson"] },
  { profileId: "sarah", expectedIds: ["class", "lesson"] },
])("listUpcomingItems gives $expectedIds for $profileId", ({ profileId, expectedIds }) => {
  const records = buildRecords({
    groupClasses: [buildGroupClass({ id: "class" })],
    bookings: [
      buildBooking({ id: "lesson", date: FRIDAY }),
      buildBooking({ id: "seat", groupClassId: "class" }),
      buildBooking({ id: "started", date: MONDAY }),
      buildBooking({ id: "cancelled", state: "cancelled" }),
    ],
  });

  const items = listUpcomingItems(records, profileId, buildContext(records));

  expect(items.map(({ id }) => id)).toEqual(expectedIds);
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

test("listUnavailableItems keeps only the items outside the trainer's hours", () => {
  const eveningLesson = buildBooking({ trainerProfileId: "tom", start: "18:00", end: "19:00" });
  const items = [buildBooking({ trainerProfileId: "tom" }), eveningLesson];

  expect(listUnavailableItems(items, "sarah", buildContext(buildRecords()))).toEqual([
    eveningLesson,
  ]);
});

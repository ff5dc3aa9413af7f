import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import type { BarnRecords } from "@/lib/core/records";
import { findNextFreeLesson } from "@/screens/home/client/next-free-lesson";
import { buildBusyBooking } from "@/testing/booking-builders";
import { buildProfile, buildRecords } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";

function findLessonOnMondayEvening(records: BarnRecords) {
  return findNextFreeLesson(
    { clientProfileId: "emma", trainerProfileId: "sarah" },
    { schedule: buildSchedule(records), now: { date: MONDAY, time: "18:00" }, isStaff: false },
  );
}

test("skips times that have passed or are taken", () => {
  const records = buildRecords({
    busyBookings: [buildBusyBooking({ start: "09:00", end: "10:00" })],
  });

  expect(findLessonOnMondayEvening(records)).toEqual({
    date: TUESDAY,
    start: "10:00",
    venueId: "arena",
  });
});

test("finds no lesson with an expired trainer", () => {
  const profiles = [buildProfile({ id: "sarah", role: "trainer", state: "expired" })];

  expect(findLessonOnMondayEvening(buildRecords({ profiles }))).toBeUndefined();
});

import { buildBookingItem } from "@/lib/bookings/agenda";
import { planReassignment } from "@/lib/bookings/day-change";
import { buildBookingContext } from "@/testing/booking-builders";
import {
  buildBooking,
  buildHorse,
  buildMetadata,
  buildProfile,
  buildVenue,
  buildWeekly,
} from "@/testing/builders";
import type { BookingRecord } from "@/types/api.generated";

const FIRST_LESSON = buildBooking({ id: "first" });
const SECOND_LESSON = buildBooking({
  id: "second",
  trainerProfileId: "tom",
  clientProfileId: "leo",
});

/** Plans a move to a venue for one rider, and returns each row's blocker or inclusion. */
function planMove(bookings: BookingRecord[], selectedIds = ["first", "second"]) {
  const { schedule } = buildBookingContext("owner", {
    bookings,
    horses: [buildHorse({ id: "juniper", maxLessonsPerDay: 1 })],
    profiles: [buildProfile({ id: "tom", role: "trainer" })],
    venues: [buildVenue({ id: "arena" }), buildVenue({ id: "pen", capacity: 1 })],
    trainerHours: ["sarah", "tom"].map((trainerProfileId) => ({
      ...buildMetadata(),
      trainerProfileId,
      weekly: buildWeekly([2], "09:00", "17:00"),
      slotMinutes: 60,
    })),
  });
  const items = bookings.map(buildBookingItem);
  const rows = planReassignment(schedule, items, { field: "venueId", targetId: "pen" }, (id) =>
    selectedIds.includes(id),
  );
  return rows.map(({ blocker, isIncluded }) => blocker ?? isIncluded);
}

test("gives the room to the earlier of two selected lessons", () => {
  expect(planMove([FIRST_LESSON, SECOND_LESSON])).toEqual([true, "venue_full"]);
});

test("gives the room to the later lesson once the earlier is deselected", () => {
  expect(planMove([FIRST_LESSON, SECOND_LESSON], ["second"])).toEqual(["venue_full", true]);
});

test("leaves its room to a lesson that is already in the venue", () => {
  expect(planMove([FIRST_LESSON, { ...SECOND_LESSON, venueId: "pen" }])).toEqual([
    "venue_full",
    "unchanged",
  ]);
});

test("checks a lesson against another that does not fit and stays", () => {
  const lessons = [
    { ...FIRST_LESSON, horseId: "juniper" },
    { ...SECOND_LESSON, horseId: "juniper", start: "14:00", end: "15:00" },
  ];

  expect(planMove(lessons)).toEqual(["horse_lesson_limit_reached", "horse_lesson_limit_reached"]);
});

test("moves a lesson whose horse has left", () => {
  expect(
    planMove([{ ...FIRST_LESSON, horseId: "sold", horseProblemCode: "horse_departed" }]),
  ).toEqual([true]);
});

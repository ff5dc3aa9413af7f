import { listNearestFreeTimes, listRebookings } from "@/lib/bookings/nearest-free-times";
import { buildClosedDate, buildRuleContext, TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildHorse, buildProfile } from "@/testing/builders";
import { FRIDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";

const REFUSED_LESSON = buildBooking({ state: "cancelled" });

test("offers the closest slots on both sides, in order", () => {
  const context = buildRuleContext({ bookings: [buildBooking({ clientProfileId: "leo" })] });

  const times = listNearestFreeTimes(REFUSED_LESSON, context);

  expect(times.map(({ start }) => start)).toEqual(["09:00", "11:00", "12:00", "13:00"]);
});

test.each([
  [false, "10:00"],
  [true, "09:30"],
])("with isStaff %s, a 30-minute lesson's first replacement ends at %s", (isStaff, expectedEnd) => {
  const [time] = listNearestFreeTimes(
    { ...REFUSED_LESSON, end: "10:30" },
    { ...buildRuleContext(), isStaff },
  );

  expect(time).toEqual({ date: TUESDAY, start: "09:00", end: expectedEnd });
});

test("offers open days that have not started for a training day", () => {
  const context = buildRuleContext({
    horses: [buildHorse({ id: "juniper" })],
    hoursExceptions: [buildClosedDate(TUESDAY)],
  });

  const times = listNearestFreeTimes({ ...REFUSED_LESSON, ...TRAINING_DAY_FIELDS }, context);

  expect(times.map(({ date }) => date)).toEqual([WEDNESDAY, "2027-01-14", FRIDAY, "2027-01-16"]);
});

test("offers nothing with an expired trainer", () => {
  const profiles = [buildProfile({ id: "sarah", role: "trainer", state: "expired" })];

  expect(listNearestFreeTimes(REFUSED_LESSON, buildRuleContext({ profiles }))).toEqual([]);
});

describe("listRebookings", () => {
  const rebooking = buildBooking({ id: "rebooking", replacesBookingId: "refused" });

  test("lists only the booking that names the refused one", () => {
    expect(listRebookings([buildBooking(), rebooking], "refused")).toEqual([rebooking]);
  });

  test("omits a cancelled rebooking", () => {
    expect(listRebookings([{ ...rebooking, state: "cancelled" }], "refused")).toEqual([]);
  });

  test("follows a rebooking that was refused too", () => {
    const refusedRebooking = {
      ...rebooking,
      state: "cancelled",
      conflictCode: "trainer_busy",
    } as const;
    const lastBooking = buildBooking({ replacesBookingId: "rebooking" });

    expect(listRebookings([refusedRebooking, lastBooking], "refused")).toEqual([lastBooking]);
  });
});

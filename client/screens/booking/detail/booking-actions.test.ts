import { type BookingActions, getBookingActions } from "@/screens/booking/detail/booking-actions";
import { buildBookingContext, TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildHorse } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import type { BookingRecord } from "@/types/api.generated";

const STARTED_FIELDS = { date: MONDAY, start: "08:00" };

test.each<[string, string, Partial<BookingRecord>, Partial<BookingActions>]>([
  ["an upcoming lesson", "emma", {}, { canMove: true, canCancel: true, canChangeHorse: true }],
  ["an upcoming lesson", "sarah", {}, { canMarkNoShow: false }],
  ["a started lesson", "emma", STARTED_FIELDS, { canMove: false, canMarkNoShow: false }],
  ["a started lesson", "sarah", STARTED_FIELDS, { canCancel: true, canMarkNoShow: true }],
  ["a seat", "sarah", { groupClassId: "class" }, { canMove: false, canChangeHorse: true }],
  ["a training day", "sarah", TRAINING_DAY_FIELDS, { canMove: true, canChangeHorse: false }],
  [
    "a training day after opening time",
    "emma",
    { ...TRAINING_DAY_FIELDS, date: MONDAY },
    { canCancel: false },
  ],
  [
    "a lesson before the booking window",
    "sarah",
    { date: "2026-06-01" },
    { canMove: false, canMarkNoShow: true },
  ],
  ["a cancelled lesson", "sarah", { state: "cancelled" }, { canCancel: false, canBookAgain: true }],
])("limits the actions on %s for %s", (_, viewerId, fields, expectedActions) => {
  const context = buildBookingContext(viewerId, { horses: [buildHorse()] });

  expect(getBookingActions(buildBooking(fields), context, true)).toMatchObject(expectedActions);
});

import { type BookingPermissions, getBookingPermissions } from "@/lib/bookings/permissions";
import { buildRuleContext, TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildHorse } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import type { BookingRecord } from "@/types/api.generated";

const STARTED_FIELDS = { date: MONDAY, start: "08:00" };

test.each<[string, "a client" | "staff", Partial<BookingRecord>, Partial<BookingPermissions>]>([
  ["an upcoming lesson", "a client", {}, { canMove: true, canCancel: true, canChangeHorse: true }],
  ["an upcoming lesson", "staff", {}, { canMarkNoShow: false }],
  ["a started lesson", "a client", STARTED_FIELDS, { canMove: false, canMarkNoShow: false }],
  ["a started lesson", "staff", STARTED_FIELDS, { canCancel: true, canMarkNoShow: true }],
  ["a seat", "staff", { groupClassId: "class" }, { canMove: false, canChangeHorse: true }],
  ["a training day", "staff", TRAINING_DAY_FIELDS, { canMove: true, canChangeHorse: false }],
  [
    "a training day after opening time",
    "a client",
    { ...TRAINING_DAY_FIELDS, date: MONDAY },
    { canCancel: false },
  ],
  [
    "a lesson before the booking window",
    "staff",
    { date: "2026-06-01" },
    { canMove: false, canMarkNoShow: true },
  ],
  ["a cancelled lesson", "staff", { state: "cancelled" }, { canCancel: false, canBookAgain: true }],
])("limits the actions on %s for %s", (_, viewer, fields, expectedPermissions) => {
  const context = { ...buildRuleContext({ horses: [buildHorse()] }), isStaff: viewer === "staff" };

  expect(getBookingPermissions(buildBooking(fields), context, true)).toMatchObject(
    expectedPermissions,
  );
});

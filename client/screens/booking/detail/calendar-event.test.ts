import { convertToBarnTime } from "@/lib/core/barn-time";
import { buildCalendarEvent } from "@/screens/booking/detail/calendar-event";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildProfile, buildRecords } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";

describe.each(["America/Los_Angeles", "Pacific/Auckland"])("on a phone in %s", (timeZone) => {
  test("a lesson keeps the barn's time", () => {
    expect(
      buildCalendarEvent(buildRecords(), buildBooking(), buildProfile(), timeZone),
    ).toMatchObject({
      startDate: new Date("2027-01-12T15:00:00Z"),
      endDate: new Date("2027-01-12T16:00:00Z"),
    });
  });

  test("a training day keeps its date", () => {
    const event = buildCalendarEvent(
      buildRecords(),
      buildBooking(TRAINING_DAY_FIELDS),
      buildProfile(),
      timeZone,
    );

    expect(convertToBarnTime(event.startDate.getTime(), timeZone).date).toBe(TUESDAY);
  });
});

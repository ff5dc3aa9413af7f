import { convertToInstantMs } from "@/lib/barn-time";
import { findLocationName, getBookingTitle, isOffSite } from "@/lib/format/bookings";
import { joinDetails } from "@/lib/format/text";
import type { BarnRecords, Role } from "@/lib/records";
import { getProfileName } from "@/lib/selectors";
import type { BookingRecord } from "@/services/api/types.generated";
import type { CalendarEvent } from "@/services/services";

// A calendar takes an all-day event's date from an instant, and midnight could mean either day.
const ALL_DAY_TIME = "12:00";

export function buildCalendarEvent(
  records: BarnRecords,
  booking: BookingRecord,
  viewerRole: Role,
  phoneTimeZone: string,
): CalendarEvent {
  const allDay = booking.kind === "training";
  const timeZone = allDay ? phoneTimeZone : records.barn.timeZone;
  const convertToDate = (time: string | null): Date =>
    new Date(convertToInstantMs({ date: booking.date, time: time ?? ALL_DAY_TIME }, timeZone));
  const title = getBookingTitle(records, booking, viewerRole);
  const trainerName = getProfileName(records, booking.trainerProfileId);
  return {
    title: viewerRole === "trainer" ? title : `${title} with ${trainerName}`,
    location: joinDetails(
      !isOffSite(records, booking) && records.barn.name,
      findLocationName(records, booking),
    ),
    notes: booking.note,
    startDate: convertToDate(booking.start),
    endDate: convertToDate(booking.end),
    allDay,
  };
}

import { getBookingTitle } from "@/lib/bookings/descriptions";
import { findLocationName, isOffSite } from "@/lib/bookings/location";
import { convertToInstantMs } from "@/lib/core/barn-time";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { isTrainer } from "@/lib/permissions";
import type { CalendarEvent } from "@/services/services";
import type { BookingRecord } from "@/types/api.generated";

// A calendar takes an all-day event's date from an instant, and midnight could mean either day.
const ALL_DAY_TIME = "12:00";

export function buildCalendarEvent(
  records: BarnRecords,
  booking: BookingRecord,
  viewer: Profile,
  phoneTimeZone: string,
): CalendarEvent {
  const allDay = booking.kind === "training";
  const timeZone = allDay ? phoneTimeZone : records.barn.timeZone;
  const convertToDate = (time: string | null): Date =>
    new Date(convertToInstantMs({ date: booking.date, time: time ?? ALL_DAY_TIME }, timeZone));
  const title = getBookingTitle(records, booking, viewer);
  const trainerName = getProfileName(records, booking.trainerProfileId);
  return {
    title: isTrainer(viewer) ? title : `${title} with ${trainerName}`,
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

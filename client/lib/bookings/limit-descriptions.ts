import {
  type ClientLimitCode,
  getBookingPolicy,
  getMaxUpcomingLessons,
} from "@/lib/booking-rules/client-limits";
import { findRiderLevel } from "@/lib/booking-rules/levels";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount } from "@/lib/core/text";

interface LimitDescription {
  title: string;
  message: string;
}

/** Tells the viewer why they cannot book something themselves, and whom to ask. */
export function describeClientLimit(
  code: ClientLimitCode,
  trainerProfileId: string,
  { records, viewer }: Pick<BookingContext, "records" | "viewer">,
): LimitDescription {
  const { minNoticeHours, maxDaysAhead } = getBookingPolicy(records);
  const staffText = `${getProfileName(records, trainerProfileId)} or the barn`;
  switch (code) {
    case "class_staff_only":
      return {
        title: "The barn picks the riders",
        message: `Ask ${staffText} if you’d like a spot.`,
      };
    case "level_too_low": {
      const level = findRiderLevel(records, viewer.id);
      const levelText = level ? `Your level is ${level.name}.` : "You have no level yet.";
      return {
        title: "This class needs a higher level",
        message: `${levelText} Ask ${staffText} if you’d like a spot.`,
      };
    }
    case "lesson_booking_closed":
      return {
        title: "The barn books private lessons",
        message: `Call ${staffText} to book or move one.`,
      };
    case "notice_too_short":
      return {
        title: `Book at least ${formatCount(minNoticeHours ?? 0, "hour")} ahead`,
        message: `For anything sooner, call ${staffText}.`,
      };
    case "too_far_ahead":
      return {
        title: `Booking opens ${formatCount(maxDaysAhead ?? 0, "day")} ahead`,
        message: `To book a later date now, call ${staffText}.`,
      };
    case "upcoming_limit_reached":
      return {
        title: `You can book ${formatCount(getMaxUpcomingLessons(records), "lesson")} at a time`,
        message: `Book again once you’ve ridden, or call ${staffText}.`,
      };
  }
}

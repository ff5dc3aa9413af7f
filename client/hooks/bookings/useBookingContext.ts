import { useAccess, useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { getCachedSchedule } from "@/lib/booking-rules/build-schedule";
import { findViewerLimits } from "@/lib/booking-rules/client-limits";
import { getBookingWindow, type RuleContext } from "@/lib/booking-rules/rules";
import type { BookingContext, FormBlocker } from "@/lib/bookings/forms/form";
import type { DateRange } from "@/lib/core/dates";
import { isStaff } from "@/lib/permissions";

export function useBookingContext(): BookingContext {
  const ruleContext = useRuleContext();
  const records = useRecords();
  const viewer = useProfile();
  return { ...ruleContext, records, viewer };
}

export function useRuleContext(): RuleContext {
  const records = useRecords();
  const now = useBarnTime();
  const viewer = useProfile();
  const schedule = getCachedSchedule(records);
  return {
    schedule,
    now,
    isStaff: isStaff(viewer),
    policyLimits: findViewerLimits(records, viewer, now),
  };
}

/** Returns the range from today to the last date that can be booked. */
export function useUpcomingDates(): DateRange {
  return getBookingWindow({ now: useBarnTime(), isStaff: false });
}

export function useAccessBlocker(): FormBlocker | undefined {
  const { status } = useAccess();
  if (status === "barn_expired") return "barnExpired";
  return status === "member_expired" ? "memberExpired" : undefined;
}

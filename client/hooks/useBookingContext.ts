import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useRuleContext } from "@/hooks/useRuleContext";
import type { BookingContext } from "@/lib/booking-forms/form";

export function useBookingContext(): BookingContext {
  const ruleContext = useRuleContext();
  const records = useRecords();
  const viewer = useProfile();
  return { ...ruleContext, records, viewer };
}

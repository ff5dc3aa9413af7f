import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import type { RuleContext } from "@/lib/booking-rules/rules";

export function useRuleContext(): RuleContext {
  const records = useRecords();
  const now = useBarnTime();
  const { role } = useProfile();
  const schedule = buildSchedule(records);
  return { schedule, now, isStaff: role !== "client" };
}

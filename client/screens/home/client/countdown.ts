import { minutesInDay } from "date-fns/constants";

import type { BarnTime } from "@/lib/core/barn-time";
import { countDaysBetween, countMinutesBetween } from "@/lib/core/dates";
import { formatCount } from "@/lib/core/text";

/** Gives "now", "in 20 minutes", "in 2 hours" or "in 3 days". */
export function formatCountdown(target: BarnTime, now: BarnTime): string {
  const dayCount = countDaysBetween(now.date, target.date);
  const minuteCount = dayCount * minutesInDay + countMinutesBetween(now.time, target.time);
  const hourCount = Math.round(minuteCount / 60);
  if (minuteCount <= 0) return "now";
  if (minuteCount < 60) return `in ${formatCount(minuteCount, "minute")}`;
  if (hourCount <= 24) return `in ${formatCount(hourCount, "hour")}`;
  return `in ${formatCount(dayCount, "day")}`;
}

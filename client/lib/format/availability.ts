import type { BlockedPeriod } from "@/lib/availability/validation";
import { formatDate, formatInterval, formatTime, formatTimeParts } from "@/lib/format/dates";
import { formatCount, joinDetails } from "@/lib/format/text";
import { isCovered, WHOLE_DAY } from "@/lib/intervals";
import type { TimeRange, VenueRecord } from "@/services/api/types.generated";

/** Gives "9 AM – 12 PM" or "3 – 6:30 PM". A 24-hour clock keeps its minutes. */
export function formatCompactRange(range: TimeRange): string {
  if (isCovered(WHOLE_DAY, [range])) return "All day";
  const text =
    range.end === WHOLE_DAY.end ? `${formatTime(range.start)} – midnight` : formatInterval(range);
  return formatTimeParts(range.start).period ? text.replace(/:00/g, "") : text;
}

export function formatBlockedTimes(period: BlockedPeriod): string {
  const { startDate, start, endDate, end } = period;
  if (startDate === endDate || isCovered(WHOLE_DAY, [period])) return formatCompactRange(period);
  const endTime = end === WHOLE_DAY.end ? "midnight" : formatTime(end);
  return `${formatDate(startDate, "weekday")} ${formatTime(start)} – ${formatDate(endDate, "weekday")} ${endTime}`;
}

export function describeVenue({ offSite, capacity }: VenueRecord): string {
  return joinDetails(offSite && "Off-site", `Up to ${formatCount(capacity, "rider")}`);
}

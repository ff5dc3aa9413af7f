// Which records the store holds as time passes.
import { MAX_STAFF_DAYS_BACK } from "@/lib/booking-rules/rules";
import { convertToBarnTime } from "@/lib/core/barn-time";
import { shiftDate } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import type { PullResponse } from "@/types/api.generated";

/** Older records stay in SQLite only. The extra day covers every barn's time zone. */
export function getFirstLoadedDate(nowMs: number): string {
  return shiftDate(convertToBarnTime(nowMs, "UTC").date, -MAX_STAFF_DAYS_BACK - 1);
}

/** Extends `response` with the removals that only time causes, which no revision reports. */
export function applyRetention(response: PullResponse, records: BarnRecords): PullResponse {
  const nowMs = Date.parse(response.serverTime);
  const today = convertToBarnTime(nowMs, records.barn.timeZone).date;
  const firstDate = getFirstLoadedDate(nowMs);
  const pastBusyIds = records.busyBookings.filter(({ date }) => date < today).map(({ id }) => id);
  return {
    ...response,
    removedIds: [...response.removedIds, ...pastBusyIds],
    // A snapshot repeats notifications that the store no longer loads, which would count as new.
    notifications: response.notifications.filter(({ createdAt }) => createdAt >= firstDate),
  };
}

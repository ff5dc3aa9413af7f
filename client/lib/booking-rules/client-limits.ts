// The rules that bind only a client's own bookings: a class's audience and level, and the policy.
// `server/tackboard/booking_rules/client_limits.py` repeats this module.
import { millisecondsInHour } from "date-fns/constants";

import { findUnmetLevel } from "@/lib/booking-rules/levels";
import {
  getStartTime,
  listEntries,
  type Schedule,
  type ScheduleEntry,
} from "@/lib/booking-rules/schedule";
import {
  type BarnTime,
  convertToBarnTime,
  convertToInstantMs,
  isAtOrBefore,
} from "@/lib/core/barn-time";
import { findById } from "@/lib/core/collections";
import { shiftDate } from "@/lib/core/dates";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isClient } from "@/lib/permissions";
import type { SaveBookingPolicyPayload } from "@/types/api.generated";

export type BookingPolicy = Required<SaveBookingPolicyPayload>;

type AdmissionCode = "class_staff_only" | "level_too_low";
type PolicyCode =
  "lesson_booking_closed" | "notice_too_short" | "too_far_ahead" | "upcoming_limit_reached";
export type ClientLimitCode = AdmissionCode | PolicyCode;

/** The booking policy at one moment; null is no limit. */
export interface PolicyLimits {
  earliestStart: BarnTime | null;
  lastDate: string | null;
  maxUpcomingLessons: number | null;
  canBookLessons: boolean;
}

/** As on the server, this applies if the policy sets no `maxUpcomingLessons`. */
const DEFAULT_MAX_UPCOMING_LESSONS = 200;
const DEFAULT_POLICY: BookingPolicy = {
  minNoticeHours: null,
  maxDaysAhead: null,
  maxUpcomingLessons: null,
  canClientsBookLessons: true,
};

export function getBookingPolicy(records: BarnRecords): BookingPolicy {
  const { minNoticeHours, maxDaysAhead, maxUpcomingLessons, canClientsBookLessons } =
    records.bookingPolicy ?? DEFAULT_POLICY;
  return { minNoticeHours, maxDaysAhead, maxUpcomingLessons, canClientsBookLessons };
}

export function getMaxUpcomingLessons(records: BarnRecords): number {
  return records.bookingPolicy?.maxUpcomingLessons ?? DEFAULT_MAX_UPCOMING_LESSONS;
}

export function findViewerLimits(
  records: BarnRecords,
  viewer: Profile,
  now: BarnTime,
): PolicyLimits | undefined {
  if (!isClient(viewer)) return undefined;
  const limits = resolvePolicyLimits(getBookingPolicy(records), now, records.barn.timeZone);
  return { ...limits, maxUpcomingLessons: getMaxUpcomingLessons(records) };
}

export function resolvePolicyLimits(
  policy: BookingPolicy,
  now: BarnTime,
  timeZone: string,
): PolicyLimits {
  const noticeMs = (policy.minNoticeHours ?? 0) * millisecondsInHour;
  return {
    earliestStart:
      noticeMs > 0
        ? convertToBarnTime(convertToInstantMs(now, timeZone) + noticeMs, timeZone)
        : null,
    lastDate: policy.maxDaysAhead ? shiftDate(now.date, policy.maxDaysAhead) : null,
    maxUpcomingLessons: policy.maxUpcomingLessons,
    canBookLessons: policy.canClientsBookLessons,
  };
}

export function findAdmissionConflict(
  entry: ScheduleEntry,
  schedule: Schedule,
): AdmissionCode | null {
  if (entry.kind !== "seat") return null;
  const groupClass = findById(listEntries(schedule, entry.date), entry.groupClassId);
  if (groupClass?.audience === "staffOnly") return "class_staff_only";
  return findUnmetLevel(schedule, entry.clientProfileId, groupClass?.minLevelId)
    ? "level_too_low"
    : null;
}

export function findPolicyConflict(
  entry: ScheduleEntry,
  limits: PolicyLimits,
  schedule: Schedule,
  now: BarnTime,
): PolicyCode | null {
  if (entry.kind === "lesson" && !limits.canBookLessons) return "lesson_booking_closed";
  const start = { date: entry.date, time: getStartTime(schedule, entry) };
  if (limits.earliestStart && !isAtOrBefore(limits.earliestStart, start)) return "notice_too_short";
  if (limits.lastDate && entry.date > limits.lastDate) return "too_far_ahead";
  const maxCount = entry.kind === "training" ? null : limits.maxUpcomingLessons;
  if (maxCount && countUpcomingLessons(entry, schedule, now) >= maxCount)
    return "upcoming_limit_reached";
  return null;
}

/** Omits a series that staff booked, whose dates would leave a regular rider no room. */
function countUpcomingLessons(entry: ScheduleEntry, schedule: Schedule, now: BarnTime): number {
  const isCounted = (other: ScheduleEntry): boolean =>
    other.clientProfileId === entry.clientProfileId &&
    other.id !== entry.id &&
    other.kind !== "training" &&
    !other.isInStaffSeries &&
    !isAtOrBefore({ date: other.date, time: other.start }, now);
  return [...schedule.entriesByDate.values()].flatMap((entries) => entries.filter(isCounted))
    .length;
}

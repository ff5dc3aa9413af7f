import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { findViewerLimits } from "@/lib/booking-rules/client-limits";
import type { RuleContext } from "@/lib/booking-rules/rules";
import type { BarnRecords, BusyBooking } from "@/lib/core/records";
import { isStaff } from "@/lib/permissions";
import { buildBooking, buildMetadata, buildRecords } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import type { BookingRecord, HoursExceptionRecord, WeeklyRange } from "@/types/api.generated";

/** Turns `buildBooking`'s lesson into a training day of the horse "juniper". */
export const TRAINING_DAY_FIELDS = {
  kind: "training",
  start: null,
  end: null,
  categoryId: null,
  horseId: "juniper",
  horseName: "Juniper",
} as const;

/** A client's context at 08:00 on MONDAY. */
export function buildRuleContext(overrides: Partial<BarnRecords> = {}): RuleContext {
  return {
    schedule: buildSchedule(buildRecords(overrides)),
    now: { date: MONDAY, time: "08:00" },
    isStaff: false,
  };
}

/** The context of the profile `viewerId` at 08:00 on MONDAY. */
export function buildBookingContext(viewerId: string, overrides: Partial<BarnRecords> = {}) {
  const records = buildRecords(overrides);
  const viewer = records.profiles.find(({ id }) => id === viewerId);
  if (!viewer) throw new Error(`records.profiles must include viewerId ${viewerId}`);
  const context = buildRuleContext(records);
  const policyLimits = findViewerLimits(records, viewer, context.now);
  return { ...context, records, viewer, isStaff: isStaff(viewer), policyLimits };
}

export function buildClosedDate(date: string): HoursExceptionRecord {
  return {
    ...buildMetadata(),
    trainerProfileId: null,
    startDate: date,
    endDate: date,
    ranges: [],
  };
}

export function buildDayAway(date: string): HoursExceptionRecord {
  return { ...buildClosedDate(date), trainerProfileId: "sarah" };
}

/** Bookings of the weekly series "series". Each one's id is its date. */
export function buildSeries(dates: string[], overrides: Partial<BookingRecord> = {}) {
  return dates.map((date) =>
    buildBooking({
      id: date,
      date,
      originalDate: date,
      seriesId: "series",
      repeatWeeks: 1,
      ...overrides,
    }),
  );
}

/** Returns `overrides` with the series of its occurrences, which have no end date. */
export function addOpenEndedSeries(overrides: Partial<BarnRecords>): Partial<BarnRecords> {
  const { series } = buildRecords(overrides);
  return { ...overrides, series: series.map((record) => ({ ...record, state: "openEnded" })) };
}

/** Another client's lesson with Sarah on TUESDAY from 10:00 to 11:00. */
export function buildBusyBooking(overrides: Partial<BusyBooking> = {}): BusyBooking {
  const { id, kind, trainerProfileId, venueId, groupClassId, date, start, end } = buildBooking();
  return { id, kind, trainerProfileId, venueId, groupClassId, date, start, end, ...overrides };
}

export function buildBusyTrainingDay(date: string): BusyBooking {
  return buildBusyBooking({ kind: "training", date, start: null, end: null });
}

export function buildTrainerHours(
  weekly: WeeklyRange[],
  slotMinutes = 60,
  trainerProfileId = "sarah",
) {
  return { ...buildMetadata(), trainerProfileId, weekly, slotMinutes };
}

export function buildRestDay(horseId: string, date: string) {
  return { ...buildMetadata(), horseId, startDate: date, endDate: date, reason: "" };
}

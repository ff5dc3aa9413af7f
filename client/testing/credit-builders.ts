// Builders of packages, tuitions and the bookings that they cover, all for the client emma.
import { allocateCredits } from "@/lib/credits/allocation";
import type { CreditRecords } from "@/lib/credits/ledger";
import { buildBooking, buildMetadata } from "@/testing/builders";
import type { BookingRecord, PackageRecord, TuitionRecord } from "@/types/api.generated";

const PREPAYMENT_FIELDS = {
  clientProfileId: "emma",
  kind: "lesson",
  startDate: "2027-01-01",
  endDate: null,
  note: "",
} as const;

export function buildPackage(overrides: Partial<PackageRecord> = {}): PackageRecord {
  return { ...buildMetadata(), ...PREPAYMENT_FIELDS, bookingCount: 10, isPaid: true, ...overrides };
}

export function buildTuition(overrides: Partial<TuitionRecord> = {}): TuitionRecord {
  return {
    ...buildMetadata(),
    ...PREPAYMENT_FIELDS,
    makeUpsPerMonth: 1,
    makeUpDays: 30,
    ...overrides,
  };
}

export function buildWeeklyLesson(date: string, overrides: Partial<BookingRecord> = {}) {
  return buildBooking({ date, seriesId: "weekly", repeatWeeks: 1, ...overrides });
}

/** Builds a weekly lesson that was cancelled at 07:00 on its date. */
export function buildMissedLesson(
  date: string,
  cancellationCause: BookingRecord["cancellationCause"],
  overrides: Partial<BookingRecord> = {},
) {
  const cancelledAt = `${date}T12:00:00Z`;
  return buildWeeklyLesson(date, {
    state: "cancelled",
    cancelledAt,
    cancellationCause,
    ...overrides,
  });
}

export function buildLedger(records: Partial<CreditRecords>) {
  return allocateCredits({
    bookings: [],
    packages: [],
    tuitions: [],
    timeZone: "America/New_York",
    ...records,
  });
}

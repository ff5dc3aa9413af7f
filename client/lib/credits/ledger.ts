// The inputs and results of `allocateCredits`.
import type { BarnTime } from "@/lib/core/barn-time";
import type { BookingRecord, PackageRecord, TuitionRecord } from "@/types/api.generated";

/** What credits and monthly totals read from a booking; a long history loads nothing else. */
export type CreditBooking = Pick<
  BookingRecord,
  | "id"
  | "kind"
  | "state"
  | "clientProfileId"
  | "trainerProfileId"
  | "groupClassId"
  | "seriesId"
  | "date"
  | "originalDate"
  | "start"
  | "end"
  | "attendance"
  | "trainingOutcome"
  | "isWaived"
  | "conflictCode"
  | "cancelledAt"
  | "cancellationCause"
  | "isLateCancellation"
>;
export type BookingKind = BookingRecord["kind"];
export type Prepayment = PackageRecord | TuitionRecord;

/** One client's records, in any order. */
export interface CreditRecords {
  bookings: CreditBooking[];
  packages: PackageRecord[];
  tuitions: TuitionRecord[];
  timeZone: string;
}

export interface PackageCredit extends PackageRecord {
  /** The bookings that it covers, in date order. */
  bookings: CreditBooking[];
}

export interface MakeUp {
  missedBooking: CreditBooking;
  readonly validFrom: BarnTime;
  endDate: string;
  /** The booking that it covers. */
  booking: CreditBooking | null;
}

export type LedgerLine = { booking: CreditBooking } & (
  | { result: "tuition" | "toBill" | "overMakeUpLimit" | "waived" | "notCounted" }
  | { result: "package"; credit: PackageCredit; remainingCount: number }
  | { result: "makeUpUsed" | "makeUpEarned"; makeUp: MakeUp }
);

export interface Ledger {
  records: Omit<CreditRecords, "bookings">;
  /** One for each booking that was not refused, in date order. */
  lines: LedgerLine[];
  /** These two are in the order in which they expire. */
  packages: PackageCredit[];
  makeUps: MakeUp[];
}

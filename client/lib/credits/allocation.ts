import { once } from "es-toolkit/function/once";

import { hasEnded } from "@/lib/bookings/agenda";
import { convertToBarnTime } from "@/lib/core/barn-time";
import { sortByKey } from "@/lib/core/collections";
import { type DateRange, getMonthStart, shiftDate } from "@/lib/core/dates";
import { hasExpired } from "@/lib/credits/balances";
import type {
  CreditBooking,
  CreditRecords,
  Ledger,
  LedgerLine,
  MakeUp,
  PackageCredit,
  Prepayment,
} from "@/lib/credits/ledger";
import { listMonthLines } from "@/lib/credits/month-totals";
import type { TuitionRecord } from "@/types/api.generated";

const NO_END_DATE = "9999-12-31";

interface Credits {
  tuitions: TuitionRecord[];
  makeUps: MakeUp[];
  /** Those that are not used up. */
  openPackages: PackageCredit[];
}

/** Derives what covers each of one client's bookings. The order of the records has no effect. */
export function allocateCredits({ bookings: allBookings, ...records }: CreditRecords): Ledger {
  const bookings = allBookings
    .filter(({ conflictCode }) => conflictCode === null)
    .sort(compareBookings);
  const tuitions = sortByExpiry(records.tuitions);
  const packages = sortByExpiry(records.packages).map((record): PackageCredit => ({
    ...record,
    bookings: [],
  }));
  const makeUps = listEarnedMakeUps(bookings, tuitions, records.timeZone);
  const credits = { tuitions, makeUps, openPackages: packages };
  const lines = bookings.map((booking) =>
    isCounted(booking) ? coverBooking(booking, credits) : buildUncountedLine(booking, credits),
  );
  return { records, lines, packages, makeUps };
}

/** Keeps the lines of `month`, and the credits that were not used up or expired before it. */
export function trimLedger(ledger: Ledger, month: DateRange): Ledger {
  const isUsedUp = ({ bookings, bookingCount }: PackageCredit): boolean =>
    (bookings[bookingCount - 1]?.date ?? NO_END_DATE) < month.startDate;
  return {
    records: ledger.records,
    lines: listMonthLines(ledger, month),
    packages: ledger.packages.filter(
      (credit) => !isUsedUp(credit) && !hasExpired(credit, month.startDate),
    ),
    makeUps: ledger.makeUps.filter((makeUp) => !hasExpired(makeUp, month.startDate)),
  };
}

/** Avoids the keys of `sortByKey`, because a long history arrives almost sorted. */
function compareBookings(first: CreditBooking, second: CreditBooking): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return `${first.start ?? ""} ${first.id}` < `${second.start ?? ""} ${second.id}` ? -1 : 1;
}

function isCounted({
  state,
  isLateCancellation,
  isWaived,
  trainingOutcome,
}: CreditBooking): boolean {
  return !isWaived && (state === "booked" ? trainingOutcome !== "skipped" : isLateCancellation);
}

function getEndDate({ endDate }: Prepayment): string {
  return endDate ?? NO_END_DATE;
}

function sortByExpiry<T extends Prepayment>(prepayments: T[]): T[] {
  return sortByKey(prepayments, (item) => `${getEndDate(item)} ${item.startDate} ${item.id}`);
}

function isValidFor(prepayment: Prepayment, { kind, date }: CreditBooking): boolean {
  return prepayment.kind === kind && prepayment.startDate <= date && date <= getEndDate(prepayment);
}

/** A booking that was moved past the tuition's last day stays covered, since it was paid for. */
function findTuition(tuitions: TuitionRecord[], booking: CreditBooking): TuitionRecord | undefined {
  const { seriesId, kind, date, originalDate } = booking;
  if (seriesId === null) return undefined;
  const earliestDate = originalDate !== null && originalDate < date ? originalDate : date;
  return tuitions.find(
    (tuition) =>
      tuition.kind === kind && tuition.startDate <= date && earliestDate <= getEndDate(tuition),
  );
}

/** True for a cancellation that is owed back if tuition covered it, subject to the monthly limit. */
export function isMissed(booking: CreditBooking): boolean {
  const { cancellationCause, isLateCancellation, isWaived } = booking;
  return (
    (cancellationCause === "barn" || cancellationCause === "rider") &&
    !isLateCancellation &&
    !isWaived
  );
}

function getCancellationMs({ cancelledAt, date }: CreditBooking): number {
  return Date.parse(cancelledAt ?? date);
}

/** Applies the monthly limit in the order of cancelling, so that no later one revokes a make-up. */
function listEarnedMakeUps(
  bookings: CreditBooking[],
  tuitions: TuitionRecord[],
  timeZone: string,
): MakeUp[] {
  const missedBookings = bookings
    .filter(isMissed)
    .sort((first, second) => getCancellationMs(first) - getCancellationMs(second));
  const riderMakeUpCounts = new Map<string, number>();
  const makeUps: MakeUp[] = [];
  for (const missedBooking of missedBookings) {
    const tuition = findTuition(tuitions, missedBooking);
    if (!tuition) continue;
    if (missedBooking.cancellationCause === "rider") {
      const monthKey = `${missedBooking.kind} ${getMonthStart(missedBooking.date)}`;
      const earnedCount = riderMakeUpCounts.get(monthKey) ?? 0;
      if (earnedCount >= tuition.makeUpsPerMonth) continue;
      riderMakeUpCounts.set(monthKey, earnedCount + 1);
    }
    makeUps.push(buildMakeUp(missedBooking, tuition, timeZone));
  }
  return sortByKey(makeUps, ({ endDate }) => endDate);
}

function buildMakeUp(
  missedBooking: CreditBooking,
  tuition: TuitionRecord,
  timeZone: string,
): MakeUp {
  // The conversion is slow on Hermes, and most make-ups of a long history never need it.
  const getValidFrom = once(() => convertToBarnTime(getCancellationMs(missedBooking), timeZone));
  return {
    missedBooking,
    get validFrom() {
      return getValidFrom();
    },
    endDate: shiftDate(missedBooking.date, tuition.makeUpDays),
    booking: null,
  };
}

/** Adds `booking` to the credit in `credits` that covers it, if any. */
function coverBooking(booking: CreditBooking, credits: Credits): LedgerLine {
  if (findTuition(credits.tuitions, booking)) return { booking, result: "tuition" };
  const makeUp = credits.makeUps.find((candidate) => canUseMakeUp(candidate, booking));
  const credit = credits.openPackages.find((candidate) => isValidFor(candidate, booking));
  if (makeUp && (!credit || makeUp.endDate <= getEndDate(credit))) {
    makeUp.booking = booking;
    return { booking, result: "makeUpUsed", makeUp };
  }
  if (!credit) return { booking, result: "toBill" };
  credit.bookings.push(booking);
  const remainingCount = credit.bookingCount - credit.bookings.length;
  if (remainingCount === 0)
    credits.openPackages = credits.openPackages.filter((other) => other !== credit);
  return { booking, result: "package", credit, remainingCount };
}

function canUseMakeUp(makeUp: MakeUp, booking: CreditBooking): boolean {
  return (
    makeUp.booking === null &&
    makeUp.missedBooking.kind === booking.kind &&
    booking.date <= makeUp.endDate &&
    !hasEnded(booking, makeUp.validFrom)
  );
}

function buildUncountedLine(booking: CreditBooking, { tuitions, makeUps }: Credits): LedgerLine {
  if (booking.isWaived) return { booking, result: "waived" };
  const makeUp = makeUps.find(({ missedBooking }) => missedBooking === booking);
  if (makeUp) return { booking, result: "makeUpEarned", makeUp };
  const isOverLimit = isMissed(booking) && findTuition(tuitions, booking) !== undefined;
  return { booking, result: isOverLimit ? "overMakeUpLimit" : "notCounted" };
}

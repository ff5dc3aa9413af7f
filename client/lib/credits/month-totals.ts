// A month's totals, for History, its CSV and a client's statement alike.
import { sumBy } from "es-toolkit/math/sumBy";

import type { BookingContext } from "@/lib/bookings/forms/form";
import type { BarnTime } from "@/lib/core/barn-time";
import { findById, groupByKey, sortByName } from "@/lib/core/collections";
import { clampDate, countMinutesBetween, type DateRange } from "@/lib/core/dates";
import { getProfileName, isMember } from "@/lib/core/selectors";
import { hasExpired, hasVisibleBalance, isSettled } from "@/lib/credits/balances";
import type { BookingKind, CreditBooking, Ledger, LedgerLine } from "@/lib/credits/ledger";
import { isStaffForBooking } from "@/lib/permissions";

/** A booking is in at most one of the counts, and in none before it has ended. */
export interface BookingTotals {
  lessonCount: number;
  seatCount: number;
  trainingDayCount: number;
  noShowCount: number;
  lateCancellationCount: number;
}

/** What is owed for a month, and what is left at its end, or so far. */
export interface MonthBalance {
  toBillCount: number;
  remainingCounts: Record<BookingKind, number>;
  makeUpCount: number;
  isOnTuition: boolean;
}

interface MemberTotals extends BookingTotals {
  profileId: string;
  name: string;
}

export interface RiderTotals extends MemberTotals {
  /** Absent if the viewer sees no packages, and for the barn's or a trainer's own horses. */
  balance?: MonthBalance;
}

export interface TrainerTotals extends MemberTotals {
  taughtMinutes: number;
}

export interface MonthReport {
  totals: BookingTotals;
  riders: RiderTotals[];
  trainers: TrainerTotals[];
}

export function listMonthLines(ledger: Ledger, { startDate, endDate }: DateRange): LedgerLine[] {
  return ledger.lines.filter(({ booking }) => startDate <= booking.date && booking.date <= endDate);
}

export function listSettledBookings(lines: LedgerLine[], now: BarnTime): CreditBooking[] {
  return lines.map(({ booking }) => booking).filter((booking) => isSettled(booking, now));
}

function findTotalName(booking: CreditBooking): keyof BookingTotals | undefined {
  if (booking.state === "cancelled") {
    return booking.isLateCancellation ? "lateCancellationCount" : undefined;
  }
  if (booking.trainingOutcome === "skipped") return undefined;
  if (booking.attendance === "noShow") return "noShowCount";
  if (booking.kind === "training") return "trainingDayCount";
  return booking.groupClassId ? "seatCount" : "lessonCount";
}

export function countBookings(bookings: CreditBooking[]): BookingTotals {
  const totals = {
    lessonCount: 0,
    seatCount: 0,
    trainingDayCount: 0,
    noShowCount: 0,
    lateCancellationCount: 0,
  };
  for (const totalName of bookings.map(findTotalName)) {
    if (totalName) totals[totalName] += 1;
  }
  return totals;
}

/** Counts a class once, however many rode in it. */
function countTaughtMinutes(bookings: CreditBooking[]): number {
  const minutesById = new Map<string, number>();
  for (const { id, groupClassId, state, attendance, start, end } of bookings) {
    if (state === "booked" && attendance !== "noShow" && start && end) {
      minutesById.set(groupClassId ?? id, countMinutesBetween(start, end));
    }
  }
  return sumBy([...minutesById.values()], (minutes) => minutes);
}

export function getMonthBalance(ledger: Ledger, month: DateRange, now: BarnTime): MonthBalance {
  const date = clampDate(now.date, month);
  const isUsed = (booking: CreditBooking | null): boolean =>
    booking !== null && booking.date <= month.endDate && isSettled(booking, now);
  const packages = ledger.packages.filter(
    (credit) => credit.startDate <= month.endDate && !hasExpired(credit, date),
  );
  const countRemainingOfKind = (kind: BookingKind): number =>
    sumBy(
      packages.filter((credit) => credit.kind === kind),
      ({ bookingCount, bookings }) => bookingCount - bookings.filter(isUsed).length,
    );
  return {
    toBillCount: listMonthLines(ledger, month).filter(
      ({ result, booking }) => result === "toBill" && isUsed(booking),
    ).length,
    remainingCounts: {
      lesson: countRemainingOfKind("lesson"),
      training: countRemainingOfKind("training"),
    },
    makeUpCount: ledger.makeUps.filter(
      (makeUp) =>
        makeUp.validFrom.date <= date && !hasExpired(makeUp, date) && !isUsed(makeUp.booking),
    ).length,
    isOnTuition: ledger.records.tuitions.some(
      (tuition) => tuition.startDate <= month.endDate && !hasExpired(tuition, month.startDate),
    ),
  };
}

function hasCredit({ isOnTuition, remainingCounts, makeUpCount }: MonthBalance): boolean {
  return (
    isOnTuition || remainingCounts.lesson > 0 || remainingCounts.training > 0 || makeUpCount > 0
  );
}

type ReportContext = Pick<BookingContext, "records" | "viewer" | "now">;

/** Lists whoever has a counted booking in the month, and each member with a balance. */
export function buildMonthReport(
  { records, viewer, now }: ReportContext,
  ledgers: Map<string, Ledger>,
  month: DateRange,
): MonthReport {
  const buildTotals = (profileId: string, bookings: CreditBooking[]): MemberTotals => ({
    ...countBookings(bookings),
    profileId,
    name: getProfileName(records, profileId),
  });
  const monthBookings: CreditBooking[] = [];
  const riders: RiderTotals[] = [];
  for (const [profileId, ledger] of ledgers) {
    const bookings = listSettledBookings(listMonthLines(ledger, month), now).filter(
      // A trainer also holds their own horse's days with a colleague, which are not their work.
      (booking) => findTotalName(booking) && isStaffForBooking(viewer, booking),
    );
    const profile = findById(records.profiles, profileId);
    const balance =
      profile && hasVisibleBalance(records, viewer, profile)
        ? getMonthBalance(ledger, month, now)
        : undefined;
    if (bookings.length > 0 || (balance && hasCredit(balance) && profile && isMember(profile))) {
      riders.push({ ...buildTotals(profileId, bookings), balance });
    }
    monthBookings.push(...bookings);
  }
  const trainers = [...groupByKey(monthBookings, ({ trainerProfileId }) => trainerProfileId)].map(
    ([profileId, bookings]) => ({
      ...buildTotals(profileId, bookings),
      taughtMinutes: countTaughtMinutes(bookings),
    }),
  );
  return {
    totals: countBookings(monthBookings),
    riders: sortByName(riders, ({ name }) => name),
    trainers: sortByName(trainers, ({ name }) => name),
  };
}

/** Rounds to two decimals. */
export function convertMinutesToHours(minutes: number): number {
  return Math.round((minutes / 60) * 100) / 100;
}

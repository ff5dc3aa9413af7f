import { findOutcomeStatus } from "@/lib/bookings/descriptions";
import type { DateFormatter } from "@/lib/core/date-formatter";
import type { StatusLabel } from "@/lib/core/labels";
import { formatCount, formatNonZeroCounts, joinDetails } from "@/lib/core/text";
import { isPackage } from "@/lib/credits/balances";
import type { BookingKind, CreditBooking, LedgerLine, Prepayment } from "@/lib/credits/ledger";
import type { BookingTotals, MonthBalance } from "@/lib/credits/month-totals";
import type { TuitionRecord } from "@/types/api.generated";

export const KIND_NOUNS: Record<BookingKind, string> = {
  lesson: "lesson",
  training: "training day",
};

export const RESULT_LABELS: Record<LedgerLine["result"], StatusLabel> = {
  tuition: { label: "Tuition", tone: "primary" },
  package: { label: "Package", tone: "primary" },
  makeUpUsed: { label: "Make-up", tone: "class" },
  makeUpEarned: { label: "+1 make-up", tone: "class" },
  toBill: { label: "To bill", tone: "warning" },
  overMakeUpLimit: { label: "No make-up", tone: "neutral" },
  waived: { label: "Waived", tone: "neutral" },
  notCounted: { label: "Not counted", tone: "neutral" },
};

export function formatBookingTotals(totals: BookingTotals): string {
  return formatNonZeroCounts(
    [totals.lessonCount, totals.seatCount > 0 ? "private lesson" : "lesson"],
    [totals.seatCount, "class spot"],
    [totals.trainingDayCount, "training day"],
    [totals.noShowCount, "no-show"],
    [totals.lateCancellationCount, "cancelled late", "cancelled late"],
  );
}

function listRemainingLabels(remainingCounts: MonthBalance["remainingCounts"]): StatusLabel[] {
  return (["lesson", "training"] as const)
    .filter((kind) => remainingCounts[kind] > 0)
    .sort((first, second) => remainingCounts[first] - remainingCounts[second])
    .map((kind) => ({
      label: `${formatCount(remainingCounts[kind], KIND_NOUNS[kind])} left`,
      tone: remainingCounts[kind] === 1 ? "warning" : "primary",
    }));
}

/** Lists the balance's parts, the most urgent first. */
export function listBalanceLabels({
  toBillCount,
  remainingCounts,
  makeUpCount,
}: MonthBalance): StatusLabel[] {
  const labels: (StatusLabel | false)[] = [
    toBillCount > 0 && { label: `${toBillCount} to bill`, tone: "warning" },
    ...listRemainingLabels(remainingCounts),
    makeUpCount > 0 && { label: formatCount(makeUpCount, "make-up"), tone: "class" },
  ];
  return labels.filter((label) => label !== false);
}

export function getBalanceStatus(balance: MonthBalance): StatusLabel {
  return listBalanceLabels(balance)[0] ?? { label: "Covered", tone: "primary" };
}

export function getPrepaymentTitle(prepayment: Prepayment): string {
  if (isPackage(prepayment)) {
    return `Package of ${formatCount(prepayment.bookingCount, KIND_NOUNS[prepayment.kind])}`;
  }
  return prepayment.kind === "lesson" ? "Monthly tuition" : "Monthly tuition for training";
}

export function describeMakeUpTerms({ makeUpsPerMonth, makeUpDays }: TuitionRecord): string {
  const allowance =
    makeUpsPerMonth > 0
      ? `${formatCount(makeUpsPerMonth, "make-up")} a month`
      : "Make-ups only if the barn cancels";
  return `${allowance}, good for ${formatCount(makeUpDays, "day")}`;
}

export function describePrepayment(prepayment: Prepayment, { formatDate }: DateFormatter): string {
  const { startDate, endDate, note } = prepayment;
  const startText = formatDate(startDate, "monthDay");
  const period = endDate
    ? `${startText} – ${formatDate(endDate, "monthDay")}`
    : `From ${startText}`;
  if (!isPackage(prepayment)) return joinDetails(period, describeMakeUpTerms(prepayment), note);
  return joinDetails(period, prepayment.isPaid ? "Paid" : "Not marked paid", note);
}

function describeOutcome(booking: CreditBooking): string | undefined {
  if (booking.state === "booked") return findOutcomeStatus(booking)?.label;
  if (booking.isLateCancellation) return "Cancelled late";
  if (booking.cancellationCause === "seriesEnd") return "The series ended";
  return booking.cancellationCause === "rider" ? "Cancelled in time" : "Cancelled by the barn";
}

function describeResult(line: LedgerLine, { formatDate }: DateFormatter): string {
  switch (line.result) {
    case "tuition":
      return line.booking.isLateCancellation
        ? "Covered by tuition, with no make-up"
        : "Covered by tuition";
    case "package":
      return `From the package: ${line.remainingCount} of ${line.credit.bookingCount} left`;
    case "makeUpUsed":
      return `Makes up for ${formatDate(line.makeUp.missedBooking.date, "monthDay")}`;
    case "makeUpEarned":
      return `Earns a make-up, good until ${formatDate(line.makeUp.endDate, "monthDay")}`;
    case "toBill":
      return "To bill, since nothing prepaid covers it";
    case "overMakeUpLimit":
      return "No make-up: over the month’s limit";
    case "waived":
      return "Waived, so nothing is used or billed";
    case "notCounted":
      return "Nothing is used or billed";
  }
}

/** Says what happened to the line's booking, and what that used or earned. */
export function explainLine(line: LedgerLine, dateFormatter: DateFormatter): string {
  return joinDetails(describeOutcome(line.booking), describeResult(line, dateFormatter));
}

// One client's month, as the screen shows it and as the PDF prints it.
import { partition } from "es-toolkit/array/partition";
import { escape as escapeHtml } from "es-toolkit/string/escape";

import { findBookingStatus, getActivityName } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { findById, sortByKey } from "@/lib/core/collections";
import type { DateRange } from "@/lib/core/dates";
import type { StatusLabel } from "@/lib/core/labels";
import type { Profile } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails, preventLineBreaks } from "@/lib/core/text";
import { hasExpired, hasVisibleBalance, isSettled, listPrepayments } from "@/lib/credits/balances";
import {
  describePrepayment,
  explainLine,
  formatBookingTotals,
  getPrepaymentTitle,
  listBalanceLabels,
  RESULT_LABELS,
} from "@/lib/credits/descriptions";
import type { Ledger, LedgerLine, Prepayment } from "@/lib/credits/ledger";
import {
  type BookingTotals,
  countBookings,
  getMonthBalance,
  listMonthLines,
  listSettledBookings,
} from "@/lib/credits/month-totals";
import { dateFormatter, formatDate, formatTime } from "@/services/locale";
import { renderPage, renderTable } from "@/services/printed-page";
import type { BookingRecord } from "@/types/api.generated";

export interface StatementLine {
  booking: BookingRecord;
  title: string;
  details: string;
  isUpcoming: boolean;
  status: StatusLabel | undefined;
  /** Empty in a barn that has no packages. */
  explanation: string;
}

export interface Statement {
  title: string;
  totals: BookingTotals;
  toBillCount: number | undefined;
  summary: string;
  lines: StatementLine[];
  /** Those that are valid in the month. */
  prepayments: Prepayment[];
}

interface StatementSource {
  client: Profile;
  month: DateRange;
  ledger: Ledger;
  bookings: BookingRecord[];
}

export function buildStatement(
  { records, viewer, now }: Pick<BookingContext, "records" | "viewer" | "now">,
  { client, month, ledger, bookings }: StatementSource,
): Statement {
  const lines = listMonthLines(ledger, month);
  const totals = countBookings(listSettledBookings(lines, now));
  const balance = hasVisibleBalance(records, viewer, client)
    ? getMonthBalance(ledger, month, now)
    : undefined;
  const balanceLabels = balance
    ? listBalanceLabels(balance).map(({ label }) => preventLineBreaks(label))
    : [];

  function describeLine(line: LedgerLine): StatementLine | [] {
    const booking = findById(bookings, line.booking.id);
    if (!booking) return [];
    return {
      booking,
      title: getActivityName(records, booking),
      details: joinDetails(
        booking.groupClassId && "Class spot",
        booking.start && formatTime(booking.start),
        getProfileName(records, booking.trainerProfileId),
      ),
      isUpcoming: !isSettled(booking, now),
      status: balance ? RESULT_LABELS[line.result] : findBookingStatus(records, booking, false),
      explanation: balance ? explainLine(line, dateFormatter) : "",
    };
  }

  return {
    title: joinDetails(client.displayName, formatDate(month.startDate, "monthYear")),
    totals,
    toBillCount: balance?.toBillCount,
    summary: joinDetails(formatBookingTotals(totals), ...balanceLabels),
    lines: lines.flatMap(describeLine),
    prepayments: sortByKey(listPrepayments(ledger.records), ({ startDate }) => startDate).filter(
      (item) => item.startDate <= month.endDate && !hasExpired(item, month.startDate),
    ),
  };
}

function renderRows(title: string, headings: string[], rows: string[][]): string {
  const bodiesHtml = rows.map(
    (cells) =>
      `<tbody><tr>${cells.map((text) => `<td>${escapeHtml(text)}</td>`).join("")}</tr></tbody>`,
  );
  return rows.length > 0 ? renderTable(title, headings, bodiesHtml) : "";
}

function renderLines(tableTitle: string, lines: StatementLine[]): string {
  const rows = lines.map(({ booking, title, details, status, explanation }) => [
    formatDate(booking.date, "short"),
    joinDetails(title, details),
    explanation || (status?.label ?? ""),
  ]);
  return renderRows(tableTitle, ["Date", "Booking", "Result"], rows);
}

export function renderStatement(statement: Statement, barnName: string, today: string): string {
  const [upcomingLines, settledLines] = partition(statement.lines, ({ isUpcoming }) => isUpcoming);
  const prepaymentRows = statement.prepayments.map((prepayment) => [
    getPrepaymentTitle(prepayment),
    describePrepayment(prepayment, dateFormatter),
  ]);
  return renderPage({
    barnName,
    title: statement.title,
    bodyHtml: [
      `<p>${escapeHtml(statement.summary || "Nothing is counted for this month.")}</p>`,
      renderLines("Bookings", settledLines),
      renderLines("Upcoming", upcomingLines),
      renderRows("Packages and tuition", ["What", "Terms"], prepaymentRows),
    ].join(""),
    footer: `As of ${formatDate(today, "monthDayYear")}. Upcoming bookings are not in the totals.`,
  });
}

// The printed form of the Board's day: a table for each of its sections.
import { escape as escapeHtml } from "es-toolkit/string/escape";

import { UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { formatList, joinDetails } from "@/lib/core/text";
import { listEventHorseNames, summarizeEvent } from "@/lib/events/events";
import type { BoardDay } from "@/screens/home/board/model/day";
import type { BoardEntry, BoardRider } from "@/screens/home/board/model/entries";
import type { BoardSection } from "@/screens/home/board/model/rides";
import { dateFormatter, formatDate, formatInterval } from "@/services/locale";
import { renderPage, renderTable } from "@/services/printed-page";

const COLUMN_HEADINGS = ["Time", "What", "Client", "Horse", "Trainer", "Where"];
export const SHEET_FOOTER = "Plans can change. Tackboard has the latest.";

export interface DaySheet {
  barnName: string;
  date: string;
  sections: BoardSection[];
  eventLines: string[];
  isBarnClosed: boolean;
  unsentIds: ReadonlySet<string>;
}

export function renderDaySheet({
  barnName,
  date,
  sections,
  eventLines,
  isBarnClosed,
  unsentIds,
}: DaySheet): string {
  const tables = sections
    .filter(({ entries }) => entries.length > 0)
    .map((section) => renderSection(section, unsentIds));
  const title = `${formatDate(date, "longWeekday")}, ${formatDate(date, "monthDayYear")}`;
  const closureHtml = isBarnClosed ? '<h2 class="notice">The barn is closed this day.</h2>' : "";
  const eventsHtml = renderEventLines(eventLines);
  return renderPage({
    barnName,
    title,
    bodyHtml:
      closureHtml + eventsHtml + (tables.join("") || "<p>Nothing is booked for this day.</p>"),
    footer: SHEET_FOOTER,
  });
}

export function listEventLines({
  records,
  events,
}: Pick<BoardDay, "records" | "events">): string[] {
  return events.map((event) =>
    joinDetails(
      summarizeEvent(event, dateFormatter),
      formatList(listEventHorseNames(records, event)),
    ),
  );
}

export function renderEventLines(lines: string[]): string {
  return lines.map((line) => `<p><b>${escapeHtml(line)}</b></p>`).join("");
}

function renderSection({ title, entries }: BoardSection, unsentIds: ReadonlySet<string>): string {
  const bodiesHtml = entries.map((entry) => renderEntry(entry, listNotices(entry, unsentIds)));
  return renderTable(title, COLUMN_HEADINGS, bodiesHtml);
}

export function listNotices(entry: BoardEntry, unsentIds: ReadonlySet<string>): string[] {
  if (unsentIds.has(entry.id)) return [...entry.problemDescriptions, UNSENT_STATUS.label];
  const unsentRiders =
    entry.details?.riders.filter(({ booking }) => unsentIds.has(booking.id)) ?? [];
  return [
    ...entry.problemDescriptions,
    ...unsentRiders.map(({ name }) => `${name}: ${UNSENT_STATUS.label}`),
  ];
}

/** Gives each rider a row, so that a name stays beside its horse when either wraps. */
function renderEntry(entry: BoardEntry, notices: string[]): string {
  const { details } = entry;
  const [firstRider, ...otherRiders] = details?.riders ?? [];
  const rowSpan = otherRiders.length + 1;
  const firstRow = [
    renderCell(entry.kind === "training" ? "All day" : formatInterval(entry), rowSpan),
    renderCell(details?.activityName ?? "Busy", rowSpan),
    renderRiderCells(firstRider),
    renderCell(entry.trainerName, rowSpan),
    renderCell(details?.locationName, rowSpan),
  ].join("");
  const rows = [firstRow, ...otherRiders.map(renderRiderCells), ...notices.map(renderNoticeCells)];
  return `<tbody>${rows.map((cells) => `<tr>${cells}</tr>`).join("")}</tbody>`;
}

function renderRiderCells(rider: BoardRider | undefined): string {
  return renderCell(rider?.name, 1) + renderCell(rider?.horseLabel, 1);
}

function renderNoticeCells(notice: string): string {
  return `<td></td><td class="notice" colspan="${COLUMN_HEADINGS.length - 1}">${escapeHtml(notice)}</td>`;
}

function renderCell(text: string | null | undefined, rowSpan: number): string {
  return `<td rowspan="${rowSpan}">${escapeHtml(text ?? "")}</td>`;
}

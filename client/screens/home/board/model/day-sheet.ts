// The printed form of the Board: a table with a section for each of its columns.
import { LIGHT_THEME } from "@/constants/theme";
import { UNSENT_STATUS } from "@/lib/bookings/descriptions";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import type { BoardEntry, BoardRider } from "@/screens/home/board/model/entries";
import { formatDate, formatInterval } from "@/services/locale";

const { colors } = LIGHT_THEME;

const STYLESHEET = `
  @page { margin: 8mm; }
  body { margin: 8mm; font: 10.5pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
  header p { margin: 0; font-size: 12pt; font-weight: 700; color: ${colors.primary}; }
  h1 { margin: 0; font-size: 22pt; }
  h2 { margin: 18pt 0 2pt; font-size: 13pt; break-after: avoid; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  thead, tbody { break-inside: avoid; border-bottom: 0.75pt solid ${colors.disabledText}; }
  th, td { padding: 5pt 8pt 5pt 0; text-align: left; vertical-align: top; }
  tr + tr td { padding-top: 0; }
  th { font-size: 8pt; letter-spacing: 0.06em; text-transform: uppercase; color: ${colors.secondaryText}; }
  th:first-child { width: 21%; }
  tr:first-child td:first-child { font-weight: 700; }
  .notice { font-weight: 700; color: ${colors.warning}; }
  footer { margin-top: 18pt; font-size: 8.5pt; color: ${colors.secondaryText}; }
`;

const COLUMN_HEADINGS = ["Time", "What", "Client", "Horse", "Trainer", "Where"];

export interface DaySheet {
  barnName: string;
  date: string;
  columns: BoardColumn[];
  isBarnClosed: boolean;
  unsentIds: ReadonlySet<string>;
}

export function renderDaySheet({
  barnName,
  date,
  columns,
  isBarnClosed,
  unsentIds,
}: DaySheet): string {
  const sections = columns
    .filter(({ entries }) => entries.length > 0)
    .map((column) => renderSection(column, unsentIds));
  const title = `${formatDate(date, "longWeekday")}, ${formatDate(date, "monthDayYear")}`;
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><p>${escapeHtml(barnName)}</p><h1>${escapeHtml(title)}</h1></header>
    ${isBarnClosed ? '<h2 class="notice">The barn is closed this day.</h2>' : ""}
    ${sections.join("") || "<p>Nothing is booked for this day.</p>"}
    <footer>Plans can change. Tackboard has the latest.</footer>
  </body>
</html>`;
}

function renderSection({ title, entries }: BoardColumn, unsentIds: ReadonlySet<string>): string {
  const headings = COLUMN_HEADINGS.map((heading) => `<th>${heading}</th>`);
  return `<h2>${escapeHtml(title)}</h2>
    <table>
      <thead><tr>${headings.join("")}</tr></thead>
      ${entries.map((entry) => renderEntry(entry, listNotices(entry, unsentIds))).join("")}
    </table>`;
}

function listNotices(entry: BoardEntry, unsentIds: ReadonlySet<string>): string[] {
  if (unsentIds.has(entry.id)) return [...entry.problemDescriptions, UNSENT_STATUS.label];
  const unsentRiders =
    entry.details?.riders.filter(({ bookingId }) => unsentIds.has(bookingId)) ?? [];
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

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

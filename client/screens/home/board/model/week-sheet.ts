// The printed form of the Board's week: one table with a column for each day.
import { escape as escapeHtml } from "es-toolkit/string/escape";

import { LIGHT_THEME } from "@/constants/theme";
import { joinDetails } from "@/lib/core/text";
import type { BoardDay } from "@/screens/home/board/model/day";
import {
  listEventLines,
  listNotices,
  renderEventLines,
  SHEET_FOOTER,
} from "@/screens/home/board/model/day-sheet";
import type { BoardEntry } from "@/screens/home/board/model/entries";
import { listRideSections } from "@/screens/home/board/model/rides";
import { formatCompactRange, formatDate } from "@/services/locale";
import { renderPage } from "@/services/printed-page";

const { colors } = LIGHT_THEME;
const STYLESHEET = `
  table.week tr th { width: auto; }
  table.week tr:first-child td { padding-right: 5pt; font-size: 7.5pt; font-weight: 400; line-height: 1.3; }
  table.week p { margin: 0 0 3pt; padding-bottom: 3pt; border-bottom: 0.5pt solid ${colors.border}; break-inside: avoid; }
  table.week small { color: ${colors.secondaryText}; }
`;

interface WeekSheet {
  barnName: string;
  title: string;
  days: BoardDay[];
  unsentIds: ReadonlySet<string>;
}

export function renderWeekSheet({ barnName, title, days, unsentIds }: WeekSheet): string {
  const headings = days.map(({ date }) => `<th>${escapeHtml(formatDate(date, "short"))}</th>`);
  const cells = days.map((day) => `<td>${renderDay(day, unsentIds)}</td>`);
  const bodyHtml = `<style>${STYLESHEET}</style>
    <table class="week">
      <thead><tr>${headings.join("")}</tr></thead>
      <tbody style="break-inside: auto"><tr>${cells.join("")}</tr></tbody>
    </table>`;
  return renderPage({ barnName, title, bodyHtml, footer: SHEET_FOOTER });
}

function renderDay(day: BoardDay, unsentIds: ReadonlySet<string>): string {
  if (day.isArchived) return "<p>See History</p>";
  const entries = listRideSections(day.entries).flatMap((section) => section.entries);
  const closureHtml = day.isClosed ? '<p class="notice">Closed</p>' : "";
  const eventsHtml = renderEventLines(listEventLines(day));
  return closureHtml + eventsHtml + entries.map((entry) => renderEntry(entry, unsentIds)).join("");
}

function renderEntry(entry: BoardEntry, unsentIds: ReadonlySet<string>): string {
  const { kind, details, trainerName } = entry;
  const heading = joinDetails(
    kind === "training" ? "In training" : formatCompactRange(entry),
    kind === "class" && details?.activityName,
  );
  const riderLines = details?.riders.map(({ name, horseLabel }) => joinDetails(name, horseLabel));
  const noticesHtml = listNotices(entry, unsentIds).map(
    (notice) => `<span class="notice">${escapeHtml(notice)}</span>`,
  );
  const linesHtml = [
    `<b>${escapeHtml(heading)}</b>`,
    ...(riderLines ?? ["Busy"]).map(escapeHtml),
    `<small>${escapeHtml(joinDetails(trainerName, details?.locationName))}</small>`,
    ...noticesHtml,
  ];
  return `<p>${linesHtml.join("<br>")}</p>`;
}

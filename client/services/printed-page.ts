// The HTML frame of everything that the app prints or shares as a PDF.
import { escape as escapeHtml } from "es-toolkit/string/escape";

import { LIGHT_THEME } from "@/constants/theme";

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

interface PrintedPage {
  barnName: string;
  title: string;
  bodyHtml: string;
  footer: string;
}

export function renderPage({ barnName, title, bodyHtml, footer }: PrintedPage): string {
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
    ${bodyHtml}
    <footer>${escapeHtml(footer)}</footer>
  </body>
</html>`;
}

export function renderTable(title: string, headings: string[], bodiesHtml: string[]): string {
  const headingCells = headings.map((heading) => `<th>${escapeHtml(heading)}</th>`);
  return `<h2>${escapeHtml(title)}</h2>
    <table>
      <thead><tr>${headingCells.join("")}</tr></thead>
      ${bodiesHtml.join("")}
    </table>`;
}

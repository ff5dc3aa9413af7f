// Splitting pasted text into cells.
import Papa from "papaparse";

import { isPhoneCell } from "@/screens/network/import/model/cells";

export type Row = string[];

// In order of preference: a comma also occurs inside cells, as in "Ward, Emma".
const DELIMITERS = ["\t", ";", ",", "|"];
const LIST_MARKER_PATTERN = /^ *(?:[-–*•◦☐]|\d+[.)]) +(?=\p{L})/gmu;
// The line with which Excel names a file's delimiter.
const SEPARATOR_LINE_PATTERN = /^\uFEFF?sep=.$/m;
const TRAILING_NUMBER_PATTERN = /^(\D*\p{L}\.?)[\s:–—-]+([+(\d].*)$/u;

export type TableResult = { rows: Row[] } | { invalidQuoteLineNumber: number };

/** Omits blank rows. */
export function parseTable(pastedText: string): TableResult {
  const text = pastedText
    .normalize("NFKC")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(SEPARATOR_LINE_PATTERN, "")
    .replace(LIST_MARKER_PATTERN, "")
    // Papa reads a quotation mark only as the first character of a cell.
    .replace(/(^|[\t;,|]) +"/gm, '$1"')
    .trimEnd();
  const { data, errors } = Papa.parse<Row>(text, { delimiter: chooseDelimiter(text) });
  const [error] = errors;
  if (error) return { invalidQuoteLineNumber: text.slice(0, error.index).split("\n").length };
  const rows = data.map((row) => row.map(cleanCell)).filter((row) => row.some(Boolean));
  return { rows: rows.map(splitTrailingNumber) };
}

/** Papa's own guess expects rows of equal length, which a title or a missing cell breaks. */
function chooseDelimiter(text: string): string {
  const lines = text.replace(/"[^"]*"/g, "cell").match(/.*\S.*/g) ?? [];
  const countLines = (delimiter: string): number =>
    lines.filter((line) => line.includes(delimiter)).length;
  const maxLineCount = Math.max(...DELIMITERS.map(countLines));
  return DELIMITERS.find((delimiter) => 2 * countLines(delimiter) > maxLineCount) ?? "\t";
}

function cleanCell(cell: string): string {
  return (
    cell
      .replace(/[\u200B\u200E\u200F\u202A-\u202E]/g, "")
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
      .replace(/^=?["'“‘](.*)["'”’]$/, "$1")
      // A spreadsheet marks a number as text with an apostrophe, or else may give it decimals.
      .replace(/^'(?=[+(\d])/, "")
      .replace(/^(\d{7,})\.0+$/, "$1")
      .trim()
  );
}

/** Reads "Emma Ward 845-555-0142", a line of a plain list, as two cells. */
function splitTrailingNumber(row: Row): Row {
  const [, name, phone] = (row.length === 1 && row[0]?.match(TRAILING_NUMBER_PATTERN)) || [];
  return name && phone && isPhoneCell(phone) ? [name, phone] : row;
}

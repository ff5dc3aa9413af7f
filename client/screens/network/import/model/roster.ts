// Reading a pasted list into the rows and columns from which `listImportedRiders` builds riders.
import { FIELD_LIMITS } from "@/constants/limits.generated";
import type { BarnRecords } from "@/lib/core/records";
import { findHeadingType, isNameCell, isPhoneCell } from "@/screens/network/import/model/cells";
import { type Column, inferColumns } from "@/screens/network/import/model/columns";
import { parseTable, type Row } from "@/screens/network/import/model/table";

const MAX_RIDER_COUNT = FIELD_LIMITS.NewRiders.riders.maxItems;
const MAX_TEXT_LENGTH = 200_000;
const MAX_HEADER_INDEX = 10;
const TOO_LONG_MESSAGE = `That list is too long. Paste up to ${MAX_RIDER_COUNT} riders at a time.`;

export interface Roster {
  columns: Column[];
  rows: Row[];
}

export function parseRoster(text: string, records: BarnRecords): Roster | { errorMessage: string } {
  if (text.length > MAX_TEXT_LENGTH) return { errorMessage: TOO_LONG_MESSAGE };
  const table = parseTable(text);
  if (!("rows" in table))
    return { errorMessage: `Check the quotation marks on line ${table.invalidQuoteLineNumber}.` };
  const header = findHeader(table.rows);
  const rows = header
    ? table.rows
        .slice(table.rows.indexOf(header) + 1)
        .filter((row) => !isRepeatedHeader(row, header))
    : table.rows;
  if (rows.length === 0) return { errorMessage: "Paste or type at least one rider." };
  if (rows.length > MAX_RIDER_COUNT) return { errorMessage: TOO_LONG_MESSAGE };
  // A title or a total stays in `rows`, so that the preview shows it as left out.
  const dataRows = rows.filter(isDataRow);
  return { rows, columns: inferColumns(header, dataRows.length > 0 ? dataRows : rows, records) };
}

function isSameRow(first: Row, second: Row): boolean {
  return first.join() === second.join();
}

function isDataRow(row: Row): boolean {
  return row.some(isNameCell);
}

function countHeadings(row: Row): number {
  return row.some(isPhoneCell) ? 0 : row.filter(findHeadingType).length;
}

function findHeader(rows: Row[]): Row | undefined {
  const firstRows = rows.slice(0, MAX_HEADER_INDEX);
  return (
    firstRows.find((row) => countHeadings(row) > 1) ??
    firstRows.find((row) => countHeadings(row) === 1 && isPlausibleHeader(row, rows))
  );
}

function isRepeatedHeader(row: Row, header: Row): boolean {
  return isSameRow(row, header) || row.filter(Boolean).every(findHeadingType);
}

/** One known word is also a title ("Riders"), a subheading, or a value that riders share. */
function isPlausibleHeader(candidate: Row, rows: Row[]): boolean {
  const hasSeveralCells = (row: Row): boolean => row.filter(Boolean).length > 1;
  const headingIndex = candidate.findIndex(findHeadingType);
  const isSharedValue = rows.some(
    (row) => row[headingIndex] === candidate[headingIndex] && !isSameRow(row, candidate),
  );
  const isTitle = !hasSeveralCells(candidate) && rows.filter(isDataRow).some(hasSeveralCells);
  return !isSharedValue && !isTitle && !rows.slice(0, rows.indexOf(candidate)).some(isDataRow);
}

// Deciding what each column of a pasted list holds, from its heading or else from its values.
import { isUsingLevels } from "@/lib/booking-rules/levels";
import type { BarnRecords } from "@/lib/core/records";
import { listBookableTrainers } from "@/lib/core/selectors";
import {
  type ColumnType,
  findHeadingType,
  findTrainer,
  isNameCell,
  isPhoneCell,
  isPlaceholderCell,
  findLevel,
} from "@/screens/network/import/model/cells";
import type { Row } from "@/screens/network/import/model/table";

const MAX_SAMPLE_COUNT = 30;
const NAME_TYPES: ColumnType[] = ["name", "firstName", "lastName"];

export interface Column {
  index: number;
  heading: string;
  samples: string[];
  type: ColumnType;
  /** True if `type` is a guess that the user must confirm. */
  isAmbiguous: boolean;
}

/** Omits the columns that have no value. */
export function inferColumns(header: Row | undefined, rows: Row[], records: BarnRecords): Column[] {
  const columnCount = Math.max(0, ...rows.map((row) => row.length));
  const columns = Array.from({ length: columnCount }, (_, index): Column => {
    const heading = header?.[index] ?? "";
    const samples = rows
      .map((row) => row[index] ?? "")
      .filter((cell) => !isPlaceholderCell(cell))
      .slice(0, MAX_SAMPLE_COUNT);
    return { index, heading, samples, ...inferType(heading, samples, records) };
  }).filter(({ samples }) => samples.length > 0);
  return markRepeatedTypes(inferNameColumns(columns));
}

/** Sets the type of one column, and takes it from any column that can no longer have it. */
export function assignColumnType(columns: Column[], index: number, type: ColumnType): Column[] {
  const nameTypes = type === "name" ? NAME_TYPES : ["name", type];
  const replacedTypes = NAME_TYPES.includes(type) ? nameTypes : [type];
  return columns.map((column): Column => {
    if (column.index === index) return { ...column, type, isAmbiguous: false };
    const isReplaced = type !== "ignored" && replacedTypes.includes(column.type);
    return isReplaced ? { ...column, type: "ignored", isAmbiguous: false } : column;
  });
}

export function hasNameColumn(columns: Column[]): boolean {
  return columns.some(({ type }) => NAME_TYPES.includes(type));
}

function isMajority(samples: string[], predicate: (cell: string) => boolean): boolean {
  return 2 * samples.filter(predicate).length >= samples.length;
}

function inferType(
  heading: string,
  samples: string[],
  records: BarnRecords,
): Pick<Column, "type" | "isAmbiguous"> {
  const headingType = findHeadingType(heading);
  if (headingType === "level" && !isUsingLevels(records))
    return { type: "ignored", isAmbiguous: false };
  const isAnotherPersons = /emergency|vet|farrier|doctor|trainer/i.test(heading);
  if (headingType)
    return { type: headingType, isAmbiguous: headingType === "phone" && isAnotherPersons };
  // Under an unknown heading, such as "Member no.", the values may only resemble the type.
  const isAmbiguous = heading !== "";
  if (isMajority(samples, isPhoneCell)) return { type: "phone", isAmbiguous };
  // Without letters, the values may be row numbers or ages.
  if (isMajority(samples, (cell) => findLevel(cell, records.levels) !== undefined))
    return { type: "level", isAmbiguous: isAmbiguous || !/\p{L}/u.test(samples.join("")) };
  const trainers = listBookableTrainers(records);
  if (isMajority(samples, (cell) => findTrainer(cell, trainers) !== undefined))
    return { type: "trainer", isAmbiguous };
  return { type: "ignored", isAmbiguous: false };
}

function inferNameColumns(columns: Column[]): Column[] {
  if (hasNameColumn(columns)) return resolveNameHeadings(columns);
  const candidates = columns.filter(
    ({ type, heading, samples }) =>
      type === "ignored" && !findHeadingType(heading) && isMajority(samples, isNameCell),
  );
  const hasSingleWords = ({ samples }: Column): boolean =>
    isMajority(samples, (cell) => !cell.includes(" "));
  const isSplit = candidates.length > 1 && candidates.slice(0, 2).every(hasSingleWords);
  const types: ColumnType[] = isSplit ? ["firstName", "lastName"] : ["name"];
  return columns.map((column) => {
    const candidateIndex = candidates.indexOf(column);
    if (candidateIndex < 0) return column;
    return {
      ...column,
      type: types[candidateIndex] ?? "ignored",
      isAmbiguous: candidates.length > 1,
    };
  });
}

/** Beside "Surname", "Name" is the first name; beside both parts, it repeats them. */
function resolveNameHeadings(columns: Column[]): Column[] {
  const types = columns.map(({ type }) => type);
  if (!types.includes("lastName")) return columns;
  const type = types.includes("firstName") ? "ignored" : "firstName";
  return columns.map((column) => (column.type === "name" ? { ...column, type } : column));
}

/** Of several columns with one type, the first keeps it, and the user is asked about each. */
function markRepeatedTypes(columns: Column[]): Column[] {
  return columns.map((column) => {
    const matches = columns.filter(({ type }) => type === column.type);
    if (column.type === "ignored" || matches.length === 1) return column;
    return { ...column, type: column === matches[0] ? column.type : "ignored", isAmbiguous: true };
  });
}

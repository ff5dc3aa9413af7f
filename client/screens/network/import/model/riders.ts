import { memoize } from "es-toolkit/function/memoize";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isClosedProfile, listBookableTrainers } from "@/lib/core/selectors";
import { getNameKey, hasVisibleCharacter } from "@/lib/core/text";
import { normalizeName } from "@/lib/profiles/normalize-name";
import {
  type ColumnType,
  findTrainer,
  isNameCell,
  isPhoneCell,
  isPlaceholderCell,
  findLevel,
} from "@/screens/network/import/model/cells";
import type { Column } from "@/screens/network/import/model/columns";
import type { Roster } from "@/screens/network/import/model/roster";
import type { Row } from "@/screens/network/import/model/table";
import type { LevelRecord } from "@/types/api.generated";

export type Exclusion = "missingName" | "nameTooLong" | "notAName" | "existing" | "repeated";

export interface ImportedRider {
  /** The name and its occurrence, which stay the same when other rows of the list are edited. */
  key: string;
  displayName: string;
  phone: string;
  trainer: Profile | undefined;
  level: LevelRecord | undefined;
  /** The text of each cell that could not be used; empty otherwise. */
  invalidPhone: string;
  unknownTrainer: string;
  unknownLevel: string;
  /** Why the row is not selected by default. */
  exclusion: Exclusion | undefined;
}

/** Returns one entry for each row, so that none is dropped without the user seeing it. */
export function listImportedRiders(
  { columns, rows }: Roster,
  records: BarnRecords,
): ImportedRider[] {
  const trainers = listBookableTrainers(records);
  const findCellTrainer = memoize((cell: string) => findTrainer(cell, trainers));
  const findCellLevel = memoize((cell: string) => findLevel(cell, records.levels));
  const currentProfiles = records.profiles.filter((profile) => !isClosedProfile(profile));
  const existingKeys = new Set(currentProfiles.map(({ displayName }) => getNameKey(displayName)));
  const countsByKey = new Map<string, number>();

  const names = rows.map((row) => readName(row, columns));
  const titleRow = hasOneWordTitle(rows, names) ? rows[0] : undefined;

  return rows.map((row, index) => {
    const name = names[index] ?? "";
    const nameKey = getNameKey(name);
    const occurrence = (countsByKey.get(nameKey) ?? 0) + 1;
    countsByKey.set(nameKey, occurrence);
    const phoneCell = readCell(row, columns, "phone");
    const hasPhone = isPhoneCell(phoneCell);
    const trainerCell = readCell(row, columns, "trainer");
    const trainer = findCellTrainer(trainerCell);
    const levelCell = readCell(row, columns, "level");
    const level = levelCell ? findCellLevel(levelCell) : undefined;
    return {
      key: `${nameKey}:${occurrence}`,
      displayName: name || row.filter(Boolean).join(", "),
      phone: hasPhone ? phoneCell : "",
      trainer,
      level,
      invalidPhone: hasPhone ? "" : phoneCell,
      unknownTrainer: trainer ? "" : trainerCell,
      unknownLevel: level ? "" : levelCell,
      exclusion:
        row === titleRow ? "notAName" : findExclusion(name, existingKeys.has(nameKey), occurrence),
    };
  });
}

function readCell(row: Row, columns: Column[], type: ColumnType): string {
  const column = columns.find((candidate) => candidate.type === type);
  const cell = (column && row[column.index]) ?? "";
  return isPlaceholderCell(cell) ? "" : cell;
}

function readName(row: Row, columns: Column[]): string {
  const readPart = (type: ColumnType): string => normalizeName(readCell(row, columns, type));
  return readPart("name") || `${readPart("firstName")} ${readPart("lastName")}`.trim();
}

/** True if the first row is one word alone, above riders who all have full names. */
function hasOneWordTitle([firstRow = []]: Row[], [, ...otherNames]: string[]): boolean {
  const isOneWord = !firstRow.join(" ").trim().includes(" ");
  return isOneWord && otherNames.length > 1 && otherNames.every((name) => name.includes(" "));
}

function findExclusion(
  name: string,
  isExisting: boolean,
  occurrence: number,
): Exclusion | undefined {
  if (!hasVisibleCharacter(name)) return "missingName";
  if (name.length > FIELD_LIMITS.NewRider.displayName.maxLength) return "nameTooLong";
  if (!isNameCell(name)) return "notAName";
  if (isExisting) return "existing";
  return occurrence > 1 ? "repeated" : undefined;
}

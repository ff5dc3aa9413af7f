import { findLevelReplacements } from "@/lib/booking-rules/levels";
import type { BarnRecords } from "@/lib/core/records";
import { formatCount, joinParagraphs } from "@/lib/core/text";
import type { LevelRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

export const STARTER_LEVEL_NAMES = ["Beginner", "Novice", "Intermediate", "Advanced"];

export function buildStarterDrafts(createId: () => string): MutationDraft[] {
  return STARTER_LEVEL_NAMES.map((name, index) => ({
    type: "saveLevel",
    payload: { id: createId(), name, rank: index + 1 },
  }));
}

/** Renumbers `levels` from 1, which also separates equal ranks that two phones gave. */
export function buildReorderDrafts(
  levels: LevelRecord[],
  level: LevelRecord,
  newIndex: number,
): MutationDraft[] {
  const others = levels.filter(({ id }) => id !== level.id);
  return [...others.slice(0, newIndex), level, ...others.slice(newIndex)].flatMap(
    ({ id, rank }, index) =>
      rank === index + 1 ? [] : { type: "saveLevel", payload: { id, rank: index + 1 } },
  );
}

export function countLevelRiders({ riderLevels }: BarnRecords, level: LevelRecord): number {
  return riderLevels.filter(({ levelId }) => levelId === level.id).length;
}

export function describeLevelDeletion(records: BarnRecords, level: LevelRecord): string {
  const { riderLevel, minLevel } = findLevelReplacements(records, level);
  const riderCount = countLevelRiders(records, level);
  const isMinimum = [...records.groupClasses, ...records.series, ...records.horses].some(
    ({ minLevelId }) => minLevelId === level.id,
  );
  if (riderCount === 0 && !isMinimum) return "No rider, class or horse has this level.";
  return joinParagraphs(
    riderCount > 0 &&
      `${formatCount(riderCount, "rider")} will ${riderLevel ? `move to ${riderLevel.name}` : "have no level"}.`,
    isMinimum &&
      `Classes and horses that need it will ${minLevel ? `need ${minLevel.name}` : "be open to any rider"}.`,
    "What is already booked stays.",
  );
}

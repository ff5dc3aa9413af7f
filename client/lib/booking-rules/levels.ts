import { findById, sortByKey } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { isLessonHorse } from "@/lib/core/selectors";
import type { HorseRecord, LevelRecord } from "@/types/api.generated";

type LevelRecords = Pick<BarnRecords, "levels" | "riderLevels">;

interface LevelReplacements {
  riderLevel: LevelRecord | undefined;
  minLevel: LevelRecord | undefined;
}

export function isUsingLevels({ levels }: LevelRecords): boolean {
  return levels.length > 0;
}

/** Lists the barn's levels, lowest first. */
export function listLevels({ levels }: LevelRecords): LevelRecord[] {
  return sortByKey(levels, ({ id }) => id).sort((first, second) => first.rank - second.rank);
}

export function findRiderLevel(
  { levels, riderLevels }: LevelRecords,
  clientProfileId: string | null,
): LevelRecord | undefined {
  const riderLevel = riderLevels.find((other) => other.clientProfileId === clientProfileId);
  return findById(levels, riderLevel?.levelId);
}

/** Returns the level `minLevelId` if the rider is below it, as one with no level always is. */
export function findUnmetLevel(
  records: LevelRecords,
  clientProfileId: string | null,
  minLevelId: string | null | undefined,
): LevelRecord | undefined {
  const minLevel = findById(records.levels, minLevelId);
  if (!minLevel) return undefined;
  const level = findRiderLevel(records, clientProfileId);
  return level && level.rank >= minLevel.rank ? undefined : minLevel;
}

/** A minimum applies only while the horse is a lesson horse. */
export function findHorseMinLevel(
  records: BarnRecords,
  horse: HorseRecord,
): LevelRecord | undefined {
  return isLessonHorse(records, horse) ? findById(records.levels, horse.minLevelId) : undefined;
}

export function findUnmetHorseLevel(
  records: BarnRecords,
  clientProfileId: string | null,
  horse: HorseRecord,
): LevelRecord | undefined {
  return findUnmetLevel(records, clientProfileId, findHorseMinLevel(records, horse)?.id);
}

/** Gives what replaces a deleted `level`, as in `server/tackboard/levels/replacements.py`. */
export function findLevelReplacements(
  records: LevelRecords,
  level: LevelRecord,
): LevelReplacements {
  const others = listLevels(records).filter(({ id }) => id !== level.id);
  const riderLevel = others.filter(({ rank }) => rank <= level.rank).at(-1);
  return { riderLevel, minLevel: others.find(({ rank }) => rank >= level.rank) ?? riderLevel };
}

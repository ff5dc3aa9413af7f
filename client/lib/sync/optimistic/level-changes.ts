// The local effect of the mutations that change levels.
import { findLevelReplacements } from "@/lib/booking-rules/levels";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import {
  type MutationContext,
  removeRecord,
  REQUIRED,
  saveRecord,
  updateRecords,
} from "@/lib/sync/optimistic/list-edits";
import type { AssignRiderLevelPayload, SaveLevelPayload } from "@/types/api.generated";

interface MinLevelField {
  minLevelId: string | null;
}

export function saveLevel(
  { records, metadata }: MutationContext,
  payload: SaveLevelPayload,
): Partial<BarnRecords> {
  const defaults = { ...metadata, name: REQUIRED, rank: REQUIRED };
  return { levels: saveRecord(records.levels, "id", payload, defaults) };
}

export function deleteLevel({ records }: MutationContext, levelId: string): Partial<BarnRecords> {
  const level = findById(records.levels, levelId);
  if (!level) return {};
  const { riderLevel, minLevel } = findLevelReplacements(records, level);
  const replaceMinLevel = ({ minLevelId }: MinLevelField): MinLevelField | false =>
    minLevelId === levelId && { minLevelId: minLevel?.id ?? null };
  return {
    levels: removeRecord(records.levels, levelId),
    riderLevels: updateRecords(
      records.riderLevels,
      (other) => other.levelId === levelId && { levelId: riderLevel?.id ?? null },
    ),
    groupClasses: updateRecords(records.groupClasses, replaceMinLevel),
    horses: updateRecords(records.horses, replaceMinLevel),
    series: updateRecords(records.series, replaceMinLevel),
  };
}

export function assignRiderLevel(
  { records, metadata }: MutationContext,
  payload: AssignRiderLevelPayload,
): Partial<BarnRecords> {
  const defaults = { ...metadata, ...payload };
  return { riderLevels: saveRecord(records.riderLevels, "clientProfileId", payload, defaults) };
}

import { z } from "zod";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/lib/core/field-schemas";
import type { BarnRecords } from "@/lib/core/records";
import { buildEditDrafts, type EditBase } from "@/lib/sync/optimistic/field-edits";
import type { HorseRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

export const DEFAULT_MAX_LESSONS_PER_DAY = 3;

export const HORSE_SCHEMA = z
  .object({
    name: buildRequiredTextSchema(FIELD_LIMITS.SaveHorsePayload.name, "Enter the horse’s name."),
    notes: buildOptionalTextSchema(FIELD_LIMITS.SaveHorsePayload.notes),
    isOwnedByBarn: z.boolean(),
    /** The owner unless `isOwnedByBarn`; empty until one is picked. */
    memberProfileId: z.string(),
    maxLessonsPerDay: z.number().nullable(),
    minLevelId: z.string().nullable(),
    assignedTrainerId: z.string().nullable(),
  })
  .refine(({ isOwnedByBarn, memberProfileId }) => isOwnedByBarn || memberProfileId !== "", {
    path: ["memberProfileId"],
    message: "Choose the horse’s owner.",
  });

export type HorseValues = z.infer<typeof HORSE_SCHEMA>;

/** A stored horse, or a new one that has only its id and first owner. */
export type InitialHorse = Pick<HorseRecord, "id" | "ownerProfileId"> & Partial<HorseRecord>;

export function buildHorseValues(records: BarnRecords, horse: InitialHorse): HorseValues {
  const {
    name = "",
    notes = "",
    maxLessonsPerDay = DEFAULT_MAX_LESSONS_PER_DAY,
    minLevelId = null,
    assignedTrainerId = null,
  } = horse;
  const isOwnedByBarn = horse.ownerProfileId === records.barn.ownerProfileId;
  const memberProfileId = isOwnedByBarn ? "" : horse.ownerProfileId;
  return {
    name,
    notes,
    isOwnedByBarn,
    memberProfileId,
    maxLessonsPerDay,
    minLevelId,
    assignedTrainerId,
  };
}

/** Builds a mutation only for what differs from `horse`, so that it overwrites no one else's edit. */
export function buildHorseDrafts(
  records: BarnRecords,
  horse: InitialHorse,
  values: HorseValues,
  base: EditBase,
): MutationDraft[] {
  const { name, notes, isOwnedByBarn, memberProfileId, assignedTrainerId } = values;
  const ownerProfileId = isOwnedByBarn ? records.barn.ownerProfileId : memberProfileId;
  if (!ownerProfileId) throw new Error(`horse ${horse.id} must have an ownerProfileId`);
  const maxLessonsPerDay = isOwnedByBarn ? values.maxLessonsPerDay : null;
  const minLevelId = isOwnedByBarn ? values.minLevelId : null;
  const payload = { id: horse.id, name, notes, ownerProfileId, maxLessonsPerDay, minLevelId };

  const drafts = buildEditDrafts<MutationDraft>(base, { type: "saveHorse", payload });
  if (assignedTrainerId !== (horse.assignedTrainerId ?? null)) {
    drafts.push({
      type: "assignHorseTrainer",
      payload: { horseId: horse.id, trainerProfileId: assignedTrainerId },
      baseRevision: base.revision,
    });
  }
  return drafts;
}

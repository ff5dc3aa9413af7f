// An editor's unsaved changes, as at most one draft mutation for each record.
import { findById, findByTrainerId } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import type { MutationDraft } from "@/types/mutations";

type SettingName = "BarnHours" | "TrainerDefaults" | "TrainerHours" | "HorseLimit";
type DatedRecordName = "HoursException" | "HorseLimitOverride" | "VenueBlock";

export type EditorDraft = Extract<
  MutationDraft,
  { type: `save${SettingName | DatedRecordName}` | `delete${DatedRecordName}` }
>;

interface DraftTarget {
  /** Equal for all drafts that change the same record. */
  key: string;
  storedRecord: object | null | undefined;
}

const RANGE_FIELDS = ["weekday", "start", "end"];

/** Replaces the earlier draft for the same record, leaving none if `draft` changes nothing. */
export function mergeDraft(
  records: BarnRecords,
  drafts: EditorDraft[],
  draft: EditorDraft,
): EditorDraft[] {
  const { key, storedRecord } = getDraftTarget(records, draft);
  const otherDrafts = drafts.filter((other) => getDraftTarget(records, other).key !== key);
  const isRedundant = draft.type.startsWith("delete")
    ? !storedRecord
    : matchesPayload(storedRecord, draft);
  return isRedundant ? otherDrafts : [...otherDrafts, draft];
}

function matchesPayload(record: DraftTarget["storedRecord"], { payload }: EditorDraft): boolean {
  // A field list makes JSON.stringify skip the other fields and use one order for both values.
  const fields = [...Object.keys(payload), ...RANGE_FIELDS];
  return JSON.stringify(record, fields) === JSON.stringify(payload, fields);
}

function getDraftTarget(records: BarnRecords, { type, payload }: EditorDraft): DraftTarget {
  switch (type) {
    case "saveBarnHours":
      return { key: type, storedRecord: records.barnHours };
    case "saveTrainerDefaults":
      return { key: type, storedRecord: records.trainerDefaults };
    case "saveTrainerHours":
      return {
        key: `${type}:${payload.trainerProfileId}`,
        storedRecord: findByTrainerId(records.trainerHours, payload.trainerProfileId),
      };
    case "saveHorseLimit":
      return {
        key: `${type}:${payload.trainerProfileId}`,
        storedRecord: findByTrainerId(records.horseLimits, payload.trainerProfileId),
      };
    case "saveHoursException":
      return getTargetById(records.hoursExceptions, payload.id);
    case "deleteHoursException":
      return getTargetById(records.hoursExceptions, payload.hoursExceptionId);
    case "saveHorseLimitOverride":
      return getTargetById(records.horseLimitOverrides, payload.id);
    case "deleteHorseLimitOverride":
      return getTargetById(records.horseLimitOverrides, payload.horseLimitOverrideId);
    case "saveVenueBlock":
      return getTargetById(records.venueBlocks, payload.id);
    case "deleteVenueBlock":
      return getTargetById(records.venueBlocks, payload.venueBlockId);
  }
}

function getTargetById(storedRecords: { id: string }[], id: string): DraftTarget {
  return { key: id, storedRecord: findById(storedRecords, id) };
}

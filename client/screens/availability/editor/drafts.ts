// An editor's unsaved changes, as at most one draft mutation for each record.
import { getBookingPolicy } from "@/lib/booking-rules/client-limits";
import { findById, findByTrainerId } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import {
  buildEditDrafts,
  type EditBase,
  type FieldValues,
} from "@/lib/sync/optimistic/field-edits";
import type { MutationDraft } from "@/types/mutations";

type SettingName =
  "BarnHours" | "BookingPolicy" | "TrainerDefaults" | "TrainerHours" | "HorseLimit";
type DatedRecordName = "HoursException" | "HorseLimitOverride" | "VenueBlock";

export type EditorDraft = Extract<
  MutationDraft,
  { type: `save${SettingName | DatedRecordName}` | `delete${DatedRecordName}` }
>;

interface DraftTarget {
  /** Equal for all drafts that change the same record. */
  key: string;
  storedRecord: FieldValues | null | undefined;
}

/**
 * Replaces the earlier draft for the same record with the fields of `draft` that the user changed,
 * leaving none if there are none. `openedEntry` is what the sheet that made `draft` started from.
 */
export function mergeDraft(
  records: BarnRecords,
  drafts: EditorDraft[],
  draft: EditorDraft,
  { record: openedEntry = {}, revision }: EditBase,
): EditorDraft[] {
  const { key, storedRecord } = getDraftTarget(records, draft);
  const earlierDraft = drafts.find((other) => getDraftTarget(records, other).key === key);
  const otherDrafts = drafts.filter((other) => other !== earlierDraft);
  if (draft.type.startsWith("delete")) return storedRecord ? [...otherDrafts, draft] : otherDrafts;

  // An open sheet does not follow other phones' changes, so its values are compared with the ones
  // that it opened with, except those that came from the earlier draft.
  const stagedFields = Object.keys(earlierDraft?.payload ?? {});
  const openedValues = Object.entries(openedEntry).filter(
    ([field]) => !stagedFields.includes(field),
  );
  const record = storedRecord
    ? { ...storedRecord, ...Object.fromEntries(openedValues) }
    : undefined;
  return [...otherDrafts, ...buildEditDrafts({ record, revision }, draft)];
}

function getDraftTarget(records: BarnRecords, { type, payload }: EditorDraft): DraftTarget {
  switch (type) {
    case "saveBarnHours":
      return { key: type, storedRecord: records.barnHours };
    case "saveBookingPolicy":
      return { key: type, storedRecord: getBookingPolicy(records) };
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

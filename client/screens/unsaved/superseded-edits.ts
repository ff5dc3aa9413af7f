// The parts of a mutation that a later edit superseded.
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import { type FieldValues, selectUnits } from "@/lib/sync/optimistic/field-edits";
import type { SupersededFields } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

/** Ids are unique across all collections. */
export function findRecord(records: BarnRecords, recordId: string): FieldValues | undefined {
  const allRecords: (FieldValues | null)[] = Object.values(records).flat();
  return allRecords.find((record) => record?.id === recordId) ?? undefined;
}

/** Returns the values that `draft` has for one record, under the record's field names. */
export function findDraftValues(
  records: BarnRecords,
  draft: MutationDraft,
  recordId: string,
): FieldValues | undefined {
  const { type, payload } = draft;
  if (type === "moveBookings") return payload.moves.find((move) => move.bookingId === recordId);
  if (type === "updateGroupClasses") return findById(payload.groupClasses, recordId);
  if (type === "assignHorseTrainer") return { assignedTrainerId: payload.trainerProfileId };
  if (type === "updateSeries") return findRecord(previewDrafts(records, [draft]), recordId);
  if (type === "saveBarn") return previewDrafts(records, [draft]).barn;
  return payload;
}

/** Reduces `draft` to its superseded fields, so that sending it again replaces nothing else. */
export function selectSupersededFields(
  draft: MutationDraft,
  supersededFields: SupersededFields[],
): MutationDraft {
  function selectEdit<Edit extends FieldValues>(edit: Edit, id: string): Edit[] {
    const units = supersededFields.filter(({ recordId }) => recordId === id);
    return units.length > 0 ? [selectUnits(edit, units)] : [];
  }

  const { type, payload } = draft;
  if (type === "moveBookings") {
    const moves = payload.moves.flatMap((move) => selectEdit(move, move.bookingId));
    return { type, payload: { ...payload, moves } };
  }
  if (type === "updateGroupClasses") {
    const groupClasses = payload.groupClasses.flatMap((edit) => selectEdit(edit, edit.id));
    return { type, payload: { ...payload, groupClasses } };
  }
  if (type === "reassignBookings") {
    const isSuperseded = (id: string): boolean =>
      supersededFields.some(({ recordId }) => recordId === id);
    const bookingIds = payload.bookingIds.filter(isSuperseded);
    const groupClassIds = payload.groupClassIds?.filter(isSuperseded);
    return { type, payload: { ...payload, bookingIds, groupClassIds } };
  }
  if (type === "assignBookingHorse") {
    const bookingIds = supersededFields.map(({ recordId }) => recordId);
    return { type, payload: { ...payload, bookingIds } };
  }
  if (type === "updateSeries") {
    const { occurrenceId, excludedIds } = payload;
    return {
      type,
      payload: { ...selectUnits(payload, supersededFields), occurrenceId, excludedIds },
    };
  }
  // An override that lost to another one for its date was never created.
  if (type === "saveHorseLimitOverride" && selectEdit(payload, payload.id).length === 0)
    return draft;
  return selectPayloadUnits(draft, supersededFields);
}

function selectPayloadUnits<Draft extends MutationDraft>(
  draft: Draft,
  units: SupersededFields[],
): Draft {
  return { ...draft, payload: selectUnits(draft.payload, units) };
}

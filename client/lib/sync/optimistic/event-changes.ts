import type { BarnRecords } from "@/lib/core/records";
import {
  type MutationContext,
  removeRecord,
  REQUIRED,
  saveRecord,
} from "@/lib/sync/optimistic/list-edits";
import type { SaveBarnEventPayload, SaveEventSignUpPayload } from "@/types/api.generated";

export function saveBarnEvent(
  { records, metadata }: MutationContext,
  { shouldNotify, ...edit }: SaveBarnEventPayload,
): Partial<BarnRecords> {
  const changes = { ...edit, ...(shouldNotify && { isAnnounced: true }) };
  return {
    barnEvents: saveRecord(records.barnEvents, "id", changes, {
      ...metadata,
      title: REQUIRED,
      startDate: REQUIRED,
      endDate: REQUIRED,
      audience: REQUIRED,
      start: null,
      end: null,
      note: "",
      horseIds: [],
      hasSignUp: false,
      isAnnounced: false,
    }),
  };
}

export function deleteBarnEvent({ records }: MutationContext, id: string): Partial<BarnRecords> {
  return {
    barnEvents: removeRecord(records.barnEvents, id),
    eventSignUps: records.eventSignUps.filter(({ barnEventId }) => barnEventId !== id),
  };
}

export function saveEventSignUp(
  { records, metadata }: MutationContext,
  payload: SaveEventSignUpPayload,
): Partial<BarnRecords> {
  const storedSignUp = records.eventSignUps.find(
    ({ barnEventId, profileId }) =>
      barnEventId === payload.barnEventId && profileId === payload.profileId,
  );
  const edit = { ...payload, id: storedSignUp?.id ?? metadata.id };
  const defaults = { ...metadata, ...edit, isGoing: REQUIRED };
  return { eventSignUps: saveRecord(records.eventSignUps, "id", edit, defaults) };
}

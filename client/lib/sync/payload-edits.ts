// Reads and rewrites the payloads of the mutation types that can be folded.
import { getPatternDate } from "@/lib/bookings/series/series-pattern";
import { sortByKey } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { updateRecords } from "@/lib/sync/optimistic/list-edits";
import type { NewBooking, NewGroupClass, UpdateSeriesPayload } from "@/types/api.generated";
import type { Mutation } from "@/types/mutations";

/** The fields that one mutation changes on one booking or class. */
interface ScheduleEdit {
  id: string;
  changes: object;
}

/** The editable fields that a creation also takes. */
const CREATION_FIELDS: string[] = [
  "trainerProfileId",
  "date",
  "originalDate",
  "start",
  "end",
  "venueId",
  "offSiteText",
  "categoryId",
  "horseId",
  "note",
  "title",
  "capacity",
] satisfies (keyof NewBooking | keyof NewGroupClass)[];

/** The collection of each mutation type whose `payload.id` can name a new record. */
const SAVED_COLLECTIONS = {
  joinWaitlist: "waitlistEntries",
  saveBarnEvent: "barnEvents",
  saveHorse: "horses",
  saveHorseLimitOverride: "horseLimitOverrides",
  saveHorseRestPeriod: "horseRestPeriods",
  saveHoursException: "hoursExceptions",
  savePackage: "packages",
  saveTuition: "tuitions",
  saveVenue: "venues",
  saveVenueBlock: "venueBlocks",
} as const;

type SaveType = keyof typeof SAVED_COLLECTIONS;

interface SavedRecord {
  collection: (typeof SAVED_COLLECTIONS)[SaveType];
  id: string;
}

function isRecordSave(mutation: Mutation): mutation is Extract<Mutation, { type: SaveType }> {
  return mutation.type in SAVED_COLLECTIONS;
}

export function findSavedRecord(mutation: Mutation): SavedRecord | undefined {
  if (!isRecordSave(mutation)) return undefined;
  return { collection: SAVED_COLLECTIONS[mutation.type], id: mutation.payload.id };
}

export function findDeletedId({ type, payload }: Mutation): string | undefined {
  if (type === "leaveWaitlist") return payload.waitlistEntryId;
  if (type === "deleteBarnEvent") return payload.barnEventId;
  if (type === "deleteHorse") return payload.horseId;
  if (type === "deleteHorseLimitOverride") return payload.horseLimitOverrideId;
  if (type === "deleteHorseRestPeriod") return payload.horseRestPeriodId;
  if (type === "deleteHoursException") return payload.hoursExceptionId;
  if (type === "deletePackage") return payload.packageId;
  if (type === "deleteTuition") return payload.tuitionId;
  if (type === "deleteVenue") return payload.venueId;
  if (type === "deleteVenueBlock") return payload.venueBlockId;
  return undefined;
}

export function listScheduleEdits({ type, payload }: Mutation): ScheduleEdit[] {
  const buildBookingEdit = ({ bookingId, ...changes }: { bookingId: string }): ScheduleEdit => ({
    id: bookingId,
    changes,
  });
  if (type === "moveBookings") return payload.moves.map(buildBookingEdit);
  if (type === "updateBookingNote" || type === "setAttendance" || type === "setTrainingOutcome")
    return [buildBookingEdit(payload)];
  if (type === "assignBookingHorse") {
    const { bookingIds, ...changes } = payload;
    return bookingIds.map((id) => ({ id, changes }));
  }
  if (type === "updateGroupClasses")
    return payload.groupClasses.map(({ id, ...changes }) => ({ id, changes }));
  return [];
}

/** Expands an edit that covers every occurrence of its series; `editedRecords` include it. */
export function listSeriesEdits(
  { id, occurrenceId, excludedIds = [], ...fields }: UpdateSeriesPayload,
  editedRecords: BarnRecords,
): ScheduleEdit[] {
  // The server would take the weekday of an excluded occurrence into the new series' pattern.
  if (excludedIds.length > 0) return [];
  const occurrences = [...editedRecords.bookings, ...editedRecords.groupClasses].filter(
    ({ seriesId }) => seriesId === id,
  );
  if (sortByKey(occurrences, getPatternDate)[0]?.id !== occurrenceId) return [];
  return occurrences.map((occurrence) => ({
    id: occurrence.id,
    changes: Object.fromEntries(
      Object.entries(occurrence).filter(([field]) => field in fields || field === "originalDate"),
    ),
  }));
}

export function isOpenEndedCreation({ type, payload }: Mutation): boolean {
  if (type === "createBookings") return payload.bookings.some((item) => item.isOpenEnded);
  return type === "createGroupClasses" && payload.groupClasses.some((item) => item.isOpenEnded);
}

export function canApplyToCreation({ changes }: ScheduleEdit): boolean {
  return Object.keys(changes).every((field) => CREATION_FIELDS.includes(field));
}

export function mergeIntoPayload<T extends Mutation>(
  mutation: T,
  fields: Partial<T["payload"]>,
): T {
  return { ...mutation, payload: { ...mutation.payload, ...fields } };
}

export function applyEditsToCreation(creation: Mutation, edits: ScheduleEdit[]): Mutation {
  const changesById = new Map(edits.map(({ id, changes }) => [id, changes]));
  return rewriteCreatedRecords(creation, (records) => {
    // An edited occurrence keeps its date in the pattern, and goes last, as the first is the template.
    const editedOccurrences = records.filter(({ id, seriesId }) => seriesId && changesById.has(id));
    const orderedRecords = [
      ...records.filter((record) => !editedOccurrences.includes(record)),
      ...editedOccurrences.map((record) => ({ ...record, originalDate: getPatternDate(record) })),
    ];
    return updateRecords(orderedRecords, ({ id }) => changesById.get(id));
  });
}

/** Also omits the seats of an omitted class. */
export function omitFromCreation(
  creation: Mutation,
  ids: Set<string | null | undefined>,
): Mutation {
  return rewriteCreatedRecords(creation, (records) =>
    records.filter(({ id, groupClassId }) => !ids.has(id) && !ids.has(groupClassId)),
  );
}

function rewriteCreatedRecords(
  creation: Mutation,
  rewriteRecords: <T extends Pick<NewBooking, "id" | "groupClassId" | "seriesId" | "date">>(
    records: T[],
  ) => T[],
): Mutation {
  if (creation.type === "createBookings") {
    return mergeIntoPayload(creation, { bookings: rewriteRecords(creation.payload.bookings) });
  }
  if (creation.type !== "createGroupClasses") return creation;
  const { groupClasses, seats = [] } = creation.payload;
  return mergeIntoPayload(creation, {
    groupClasses: rewriteRecords(groupClasses),
    seats: rewriteRecords(seats),
  });
}

import type { BarnRecords } from "@/lib/core/records";
import { updateRecords } from "@/lib/sync/optimistic/list-edits";
import type { MutationResult } from "@/types/api.generated";
import type { Mutation, MutationDraft } from "@/types/mutations";

/** The server's result for a mutation, and the barn revision that holds its effects. */
export interface MutationOutcome extends MutationResult {
  revision: number;
}

export interface MutationDescription {
  title: string;
  subtitle?: string;
}

export interface QueueItem {
  mutation: Mutation;
  /** Null until the server has answered. */
  outcome: MutationOutcome | null;
  /** Stored before the first request, because from then on the server may have the mutation. */
  isAttempted: boolean;
  /** The number of requests with this mutation that got status 500. */
  serverErrorCount: number;
  description?: MutationDescription;
}

export interface QueuedMutation extends QueueItem {
  /** Written when the mutation is queued, since the records that it names can leave the phone. */
  description: MutationDescription;
}

export interface FailedMutation extends QueuedMutation {
  outcome: MutationOutcome;
}

export function buildQueueItem(mutation: Mutation): QueueItem {
  return { mutation, outcome: null, isAttempted: false, serverErrorCount: 0 };
}

export function buildRejection({ id }: Mutation, code: MutationOutcome["code"]): MutationOutcome {
  return { id, status: "rejected", code, conflicts: [], revision: 0 };
}

/** True if the server stored the mutation's effects, or some of them. */
export function isAccepted(outcome: MutationOutcome | null): boolean {
  return (
    outcome?.status === "applied" ||
    outcome?.status === "conflict" ||
    Boolean(outcome?.supersededFields)
  );
}

/** An edit has not failed if the later one that superseded it has the same values. */
function isFailure({ status, supersededFields }: MutationOutcome): boolean {
  return status !== "applied" && supersededFields?.length !== 0;
}

/** Returns what remains of `queue` after a pull has reached `revision`. */
export function pruneQueue(queue: QueuedMutation[], revision: number): QueuedMutation[] {
  if (revision > 0) {
    return queue.filter(
      ({ outcome }) => !outcome || isFailure(outcome) || outcome.revision > revision,
    );
  }
  // Revision 0 means that the profile is not a member: it pulls no effects and can push nothing.
  return queue
    .filter(({ outcome }) => !isAccepted(outcome))
    .map((item) => ({
      ...item,
      outcome: item.outcome ?? buildRejection(item.mutation, "forbidden"),
    }));
}

/** Gives an outcome to each creation whose response was lost but whose records a pull brought. */
export function resolveStoredCreations(
  queue: QueuedMutation[],
  { bookings, busyBookings, groupClasses }: BarnRecords,
): QueuedMutation[] {
  return updateRecords(queue, ({ mutation, outcome, isAttempted }) => {
    if (!isAttempted || isAccepted(outcome) || !isScheduleCreation(mutation)) return false;
    const ids = new Set(listScheduleIds(mutation));
    const storedRecords = [...bookings, ...busyBookings, ...groupClasses].filter(({ id }) =>
      ids.has(id),
    );
    // A creation is stored whole, so one of its records is proof of all.
    if (storedRecords.length === 0) return false;
    const conflicts = storedRecords.flatMap((record) =>
      "conflictCode" in record && record.conflictCode
        ? [{ bookingId: record.id, code: record.conflictCode }]
        : [],
    );
    const status = conflicts.length > 0 ? "conflict" : "applied";
    return { outcome: { id: mutation.id, status, code: null, conflicts, revision: 0 } };
  });
}

/** Omits the mutations that a removed profile's pull reports in `storedIds`. */
export function omitStoredMutations(
  queue: QueuedMutation[],
  storedIds: string[],
): QueuedMutation[] {
  return queue.filter(({ mutation }) => {
    const createdIds = isScheduleCreation(mutation) ? listScheduleIds(mutation) : [];
    return ![mutation.id, ...createdIds].some((id) => storedIds.includes(id));
  });
}

export function isScheduleCreation({ type }: MutationDraft): boolean {
  return type === "createBookings" || type === "createGroupClasses";
}

export function listUnsentMutations(queue: QueuedMutation[]): Mutation[] {
  return queue.filter(({ outcome }) => outcome === null).map(({ mutation }) => mutation);
}

/** Lists the mutations that stay in the queue until the user dismisses them. */
export function listFailedMutations(queue: QueuedMutation[]): FailedMutation[] {
  return queue.filter(
    (item): item is FailedMutation => item.outcome !== null && isFailure(item.outcome),
  );
}

/** Lists the ids of the bookings, classes and waitlist entries that `mutation` names. */
export function listScheduleIds({ type, payload }: MutationDraft): string[] {
  switch (type) {
    case "createBookings":
      return payload.bookings.map(({ id }) => id);
    case "moveBookings":
      return payload.moves.map(({ bookingId }) => bookingId);
    case "cancelBookings":
    case "keepScheduleProblems":
    case "reassignBookings":
      return [...payload.bookingIds, ...(payload.groupClassIds ?? [])];
    case "assignBookingHorse":
      return payload.bookingIds;
    case "updateBookingNote":
    case "setAttendance":
    case "setTrainingOutcome":
    case "waiveBooking":
      return [payload.bookingId];
    case "createGroupClasses":
      return [...payload.groupClasses, ...(payload.seats ?? [])].map(({ id }) => id);
    case "updateGroupClasses":
      return payload.groupClasses.map(({ id }) => id);
    case "updateSeries":
      return [payload.occurrenceId];
    case "joinWaitlist":
      return [payload.id];
    case "assignClientTrainer":
    case "assignHorseTrainer":
    case "assignRiderLevel":
    case "deleteBarnEvent":
    case "deleteHorse":
    case "deleteHorseLimitOverride":
    case "deleteHorseRestPeriod":
    case "deleteHoursException":
    case "deleteLevel":
    case "deletePackage":
    case "deleteTuition":
    case "deleteVenue":
    case "deleteVenueBlock":
    case "leaveWaitlist":
    case "saveBarn":
    case "saveBarnEvent":
    case "saveBarnHours":
    case "saveBookingPolicy":
    case "saveContactDetails":
    case "saveEventSignUp":
    case "saveHorse":
    case "saveHorseLimit":
    case "saveHorseLimitOverride":
    case "saveHorseRestPeriod":
    case "saveHoursException":
    case "saveLevel":
    case "savePackage":
    case "saveProfile":
    case "saveTrainerDefaults":
    case "saveTrainerHours":
    case "saveTuition":
    case "saveVenue":
    case "saveVenueBlock":
      return [];
  }
}

// Folds a change into the queued mutation that it amends, so that the server sees only the result.
// An attempted mutation is never rewritten, because the server may already have stored it.
import { listInvalidIds } from "@/lib/bookings/stored-conflicts";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { isMissed } from "@/lib/credits/allocation";
import { isUsingPackages } from "@/lib/credits/balances";
import {
  applyEditsToCreation,
  canApplyToCreation,
  findDeletedId,
  findSavedRecord,
  isOpenEndedCreation,
  listScheduleEdits,
  listSeriesEdits,
  mergeIntoPayload,
  omitFromCreation,
} from "@/lib/sync/payload-edits";
import {
  buildQueueItem,
  isScheduleCreation,
  listScheduleIds,
  type QueueItem,
} from "@/lib/sync/queue";
import type { Mutation } from "@/types/mutations";

/** Returns the confirmed records with `queue` applied. */
type PreviewQueue = (queue: QueueItem[]) => BarnRecords;

/** Returns `queue` with `item` folded in or appended. A rewritten item has no description. */
export function foldIntoQueue(
  queue: QueueItem[],
  item: QueueItem,
  previewQueue: PreviewQueue,
): QueueItem[] {
  const { mutation } = item;
  return (
    foldCancellation(queue, mutation, previewQueue) ??
    foldScheduleEdit(queue, mutation, previewQueue) ??
    foldRecordChange(queue, mutation, previewQueue) ?? [
      ...omitOverwrittenEdit(queue, mutation),
      item,
    ]
  );
}

/** Removes unattempted bookings and classes from their creations; the others are still cancelled. */
function foldCancellation(
  queue: QueueItem[],
  mutation: Mutation,
  previewQueue: PreviewQueue,
): QueueItem[] | undefined {
  if (mutation.type !== "cancelBookings") return undefined;
  // Only the server can decide a conditional cancellation, and a late one must be stored.
  if (mutation.payload.onlyIfInvalid || mutation.payload.isLate) return undefined;
  const cancelledIds = new Set(listScheduleIds(mutation));
  const creations = queue.filter(
    (item) =>
      isUnattemptedCreation(item) && namesAnyId(item, cancelledIds) && !hasDependents(queue, item),
  );
  if (creations.length === 0) return undefined;
  // The server would book an omitted last date of an open-ended series, and never learn of its end.
  if (creations.some((item) => isOpenEndedCreation(item.mutation))) return undefined;
  if (mayEarnMakeUp(previewQueue([...queue, buildQueueItem(mutation)]), cancelledIds))
    return undefined;

  const foldedQueue = queue.flatMap((item) => {
    if (!creations.includes(item)) return [item];
    return buildItemsUnlessEmpty(omitFromCreation(item.mutation, cancelledIds));
  });
  const createdIds = new Set(creations.flatMap((item) => listScheduleIds(item.mutation)));
  const { bookingIds, groupClassIds = [] } = mutation.payload;
  const remainder = mergeIntoPayload(mutation, {
    bookingIds: bookingIds.filter((id) => !createdIds.has(id)),
    groupClassIds: groupClassIds.filter((id) => !createdIds.has(id)),
  });
  return [...foldedQueue, ...buildItemsUnlessEmpty(remainder)];
}

/** A make-up exists only while its cancelled booking does. A trainer's phone has no tuitions. */
function mayEarnMakeUp(records: BarnRecords, cancelledIds: Set<string | null>): boolean {
  const cancelledBookings = records.bookings.filter(
    ({ id, groupClassId }) => cancelledIds.has(id) || cancelledIds.has(groupClassId),
  );
  return (
    isUsingPackages(records) &&
    cancelledBookings.some((booking) => booking.seriesId !== null && isMissed(booking))
  );
}

/** An edit of several bookings or classes is atomic, so it folds only if all are unattempted. */
function foldScheduleEdit(
  queue: QueueItem[],
  mutation: Mutation,
  previewQueue: PreviewQueue,
): QueueItem[] | undefined {
  // A queued edit of a series changes occurrences that it does not name, and must stay earlier.
  if (queue.some((item) => item.mutation.type === "updateSeries")) return undefined;
  const isEditOfNewSeries =
    mutation.type === "updateSeries" && !findById(previewQueue([]).series, mutation.payload.id);
  const edits = isEditOfNewSeries
    ? listSeriesEdits(mutation.payload, previewQueue([...queue, buildQueueItem(mutation)]))
    : listScheduleEdits(mutation);
  if (edits.length === 0 || !edits.every(canApplyToCreation)) return undefined;
  const editedIds = new Set(edits.map(({ id }) => id));
  const creations = queue.filter((item) => namesAnyId(item, editedIds));
  const createdIds = new Set(creations.flatMap((item) => listScheduleIds(item.mutation)));
  if (!creations.every(isUnattemptedCreation) || edits.some(({ id }) => !createdIds.has(id))) {
    return undefined;
  }

  const foldedQueue = queue.map((item) =>
    creations.includes(item) ? buildQueueItem(applyEditsToCreation(item.mutation, edits)) : item,
  );
  const foldedItems = foldedQueue.filter((item, index) => item !== queue[index]);
  const passesRules = (candidate: QueueItem[]): boolean =>
    foldedItems.every((item) => {
      const records = previewQueue(candidate.slice(0, candidate.indexOf(item) + 1));
      return listInvalidIds(records, listScheduleIds(item.mutation)).length === 0;
    });
  if (passesRules(foldedQueue)) return foldedQueue;

  // The edit needs a later mutation, such as a cancellation that frees the new time.
  if (creations.some((item) => hasDependents(queue, item))) return undefined;
  const reorderedQueue = [...queue.filter((item) => !creations.includes(item)), ...foldedItems];
  return passesRules(reorderedQueue) ? reorderedQueue : undefined;
}

/** Folds the edit or deletion of a horse, venue, waitlist entry or the like into its creation. */
function foldRecordChange(
  queue: QueueItem[],
  mutation: Mutation,
  previewQueue: PreviewQueue,
): QueueItem[] | undefined {
  const deletedId = findDeletedId(mutation);
  const recordId = deletedId ?? findSavedRecord(mutation)?.id;
  if (!recordId) return undefined;
  const index = queue.findIndex((item) => findSavedRecord(item.mutation)?.id === recordId);
  const creation = queue[index];
  const record = creation && findSavedRecord(creation.mutation);
  if (!record || creation.isAttempted) return undefined;

  const earlierItems = queue.slice(0, index);
  const laterItems = queue.slice(index + 1);
  // A booking can depend on hours or a limit without naming their record.
  const mayHaveEnabledBooking =
    (record.collection === "hoursExceptions" || record.collection === "horseLimitOverrides") &&
    laterItems.some((item) => listScheduleIds(item.mutation).length > 0);
  const hasDecidedCancellation = laterItems.some(
    ({ mutation: { type, payload } }) => type === "cancelBookings" && payload.onlyIfInvalid,
  );
  if (mayHaveEnabledBooking || hasDecidedCancellation || referencesAnyId(laterItems, [recordId]))
    return undefined;
  if (findById<{ id: string }>(previewQueue(earlierItems)[record.collection], recordId))
    return undefined;

  if (deletedId) return [...earlierItems, ...laterItems];
  return [
    ...earlierItems,
    buildQueueItem(mergeIntoPayload(creation.mutation, mutation.payload)),
    ...laterItems,
  ];
}

/** Drops the last item if it is an unattempted edit whose every field `mutation` sets again. */
function omitOverwrittenEdit(queue: QueueItem[], mutation: Mutation): QueueItem[] {
  const lastItem = queue.at(-1);
  if (!lastItem || lastItem.isAttempted) return queue;
  const changesById = new Map(listScheduleEdits(mutation).map(({ id, changes }) => [id, changes]));
  const earlierEdits = listScheduleEdits(lastItem.mutation);
  const isOverwritten = earlierEdits.every(({ id, changes }) =>
    Object.keys(changes).every((field) => field in (changesById.get(id) ?? {})),
  );
  return earlierEdits.length > 0 && isOverwritten ? queue.slice(0, -1) : queue;
}

function isUnattemptedCreation({ mutation, isAttempted }: QueueItem): boolean {
  return !isAttempted && isScheduleCreation(mutation);
}

function namesAnyId({ mutation }: QueueItem, ids: Set<string>): boolean {
  return listScheduleIds(mutation).some((id) => ids.has(id));
}

function hasDependents(queue: QueueItem[], creation: QueueItem): boolean {
  return referencesAnyId(
    queue.slice(queue.indexOf(creation) + 1),
    listScheduleIds(creation.mutation),
  );
}

/** Searches whole payloads, so that it covers every field of every mutation type. */
function referencesAnyId(items: QueueItem[], ids: string[]): boolean {
  const json = JSON.stringify(items.map(({ mutation }) => mutation.payload));
  return ids.some((id) => json.includes(JSON.stringify(id)));
}

function buildItemsUnlessEmpty(mutation: Mutation): QueueItem[] {
  return listScheduleIds(mutation).length > 0 ? [buildQueueItem(mutation)] : [];
}

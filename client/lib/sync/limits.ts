// Keeps mutations and push requests within the server's limits.
import { chunk } from "es-toolkit/array/chunk";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import type { Mutation, MutationDraft } from "@/types/mutations";

const MAX_BOOKING_COUNT = FIELD_LIMITS.CreateBookingsPayload.bookings.maxItems;
const MAX_MUTATION_COUNT = FIELD_LIMITS.PushRequest.mutations.maxItems;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so this stays under the 1 MB body limit.
const MAX_BATCH_LENGTH = 300_000;

/** Splits the kinds of mutation that a user's single action can take past `MAX_BOOKING_COUNT`. */
export function splitOversizedDraft(draft: MutationDraft): MutationDraft[] {
  const { type, payload } = draft;
  switch (type) {
    case "createBookings":
      return chunk(payload.bookings, MAX_BOOKING_COUNT).map((bookings) => ({
        type,
        payload: { bookings },
      }));
    case "createGroupClasses": {
      const { groupClasses, seats = [] } = payload;
      return [
        { type, payload: { groupClasses, seats: seats.slice(0, MAX_BOOKING_COUNT) } },
        ...splitOversizedDraft({
          type: "createBookings",
          payload: { bookings: seats.slice(MAX_BOOKING_COUNT) },
        }),
      ];
    }
    case "cancelBookings":
      return splitIdLists(payload).map((part) => ({ type, payload: part }));
    case "reassignBookings":
      return splitIdLists(payload).map((part) => ({ type, payload: part }));
    case "keepScheduleProblems":
      return splitIdLists(payload).map((part) => ({ type, payload: part }));
    default:
      return [draft];
  }
}

function splitIdLists<Payload extends { bookingIds: string[]; groupClassIds?: string[] }>(
  payload: Payload,
): Payload[] {
  const bookingChunks = chunk(payload.bookingIds, MAX_BOOKING_COUNT);
  const classChunks = chunk(payload.groupClassIds ?? [], MAX_BOOKING_COUNT);
  const chunkCount = Math.max(bookingChunks.length, classChunks.length);
  if (chunkCount <= 1) return [payload];
  return Array.from({ length: chunkCount }, (_, index) => ({
    ...payload,
    bookingIds: bookingChunks[index] ?? [],
    groupClassIds: classChunks[index] ?? [],
  }));
}

/** Takes as many of the first mutations as one request holds, and always the first. */
export function takeBatch(mutations: Mutation[]): Mutation[] {
  const batch: Mutation[] = [];
  let batchLength = 0;
  for (const mutation of mutations.slice(0, MAX_MUTATION_COUNT)) {
    batchLength += JSON.stringify(mutation).length;
    if (batch.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    batch.push(mutation);
  }
  return batch;
}

import { type ApiError, hasErrorCode } from "@/lib/core/api-error";
import { takeBatch } from "@/lib/sync/limits";
import { buildRejection, listUnsentMutations, type MutationOutcome } from "@/lib/sync/queue";
import type { ApiClient } from "@/services/api/client";
import { postMutations } from "@/services/api/sync";
import type { Replica } from "@/services/sync/replica";
import type { Mutation } from "@/types/mutations";

const MAX_SERVER_ERROR_COUNT = 5;

/** Sends the unsent mutations in order until none is left or access has ended. */
export async function pushQueue(api: ApiClient, replica: Replica): Promise<void> {
  let isQueueBlocked = false;
  try {
    while (listUnsentMutations(replica.store.getState().queue).length > 0) {
      await pushNextBatch(api, replica);
    }
  } catch (error) {
    isQueueBlocked = hasErrorCode(error, "member_expired", "barn_expired");
    // Only a pull tells a removed profile which of its mutations were stored before the removal.
    if (!isQueueBlocked && !hasErrorCode(error, "forbidden")) throw error;
  }
  if (isQueueBlocked !== replica.store.getState().deviceProfile.isQueueBlocked) {
    await replica.updateDeviceProfile({ isQueueBlocked });
  }
}

async function pushNextBatch(api: ApiClient, replica: Replica): Promise<void> {
  const newMutations = listUnsentMutations(
    replica.store.getState().queue.filter(({ isAttempted }) => !isAttempted),
  );
  await replica.updateQueueItems(({ isAttempted }) => !isAttempted && { isAttempted: true });
  const items = replica.store
    .getState()
    .queue.filter(({ isAttempted, outcome }) => isAttempted && !outcome);
  // After status 500 they are sent one at a time, which finds the mutation that causes it.
  const batch = takeBatch(
    listUnsentMutations(items[0]?.serverErrorCount ? items.slice(0, 1) : items),
  );
  try {
    await replica.recordOutcomes(await sendBatch(api, batch));
  } catch (error) {
    if (hasErrorCode(error, "internal_error")) await countServerError(replica, batch);
    if (hasErrorCode(error, "profile_deleted")) {
      // The server stored nothing of this request, which the notice of a revocation can then state.
      await replica.updateQueueItems(
        ({ mutation }) => newMutations.includes(mutation) && { isAttempted: false },
      );
    }
    throw error;
  }
}

/** Rejects a mutation at `MAX_SERVER_ERROR_COUNT`, so that those behind it are sent. */
function countServerError(replica: Replica, batch: Mutation[]): Promise<void> {
  return replica.updateQueueItems(({ mutation, serverErrorCount: previousCount }) => {
    if (!batch.includes(mutation)) return false;
    const serverErrorCount = previousCount + 1;
    const outcome =
      serverErrorCount < MAX_SERVER_ERROR_COUNT ? null : buildRejection(mutation, "internal_error");
    return { serverErrorCount, outcome };
  });
}

async function sendBatch(api: ApiClient, batch: Mutation[]): Promise<MutationOutcome[]> {
  try {
    const { revision, results } = await postMutations(api, batch);
    return results.map((result) => ({ ...result, revision }));
  } catch (error) {
    if (hasErrorCode(error, "body_too_large")) return rejectMutations(batch, "body_too_large");
    if (hasErrorCode(error, "validation_failed")) {
      return rejectMutations(listInvalidMutations(batch, error), "validation_failed");
    }
    throw error;
  }
}

/** Rethrows `error` if it names no mutation, since the fault then lies outside the queue. */
function listInvalidMutations(batch: Mutation[], error: ApiError): Mutation[] {
  const invalidMutations = batch.filter((_, index) =>
    error.fieldErrors.some(({ field }) => `${field}.`.startsWith(`mutations.${index}.`)),
  );
  if (invalidMutations.length === 0) throw error;
  return invalidMutations;
}

function rejectMutations(mutations: Mutation[], code: MutationOutcome["code"]): MutationOutcome[] {
  return mutations.map((mutation) => buildRejection(mutation, code));
}

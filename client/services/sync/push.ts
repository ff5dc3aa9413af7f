import { type ApiError, hasErrorCode } from "@/lib/core/api-error";
import { takeBatch } from "@/lib/sync/limits";
import { buildRejection, listUnsentMutations, type MutationOutcome } from "@/lib/sync/queue";
import type { ApiClient } from "@/services/api/client";
import { postMutations } from "@/services/api/sync";
import type { Replica } from "@/services/sync/replica";
import type { Mutation } from "@/types/mutations";

/** Sends the unsent mutations in order until none is left or access has expired. */
export async function pushQueue(api: ApiClient, replica: Replica): Promise<void> {
  const takeNextBatch = (): Mutation[] =>
    takeBatch(listUnsentMutations(replica.store.getState().queue));
  let isQueueBlocked = false;
  try {
    for (let batch = takeNextBatch(); batch.length > 0; batch = takeNextBatch()) {
      await replica.recordOutcomes(await sendBatch(api, batch));
    }
  } catch (error) {
    if (!hasErrorCode(error, "member_expired", "barn_expired")) throw error;
    isQueueBlocked = true;
  }
  if (isQueueBlocked !== replica.store.getState().deviceProfile.isQueueBlocked) {
    await replica.updateDeviceProfile({ isQueueBlocked });
  }
}

async function sendBatch(api: ApiClient, batch: Mutation[]): Promise<MutationOutcome[]> {
  try {
    const { revision, results } = await postMutations(api, batch);
    return results.map((result) => ({ ...result, revision }));
  } catch (error) {
    if (hasErrorCode(error, "forbidden")) return rejectMutations(batch, "forbidden");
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

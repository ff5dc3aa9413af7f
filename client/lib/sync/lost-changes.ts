import type { MutationDescription, QueuedMutation } from "@/lib/sync/queue";

/** What remains of a queued mutation after its profile was erased from the phone. */
export interface LostChange extends MutationDescription {
  id: string;
  /** "unconfirmed" if the server may have stored some or all of it. */
  status: "unsaved" | "unconfirmed";
}

export function listLostChanges(queue: QueuedMutation[]): LostChange[] {
  return queue
    .filter(({ outcome }) => outcome?.status !== "applied")
    .map(({ mutation, description, isAttempted, outcome }) => ({
      ...description,
      id: mutation.id,
      status: isAttempted && outcome?.status !== "rejected" ? "unconfirmed" : "unsaved",
    }));
}

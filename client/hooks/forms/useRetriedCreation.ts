import { useRef } from "react";

import type { ProfileSession } from "@/services/sync/profile-session";
import type { MutationDraft } from "@/types/mutations";

interface Creation {
  /** Sends the request, and returns the session that can edit the new record. */
  createRecord: () => Promise<ProfileSession | undefined>;
  /** The edits that give the record the form's current values. */
  drafts: MutationDraft[];
}

/**
 * The server ignores the values of a retry whose first attempt it stored. So the returned function
 * also queues `drafts` if an earlier attempt, whose response may have been lost, had other values.
 */
export function useRetriedCreation(): (creation: Creation) => Promise<void> {
  const attemptsRef = useRef(new Set<string>());
  return async ({ createRecord, drafts }) => {
    const attempts = attemptsRef.current.add(JSON.stringify(drafts));
    const session = await createRecord();
    if (!session || attempts.size === 1) return;
    // The pull corrects the phone's clock, so that the edits are later than the creation.
    await session.requestSync();
    await session.enqueueMutations(...drafts);
  };
}

import type { ApiError } from "@/lib/core/api-error";
import { countLostChanges } from "@/lib/sync/lost-changes";
import type { Accounts } from "@/services/accounts";
import { generateId } from "@/services/ids";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { DeletedProfile } from "@/stores/device-store";

/** Builds the notice of a profile that got `error`, a 410; it needs the profile's token and queue. */
export async function buildDeletedProfile(
  accounts: Accounts,
  session: ProfileSession,
  error: ApiError,
): Promise<DeletedProfile> {
  const { profile, records, queue } = session.store.getState();
  const { displayName, role } = profile;
  // Not the profile's id, because a delegate can be invited and revoked again.
  const fields = { id: generateId(), displayName, role, barnName: records.barn.name };
  return error.reason === "delegate_revoked"
    ? { ...fields, revocation: countLostChanges(queue) }
    : { ...fields, notice: await accounts.findDeletionNotice(session.accountId, profile.id) };
}

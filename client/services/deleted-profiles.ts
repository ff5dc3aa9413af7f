import { ApiError } from "@/lib/core/api-error";
import { countLostChanges } from "@/lib/sync/lost-changes";
import type { Accounts } from "@/services/accounts";
import { fetchAccountNotices } from "@/services/api/account";
import { generateId } from "@/services/ids";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { DeletedProfile } from "@/stores/device-store";
import type { AccountNoticeRecord } from "@/types/api.generated";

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
    : { ...fields, notice: await findDeletionNotice(accounts, session) };
}

async function findDeletionNotice(
  accounts: Accounts,
  { accountId, profileId }: ProfileSession,
): Promise<AccountNoticeRecord | undefined> {
  try {
    const notices = await fetchAccountNotices(accounts.createAccountApi(accountId));
    return notices.find((notice) => notice.profileId === profileId);
  } catch (error) {
    // A deleted account has no notices, and a lost connection must not prevent the erasure.
    if (!(error instanceof ApiError)) throw error;
    return undefined;
  }
}

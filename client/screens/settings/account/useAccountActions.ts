import { useAccountEmail } from "@/hooks/useAccountEmail";
import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import {
  buildDeletionConfirmation,
  buildRemovalConfirmation,
  buildSignOutConfirmation,
} from "@/screens/settings/account/confirmations";
import { deleteAccount, fetchAccountProfiles, revokeToken } from "@/services/api/account";
import { ApiError } from "@/services/api/api-error";
import type { ProfileSession } from "@/services/sync/profile-session";

interface AccountActions {
  signOut: Action;
  removeProfile: Action;
  eraseAccount: Action;
}

/** Returns the actions that take profiles off the phone. Each asks for confirmation first. */
export function useAccountActions(): AccountActions {
  const runtime = useRuntime();
  const session = useProfileSession();
  const email = useAccountEmail();
  const { confirmAction } = runtime.services;

  /** The active session is last, so that removing them in order switches profile only once. */
  function listAccountSessions(): ProfileSession[] {
    const { sessions } = runtime.store.getState();
    const otherSessions = sessions.filter(
      (other) => other !== session && other.accountId === session.accountId,
    );
    return [...otherSessions, session];
  }

  async function removeAccountProfiles(): Promise<void> {
    for (const accountSession of listAccountSessions()) await runtime.removeProfile(accountSession);
  }

  const signOut = useAction(async () => {
    const states = listAccountSessions().map(({ store }) => store.getState());
    if (!(await confirmAction(buildSignOutConfirmation(states, email)))) return;
    await revokeToken(session.api).catch((error: unknown) => {
      // The only copy of the token is erased next, so signing out needs no connection.
      if (!(error instanceof ApiError)) throw error;
    });
    await removeAccountProfiles();
  });

  const removeProfile = useAction(async () => {
    if (!(await confirmAction(buildRemovalConfirmation(session.store.getState(), email)))) return;
    await runtime.removeProfile(session);
  });

  const eraseAccount = useAction(async () => {
    // The account can have profiles that are not on this phone.
    const accountProfiles = await fetchAccountProfiles(session.api);
    if (!(await confirmAction(buildDeletionConfirmation(accountProfiles)))) return;
    await deleteAccount(session.api);
    await removeAccountProfiles();
  });

  return { signOut, removeProfile, eraseAccount };
}

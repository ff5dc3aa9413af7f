import { useAccountDeletion } from "@/hooks/accounts/useAccountDeletion";
import { useAccountEmail } from "@/hooks/accounts/useAccountEmail";
import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import {
  buildRemovalConfirmation,
  buildSignOutConfirmation,
} from "@/screens/settings/account/confirmations";
import { listAccountSessions, signOutOfAccount } from "@/services/account-actions";

interface AccountActions {
  signOut: Action;
  removeProfile: Action;
  deleteAccount: Action;
}

/** Returns the actions that remove profiles from the phone. Each asks for confirmation first. */
export function useAccountActions(): AccountActions {
  const runtime = useRuntime();
  const session = useProfileSession();
  const email = useAccountEmail();
  const { confirmAction } = runtime.services;

  const signOut = useAction(async () => {
    const states = listAccountSessions(runtime, session.accountId).map(({ store }) =>
      store.getState(),
    );
    if (!(await confirmAction(buildSignOutConfirmation(states, email)))) return;
    await signOutOfAccount(runtime, session.accountId);
  });

  const removeProfile = useAction(async () => {
    if (!(await confirmAction(buildRemovalConfirmation(session.store.getState(), email)))) return;
    await runtime.removeProfile(session);
  });

  const deleteAccount = useAccountDeletion(
    useProfileState(({ deviceProfile }) => deviceProfile.accountId),
  );

  return { signOut, removeProfile, deleteAccount };
}

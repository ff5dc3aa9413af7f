// Changes to an account that also affect its profiles on this phone.
import { ApiError } from "@/lib/core/api-error";
import { deleteAccount, revokeToken } from "@/services/api/account";
import type { Runtime } from "@/services/runtime";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { EmailVerification } from "@/types/api.generated";

/** The active session is last, so that removing them in order switches profile only once. */
export function listAccountSessions({ store }: Runtime, accountId: string): ProfileSession[] {
  const { sessions, activation } = store.getState();
  const accountSessions = sessions.filter((session) => session.accountId === accountId);
  return [
    ...accountSessions.filter((session) => session !== activation?.session),
    ...accountSessions.filter((session) => session === activation?.session),
  ];
}

/** Returns the id of the account that has the email, to which this phone's profiles move. */
export async function addEmailToAccount(
  runtime: Runtime,
  accountId: string,
  verification: EmailVerification,
): Promise<string> {
  const targetAccountId = await runtime.accounts.addEmail(accountId, verification);
  if (targetAccountId === accountId) return accountId;
  for (const { replica } of listAccountSessions(runtime, accountId)) {
    await replica.updateDeviceProfile({ accountId: targetAccountId });
  }
  await runtime.accounts.deleteCredentials(accountId);
  return targetAccountId;
}

export async function signOutOfAccount(runtime: Runtime, accountId: string): Promise<void> {
  await revokeToken(runtime.accounts.createAccountApi(accountId)).catch((error: unknown) => {
    // The only copy of the token is erased next, so signing out needs no connection.
    if (!(error instanceof ApiError)) throw error;
  });
  await runtime.eraseProfiles(listAccountSessions(runtime, accountId));
}

export async function deleteAccountAndProfiles(runtime: Runtime, accountId: string): Promise<void> {
  const api = runtime.accounts.createAccountApi(accountId);
  await runtime.closeProfiles(listAccountSessions(runtime, accountId), () => deleteAccount(api));
  await runtime.accounts.deleteCredentials(accountId);
}

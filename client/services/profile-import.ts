import { ApiError } from "@/lib/core/api-error";
import { isClosedProfile } from "@/lib/core/selectors";
import { fetchAccountProfiles } from "@/services/api/account";
import type { Runtime } from "@/services/runtime";
import type { ProfileRecord } from "@/types/api.generated";

/** Puts the account's profiles on this phone, or only `onlyProfileId`, and returns their ids. */
export function importProfiles(
  runtime: Runtime,
  accountId: string,
  onlyProfileId?: string,
): Promise<string[]> {
  return importMatchingProfiles(
    runtime,
    accountId,
    ({ id }) => !onlyProfileId || id === onlyProfileId,
  );
}

/** Like `importProfiles`, but adds no rejected or removed profile to this phone. */
export function importOpenProfiles(runtime: Runtime, accountId: string): Promise<string[]> {
  return importMatchingProfiles(
    runtime,
    accountId,
    (profile) => !isClosedProfile(profile) || runtime.findSession(profile.id) !== undefined,
  );
}

/** Puts a profile that the server has just created on this phone, and switches to it. */
export async function activateNewProfile(
  runtime: Runtime,
  accountId: string,
  profileId: string,
): Promise<void> {
  await importProfiles(runtime, accountId, profileId);
  await runtime.activateProfile(profileId);
}

/** Adds the profiles that this phone's accounts gained on other phones. */
export async function discoverProfiles(runtime: Runtime): Promise<void> {
  const { store, accounts } = runtime;
  const isNew = (profile: ProfileRecord): boolean =>
    !isClosedProfile(profile) &&
    !runtime.findSession(profile.id) &&
    !store.getState().preferences.removedProfileIds.includes(profile.id);

  for (const accountId of new Set(store.getState().sessions.map((session) => session.accountId))) {
    // An account without an email cannot be on another phone.
    if (accounts.getEmail(accountId) === null) continue;
    await importMatchingProfiles(runtime, accountId, isNew).catch((error: unknown) => {
      // The next discovery tries again, and the sync loop reports a lost session.
      if (!(error instanceof ApiError)) throw error;
    });
  }
}

async function importMatchingProfiles(
  runtime: Runtime,
  accountId: string,
  isMatch: (profile: ProfileRecord) => boolean,
): Promise<string[]> {
  const accountProfiles = await fetchAccountProfiles(runtime.accounts.createAccountApi(accountId));
  return runtime.addProfiles(
    accountId,
    accountProfiles.filter(({ profile }) => isMatch(profile)),
  );
}

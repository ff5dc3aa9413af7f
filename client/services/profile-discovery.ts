import { ApiError } from "@/lib/core/api-error";
import { isClosedProfile } from "@/lib/core/selectors";
import type { Runtime } from "@/services/runtime";
import type { ProfileRecord } from "@/types/api.generated";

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
    await runtime.importMatchingProfiles(accountId, isNew).catch((error: unknown) => {
      // The next foreground or reconnect tries again, and the sync loop reports a lost session.
      if (!(error instanceof ApiError)) throw error;
    });
  }
}

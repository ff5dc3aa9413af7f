import { isMember } from "@/lib/core/selectors";
import { Runtime } from "@/services/runtime";
import { subscribeToProfiles } from "@/stores/device-store";
import type { ProfileState } from "@/stores/profile-store";

function listPhotographedHorseIds({ confirmedRecords }: ProfileState): string[] {
  return confirmedRecords.horses.filter(({ photoId }) => photoId !== null).map(({ id }) => id);
}

/** True if the membership has ended, or a horse's photo is no longer visible to the profile. */
function hasLostPhotoAccess(state: ProfileState, previousState: ProfileState): boolean {
  if (isMember(previousState.profile) && !isMember(state.profile)) return true;
  const horseIds = new Set(listPhotographedHorseIds(state));
  return listPhotographedHorseIds(previousState).some((id) => !horseIds.has(id));
}

/**
 * Clears the cached photos when the phone may no longer hold one of them, because expo-image cannot
 * evict a single entry; returns the function that stops it.
 */
export function startClearingPhotoCache({ services, store }: Runtime): () => void {
  const unsubscribeFromProfiles = subscribeToProfiles(store, (state, previousState) => {
    if (hasLostPhotoAccess(state, previousState)) void services.clearPhotoCache();
  });
  const unsubscribeFromDevice = store.subscribe(({ sessions }, previousState) => {
    if (sessions.length < previousState.sessions.length) void services.clearPhotoCache();
  });
  return () => {
    unsubscribeFromProfiles();
    unsubscribeFromDevice();
  };
}

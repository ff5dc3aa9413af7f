import { difference } from "es-toolkit/array/difference";

import { isMember } from "@/lib/core/selectors";
import type { Runtime } from "@/services/runtime";
import { subscribeToProfiles } from "@/stores/device-store";
import type { ProfileState } from "@/stores/profile-store";

/**
 * Removes from the system's notification list what the phone may no longer hold; returns the
 * function that stops it.
 */
export function startDismissingMessages({ services, store }: Runtime): () => void {
  const { dismissMessages } = services.localNotifications;

  function dismissErasedMessages(state: ProfileState, previousState: ProfileState): void {
    const { profile, records } = state;
    if (records === previousState.records) return;
    const currentIds = records.notifications.map(({ id }) => id);
    const previousIds = previousState.records.notifications.map(({ id }) => id);
    const erasedIds = difference(previousIds, currentIds);
    if (isMember(previousState.profile) && !isMember(profile)) {
      // Also matches delivered reminders, which have no record.
      void dismissMessages(
        ({ id, subject }) => subject.profileId === profile.id && !currentIds.includes(id),
      );
    } else if (erasedIds.length > 0) {
      void dismissMessages(({ id }) => erasedIds.includes(id));
    }
  }

  const unsubscribeFromProfiles = subscribeToProfiles(store, dismissErasedMessages);
  const unsubscribeFromDevice = store.subscribe(({ sessions }, previousState) => {
    for (const { profileId } of difference(previousState.sessions, sessions)) {
      void dismissMessages(({ subject }) => subject.profileId === profileId);
    }
  });
  return () => {
    unsubscribeFromProfiles();
    unsubscribeFromDevice();
  };
}

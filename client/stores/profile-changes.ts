import type { DeviceStore } from "@/stores/device-store";
import type { ProfileState } from "@/stores/profile-store";

/** Reports each change of every profile on the phone, later ones too; returns the unsubscriber. */
export function subscribeToProfiles(
  deviceStore: DeviceStore,
  listener: (state: ProfileState, previousState: ProfileState) => void,
): () => void {
  const subscribeToSessions = (): (() => void)[] =>
    deviceStore.getState().sessions.map(({ store }) => store.subscribe(listener));
  let unsubscribers = subscribeToSessions();
  const unsubscribeFromSessions = (): void => unsubscribers.forEach((unsubscribe) => unsubscribe());

  const unsubscribeFromDevice = deviceStore.subscribe(({ sessions }, previousState) => {
    if (sessions === previousState.sessions) return;
    unsubscribeFromSessions();
    unsubscribers = subscribeToSessions();
  });
  return () => {
    unsubscribeFromDevice();
    unsubscribeFromSessions();
  };
}

import { use, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";

import { FrozenStateContext } from "@/contexts/FrozenStateContext";
import { useDeviceState } from "@/hooks/useRuntime";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { ProfileState } from "@/stores/profile-store";

function listStates(sessions: ProfileSession[]): ProfileState[] {
  return sessions.map(({ store }) => store.getState());
}

/** Returns the current state of every profile on this phone. */
export function useAllProfileStates(): ProfileState[] {
  const sessions = useDeviceState((state) => state.sessions);
  const readFrozenState = use(FrozenStateContext);
  const listStableStates = useShallow(listStates);

  function subscribeToStores(onChange: () => void): () => void {
    const unsubscribers = sessions.map(({ store }) => store.subscribe(onChange));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return useSyncExternalStore(
    subscribeToStores,
    () => readFrozenState()?.profileStates ?? listStableStates(sessions),
  );
}

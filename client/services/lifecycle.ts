import { AppState } from "react-native";

import type { Runtime } from "@/services/runtime";

const CLOCK_INTERVAL_MS = 15_000;

/** Keeps the clock current and syncs on reconnect and foreground; returns the function that stops it. */
export function startLifecycle({ services, store, accounts }: Runtime): () => void {
  function updateClock(): void {
    store.setState({ clockMs: Date.now() });
  }

  function setSyncEnabled(isEnabled: boolean): void {
    for (const session of store.getState().sessions) {
      session.setSyncEnabled(isEnabled);
      if (isEnabled) void accounts.refreshTokenIfDue(session.accountId);
    }
  }

  const intervalId = setInterval(updateClock, CLOCK_INTERVAL_MS);
  const unsubscribeFromConnectivity = services.network.subscribeToConnectivity((isOnline) => {
    store.setState({ isOnline });
    setSyncEnabled(isOnline);
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") return;
    updateClock();
    // The system drops a suspended app's sockets without telling it, so reopen them.
    setSyncEnabled(store.getState().isOnline);
  });

  return () => {
    clearInterval(intervalId);
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    setSyncEnabled(false);
  };
}

import { subscribeToForeground } from "@/services/device/foreground";
import { startDismissingMessages } from "@/services/notifications/dismissal";
import { startReportingLocale } from "@/services/notifications/email-locale";
import { startOpeningMessages, startShowingMessages } from "@/services/notifications/messages";
import { startSchedulingReminders } from "@/services/notifications/reminders";
import { startClearingPhotoCache } from "@/services/photo-cache";
import { discoverProfiles } from "@/services/profile-import";
import type { Runtime } from "@/services/runtime";
import { reconcileSubscription } from "@/services/subscriptions";
import type { ProfileSession } from "@/services/sync/profile-session";

const CLOCK_INTERVAL_MS = 15_000;
const DISCOVERY_INTERVAL_MS = 60_000;

/** Keeps the clock current and syncs on reconnect and foreground; returns the function that stops it. */
function startSyncing(runtime: Runtime): () => void {
  const { services, store, accounts } = runtime;

  function updateClock(): void {
    store.setState({ clockMs: Date.now() });
  }

  function setSyncEnabled(isEnabled: boolean): void {
    for (const session of store.getState().sessions) {
      session.setSyncEnabled(isEnabled);
      if (!isEnabled) continue;
      void accounts.refreshTokenIfDue(session.accountId);
      void reconcileSubscription(session, services.createBilling(session.profileId));
    }
    if (isEnabled) void discoverProfiles(runtime);
  }

  /** Android's secure store can fail at launch, and work again later. */
  async function restoreMissingToken(session: ProfileSession): Promise<void> {
    const hasToken = (): boolean => accounts.getToken(session.accountId) !== null;
    if (hasToken()) return;
    await accounts.restoreCredentials(session.accountId);
    if (hasToken()) session.setSyncEnabled(store.getState().isOnline);
  }

  const intervalId = setInterval(updateClock, CLOCK_INTERVAL_MS);
  const unsubscribeFromConnectivity = services.network.subscribeToConnectivity((isOnline) => {
    store.setState({ isOnline });
    setSyncEnabled(isOnline);
  });
  const unsubscribeFromForeground = subscribeToForeground(() => {
    updateClock();
    // The system drops a suspended app's sockets without telling it, so reopen them.
    setSyncEnabled(store.getState().isOnline);
    for (const session of store.getState().sessions) void restoreMissingToken(session);
  });

  return () => {
    clearInterval(intervalId);
    unsubscribeFromConnectivity();
    unsubscribeFromForeground();
    setSyncEnabled(false);
  };
}

/** Polls, because a socket signals only its own barn; returns the function that stops it. */
function startDiscoveringProfiles(runtime: Runtime): () => void {
  const intervalId = setInterval(() => {
    if (runtime.store.getState().isOnline) void discoverProfiles(runtime);
  }, DISCOVERY_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Starts the work that no screen owns; returns the function that stops it. */
export function startLifecycle(runtime: Runtime): () => void {
  // Before any permission request, because Android asks only once the app has a channel.
  void runtime.services.push.register();
  const stopFunctions = [
    startShowingMessages(runtime),
    startOpeningMessages(runtime),
    startDismissingMessages(runtime),
    startSchedulingReminders(runtime),
    startReportingLocale(runtime),
    startClearingPhotoCache(runtime),
    startDiscoveringProfiles(runtime),
    startSyncing(runtime),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}

import { isSameHour } from "date-fns/isSameHour";

import { listReminders } from "@/lib/notifications/reminders";
import { subscribeToForeground } from "@/services/device/foreground";
import { dateFormatter } from "@/services/locale";
import type { Runtime } from "@/services/runtime";
import { subscribeToProfiles } from "@/stores/device-store";

/** Keeps the scheduled reminders equal to the profiles' lessons; returns the function that stops it. */
export function startSchedulingReminders({ services, store }: Runtime): () => void {
  let scheduledJson: string | undefined;

  function updateReminders(): void {
    const { sessions, preferences } = store.getState();
    const profiles = sessions.map((session) => session.store.getState());
    const reminders = preferences.notificationsEnabled
      ? listReminders(profiles, preferences.reminderLeadMinutes, Date.now(), dateFormatter)
      : [];
    // Most changes affect no reminder, and a replacement makes a native call for each one.
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === scheduledJson) return;
    scheduledJson = remindersJson;
    void services.localNotifications.replaceReminders(reminders);
  }

  updateReminders();
  const unsubscribeFromProfiles = subscribeToProfiles(store, ({ records }, previousState) => {
    if (records !== previousState.records) updateReminders();
  });
  const unsubscribeFromDevice = store.subscribe((state, previousState) => {
    const isOutdated =
      state.sessions !== previousState.sessions ||
      state.preferences !== previousState.preferences ||
      // Delivered reminders free capacity for later ones.
      !isSameHour(state.clockMs, previousState.clockMs);
    if (isOutdated) updateReminders();
  });
  // Retries a failed reminder, and makes alarms exact after the user has allowed that in Android.
  const unsubscribeFromForeground = subscribeToForeground(() => {
    scheduledJson = undefined;
    updateReminders();
  });
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromProfiles();
    unsubscribeFromDevice();
  };
}

// On-device notifications. No push vendor is involved.
import { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit/predicate/isEqual";
import * as Notifications from "expo-notifications";

import type { PushMessage, Reminder } from "@/lib/notifications/messages";
import type { LocalNotifications, Push } from "@/services/services";

const CHANNEL_ID = "schedule";
// iOS rounds a trigger down to the second, and throws unless the result is in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

const reminderMutex = new Mutex();

function scheduleMessage(
  message: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
  const { id, title, body } = message;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { message: JSON.stringify(message) } },
    trigger,
  });
}

function parseMessage(request: Notifications.NotificationRequest): PushMessage | null {
  const messageJson = request.content.data?.message;
  return typeof messageJson === "string" ? JSON.parse(messageJson) : null;
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  // Android delivers an inexact alarm up to an hour late, so a due reminder can still be pending.
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const message = parseMessage(request);
    if (!reminders.some((reminder) => isEqual(reminder, message))) {
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
    }
  }
  const results = await Promise.allSettled(
    reminders
      .filter(({ triggerAtMs }) => triggerAtMs >= Date.now() + MIN_TRIGGER_DELAY_MS)
      .map((reminder) =>
        scheduleMessage(reminder, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.triggerAtMs,
          channelId: CHANNEL_ID,
        }),
      ),
  );
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
}

export const devicePush: Push = {
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,

  async register() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Bookings and reminders",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  onMessage(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      const message = response && parseMessage(response.notification.request);
      if (!message) return;
      Notifications.clearLastNotificationResponse();
      listener(message);
    }
    // The tap that launched the app came before this subscription.
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};

export const localNotifications: LocalNotifications = {
  async showMessage(message) {
    await scheduleMessage(message, { channelId: CHANNEL_ID });
  },

  async dismissMessages(isMatch) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      const message = parseMessage(request);
      if (message && isMatch(message)) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    }
  },

  replaceReminders: (reminders) => reminderMutex.runExclusive(() => replaceReminders(reminders)),
};

// On-device notifications. No push vendor is involved.
import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";

import type { PushMessage } from "@/lib/notifications/messages";
import type { LocalNotifications, Push } from "@/services/services";

const CHANNEL_ID = "schedule";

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

function parseMessage({ request }: Notifications.Notification): PushMessage | null {
  const messageJson = request.content.data?.message;
  return typeof messageJson === "string" ? JSON.parse(messageJson) : null;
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
      const message = response && parseMessage(response.notification);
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
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const message = parseMessage(notification);
      if (message && isMatch(message)) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  replaceReminders: (reminders) =>
    reminderMutex.runExclusive(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { triggerAtMs, ...message } of reminders) {
        await scheduleMessage(message, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAtMs,
          channelId: CHANNEL_ID,
        });
      }
    }),
};

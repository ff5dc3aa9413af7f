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
      const message = response?.notification.request.content.data?.message;
      if (typeof message !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener(JSON.parse(message));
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

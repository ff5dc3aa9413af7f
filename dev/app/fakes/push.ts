import { createStore } from "zustand/vanilla";

import type { PushMessage, Reminder } from "@/lib/notifications/messages";
import type { LocalNotifications, Push } from "@/services/services";

import { devStore } from "../dev-store";

interface NotificationCenter {
  messages: PushMessage[];
  reminders: Reminder[];
}

/** Replaces the system's notification centre; the dev panel lists it. */
export const notificationCenter = createStore<NotificationCenter>(() => ({
  messages: [],
  reminders: [],
}));

const listeners = new Set<(message: PushMessage) => void>();

export const fakePush: Push = {
  requestPermission: async () => devStore.getState().isPushAllowed,
  register: () => Promise.resolve(),
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export const fakeLocalNotifications: LocalNotifications = {
  async showMessage(message) {
    if (!devStore.getState().isPushAllowed) return;
    notificationCenter.setState(({ messages }) => ({ messages: [message, ...messages] }));
  },
  async dismissMessages(isMatch) {
    notificationCenter.setState(({ messages }) => ({
      messages: messages.filter((message) => !isMatch(message)),
    }));
  },
  async replaceReminders(reminders) {
    notificationCenter.setState({
      reminders: reminders.filter(({ triggerAtMs }) => triggerAtMs > Date.now()),
    });
  },
};

export function tapMessage(message: PushMessage): void {
  void fakeLocalNotifications.dismissMessages((other) => other === message);
  listeners.forEach((listener) => listener(message));
}

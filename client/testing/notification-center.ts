// The native modules below expo-notifications, modelled on their Swift and Kotlin sources.
import { DeviceEventEmitter, Platform } from "react-native";

interface NativeRequest {
  identifier: string;
  content: object;
  trigger: { type: string } | null;
}

function getNativeModule(fileName: string) {
  return jest.requireActual(`expo-notifications/build/${fileName}`).default;
}

/** Starts the phone's notification center, with nothing scheduled, shown or tapped. */
export function installNotificationCenter() {
  const scheduledRequests = new Map<string, NativeRequest>();
  const presentedRequests = new Map<string, NativeRequest>();
  let lastResponse: object | null = null;

  const scheduleNotification = jest.fn(async (identifier, { data, ...texts }, trigger) => {
    const dataFields = Platform.OS === "android" ? { dataString: JSON.stringify(data) } : { data };
    const requests = trigger?.type === "date" ? scheduledRequests : presentedRequests;
    requests.set(identifier, { identifier, content: { ...texts, ...dataFields }, trigger });
  });
  const requestPermissions = jest.fn();
  const setChannel = jest.fn();
  const handleNotification = jest.fn();

  Object.assign(getNativeModule("NotificationScheduler"), {
    scheduleNotificationAsync: scheduleNotification,
    getAllScheduledNotificationsAsync: async () => [...scheduledRequests.values()],
    cancelScheduledNotificationAsync: async (id: string) => scheduledRequests.delete(id),
  });
  Object.assign(getNativeModule("NotificationPresenterModule"), {
    getPresentedNotificationsAsync: async () =>
      [...presentedRequests.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (id: string) => presentedRequests.delete(id),
  });
  Object.assign(getNativeModule("NotificationsEmitterModule"), {
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  });
  Object.assign(jest.requireMock("expo-notifications/build/NotificationChannelManager"), {
    setNotificationChannelAsync: setChannel,
  });
  getNativeModule("NotificationPermissionsModule").requestPermissionsAsync = requestPermissions;
  getNativeModule("NotificationsHandlerModule").handleNotificationAsync = handleNotification;

  function buildNotification(id: string) {
    return { request: presentedRequests.get(id) ?? scheduledRequests.get(id) };
  }

  /** The response stays available to an app that starts later. */
  function tapNotification(id: string) {
    lastResponse = { notification: buildNotification(id) };
    DeviceEventEmitter.emit("onDidReceiveNotificationResponse", lastResponse);
  }

  /** Resolves to the app's answer on how to present a notification while it is open. */
  async function deliverInForeground(id: string) {
    DeviceEventEmitter.emit("onHandleNotification", { id, notification: buildNotification(id) });
    await jest.advanceTimersByTimeAsync(0);
    return handleNotification.mock.lastCall?.[1];
  }

  return {
    scheduledRequests,
    presentedRequests,
    scheduleNotification,
    requestPermissions,
    setChannel,
    tapNotification,
    deliverInForeground,
  };
}

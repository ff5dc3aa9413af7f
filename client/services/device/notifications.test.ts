import { Platform } from "react-native";

import type { PushMessage } from "@/lib/notifications/messages";
import { devicePush, localNotifications } from "@/services/device/notifications";
import { buildCodedError } from "@/testing/coded-error";
import { NOW_MS } from "@/testing/dates";
import { installNotificationCenter } from "@/testing/notification-center";

const MESSAGE: PushMessage = {
  id: "message",
  title: "Lesson moved",
  body: "Now at 4:00 PM",
  subject: { profileId: "emma", subjectType: "booking", subjectId: "lesson" },
};

let center: ReturnType<typeof installNotificationCenter>;

beforeEach(() => {
  center = installNotificationCenter();
});

test.each([
  [{ status: "granted", granted: true }, true],
  [{ status: "denied", granted: false }, false],
  [{ status: "undetermined", granted: false }, false],
])("reports the permission %j as %s", async (permission, expectedIsAllowed) => {
  center.requestPermissions.mockResolvedValue(permission);

  expect(await devicePush.requestPermission()).toBe(expectedIsAllowed);
});

describe("a message", () => {
  beforeEach(() => localNotifications.showMessage(MESSAGE));

  test("is shown at once, on Android in the channel that the app registers", async () => {
    await devicePush.register();

    const [channelId] = center.setChannel.mock.lastCall ?? [];
    expect(center.presentedRequests.get("message")?.trigger).toEqual(
      Platform.OS === "android" ? { type: "channel", channelId } : null,
    );
  });

  test("has a banner while the app is open", async () => {
    await devicePush.register();

    expect(await center.deliverInForeground("message")).toMatchObject({ shouldShowBanner: true });
  });

  test("is reported when it is tapped while the app runs", () => {
    const listener = jest.fn();
    const unsubscribe = devicePush.onMessage(listener);

    center.tapNotification("message");
    unsubscribe();

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  test("is reported once when its tap launched the app", () => {
    const listener = jest.fn();
    center.tapNotification("message");

    const unsubscribers = [devicePush.onMessage(listener), devicePush.onMessage(listener)];
    unsubscribers.forEach((unsubscribe) => unsubscribe());

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  test("is dismissed without the others", async () => {
    await localNotifications.showMessage({ ...MESSAGE, id: "other" });

    await localNotifications.dismissMessages(({ id }) => id === "message");

    expect([...center.presentedRequests.keys()]).toEqual(["other"]);
  });
});

test("leaves a notification without data, such as Android’s group summary", async () => {
  center.presentedRequests.set("summary", { identifier: "summary", content: {}, trigger: null });

  await localNotifications.dismissMessages(() => true);

  expect([...center.presentedRequests.keys()]).toEqual(["summary"]);
});

describe("replaceReminders", () => {
  const TRIGGER_AT_MS = NOW_MS + 60_000;
  const listScheduledIds = () => [...center.scheduledRequests.keys()];
  const buildReminder = (id: string, triggerAtMs = TRIGGER_AT_MS) => ({
    ...MESSAGE,
    id,
    triggerAtMs,
  });

  test("leaves only the later reminders after overlapping calls", async () => {
    await Promise.all(
      ["old", "new"].map((id) => localNotifications.replaceReminders([buildReminder(id)])),
    );

    expect([...center.scheduledRequests.values()]).toMatchObject([
      { identifier: "new", trigger: { type: "date", timestamp: TRIGGER_AT_MS } },
    ]);
  });

  test("keeps a due reminder that the system has not delivered yet", async () => {
    await localNotifications.replaceReminders([buildReminder("late")]);
    jest.setSystemTime(TRIGGER_AT_MS + 1);

    await localNotifications.replaceReminders([buildReminder("late")]);

    expect(listScheduledIds()).toEqual(["late"]);
  });

  test("cancels a pending reminder whose trigger has moved into the past", async () => {
    await localNotifications.replaceReminders([buildReminder("moved")]);

    await localNotifications.replaceReminders([buildReminder("moved", NOW_MS - 1)]);

    expect(listScheduledIds()).toEqual([]);
  });

  test.each([-1, 999])("does not schedule a reminder that is due in %i ms", async (delayMs) => {
    await localNotifications.replaceReminders([buildReminder("due", NOW_MS + delayMs)]);

    expect(listScheduledIds()).toEqual([]);
  });

  test("schedules the other reminders if one fails", async () => {
    const error = buildCodedError("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
    center.scheduleNotification.mockRejectedValueOnce(error);
    const reminders = [buildReminder("first"), buildReminder("second")];

    await expect(localNotifications.replaceReminders(reminders)).rejects.toBe(error);

    expect(listScheduledIds()).toEqual(["second"]);
  });
});

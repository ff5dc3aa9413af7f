import type { PushMessage } from "@/lib/notifications/messages";
import { devicePush, localNotifications } from "@/services/device/notifications";
import { NOW_MS } from "@/testing/dates";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.requireMock("expo-notifications");
const message: PushMessage = {
  id: "message",
  title: "Lesson moved",
  body: "Now at 4:00 PM",
  subject: { profileId: "emma", subjectType: "booking", subjectId: "lesson" },
};

/** Shows `message`, and returns what the system reports when the user taps it. */
async function buildTapResponse() {
  await localNotifications.showMessage(message);
  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  return { notification: { request } };
}

afterEach(() => void jest.resetAllMocks());

test("reports a tap while the app runs", async () => {
  const listener = jest.fn();
  devicePush.onMessage(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(await buildTapResponse());

  expect(listener.mock.calls).toEqual([[message]]);
});

test("reports the tap that launched the app, and clears it", async () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(await buildTapResponse());

  devicePush.onMessage(listener);

  expect(listener.mock.calls).toEqual([[message]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ["message", [["message"]]],
  ["other", []],
])("dismissing the id %s removes the presented messages %j", async (dismissedId, expectedCalls) => {
  const { notification } = await buildTapResponse();
  library.getPresentedNotificationsAsync.mockResolvedValue([notification]);

  await localNotifications.dismissMessages(({ id }) => id === dismissedId);

  expect(library.dismissNotificationAsync.mock.calls).toEqual(expectedCalls);
});

test.each([
  [{ status: "granted", granted: true }, true],
  [{ status: "denied", granted: false }, false],
])("reports the permission %j as %s", async (permission, expectedIsAllowed) => {
  library.requestPermissionsAsync.mockResolvedValue(permission);

  expect(await devicePush.requestPermission()).toBe(expectedIsAllowed);
});

describe("reminders", () => {
  const TRIGGER_AT_MS = NOW_MS + 60_000;
  const pendingRequests = new Map<string, object>();
  const listPendingIds = () => [...pendingRequests.keys()];
  const buildReminder = (id: string, triggerAtMs = TRIGGER_AT_MS) => ({
    ...message,
    id,
    triggerAtMs,
  });

  beforeEach(() => {
    pendingRequests.clear();
    library.scheduleNotificationAsync.mockImplementation(async (request: { identifier: string }) =>
      pendingRequests.set(request.identifier, request),
    );
    library.cancelScheduledNotificationAsync.mockImplementation(async (id: string) =>
      pendingRequests.delete(id),
    );
    library.getAllScheduledNotificationsAsync.mockImplementation(async () => [
      ...pendingRequests.values(),
    ]);
  });

  test("leaves only the later reminders after overlapping replacements", async () => {
    await Promise.all(
      ["old", "new"].map((id) => localNotifications.replaceReminders([buildReminder(id)])),
    );

    expect([...pendingRequests.values()]).toMatchObject([
      { identifier: "new", trigger: { type: "date", date: TRIGGER_AT_MS } },
    ]);
  });

  test("keeps a due reminder that the system has not delivered yet", async () => {
    await localNotifications.replaceReminders([buildReminder("late")]);
    jest.setSystemTime(TRIGGER_AT_MS + 1);

    await localNotifications.replaceReminders([buildReminder("late")]);

    expect(listPendingIds()).toEqual(["late"]);
  });

  test("cancels a pending reminder whose trigger has moved into the past", async () => {
    await localNotifications.replaceReminders([buildReminder("moved")]);

    await localNotifications.replaceReminders([buildReminder("moved", NOW_MS - 1)]);

    expect(listPendingIds()).toEqual([]);
  });

  test.each([-1, 999])("does not schedule a reminder that is due in %i ms", async (delayMs) => {
    await localNotifications.replaceReminders([buildReminder("due", NOW_MS + delayMs)]);

    expect(listPendingIds()).toEqual([]);
  });

  test("schedules the other reminders if one fails", async () => {
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Failed to schedule"));
    const reminders = [buildReminder("first"), buildReminder("second")];

    await expect(localNotifications.replaceReminders(reminders)).rejects.toThrow("Failed");

    expect(listPendingIds()).toEqual(["second"]);
  });
});

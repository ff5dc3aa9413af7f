import type { PushMessage } from "@/lib/notifications/messages";
import { devicePush, localNotifications } from "@/services/device/notifications";
import { NOW_MS } from "@/testing/dates";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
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

test("leaves only the later reminders after overlapping replacements", async () => {
  const { scheduleNotificationAsync, cancelAllScheduledNotificationsAsync } = library;
  cancelAllScheduledNotificationsAsync.mockImplementation(scheduleNotificationAsync.mockClear);

  await Promise.all(
    ["old", "new"].map((id) =>
      localNotifications.replaceReminders([{ ...message, id, triggerAtMs: NOW_MS }]),
    ),
  );

  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: "new", trigger: { type: "date", date: NOW_MS } }],
  ]);
});

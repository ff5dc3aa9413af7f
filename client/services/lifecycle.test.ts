// Runs the lifecycle on the real notification adapter; only the library is replaced.
import { AppState, type AppStateStatus } from "react-native";

import { devicePush, localNotifications } from "@/services/device/notifications";
import { startLifecycle } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";
import { buildBooking, buildRecords } from "@/testing/builders";
import { NOW_MS } from "@/testing/dates";
import { createFakePhone, installProfile } from "@/testing/fake-phone";
import { launchSyncedPhone } from "@/testing/launch-runtime";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const library = jest.requireMock("expo-notifications");

async function emitAppState(appState: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(appState);
  await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => void jest.clearAllMocks());

test("a tap on a reminder opens its lesson after a cold start", async () => {
  const services = { ...(await createFakePhone()).services, push: devicePush, localNotifications };
  const firstRuntime = await createRuntime(services);
  await firstRuntime.updatePreferences({ notificationsEnabled: true });
  await installProfile(firstRuntime, "sarah", buildRecords());
  await installProfile(
    firstRuntime,
    "emma",
    buildRecords({ bookings: [buildBooking({ id: "lesson" })] }),
  );
  await firstRuntime.activateProfile("sarah");
  const stopLifecycle = startLifecycle(firstRuntime);
  await jest.advanceTimersByTimeAsync(0);
  stopLifecycle();
  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  library.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  const runtime = await createRuntime(services);
  startLifecycle(runtime);
  await jest.advanceTimersByTimeAsync(0);

  const { activation } = runtime.store.getState();
  expect(activation?.session.profileId).toBe("emma");
  expect(activation?.routes).toMatchObject([{ params: { bookingId: "lesson" } }]);
});

describe("a resume from the background", () => {
  test("pulls what changed meanwhile", async () => {
    const { phone } = await launchSyncedPhone();
    await emitAppState("background");
    const pullCount = phone.server.listRequests("GET /sync").length;

    await emitAppState("active");

    expect(phone.server.listRequests("GET /sync")).toHaveLength(pullCount + 1);
  });

  test("replaces the socket", async () => {
    const { phone } = await launchSyncedPhone();

    await emitAppState("active");

    expect(phone.sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
  });

  test("updates the clock", async () => {
    const { runtime } = await launchSyncedPhone();
    jest.setSystemTime(NOW_MS + 5000);

    await emitAppState("active");

    expect(runtime.store.getState().clockMs).toBe(NOW_MS + 5000);
  });

  test("schedules the reminders again", async () => {
    const { phone } = await launchSyncedPhone();

    await emitAppState("active");

    expect(phone.services.localNotifications.replaceReminders).toHaveBeenCalledTimes(2);
  });
});

// Runs the lifecycle on the real notification adapter and library.
import { AppState, type AppStateStatus } from "react-native";

import { devicePush, localNotifications } from "@/services/device/notifications";
import { startLifecycle } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";
import { buildBooking, buildRecords } from "@/testing/builders";
import { NOW_MS } from "@/testing/dates";
import { createFakePhone, installProfile } from "@/testing/fake-phone";
import { launchRuntime, launchSyncedPhone } from "@/testing/launch-runtime";
import { installNotificationCenter } from "@/testing/notification-center";

async function emitAppState(appState: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(appState);
  await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => void jest.clearAllMocks());

test("a tap on a reminder opens its lesson after a cold start", async () => {
  const center = installNotificationCenter();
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

  center.tapNotification("reminder-emma-lesson");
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

  test("syncs with a token that could not be read at launch", async () => {
    const { phone, stopLifecycle } = await launchSyncedPhone();
    stopLifecycle();
    jest.mocked(AppState.addEventListener).mockClear();
    jest.spyOn(phone.services.tokenStore, "getItem").mockResolvedValueOnce(null);
    await launchRuntime(phone);

    await emitAppState("active");

    expect(phone.server.listRequests("GET /sync").at(-1)?.headers.Authorization).toMatch(/^Bearer/);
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

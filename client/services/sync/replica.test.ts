import { listFailedMutations } from "@/lib/sync/queue";
import { buildBusyBooking } from "@/testing/booking-builders";
import { buildBarn, buildProfile, buildPullResponse } from "@/testing/builders";
import { getInstantInDays, NOW_MS, TUESDAY } from "@/testing/dates";
import { buildSaveHorse, launchRuntime, launchSyncedPhone } from "@/testing/launch-runtime";
import { buildNotification } from "@/testing/notification-builders";

function buildRemovalResponse() {
  const profiles = [buildProfile({ id: "emma", state: "removed" })];
  return buildPullResponse({ revision: 0, isSnapshot: true, barn: buildBarn(), profiles });
}

test("an unsent change is reported as rejected when the member is removed", async () => {
  const { session, getState } = await launchSyncedPhone({ isOnline: false });
  await session.enqueueMutations(buildSaveHorse("Juniper"));

  await session.replica.applyPull(buildRemovalResponse());

  expect(listFailedMutations(getState().queue)).toMatchObject([{ outcome: { code: "forbidden" } }]);
  expect(getState().records.horses).toEqual([]);
});

test("an applied change does not stay on screen when the member is removed", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  phone.server.setRoute("GET /sync", buildRemovalResponse);

  await session.enqueueMutations(buildSaveHorse("Juniper"));
  await session.requestSync();

  expect(getState()).toMatchObject({ queue: [], records: { horses: [] } });
});

test.each([
  { serverTime: "2027-01-13T04:59:00Z", expectedCount: 1 },
  { serverTime: "2027-01-13T05:00:00Z", expectedCount: 0 },
])(
  "a busy record lasts until the barn's midnight: $expectedCount at $serverTime",
  async ({ serverTime, expectedCount }) => {
    const { runtime, session, getState } = await launchSyncedPhone({ isOnline: false });
    const busyBookings = [buildBusyBooking({ id: "busy", date: TUESDAY })];
    await session.replica.applyPull(buildPullResponse({ revision: 2, busyBookings }));

    await session.replica.applyPull(buildPullResponse({ revision: 2, serverTime }));

    const rows = await runtime.database.queryRows("SELECT id FROM records WHERE id = 'busy'", []);
    expect(rows).toHaveLength(expectedCount);
    expect(getState().records.busyBookings).toHaveLength(expectedCount);
  },
);

test("a snapshot does not show an old notification again", async () => {
  const { phone, runtime, session, syncServer } = await launchSyncedPhone();
  await runtime.updatePreferences({ notificationsEnabled: true });
  syncServer.records.notifications = [buildNotification({ createdAt: getInstantInDays(-40) })];

  await session.requestSync();

  expect(phone.services.localNotifications.showMessage).not.toHaveBeenCalled();
});

test("a record with an unknown date field is still loaded after a restart", async () => {
  const { phone, session, stopLifecycle } = await launchSyncedPhone({ isOnline: false });
  const profiles = [{ ...buildProfile({ id: "emma" }), createdAt: getInstantInDays(-400) }];
  await session.replica.applyPull(buildPullResponse({ revision: 2, profiles }));
  stopLifecycle();

  const { getState } = await launchRuntime(phone);

  expect(getState().profile.id).toBe("emma");
});

test("a response that waited while the app was suspended does not set the clock back", async () => {
  const { phone, session } = await launchSyncedPhone();
  const resumedAtMs = Date.parse(getInstantInDays(1));
  phone.server.setRoute("GET /sync", () => {
    jest.setSystemTime(resumedAtMs);
    return buildPullResponse({ serverTime: new Date(NOW_MS).toISOString() });
  });

  await session.requestSync();

  expect(session.getServerTimeMs()).toBe(resumedAtMs);
});

import { startShowingMessages } from "@/services/notifications/messages";
import { createRuntime } from "@/services/runtime";
import { buildBarn, buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { createFakePhone, installProfile } from "@/testing/fake-phone";
import { buildNotification } from "@/testing/notification-builders";

/** Starts a phone that has notifications on, and Emma's profile. */
async function startPhone() {
  const { services } = await createFakePhone();
  const runtime = await createRuntime(services);
  await runtime.updatePreferences({ notificationsEnabled: true });
  const session = await installProfile(runtime, "emma", buildRecords());
  startShowingMessages(runtime);
  return { runtime, session, ...services.localNotifications };
}

const notifications = [buildNotification({ title: "Lesson moved" })];
const snapshot = buildPullResponse({ ...buildRecords({ notifications }), isSnapshot: true });

test("shows a notification once, although a snapshot brings it again", async () => {
  const { session, showMessage } = await startPhone();

  await session.replica.applyPull(buildPullResponse({ revision: 2, notifications }));
  await session.replica.applyPull(snapshot);

  expect(showMessage.mock.calls).toMatchObject([[{ title: "Lesson moved" }]]);
});

test("shows a notification of a profile that was added after the start", async () => {
  const { runtime, showMessage } = await startPhone();
  const { replica } = await installProfile(runtime, "sarah", buildRecords());

  await replica.applyPull(
    buildPullResponse({
      revision: 2,
      notifications: [buildNotification({ profileId: "sarah" })],
    }),
  );

  expect(showMessage.mock.calls).toMatchObject([[{ subject: { profileId: "sarah" } }]]);
});

test("does not show the backlog of a first sync", async () => {
  const { runtime, showMessage } = await startPhone();
  const accountProfile = { profile: buildProfile({ id: "sarah" }), barn: buildBarn() };
  const { replica } = await runtime.addProfile("account", accountProfile);

  await replica.applyPull(snapshot);

  expect(showMessage).not.toHaveBeenCalled();
});

test("shows nothing while notifications are off", async () => {
  const { runtime, session, showMessage } = await startPhone();
  await runtime.updatePreferences({ notificationsEnabled: false });

  await session.replica.applyPull(snapshot);

  expect(showMessage).not.toHaveBeenCalled();
});

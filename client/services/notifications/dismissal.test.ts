import { startDismissingMessages } from "@/services/notifications/dismissal";
import { createRuntime } from "@/services/runtime";
import { buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { createFakePhone, installProfile } from "@/testing/fake-phone";
import { buildNotification } from "@/testing/notification-builders";

const PRESENTED_MESSAGES = [
  { id: "moved", subject: { profileId: "emma" } },
  { id: "reminder", subject: { profileId: "emma" } },
  { id: "removal", subject: { profileId: "emma" } },
  { id: "other-profile", subject: { profileId: "jack" } },
];

/** Starts a phone with Emma's profile, whose inbox has the message "moved". */
async function startPhone() {
  const { services } = await createFakePhone();
  const runtime = await createRuntime(services);
  const notifications = [buildNotification({ id: "moved" })];
  const session = await installProfile(runtime, "emma", buildRecords({ notifications }));
  startDismissingMessages(runtime);
  const listDismissedIds = () =>
    services.localNotifications.dismissMessages.mock.calls
      .flatMap(([isMatch]) => PRESENTED_MESSAGES.filter(isMatch))
      .map(({ id }) => id);
  return { runtime, session, listDismissedIds };
}

test("dismisses a message that the server erased", async () => {
  const { session, listDismissedIds } = await startPhone();

  await session.replica.applyPull(buildPullResponse({ revision: 2, removedIds: ["moved"] }));

  expect(listDismissedIds()).toEqual(["moved"]);
});

test("dismisses a removed member's messages and reminders, except the removal's", async () => {
  const { session, listDismissedIds } = await startPhone();

  await session.replica.applyPull(
    buildPullResponse({
      revision: 0,
      isSnapshot: true,
      profiles: [buildProfile({ id: "emma", state: "removed" })],
      notifications: [buildNotification({ id: "removal" })],
    }),
  );

  expect(listDismissedIds()).toEqual(["moved", "reminder"]);
});

test("dismisses every message of a profile that is erased from the phone", async () => {
  const { runtime, session, listDismissedIds } = await startPhone();

  await runtime.eraseProfiles([session]);

  expect(listDismissedIds()).toEqual(["moved", "reminder", "removal"]);
});

import { act, screen, userEvent } from "@testing-library/react-native";

import { buildBooking, buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { pressButton } from "@/testing/form-actions";
import { buildSaveHorse } from "@/testing/launch-runtime";
import { buildNotification } from "@/testing/notification-builders";
import { renderApp } from "@/testing/render-app";
import type { StackRoute } from "@/types/routes";

/** Renders a phone on which Emma is active, and whose other profile, Jack, has a lesson. */
async function renderFamily(route?: StackRoute) {
  const records = buildRecords({
    profiles: [buildProfile({ id: "jack", displayName: "Jack Ward" })],
    bookings: [buildBooking({ clientProfileId: "jack" })],
  });
  const app = await renderApp({
    profileId: "emma",
    otherProfiles: [{ profileId: "jack", records }],
    route,
  });
  const jack = app.runtime.findSession("jack");
  const notifications = [buildNotification({ profileId: "jack", title: "Lesson moved" })];
  const notifyJack = () =>
    act(() => jack?.replica.applyPull(buildPullResponse({ revision: 2, notifications })));
  return { ...app, jack, notifyJack };
}

async function openJacksLesson() {
  const app = await renderFamily({ name: "CombinedSchedule", params: undefined });
  await pressButton(/Jumping/);
  await screen.findByText("Add to calendar");
  return app;
}

test("another profile's unread message shows on the header and in the switcher", async () => {
  await (await renderFamily()).notifyJack();

  await pressButton(/1 to review\. Switch profile$/);

  expect(screen.getByRole("radio", { name: /^Jack Ward.*1 unread message$/ })).toBeVisible();
});

test("another profile's refused change shows on the header and in the switcher", async () => {
  const { jack, server, setOnline } = await renderFamily();
  server.setError("POST /sync", 403, { code: "member_expired" });
  await act(() => jack?.enqueueMutations(buildSaveHorse("Clover")));
  await act(async () => setOnline(true));

  await pressButton(/1 to review\. Switch profile$/);

  expect(
    screen.getByRole("radio", { name: /^Jack Ward.*1 change didn’t go through$/ }),
  ).toBeVisible();
});

test("a notification names its rider", async () => {
  const { runtime, services, notifyJack } = await renderFamily();
  await act(() => runtime.updatePreferences({ notificationsEnabled: true }));

  await notifyJack();

  expect(services.localNotifications.showMessage.mock.lastCall[0].title).toBe(
    "Jack Ward · Lesson moved",
  );
});

test("the booking form names its rider", async () => {
  await renderFamily();

  await userEvent.press(await screen.findByRole("tab", { name: "Lesson" }));
  await userEvent.press(await screen.findByText(/^10:00/));

  expect(await screen.findByText("For Emma Ward")).toBeVisible();
});

test("a calendar event names its rider", async () => {
  const { services } = await openJacksLesson();

  await pressButton("Add to calendar");

  expect(services.addCalendarEvent.mock.lastCall[0].title).toMatch(/^Jack Ward · Jumping/);
});

test("Back from another profile's booking returns to Everyone’s schedule", async () => {
  await openJacksLesson();

  await pressButton("Back");

  expect(await screen.findByRole("heading", { name: "Everyone’s schedule" })).toBeVisible();
});

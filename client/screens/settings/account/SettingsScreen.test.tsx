import { screen, userEvent } from "@testing-library/react-native";

import { createFakePhone } from "@/testing/fake-phone";
import { pickOption, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const route = { name: "Settings", params: undefined } as const;
const account = { email: "emma@example.com", emailNotificationsEnabled: true };

async function renderOnline() {
  const phone = await createFakePhone({ isOnline: true });
  phone.server.setRoute("GET /account", () => account);
  return renderApp({ profileId: "emma", route, phone });
}

function getNotificationSwitch() {
  return screen.getByRole("switch", { name: /^Notifications/ });
}

test("does not ask for permission when it opens", async () => {
  const { services } = await renderApp({ profileId: "emma", route });

  expect(services.push.requestPermission).not.toHaveBeenCalled();
});

test("asks for permission when notifications are turned on", async () => {
  const { services } = await renderApp({ profileId: "emma", route });

  await userEvent.press(getNotificationSwitch());

  expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  expect(getNotificationSwitch()).toBeChecked();
});

test("explains a denied permission and leaves notifications off", async () => {
  const { services } = await renderApp({ profileId: "emma", route });
  services.push.requestPermission.mockResolvedValue(false);

  await userEvent.press(getNotificationSwitch());

  expect(screen.getByText(/settings block notifications/)).toBeVisible();
  expect(getNotificationSwitch()).not.toBeChecked();
});

test("stores the chosen reminder lead time", async () => {
  const { runtime } = await renderApp({ profileId: "emma", route });
  await userEvent.press(getNotificationSwitch());

  await pickOption(/2 hours before/, "30 minutes before");

  expect(runtime.store.getState().preferences.reminderLeadMinutes).toBe(30);
});

test("offers to add an email to an account that has none", async () => {
  await renderApp({ profileId: "emma", email: null, route });

  expect(await screen.findByRole("button", { name: /Add your email/ })).toBeVisible();
});

test("turns email updates off", async () => {
  const { server } = await renderOnline();
  server.setRoute("PATCH /account", ({ body }) => ({ ...account, ...body }));

  await pressControl("switch", /Email updates/);

  expect(screen.getByRole("switch", { name: /Email updates/ })).not.toBeChecked();
});

test("keeps email updates on and says why if the change fails", async () => {
  await renderOnline();

  await pressControl("switch", /Email updates/);

  expect(await screen.findByText(/Check your signal/)).toBeVisible();
  expect(screen.getByRole("switch", { name: /Email updates/ })).toBeChecked();
});

test("shows the account's email when offline", async () => {
  await renderApp({ profileId: "emma", email: account.email, route });

  expect(screen.getByText(account.email)).toBeVisible();
});

test("offers to sign in again once the server refuses the token", async () => {
  const phone = await createFakePhone({ isOnline: true });
  phone.server.setError("GET /sync", 401, { code: "invalid_token" });

  await renderApp({ profileId: "emma", route, phone });

  expect(await screen.findByRole("button", { name: /Sign in again/ })).toBeVisible();
});

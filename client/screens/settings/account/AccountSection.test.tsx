import { act, screen } from "@testing-library/react-native";

import type { Profile } from "@/lib/core/records";
import { buildBarn, buildProfile, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const REMOVE_LABEL = "Remove profile from this phone";

interface Options {
  email?: string | null;
  isOnline?: boolean;
  state?: Profile["state"];
}

/** Opens Emma's settings on a phone that also has Jack, of her account, and Sarah, of another. */
async function renderSettings({
  email = "ward@example.com",
  isOnline = true,
  state = "active",
}: Options = {}) {
  const emma = buildProfile({ id: "emma", displayName: "Emma Ward", state });
  const jack = buildProfile({ id: "jack", displayName: "Jack Ward" });
  const sarah = buildProfile({ id: "sarah", role: "trainer", accountId: "other-account" });
  const records = buildRecords({ profiles: [emma, jack, sarah] });
  const phone = await createFakePhone({ isOnline });
  phone.server.setRoute("GET /account", () => ({ email, emailNotificationsEnabled: true }));
  phone.server.setRoute("POST /auth/sign-out", () => null);
  phone.server.setRoute("DELETE /account", () => null);
  phone.server.setRoute("GET /profiles", () => []);
  const { runtime } = await renderApp({
    profileId: "emma",
    email,
    records,
    otherProfiles: ["jack", "sarah"].map((profileId) => ({ profileId, records })),
    route: { name: "Settings", params: undefined },
    phone,
  });
  // Set after the launch, which would otherwise put Fox Hollow on the phone.
  phone.server.setRoute("GET /profiles", () => [
    { profile: emma, barn: records.barn },
    { profile: buildProfile({ role: "barn" }), barn: buildBarn({ name: "Fox Hollow" }) },
  ]);
  return {
    ...phone,
    runtime,
    listProfileIds: () => runtime.store.getState().sessions.map(({ profileId }) => profileId),
    getConfirmationMessage: () => phone.services.confirmAction.mock.lastCall[0].message,
  };
}

test.each([
  ["Sign out", ["sarah"]],
  [REMOVE_LABEL, ["jack", "sarah"]],
  ["Delete account", ["sarah"]],
])("%s leaves %j on the phone", async (label, expectedIds) => {
  const { listProfileIds } = await renderSettings();

  await pressButton(label);

  expect(listProfileIds()).toEqual(expectedIds);
});

test.each(["Sign out", REMOVE_LABEL, "Delete account"])(
  "%s does nothing unless confirmed",
  async (label) => {
    const { services, listProfileIds } = await renderSettings();
    services.confirmAction.mockResolvedValue(false);

    await pressButton(label);

    expect(listProfileIds()).toEqual(["emma", "jack", "sarah"]);
  },
);

test("signing out revokes the account’s token", async () => {
  const { server } = await renderSettings();

  await pressButton("Sign out");

  const [request] = server.listRequests("POST /auth/sign-out");
  expect(request?.headers.Authorization).toBe("Bearer token-of-account");
});

test("signing out offline erases the token", async () => {
  const { services } = await renderSettings({ isOnline: false });

  await pressButton("Sign out");

  expect(await services.tokenStore.getItem("account")).toBeNull();
});

test.each([
  ["Sign out", {}, "Jack Ward at Maple Stables and Emma Ward at Maple Stables"],
  ["Sign out", { email: null }, "you won’t be able to sign back in"],
  [REMOVE_LABEL, { email: null, isOnline: false }, "you won’t be able to sign back in"],
  [REMOVE_LABEL, { isOnline: false }, "sign back in with ward@example.com"],
  ["Delete account", {}, "• Emma Ward at Maple Stables\n• Fox Hollow: the whole barn"],
])("the confirmation of %s with %j says %j", async (label, options, expectedText) => {
  const { getConfirmationMessage } = await renderSettings(options);

  await pressButton(label);

  expect(getConfirmationMessage()).toContain(expectedText);
});

test.each(["Sign out", REMOVE_LABEL])("%s warns of unsent changes", async (label) => {
  const { runtime, getConfirmationMessage } = await renderSettings({ isOnline: false });
  const draft = { type: "deleteHorse", payload: { horseId: "juniper" } } as const;
  await act(async () => runtime.findSession("emma")?.enqueueMutations(draft));

  await pressButton(label);

  expect(getConfirmationMessage()).toContain("1 change not sent yet will be lost.");
});

test.each(["pending", "rejected", "removed", "expired"] as const)(
  "deletes the account of a profile that is %s",
  async (state) => {
    const { server } = await renderSettings({ state });

    await pressButton("Delete account");

    expect(server.listRequests("DELETE /account")).toHaveLength(1);
  },
);

test("shows no deletion notice if a sync learns of the user’s own deletion first", async () => {
  const { server, runtime } = await renderSettings();
  server.setRoute("DELETE /account", async () => {
    server.setError("GET /sync", 410, { code: "account_deleted" });
    await runtime.findSession("jack")?.requestSync();
    server.setError("GET /sync", 503, { code: "service_unavailable" });
  });

  await pressButton("Delete account");

  await screen.findByRole("tab", { name: "Home" });
  expect(screen.queryByText(/has been deleted/)).toBeNull();
});

test("keeps every profile and says why if the deletion fails", async () => {
  const { server, listProfileIds } = await renderSettings();
  server.setError("DELETE /account", 503, { code: "service_unavailable" });

  await pressButton("Delete account");

  expect(screen.getByText(/having trouble/)).toBeVisible();
  expect(listProfileIds()).toEqual(["emma", "jack", "sarah"]);
});

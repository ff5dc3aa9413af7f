import { screen } from "@testing-library/react-native";

import { renderAsDelegate } from "@/testing/delegates";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const ROUTE = { name: "Settings", params: undefined } as const;
const CASES = [
  ["Leave this barn", "emma", "POST /memberships/emma/leave"],
  ["Delete this barn", "owner", "DELETE /barns/maple"],
];

test.each(CASES)("%s takes the profile off the phone", async (label, profileId, request) => {
  const phone = await createFakePhone({ isOnline: true });
  phone.server.setRoute(request, () => null);
  await renderApp({ profileId, route: ROUTE, phone });

  await pressButton(new RegExp(label));

  expect(await screen.findByText("How will you use it?")).toBeVisible();
  expect(phone.server.listRequests(request)).toHaveLength(1);
});

test.each(CASES)("%s keeps the profile without a connection", async (label, profileId) => {
  const { runtime } = await renderApp({ profileId, email: null, route: ROUTE });

  await pressButton(new RegExp(label));

  expect(await screen.findByText(/^Can’t reach Tackboard/)).toBeVisible();
  expect(runtime.findSession(profileId)).toBeDefined();
});

test.each(CASES)("a delegate is not offered %s", async (label, profileId) => {
  await renderAsDelegate(profileId, ROUTE);

  expect(await screen.findByText("Shared with you")).toBeVisible();
  expect(screen.queryByText(label)).toBeNull();
});

test("a delegate who deletes their account is told that the barn stays", async () => {
  const { services } = await renderAsDelegate("owner", ROUTE);
  services.confirmAction.mockResolvedValue(false);

  await pressButton("Delete account");

  const { message } = services.confirmAction.mock.lastCall[0];
  expect(message).toContain("You lose the use of Maple Stables.");
  expect(message).not.toContain("the whole barn");
});

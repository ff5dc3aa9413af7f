import { screen } from "@testing-library/react-native";

import { buildProfile } from "@/testing/builders";
import { fillField, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone, findTabHeader, verifyEmail } from "@/testing/sign-up";

async function startAsReturningOwner() {
  const phone = await createSignUpPhone([buildProfile({ role: "barn" })]);
  await renderApp({ profileId: null, phone });
  await pressButton(/I run a barn/);
  await verifyEmail();
}

test("a returning owner opens their barn", async () => {
  await startAsReturningOwner();

  await pressButton(/Open Maple Stables/);

  expect(await findTabHeader("Maple Stables")).toBeVisible();
});

test("a returning owner can go on to create another barn", async () => {
  await startAsReturningOwner();

  await pressButton("Create another barn");

  expect(screen.queryByText("Welcome back")).toBeNull();
  expect(screen.getByLabelText("Barn name")).toBeVisible();
});

test("joining again opens the existing profile that the server returns", async () => {
  const emma = buildProfile({ id: "emma", displayName: "Emma Ward" });
  const phone = await createSignUpPhone([emma]);
  phone.server.setRoute("POST /join", () => emma);
  const route = { name: "JoinBarn", params: { role: "client" } } as const;
  const { runtime } = await renderApp({ profileId: "emma", route, phone });

  await fillField("Join code", "K7M4QX");
  await fillField("Your name", "emma ward");
  await pressButton("Join barn");

  expect(await findTabHeader("Emma")).toBeVisible();
  expect(runtime.store.getState().sessions).toHaveLength(1);
});

test("an account without a profile can be deleted", async () => {
  const { server } = await renderApp({ profileId: null, phone: await createSignUpPhone() });
  server.setRoute("DELETE /account", () => null);
  await pressButton("I already have an account");
  await verifyEmail();

  await pressButton("Delete account");

  expect(await screen.findByText("Your account has been deleted.")).toBeVisible();
  expect(server.listRequests("DELETE /account")[0]?.headers.Authorization).toBe(
    "Bearer token-of-verified",
  );
});

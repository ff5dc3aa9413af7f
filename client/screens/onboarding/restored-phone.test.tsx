import { screen } from "@testing-library/react-native";

import { buildProfile } from "@/testing/builders";
import { fillField, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone, findTabHeader, verifyEmail } from "@/testing/sign-up";

/** Launches a phone that has the database without the token, and follows its sign-in banner. */
async function openSignIn(profileId: string) {
  const phone = await createSignUpPhone([buildProfile({ id: "emma", accountId: "verified" })]);
  jest.spyOn(phone.services.tokenStore, "getItem").mockResolvedValue(null);
  phone.server.setError("GET /sync", 401, { code: "invalid_token" });
  const { runtime } = await renderApp({ profileId, phone });
  await pressButton("Sign in");
  return () => runtime.store.getState().activation?.session.getHeaders().Authorization;
}

test("an account with an email signs in to its profile", async () => {
  const getAuthorization = await openSignIn("emma");

  await verifyEmail();

  expect(await findTabHeader("Emma")).toBeVisible();
  expect(getAuthorization()).toBe("Bearer token-of-verified");
});

test("an account without an email joins again under a new account", async () => {
  const getAuthorization = await openSignIn("emma");

  await pressButton("Join again");
  await fillField("Join code", "K7M4QX");
  await fillField("Your name", "Emma Ward");
  await pressButton("Join barn");

  expect(await findTabHeader("Emma")).toBeVisible();
  expect(getAuthorization()).toBe("Bearer token-of-anonymous");
});

test("a barn is not offered to join again", async () => {
  await openSignIn("owner");

  expect(await screen.findByText("Welcome back")).toBeVisible();
  expect(screen.queryByText("Join again")).toBeNull();
});

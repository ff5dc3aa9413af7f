import { screen } from "@testing-library/react-native";

import { createRuntime } from "@/services/runtime";
import { buildTokenResponse } from "@/testing/builders";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone, findTabHeader, verifyEmail } from "@/testing/sign-up";

async function addEmail(resultingAccountId: string) {
  const phone = await createSignUpPhone();
  phone.server.setRoute("POST /account/email", () => buildTokenResponse(resultingAccountId));
  const route = { name: "Email", params: { purpose: "addEmail" } } as const;
  const app = await renderApp({ profileId: "emma", email: null, route, phone });
  await verifyEmail();
  await screen.findByRole("heading", { name: "Email added" });
  return app;
}

test("returns to the screen that asked for the email", async () => {
  await addEmail("account");

  await pressButton("Done");

  expect(await findTabHeader("Emma")).toBeVisible();
});

test.each(["account", "existing"])(
  "syncs the profile as %s when that account has the email",
  async (accountId) => {
    const { runtime } = await addEmail(accountId);

    expect(runtime.findSession("emma")?.getHeaders()).toMatchObject({
      Authorization: `Bearer token-of-${accountId}`,
    });
  },
);

test("deletes the token of an account that was merged", async () => {
  const { runtime } = await addEmail("existing");

  expect(runtime.accounts.getToken("account")).toBeNull();
});

test("knows the account's email after a restart", async () => {
  const { services } = await addEmail("account");

  const { accounts } = await createRuntime(services);

  expect(accounts.getEmail("account")).toBe("ann@example.com");
});

test("names the email that an attempt with a lost response stored", async () => {
  const phone = await createSignUpPhone();
  phone.server.setError("POST /account/email", 409, { code: "invalid_state" });
  phone.server.setRoute("POST /auth/refresh", () => buildTokenResponse("account"));
  phone.server.setRoute("GET /account", () => ({ id: "account", email: "first@example.com" }));
  const route = { name: "Email", params: { purpose: "addEmail" } } as const;
  await renderApp({ profileId: "emma", email: null, route, phone });

  await verifyEmail();

  expect(await screen.findByRole("heading", { name: "Your first try went through" })).toBeVisible();
  expect(screen.getByText(/^Sign in with first@example.com/)).toBeVisible();
});

import { screen } from "@testing-library/react-native";

import { createRuntime } from "@/services/runtime";
import { buildBarn, buildProfile } from "@/testing/builders";
import { fillField, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone, findTabHeader, submitEmail, verifyEmail } from "@/testing/sign-up";

async function startSignIn(profiles = [buildProfile()]) {
  const app = await renderApp({ profileId: null, phone: await createSignUpPhone(profiles) });
  await pressButton("I already have an account");
  return app;
}

test("opens the account's only profile once six digits are entered", async () => {
  await startSignIn();

  await verifyEmail();

  expect(await findTabHeader("Leo")).toBeVisible();
});

test("offers the choice of several profiles, without the closed ones", async () => {
  await startSignIn([buildProfile(), buildProfile(), buildProfile({ state: "rejected" })]);

  await verifyEmail();

  expect(await screen.findAllByRole("radio", { name: /Leo Grant/ })).toHaveLength(2);
});

test("signs up under an account that has no profile", async () => {
  const { server } = await startSignIn([]);
  await verifyEmail();

  await pressButton(/I ride or own a horse/);
  await fillField("Join code", "K7M4QX");
  await fillField("Your name", "Ann Lee");
  await pressButton("Join barn");

  await findTabHeader("Ann");
  expect(server.listRequests("POST /join")[0]?.headers.Authorization).toBe(
    "Bearer token-of-verified",
  );
});

test("stays signed in after a restart", async () => {
  const { services } = await startSignIn();
  await verifyEmail();
  await findTabHeader("Leo");

  const { accounts } = await createRuntime(services);

  expect(accounts.getToken("verified")).toBe("token-of-verified");
});

test("stores no token for an account that has no profile", async () => {
  const { services } = await startSignIn([]);

  await verifyEmail();

  await screen.findByText(/Signed in as ann@example.com/);
  expect(await services.tokenStore.getItem("verified")).toBeNull();
});

test("clears a wrong code and says so", async () => {
  const { server } = await startSignIn();
  server.setError("POST /auth/verify", 401, { code: "invalid_sign_in_code" });

  await verifyEmail();

  expect(await screen.findByRole("alert")).toHaveTextContent("That code is wrong or has expired.");
  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

test("does not redeem the code again when only the profiles failed to load", async () => {
  const { server } = await startSignIn();
  server.setError("GET /profiles", 400, { code: "internal_error" });
  await verifyEmail();
  await screen.findByText(/Something went wrong/);
  server.setRoute("GET /profiles", () => [{ profile: buildProfile(), barn: buildBarn() }]);

  await pressButton("Continue");

  await findTabHeader("Leo");
  expect(server.listRequests("POST /auth/verify")).toHaveLength(1);
});

test("sends a new code on request", async () => {
  const { server } = await startSignIn();
  await submitEmail();

  await pressButton("Send a new code");

  expect(await screen.findByText("A new code is on its way.")).toBeVisible();
  expect(server.listRequests("POST /auth/code")).toHaveLength(2);
});

import { screen } from "@testing-library/react-native";

import { buildSharingMessage } from "@/lib/profiles/invitation-codes";
import { buildBarn, buildProfile } from "@/testing/builders";
import { fillField, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone, findTabHeader, verifyEmail } from "@/testing/sign-up";

const REQUEST = "POST /invitations/accept";

async function openInvitationForm() {
  const { server } = await renderApp({ profileId: null, phone: await createSignUpPhone() });
  await pressButton("More options");
  await pressButton("Use a shared profile");
  await verifyEmail();
  return server;
}

async function submitCode(text: string) {
  await fillField("Invitation code", text);
  await pressButton("Add the profile");
}

test.each([
  ["a code in lower case with spaces", " k7m4q x9p2d "],
  ["a pasted message", buildSharingMessage("Leo Grant at Maple Stables", "K7M4QX9P2D")],
])("%s opens the shared profile", async (_, text) => {
  const server = await openInvitationForm();
  const accountProfile = { profile: buildProfile(), barn: buildBarn() };
  server.setRoute(REQUEST, () => accountProfile);
  server.setRoute("GET /profiles", () => [accountProfile]);

  await submitCode(text);

  expect(await findTabHeader("Leo")).toBeVisible();
  expect(server.listRequests(REQUEST)[0]?.body).toEqual({ code: "K7M4QX9P2D" });
});

test("a join code is not sent", async () => {
  const server = await openInvitationForm();

  await submitCode("K7M 4QX");

  expect(await screen.findByText("The code has ten letters and digits.")).toBeVisible();
  expect(server.listRequests(REQUEST)).toEqual([]);
});

test.each([
  [404, { code: "not_found" }, /wrong, used or out of date/],
  [409, { code: "invalid_state" }, /already yours/],
  [409, { code: "invalid_state", reason: "delegate_limit_reached" }, /as many people/],
] as const)("explains status %i with %j", async (status, body, expectedText) => {
  const server = await openInvitationForm();
  server.setError(REQUEST, status, body);

  await submitCode("K7M4QX9P2D");

  expect(await screen.findByText(expectedText)).toBeVisible();
});

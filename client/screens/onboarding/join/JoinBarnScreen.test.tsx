import { act, screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone, findTabHeader } from "@/testing/sign-up";

async function openJoinForm(profileId: string | null = null, choice = /I ride or own a horse/) {
  const route = { name: "Welcome", params: undefined } as const;
  const app = await renderApp({ profileId, route, phone: await createSignUpPhone() });
  await pressButton(choice);
  await fillField("Join code", " k7m-4qx ");
  await fillField("Your name", "Ann Lee");
  return app;
}

test("a client is in the barn after entering a code and a name", async () => {
  const { server } = await openJoinForm();

  await pressButton("Join barn");

  expect(await findTabHeader("Ann")).toBeVisible();
  expect(server.listRequests("POST /join")).toMatchObject([
    { body: { role: "client", joinCode: "K7M4QX", displayName: "Ann Lee" } },
  ]);
});

test("sends a trainer's offers", async () => {
  const { server } = await openJoinForm(null, /I’m a trainer/);

  await pressControl("checkbox", /Lessons/);
  await pressButton("Join barn");

  await findTabHeader("Ann");
  expect(server.listRequests("POST /join")).toMatchObject([
    { body: { role: "trainer", offersLessons: false, offersTraining: true } },
  ]);
});

test.each([
  ["invalid_join_code", /No barn has that code/],
  ["barn_expired", /That barn is paused/],
] as const)("explains %s under the code", async (code, expectedText) => {
  const { server } = await openJoinForm();
  server.setError("POST /join", 403, { code });

  await pressButton("Join barn");

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedText);
});

test("a retry reuses the anonymous account and the profile id", async () => {
  const { server } = await openJoinForm();
  server.setError("POST /join", 503, { code: "service_unavailable" });

  await pressButton("Join barn");
  await pressButton("Join barn");

  const [firstRequest, secondRequest] = server.listRequests("POST /join");
  expect(secondRequest?.body).toMatchObject({ id: firstRequest?.body.id });
  expect(server.listRequests("POST /auth/anonymous")).toHaveLength(1);
});

describe("an edited retry after a lost response", () => {
  async function retryWithOtherName() {
    const { server } = await openJoinForm();
    server.loseNextResponse("POST /join");
    await pressButton("Join barn");
    await fillField("Your name", "Anna Lee");
    await pressButton("Join barn");
  }

  test("says that the first attempt went through", async () => {
    await retryWithOtherName();

    expect(await screen.findByText(/^You joined Maple Stables as Ann Lee\./)).toBeVisible();
  });

  test("continues to the first attempt's profile", async () => {
    await retryWithOtherName();

    await pressButton("Continue");

    expect(await findTabHeader("Ann")).toBeVisible();
  });
});

test("an edited retry is sent if the first attempt never arrived", async () => {
  const { server } = await openJoinForm();
  server.setError("POST /join", 503, { code: "service_unavailable" });
  await pressButton("Join barn");

  await fillField("Your name", "Anna Lee");
  await pressButton("Join barn");

  expect(server.listRequests("POST /join")[1]?.body).toMatchObject({ displayName: "Anna Lee" });
});

test("keeps the input when there is no connection", async () => {
  const { setOnline } = await openJoinForm();
  act(() => setOnline(false));

  await pressButton("Join barn");

  expect(await screen.findByText(/Can’t reach Tackboard/)).toBeVisible();
  expect(screen.getByLabelText("Join code")).toHaveDisplayValue("k7m4qx");
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Ann Lee");
});

test("adds the profile to the active account", async () => {
  const { server } = await openJoinForm("emma");

  await pressButton("Join barn");

  await findTabHeader("Ann");
  expect(server.listRequests("POST /join")[0]?.headers.Authorization).toBe(
    "Bearer token-of-account",
  );
});

test("adds the profile to a separate account on request", async () => {
  const { server } = await openJoinForm("emma");

  await pressControl("switch", /Separate account/);
  await pressButton("Join barn");

  await findTabHeader("Ann");
  expect(server.listRequests("POST /join")[0]?.headers.Authorization).toBe(
    "Bearer token-of-anonymous",
  );
});

import { screen, waitFor } from "@testing-library/react-native";

import { buildProfile, buildTokenResponse } from "@/testing/builders";
import { fillField, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone, findTabHeader, verifyEmail } from "@/testing/sign-up";

async function openBarnForm() {
  await pressButton(/I run a barn/);
  await verifyEmail();
  await screen.findByRole("checkbox", { name: "Jumping" });
}

async function submitBarn() {
  await fillField("Barn name", "Maple Stables");
  await pressControl("checkbox", "Jumping");
  await pressButton("Create barn");
  await findTabHeader("Maple Stables");
}

test("creates the barn in the phone's time zone, with a category that was only typed", async () => {
  const { server } = await renderApp({ profileId: null, phone: await createSignUpPhone() });
  await openBarnForm();

  await fillField("Add your own", "Vaulting");
  await submitBarn();

  expect(server.listRequests("POST /barns")[0]?.body).toMatchObject({
    name: "Maple Stables",
    timeZone: "America/New_York",
    categoryIds: ["jumping"],
    newCategoryNames: ["Vaulting"],
    websiteUrl: null,
  });
});

test("queues the edit of a retry after a lost response", async () => {
  const { server, listQueuedDrafts } = await renderApp({
    profileId: null,
    phone: await createSignUpPhone(),
  });
  await openBarnForm();
  server.loseNextResponse("POST /barns");
  await fillField("Barn name", "Mapel Stables");
  await fillField("Add your own", "Vaulting");
  await pressButton("Create barn");

  await submitBarn();

  await waitFor(() =>
    expect(listQueuedDrafts()).toMatchObject([
      { type: "saveBarn", payload: { name: "Maple Stables" } },
    ]),
  );
});

test("requires a name and a category", async () => {
  await renderApp({ profileId: null, phone: await createSignUpPhone() });
  await openBarnForm();

  await pressButton("Create barn");

  expect(await screen.findByText("Enter your barn’s name.")).toBeVisible();
  expect(screen.getByText("Pick or add at least one category.")).toBeVisible();
});

test("gives the email and the barn to an active account that has no email", async () => {
  const phone = await createSignUpPhone();
  phone.server.setRoute("POST /account/email", () => buildTokenResponse("account"));
  await renderApp({
    profileId: "emma",
    email: null,
    route: { name: "Welcome", params: undefined },
    phone,
  });
  await openBarnForm();

  await submitBarn();

  expect(phone.server.listRequests("POST /barns")[0]?.headers.Authorization).toBe(
    "Bearer token-of-account",
  );
});

test("goes back to a profile that the verified account already has", async () => {
  await renderApp({ profileId: null, phone: await createSignUpPhone([buildProfile()]) });
  await openBarnForm();

  await pressButton("Back");

  expect(await findTabHeader("Leo")).toBeVisible();
});

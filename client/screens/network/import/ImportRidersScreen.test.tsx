import { screen } from "@testing-library/react-native";

import { createFakePhone } from "@/testing/fake-phone";
import { fillField, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const BATCH_ROUTE = "POST /memberships/riders/batch";

async function previewList(text: string) {
  await fillField("Your riders", text);
  await pressButton("Check the list");
}

async function renderPreview(text: string) {
  const { server } = await renderApp({
    profileId: "owner",
    route: { name: "ImportRiders", params: undefined },
    phone: await createFakePhone({ isOnline: true }),
  });
  server.setRoute(BATCH_ROUTE, () => []);
  await previewList(text);
  const listSentRiders = () => server.listRequests(BATCH_ROUTE).map(({ body }) => body.riders);
  return { server, listSentRiders };
}

test("adds all but the duplicate in one request, by default with the only trainer", async () => {
  const { listSentRiders } = await renderPreview("Ava Lin\t555-0142\nemma ward\nLeo Grant");

  await pressButton("Add 2 riders");

  expect(await screen.findByText("2 riders added")).toBeVisible();
  expect(listSentRiders()).toMatchObject([
    [
      { displayName: "Ava Lin", phone: "555-0142", trainerProfileId: "sarah" },
      { displayName: "Leo Grant", phone: "", trainerProfileId: "sarah" },
    ],
  ]);
});

test("adds a marked duplicate once it is ticked", async () => {
  const { listSentRiders } = await renderPreview("Emma Ward");

  await pressControl("checkbox", /Already in your barn/);
  await pressButton("Add 1 rider");

  expect(listSentRiders()).toMatchObject([[{ displayName: "Emma Ward" }]]);
});

test("assigns nobody in place of a trainer who has not joined", async () => {
  const { listSentRiders } = await renderPreview("Name,Trainer\nAva Lin,Priya");

  await pressButton("Add 1 rider");

  expect(listSentRiders()).toMatchObject([[{ trainerProfileId: null }]]);
});

describe("a list with two phone columns", () => {
  const text = "Name,Home phone,Cell\nAva Lin,555-0142,555-0143";

  test("cannot be added before the question is answered", async () => {
    await renderPreview(text);

    expect(screen.getByRole("button", { name: "Answer the question first" })).toBeDisabled();
  });

  test("takes the number from the chosen column", async () => {
    const { listSentRiders } = await renderPreview(text);

    await pressControl("radio", "Leave out");
    await pressControl("radio", "Phone");
    await pressButton("Add 1 rider");

    expect(listSentRiders()).toMatchObject([[{ phone: "555-0143" }]]);
  });
});

test("keeps a rider's id when the list is edited after a failure", async () => {
  const { server, listSentRiders } = await renderPreview("Ava Lin");
  server.setError(BATCH_ROUTE, 429, { code: "rate_limited" });
  await pressButton("Add 1 rider");

  await pressButton("Edit the list");
  await previewList("Leo Grant\nAva Lin");
  await pressButton("Add 2 riders");

  const [firstRiders, secondRiders] = listSentRiders();
  expect(secondRiders[1]).toEqual(firstRiders[0]);
});

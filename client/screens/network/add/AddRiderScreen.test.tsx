import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildProfile } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { renderApp } from "@/testing/render-app";

const RIDER_ROUTE = "POST /memberships/riders";

async function renderForm() {
  const phone = await createFakePhone({ isOnline: true });
  return renderApp({ profileId: "owner", route: { name: "AddRider", params: undefined }, phone });
}

function submitForm() {
  return act(async () => fireEvent.press(screen.getByRole("button", { name: "Add rider" })));
}

test("requires a name", async () => {
  await renderForm();

  await submitForm();

  expect(screen.getByText("Enter a name.")).toBeVisible();
});

test("does not suggest the owner's name for the rider", async () => {
  await renderForm();

  expect(screen.getByLabelText("Rider’s name")).toHaveProp("autoComplete", "off");
});

test("adds the rider with the barn's only trainer", async () => {
  const { server } = await renderForm();
  server.setRoute(RIDER_ROUTE, () => buildProfile());

  fireEvent.changeText(screen.getByLabelText("Rider’s name"), " Walter Brandt ");
  await submitForm();

  expect(server.listRequests(RIDER_ROUTE)).toMatchObject([
    { body: { displayName: "Walter Brandt", trainerProfileId: "sarah" } },
  ]);
  expect(screen.queryByLabelText("Rider’s name")).toBeNull();
});

test("repeats the same request after a failure", async () => {
  const { server } = await renderForm();
  fireEvent.changeText(screen.getByLabelText("Rider’s name"), "Walter Brandt");
  await submitForm();

  await submitForm();

  const bodies = server.listRequests(RIDER_ROUTE).map(({ body }) => body);
  expect(bodies).toEqual([bodies[0], bodies[0]]);
});

test.each([
  ["Walter Brandt", []],
  [
    "Walter Brand",
    [{ payload: { displayName: "Walter Brand" } }, { payload: { trainerProfileId: "sarah" } }],
  ],
])("after a lost response, a retry as %s queues %j", async (name, expectedDrafts) => {
  const { server, listQueuedDrafts } = await renderForm();
  server.setRoute(RIDER_ROUTE, () => buildProfile());
  server.loseNextResponse(RIDER_ROUTE);
  fireEvent.changeText(screen.getByLabelText("Rider’s name"), "Walter Brandt");
  await submitForm();

  fireEvent.changeText(screen.getByLabelText("Rider’s name"), name);
  await submitForm();

  expect(listQueuedDrafts()).toMatchObject(expectedDrafts);
});

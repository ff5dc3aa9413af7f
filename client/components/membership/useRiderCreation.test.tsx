import { fireEvent, screen } from "@testing-library/react-native";

import { buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const RIDER_ROUTE = "POST /memberships/riders";
const ADD_LABEL = "Add Walter Brandt as a rider";

/** Opens a tab in a barn that has enough riders for its lists to be searchable. */
async function renderTab(profileId: string, tabName: "Lesson" | "Network") {
  const { server } = await renderApp({
    profileId,
    records: buildRecords({ profiles: Array.from({ length: 10 }, () => buildProfile()) }),
    route: { name: "Tabs", params: { screen: tabName } },
    phone: await createFakePhone({ isOnline: true }),
  });
  server.setRoute(RIDER_ROUTE, ({ body: { id, displayName } }) => {
    const profiles = [buildProfile({ id, displayName, accountId: null })];
    server.setRoute("GET /sync", () => buildPullResponse({ revision: 2, profiles }));
  });
}

async function searchRiderPicker(query: string) {
  await pressButton(/^Rider/);
  fireEvent.changeText(screen.getByLabelText("Search by name"), query);
}

test("the rider picker adds and selects the name that has no match", async () => {
  await renderTab("owner", "Lesson");
  await searchRiderPicker("walter brandt");

  await pressButton(ADD_LABEL);

  expect(await screen.findByRole("button", { name: /^Walter Brandt/ })).toBeVisible();
});

test("the rider picker offers a trainer no such button", async () => {
  await renderTab("sarah", "Lesson");

  await searchRiderPicker("walter brandt");

  expect(screen.getByText("Nothing matches.")).toBeVisible();
  expect(screen.queryByRole("button", { name: ADD_LABEL })).toBeNull();
});

test("the Network search opens the form with the name that has no match", async () => {
  await renderTab("owner", "Network");
  fireEvent.changeText(screen.getByPlaceholderText("Search members"), "walter brandt");

  await pressButton(ADD_LABEL);

  expect(screen.getByLabelText("Rider’s name")).toHaveDisplayValue("Walter Brandt");
});

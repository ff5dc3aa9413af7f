import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { buildBarn, buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { StackRoute } from "@/types/routes";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));

const route: StackRoute = { name: "Tabs", params: { screen: "Network" } };

function buildClients(clientCount: number) {
  return Array.from({ length: clientCount }, (_, index) =>
    buildProfile({ displayName: `Rider ${index}` }),
  );
}

test("shows the barn each trainer's offers and number of clients", async () => {
  await renderApp({ profileId: "owner", route });

  expect(screen.getByText("Lessons and training · 1 client")).toBeVisible();
});

test.each(["sarah", "emma"])("offers %s none of the barn's controls", async (profileId) => {
  await renderApp({ profileId, route });

  expect(screen.getByRole("heading", { name: "Trainers · 1" })).toBeVisible();
  expect(
    screen.queryByRole("button", { name: /Join code|Your listing|Add a rider|cover photo/ }),
  ).toBeNull();
});

test("renders only part of a roster of 150 clients", async () => {
  await renderApp({
    profileId: "owner",
    route,
    records: buildRecords({ profiles: buildClients(150) }),
  });

  expect(screen.getAllByText(/^Rider \d+$/).length).toBeLessThan(75);
});

test("narrows the roster to the members that match the search", async () => {
  await renderApp({
    profileId: "owner",
    route,
    records: buildRecords({ profiles: buildClients(8) }),
  });

  fireEvent.changeText(screen.getByLabelText("Search members"), "emma");

  expect(screen.getByText("Emma Ward")).toBeVisible();
  expect(screen.queryByText("Rider 1")).toBeNull();
});

test("opens the barn's website", async () => {
  const records = buildRecords({ barn: buildBarn({ websiteUrl: "https://maple.example.com" }) });
  await renderApp({ profileId: "emma", route, records });

  await pressButton(/About this barn/);
  await pressButton("Visit website");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://maple.example.com");
});

test("navigates from an unlisted barn's listing to its subscription", async () => {
  await renderApp({ profileId: "owner", route });

  await pressButton(/^Your listing/);
  await pressButton("Subscribe to be listed");

  expect(await screen.findByRole("button", { name: "Subscribe monthly" })).toBeVisible();
});

test("lets a barn without members share its join code", async () => {
  const records = { ...buildRecords(), profiles: [buildProfile({ id: "owner", role: "barn" })] };
  const { services } = await renderApp({ profileId: "owner", route, records });

  await pressButton("Share the code");

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining("K7M 4QX"));
});

test("shows the new join code after it is replaced", async () => {
  const phone = await createFakePhone({ isOnline: true });
  const { server } = await renderApp({ profileId: "owner", route, phone });
  const barn = buildBarn({ joinCode: "ABC234" });
  server.setRoute("POST /join-code", () =>
    server.setRoute("GET /sync", () => buildPullResponse({ revision: 2, barn })),
  );

  await pressButton(/^Join code/);
  await pressButton("Replace the code");
  await pressButton("Close");

  expect(await screen.findByRole("button", { name: /^Join code A B C 2 3 4/ })).toBeVisible();
});

test("says that a cover photo cannot be uploaded without a connection", async () => {
  await renderApp({ profileId: "owner", route });

  await pressButton("Change cover photo");
  await pressButton("Choose a photo");

  expect(await screen.findByText(/Check your signal/)).toBeVisible();
});

test("removes the cover photo", async () => {
  const phone = await createFakePhone({ isOnline: true });
  const records = buildRecords({ barn: buildBarn({ coverPhotoId: "cover" }) });
  const { server } = await renderApp({ profileId: "owner", route, records, phone });
  server.setRoute("DELETE /barn/cover-photo", () =>
    server.setRoute("GET /sync", () => buildPullResponse({ revision: 2, barn: buildBarn() })),
  );

  await pressButton("Change cover photo");
  await pressButton("Remove photo");

  await waitFor(() =>
    expect(screen.queryAllByLabelText("Cover photo of Maple Stables").length).toBe(0),
  );
});

test("tells a client without a trainer why no other rider is listed", async () => {
  const records = buildRecords({ profiles: [buildProfile({ id: "nora" })] });

  await renderApp({ profileId: "nora", route, records });

  expect(screen.getByText(/^You’ll see the other riders once/)).toBeVisible();
});

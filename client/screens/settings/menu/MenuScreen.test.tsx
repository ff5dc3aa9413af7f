import { screen, userEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { buildMetadata, buildProfile, buildRecords } from "@/testing/builders";
import { buildPackage } from "@/testing/credit-builders";
import { buildLevelRecords, buildPolicy } from "@/testing/level-builders";
import { renderApp } from "@/testing/render-app";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));
jest.mock("expo-constants", () => ({
  expoConfig: {
    extra: { appStoreUrl: "https://example.com/ios", playStoreUrl: "https://example.com/android" },
  },
}));

const route = { name: "Menu", params: undefined } as const;
const TRAINER_TITLES = ["Lesson hours", "Horse limits", "Horses", "Add an event", "Change the day"];
const BARN_TITLES = [...TRAINER_TITLES, "Venues", "Barn hours", "Trainer defaults", "Listing"];
const TOOL_TITLES = ["Booking rules", "Levels", "Packages"];

test.each([
  ["a barn", "owner", BARN_TITLES],
  ["a trainer", "sarah", TRAINER_TITLES],
  ["a client", "emma", ["Horses"]],
  ["a pending trainer", "tom", []],
])("lists only the panels of %s", async (_, profileId, expectedTitles) => {
  const profiles = [buildProfile({ id: "tom", role: "trainer", state: "pending" })];

  await renderApp({ profileId, route, records: buildRecords({ profiles }) });

  const titles = BARN_TITLES.filter((name) => screen.queryByRole("button", { name }));
  expect(titles).toEqual(expectedTitles);
  expect(screen.getByRole("button", { name: "Settings" })).toBeVisible();
});

test.each([
  ["nothing", {}, []],
  ["a policy without limits", { bookingPolicy: buildPolicy({}) }, []],
  ["a booking limit", { bookingPolicy: buildPolicy({ maxDaysAhead: 14 }) }, ["Booking rules"]],
  [
    "a cancellation notice",
    { barnHours: { ...buildMetadata(), weekly: [], cancellationNoticeHours: 24 } },
    ["Booking rules"],
  ],
  ["levels", buildLevelRecords(), ["Levels"]],
  ["a package", { packages: [buildPackage()] }, ["Packages"]],
])(
  "lists only the tools in use for a barn that has set up %s",
  async (_, overrides, expectedTitles) => {
    await renderApp({ profileId: "owner", route, records: buildRecords(overrides) });

    expect(TOOL_TITLES.filter((name) => screen.queryByRole("button", { name }))).toEqual(
      expectedTitles,
    );
  },
);

test("opens the store page of the phone’s platform", async () => {
  await renderApp({ profileId: "emma", route });

  await userEvent.press(screen.getByRole("button", { name: "Store page" }));

  expect(openBrowserAsync).toHaveBeenCalledWith(`https://example.com/${Platform.OS}`);
});

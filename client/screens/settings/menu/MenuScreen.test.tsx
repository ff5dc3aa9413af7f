import { screen, userEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { buildProfile, buildRecords } from "@/testing/builders";
import { renderApp } from "@/testing/render-app";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));
jest.mock("expo-constants", () => ({
  expoConfig: {
    extra: { appStoreUrl: "https://example.com/ios", playStoreUrl: "https://example.com/android" },
  },
}));

const route = { name: "Menu", params: undefined } as const;
const TRAINER_TITLES = ["Lesson hours", "Horse limits", "Horses", "Add an event", "Change the day"];
const BARN_TITLES = [
  ...TRAINER_TITLES,
  "Venues",
  "Barn hours",
  "Booking rules",
  "Levels",
  "Trainer defaults",
  "Listing",
];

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

test("opens the store page of the phone’s platform", async () => {
  await renderApp({ profileId: "emma", route });

  await userEvent.press(screen.getByRole("button", { name: "Tackboard in the store" }));

  expect(openBrowserAsync).toHaveBeenCalledWith(`https://example.com/${Platform.OS}`);
});

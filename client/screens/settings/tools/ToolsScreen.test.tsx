import { screen } from "@testing-library/react-native";

import { buildRecords } from "@/testing/builders";
import { pressButton } from "@/testing/form-actions";
import { buildLevelRecords } from "@/testing/level-builders";
import { renderApp } from "@/testing/render-app";

const route = { name: "Tools", params: undefined } as const;

test.each([
  [/^Booking rules/, "Booking rules"],
  [/^Levels/, "Levels"],
  [/^Packages/, "Packages"],
  [/^Share this profile/, "Sharing"],
])("a barn reaches %s from the menu", async (name, expectedHeading) => {
  await renderApp({ profileId: "owner", route: { name: "Menu", params: undefined } });

  await pressButton(/^More tools/);
  await pressButton(name);

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeVisible();
});

test("marks only the tools that are in use", async () => {
  await renderApp({ profileId: "owner", route, records: buildRecords(buildLevelRecords()) });

  expect(screen.getByRole("button", { name: /In use/ })).toHaveTextContent(/Levels/);
});

test.each(["sarah", "emma"])(
  "offers %s sharing, and none of the barn’s tools",
  async (profileId) => {
    await renderApp({ profileId, route });

    expect(screen.getByRole("button", { name: /^Share this profile/ })).toBeVisible();
    expect(screen.queryByText(/Booking rules|Levels|Packages/)).toBeNull();
  },
);

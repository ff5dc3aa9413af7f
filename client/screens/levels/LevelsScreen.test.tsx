import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildGroupClass, buildRecords } from "@/testing/builders";
import { fillField, pickOption, pressButton } from "@/testing/form-actions";
import { buildLevelRecords } from "@/testing/level-builders";
import { renderApp } from "@/testing/render-app";

function renderLevels(overrides: Partial<BarnRecords> = buildLevelRecords()) {
  return renderApp({
    profileId: "owner",
    records: buildRecords(overrides),
    route: { name: "Levels", params: undefined },
  });
}

test("adds the starter set in one tap", async () => {
  const { listQueuedDrafts } = await renderLevels({});

  await pressButton("Use the starter set");

  expect(listQueuedDrafts().map(({ payload }) => payload)).toMatchObject([
    { name: "Beginner", rank: 1 },
    { name: "Novice", rank: 2 },
    { name: "Intermediate", rank: 3 },
    { name: "Advanced", rank: 4 },
  ]);
});

test("adds a level above the others", async () => {
  const { listQueuedDrafts } = await renderLevels();

  await pressButton("Add a level");
  await fillField("Name", " Show team ");
  await pressButton("Save level");

  expect(listQueuedDrafts()).toMatchObject([{ payload: { name: "Show team", rank: 4 } }]);
});

test("refuses another level's name in any case", async () => {
  await renderLevels();

  await pressButton("Add a level");
  await fillField("Name", "novice ");
  await pressButton("Save level");

  expect(await screen.findByText("Another level has that name.")).toBeVisible();
});

test("sends only the ranks that a move changes", async () => {
  const { listQueuedDrafts } = await renderLevels();

  await pressButton("Move Advanced earlier");

  expect(listQueuedDrafts().map(({ payload }) => payload)).toEqual([
    { id: "advanced", rank: 2 },
    { id: "novice", rank: 3 },
  ]);
});

test("gives a rider a level in two taps", async () => {
  const { listQueuedDrafts } = await renderLevels();

  await pickOption(/Emma Ward/, "Novice");

  expect(listQueuedDrafts()).toEqual([
    { type: "assignRiderLevel", payload: { clientProfileId: "emma", levelId: "novice" } },
  ]);
});

test("says what replaces a level in use before deleting it", async () => {
  const { services } = await renderLevels({
    ...buildLevelRecords({ emma: "novice" }),
    groupClasses: [buildGroupClass({ minLevelId: "novice" })],
  });

  await pressButton(/1 rider/);
  await pressButton("Delete level");

  expect(services.confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({
      message: expect.stringMatching(/1 rider will move to Beginner.*will need Advanced/s),
    }),
  );
});

test("deletes a level", async () => {
  const { listQueuedDrafts } = await renderLevels();

  await pressButton(/^Novice/);
  await pressButton("Delete level");

  expect(listQueuedDrafts()).toEqual([{ type: "deleteLevel", payload: { levelId: "novice" } }]);
});

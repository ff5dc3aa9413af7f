import { pickOption, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

test("saves several edits as one mutation", async () => {
  const { listQueuedDrafts } = await renderApp({
    profileId: "owner",
    route: { name: "TrainerDefaults", params: undefined },
  });

  await pickOption(/Lesson length/, "30 min");
  await pressButton("Increase Horses a day");
  await pressButton("Save defaults");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "saveTrainerDefaults", payload: { slotMinutes: 30, horsesPerDay: 5 } },
  ]);
});

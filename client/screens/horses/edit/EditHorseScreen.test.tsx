import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { pickOption, pressButton } from "@/testing/form-actions";
import { buildHorseRecords, buildLessonOnPepper } from "@/testing/horse-builders";
import { renderApp } from "@/testing/render-app";
import type { BookingRecord } from "@/types/api.generated";

function renderEditor(profileId: string, horseId?: string, bookings: BookingRecord[] = []) {
  return renderApp({
    profileId,
    records: buildHorseRecords({ bookings }),
    route: { name: "EditHorse", params: { horseId } },
  });
}

test.each([
  ["emma", null],
  ["sarah", null],
  ["owner", 3],
])(
  "%s adds an own horse offline, with the daily maximum %s",
  async (ownerProfileId, maxLessonsPerDay) => {
    const { listQueuedDrafts } = await renderEditor(ownerProfileId);

    fireEvent.changeText(screen.getByLabelText("Name"), " Dot ");
    await pressButton("Save horse");

    expect(await screen.findByRole("heading", { name: "Dot" })).toBeVisible();
    expect(listQueuedDrafts()).toMatchObject([
      { type: "saveHorse", payload: { name: "Dot", ownerProfileId, maxLessonsPerDay } },
    ]);
  },
);

test("requires an owner for a horse that is not a lesson horse", async () => {
  await renderEditor("owner", "pepper");

  await userEvent.press(screen.getByRole("switch", { name: /Lesson horse/ }));
  await pressButton("Save horse");

  expect(await screen.findByRole("alert")).toHaveTextContent("Choose the horse’s owner.");
});

test("sends a new trainer without the unchanged horse", async () => {
  const { listQueuedDrafts } = await renderEditor("owner", "pepper");

  await pickOption(/No trainer yet/, /Sarah Cole/);
  await pressButton("Save horse");

  expect(listQueuedDrafts()).toEqual([
    { type: "assignHorseTrainer", payload: { horseId: "pepper", trainerProfileId: "sarah" } },
  ]);
});

test("lists the lessons over a lowered daily maximum before it saves", async () => {
  const { listQueuedDrafts } = await renderEditor("sarah", "pepper", [
    buildLessonOnPepper(),
    buildLessonOnPepper({ start: "14:00", end: "15:00" }),
  ]);

  await pressButton("Decrease Rides a day");
  await pressButton("Save horse");

  expect(await screen.findByText(/This change affects 1 lesson\./)).toBeVisible();
  expect(listQueuedDrafts()).toEqual([]);
});

test("closes without a mutation when nothing has changed", async () => {
  const { listQueuedDrafts } = await renderEditor("emma", "juniper");

  await pressButton("Save horse");

  expect(screen.queryByRole("heading", { name: "Edit horse" })).toBeNull();
  expect(listQueuedDrafts()).toEqual([]);
});

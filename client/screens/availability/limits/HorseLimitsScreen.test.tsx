import { screen } from "@testing-library/react-native";

import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildMetadata, buildRecords } from "@/testing/builders";
import { FRIDAY } from "@/testing/dates";
import { pickDate, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

function renderEditor() {
  const records = buildRecords({
    bookings: [buildBooking(TRAINING_DAY_FIELDS)],
    horseLimitOverrides: [
      { ...buildMetadata(), id: "override", trainerProfileId: "sarah", date: FRIDAY, limit: 1 },
    ],
  });
  return renderApp({
    profileId: "sarah",
    records,
    route: { name: "HorseLimits", params: undefined },
  });
}

test("saves the daily limit without resending the overrides", async () => {
  const { listQueuedDrafts } = await renderEditor();

  await pressButton("Decrease Horses a day");
  await pressButton("Save limits");

  expect(listQueuedDrafts()).toEqual([
    { type: "saveHorseLimit", payload: { trainerProfileId: "sarah", perDay: 3 } },
  ]);
});

test("shows each day's load against the unsaved limit", async () => {
  await renderEditor();

  await pressButton("Decrease Horses a day");

  expect(screen.getByLabelText("Tuesday, January 12: 1 of 3 horses")).toBeVisible();
});

test("saves an edited override", async () => {
  const { listQueuedDrafts } = await renderEditor();

  await pressButton(/Fri, Jan 15/);
  await pressButton("Decrease Limit");
  await pressButton("Update");
  await pressButton("Save limits");

  expect(listQueuedDrafts()).toEqual([
    {
      type: "saveHorseLimitOverride",
      payload: { id: "override", limit: 0 },
    },
  ]);
});

test("refuses a second override for one date", async () => {
  await renderEditor();

  await pressButton("Add a date");
  await pickDate(/Date/, FRIDAY);

  expect(screen.getByRole("alert")).toHaveTextContent(/^Fri, Jan 15 already has its own limit/);
});

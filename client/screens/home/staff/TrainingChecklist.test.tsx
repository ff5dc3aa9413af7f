import { act, screen, waitFor } from "@testing-library/react-native";

import { buildBarn, buildBooking, buildPullResponse, buildRecords } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";
import { fillField, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { BookingRecord } from "@/types/api.generated";

const TRAINING_DAY = buildBooking({
  id: "day",
  date: MONDAY,
  kind: "training",
  start: null,
  end: null,
  horseName: "Juniper",
});

function renderHome(profileId: string, overrides: Partial<BookingRecord> = {}, barn = buildBarn()) {
  const records = buildRecords({ barn, bookings: [{ ...TRAINING_DAY, ...overrides }] });
  return renderApp({ profileId, records });
}

test.each([
  { trainingOutcome: null, expectedOutcome: "ridden" },
  { trainingOutcome: "lunged", expectedOutcome: null },
] as const)(
  "the checkbox changes $trainingOutcome to $expectedOutcome",
  async ({ trainingOutcome, expectedOutcome }) => {
    const { listQueuedDrafts } = await renderHome("sarah", { trainingOutcome });

    await pressControl("checkbox", "Juniper");

    await waitFor(() =>
      expect(listQueuedDrafts()).toEqual([
        {
          type: "setTrainingOutcome",
          payload: { bookingId: "day", trainingOutcome: expectedOutcome },
        },
      ]),
    );
  },
);

test("shows a saved outcome and line as unsent while offline", async () => {
  await renderHome("sarah");

  await pressButton("Juniper");
  await pressControl("radio", "Groundwork");
  await fillField("A line for the owner", "Calm at the trailer");
  await pressButton("Save as groundwork");

  expect(await screen.findByText("Groundwork · Not sent yet · Calm at the trailer")).toBeVisible();
});

test("keeps a line that is being typed when a later booking arrives", async () => {
  const { runtime } = await renderHome("sarah");
  await pressButton("Juniper");
  await fillField("A line for the owner", "Calm at the trailer");
  const bookings = [{ ...TRAINING_DAY, id: "later", date: TUESDAY }];
  const pull = buildPullResponse({ revision: 2, bookings });

  await act(() => runtime.findSession("sarah")?.replica.applyPull(pull));

  expect(screen.getByDisplayValue("Calm at the trailer")).toBeVisible();
});

test("counts the horses that are done", async () => {
  await renderHome("sarah", { trainingOutcome: "skipped" });

  expect(screen.getByText("1 of 1 done")).toBeVisible();
});

test("is read-only while the barn is paused", async () => {
  await renderHome("sarah", {}, buildBarn({ state: "expired" }));

  expect(screen.getByRole("checkbox", { name: "Juniper" })).toBeDisabled();
});

test("lets the barn mark a day from its details", async () => {
  const { listQueuedDrafts } = await renderHome("owner");
  await pressButton(/Juniper in training/);

  await pressButton(/What the horse did/);
  await pressButton("Save as ridden");

  await waitFor(() =>
    expect(listQueuedDrafts()).toMatchObject([{ payload: { trainingOutcome: "ridden" } }]),
  );
});

test("shows the horse's owner the outcome and the line", async () => {
  await renderHome("emma", { trainingOutcome: "lunged", trainerNote: "A little fresh" });

  expect(screen.getByRole("button", { name: /Juniper/ })).toHaveTextContent(
    /A little fresh.*Lunged/,
  );
});

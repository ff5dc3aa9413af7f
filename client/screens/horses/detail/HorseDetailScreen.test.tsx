import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBarn, buildBooking, buildProfile } from "@/testing/builders";
import { pickOption, pressButton } from "@/testing/form-actions";
import { buildHorseRecords } from "@/testing/horse-builders";
import { renderApp } from "@/testing/render-app";

function renderDetail(profileId: string, horseId: string, overrides: Partial<BarnRecords> = {}) {
  return renderApp({
    profileId,
    records: buildHorseRecords(overrides),
    route: { name: "HorseDetail", params: { horseId } },
  });
}

test.each([
  ["emma", "juniper", 1],
  ["owner", "juniper", 1],
  ["sarah", "pepper", 1],
  ["sarah", "juniper", 0],
])("%s sees %s with %i edit buttons", async (profileId, horseId, expectedCount) => {
  await renderDetail(profileId, horseId);

  expect(screen.queryAllByRole("button", { name: "Edit horse" })).toHaveLength(expectedCount);
});

test("offers no change while the barn is paused", async () => {
  await renderDetail("emma", "juniper", { barn: buildBarn({ state: "expired" }) });

  expect(screen.getByText(/^Barn paused\./)).toBeVisible();
  expect(screen.queryByRole("button", { name: /Edit|Delete|Add|Book/ })).toBeNull();
});

test("says that a photo needs a connection", async () => {
  await renderDetail("emma", "juniper");

  expect(screen.getByRole("button", { name: "Add a photo" })).toBeDisabled();
  expect(screen.getByText("You need signal to change photos.")).toBeVisible();
});

test("offers to cancel the training days of a horse that is deleted", async () => {
  const { listQueuedDrafts } = await renderDetail("emma", "juniper", {
    bookings: [buildBooking({ ...TRAINING_DAY_FIELDS, id: "training" })],
  });

  await pressButton("Delete horse");
  await pressButton("Save and cancel it");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "deleteHorse", payload: { horseId: "juniper" } },
    { type: "cancelBookings", payload: { bookingIds: ["training"] } },
  ]);
});

test("says so when the horse has been deleted", async () => {
  await renderDetail("emma", "deleted");

  expect(screen.getByRole("heading", { name: "No longer here" })).toBeVisible();
});

test("opens the lesson form with a lesson horse and the chosen rider", async () => {
  await renderDetail("owner", "pepper", { profiles: [buildProfile({ id: "leo" })] });

  await pressButton("Book lesson");
  await pickOption(/Rider/, /Leo Grant/);

  expect(await screen.findByRole("button", { name: /Leo Grant/ })).toBeVisible();
  expect(screen.getByRole("button", { name: /Pepper/ })).toBeVisible();
});

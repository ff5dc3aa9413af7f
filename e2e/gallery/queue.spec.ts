import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen } from "./capture";
import { test } from "../support/fixtures";
import { buildLesson, createLesson } from "../support/lessons";
import { submitJoinForm } from "../support/onboarding";

test("a trainer's waiting and failed changes", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const rider = await server.joinBarn(
    barn.owner,
    "client",
    "Alexandria Featherstonehaugh-Montgomery",
  );
  const bookingId = await createLesson(server, barn, { clientProfileId: rider.profileId });
  const phone = await openPhone(barn.trainer);
  await phone.setAirplaneMode(true);
  await phone.openRoute({ name: "BookingDetail", params: { bookingId } });
  await phone.getButton("Cancel booking").click();
  await captureScreen(phone, "queue/cancel-trainer-offline");
  await phone.enqueueMutations(
    { type: "cancelBookings", payload: { bookingIds: [bookingId] } },
    { type: "createBookings", payload: { bookings: [buildLesson(barn)] } },
  );
  await phone.openRoute({ name: "Tabs", params: undefined });
  await expect(phone.getText("2 changes are waiting")).toBeVisible();
  await captureScreen(phone, "queue/home-trainer-waiting");
  await phone.getButton(/^View$/).click();
  await captureScreen(phone, "queue/unsaved-trainer-waiting");

  await phone.page.route("**/sync", (route) => {
    const mutations: { id: string }[] = route.request().postDataJSON().mutations;
    const results = mutations.map(({ id }) => ({
      id,
      status: "rejected",
      code: "internal_error",
      conflicts: [],
    }));
    return route.fulfill({ json: { revision: 1, results } });
  });
  await phone.setAirplaneMode(false);
  await expect(phone.getButton("Try again")).toHaveCount(2);
  await captureScreen(phone, "queue/unsaved-trainer-server-error");
});

test("choosing the cancellations over a lowered limit", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  for (const name of ["Juniper", "Atlas", "Sir Reginald of Whispering Pines", "Willow"]) {
    const horse = { id: randomUUID(), name, ownerProfileId: barn.client.profileId };
    await server.pushMutations(barn.owner, { type: "saveHorse", payload: horse });
    await createLesson(server, barn, {
      kind: "training",
      start: null,
      end: null,
      horseId: horse.id,
    });
  }
  const phone = await openPhone(barn.trainer);
  await phone.openRoute({ name: "HorseLimits", params: undefined });
  await phone.getButton("Decrease Horses a day").click();
  await phone.getButton("Save limits").click();
  await expect(phone.page.getByRole("checkbox", { name: "Willow" })).toBeChecked();
  await captureScreen(phone, "queue/review-trainer-over-limit");
  await phone.page.getByRole("checkbox", { name: "Atlas" }).click();
  await phone.getButton("Save and cancel 1 selected").click();
  await expect(phone.getText("Saved. 1 training day cancelled.")).toBeVisible();
});

test("a join whose first attempt went through", async ({ openPhone, server }) => {
  const { joinCode } = await server.fetchBarn(await server.createBarn());
  const phone = await openPhone();
  await phone.getButton("I ride or own a horse").click();
  await phone.loseNextResponse("/join");
  await submitJoinForm(phone, joinCode, "Ema Ward");
  await expect(phone.getText(/Check your signal/)).toBeVisible();
  await submitJoinForm(phone, joinCode, "Emma Ward");
  await expect(phone.getText("Your first try went through")).toBeVisible();
  await captureScreen(phone, "queue/join-client-earlier-attempt");
});

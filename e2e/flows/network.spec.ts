import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { pickPhoto } from "../support/photos";
import { generateBarnName } from "../support/server";

test("acceptance check 4: a listed barn approves a trainer's request, which applies the trainer defaults", async ({
  server,
  openPhone,
}) => {
  const barnName = generateBarnName();
  const owner = await server.createBarn(barnName);
  await server.changeAccess(owner, { trialDays: -1, subscriptionDays: 30 });
  await server.pushMutations(owner, {
    type: "saveTrainerDefaults",
    payload: {
      weekly: [{ weekday: 2, start: "10:00", end: "14:00" }],
      slotMinutes: 45,
      horsesPerDay: 37,
    },
  });
  const ownerPhone = await openPhone(owner);
  const trainerPhone = await openPhone();

  await trainerPhone.getButton("I’m a trainer").click();
  await trainerPhone.getButton("Find a barn").click();
  await trainerPhone.page.getByRole("searchbox").fill(barnName);
  await trainerPhone.getButton(barnName).click();
  await trainerPhone.getField("Your name").fill("Dana Fox");
  await trainerPhone.getButton("Ask to join").click();
  await ownerPhone.openTab("Network");
  await expect(ownerPhone.getButton("Dana Fox Asked to join as a trainer")).toBeVisible();
  await ownerPhone.getButton("Approve").click();

  await ownerPhone.getButton("Dana Fox Lessons and training").click();
  await ownerPhone.getButton("Horse limits").click();
  await expect(ownerPhone.getText(/^37$/)).toBeVisible();
  await trainerPhone.getButton("Menu").click();
  await trainerPhone.getButton("Lesson hours").click();
  await expect(trainerPhone.getButton("Tuesday hours: 10 AM – 2 PM")).toBeVisible();
  await expect(trainerPhone.getText("45 min")).toBeVisible();
});

test("a trial barn's cover photo appears on a member's phone", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const ownerPhone = await openPhone(owner);
  const clientPhone = await openPhone(client);
  await clientPhone.openTab("Network");

  await ownerPhone.openTab("Network");
  await ownerPhone.getButton("Change cover photo").click();
  await pickPhoto(ownerPhone, "Choose a photo");

  const photo = clientPhone.page.getByAltText("Cover photo of Maple Stables");
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
});

test("a removed member's phone drops the barn", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const ownerPhone = await openPhone(owner);
  const clientPhone = await openPhone(client);
  await clientPhone.openTab("Network");
  await expect(clientPhone.getButton(/^Sarah Cole/)).toBeVisible();

  await ownerPhone.openTab("Network");
  await ownerPhone.getButton(/^Emma Ward/).click();
  await ownerPhone.getButton("Remove from the barn").click();
  await ownerPhone.getButton("Remove Emma").click();

  await expect(clientPhone.getText("No longer a member")).toBeVisible();
  const records = await clientPhone.page.evaluate(
    (profileId) => window.tackboard?.runtime.findSession(profileId)?.store.getState().records,
    client.profileId,
  );
  expect(records).toMatchObject({
    profiles: [{ displayName: "Emma Ward", state: "removed" }],
    assignments: [],
    venues: [],
    trainerHours: [],
    barnHours: null,
  });
});

test("a linked profile receives the horse of the earlier one", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const newClient = await server.joinBarn(owner, "client", "Emma W.");
  const route = { name: "MemberDetail", params: { profileId: newClient.profileId } } as const;
  const ownerPhone = await openPhone(owner);
  const clientPhone = await openPhone(newClient);
  await clientPhone.openRoute(route);

  await ownerPhone.openRoute(route);
  await ownerPhone.getButton("Link their other profile").click();
  await ownerPhone.pickOption(/^Their other profile/, "Emma Ward");
  await ownerPhone.getButton("Link profiles").click();

  await expect(ownerPhone.getText("Profiles linked")).toBeVisible();
  await expect(clientPhone.getButton("Juniper Trains with Sarah Cole")).toBeVisible();
});

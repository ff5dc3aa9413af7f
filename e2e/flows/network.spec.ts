import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { pickPhoto } from "../support/photos";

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
  await ownerPhone.getButton("Link an earlier profile").click();
  await ownerPhone.getButton(/^Earlier profile/).click();
  await ownerPhone.page.getByRole("radio", { name: "Emma Ward" }).click();
  await ownerPhone.getButton("Link profiles").click();

  await expect(ownerPhone.getText("Profiles linked")).toBeVisible();
  await expect(clientPhone.getButton("Juniper Trains with Sarah Cole")).toBeVisible();
});

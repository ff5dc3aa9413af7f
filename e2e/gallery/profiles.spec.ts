import { expect } from "@playwright/test";

import { captureScreen } from "./capture";
import { test } from "../support/fixtures";

test("profile switcher", async ({ openPhone, server }) => {
  const emma = (await server.createSampleBarns())("Emma Ward");
  const phone = await openPhone(emma);
  await phone.getButton("Switch profile").click();
  await captureScreen(phone, "profiles/switcher-client-filled");

  const owner = await server.createBarn("Whispering Pines Equestrian Center and Riding Academy");
  const trainer = await server.joinBarn(
    owner,
    "trainer",
    "Alexandria Featherstonehaugh-Montgomery",
    owner.email,
  );
  const otherPhone = await openPhone(trainer);
  await otherPhone.getButton("Switch profile").click();
  await captureScreen(otherPhone, "profiles/switcher-trainer-long-names");
  await otherPhone.openRoute({ name: "EditProfile", params: { profileId: trainer.profileId } });
  await captureScreen(otherPhone, "profiles/edit-profile-trainer-pending");
});

test("edit a profile", async ({ openPhone, server }) => {
  const { trainer } = await server.createStaffedBarn();
  const phone = await openPhone(trainer);
  await phone.openRoute({ name: "EditProfile", params: { profileId: trainer.profileId } });
  await captureScreen(phone, "profiles/edit-profile-trainer-filled");
  await phone.getField("Name").clear();
  await phone.getText("Teaching riders").click();
  await phone.getText("Working horses").click();
  await phone.getButton("Save profile").click();
  await captureScreen(phone, "profiles/edit-profile-trainer-invalid");
});

test("edit the listing", async ({ openPhone, server }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await phone.openRoute({ name: "EditListing", params: undefined });
  await captureScreen(phone, "profiles/listing-barn-filled");
  await server.changeAccess(owner, { trialDays: -1 });
  await expect(phone.getButton("Save listing")).toBeDisabled();
  await captureScreen(phone, "profiles/listing-barn-paused");
  await phone.getButton("Time zone").click();
  await captureScreen(phone, "profiles/time-zone-barn-filled");
});

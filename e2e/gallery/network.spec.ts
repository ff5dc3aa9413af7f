import { expect } from "@playwright/test";

import { captureScreenAt } from "./capture";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { pickPhoto } from "../support/photos";
import type { Login } from "../support/server";

const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh of Willowbrook";

function captureAt(phone: Phone, text: string | RegExp, name: string) {
  return captureScreenAt(phone, text, `network/${name}`);
}

function openMember(phone: Phone, { profileId }: Login) {
  return phone.openRoute({ name: "MemberDetail", params: { profileId } });
}

async function selectOption(phone: Phone, pickerName: RegExp, optionName: RegExp) {
  await phone.getButton(pickerName).click();
  await phone.page.getByRole("radio", { name: optionName }).click();
}

test("the barn's Network tab", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await phone.openTab("Network");
  await captureAt(phone, "Join code", "network-barn-filled");
  await phone.getButton(/^Join code/).click();
  await captureAt(phone, "Replace the code", "join-code-barn-trial");
  await phone.getButton("Close").click();
  await phone.getButton("Change cover photo").click();
  await pickPhoto(phone, "Choose a photo");
  await captureAt(phone, "Remove photo", "cover-photo-barn-filled");
  await phone.getButton("Close").click();
  await phone.getButton(/^Your listing/).click();
  await captureAt(phone, "Edit listing", "network-barn-listing");
  await phone.getButton("Close").click();
  await captureAt(phone, /^Clients ·/, "network-barn-roster");
  await phone.page.getByRole("searchbox").fill("ward");
  await captureAt(phone, "Clients · 2", "network-barn-search");
  await phone.page.getByRole("searchbox").fill("xyz");
  await captureAt(phone, "No members match", "network-barn-no-match");
  await phone.getButton("Show everyone").click();
  await server.changeAccess(owner, { trialDays: -1 });
  await captureAt(phone, /^Barn paused\./, "network-barn-paused");
});

test("a new barn", async ({ server, openPhone }) => {
  const owner = await server.createBarn();
  const phone = await openPhone(owner);
  await phone.openTab("Network");
  await captureAt(phone, "Share the code", "network-barn-empty");
  await phone.getButton("Add myself as a trainer").click();
  await phone.getField("Your name").fill("Kate Maple");
  await captureAt(phone, "Do you teach", "add-owner-trainer-barn-filled");
  await phone.getButton("Add me as a trainer").click();
  await captureAt(phone, "No clients yet", "network-barn-no-clients");
  await phone.getButton("Add a rider").click();
  await phone.getButton("Add rider").click();
  await captureAt(phone, "Enter a name.", "add-rider-barn-invalid");
  await phone.getField("Rider’s name").fill("Walt Brandt");
  await phone.getButton("Add rider").click();
  await server.joinBarn(owner, "client", "Walter Brandt");
  await phone.getButton("Walt Brandt").click();
  await phone.getButton("Link their other profile").click();
  await selectOption(phone, /^Their other profile/, /^Walter Brandt/);
  await captureAt(phone, "Profile to keep", "link-barn-no-app");
});

test("a listed barn with long names", async ({ server, openPhone }) => {
  const owner = await server.createBarn("The Royal Hudson Valley Equestrian Centre and Pony Club");
  const trainer = await server.joinBarn(owner, "trainer", LONG_NAME);
  await server.sendAs(owner, "POST", `/memberships/${trainer.profileId}/approve`);
  await server.joinBarn(owner, "client", LONG_NAME);
  await server.changeAccess(owner, { trialDays: -1, subscriptionDays: 30 });
  const applicant = await server.joinBarn(owner, "client", LONG_NAME);
  const phone = await openPhone(owner);
  await phone.openTab("Network");
  await captureAt(phone, "Join code", "network-barn-listed");
  await captureAt(phone, "No trainer yet", "network-barn-long-names");
  await openMember(phone, applicant);
  await captureAt(phone, "Pending", "member-barn-pending");
  await phone.setAirplaneMode(true);
  await phone.getButton("Approve").click();
  await captureAt(phone, "Check your signal", "member-barn-offline");
});

test("the barn manages a client", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await openMember(phone, getLogin("Emma Ward"));
  await captureAt(phone, "Free trial ends", "member-barn-client");
  await openMember(phone, getLogin("Nora Patel"));
  await captureAt(phone, "Free trial ends", "member-barn-unassigned");
  await phone.getButton("Assign a trainer").click();
  await captureAt(phone, "Priya Shah", "trainer-picker-barn-filled");
  await phone.getButton("Close").click();
  await phone.getButton("Link their other profile").click();
  await captureAt(phone, "Tap to choose", "link-barn-empty");
  await selectOption(phone, /^Their other profile/, /^Emma Ward/);
  await captureAt(phone, "What will move", "link-barn-filled");
  await phone.getButton("Link profiles").click();
  await captureAt(phone, "Profiles linked", "link-barn-done");
  await openMember(phone, getLogin("Emma Ward"));
  await captureAt(phone, "Everything moved to", "member-barn-removed");
});

test("the barn manages a trainer", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await openMember(phone, getLogin("Sarah Cole"));
  await captureAt(phone, "Free trial ends", "member-barn-trainer");
  await phone.getButton("See all").click();
  await captureAt(phone, /^\w+ \d{4}$/, "schedule-barn-filled");
  await phone.getButton("Back").click();
  await phone.getButton("All clients").click();
  await captureAt(phone, "Zoë Hart", "trainer-clients-barn-filled");
  await phone.getButton("Back").click();
  await captureAt(phone, "Remove from the barn", "member-barn-manage");
  await phone.getButton("Remove from the barn").click();
  await captureAt(phone, "What will happen", "remove-barn-cancellation");
  await selectOption(phone, /Who takes over/, /^Tom Reyes/);
  await captureAt(phone, "Tom isn’t available", "remove-barn-hand-over");
  await phone.getButton("Hand over and remove").click();
  await captureAt(phone, "Would be double-booked", "remove-barn-conflict");
});

test("members' views", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Emma Ward"));
  await phone.openTab("Network");
  await captureAt(phone, "Trial barn", "network-client-filled");
  await openMember(phone, getLogin("Sarah Cole"));
  await captureAt(phone, "Lessons and training", "member-client-trainer");
  await openMember(phone, getLogin("Leo Grant"));
  await captureAt(phone, "are private", "member-client-other-client");
  await phone.signInAs(getLogin("Jack Ward"));
  await openMember(phone, getLogin("Jack Ward"));
  await captureAt(phone, "Read-only since", "member-client-read-only");
  await phone.signInAs(getLogin("Dana Fox"));
  await openMember(phone, getLogin("Dana Fox"));
  await captureAt(phone, "Membership", "member-trainer-own-request");
  await phone.signInAs(getLogin("Tom Reyes"));
  await phone.openTab("Network");
  await expect(phone.getText("Trial barn")).toBeVisible();
  await phone.setAirplaneMode(true);
  await captureAt(phone, "No signal", "network-trainer-offline");
});

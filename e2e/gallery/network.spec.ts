import { expect } from "@playwright/test";

import { captureScreenAt } from "./capture";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { pickPhoto } from "../support/photos";
import type { Login } from "../support/server";

const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh of Willowbrook";

function openMember(phone: Phone, { profileId }: Login) {
  return phone.openRoute({ name: "MemberDetail", params: { profileId } });
}

test("the barn's Network tab", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await phone.openTab("Network");
  await captureScreenAt(phone, "Join code", "network/network-barn-filled");
  await phone.getButton(/^Join code/).click();
  await captureScreenAt(phone, "Replace the code", "network/join-code-barn-trial");
  await phone.getButton("Close").click();
  await phone.getButton("Change cover photo").click();
  await pickPhoto(phone, "Choose a photo");
  await captureScreenAt(phone, "Remove photo", "network/cover-photo-barn-filled");
  await phone.getButton("Close").click();
  await phone.getButton(/^Your listing/).click();
  await captureScreenAt(phone, "Edit listing", "network/network-barn-listing");
  await phone.getButton("Close").click();
  await captureScreenAt(phone, /^Clients ·/, "network/network-barn-roster");
  await phone.page.getByRole("searchbox").fill("ward");
  await captureScreenAt(phone, "Clients · 2", "network/network-barn-search");
  await phone.page.getByRole("searchbox").fill("xyz");
  await captureScreenAt(phone, "No members match", "network/network-barn-no-match");
  await phone.getButton("Show everyone").click();
  await server.changeAccess(owner, { trialDays: -1 });
  await captureScreenAt(phone, /^Barn paused\./, "network/network-barn-paused");
});

test("a new barn", async ({ server, openPhone }) => {
  const owner = await server.createBarn();
  const phone = await openPhone(owner);
  await phone.openTab("Network");
  await captureScreenAt(phone, "Share the code", "network/network-barn-empty");
  await phone.getButton("Add myself as a trainer").click();
  await phone.getField("Your name").fill("Kate Maple");
  await captureScreenAt(phone, "Do you teach", "network/add-owner-trainer-barn-filled");
  await phone.getButton("Add me as a trainer").click();
  await captureScreenAt(phone, "No clients yet", "network/network-barn-no-clients");
  await phone.getButton("Add a rider").click();
  await phone.getButton("Add rider").click();
  await captureScreenAt(phone, "Enter a name.", "network/add-rider-barn-invalid");
  await phone.getField("Rider’s name").fill("Walt Brandt");
  await phone.getButton("Add rider").click();
  await server.joinBarn(owner, "client", "Walter Brandt");
  await phone.getButton("Walt Brandt").click();
  await phone.getButton("Link their other profile").click();
  await phone.pickOption(/^Their other profile/, /^Walter Brandt/);
  await captureScreenAt(phone, "Profile to keep", "network/link-barn-no-app");
});

test("a listed barn with long names", async ({ server, openPhone }) => {
  const owner = await server.createBarn("The Royal Hudson Valley Equestrian Centre and Pony Club");
  await server.addTrainer(owner, LONG_NAME);
  await server.joinBarn(owner, "client", LONG_NAME);
  await server.changeAccess(owner, { trialDays: -1, subscriptionDays: 30 });
  const applicant = await server.joinBarn(owner, "client", LONG_NAME);
  const phone = await openPhone(owner);
  await phone.openTab("Network");
  await captureScreenAt(phone, "Join code", "network/network-barn-listed");
  await captureScreenAt(phone, "No trainer yet", "network/network-barn-long-names");
  await openMember(phone, applicant);
  await captureScreenAt(phone, "Pending", "network/member-barn-pending");
  await phone.setAirplaneMode(true);
  await phone.getButton("Approve").click();
  await captureScreenAt(phone, "Check your signal", "network/member-barn-offline");
});

test("the barn manages a client", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await openMember(phone, getLogin("Emma Ward"));
  await captureScreenAt(phone, "Free trial ends", "network/member-barn-client");
  await openMember(phone, getLogin("Nora Patel"));
  await captureScreenAt(phone, "Free trial ends", "network/member-barn-unassigned");
  await phone.getButton("Assign a trainer").click();
  await captureScreenAt(phone, "Priya Shah", "network/trainer-picker-barn-filled");
  await phone.getButton("Close").click();
  await phone.getButton("Link their other profile").click();
  await captureScreenAt(phone, "Tap to choose", "network/link-barn-empty");
  await phone.pickOption(/^Their other profile/, /^Emma Ward/);
  await captureScreenAt(phone, "What will move", "network/link-barn-filled");
  await phone.getButton("Link profiles").click();
  await captureScreenAt(phone, "Profiles linked", "network/link-barn-done");
  await openMember(phone, getLogin("Emma Ward"));
  await captureScreenAt(phone, "Everything moved to", "network/member-barn-removed");
});

test("the barn manages a trainer", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await openMember(phone, getLogin("Sarah Cole"));
  await captureScreenAt(phone, "Free trial ends", "network/member-barn-trainer");
  await phone.getButton("See all").click();
  await captureScreenAt(phone, /^\w+ \d{4}$/, "network/schedule-barn-filled");
  await phone.getButton("Back").click();
  await phone.getButton("All clients").click();
  await captureScreenAt(phone, "Zoë Hart", "network/trainer-clients-barn-filled");
  await phone.getButton("Back").click();
  await captureScreenAt(phone, "Remove from the barn", "network/member-barn-manage");
  await phone.getButton("Remove from the barn").click();
  await captureScreenAt(phone, "What will happen", "network/remove-barn-cancellation");
  await phone.pickOption(/Who takes over/, /^Tom Reyes/);
  await captureScreenAt(phone, "Tom isn’t available", "network/remove-barn-hand-over");
  await phone.getButton("Hand over and remove").click();
  await captureScreenAt(phone, "Would be double-booked", "network/remove-barn-conflict");
});

test("members' views", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Emma Ward"));
  await phone.openTab("Network");
  await captureScreenAt(phone, "Trial barn", "network/network-client-filled");
  await openMember(phone, getLogin("Sarah Cole"));
  await captureScreenAt(phone, "Lessons and training", "network/member-client-trainer");
  await openMember(phone, getLogin("Leo Grant"));
  await captureScreenAt(phone, "are private", "network/member-client-other-client");
  await phone.signInAs(getLogin("Jack Ward"));
  await openMember(phone, getLogin("Jack Ward"));
  await captureScreenAt(phone, "Read-only since", "network/member-client-read-only");
  await phone.signInAs(getLogin("Dana Fox"));
  await openMember(phone, getLogin("Dana Fox"));
  await captureScreenAt(phone, "Membership", "network/member-trainer-own-request");
  await phone.signInAs(getLogin("Tom Reyes"));
  await phone.openTab("Network");
  await expect(phone.getText("Trial barn")).toBeVisible();
  await phone.setAirplaneMode(true);
  await captureScreenAt(phone, "No signal", "network/network-trainer-offline");
});

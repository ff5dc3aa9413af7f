import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen, captureScreenAt } from "./capture";
import { addDelegate } from "../support/delegates";
import { test } from "../support/fixtures";
import { verifyEmail } from "../support/onboarding";
import { generateEmail } from "../support/server";

test("share a profile", async ({ openPhone, server }) => {
  const { client } = await server.createStaffedBarn();
  const phone = await openPhone(client);
  await phone.openRoute({ name: "Tools", params: undefined });
  await captureScreenAt(phone, "Share this profile", "delegates/tools-client-holder");
  await phone.getButton("Share this profile").click();
  await expect(phone.getText("Let someone help")).toBeVisible();
  await captureScreen(phone, "delegates/sharing-client-empty");
  await phone.getButton("Invite someone").click();
  await expect(phone.getButton("Send the code")).toBeVisible();
  await captureScreen(phone, "delegates/sharing-client-code");
  await phone.getButton("Close").click();

  const delegate = await addDelegate(server, client);
  await addDelegate(server, client, `alexandria.featherstonehaugh.${generateEmail()}`);
  await expect(phone.getButton(/alexandria/)).toBeVisible();
  await captureScreen(phone, "delegates/sharing-client-filled");
  await phone.getButton(delegate.email).click();
  await phone.setAirplaneMode(true);
  await phone.getButton("Stop sharing").click();
  await captureScreen(phone, "delegates/delegate-client-offline");
});

test("a delegate is revoked", async ({ openPhone, server }) => {
  const { client } = await server.createStaffedBarn();
  const delegate = await addDelegate(server, client);
  const phone = await openPhone(delegate);
  await phone.openRoute({ name: "Sharing", params: undefined });
  await captureScreen(phone, "delegates/sharing-delegate-filled");

  await phone.setAirplaneMode(true);
  const horse = { id: randomUUID(), ownerProfileId: client.profileId, name: "Clover" };
  await phone.enqueueMutations({ type: "saveHorse", payload: horse });
  const { id } = await server.sendAs<{ id: string }>(delegate, "GET", "/account");
  await server.sendAs(client, "DELETE", `/profiles/${client.profileId}/delegates/${id}`);
  await phone.setAirplaneMode(false);
  await expect(phone.getText(/Not saved/)).toBeVisible();
  await captureScreen(phone, "delegates/welcome-delegate-revoked");
});

test("accept an invitation", async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.getButton("I already have an account").click();
  await verifyEmail(phone, server, generateEmail());
  await phone.getButton("Delete account").scrollIntoViewIfNeeded();
  await captureScreen(phone, "delegates/welcome-account-empty");
  await phone.getButton("More options").click();
  await phone.getButton("Use a shared profile").click();
  await phone.getField("Invitation code").fill("K7M4Q-X9P2D");
  await phone.getButton("Add the profile").click();
  await expect(phone.getText(/wrong, used or out of date/)).toBeVisible();
  await captureScreen(phone, "delegates/accept-account-invalid");
});

test("an owner with several profiles", async ({ openPhone, server }) => {
  const { owner, trainer } = await server.createStaffedBarn();
  const child = await server.joinBarn(owner, "client", "Jack Maple", owner.email);
  await server.pushMutations(owner, {
    type: "assignClientTrainer",
    payload: { clientProfileId: child.profileId, trainerProfileId: trainer.profileId },
  });
  await addDelegate(server, trainer, owner.email);
  const phone = await openPhone(child);
  await phone.openTab("Lesson");
  await expect(phone.getButton(/to review/)).toBeVisible();
  await captureScreen(phone, "delegates/lesson-client-several-profiles");
  await phone.getButton("Switch profile").click();
  await captureScreen(phone, "delegates/switcher-client-unread");
  await phone.getButton("Add a profile").click();
  await phone.getButton("I run a barn").click();
  await expect(phone.getButton("Open Maple Stables")).toBeVisible();
  await captureScreen(phone, "delegates/create-barn-owner-returning");
});

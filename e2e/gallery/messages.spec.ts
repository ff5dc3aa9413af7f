import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen } from "./capture";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";

test("a barn that pauses, renews and is deleted", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const otherOwner = await server.createBarn("Whispering Pines Equestrian Center");
  const otherProfile = await server.joinBarn(otherOwner, "client", "Emma Ward", client.email);
  for (const member of [client, otherProfile]) {
    await server.changeAccess(member, { trialDays: -1, subscriptionDays: 20 });
  }
  const phone = await openPhone(otherProfile);
  await phone.signInAs(client);
  await server.changeAccess(owner, { trialDays: -1 });
  await server.changeAccess(owner, { trialDays: -1, subscriptionDays: 30 });
  await server.sendAs(otherOwner, "DELETE", "/account");
  await phone.openRoute({ name: "Inbox", params: undefined });
  await expect(phone.getText("Barn deleted")).toBeVisible();
  await expect(phone.getText("Barn open again")).toBeVisible();
  await captureScreen(phone, "messages/inbox-client-barn-changes");

  await phone.getButton("Dismiss").click();
  await server.sendAs(owner, "DELETE", "/account");
  await expect(phone.getText("How will you use it?")).toBeVisible();
  await expect(phone.getText("Maple Stables has been deleted")).toBeVisible();
  await captureScreen(phone, "messages/welcome-client-barn-deleted");
});

test("a trainer who offers only training", async ({ server, openPhone }) => {
  const { owner, trainer } = await server.createStaffedBarn();
  const tom = await server.addTrainer(owner, "Tom Reyes");
  const nora = await server.joinBarn(owner, "client", "Nora Patel");
  const horse = { id: randomUUID(), name: "Ace", ownerProfileId: trainer.profileId };
  await server.pushMutations(
    owner,
    { type: "saveProfile", payload: { id: tom.profileId, offersLessons: false } },
    { type: "saveHorse", payload: horse },
  );
  await server.createBookings(owner, {
    id: randomUUID(),
    kind: "training",
    date: getNextWeekday(1),
    horseId: horse.id,
    trainerProfileId: trainer.profileId,
    clientProfileId: trainer.profileId,
  });
  const phone = await openPhone(nora);
  await phone.openTab("Network");
  await phone.getText("No trainer yet").scrollIntoViewIfNeeded();
  await captureScreen(phone, "messages/network-client-no-trainer");

  await phone.signInAs(owner);
  await phone.openRoute({ name: "MemberDetail", params: { profileId: nora.profileId } });
  await phone.getButton("Assign a trainer").click();
  await expect(phone.getText("Offers only training")).toBeVisible();
  await captureScreen(phone, "messages/trainer-picker-barn-warning");

  await phone.getButton("Close").click();
  await phone.openRoute({ name: "RemoveMember", params: { profileId: trainer.profileId } });
  await phone.pickOption(/Who takes over/, /^Tom Reyes/);
  await expect(phone.getText("offers only training")).toBeVisible();
  await captureScreen(phone, "messages/remove-barn-partial-hand-over");
});

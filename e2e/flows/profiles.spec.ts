import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { createLesson } from "../support/lessons";
import { submitJoinForm, verifyEmail } from "../support/onboarding";
import type { Phone } from "../support/phone";
import { generateEmail, type Login, type Server } from "../support/server";

async function joinAndAddEmail(phone: Phone, server: Server, owner: Login, email: string) {
  await phone.getButton("I ride or own a horse").click();
  await submitJoinForm(phone, (await server.fetchBarn(owner)).joinCode, "Emma Ward");
  await expect(phone.getButton("Switch profile")).toBeVisible();
  await phone.openRoute({ name: "Email", params: { purpose: "addEmail" } });
  await verifyEmail(phone, server, email);
  await phone.getButton("Done").click();
}

async function renameEmma(phone: Phone, server: Server, owner: Login, displayName: string) {
  const { profiles } = await server.pullSnapshot(owner);
  const profileId = profiles.find((profile) => profile.displayName === "Emma Ward")?.id ?? "";
  await phone.openRoute({ name: "EditProfile", params: { profileId } });
  await phone.getField("Name").fill(displayName);
  await phone.getButton("Save profile").click();
}

test("acceptance check 10: switching profile shows its data on Home", async ({
  openPhone,
  server,
}) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const sibling = await server.joinBarn(owner, "client", "Jack Ward", client.email);
  await createLesson(server, { owner, trainer, client }, { start: "14:00", end: "15:00" });
  const phone = await openPhone(sibling);
  await expect(phone.getText("No bookings yet")).toBeVisible();

  await phone.getButton("Menu").click();
  await phone.getButton("Sign in").click();
  await phone.page.getByRole("radio", { name: "Emma Ward" }).click();

  await expect(phone.getText("Hi, Emma")).toBeVisible();
  await expect(phone.getText(/2:00\sPM/)).toBeVisible();
});

test("one account works on two phones", async ({ openPhone, server }) => {
  const owner = await server.createBarn();
  const email = generateEmail();
  const firstPhone = await openPhone();
  await joinAndAddEmail(firstPhone, server, owner, email);

  const secondPhone = await openPhone();
  await secondPhone.getButton("I already have an account").click();
  await verifyEmail(secondPhone, server, email);
  await expect(secondPhone.getButton(/Emma.*Switch profile/)).toBeVisible();
  await renameEmma(secondPhone, server, owner, "Emily Ward");

  await expect(firstPhone.getButton(/Emily.*Switch profile/)).toBeVisible();
});

test("a profile keeps syncing after its account is merged into another", async ({
  openPhone,
  server,
}) => {
  const owner = await server.createBarn();
  const sibling = await server.joinBarn(owner, "client", "Jack Ward");
  const phone = await openPhone();

  await joinAndAddEmail(phone, server, owner, sibling.email);
  await renameEmma(phone, server, owner, "Emily Ward");

  await expect
    .poll(async () => (await server.pullSnapshot(owner)).profiles)
    .toContainEqual(expect.objectContaining({ displayName: "Emily Ward" }));
  await phone.getButton("Switch profile").click();
  await expect(phone.page.getByRole("radio", { name: "Jack Ward" })).toBeVisible();
});

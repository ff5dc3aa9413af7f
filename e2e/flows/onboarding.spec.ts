import { expect } from "@playwright/test";

import type { AccountProfile } from "@/types/api.generated";

import { test } from "../support/fixtures";
import { submitJoinForm, verifyEmail } from "../support/onboarding";
import type { Phone } from "../support/phone";
import { generateBarnName, generateEmail } from "../support/server";

async function searchBarnList(phone: Phone, query: string) {
  await phone.getButton("I ride or own a horse").click();
  await phone.getButton("Find a barn").click();
  await phone.page.getByRole("searchbox").fill(query);
}

test("acceptance check 1: barn sign-up starts a trial", async ({ openPhone, server }) => {
  const email = generateEmail();
  const phone = await openPhone();

  await phone.getButton("I run a barn").click();
  await verifyEmail(phone, server, email);
  await phone.getField("Barn name").fill("Maple Stables");
  await phone.page.getByRole("checkbox", { name: "Jumping" }).click();
  await phone.getButton("Create barn").click();
  await phone.openTab("Network");

  await expect(phone.getText("Trial · 30 days")).toBeVisible();
  await expect(phone.getButton(/Join code( [A-Z2-9]){6}/)).toBeVisible();
  const profiles = await server.sendAs<AccountProfile[]>(
    { email, profileId: "" },
    "GET",
    "/profiles",
  );
  expect(profiles).toMatchObject([
    { barn: { name: "Maple Stables", state: "trial", listed: false } },
  ]);
});

test("acceptance check 2: a client joins a trial barn face to face", async ({
  openPhone,
  server,
}) => {
  const owner = await server.createBarn();
  const { joinCode } = await server.fetchBarn(owner);
  const phone = await openPhone(owner);

  await phone.getButton("Menu").click();
  await phone.getButton("Sign up").click();
  await phone.getButton("I ride or own a horse").click();
  await submitJoinForm(
    phone,
    `${joinCode.slice(0, 3)} - ${joinCode.slice(3)}`.toLowerCase(),
    "Emma Ward",
  );

  await expect(phone.getButton(/Emma.*Switch profile/)).toBeVisible();
  const { profiles } = await server.pullSnapshot(owner);
  expect(profiles).toContainEqual(
    expect.objectContaining({ displayName: "Emma Ward", state: "trialFaceToFace" }),
  );
});

test("acceptance check 3: a trial barn is not in the barn list", async ({ openPhone, server }) => {
  const barnName = generateBarnName();
  await server.createBarn(barnName);
  const phone = await openPhone();

  await searchBarnList(phone, barnName);

  await expect(phone.getText("No listed barns match")).toBeVisible();
});

test("a client asks to join a listed barn, then withdraws", async ({ openPhone, server }) => {
  const barnName = generateBarnName();
  const owner = await server.createBarn(barnName);
  await server.changeAccess(owner, { trialDays: -1, subscriptionDays: 30 });
  const phone = await openPhone();

  await searchBarnList(phone, barnName.toUpperCase());
  await phone.getButton(barnName).click();
  await phone.getField("Your name").fill("Nora Patel");
  await phone.getButton("Ask to join").click();
  await expect(phone.getText("Pending")).toBeVisible();
  await phone.getButton("Withdraw request").click();

  await expect(phone.getText("How will you use it?")).toBeVisible();
  const { profiles } = await server.pullSnapshot(owner);
  expect(profiles.filter(({ state }) => state === "pending")).toEqual([]);
});

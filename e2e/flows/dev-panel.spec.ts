import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test("a test login signs in with one tap", async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.getButton("Dev panel").click();
  await phone.getButton(/Emma Ward.*Maple Stables/).click();

  await expect(phone.getButton(/Emma · Maple Stables. Switch profile/)).toBeVisible();
});

test("the airplane mode switch takes the app offline", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());

  await phone.getButton("Dev panel").click();
  await phone.page.getByRole("switch", { name: "Airplane mode" }).click();
  await phone.getButton("Close").click();

  await expect(phone.getText("No signal.")).toBeVisible();
});

test("a tapped test message opens its subject", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());

  await phone.getButton("Dev panel").click();
  await phone.getButton("Send a test message").click();
  await phone.getButton(/^Test message/).click();

  await expect(
    phone.page.getByRole("heading", { name: "Subscription", exact: true }),
  ).toBeVisible();
});

test("a test login names its role and state in words", async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.getButton("Dev panel").click();

  await expect(phone.getButton("Client · Trial").first()).toBeVisible();
});

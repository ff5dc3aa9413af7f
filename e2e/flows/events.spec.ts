import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";
import { countTaps } from "../support/taps";

test("telling everyone about the farrier takes at most 6 taps", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const clientPhone = await openPhone(client);
  const phone = await openPhone(owner);

  const tapCount = await countTaps(phone, async () => {
    await phone.getButton("Menu").click();
    await phone.getButton("Add an event").click();
    await phone.page.getByRole("radio", { name: "Farrier" }).click();
    await phone.getButton("First day").click();
    await phone.page.getByRole("radio", { name: /day, /, disabled: false }).last().click();
    await phone.getButton("Save and tell everyone").click();
  });

  expect(tapCount).toBeLessThanOrEqual(6);
  await expect(clientPhone.getButton(/\d Farrier/)).toBeVisible();
  await clientPhone.getButton("Inbox").click();
  await expect(clientPhone.getText("Maple Stables added “Farrier”")).toBeVisible();
});

test("a sign-up made without signal reaches the trainer", async ({ server, openPhone }) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const date = getBarnDate(1);
  await server.pushMutations(owner, {
    type: "saveBarnEvent",
    payload: {
      id: randomUUID(),
      title: "Winter show",
      startDate: date,
      endDate: date,
      audience: "everyone",
      hasSignUp: true,
    },
  });
  const trainerPhone = await openPhone(trainer);
  const clientPhone = await openPhone(client);

  await clientPhone.setAirplaneMode(true);
  await clientPhone.getButton("Winter show").click();
  await clientPhone.getButton("I’m going").click();
  await expect(clientPhone.getText(/^Not sent yet$/)).toBeVisible();
  await clientPhone.setAirplaneMode(false);

  await trainerPhone.getButton("1 going").click();
  await expect(trainerPhone.getText("Emma Ward")).toBeVisible();
});

import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { createLesson } from "../support/lessons";
import { markTrainerAway } from "../support/problems";

test("the owner's Keep clears the trainer's task and leaves the client's mark", async ({
  openPhone,
  server,
}) => {
  const barn = await server.createStaffedBarn();
  await createLesson(server, barn);
  await markTrainerAway(server, barn);
  const ownerPhone = await openPhone(barn.owner);
  const trainerPhone = await openPhone(barn.trainer);
  await expect(trainerPhone.getText("Needs you")).toBeVisible();

  await ownerPhone.getButton(/^Sarah Cole is away/).click();
  await ownerPhone.getButton("Keep").click();

  await expect(trainerPhone.getText("Needs you")).toBeHidden();
  const clientPhone = await openPhone(barn.client);
  await expect(clientPhone.getText("Sarah Cole is away")).toBeVisible();
});

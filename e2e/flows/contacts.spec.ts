import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { createLesson } from "../support/lessons";

test("a trainer without signal calls the emergency contact that a client saved", async ({
  server,
  openPhone,
}) => {
  const barn = await server.createStaffedBarn();
  const bookingId = await createLesson(server, barn);
  const trainerPhone = await openPhone(barn.trainer);
  const clientPhone = await openPhone(barn.client);
  await trainerPhone.openRoute({ name: "BookingDetail", params: { bookingId } });

  await clientPhone.getButton("Menu").click();
  await clientPhone.getButton("Contact details").click();
  await clientPhone.getButton("Add an emergency contact").click();
  await clientPhone.getField("Their name").fill("Kate Ward");
  await clientPhone.getField("Their number").fill("(845) 555-0177");
  await clientPhone.getButton("Save details").click();
  await expect(trainerPhone.getText("Kate Ward")).toBeVisible();
  await trainerPhone.setAirplaneMode(true);

  expect(await trainerPhone.readDownload("Call Kate Ward")).toBe("8455550177");
});

test("a pasted rider who joins is linked in one tap, with their number and trainer", async ({
  server,
  openPhone,
}) => {
  const { owner, trainer } = await server.createStaffedBarn();
  const phone = await openPhone(owner);
  await phone.openTab("Network");
  await phone.getButton("Add a rider").click();
  await phone.getButton("Paste a list").click();
  await phone.getField("Your riders").fill("Ava Lin;555-0142;Sarah\nLeo Grant;;Sarah");
  await phone.getButton("Check the list").click();
  await phone.getButton("Add 2 riders").click();
  await phone.getButton("Open Network").click();
  await phone.openTab("Home");
  const ava = await server.joinBarn(owner, "client", "ava lin");

  await phone.getButton("Link them").click();

  await expect(phone.getButton("Link them")).toBeHidden();
  expect(await server.pullSnapshot(ava)).toMatchObject({
    contactDetails: [{ profileId: ava.profileId, phone: "555-0142" }],
    assignments: [{ trainerProfileId: trainer.profileId }],
  });
});

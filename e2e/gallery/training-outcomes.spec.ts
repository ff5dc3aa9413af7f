import { randomUUID } from "node:crypto";

import { captureScreen } from "./capture";
import { createHorse } from "../support/booking";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";

test("a trainer's checklist, and what the horse's owner reads", async ({ server, openPhone }) => {
  const { trainer, client } = await server.createStaffedBarn();
  for (const name of ["Atlas", "Juniper", "Willow"]) {
    await server.createBookings(trainer, {
      id: randomUUID(),
      kind: "training",
      trainerProfileId: trainer.profileId,
      clientProfileId: client.profileId,
      horseId: await createHorse(server, client, name),
      date: getBarnDate(0),
    });
  }

  const phone = await openPhone(trainer);
  await phone.page.getByRole("checkbox", { name: "Atlas" }).click();
  await phone.getButton(/^Juniper/).click();
  await phone.page.getByRole("radio", { name: "Lunged" }).click();
  await phone.getField("A line for the owner").fill("Softer in the left bend");
  await captureScreen(phone, "home/training-outcome-trainer-filled");
  await phone.getButton("Save as lunged").click();
  await phone.getText("Lunged · Softer in the left bend").waitFor();
  await captureScreen(phone, "home/home-trainer-checklist");

  const clientPhone = await openPhone(client);
  await clientPhone.getText(/Softer in the left bend/).scrollIntoViewIfNeeded();
  await captureScreen(clientPhone, "home/home-client-training-outcome");
});

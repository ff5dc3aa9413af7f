import { captureScreen } from "./capture";
import { setBarnClock } from "../support/clock";
import { test } from "../support/fixtures";

test("a trainer's checklist, and what the horse's owner reads", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Sarah Cole"));
  await phone.getButton(/^Willow(?! in training)/).click();
  await phone.page.getByRole("radio", { name: "Lunged" }).click();
  await phone.getField("A line for the owner").fill("Softer in the left bend");
  await captureScreen(phone, "home/training-outcome-trainer-filled");
  await phone.getButton("Save as lunged").click();
  await phone.getText("Lunged · Softer in the left bend").waitFor();
  await setBarnClock(phone, "14:25");
  await captureScreen(phone, "home/home-trainer-checklist");

  const ownerPhone = await openPhone(getLogin("Zoë Hart"));
  await ownerPhone.getText(/Softer in the left bend/).scrollIntoViewIfNeeded();
  await captureScreen(ownerPhone, "home/home-client-training-outcome");
});

import { captureScreen } from "./capture";
import { findCalendarDay } from "../support/booking";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { pickPhoto } from "../support/photos";

const LONG_NAME = "Willowbrook’s Midnight Serenade of Featherstonehaugh";

/** Captures the screen with the last match of `text` in view. */
async function captureText(phone: Phone, text: string | RegExp, name: string) {
  await phone.getText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(phone, `horses/${name}`);
}

test("the barn's horses", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await phone.openRoute({ name: "Horses", params: undefined });
  await captureText(phone, "Lesson horses ·", "list-barn-filled");
  await phone.page.getByRole("searchbox").fill("xyz");
  await captureText(phone, "No horses match", "list-barn-no-match");
  await phone.page.getByRole("radio", { name: "Workload" }).click();
  await captureText(phone, "Biscuit", "workload-barn-filled");
  await phone.getButton("Pepper").click();
  await captureText(phone, "long warm-up", "detail-barn-filled");
  await captureText(phone, "Delete horse", "detail-barn-bookings");
  await phone.getButton("Edit horse").click();
  await captureText(phone, "Rides a day", "edit-barn-filled");
  await phone.getField("Name").clear();
  await phone.page.getByRole("switch", { name: "Lesson horse" }).click();
  await phone.getButton("Save horse").click();
  await captureText(phone, "Choose the horse’s owner.", "edit-barn-invalid");
});

test("a trainer rests a horse", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Sarah Cole"));
  await phone.openRoute({ name: "Horses", params: undefined });
  await phone.getButton("Clover").click();
  await phone.getButton("Add rest days").click();
  await phone.getButton("Last day").click();
  await (await findCalendarDay(phone, getBarnDate(10), "radio")).click();
  await captureText(phone, "First day", "rest-trainer-new");
  await phone.getButton("Save rest").click();
  await captureText(phone, "Swap horses", "swap-trainer-filled");
  await phone.getButton("Keep or cancel").click();
  await captureText(phone, "Keep or cancel?", "swap-trainer-decision");
  await phone.getButton("Save and keep").click();
  await captureText(phone, /another horse$/, "detail-trainer-resting");
  await phone.getButton(/^\w{3} \d+ – /).click();
  await captureText(phone, "Remove rest", "rest-trainer-filled");
  await phone.getButton("Back").click();
  await phone.getButton(/^Suggest$/).click();
  await captureText(phone, "Instead of Clover", "suggestions-trainer-replacements");
});

test("no riders without a horse", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.openRoute({ name: "RidersWithoutHorse", params: undefined });
  await captureText(phone, "Everyone has a horse", "riders-barn-empty");
});

test("a client's horses", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const phone = await openPhone(client);
  await phone.openRoute({ name: "Horses", params: undefined });
  await captureText(phone, "No horses yet", "list-client-empty");
  await phone.getButton("Add a horse").click();
  await phone.getField("Name").fill(LONG_NAME);
  await captureText(phone, "New horse", "edit-client-long-names");
  await phone.getButton("Save horse").click();
  await pickPhoto(phone, "Add a photo");
  await captureText(phone, "Change photo", "detail-client-long-names");
  await phone.setAirplaneMode(true);
  await captureText(phone, "You need signal to change photos.", "detail-client-offline");
  await server.changeAccess(owner, { trialDays: -1 });
  await phone.setAirplaneMode(false);
  await phone.getButton("Back").click();
  await captureText(phone, /^Barn paused\./, "list-client-barn-paused");
});

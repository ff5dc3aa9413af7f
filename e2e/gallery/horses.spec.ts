import { captureScreenAt } from "./capture";
import { findCalendarDay } from "../support/booking";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";
import { pickPhoto } from "../support/photos";

const LONG_NAME = "Willowbrook’s Midnight Serenade of Featherstonehaugh";

test("the barn's horses", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await phone.openRoute({ name: "Horses", params: undefined });
  await captureScreenAt(phone, "Lesson horses ·", "horses/list-barn-filled");
  await phone.page.getByRole("searchbox").fill("xyz");
  await captureScreenAt(phone, "No horses match", "horses/list-barn-no-match");
  await phone.page.getByRole("radio", { name: "Workload" }).click();
  await captureScreenAt(phone, "Biscuit", "horses/workload-barn-filled");
  await phone.getButton("Pepper").click();
  await captureScreenAt(phone, "long warm-up", "horses/detail-barn-filled");
  await captureScreenAt(phone, "Delete horse", "horses/detail-barn-bookings");
  await phone.getButton("Edit horse").click();
  await captureScreenAt(phone, "Rides a day", "horses/edit-barn-filled");
  await phone.getField("Name").clear();
  await phone.page.getByRole("switch", { name: "Lesson horse" }).click();
  await phone.getButton("Save horse").click();
  await captureScreenAt(phone, "Choose the horse’s owner.", "horses/edit-barn-invalid");
});

test("a trainer rests a horse", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Sarah Cole"));
  await phone.openRoute({ name: "Horses", params: undefined });
  await phone.getButton("Clover").click();
  await phone.getButton("Add rest days").click();
  await phone.getButton("Last day").click();
  await (await findCalendarDay(phone, getBarnDate(10), "radio")).click();
  await captureScreenAt(phone, "First day", "horses/rest-trainer-new");
  await phone.getButton("Save rest").click();
  await captureScreenAt(phone, "Swap horses", "horses/swap-trainer-filled");
  await phone.getButton("Keep or cancel").click();
  await captureScreenAt(phone, "Keep or cancel?", "horses/swap-trainer-decision");
  await phone.getButton("Save and keep").click();
  await captureScreenAt(phone, /another horse$/, "horses/detail-trainer-resting");
  await phone.getButton(/^\w{3} \d+ – /).click();
  await captureScreenAt(phone, "Remove rest", "horses/rest-trainer-filled");
  await phone.getButton("Back").click();
  await phone.getButton(/^Suggest$/).click();
  await captureScreenAt(phone, "Instead of Clover", "horses/suggestions-trainer-replacements");
});

test("no riders without a horse", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.openRoute({ name: "RidersWithoutHorse", params: undefined });
  await captureScreenAt(phone, "Everyone has a horse", "horses/riders-barn-empty");
});

test("a client's horses", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const phone = await openPhone(client);
  await phone.openRoute({ name: "Horses", params: undefined });
  await captureScreenAt(phone, "No horses yet", "horses/list-client-empty");
  await phone.getButton("Add a horse").click();
  await phone.getField("Name").fill(LONG_NAME);
  await captureScreenAt(phone, "New horse", "horses/edit-client-long-names");
  await phone.getButton("Save horse").click();
  await pickPhoto(phone, "Add a photo");
  await captureScreenAt(phone, "Change photo", "horses/detail-client-long-names");
  await phone.setAirplaneMode(true);
  await captureScreenAt(phone, "You need signal to change photos.", "horses/detail-client-offline");
  await server.changeAccess(owner, { trialDays: -1 });
  await phone.setAirplaneMode(false);
  await phone.getButton("Back").click();
  await captureScreenAt(phone, /^Barn paused\./, "horses/list-client-barn-paused");
});

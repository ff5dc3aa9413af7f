import { randomUUID } from "node:crypto";

import { captureScreenAt } from "./capture";
import { openSampleClass } from "../support/classes";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";

const PASTED_LIST = [
  "Spring roster",
  "Rider\tHome phone\tCell\tTrainer\tHorse",
  "BRANDT, WALTER\t555-0130\t(845) 555-0131\tSarah\tClover",
  "Emma Ward\t\t845-555-0132\tSarah",
  "Alexandria Montgomery-Featherstonehaugh\t555-0133\t+44 20 7946 0958\tTom R.",
  "nina park\t555-0134\task her dad\tJo",
  "Walter Brandt",
  "Chloe Dubois",
].join("\n");

test("contact details", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const params = { profileId: getLogin("Emma Ward").profileId };
  const phone = await openPhone(getLogin("Sarah Cole"));
  await phone.openRoute({ name: "MemberDetail", params });
  await captureScreenAt(phone, "Asthma", "contacts/member-trainer-filled");

  const { bookings } = await server.pullSnapshot(getLogin("Sarah Cole"));
  const lesson = bookings.findLast(
    ({ kind, clientProfileId }) => kind === "lesson" && clientProfileId === params.profileId,
  );
  await phone.openRoute({ name: "BookingDetail", params: { bookingId: lesson?.id ?? "" } });
  await captureScreenAt(phone, "Asthma", "contacts/lesson-trainer-filled");

  await phone.signInAs(getLogin("Emma Ward"));
  await phone.openTab("Network");
  await captureScreenAt(phone, "(845) 555-0100", "contacts/network-client-filled");
  await phone.openRoute({ name: "EditContactDetails", params });
  await phone.getField("Phone number").fill("0142");
  await phone.getButton("Save details").click();
  await captureScreenAt(phone, "Only you", "contacts/form-client-invalid");
});

test("calling from a class", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await openSampleClass(phone, server, owner, "Pony club", 0);
  await phone.getText("Henry Kim").click();
  await captureScreenAt(phone, "Open the booking", "contacts/seat-barn-filled");
  await phone.getButton("Close").click();

  await openSampleClass(phone, server, owner, "Gridwork class", 4);
  await captureScreenAt(phone, "1st in line", "contacts/waitlist-barn-filled");
  await phone.getButton(/^Call or text/).click();
  await captureScreenAt(phone, "1st in line", "contacts/waitlist-barn-sheet");
});

test("riders to call", async ({ server, openPhone }) => {
  const phone = await openPhone((await server.createSampleBarns())("Maple Stables"));
  await phone.openRoute({ name: "ChangeDay", params: { date: getBarnDate(7), action: "cancel" } });
  await phone.getButton(/^Cancel \d/).click();
  await captureScreenAt(phone, /is cancelled/, "contacts/riders-to-call-barn-filled");
  await phone.getButton("Done").click();
  await captureScreenAt(phone, "no email about", "contacts/riders-to-call-barn-banner");
  await phone.getButton(/^Call or text$/).click();
  await captureScreenAt(phone, "may not know yet", "contacts/riders-to-call-barn-sheet");
});

test("moving in", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await phone.openRoute({ name: "ImportRiders", params: undefined });
  await captureScreenAt(phone, "Your riders", "contacts/import-barn-empty");
  await phone.getField("Your riders").fill(PASTED_LIST);
  await phone.getButton("Check the list").click();
  await captureScreenAt(phone, "What is in", "contacts/import-barn-question");
  await phone.page.getByRole("radio", { name: "Leave out" }).click();
  await phone.page.getByRole("radio", { name: "Phone" }).click();
  await captureScreenAt(phone, "Columns", "contacts/import-barn-preview");
  await phone.getButton("Add 4 riders").click();
  await captureScreenAt(phone, "4 riders added", "contacts/import-barn-done");

  await phone.getButton("Back").click();
  await server.joinBarn(owner, "client", "Walter Brandt");
  await captureScreenAt(phone, "Not the same person", "contacts/link-suggestion-barn-filled");
  await server.sendAs(owner, "POST", "/memberships/riders", {
    id: randomUUID(),
    displayName: "Walter Brandt",
  });
  await phone.getButton("Choose who to link").click();
  await phone.pickOption(/^Their other profile/, /^Walter Brandt.*Sarah/);
  await captureScreenAt(phone, "Profile to close", "contacts/link-barn-equal-names");

  await phone.getButton("Back").click();
  await phone.openTab("Lesson");
  await phone.getButton(/^Rider/).click();
  await phone.getField("Search by name").fill("hannah voss");
  await captureScreenAt(phone, "Add Hannah Voss", "contacts/rider-picker-barn-no-match");
});

import { expect } from "@playwright/test";

import { createHorse } from "../support/booking";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import type { Login, Server } from "../support/server";

const TRAINER_NOTES = "Allergic to penicillin";

/** Opens a lesson horse's form on the owner's phone, in airplane mode. */
async function openHorseForm(server: Server, openPhone: (login: Login) => Promise<Phone>) {
  const { owner, trainer } = await server.createStaffedBarn();
  const id = await createHorse(server, owner, "Pepper");
  const phone = await openPhone(owner);
  await phone.openRoute({ name: "EditHorse", params: { horseId: id } });
  await phone.setAirplaneMode(true);
  const saveTrainerNotes = () =>
    server.pushMutations(trainer, { type: "saveHorse", payload: { id, notes: TRAINER_NOTES } });
  return { phone, trainer, saveTrainerNotes };
}

async function saveField(phone: Phone, label: string, text: string) {
  await phone.getField(label).fill(text);
  await phone.getButton("Save horse").click();
  await expect(phone.getButton("Save horse")).toBeHidden();
}

test("a rename from a stale form keeps the trainer's note", async ({ server, openPhone }) => {
  const { phone, trainer, saveTrainerNotes } = await openHorseForm(server, openPhone);
  await saveTrainerNotes();

  await saveField(phone, "Name", "Pep");
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => server.pullSnapshot(trainer))
    .toMatchObject({ horses: [{ name: "Pep", notes: TRAINER_NOTES }] });
});

test("a trainer whose note was replaced unseen reads it in the inbox", async ({
  server,
  openPhone,
}) => {
  const { phone, trainer, saveTrainerNotes } = await openHorseForm(server, openPhone);
  await saveTrainerNotes();
  const trainerPhone = await openPhone(trainer);

  await saveField(phone, "Notes", "Shy");
  await phone.setAirplaneMode(false);

  await trainerPhone.openRoute({ name: "Inbox", params: undefined });
  await expect(trainerPhone.getText(`You had set the notes to “${TRAINER_NOTES}”`)).toBeVisible();
});

test("an owner whose note lost applies it again", async ({ server, openPhone }) => {
  const { phone, trainer, saveTrainerNotes } = await openHorseForm(server, openPhone);
  await saveField(phone, "Notes", "Shy");
  await phone.openRoute({ name: "UnsavedChanges", params: undefined });
  await saveTrainerNotes();
  await phone.setAirplaneMode(false);
  await expect(phone.getText(TRAINER_NOTES)).toBeVisible();

  await phone.getButton("Use mine").click();

  await expect
    .poll(() => server.pullSnapshot(trainer))
    .toMatchObject({ horses: [{ notes: "Shy" }] });
});

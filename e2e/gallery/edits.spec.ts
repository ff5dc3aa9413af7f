import { expect } from "@playwright/test";

import type { MutationDraft } from "@/types/mutations";

import { captureScreen } from "./capture";
import { createHorse } from "../support/booking";
import { test } from "../support/fixtures";
import { createLesson } from "../support/lessons";

test("two edits of one field", async ({ openPhone, server }) => {
  const { owner, trainer } = await server.createStaffedBarn();
  const horseId = await createHorse(server, owner, "Pepper");
  const buildEdits = (notes: string, end: string): MutationDraft[] => [
    { type: "saveHorse", payload: { id: horseId, notes }, baseRevision: 0 },
    {
      type: "saveTrainerHours",
      payload: {
        trainerProfileId: trainer.profileId,
        weekdays: [6],
        weekly: [{ weekday: 6, start: "09:00", end }],
      },
      baseRevision: 0,
    },
  ];
  const phone = await openPhone(owner);
  await phone.setAirplaneMode(true);
  await phone.enqueueMutations(...buildEdits("Needs a long warm-up", "15:00"));
  await phone.openRoute({ name: "UnsavedChanges", params: undefined });
  await server.pushMutations(
    trainer,
    ...buildEdits("Allergic to penicillin. Ask the vet first.", "12:00"),
  );
  await phone.setAirplaneMode(false);
  await expect(phone.getText("Allergic to penicillin")).toBeVisible();
  await captureScreen(phone, "edits/unsaved-barn-superseded");

  await server.pushMutations(owner, ...buildEdits("Needs a long warm-up", "15:00"));
  const trainerPhone = await openPhone(trainer);
  await trainerPhone.openRoute({ name: "Inbox", params: undefined });
  await captureScreen(trainerPhone, "edits/inbox-trainer-replaced");
});

test("restoring hours that break a lesson", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const buildHours = (start: string): MutationDraft => ({
    type: "saveTrainerHours",
    payload: {
      trainerProfileId: barn.trainer.profileId,
      weekly: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start, end: "19:00" })),
    },
  });
  const phone = await openPhone(barn.owner);
  await phone.setAirplaneMode(true);
  await phone.enqueueMutations(buildHours("17:00"));
  await phone.openRoute({ name: "UnsavedChanges", params: undefined });
  await server.pushMutations(barn.trainer, buildHours("08:00"));
  await createLesson(server, barn);
  await phone.setAirplaneMode(false);
  await phone.getButton("Use mine").click();
  await expect(phone.getText("1 lesson no longer fits")).toBeVisible();
  await captureScreen(phone, "edits/unsaved-barn-review");
  await phone.getButton("Save and cancel it").click();
  await expect(phone.getText("All caught up")).toBeVisible();
});

test("a booking's two notes", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const bookingId = await createLesson(server, barn, {
    note: "Her first lesson after the holidays",
  });
  const route = { name: "BookingDetail", params: { bookingId } } as const;
  const trainerPhone = await openPhone(barn.trainer);
  await trainerPhone.openRoute(route);
  await trainerPhone.getButton("Add a trainer’s note").click();
  await trainerPhone
    .getField("Plans, feedback or homework")
    .fill("Canter transitions. Bring gloves.");
  await captureScreen(trainerPhone, "edits/note-trainer-editing");
  await trainerPhone.getButton("Save note").click();

  const clientPhone = await openPhone(barn.client);
  await clientPhone.openRoute(route);
  await clientPhone.getText("Bring gloves").scrollIntoViewIfNeeded();
  await captureScreen(clientPhone, "edits/lesson-client-notes");
});

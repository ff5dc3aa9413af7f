import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";

async function saveLessonLength(phone: Phone, optionName: string) {
  await phone.getButton("Menu").click();
  await phone.getButton("Lesson hours").click();
  await phone.pickOption("Lesson length", optionName);
  await phone.getButton("Save hours").click();
}

test("acceptance check 9: an expired barn refuses a trainer's lesson hours", async ({
  server,
  openPhone,
}) => {
  const { owner, trainer } = await server.createStaffedBarn();
  await server.changeAccess(owner, { trialDays: -1 });
  const phone = await openPhone(trainer);

  await saveLessonLength(phone, "45 min");

  await expect(phone.getText(/^Not saved\./)).toBeVisible();
  await expect(phone.getText(/^Barn paused\./)).toBeVisible();
  expect((await server.pullSnapshot(trainer)).trainerHours).toMatchObject([{ slotMinutes: 60 }]);
});

test("hours saved on a stale phone keep a day away from another phone", async ({
  server,
  openPhone,
}) => {
  const { owner, trainer } = await server.createStaffedBarn();
  const phone = await openPhone(trainer);
  await phone.setAirplaneMode(true);
  const dayAway = {
    id: randomUUID(),
    trainerProfileId: trainer.profileId,
    startDate: getBarnDate(3),
    endDate: getBarnDate(3),
    ranges: [],
  };
  await server.pushMutations(owner, { type: "saveHoursException", payload: dayAway });

  await saveLessonLength(phone, "45 min");
  await expect(phone.getText("Not sent yet.")).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getText(/^Saved\.$/)).toBeVisible();
  expect(await server.pullSnapshot(owner)).toMatchObject({
    trainerHours: [{ slotMinutes: 45 }],
    hoursExceptions: [dayAway],
  });
});

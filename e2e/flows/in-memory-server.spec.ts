import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { IN_MEMORY_API_PORT } from "../support/ports";

test.use({ apiPort: IN_MEMORY_API_PORT });

test("the in-memory server delivers a booking to the trainer's phone", async ({
  server,
  openPhone,
}) => {
  const { trainer, client } = await server.createStaffedBarn();
  const phone = await openPhone(trainer);

  await server.sendAs(client, "POST", "/bookings", {
    bookings: [
      {
        id: randomUUID(),
        kind: "lesson",
        trainerProfileId: trainer.profileId,
        clientProfileId: client.profileId,
        date: getNextWeekday(2),
        start: "10:00",
        end: "11:00",
      },
    ],
  });

  await expect(phone.getButton(/Emma Ward/)).toBeVisible();
});

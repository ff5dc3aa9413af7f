import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { buildLesson } from "../support/lessons";
import { IN_MEMORY_API_PORT } from "../support/ports";

test.use({ apiPort: IN_MEMORY_API_PORT });

test("the in-memory server delivers a booking to the trainer's phone", async ({
  server,
  openPhone,
}) => {
  const { trainer, client } = await server.createStaffedBarn();
  const phone = await openPhone(trainer);

  await server.createBookings(client, buildLesson({ trainer, client }));

  await expect(phone.getButton(/^Next.*Emma Ward/)).toBeVisible();
});

test("the in-memory server fills History with past bookings", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Emma Ward"));

  await phone.openTab("History");

  await expect(phone.getButton(/Juniper in training.*Sarah Cole/).first()).toBeVisible();
});

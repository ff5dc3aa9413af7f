import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createHorse } from "../support/booking";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const MIN_TARGET_SIZE = 44;

test.use({ viewport: { width: 320, height: 568 } });

for (const [tabName, role] of [
  ["Lesson", "radio"],
  ["Training", "checkbox"],
] as const) {
  test(`each day on the ${tabName} tab is a full-size touch target`, async ({
    server,
    openPhone,
  }) => {
    const { client } = await server.createStaffedBarn();
    await createHorse(server, client, "Juniper");
    const phone = await openPhone(client);
    const days = phone.page.getByRole(role, { name: /^\w+day, / });

    await phone.openTab(tabName);
    await days.first().waitFor();

    const sizes = await days.evaluateAll((cells) =>
      cells.flatMap(({ clientWidth, clientHeight }) => [clientWidth, clientHeight]),
    );
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
  });
}

async function fillEventWithReversedTimes(phone: Phone) {
  await phone.openRoute({ name: "EditEvent", params: undefined });
  await phone.getField("What’s happening?").fill("Farrier");
  await phone.page.getByRole("switch", { name: "All day" }).click();
  await phone.pickTime("End time", "08:00");
}

test("a form scrolls down to an error that its footer would hide", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createBarn());
  await fillEventWithReversedTimes(phone);
  await phone.getField("What’s happening?").scrollIntoViewIfNeeded();

  await phone.getButton(/^Save/).click();

  await expect(phone.page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("a second attempt scrolls back up to the error", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await fillEventWithReversedTimes(phone);
  await phone.getButton(/^Save/).click();
  await expect(phone.page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  await phone.getButton("Block a venue").scrollIntoViewIfNeeded();

  await phone.getButton(/^Save/).click();

  await expect(phone.page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("a chip shows the whole of a long label", async ({ server, openPhone }) => {
  const owner = await server.createBarn();
  const venue = {
    id: randomUUID(),
    name: "The Margaret Featherstonehaugh memorial arena",
    capacity: 6,
  };
  await server.pushMutations(owner, { type: "saveVenue", payload: venue });
  const phone = await openPhone(owner);

  await phone.openRoute({ name: "ChangeDay", params: { date: getBarnDate(0), venueId: venue.id } });

  const label = phone.page.getByText(venue.name, { exact: true });
  await expect(label).toBeInViewport({ ratio: 1 });
  expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

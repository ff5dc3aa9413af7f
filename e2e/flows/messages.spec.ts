import { expect } from "@playwright/test";

import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson } from "../support/lessons";

test("a subscriber is told that the barn was deleted", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  await server.changeAccess(client, { trialDays: -1, subscriptionDays: 20 });
  const phone = await openPhone(client);

  await server.sendAs(owner, "DELETE", "/account");

  await expect(phone.getText(/has been deleted.*subscription keeps running/)).toBeVisible();
  await expect
    .poll(() => server.listEmails(client.email))
    .toContainEqual(expect.objectContaining({ subject: "Maple Stables: Barn deleted" }));
});

test.describe("a 24-hour clock and day-first dates", () => {
  test.use({ locale: "en-GB" });

  test("the inbox and the email use the phone’s format", async ({ server, openPhone }) => {
    const { trainer, client } = await server.createStaffedBarn();
    const phone = await openPhone(client);
    await phone.getButton(/^Inbox/).click();
    const time = { date: getNextWeekday(1), start: "14:00", end: "15:00" };

    await server.createBookings(trainer, buildLesson({ trainer, client }, time));

    const expectedText = /on Mon,? \d+ \w+( \d{4})? at 14:00/;
    await expect(phone.getText(expectedText)).toBeVisible();
    await expect
      .poll(() => server.listEmails(client.email))
      .toContainEqual(expect.objectContaining({ body: expect.stringMatching(expectedText) }));
  });
});

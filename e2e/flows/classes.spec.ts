import { expect } from "@playwright/test";

import { groupByKey } from "@/lib/core/collections";

import { openBoard } from "../support/board";
import { createHorse, pickLessonDate } from "../support/booking";
import { buildGroupClass, pickRegularRiders } from "../support/classes";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";

const HORSES_BY_RIDER = {
  "Olivia Bell": "Clover",
  "Henry Kim": "Dot",
  "Isla Shaw": "Finn",
  "Ruby Moss": "Biscuit",
  "Sam Diaz": "Pepper",
};

test("a new owner sets up a weekly class with five regulars and their horses in one flow", async ({
  server,
  openPhone,
}) => {
  const { owner } = await server.createStaffedBarn();
  const expectedSeries = [];
  for (const [riderName, horseName] of Object.entries(HORSES_BY_RIDER)) {
    const { profileId } = await server.joinBarn(owner, "client", riderName);
    await createHorse(server, owner, horseName);
    expectedSeries.push(Array(12).fill(`${profileId} ${horseName} booked`));
  }
  const phone = await openPhone(owner);

  await openBoard(phone);
  await pickLessonDate(phone, getNextWeekday(2));
  await phone.getButton("Add to this day").click();
  await phone.getButton("New class").click();
  await phone.getField("Class name").fill("Pony club");
  await phone.page.getByRole("switch", { name: "Repeat" }).click();
  await phone.page.getByRole("switch", { name: "No end date" }).click();
  await phone.getButton("Choose riders").click();
  await pickRegularRiders(phone, HORSES_BY_RIDER);
  await phone.getButton("Create 12 classes").click();

  await expect(phone.page.getByRole("heading", { name: "Pony club" })).toBeVisible();
  await expect(phone.getText("Not sent yet")).toBeHidden();
  const { bookings } = await server.pullSnapshot(owner);
  const series = [...groupByKey(bookings, ({ seriesId }) => String(seriesId)).values()].map(
    (seats) => seats.map((seat) => `${seat.clientProfileId} ${seat.horseName} ${seat.state}`),
  );
  expect(series.sort()).toEqual(expectedSeries.sort());
});

test("a waiting client is seated and notified without a refresh when another cancels", async ({
  server,
  openPhone,
}) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const waitingClient = await server.joinBarn(owner, "client", "Leo Grant");
  const trainerProfileId = trainer.profileId;
  const groupClass = buildGroupClass(trainer, { capacity: 1 });
  await server.pushMutations(
    owner,
    {
      type: "assignClientTrainer",
      payload: { clientProfileId: waitingClient.profileId, trainerProfileId },
    },
    { type: "createGroupClasses", payload: { groupClasses: [groupClass] } },
  );
  const route = { name: "GroupClassDetail", params: { groupClassId: groupClass.id } } as const;
  const seatedPhone = await openPhone(client);
  await seatedPhone.openRoute(route);
  await seatedPhone.getButton("Take a spot").click();
  await seatedPhone.getButton("View or change").click();
  const waitingPhone = await openPhone(waitingClient);
  await waitingPhone.openRoute(route);
  await waitingPhone.getButton("Join the waitlist").click();
  await expect(waitingPhone.getText("You’re 1st on the waitlist")).toBeVisible();

  await seatedPhone.getButton("Cancel booking").click();
  await seatedPhone.getButton(/^Cancel this/).click();

  await expect(waitingPhone.getText("You’re in this class")).toBeVisible();
  await waitingPhone.getButton("Back").click();
  await waitingPhone.getButton("Inbox, unread messages").click();
  await expect(waitingPhone.getText(/You’re off the waitlist/).first()).toBeVisible();
});

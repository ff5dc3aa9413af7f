import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { getBarnDate } from "../support/dates";
import { addDelegate } from "../support/delegates";
import { test } from "../support/fixtures";
import { buildLesson, createLesson } from "../support/lessons";

test("a series booked without signal follows a link, and uses the package", async ({
  server,
  openPhone,
}) => {
  const barn = await server.createStaffedBarn();
  const oldProfileId = barn.client.profileId;
  await server.pushMutations(barn.owner, {
    type: "savePackage",
    payload: {
      id: randomUUID(),
      clientProfileId: oldProfileId,
      kind: "lesson",
      bookingCount: 10,
      startDate: getBarnDate(0),
    },
  });
  const trainerPhone = await openPhone(barn.trainer);
  await trainerPhone.setAirplaneMode(true);
  const lesson = buildLesson(barn, { seriesId: randomUUID(), repeatWeeks: 1 });
  await trainerPhone.enqueueMutations({ type: "createBookings", payload: { bookings: [lesson] } });
  const newClient = await server.joinBarn(barn.owner, "client", "Emma Ward");
  await server.sendAs(barn.owner, "POST", `/memberships/${newClient.profileId}/link`, {
    linkedFromProfileId: oldProfileId,
  });

  await trainerPhone.setAirplaneMode(false);

  const clientPhone = await openPhone(newClient);
  await expect(clientPhone.getText("1 of them booked")).toBeVisible();
});

test("a delegate who is revoked without signal reads that their change was not saved", async ({
  server,
  openPhone,
}) => {
  const barn = await server.createStaffedBarn();
  const bookingIds = [await createLesson(server, barn)];
  const delegate = await addDelegate(server, barn.client);
  const phone = await openPhone(delegate);
  await phone.setAirplaneMode(true);
  await phone.enqueueMutations({ type: "cancelBookings", payload: { bookingIds } });
  await phone.openRoute({ name: "EditHorse", params: {} });
  await phone.getField("Name").fill("Pepper");
  const holderPhone = await openPhone(barn.client);
  await holderPhone.openRoute({ name: "Sharing", params: undefined });
  await holderPhone.getButton(delegate.email).click();
  await holderPhone.getButton("Stop sharing").click();
  await expect(holderPhone.getText(delegate.email)).toHaveCount(0);

  await phone.setAirplaneMode(false);

  await expect(phone.getText("Not saved: 1 change made on this phone.")).toBeVisible();
  expect((await server.pullSnapshot(barn.client)).bookings).toMatchObject([{ state: "booked" }]);
});

import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { capturePrintedPage, captureScreen } from "./capture";
import { openBoard, selectBoardOption } from "../support/board";
import { pickLessonDate } from "../support/booking";
import { buildGroupClass } from "../support/classes";
import { getBarnDate, getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson, createLesson } from "../support/lessons";
import { markTrainerAway } from "../support/problems";
import type { Server, StaffedBarn } from "../support/server";

/** Creates the trainer's class next Tuesday with a seat for the rider, and returns its id. */
async function createClass(server: Server, barn: StaffedBarn, clientProfileId: string) {
  const groupClass = buildGroupClass(barn.trainer);
  const seats = [buildLesson(barn, { groupClassId: groupClass.id, clientProfileId })];
  await server.pushMutations(barn.owner, {
    type: "createGroupClasses",
    payload: { groupClasses: [groupClass], seats },
  });
  return groupClass.id;
}

test("a trainer's day away and a resting horse", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const horse = {
    id: randomUUID(),
    name: "Sir Peppercorn of Whispering Pines",
    ownerProfileId: barn.owner.profileId,
  };
  await server.pushMutations(barn.owner, { type: "saveHorse", payload: horse });
  const bookingId = await createLesson(server, barn, { horseId: horse.id });
  const rider = await server.joinBarn(barn.owner, "client", "Leo Grant");
  const groupClassId = await createClass(server, barn, rider.profileId);
  await markTrainerAway(server, barn);
  await server.pushMutations(barn.owner, {
    type: "saveHorseRestPeriod",
    payload: {
      id: randomUUID(),
      horseId: horse.id,
      startDate: getBarnDate(0),
      endDate: getBarnDate(7),
    },
  });

  const phone = await openPhone(barn.owner);
  await captureScreen(phone, "problems/home-barn-tasks");
  await phone.openRoute({ name: "BookingDetail", params: { bookingId } });
  await captureScreen(phone, "problems/lesson-barn-open");
  await phone.openRoute({ name: "ScheduleProblems", params: undefined });
  await captureScreen(phone, "problems/list-barn-filled");
  await phone.getButton("Cancel").first().click();
  await captureScreen(phone, "problems/cancel-barn-cause");
  await phone.getButton("Close").click();
  await phone.getButton("Keep all 2").click();
  await expect(phone.getButton("Keep")).toHaveCount(1);
  await phone.getButton("Keep").click();
  await expect(phone.getText("Nothing left to decide")).toBeVisible();
  await captureScreen(phone, "problems/list-barn-empty");

  await phone.signInAs(barn.client);
  await captureScreen(phone, "problems/home-client-marked");
  await phone.openRoute({ name: "GroupClassDetail", params: { groupClassId } });
  await captureScreen(phone, "problems/class-client-on-hold");
});

test("the Board and the day sheet of a trainer's day away", async ({ openPhone, server, page }) => {
  const barn = await server.createStaffedBarn();
  await createLesson(server, barn);
  const rider = await server.joinBarn(barn.owner, "client", "Leo Grant");
  await createClass(server, barn, rider.profileId);
  await markTrainerAway(server, barn);
  const phone = await openPhone(barn.owner);
  await openBoard(phone, "Grid");
  await pickLessonDate(phone, getNextWeekday(2));
  await captureScreen(phone, "problems/grid-barn-marked");
  await selectBoardOption(phone, "Rides");
  await captureScreen(phone, "problems/rides-barn-marked");
  await phone.getButton("Print or share this day").click();
  await capturePrintedPage(phone, page, "problems/day-sheet-barn-marked");
});

test("a move inside the notice period", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  await server.pushMutations(barn.owner, {
    type: "saveBarnHours",
    payload: { cancellationNoticeHours: 168 },
  });
  const [date] = [getNextWeekday(2), getNextWeekday(5)].sort();
  const bookingId = await createLesson(server, barn, { date });
  const phone = await openPhone(barn.client);
  await phone.openRoute({ name: "MoveBooking", params: { bookingId } });
  await captureScreen(phone, "problems/move-client-late");
});

test("a class that is older than the store", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const groupClassId = await createClass(server, barn, barn.client.profileId);
  const phone = await openPhone();
  // The API cannot book that far back, so the snapshot omits the class as it would an old one.
  await phone.page.route("**/sync?since=0", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), groupClasses: [] } });
  });
  await phone.signInAs(barn.trainer);
  await phone.openRoute({ name: "GroupClassDetail", params: { groupClassId } });
  await expect(phone.getText("Riders")).toBeVisible();
  await captureScreen(phone, "problems/class-trainer-archived");
});

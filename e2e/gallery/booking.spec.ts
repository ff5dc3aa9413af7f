import { randomUUID } from "node:crypto";

import { shiftDate } from "@/lib/core/dates";

import { captureScreen, captureScreenAt } from "./capture";
import {
  bookOtherClient,
  createHorse,
  fillTrainingDay,
  findCalendarDay,
  getBookButton,
  getFreeTimes,
  pickLessonDate,
} from "../support/booking";
import { getBarnDate, getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";

test("a client books a lesson and training days", async ({ server, openPhone }) => {
  const phone = await openPhone((await server.createSampleBarns())("Emma Ward"));
  await phone.openTab("Lesson");
  await captureScreenAt(phone, "Your trainer", "booking/lesson-client-empty");
  await phone.getButton("Pick a date").click();
  await captureScreen(phone, "booking/date-client-filled");
  await (await findCalendarDay(phone, getBarnDate(2), "radio")).click();
  await getFreeTimes(phone).nth(3).click();
  await captureScreen(phone, "booking/lesson-client-filled");
  await phone.getButton(/Venue/).last().click();
  await captureScreenAt(phone, "Somewhere off-site", "booking/venue-picker-client-filled");
  await phone.getText("Somewhere off-site").click();
  await phone.getField("Where off-site?").fill("Dutchess County Fairgrounds");
  await phone.page.getByRole("switch").click();
  await phone.getField("Note (optional)").fill("Working on canter transitions.");
  await captureScreen(phone, "booking/lesson-client-options");
  await getBookButton(phone).click();
  await captureScreenAt(phone, /^Booked$/, "booking/confirmation-client-series");
  await phone.getButton("Done").click();

  await phone.openTab("Training");
  for (const dayCount of [4, 5, 7])
    await (await findCalendarDay(phone, getBarnDate(dayCount))).click();
  await captureScreen(phone, "booking/training-client-filled");
  await getBookButton(phone).click();
  await captureScreenAt(phone, "It’s on the board.", "booking/confirmation-client-training");
});

test("the barn books, moves and extends", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const closedDate = getBarnDate(10);
  await server.pushMutations(owner, {
    type: "saveHoursException",
    payload: {
      id: randomUUID(),
      trainerProfileId: null,
      startDate: closedDate,
      endDate: closedDate,
      ranges: [],
    },
  });
  const { bookings, groupClasses } = await server.pullSnapshot(owner);
  const phone = await openPhone(owner);
  await phone.openTab("Training");
  await captureScreenAt(phone, "Tap as many days", "booking/training-barn-empty");
  await phone.openTab("Lesson");
  await captureScreenAt(phone, "Other time", "booking/lesson-barn-empty");
  await phone.pickOption(/^Rider/, "Ava Lin");
  await pickLessonDate(phone, getBarnDate(3));
  await getFreeTimes(phone).first().click();
  await phone.page.getByRole("switch").click();
  await phone.getField("Note (optional)").scrollIntoViewIfNeeded();
  await captureScreenAt(phone, /will be skipped/, "booking/lesson-barn-skipped-dates");
  await phone.getButton(/No horse yet/).click();
  await captureScreenAt(phone, "For Ava Lin", "booking/horse-picker-barn-filled");

  const lesson = bookings.find(({ date, start }) => date === getBarnDate(3) && start === "15:45");
  await phone.openRoute({ name: "MoveBooking", params: { bookingId: lesson?.id ?? "" } });
  await getFreeTimes(phone).first().click();
  await captureScreen(phone, "booking/move-barn-lesson");
  await phone.getText("This and following").click();
  await captureScreenAt(phone, /don’t fit/, "booking/move-barn-conflict");
  const trainingDay = bookings.find(
    ({ date, kind }) => date === getBarnDate(3) && kind === "training",
  );
  await phone.openRoute({ name: "MoveBooking", params: { bookingId: trainingDay?.id ?? "" } });
  await captureScreenAt(phone, "Move training day", "booking/move-barn-training");
  await phone.openRoute({ name: "MoveBooking", params: { bookingId: randomUUID() } });
  await captureScreenAt(phone, "This can’t be moved", "booking/move-barn-missing");

  await phone.openRoute({ name: "ExtendSeries", params: { seriesId: lesson?.seriesId ?? "" } });
  await captureScreenAt(phone, /^New dates/, "booking/extend-barn-lessons");
  const ponyClub = groupClasses.find(({ title }) => title === "Pony club");
  await phone.openRoute({ name: "ExtendSeries", params: { seriesId: ponyClub?.seriesId ?? "" } });
  await captureScreenAt(phone, "Regular riders", "booking/extend-barn-class");
});

test("a trainer books", async ({ server, openPhone }) => {
  const phone = await openPhone((await server.createSampleBarns())("Sarah Cole"));
  await phone.openTab("Lesson");
  await pickLessonDate(phone, getBarnDate(4));
  await getFreeTimes(phone).first().click();
  await captureScreenAt(phone, "Pick a rider", "booking/lesson-trainer-no-rider");
  await phone.openTab("Training");
  await captureScreenAt(phone, "Tap as many days", "booking/training-trainer-empty");
});

test("a client's booking conflicts", async ({ server, openPhone }) => {
  const barn = await server.createStaffedBarn();
  const monday = getNextWeekday(1);
  await createHorse(server, barn.client, "Sir Reginald Thunderhoof of Willowbrook Farm");
  await server.pushMutations(barn.owner, {
    type: "saveProfile",
    payload: {
      id: barn.trainer.profileId,
      displayName: "Alexandria Montgomery-Featherstonehaugh",
      offersLessons: true,
      offersTraining: true,
    },
  });
  const phone = await openPhone(barn.client);
  await phone.openTab("Training");
  for (const dayCount of [0, 2, 4])
    await (await findCalendarDay(phone, shiftDate(monday, dayCount))).click();
  await fillTrainingDay(server, barn, shiftDate(monday, 4));
  await captureScreenAt(phone, /is now full/, "booking/training-client-conflict");

  await phone.openTab("Lesson");
  await pickLessonDate(phone, shiftDate(monday, 6));
  await captureScreenAt(phone, "No free times", "booking/lesson-client-no-times");
  await phone.getButton(/^Next free day/).click();
  await getFreeTimes(phone).first().click();
  await bookOtherClient(server, barn, shiftDate(monday, 7), "09:00");
  await captureScreenAt(phone, /just taken/, "booking/lesson-client-conflict");

  await phone.setAirplaneMode(true);
  await getFreeTimes(phone).first().click();
  await captureScreenAt(phone, /No signal/, "booking/lesson-client-offline");
  await getBookButton(phone).click();
  await captureScreenAt(phone, "Not sent yet", "booking/confirmation-client-unsent");
  await bookOtherClient(server, barn, shiftDate(monday, 7), "10:00");
  await phone.setAirplaneMode(false);
  await captureScreenAt(phone, "Pick another time", "booking/confirmation-client-conflict");
});

test("booking is blocked", async ({ server, openPhone }) => {
  const { owner, trainer } = await server.createStaffedBarn();
  await server.pushMutations(trainer, {
    type: "saveTrainerHours",
    payload: { trainerProfileId: trainer.profileId, slotMinutes: 60, weekly: [] },
  });
  const trainerPhone = await openPhone(trainer);
  await trainerPhone.openTab("Lesson");
  await captureScreenAt(trainerPhone, "No lesson hours yet", "booking/lesson-trainer-no-hours");

  const client = await server.joinBarn(owner, "client", "Nora Patel");
  const phone = await openPhone(client);
  await phone.openTab("Training");
  await captureScreenAt(phone, "No horses yet", "booking/training-client-no-horse");
  await phone.openTab("Lesson");
  await captureScreenAt(phone, "No trainer yet", "booking/lesson-client-no-trainer");
  await server.changeAccess(client, { trialDays: -1 });
  await captureScreenAt(phone, "Renew to book again", "booking/lesson-client-read-only");
  await phone.openTab("Training");
  await captureScreenAt(phone, "Renew to book again", "booking/training-client-read-only");
  await server.changeAccess(owner, { trialDays: -1 });
  await captureScreenAt(phone, "Booking is on hold", "booking/training-client-barn-paused");
  await phone.openTab("Lesson");
  await captureScreenAt(phone, "Booking is on hold", "booking/lesson-client-barn-paused");
});

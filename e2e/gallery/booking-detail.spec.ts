import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { listWeekdays, shiftDate } from "@/lib/core/dates";

import { captureScreen, captureScreenAt } from "./capture";
import { createHorse } from "../support/booking";
import { getNextWeekday, getPastTuesday } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson, createLesson } from "../support/lessons";

test("a client's lesson, from booked to cancelled late", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const weekly = listWeekdays(0).map((weekday) => ({ weekday, start: "07:00", end: "20:00" }));
  const horse = { id: randomUUID(), name: "Juniper", ownerProfileId: barn.client.profileId };
  await server.pushMutations(
    barn.owner,
    { type: "saveBarnHours", payload: { weekly, cancellationNoticeHours: 168 } },
    { type: "saveHorse", payload: horse },
  );
  // The earlier of two weekdays is always less than the 168 hours away.
  const [date = ""] = [getNextWeekday(2), getNextWeekday(5)].sort();
  const series = { seriesId: randomUUID(), repeatWeeks: 1, horseId: horse.id } as const;
  const bookingId = await createLesson(server, barn, { ...series, date });
  await createLesson(server, barn, { ...series, date: shiftDate(date, 7) });
  const phone = await openPhone(barn.client);
  await phone.openRoute({ name: "BookingDetail", params: { bookingId } });
  await captureScreen(phone, "booking-detail/lesson-client-upcoming");
  await phone.getText("Add a note").click();
  await phone.getField("Anything to know?").fill("Heels down. ".repeat(30));
  await phone.getButton("Save note").click();
  await captureScreen(phone, "booking-detail/note-client-invalid");
  await phone.getButton("Close").click();
  await phone.getButton("Cancel booking").click();
  await phone.getText("This and following").click();
  await captureScreen(phone, "booking-detail/cancel-client-late");
  await phone.setAirplaneMode(true);
  await phone.getButton("Cancel 2 lessons").click();
  await expect(phone.getText("Cancelled by you")).toBeVisible();
  await captureScreen(phone, "booking-detail/lesson-client-unsent");
  await phone.setAirplaneMode(false);
  await expect(phone.getText("Cancelled late")).toBeVisible();
  await server.changeAccess(barn.client, { trialDays: -1 });
  await expect(phone.getText(/read-only/)).toBeVisible();
  await captureScreen(phone, "booking-detail/lesson-client-read-only");
  await phone.openRoute({ name: "BookingDetail", params: { bookingId: randomUUID() } });
  await expect(phone.getText("This booking isn’t here")).toBeVisible();
  await captureScreen(phone, "booking-detail/booking-client-missing");
});

test("a trainer's lesson with long names", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const rider = await server.joinBarn(
    barn.owner,
    "client",
    "Alexandria Featherstonehaugh-Montgomery",
  );
  const bookingId = await createLesson(server, barn, {
    clientProfileId: rider.profileId,
    offSiteText: "Whispering Pines Equestrian Center and Riding Academy",
    note: "Trailer leaves at 8:30. Bring the cross-country vest, studs and a packed lunch.",
  });
  const phone = await openPhone(barn.trainer);
  await phone.openRoute({ name: "BookingDetail", params: { bookingId } });
  await captureScreen(phone, "booking-detail/lesson-trainer-long-names");
});

test("unsaved changes", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const phone = await openPhone(barn.client);
  await phone.setAirplaneMode(true);
  const bookingId = await createLesson(server, barn);
  const refusedLesson = buildLesson(barn);
  const noteDraft = {
    type: "updateBookingNote",
    payload: { bookingId, note: "Running late" },
  } as const;
  await phone.enqueueMutations(
    { type: "createBookings", payload: { bookings: [refusedLesson] } },
    noteDraft,
  );
  await server.pushMutations(barn.owner, { ...noteDraft, payload: { bookingId, note: "" } });
  await phone.setAirplaneMode(false);
  await phone.getButton(/^Review$/).click();
  await phone.page.getByRole("radio", { name: /at 11:00 AM/ }).click();
  await captureScreen(phone, "booking-detail/unsaved-client-conflict");
  await phone.openRoute({ name: "BookingDetail", params: { bookingId: refusedLesson.id } });
  await captureScreen(phone, "booking-detail/lesson-client-conflict");

  await phone.getButton(/^Review$/).click();
  await phone.getButton("Keep theirs").click();
  await phone.getButton("Dismiss").click();
  await expect(phone.getText("All caught up")).toBeVisible();
  await captureScreen(phone, "booking-detail/unsaved-client-empty");

  await createLesson(server, barn, {
    start: "13:00",
    end: "14:00",
    replacesBookingId: refusedLesson.id,
  });
  await phone.openRoute({ name: "BookingDetail", params: { bookingId: refusedLesson.id } });
  await expect(phone.getText(/^New booking/)).toBeVisible();
  await captureScreen(phone, "booking-detail/lesson-client-rebooked");
  await phone.openRoute({ name: "UnsavedChanges", params: undefined });

  await phone.setAirplaneMode(true);
  await phone.enqueueMutations(noteDraft, {
    type: "cancelBookings",
    payload: { bookingIds: [bookingId] },
  });
  await server.changeAccess(barn.client, { trialDays: -1 });
  await phone.setAirplaneMode(false);
  await expect(phone.getText(/read-only/)).toBeVisible();
  await captureScreen(phone, "booking-detail/unsaved-client-read-only");
});

test("the barn's view of a training day that has started", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const horseId = await createHorse(server, barn.client, "Juniper");
  const bookingId = await createLesson(server, barn, {
    kind: "training",
    date: getPastTuesday(),
    start: null,
    end: null,
    horseId,
  });
  const phone = await openPhone(barn.owner);
  await phone.openRoute({ name: "BookingDetail", params: { bookingId } });
  await captureScreenAt(phone, "What the horse did", "booking-detail/training-barn-unmarked");
});

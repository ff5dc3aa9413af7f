import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen } from "./capture";
import { openBoard } from "../support/board";
import { createHorse } from "../support/booking";
import { setBarnClock } from "../support/clock";
import { test } from "../support/fixtures";

const LONG_TITLE = "The Margaret Featherstonehaugh memorial dressage clinic";

test("events", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns({ isBusy: true });
  const phone = await openPhone(getLogin("Maple Stables"));
  await setBarnClock(phone, "08:00");
  await captureScreen(phone, "events/home-barn-filled");
  await openBoard(phone);
  await captureScreen(phone, "events/board-barn-filled");
  await phone.getButton("Farrier").click();
  await captureScreen(phone, "events/event-barn-horses");
  await phone.getButton("Edit event").click();
  await phone.getText("An event stops no bookings").scrollIntoViewIfNeeded();
  await captureScreen(phone, "events/event-form-barn-horses");

  await phone.openRoute({ name: "EditEvent", params: undefined });
  await captureScreen(phone, "events/event-form-barn-empty");
  await phone.getField("What’s happening?").fill(LONG_TITLE);
  await phone.page.getByRole("switch", { name: "Ask who’s going" }).click();
  await phone.setAirplaneMode(true);
  await phone.getButton("Save and tell everyone").click();
  await expect(phone.getText("Nobody has signed up yet")).toBeVisible();
  await captureScreen(phone, "events/event-barn-unsent");

  const clientPhone = await openPhone(getLogin("Emma Ward"));
  await clientPhone.getButton("Winter schooling show").scrollIntoViewIfNeeded();
  await captureScreen(clientPhone, "events/home-client-filled");
  await clientPhone.getButton("Winter schooling show").click();
  await captureScreen(clientPhone, "events/event-client-going");
});

test("an event's errors and pickers", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  await createHorse(server, client, "Juniper");
  await createHorse(server, owner, "Biscuit");
  const phone = await openPhone(owner);
  await phone.openRoute({ name: "EditEvent", params: undefined });
  await phone.page.getByRole("switch", { name: "All day" }).click();
  await phone.page.getByRole("switch", { name: "Ask who’s going" }).click();
  await phone.getButton(/^Horses/).click();
  await phone.page.getByRole("checkbox", { name: "Juniper" }).click();
  await captureScreen(phone, "events/horse-picker-barn-filled");
  await phone.getButton(/^Done/).click();
  await phone.getButton(/^Save/).click();
  await expect(phone.page.getByRole("alert")).toBeInViewport();
  await captureScreen(phone, "events/event-form-barn-invalid");

  await phone.page.getByRole("radio", { name: "Show" }).click();
  await phone.page.getByRole("switch", { name: "All day" }).click();
  await phone.getButton(/^Save/).click();
  await phone.getButton("Add or remove").click();
  await phone.page.getByRole("checkbox", { name: "Emma Ward" }).click();
  await phone.getButton("Done · 1").click();
  await captureScreen(phone, "events/event-barn-attendees");

  await phone.openRoute({ name: "EventDetail", params: { barnEventId: randomUUID() } });
  await captureScreen(phone, "events/event-barn-missing");
});

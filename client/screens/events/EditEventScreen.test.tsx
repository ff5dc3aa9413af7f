import { act, screen } from "@testing-library/react-native";

import { TIME_ORDER_MESSAGE } from "@/lib/availability/hours";
import {
  buildBarn,
  buildBooking,
  buildHorse,
  buildPullResponse,
  buildRecords,
  buildVenue,
} from "@/testing/builders";
import { FRIDAY, TUESDAY } from "@/testing/dates";
import { buildEvent } from "@/testing/event-builders";
import { fillField, pickOption, pickTime, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { StackRoutes } from "@/types/routes";

const records = buildRecords({
  barnEvents: [buildEvent({ isAnnounced: true })],
  bookings: [buildBooking()],
  venues: [buildVenue({ id: "arena" }), buildVenue({ id: "ring", name: "Outdoor ring" })],
  horses: [
    buildHorse({ id: "juniper" }),
    buildHorse({ id: "dot", name: "Dot", ownerProfileId: "owner" }),
  ],
});

function renderScreen(profileId: string, params: StackRoutes["EditEvent"] = { date: FRIDAY }) {
  return renderApp({ profileId, records, route: { name: "EditEvent", params } });
}

test("announces a new event to everyone, and blocks nothing", async () => {
  const { listQueuedDrafts } = await renderScreen("owner");

  await pressControl("radio", "Vet");
  await pressButton("Save and tell everyone");

  expect(await screen.findByRole("heading", { name: "Vet" })).toBeVisible();
  expect(listQueuedDrafts()).toMatchObject([
    {
      type: "saveBarnEvent",
      payload: { startDate: FRIDAY, endDate: FRIDAY, audience: "everyone", shouldNotify: true },
    },
  ]);
});

test("shows the errors of an empty title and of reversed times", async () => {
  await renderScreen("owner");

  await pressControl("switch", "All day");
  await pickTime(/End time/, "08:00");
  await pressButton("Save and tell everyone");

  expect(await screen.findByText("Say what’s happening.")).toBeVisible();
  expect(screen.getByText(TIME_ORDER_MESSAGE)).toBeVisible();
});

test("sends only the changed field of a stored event, without a message", async () => {
  const { listQueuedDrafts } = await renderScreen("sarah", { barnEventId: "event" });

  await fillField("Note (optional)", "Bring them in");
  await pressButton("Save event");

  expect(listQueuedDrafts()).toEqual([
    { type: "saveBarnEvent", payload: { id: "event", note: "Bring them in" } },
  ]);
});

test("announces the new times of an announced event by default", async () => {
  const { listQueuedDrafts } = await renderScreen("sarah", { barnEventId: "event" });

  await pressControl("switch", "All day");
  await pressButton("Save and tell everyone");

  expect(listQueuedDrafts()).toMatchObject([{ payload: { start: "09:00", shouldNotify: true } }]);
});

test("rests only the lesson horses among those that a trainer picks", async () => {
  const { listQueuedDrafts } = await renderScreen("sarah");

  await pressControl("radio", "Vet");
  await pressButton(/^Horses/);
  await pressButton("Select all");
  await pressButton("Done · 2 horses");
  await pressControl("switch", /Rest the horses/);
  await pressButton("Save and tell everyone");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "saveBarnEvent", payload: { horseIds: ["dot", "juniper"] } },
    { type: "saveHorseRestPeriod", payload: { horseId: "dot", startDate: FRIDAY, reason: "Vet" } },
  ]);
});

test("keeps a staff-only title out of the rest periods and the venue block", async () => {
  const { listQueuedDrafts } = await renderScreen("owner");

  await pressControl("radio", "Vet");
  await pressControl("radio", "Staff only");
  await pressButton(/^Horses/);
  await pressControl("checkbox", /Dot/);
  await pressButton("Done · 1 horse");
  await pressControl("switch", /Rest the horses/);
  await pickOption(/Block a venue/, /Outdoor ring/);
  await pressButton("Save and tell staff");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "saveBarnEvent", payload: { audience: "staff" } },
    { type: "saveHorseRestPeriod", payload: { reason: "" } },
    { type: "saveVenueBlock", payload: { reason: "" } },
  ]);
});

test("leads from a block of a booked venue to Change the day", async () => {
  const { listQueuedDrafts } = await renderScreen("owner", { date: TUESDAY });

  await pressControl("radio", "Clinic");
  await pickOption(/Block a venue/, /Main arena/);
  await pressButton("Save and tell everyone");
  await pressButton("Save and change the day");

  expect(await screen.findByRole("button", { name: "Move 1 to Outdoor ring" })).toBeEnabled();
  expect(listQueuedDrafts()).toMatchObject([
    { type: "saveBarnEvent" },
    { type: "saveVenueBlock", payload: { venueId: "arena", reason: "Clinic" } },
  ]);
});

test("stops saying that the barn is paused once it renews", async () => {
  const { runtime } = await renderApp({
    profileId: "sarah",
    records: { ...records, barn: buildBarn({ state: "expired" }) },
    route: { name: "EditEvent", params: { date: FRIDAY } },
  });
  await pressControl("radio", "Vet");
  await pressButton("Save and tell everyone");
  const renewal = buildPullResponse({ revision: 2, barn: buildBarn() });

  await act(() => runtime.findSession("sarah")?.replica.applyPull(renewal));

  expect(screen.getByText(/paused/)).toHaveTextContent("The barn was paused when you tried that.");
});

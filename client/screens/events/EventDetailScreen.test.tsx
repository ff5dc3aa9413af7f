import { act, screen } from "@testing-library/react-native";

import {
  buildBarn,
  buildHorse,
  buildMetadata,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { buildEvent } from "@/testing/event-builders";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const SIGN_UP_DRAFT = {
  type: "saveEventSignUp",
  payload: { barnEventId: "event", profileId: "emma", isGoing: true },
};

const records = buildRecords({
  barnEvents: [buildEvent({ title: "Winter show", hasSignUp: true })],
});

async function openEventFromHome(profileId: string) {
  const app = await renderApp({ profileId, records });
  await pressButton(/Winter show/);
  return app;
}

test("signs a client up", async () => {
  const { listQueuedDrafts } = await openEventFromHome("emma");

  await pressButton("I’m going");

  await screen.findByRole("button", { name: "I’m not going after all" });
  expect(listQueuedDrafts()).toEqual([SIGN_UP_DRAFT]);
});

test("shows a client no list of names", async () => {
  await openEventFromHome("emma");

  await screen.findByRole("heading", { name: "Winter show" });
  expect(screen.queryByRole("heading", { name: /^Going/ })).toBeNull();
});

test("lets staff sign a rider up", async () => {
  const { listQueuedDrafts } = await openEventFromHome("sarah");

  await pressButton("Add or remove");
  await pressControl("checkbox", /Emma Ward/);
  await pressButton("Done · 1 member");

  expect(screen.getByRole("heading", { name: "Going · 1" })).toBeVisible();
  expect(listQueuedDrafts()).toEqual([SIGN_UP_DRAFT]);
});

test("removes a deleted event from Home", async () => {
  const { listQueuedDrafts } = await openEventFromHome("owner");

  await pressButton("Delete event");

  expect(listQueuedDrafts()).toEqual([
    { type: "deleteBarnEvent", payload: { barnEventId: "event" } },
  ]);
  expect(screen.queryByText("Winter show")).toBeNull();
});

test.each(["owner", "emma"])("is read-only for %s while the barn is paused", async (profileId) => {
  await renderApp({ profileId, records: { ...records, barn: buildBarn({ state: "expired" }) } });

  await pressButton(/Winter show/);

  expect(screen.getByRole("heading", { name: "Winter show" })).toBeVisible();
  expect(screen.queryByRole("button", { name: /Edit|Delete|Add or remove|going/ })).toBeNull();
});

test("does not mark the event as unsent for a sign-up that a paused barn refused", async () => {
  const { server, setOnline } = await openEventFromHome("emma");
  await pressButton("I’m going");
  server.setError("POST /sync", 403, { code: "barn_expired" });

  await act(async () => setOnline(true));

  expect(await screen.findByText("1 change didn’t go through.")).toBeVisible();
  expect(screen.queryByText("Not sent yet")).toBeNull();
});

test("does not count a client who signed up before the event became staff-only", async () => {
  const barnEvents = [buildEvent({ hasSignUp: true, audience: "staff" })];
  const eventSignUps = [{ ...buildMetadata(), ...SIGN_UP_DRAFT.payload }];
  await renderApp({ profileId: "sarah", records: buildRecords({ barnEvents, eventSignUps }) });

  await pressButton(/Farrier/);

  expect(screen.getByText(/^Nobody has signed up/)).toBeVisible();
});

test("omits the horse of a former member", async () => {
  const overrides = {
    barnEvents: [buildEvent({ horseIds: ["juniper"] })],
    horses: [buildHorse({ id: "juniper", ownerProfileId: "emma" })],
    profiles: [buildProfile({ id: "emma", state: "removed" })],
  };
  await renderApp({ profileId: "sarah", records: buildRecords(overrides) });

  await pressButton(/Farrier/);

  expect(screen.queryByRole("heading", { name: /^Horses/ })).toBeNull();
});

test("omits an event that has ended from a client's Home", async () => {
  const event = buildEvent({ startDate: MONDAY, endDate: MONDAY, start: "06:00", end: "07:00" });

  await renderApp({ profileId: "emma", records: buildRecords({ barnEvents: [event] }) });

  expect(await screen.findByText("No bookings yet")).toBeVisible();
  expect(screen.queryByText("Farrier")).toBeNull();
});

import { act, screen } from "@testing-library/react-native";

import { buildBooking, buildHorse, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { SyncServer } from "@/testing/sync-server";
import type { SupersededFields } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const NOTES = { recordId: "pepper", fields: ["notes"], weekday: null, changedBy: "sarah" };
const HORSE_EDIT: MutationDraft = {
  type: "saveHorse",
  payload: { id: "pepper", name: "Pep", notes: "Shy" },
};

/** The owner queues `draft` offline, and the server then reports `supersededFields`. */
async function renderSupersededEdit(
  supersededFields: SupersededFields[],
  draft: MutationDraft = HORSE_EDIT,
) {
  const phone = await createFakePhone();
  const syncServer = new SyncServer(phone.server);
  const records = buildRecords({
    horses: [buildHorse({ id: "pepper", notes: "Bucks" })],
    bookings: [buildBooking({ id: "lesson" })],
  });
  syncServer.records = records;
  syncServer.findRefusal = () => ({ status: "superseded", supersededFields });
  const route = { name: "UnsavedChanges", params: undefined } as const;
  const app = await renderApp({ profileId: "owner", records, route, phone });
  await act(async () => {
    const session = app.runtime.findSession("owner");
    await session?.enqueueMutations(draft);
    phone.setOnline(true);
    await session?.requestSync();
    phone.setOnline(false);
  });
  return app;
}

test("shows the user's value beside the one that was kept", async () => {
  await renderSupersededEdit([NOTES]);

  expect(await screen.findByLabelText("Yours: Shy")).toBeVisible();
  expect(screen.getByLabelText("Kept · Sarah Cole: Bucks")).toBeVisible();
});

test("queues only the superseded field again, in place of the card", async () => {
  const { listQueuedDrafts } = await renderSupersededEdit([NOTES]);

  await pressButton("Use mine");

  expect(listQueuedDrafts()).toEqual([
    { type: "saveHorse", payload: { id: "pepper", notes: "Shy" } },
  ]);
});

test("reviews the bookings that the user's value breaks before it is queued again", async () => {
  const draft: MutationDraft = { type: "saveBarnHours", payload: { weekdays: [2], weekly: [] } };
  const tuesday = { recordId: "hours", fields: ["weekly"], weekday: 2, changedBy: "sarah" };
  const { listQueuedDrafts } = await renderSupersededEdit([tuesday], draft);

  await pressButton("Use mine");
  await pressButton("Save and cancel it");

  expect(listQueuedDrafts()).toMatchObject([
    draft,
    { type: "cancelBookings", payload: { bookingIds: ["lesson"], onlyIfInvalid: true } },
  ]);
});

test("shows no card if the later edit has the same values", async () => {
  await renderSupersededEdit([]);

  expect(await screen.findByText("All caught up")).toBeVisible();
});

import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import type { MutationOutcome } from "@/lib/sync/queue";
import { buildBooking, buildProfile, buildRecords } from "@/testing/builders";
import { getInstantInDays } from "@/testing/dates";
import { renderApp } from "@/testing/render-app";
import type { MutationDraft } from "@/types/mutations";

const NOTE_DRAFT: MutationDraft = {
  type: "updateBookingNote",
  payload: { bookingId: "lesson", note: "Running late" },
};
const REFUSED_LESSON = buildBooking({
  id: "lesson",
  state: "cancelled",
  conflictCode: "trainer_busy",
});
const CONFLICT: Partial<MutationOutcome> = {
  status: "conflict",
  conflicts: [{ bookingId: "lesson", code: "trainer_busy" }],
};

/** A null `result` represents a queue that expired access has blocked. */
async function renderUnsavedChanges(
  draft: MutationDraft,
  result: Partial<MutationOutcome> | null,
  overrides: Partial<BarnRecords> = {},
) {
  const app = await renderApp({
    profileId: "emma",
    records: buildRecords({ bookings: [buildBooking({ id: "lesson" })], ...overrides }),
    route: { name: "UnsavedChanges", params: undefined },
  });
  const replica = app.runtime.findSession("emma")?.replica;
  const mutation = { ...draft, id: "mutation", updatedAt: getInstantInDays(0) };
  const outcome: MutationOutcome | null = result && {
    id: mutation.id,
    status: "rejected",
    code: null,
    conflicts: [],
    revision: 1,
    ...result,
  };
  await act(async () => {
    await replica?.appendToQueue([{ mutation, outcome }]);
    await replica?.updateDeviceProfile({ isQueueBlocked: result === null });
  });
  return app;
}

test.each<[string, string, MutationDraft]>([
  ["Change a booking’s note", "Tue, Jan 12 at 10:00 AM · “Running late”", NOTE_DRAFT],
  [
    "Cancel a booking",
    "Tue, Jan 12 at 10:00 AM",
    { type: "cancelBookings", payload: { bookingIds: ["lesson"] } },
  ],
  [
    "Change the trainer for a horse",
    "Sarah Cole",
    { type: "assignHorseTrainer", payload: { horseId: "deleted", trainerProfileId: "sarah" } },
  ],
])("describes the change %j", async (expectedTitle, expectedSubtitle, draft) => {
  await renderUnsavedChanges(draft, { code: "forbidden" });

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByText(expectedSubtitle)).toBeVisible();
});

test.each<[Partial<MutationOutcome>, RegExp]>([
  [{ status: "superseded" }, /A newer change from another phone/],
  [{ status: "rejected", code: "booking_started" }, /already started/],
  [CONFLICT, /The trainer is already booked then/],
])("explains the outcome %j", async (result, expectedReason) => {
  await renderUnsavedChanges(NOTE_DRAFT, result);

  expect(screen.getByText(expectedReason)).toBeVisible();
});

test("explains a queued booking that is no longer permitted", async () => {
  await renderUnsavedChanges(
    { type: "createBookings", payload: { bookings: [buildBooking()] } },
    { code: "forbidden" },
  );

  expect(screen.getByText(/lesson length has changed/)).toBeVisible();
});

test("removes a dismissed change", async () => {
  await renderUnsavedChanges(NOTE_DRAFT, { status: "superseded" });

  await userEvent.press(screen.getByRole("button", { name: "Dismiss" }));

  expect(await screen.findByText("All caught up")).toBeVisible();
});

test("replaces a conflict with a booking at an offered time", async () => {
  const bookings = [REFUSED_LESSON];
  const { listQueuedDrafts } = await renderUnsavedChanges(
    { type: "createBookings", payload: { bookings } },
    CONFLICT,
    { bookings },
  );

  await userEvent.press(screen.getByRole("radio", { name: "Tue, Jan 12 at 11:00 AM" }));
  await userEvent.press(screen.getByRole("button", { name: "Book Tue, Jan 12 at 11:00 AM" }));

  await waitFor(() =>
    expect(listQueuedDrafts()).toMatchObject([
      { payload: { bookings: [{ start: "11:00", end: "12:00", venueId: "arena" }] } },
    ]),
  );
});

test("links each refused date of a series to its free times", async () => {
  const bookings = [REFUSED_LESSON, buildBooking({ date: "2027-01-19" })];
  await renderUnsavedChanges({ type: "createBookings", payload: { bookings } }, CONFLICT, {
    bookings,
  });

  await userEvent.press(screen.getByRole("button", { name: /already booked/ }));

  expect(screen.getByRole("heading", { name: "Nearest free times" })).toBeVisible();
});

describe("a mutation in a blocked queue", () => {
  const profiles = [buildProfile({ id: "emma", state: "expired" })];

  test("waits for the renewal", async () => {
    await renderUnsavedChanges(NOTE_DRAFT, null, { profiles });

    expect(screen.getByText("We’ll send it as soon as you renew.")).toBeVisible();
  });

  test("can be sent after the renewal", async () => {
    await renderUnsavedChanges(NOTE_DRAFT, null);

    expect(screen.getByRole("button", { name: "Send my changes" })).toBeEnabled();
  });

  test("can be discarded", async () => {
    const { listQueuedDrafts } = await renderUnsavedChanges(NOTE_DRAFT, null, { profiles });

    await userEvent.press(screen.getByRole("button", { name: "Discard" }));

    await waitFor(() => expect(listQueuedDrafts()).toEqual([]));
  });
});

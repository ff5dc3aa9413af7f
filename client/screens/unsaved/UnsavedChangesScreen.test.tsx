import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import type { MutationOutcome } from "@/lib/sync/queue";
import { buildBooking, buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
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
    await replica?.addToQueue([{ mutation, outcome, isAttempted: true, serverErrorCount: 0 }]);
    await replica?.updateDeviceProfile({ isQueueBlocked: result === null });
  });
  return app;
}

test.each<[string, string, MutationDraft]>([
  [
    "Change a booking’s note",
    "Emma Ward with Sarah Cole · Tue, Jan 12 at 10:00 AM · “Running late”",
    NOTE_DRAFT,
  ],
  [
    "Cancel a booking",
    "Emma Ward with Sarah Cole · Tue, Jan 12 at 10:00 AM",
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
  [{ status: "superseded" }, /Someone changed this after you did/],
  [{ status: "superseded", code: "not_found" }, /has been deleted/],
  [{ code: "forbidden", reason: "not_own_booking" }, /belongs to another trainer/],
  [{ status: "rejected", code: "booking_started" }, /already started/],
  [CONFLICT, /The trainer is already booked then/],
])("explains the outcome %j", async (result, expectedReason) => {
  await renderUnsavedChanges(NOTE_DRAFT, result);

  expect(screen.getByText(expectedReason)).toBeVisible();
});

test("names the later date for which the move of a series was refused", async () => {
  const bookings = [
    buildBooking({ id: "lesson" }),
    buildBooking({ id: "later", date: "2027-01-19" }),
  ];

  await renderUnsavedChanges(
    { type: "updateSeries", payload: { id: "series", occurrenceId: "lesson", date: "2027-01-13" } },
    { code: "booking_conflict", conflicts: [{ bookingId: "later", code: "horse_busy" }] },
    { bookings },
  );

  expect(screen.getByRole("button", { name: /Jan 19/ })).toBeVisible();
});

test("describes a booking that is too old for the store", async () => {
  const bookings = [buildBooking({ id: "lesson", date: "2026-06-02" })];

  await renderUnsavedChanges(NOTE_DRAFT, { code: "forbidden" }, { bookings });

  expect(screen.getByText(/Emma Ward with Sarah Cole · Tue, Jun 2, 2026/)).toBeVisible();
});

test("explains a queued booking that is no longer permitted", async () => {
  await renderUnsavedChanges(
    { type: "createBookings", payload: { bookings: [buildBooking()] } },
    { code: "forbidden", reason: "wrong_lesson_length" },
  );

  expect(screen.getByText(/lesson length has changed/)).toBeVisible();
});

test("tells a removed trainer what each change was, and why it failed", async () => {
  const { runtime } = await renderApp({
    profileId: "sarah",
    records: buildRecords({ bookings: [buildBooking({ id: "lesson" })] }),
    route: { name: "UnsavedChanges", params: undefined },
  });
  const session = runtime.findSession("sarah");
  const profiles = [buildProfile({ id: "sarah", role: "trainer", state: "removed" })];

  await act(async () => {
    await session?.enqueueMutations({
      type: "cancelBookings",
      payload: { bookingIds: ["lesson"] },
    });
    await session?.replica.applyPull(
      buildPullResponse({ revision: 0, isSnapshot: true, profiles }),
    );
  });

  expect(screen.getByText("Emma Ward with Sarah Cole · Tue, Jan 12 at 10:00 AM")).toBeVisible();
  expect(screen.getByText("You’re no longer a member of Maple Stables.")).toBeVisible();
});

test.each([
  ["Try again", [NOTE_DRAFT]],
  ["Discard", []],
])("after a server error, %j leaves the queue %j", async (buttonName, expectedDrafts) => {
  const { listQueuedDrafts } = await renderUnsavedChanges(NOTE_DRAFT, { code: "internal_error" });

  await userEvent.press(screen.getByRole("button", { name: buttonName }));

  await waitFor(() =>
    expect(screen.queryByText("Tackboard had a problem saving this.")).toBeNull(),
  );
  expect(listQueuedDrafts()).toEqual(expectedDrafts);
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

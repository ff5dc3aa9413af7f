import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import {
  buildBarn,
  buildBooking,
  buildProfile,
  buildPullResponse,
  buildRecords,
} from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { pressButton, pressControl, scrollList } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const RECENT_LESSON = buildBooking({ date: "2027-01-05", horseId: "dot", horseName: "Dot" });
const OLD_LESSON = buildBooking({ date: "2026-06-02", horseId: "finn", horseName: "Finn" });
const SIXTY_LESSONS = Array.from({ length: 60 }, () => buildBooking({ date: "2027-01-04" }));

async function openHistory(overrides: Partial<BarnRecords>, profileId = "emma") {
  const app = await renderApp({ profileId, records: buildRecords(overrides) });
  await pressControl("tab", "History");
  return { ...app, session: app.runtime.findSession(profileId) };
}

async function pickFilter(chipName: string, optionName: RegExp) {
  await pressButton(chipName);
  await pressControl("radio", optionName);
}

async function scrollToEnd() {
  await screen.findByText("60 lessons");
  scrollList("Past and cancelled bookings", 2000);
}

test("explains an empty history", async () => {
  await openHistory({ bookings: [buildBooking()] });

  expect(await screen.findByText("No history yet")).toBeVisible();
});

test("opens while the barn is paused", async () => {
  await openHistory({ barn: buildBarn({ state: "expired" }), bookings: [OLD_LESSON] });

  expect(await screen.findByRole("button", { name: /Sarah Cole · Finn/ })).toBeVisible();
});

test("totals the whole month before all of it is loaded", async () => {
  await openHistory({ bookings: SIXTY_LESSONS });

  expect(await screen.findByText("60 lessons")).toBeVisible();
});

test("loads the next page at the end of the list", async () => {
  await openHistory({ bookings: [...SIXTY_LESSONS, OLD_LESSON] });

  await scrollToEnd();

  expect(await screen.findByText("June 2026")).toBeOnTheScreen();
});

test("keeps the loaded pages after a change", async () => {
  const { session } = await openHistory({ bookings: [...SIXTY_LESSONS, OLD_LESSON] });
  await scrollToEnd();
  await screen.findByText("June 2026");

  await act(async () =>
    session?.enqueueMutations({ type: "cancelBookings", payload: { bookingIds: [OLD_LESSON.id] } }),
  );

  expect(await screen.findByText("Not sent yet")).toBeOnTheScreen();
});

test("adds a lesson when its end time passes", async () => {
  const lesson = buildBooking({ date: MONDAY, start: "07:00", end: "08:01" });
  await openHistory({ bookings: [lesson] });
  await screen.findByText("No history yet");

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText("1 lesson")).toBeVisible();
});

test("exports bookings that are not loaded yet", async () => {
  const { services } = await openHistory({ bookings: SIXTY_LESSONS });

  await userEvent.press(await screen.findByLabelText("Export as a spreadsheet"));

  await waitFor(() => expect(services.sharing.shareCsv).toHaveBeenCalled());
  expect(services.sharing.shareCsv.mock.calls[0][1].match(/Completed/g)).toHaveLength(60);
});

test("filters by a deleted horse that only an old booking names", async () => {
  await openHistory({ bookings: [RECENT_LESSON, OLD_LESSON] });

  await pickFilter("Horse: All horses", /Finn/);

  await waitFor(() =>
    expect(screen.getByRole("button", { name: /Jumping/ })).toHaveTextContent(/Finn/),
  );
});

test("lets staff filter by a former member", async () => {
  const profiles = [buildProfile({ id: "leo", state: "removed" })];
  const bookings = [RECENT_LESSON, { ...OLD_LESSON, clientProfileId: "leo" }];
  await openHistory({ profiles, bookings }, "sarah");

  await pickFilter("Member: Everyone", /Leo Grant/);

  await waitFor(() =>
    expect(screen.getByRole("button", { name: /Jumping/ })).toHaveTextContent(/Leo Grant/),
  );
});

test("offers to clear a filter that matches nothing", async () => {
  await openHistory({ bookings: [OLD_LESSON] });
  await pickFilter("Dates: All time", /Choose dates/);
  await pressButton("Show Jan 1 – Jan 11");

  await pressButton("Clear filters");

  expect(await screen.findByRole("heading", { name: "June 2026" })).toBeVisible();
});

test("shows an unsent cancellation at once", async () => {
  const { session } = await openHistory({ bookings: [buildBooking({ id: "lesson" })] });

  await act(async () =>
    session?.enqueueMutations({ type: "cancelBookings", payload: { bookingIds: ["lesson"] } }),
  );

  expect(await screen.findByRole("button", { name: "Cancelled" })).toHaveTextContent(
    /Not sent yet/,
  );
});

describe("during a backfill", () => {
  async function startBackfill() {
    const { session } = await openHistory({});
    await act(async () => {
      await session?.replica.applyPull(buildPullResponse({ ...buildRecords(), isSnapshot: true }));
      await session?.replica.applyBackfillPage({ items: [RECENT_LESSON], nextCursor: "cursor" });
    });
    return session;
  }

  test("says why the incomplete history cannot be exported", async () => {
    await startBackfill();

    expect(await screen.findByRole("button", { name: "Export as a spreadsheet" })).toBeDisabled();
    expect(screen.getByText(/Older history is still arriving/)).toBeVisible();
  });

  test("shows a page as it arrives", async () => {
    const session = await startBackfill();

    await act(async () =>
      session?.replica.applyBackfillPage({ items: [OLD_LESSON], nextCursor: null }),
    );

    expect(await screen.findByRole("heading", { name: "June 2026" })).toBeVisible();
  });
});

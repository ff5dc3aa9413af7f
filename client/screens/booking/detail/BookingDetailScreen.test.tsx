import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildSeries, TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import {
  buildBooking,
  buildHorse,
  buildMetadata,
  buildProfile,
  buildRecords,
  buildWeekly,
} from "@/testing/builders";
import { getInstantInDays, MONDAY, TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { BookingRecord } from "@/types/api.generated";

function renderDetail(
  profileId: string,
  fields: Partial<BookingRecord> = {},
  overrides: Partial<BarnRecords> = {},
) {
  const booking = buildBooking({ id: "lesson", ...fields });
  return renderApp({
    profileId,
    records: buildRecords({ bookings: [booking], ...overrides }),
    route: { name: "BookingDetail", params: { bookingId: booking.id } },
  });
}

test.each<[string, Partial<BookingRecord>]>([
  ["Booked", {}],
  ["In progress", { date: MONDAY, start: "07:30" }],
  ["Completed", { date: "2026-06-02" }],
  ["Cancelled late", { state: "cancelled", isLateCancellation: true }],
])("shows the status %s", async (expectedStatus, fields) => {
  await renderDetail("emma", fields);

  expect(await screen.findByText(expectedStatus)).toBeVisible();
});

test.each([
  ["emma", "With Sarah"],
  ["sarah", "With Emma"],
])("heads a lesson without a category for %s with %j", async (profileId, expectedHeading) => {
  await renderDetail(profileId, { categoryId: null });

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeVisible();
});

const REFUSED_LESSON = buildBooking({
  id: "lesson",
  state: "cancelled",
  conflictCode: "trainer_busy",
});

test("shows a refused lesson's replacement instead of free times", async () => {
  const bookings = [
    REFUSED_LESSON,
    buildBooking({ start: "11:00", end: "12:00", replacesBookingId: "lesson" }),
  ];

  await renderDetail("emma", {}, { bookings });

  expect(screen.getByText("New booking: Tue, Jan 12 at 11:00 AM")).toBeVisible();
  expect(screen.queryByText("Nearest free times")).toBeNull();
});

test("keeps offering free times after an edit of an unrelated lesson", async () => {
  const bookings = [
    REFUSED_LESSON,
    buildBooking({ start: "11:00", end: "12:00", updatedAt: getInstantInDays(0) }),
  ];

  await renderDetail("emma", {}, { bookings });

  expect(screen.getByRole("heading", { name: "Nearest free times" })).toBeVisible();
});

test("links a lesson booked through the full form to the refused one", async () => {
  const { listQueuedDrafts } = await renderDetail("emma", {}, { bookings: [REFUSED_LESSON] });

  await pressButton("See all");
  await pressControl("radio", /^1:00/);
  await pressButton(/^Book .*1:00/);

  expect(listQueuedDrafts()).toMatchObject([
    { payload: { bookings: [{ replacesBookingId: "lesson" }] } },
  ]);
});

test("says who cancelled, when and why", async () => {
  await renderDetail("emma", {
    state: "cancelled",
    cancelledBy: "sarah",
    cancelledAt: "2027-01-10T23:15:00Z",
    cancellationReason: "Arena frozen",
  });

  expect(screen.getByText("Cancelled by Sarah Cole")).toBeVisible();
  expect(screen.getByText("Sun, Jan 10 at 6:15 PM")).toBeVisible();
  expect(screen.getByText("Arena frozen")).toBeVisible();
});

test.each([
  ["This one", "Cancel this lesson", ["2027-01-19"], "rider"],
  ["This and following", "Cancel 2 lessons", ["2027-01-19", "2027-01-26"], "seriesEnd"],
])("cancels the scope %j with a reason", async (scopeName, buttonName, bookingIds, cause) => {
  const bookings = buildSeries([TUESDAY, "2027-01-19", "2027-01-26"]);
  const { listQueuedDrafts } = await renderDetail("emma", { id: "2027-01-19" }, { bookings });

  await pressButton("Cancel booking");
  await userEvent.press(screen.getByRole("radio", { name: scopeName }));
  fireEvent.changeText(screen.getByLabelText("Reason (optional)"), " Away ");
  await pressButton(buttonName);

  await screen.findByText("Cancelled by you");
  expect(listQueuedDrafts()).toEqual([
    { type: "cancelBookings", payload: { bookingIds, cause, reason: "Away" } },
  ]);
});

test.each([
  ["Barn’s", /The barn’s decision/, { cause: "barn" }],
  ["Rider’s, in time", /The rider’s decision/, { cause: "rider" }],
  ["Rider’s, late", /The rider’s decision/, { cause: "rider", isLate: true }],
])("stores the decision %j of staff who cancel", async (choice, expectedText, expectedFields) => {
  const { listQueuedDrafts } = await renderDetail("sarah");
  await pressButton("Cancel booking");

  await userEvent.press(screen.getByRole("radio", { name: choice }));
  await pressButton("Cancel this lesson");

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(listQueuedDrafts()).toMatchObject([{ payload: expectedFields }]);
});

test.each([
  ["emma", 48, 1],
  ["emma", 24, 0],
  ["sarah", 48, 0],
])(
  "26 hours ahead, %s with %i hours' notice gets %i late warnings",
  async (profileId, cancellationNoticeHours, expectedCount) => {
    await renderDetail(
      profileId,
      {},
      { barnHours: { ...buildMetadata(), weekly: [], cancellationNoticeHours } },
    );

    await pressButton("Cancel booking");

    expect(screen.queryAllByText(/counts as a late cancellation/)).toHaveLength(expectedCount);
  },
);

test("tells a client why a started lesson cannot be cancelled", async () => {
  await renderDetail("emma", { date: MONDAY, start: "07:30" });

  expect(screen.getByText(/It has started/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Cancel booking" })).toBeNull();
});

describe("a trainer whose own horse is with another trainer", () => {
  const fields = { ...TRAINING_DAY_FIELDS, trainerProfileId: "tom", clientProfileId: "sarah" };

  test("is not offered a no-show", async () => {
    await renderDetail("sarah", { ...fields, date: MONDAY });

    expect(screen.getByText(/It has started/)).toBeVisible();
    expect(screen.queryByRole("switch", { name: /Mark as no-show/ })).toBeNull();
  });

  test("is warned of a late cancellation", async () => {
    const weekly = buildWeekly([2], "07:00", "20:00");
    await renderDetail("sarah", fields, {
      barnHours: { ...buildMetadata(), weekly, cancellationNoticeHours: 48 },
    });

    await pressButton("Cancel booking");

    expect(screen.getByText(/counts as a late cancellation/)).toBeVisible();
  });
});

test("offers a read-only client no changes", async () => {
  await renderDetail("emma", {}, { profiles: [buildProfile({ id: "emma", state: "expired" })] });

  expect(screen.getByText(/read-only/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /Cancel|Move|note|Book again/ })).toBeNull();
});

test("assigns a horse", async () => {
  const { listQueuedDrafts } = await renderDetail(
    "sarah",
    {},
    { horses: [buildHorse({ id: "juniper" })] },
  );

  await pressButton(/Pick a horse/);
  await userEvent.press(screen.getByRole("radio", { name: /Juniper/ }));

  await screen.findByRole("button", { name: "Horse" });
  expect(listQueuedDrafts()).toEqual([
    { type: "assignBookingHorse", payload: { bookingIds: ["lesson"], horseId: "juniper" } },
  ]);
});

test.each([
  ["shows a saved note", " Bring spurs ", "Bring spurs"],
  ["refuses a note that is too long", "x".repeat(301), "Use at most 300 characters."],
])("%s", async (_, note, expectedText) => {
  await renderDetail("emma");

  await pressButton(/Add a note/);
  fireEvent.changeText(screen.getByLabelText("Anything to know?"), note);
  await pressButton("Save note");

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test("marks a no-show on a booking that is only in SQLite", async () => {
  await renderDetail("sarah", { date: "2026-06-02" });

  await userEvent.press(await screen.findByRole("switch", { name: /Mark as no-show/ }));

  expect(await screen.findByRole("switch", { checked: true })).toBeVisible();
});

test("adds the lesson to the phone's calendar", async () => {
  const { services } = await renderDetail("emma");

  await pressButton(/Add to calendar/);

  expect(services.addCalendarEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      title: "Jumping with Sarah Cole",
      location: "Maple Stables · Main arena",
    }),
  );
});

test.each([
  ["sarah", /45 min/],
  ["emma", /60.min/],
])(
  "lets %s book a 45-minute lesson again with the length %s",
  async (profileId, expectedLength) => {
    await renderDetail(profileId, { date: "2027-01-05", end: "10:45" });

    await pressButton("Book again");

    await screen.findByRole("tab", { name: "Lesson", selected: true });
    expect(screen.getByText(expectedLength)).toBeVisible();
  },
);

test("opens the Lesson tab to book again", async () => {
  await renderDetail("emma", { date: "2027-01-05" });

  await pressButton("Book again");

  expect(await screen.findByRole("tab", { name: "Lesson" })).toBeSelected();
});

test.each([
  ["emma", "Move"],
  ["owner", "Trainer · tap to change"],
])("%s opens the move screen with %j", async (profileId, buttonName) => {
  await renderDetail(profileId);

  await pressButton(buttonName);

  expect(await screen.findByRole("heading", { name: /^Move/ })).toBeVisible();
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import { buildSeries } from "@/testing/booking-builders";
import { renderTab, submitBookings } from "@/testing/booking-screens";
import { buildBooking, buildPullResponse, buildRecords } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { BookingRecord } from "@/types/api.generated";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const CONFLICT_FIELDS = { state: "cancelled", conflictCode: "trainer_busy" } as const;

function renderConfirmation(bookings: BookingRecord[]) {
  return renderApp({
    profileId: "emma",
    records: buildRecords({ bookings }),
    route: { name: "BookingConfirmation", params: { bookingIds: bookings.map(({ id }) => id) } },
  });
}

async function bookOffline() {
  const app = await renderTab("Lesson", "emma");
  await pressControl("radio", "4:00 PM");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Canter work");
  const [booking] = await submitBookings(app);
  return { ...app, booking: buildBooking(booking) };
}

async function bookAndReconnect(status: "applied" | "conflict") {
  const { server, setOnline, booking } = await bookOffline();
  const conflicts = status === "conflict" ? [{ bookingId: booking.id, code: "trainer_busy" }] : [];
  const storedBooking = status === "conflict" ? { ...booking, ...CONFLICT_FIELDS } : booking;
  server.setRoute("POST /sync", ({ body }) => ({
    revision: 2,
    results: [{ id: body.mutations[0].id, status, code: null, conflicts }],
  }));
  server.setRoute("GET /sync", () => buildPullResponse({ revision: 2, bookings: [storedBooking] }));
  await act(async () => setOnline(true));
}

test("confirms an accepted booking with a success haptic", async () => {
  const { server, setOnline } = await renderTab("Lesson", "emma");
  await act(async () => setOnline(true));
  server.setRoute("POST /bookings", () => ({ revision: 2 }));

  await pressControl("radio", "4:00 PM");
  await pressButton(/^Book Mon/);

  expect(await screen.findByRole("heading", { name: "Booked" })).toBeVisible();
  expect(notificationAsync).toHaveBeenLastCalledWith("success");
});

test("never says Booked while the booking is unsent", async () => {
  await bookOffline();

  expect(screen.queryByText(/booked/i)).toBeNull();
});

test.each([
  ["applied", "Booked"],
  ["conflict", "Didn’t go through"],
] as const)("changes live when the result is %s", async (status, expectedHeading) => {
  await bookAndReconnect(status);

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeVisible();
});

test("navigates from a conflict to the same day’s free times", async () => {
  await bookAndReconnect("conflict");

  await pressButton("Pick another time");

  expect(screen.getByRole("radio", { name: /^Monday, January 11/ })).toBeChecked();
});

test("keeps the note of a booking that conflicted", async () => {
  await bookAndReconnect("conflict");

  await pressButton("Pick another time");

  expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Canter work");
});

test("names the dates of a series that conflicted", async () => {
  const bookings = [...buildSeries([TUESDAY]), ...buildSeries(["2027-01-19"], CONFLICT_FIELDS)];

  await renderConfirmation(bookings);

  expect(screen.getByRole("heading", { name: "Partly booked" })).toBeVisible();
  expect(screen.getByText("Jan 19: The trainer is already booked then.")).toBeVisible();
});

test.each([
  ["Cancelled", []],
  ["Booked", ["2027-01-19"]],
])("says %s after a cancellation that leaves the dates %j", async (expectedHeading, dates) => {
  const bookings = [...buildSeries([TUESDAY], { state: "cancelled" }), ...buildSeries(dates)];

  await renderConfirmation(bookings);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeVisible();
});

import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildBusyBooking, buildDayAway } from "@/testing/booking-builders";
import { buildBarn, buildBooking, buildProfile, buildRecords } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const RECORDS = buildRecords({
  bookings: [
    buildBooking({ date: MONDAY, horseName: "Biscuit", note: "Bring a crop" }),
    buildBooking({ date: MONDAY, kind: "training", start: null, end: null, horseName: "Juniper" }),
    buildBooking({ horseName: "Clover" }),
  ],
});

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

async function renderBoard(profileId = "owner", records = RECORDS) {
  const app = await renderApp({ profileId, records });
  await pressControl("radio", "Board");
  return app;
}

beforeEach(() => setWindowSize(390, 844));

test("opens a lesson from its block", async () => {
  await renderBoard();

  await pressButton(/^Emma Ward, Biscuit/);

  expect(screen.getByText("Bring a crop")).toBeVisible();
});

test("lists a column's training days", async () => {
  await renderBoard();

  await pressButton("Sarah Cole, 1 in training");

  expect(screen.getByRole("button", { name: /Juniper in training/ })).toBeVisible();
});

test("marks the lessons and training days of a trainer who is away", async () => {
  await renderBoard("owner", { ...RECORDS, hoursExceptions: [buildDayAway(MONDAY)] });

  expect(screen.getByRole("button", { name: /^Emma Ward, Sarah Cole is away/ })).toBeVisible();
  expect(
    screen.getByRole("button", { name: "Sarah Cole, 1 in training, 1 problem" }),
  ).toBeVisible();
});

test("starts a booking from free time", async () => {
  await renderBoard();

  await pressButton("Book Sarah Cole at 11:00 AM");

  expect(screen.getByRole("tab", { name: "Lesson" })).toBeSelected();
});

test("books a venue's free time with the rider's own trainer", async () => {
  const adam = buildProfile({ role: "trainer", displayName: "Adam Reyes" });
  await renderBoard("owner", buildRecords({ profiles: [adam, buildProfile()] }));
  await pressControl("radio", "Venues");
  await pressButton("Book Main arena at 11:00 AM");

  await pickOption(/^Rider/, /Emma Ward/);

  expect(screen.getByRole("button", { name: /Sarah Cole/ })).toBeVisible();
  expect(screen.getByRole("button", { name: /^Book Mon, Jan 11 at 11:00/ })).toBeEnabled();
});

test("shortens the lesson to fit the cell before another lesson", async () => {
  await renderBoard();

  await pressButton("Book Sarah Cole at 9:30 AM");

  expect(screen.getByText("30 min")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Book Mon, Jan 11 at 9:30/ })).toBeEnabled();
});

test("starts a class on the selected day", async () => {
  await renderBoard();
  await pressControl("radio", /^Wednesday, January 13/);

  await pressButton("New class on this day");

  expect(screen.getByRole("button", { name: /Wed, Jan 13/ })).toBeVisible();
});

test("offers no free time while the barn is paused", async () => {
  await renderBoard("owner", { ...RECORDS, barn: buildBarn({ state: "expired" }) });

  expect(screen.queryByRole("button", { name: /^Book / })).toBeNull();
});

test("shows a trainer another's column as busy time that cannot be opened or booked", async () => {
  const records = buildRecords({
    profiles: [buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" })],
    busyBookings: [buildBusyBooking({ date: MONDAY, trainerProfileId: "tom" })],
  });

  await renderBoard("sarah", records);

  expect(screen.getByLabelText("Busy, 10:00 – 11:00 AM, Tom Reyes")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Tom Reyes/ })).toBeNull();
});

test("groups the columns by venue", async () => {
  await renderBoard();

  await pressControl("radio", "Venues");

  expect(screen.getByRole("button", { name: "Book Main arena at 9:00 AM" })).toBeVisible();
});

test("marks the current time on today", async () => {
  await renderBoard();

  expect(screen.getByLabelText("Now, 8:00 AM")).toBeVisible();
});

test("marks no current time on another day", async () => {
  await renderBoard();

  await pressControl("radio", /^Tuesday, January 12/);

  expect(screen.queryByLabelText(/^Now/)).toBeNull();
});

test("moves to the next day when midnight passes", async () => {
  jest.setSystemTime(Date.parse("2027-01-11T23:59:30-05:00"));
  await renderBoard();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByRole("button", { name: /^Emma Ward, Clover/ })).toBeVisible();
});

test("picks the date from a calendar on a small phone", async () => {
  setWindowSize(320, 568);
  await renderBoard();

  await pressButton("Pick a date: Today");
  await pressControl("radio", "Tuesday, January 12");

  expect(screen.getByRole("button", { name: /^Emma Ward, Clover/ })).toBeVisible();
});

test("says what to add when there are no columns", async () => {
  await renderBoard("owner", buildRecords());

  await pressControl("radio", "Horses");

  expect(screen.getByRole("button", { name: "Add a lesson horse" })).toBeVisible();
});

test("prints the day's sheet", async () => {
  const { services } = await renderBoard();

  await pressButton("Print or share this day");
  await pressButton("Print");

  expect(services.sharing.printHtml).toHaveBeenCalledWith(expect.stringContaining("Biscuit"));
});

test("shares the day's sheet as a PDF", async () => {
  const { services } = await renderBoard();

  await pressButton("Print or share this day");
  await pressButton("Share as PDF");

  expect(services.sharing.sharePdf).toHaveBeenCalledWith(
    "day-sheet-2027-01-11.pdf",
    expect.stringContaining("Biscuit"),
  );
});

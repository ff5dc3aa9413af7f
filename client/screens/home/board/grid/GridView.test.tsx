import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { renderBoard } from "@/testing/board-screen";
import { buildBusyBooking, buildDayAway } from "@/testing/booking-builders";
import { buildBarn, buildBooking, buildProfile } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { pickOption, pressButton, pressControl } from "@/testing/form-actions";

const bookings = [
  buildBooking({ date: MONDAY, horseName: "Biscuit", note: "Bring a crop" }),
  buildBooking({ date: MONDAY, kind: "training", start: null, end: null, horseName: "Juniper" }),
];

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

/** A minute is one point high at the default text size. */
function pressFreeTime(name: RegExp, minutesFromStart: number) {
  const freeTime = screen.getByRole("button", { name });
  fireEvent(freeTime, "pressIn", { nativeEvent: { locationY: minutesFromStart } });
  fireEvent.press(freeTime);
}

test("opens a lesson from its block", async () => {
  await renderBoard("owner", { bookings }, "Grid");

  await pressButton(/^Emma Ward, Biscuit/);

  expect(screen.getByText("Bring a crop")).toBeVisible();
});

test("lists a column's training days", async () => {
  await renderBoard("owner", { bookings }, "Grid");

  await pressButton("Sarah Cole, 1 in training");

  expect(screen.getByRole("button", { name: /Juniper in training/ })).toBeVisible();
});

test("marks the lessons and training days of a trainer who is away", async () => {
  await renderBoard("owner", { bookings, hoursExceptions: [buildDayAway(MONDAY)] }, "Grid");

  expect(screen.getByRole("button", { name: /^Emma Ward, Sarah Cole is away/ })).toBeVisible();
  expect(
    screen.getByRole("button", { name: "Sarah Cole, 1 in training, 1 problem" }),
  ).toBeVisible();
});

test("starts a booking at the half hour that is pressed", async () => {
  await renderBoard("owner", { bookings }, "Grid");

  pressFreeTime(/^Book Sarah Cole, 11:00/, 100);

  expect(await screen.findByRole("button", { name: /^Book Mon, Jan 11 at 12:30/ })).toBeEnabled();
});

test("books a venue's free time with the rider's own trainer", async () => {
  const adam = buildProfile({ role: "trainer", displayName: "Adam Reyes" });
  await renderBoard("owner", { profiles: [adam, buildProfile()] }, "Grid");
  await pressControl("radio", "Venues");
  pressFreeTime(/^Book Main arena, 9:00/, 120);

  await pickOption(/^Rider/, /Emma Ward/);

  expect(screen.getByRole("button", { name: /Sarah Cole/ })).toBeVisible();
  expect(screen.getByRole("button", { name: /^Book Mon, Jan 11 at 11:00/ })).toBeEnabled();
});

test("shortens the lesson to fit the cell before another lesson", async () => {
  await renderBoard("owner", { bookings }, "Grid");

  pressFreeTime(/^Book Sarah Cole, 9:00/, 45);

  expect(await screen.findByText("30 min")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Book Mon, Jan 11 at 9:30/ })).toBeEnabled();
});

test("offers no free time while the barn is paused", async () => {
  await renderBoard("owner", { bookings, barn: buildBarn({ state: "expired" }) }, "Grid");

  expect(screen.queryByRole("button", { name: /^Book / })).toBeNull();
});

test("shows a trainer another's column as busy time that cannot be opened or booked", async () => {
  const profiles = [buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" })];
  const busyBookings = [buildBusyBooking({ date: MONDAY, trainerProfileId: "tom" })];

  await renderBoard("sarah", { profiles, busyBookings }, "Grid");

  expect(screen.getByLabelText("Busy, 10:00 – 11:00 AM, Tom Reyes")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Tom Reyes/ })).toBeNull();
});

test("marks the current time on today", async () => {
  await renderBoard("owner", { bookings }, "Grid");

  expect(screen.getByLabelText("Now, 8:00 AM")).toBeVisible();
});

test("marks no current time on another day", async () => {
  await renderBoard("owner", { bookings }, "Grid");

  await pressControl("radio", /^Tuesday, January 12/);

  expect(screen.queryByLabelText(/^Now/)).toBeNull();
});

test("closes the Board to add the first trainer in Network", async () => {
  const profiles = [buildProfile({ id: "sarah", role: "trainer", state: "removed" })];
  await renderBoard("owner", { profiles }, "Grid");

  await pressButton("Add a trainer");

  expect(screen.getByRole("tab", { name: "Network" })).toBeSelected();
  expect(screen.queryByText("Grid", { includeHiddenElements: true })).toBeNull();
});

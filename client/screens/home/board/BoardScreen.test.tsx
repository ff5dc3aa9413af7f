import { act, screen } from "@testing-library/react-native";

import { renderBoard } from "@/testing/board-screen";
import { buildRestDay } from "@/testing/booking-builders";
import { buildBarn, buildBooking, buildHorse } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { buildEvent } from "@/testing/event-builders";
import { pressButton, pressControl } from "@/testing/form-actions";

const bookings = [
  buildBooking({ date: MONDAY, horseName: "Biscuit" }),
  buildBooking({ date: MONDAY, kind: "training", start: null, end: null, horseName: "Juniper" }),
  buildBooking({ horseName: "Clover" }),
];

const staffEvent = buildEvent({ startDate: MONDAY, endDate: MONDAY, audience: "staff" });

test("opens on today's rides", async () => {
  await renderBoard("owner", { bookings });

  expect(screen.getByRole("radio", { name: "Rides" })).toBeChecked();
  expect(screen.getByText("1 ride · 1 in training")).toBeVisible();
});

test("reopens with the last view and grouping", async () => {
  await renderBoard("owner", { bookings }, "Grid");
  await pressControl("radio", "Venues");
  await pressButton("Back");

  await pressButton(/Open the Board/);

  expect(screen.getByRole("radio", { name: "Venues" })).toBeChecked();
});

test("shows the day that is pressed in the week strip", async () => {
  await renderBoard("owner", { bookings });

  await pressControl("radio", "Tuesday, January 12");

  expect(screen.getByText("Clover")).toBeVisible();
});

test("picks a date of another week from the calendar", async () => {
  await renderBoard("owner", { bookings });

  await pressButton(/^Pick a date/);
  await pressControl("radio", "Tuesday, January 26");

  expect(screen.getByRole("button", { name: /Tue, Jan 26, Nothing booked/ })).toBeVisible();
});

test("moves to the next day when midnight passes", async () => {
  jest.setSystemTime(Date.parse("2027-01-11T23:59:30-05:00"));
  await renderBoard("owner", { bookings });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText("Clover")).toBeVisible();
});

test("starts a class on the selected day", async () => {
  await renderBoard("owner", { bookings });
  await pressControl("radio", "Wednesday, January 13");

  await pressButton("Add to this day");
  await pressButton(/New class/);

  expect(screen.getByRole("button", { name: /Wed, Jan 13/ })).toBeVisible();
});

test("offers nothing to add while the barn is paused", async () => {
  await renderBoard("owner", { bookings, barn: buildBarn({ state: "expired" }) });

  expect(screen.queryByRole("button", { name: "Add to this day" })).toBeNull();
});

test("opens a day's rides from the week", async () => {
  await renderBoard("owner", { bookings }, "Week");

  await pressButton(/^Tuesday, January 12 · 1\sride/);

  expect(screen.getByText("Clover")).toBeVisible();
});

test.each(["Rides", "Grid", "Horses", "Week"])("names the day's event in %s", async (view) => {
  await renderBoard("owner", { barnEvents: [staffEvent] }, view);

  expect(screen.getByRole("button", { name: /Farrier/ })).toBeVisible();
});

test("prints the day's sheet", async () => {
  const { services } = await renderBoard("owner", { bookings });

  await pressButton("Print or share this day");
  await pressButton("Print");

  expect(services.sharing.printHtml).toHaveBeenCalledWith(expect.stringContaining("Biscuit"));
});

test.each([
  { view: "Rides", expectedName: "day-sheet-2027-01-11.pdf", expectedHtml: /Biscuit.*Juniper/s },
  { view: "Week", expectedName: "week-sheet-2027-01-11.pdf", expectedHtml: /Biscuit.*Clover/s },
])("shares the $view view as $expectedName", async ({ view, expectedName, expectedHtml }) => {
  const { services } = await renderBoard("owner", { bookings }, view);

  await pressButton(/^Print or share/);
  await pressButton("Share as PDF");

  expect(services.sharing.sharePdf).toHaveBeenCalledWith(
    expectedName,
    expect.stringMatching(expectedHtml),
  );
});

describe.each(["Rides", "Week"])("a staff-only event on the sheet of %s", (view) => {
  async function openPrintSheet() {
    const { services } = await renderBoard("owner", { barnEvents: [staffEvent] }, view);
    await pressButton(/^Print or share/);
    return services.sharing;
  }

  test("is omitted by default", async () => {
    const { printHtml } = await openPrintSheet();

    await pressButton("Print");

    expect(printHtml).toHaveBeenCalledWith(expect.not.stringContaining("Farrier"));
  });

  test("is printed on request", async () => {
    const { printHtml } = await openPrintSheet();

    await pressControl("switch", /Include staff-only events/);
    await pressButton("Print");

    expect(printHtml).toHaveBeenCalledWith(expect.stringContaining("Farrier"));
  });
});

test.each(["Rides", "Week"])(
  "%s counts the rider of a resting horse as needing one",
  async (view) => {
    const records = {
      bookings: [buildBooking({ date: MONDAY, horseId: "clover" })],
      horses: [buildHorse({ id: "clover", ownerProfileId: "owner" })],
      horseRestPeriods: [buildRestDay("clover", MONDAY)],
    };

    await renderBoard("owner", records, view);

    expect(screen.getByText(/1\s(rider )?needs\sa\shorse/)).toBeVisible();
  },
);

import { screen } from "@testing-library/react-native";

import { buildBusyBooking, buildBusyTrainingDay } from "@/testing/booking-builders";
import { renderTab } from "@/testing/booking-screens";
import { buildGroupClass, buildRecords } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

async function renderVenueBoard() {
  const records = buildRecords({
    busyBookings: [buildBusyBooking({ date: MONDAY }), buildBusyTrainingDay(MONDAY)],
    groupClasses: [buildGroupClass({ date: MONDAY, start: "14:00", end: "15:00" })],
  });
  await renderApp({ profileId: "emma", records });
  await pressButton("Venue board");
}

test("shows a client when the arena is busy", async () => {
  await renderVenueBoard();

  expect(screen.getByLabelText("Busy, 10:00 – 11:00 AM, Main arena")).toBeVisible();
  expect(screen.getByLabelText("Busy, 2:00 – 3:00 PM, Main arena")).toBeVisible();
});

test("says in words when the arena is free", async () => {
  await renderVenueBoard();

  expect(
    screen.getByText("Main arena: free until 10 AM, 11 AM – 2 PM and from 3 PM"),
  ).toBeVisible();
});

test("does not say who or what keeps it busy", async () => {
  await renderVenueBoard();

  expect(screen.queryByText(/Sarah|Pony club|in training/)).toBeNull();
});

test("opens from Book lesson on the date selected there", async () => {
  await renderTab("Lesson", "emma", { busyBookings: [buildBusyBooking({ date: TUESDAY })] });
  await pressControl("radio", /^Tuesday, January 12/);

  await pressButton("Venue board");

  expect(screen.getByLabelText("Busy, 10:00 – 11:00 AM, Main arena")).toBeVisible();
});

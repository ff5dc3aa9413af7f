import { screen } from "@testing-library/react-native";

import { renderBoard } from "@/testing/board-screen";
import { buildBusyBooking } from "@/testing/booking-builders";
import {
  buildBarn,
  buildBooking,
  buildHorse,
  buildMetadata,
  buildProfile,
} from "@/testing/builders";
import { MONDAY, WEDNESDAY } from "@/testing/dates";
import { buildEvent } from "@/testing/event-builders";
import { pressButton } from "@/testing/form-actions";

const horses = [
  buildHorse({ id: "dot", name: "Dot", ownerProfileId: "owner", maxLessonsPerDay: 3 }),
];

test("counts a colleague's ride in a horse's day", async () => {
  const busyTime = { date: MONDAY, start: "14:00", end: "15:00" };
  const records = {
    horses,
    profiles: [buildProfile({ id: "tom", role: "trainer" })],
    bookings: [buildBooking({ date: MONDAY, horseId: "dot", horseName: "Dot" })],
    busyBookings: [buildBusyBooking({ ...busyTime, trainerProfileId: "tom", horseId: "dot" })],
  };

  await renderBoard("sarah", records, "Horses");

  expect(screen.getByText("2 of 3 rides")).toBeVisible();
  expect(screen.getByLabelText("Busy, 2:00 – 3:00 PM, Dot")).toBeVisible();
});

test("marks a horse that an event includes", async () => {
  const barnEvents = [buildEvent({ startDate: MONDAY, horseIds: ["dot"] })];

  await renderBoard("owner", { horses, barnEvents }, "Horses");

  expect(screen.getByRole("button", { name: /^Dot.*Farrier$/ })).toBeVisible();
});

test("says how long a horse rests", async () => {
  const restPeriod = {
    ...buildMetadata(),
    horseId: "dot",
    startDate: MONDAY,
    endDate: WEDNESDAY,
    reason: "",
  };

  await renderBoard("owner", { horses, horseRestPeriods: [restPeriod] }, "Horses");

  expect(screen.getByLabelText("Dot, Resting through Jan 13")).toBeVisible();
});

test("starts a lesson on the horse whose free time is pressed", async () => {
  await renderBoard("owner", { horses }, "Horses");

  await pressButton(/^Book Dot, 9:00/);

  expect(screen.getByRole("button", { name: /Lesson horse/ })).toHaveTextContent(/Dot/);
});

test("says what to add when there are no horses", async () => {
  await renderBoard("owner", {}, "Horses");

  expect(screen.getByRole("button", { name: "Add a lesson horse" })).toBeVisible();
});

test("does not offer to add a horse while the barn is paused", async () => {
  await renderBoard("owner", { barn: buildBarn({ state: "expired" }) }, "Horses");

  expect(screen.queryByRole("button", { name: "Add a lesson horse" })).toBeNull();
});

import { screen, waitFor } from "@testing-library/react-native";

import { renderBoard } from "@/testing/board-screen";
import { buildBusyBooking, buildClosedDate, buildDayAway } from "@/testing/booking-builders";
import {
  buildBarn,
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildProfile,
} from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { pickOption, pressButton } from "@/testing/form-actions";

const CLASS_TIME = { date: MONDAY, start: "15:00", end: "16:00" };
const RECORDS = {
  profiles: [buildProfile({ id: "leo" })],
  horses: [buildHorse({ id: "dot", name: "Dot", ownerProfileId: "owner" })],
  groupClasses: [buildGroupClass({ ...CLASS_TIME, id: "class" })],
  bookings: [
    buildBooking({ date: MONDAY, kind: "training", start: null, end: null, horseName: "Juniper" }),
    buildBooking({ ...CLASS_TIME, id: "seat", groupClassId: "class", clientProfileId: "leo" }),
    buildBooking({ date: MONDAY, horseId: "dot", horseName: "Dot" }),
  ],
};

test("lists lessons and classes in order, and then the training days", async () => {
  await renderBoard("owner", RECORDS);

  const [first, second, third] = screen.getAllByText(/^(Emma Ward|Pony club|Juniper)$/);

  expect(first).toHaveTextContent("Emma Ward");
  expect(second).toHaveTextContent("Pony club");
  expect(third).toHaveTextContent("Juniper");
});

test("gives a class's rider the horse that is picked", async () => {
  const { listQueuedDrafts } = await renderBoard("sarah", RECORDS);

  await pickOption(/^Horse for Leo Grant: Pick a horse/, /Dot/);

  await waitFor(() =>
    expect(listQueuedDrafts()).toEqual([
      { type: "assignBookingHorse", payload: { bookingIds: ["seat"], horseId: "dot" } },
    ]),
  );
});

test("counts the day's riders without a horse", async () => {
  await renderBoard("owner", RECORDS);

  expect(screen.getByText("1 rider needs a horse")).toBeVisible();
});

test("opens the day’s horse suggestions", async () => {
  await renderBoard("owner", RECORDS);

  await pressButton("Suggest");

  expect(await screen.findByRole("button", { name: "Assign 1 horse" })).toBeVisible();
});

test("shows horses that cannot be changed while the barn is paused", async () => {
  await renderBoard("owner", { ...RECORDS, barn: buildBarn({ state: "expired" }) });

  expect(screen.getByText("Dot")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Horse for/ })).toBeNull();
});

test("marks a lesson whose trainer is away", async () => {
  await renderBoard("owner", { ...RECORDS, hoursExceptions: [buildDayAway(MONDAY)] });

  expect(screen.getByRole("button", { name: "Emma Ward" })).toHaveTextContent(/Sarah Cole is away/);
});

test("shows a trainer a colleague's lesson and class only as busy", async () => {
  await renderBoard("sarah", {
    profiles: [buildProfile({ id: "tom", role: "trainer" })],
    groupClasses: [buildGroupClass({ ...CLASS_TIME, trainerProfileId: "tom" })],
    busyBookings: [buildBusyBooking({ date: MONDAY, trainerProfileId: "tom" })],
  });

  expect(screen.getAllByText(/^Busy until/)).toHaveLength(2);
  expect(screen.queryByText("Pony club")).toBeNull();
});

test("says that the barn is closed, and offers no booking", async () => {
  await renderBoard("owner", { hoursExceptions: [buildClosedDate(MONDAY)] });

  expect(screen.getByText("The barn is closed this day")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Book a lesson" })).toBeNull();
});

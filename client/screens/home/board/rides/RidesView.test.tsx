import { act, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "@/lib/core/api-error";
import type { Runtime } from "@/services/runtime";
import { ProfileSession } from "@/services/sync/profile-session";
import { renderBoard } from "@/testing/board-screen";
import { buildBusyBooking, buildClosedDate, buildDayAway } from "@/testing/booking-builders";
import {
  buildBarn,
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildProfile,
  buildPullResponse,
} from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";
import { pickOption, pressButton, pressControl, scrollList } from "@/testing/form-actions";
import type { BookingRecord } from "@/types/api.generated";

const CLASS_TIME = { date: MONDAY, start: "15:00", end: "16:00" };
const SEAT = buildBooking({
  ...CLASS_TIME,
  id: "seat",
  groupClassId: "class",
  clientProfileId: "leo",
});
const RECORDS = {
  profiles: [buildProfile({ id: "leo" })],
  horses: [buildHorse({ id: "dot", name: "Dot", ownerProfileId: "owner" })],
  groupClasses: [buildGroupClass({ ...CLASS_TIME, id: "class" })],
  bookings: [
    buildBooking({ date: MONDAY, kind: "training", start: null, end: null, horseName: "Juniper" }),
    SEAT,
    buildBooking({ date: MONDAY, horseId: "dot", horseName: "Dot" }),
  ],
};

function receiveBooking(runtime: Runtime, booking: BookingRecord) {
  const response = buildPullResponse({ revision: 2, bookings: [booking] });
  return act(async () => runtime.findSession("sarah")?.replica.applyPull(response));
}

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

test("keeps the picker on its rider when an earlier lesson arrives", async () => {
  const { runtime, listQueuedDrafts } = await renderBoard("sarah", RECORDS);
  await pressButton(/^Horse for Leo Grant/);
  await receiveBooking(runtime, buildBooking({ date: MONDAY, start: "07:00", end: "08:00" }));

  await pressControl("radio", /Dot/);

  expect(listQueuedDrafts()).toMatchObject([{ payload: { bookingIds: ["seat"] } }]);
});

test("keeps a rider's chip on that rider when an earlier lesson arrives", async () => {
  const { runtime } = await renderBoard("sarah", RECORDS);
  const chip = screen.getByLabelText("Horse for Emma Ward: Dot");
  const earlierTime = { date: MONDAY, start: "07:00", end: "08:00" };

  await receiveBooking(runtime, buildBooking({ ...earlierTime, clientProfileId: "leo" }));

  expect(chip).toHaveAccessibleName("Horse for Emma Ward: Dot");
});

test("saves a rider's horse while another's is still being saved", async () => {
  const { listQueuedDrafts } = await renderBoard("sarah", RECORDS);
  jest
    .spyOn(ProfileSession.prototype, "enqueueMutations")
    .mockReturnValueOnce(new Promise(() => {}));
  await pickOption(/^Horse for Emma Ward/, /No horse yet/);

  await pickOption(/^Horse for Leo Grant/, /Dot/);

  expect(listQueuedDrafts()).toMatchObject([{ payload: { bookingIds: ["seat"] } }]);
});

test("closes the picker when its rider cancels", async () => {
  const { runtime } = await renderBoard("sarah", RECORDS);
  await pressButton(/^Horse for Leo Grant/);

  await receiveBooking(runtime, { ...SEAT, state: "cancelled" });

  expect(screen.queryByText("For Leo Grant")).toBeNull();
});

test("marks only the rider whose horse was not saved", async () => {
  await renderBoard("sarah", RECORDS);
  jest
    .spyOn(ProfileSession.prototype, "enqueueMutations")
    .mockRejectedValueOnce(new ApiError({ code: "internal_error", message: "disk I/O error" }));

  await pickOption(/^Horse for Leo Grant/, /Dot/);

  expect(await screen.findByLabelText("Horse for Leo Grant: Not saved. Retry")).toBeVisible();
  expect(screen.getByLabelText("Horse for Emma Ward: Dot")).toBeVisible();
});

describe("a day that is longer than the screen", () => {
  const bookings = [MONDAY, TUESDAY].flatMap((date) =>
    Array.from({ length: 40 }, () => buildBooking({ date })),
  );
  const countRows = () => screen.getAllByText("Emma Ward").length;

  test("renders its other rows when it is scrolled", async () => {
    await renderBoard("owner", { bookings });
    expect(countRows()).toBeLessThan(40);

    scrollList("The day’s rides", 10);

    expect(countRows()).toBe(40);
  });

  test("starts with one page again on the next day", async () => {
    await renderBoard("owner", { bookings });
    const initialRowCount = countRows();
    scrollList("The day’s rides", 10);

    await pressControl("radio", /^Tuesday/);

    expect(countRows()).toBe(initialRowCount);
  });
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

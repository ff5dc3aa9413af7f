import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildBusyBooking, buildClosedDate } from "@/testing/booking-builders";
import { renderClassDetail } from "@/testing/booking-screens";
import { buildHorse, buildProfile } from "@/testing/builders";
import {
  buildClassSeries,
  buildClassWaitlistEntry,
  buildSeatSeries,
  CLASS_DATES,
} from "@/testing/class-builders";
import { MONDAY, TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";

const FULL_CLASS = {
  groupClasses: buildClassSeries({ capacity: 1 }),
  busyBookings: [buildBusyBooking({ groupClassId: TUESDAY })],
};

function renderClientClass(overrides: Partial<BarnRecords> = {}) {
  return renderClassDetail("emma", { horses: [buildHorse({ id: "juniper" })], ...overrides });
}

test("books a weekly seat on the client's own horse", async () => {
  const { listQueuedDrafts } = await renderClientClass();
  await pressControl("switch", /every Tuesday/);

  await pressButton("Take a spot in 2 classes");

  await screen.findByRole("heading", { name: "Not sent yet" });
  expect(listQueuedDrafts()).toMatchObject([
    {
      payload: {
        bookings: CLASS_DATES.map((groupClassId) => ({ groupClassId, horseId: "juniper" })),
      },
    },
  ]);
});

test("includes a week in which a substitute teaches the class", async () => {
  const groupClasses = [
    ...buildClassSeries().slice(0, 1),
    ...buildClassSeries({ trainerProfileId: "tom" }).slice(1),
  ];
  await renderClientClass({ groupClasses });

  await pressControl("switch", /every Tuesday/);

  expect(screen.getByRole("button", { name: "Take a spot in 2 classes" })).toBeVisible();
});

test("joins the waitlist of a full class while offline", async () => {
  await renderClientClass(FULL_CLASS);

  await pressButton("Join the waitlist");

  expect(await screen.findByText("Joining the waitlist")).toBeVisible();
});

test("leaves the waitlist", async () => {
  await renderClientClass({ ...FULL_CLASS, waitlistEntries: [buildClassWaitlistEntry("emma", 1)] });

  await pressButton("Leave the waitlist");

  expect(await screen.findByRole("button", { name: "Join the waitlist" })).toBeVisible();
});

test("warns that leaving the waitlist without signal counts only on arrival", async () => {
  const waitlistEntries = [buildClassWaitlistEntry("emma", 1)];
  const { services } = await renderClientClass({ ...FULL_CLASS, waitlistEntries });

  await pressButton("Leave the waitlist");

  expect(services.confirmAction.mock.lastCall?.[0].message).toMatch(/only counts once it reaches/);
});

test.each<[RegExp, Partial<BarnRecords>]>([
  [/You’re in this class/, { bookings: buildSeatSeries("emma") }],
  [/You’re 2nd on the waitlist/, { waitlistEntries: [buildClassWaitlistEntry("emma", 2)] }],
  [/Sign-up closed/, { groupClasses: buildClassSeries({ date: MONDAY, start: "07:30" }) }],
  [/for its trainer’s clients/, { groupClasses: buildClassSeries({ trainerProfileId: "tom" }) }],
  [/read-only/, { profiles: [buildProfile({ id: "emma", state: "expired" })] }],
])("offers no seat and says %s", async (expectedMessage, overrides) => {
  await renderClientClass(overrides);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Take a spot" })).toBeNull();
});

test("gives no rider count for a past class, of which the phone has only its own seat", async () => {
  const date = "2027-01-05";
  await renderClassDetail("emma", {
    groupClasses: buildClassSeries({ date }),
    bookings: buildSeatSeries("emma", { date }),
  });

  expect(screen.getByRole("heading", { name: "This class has ended" })).toBeVisible();
  expect(screen.queryByText("1 rider")).toBeNull();
});

test("offers no spot in a class on a closed day, and says why", async () => {
  await renderClientClass({ hoursExceptions: [buildClosedDate(TUESDAY)] });

  expect(screen.getByText(/^The barn is closed/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Take a spot" })).toBeNull();
});

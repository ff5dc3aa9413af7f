import { act, screen, userEvent } from "@testing-library/react-native";

import {
  buildBarn,
  buildBooking,
  buildGroupClass,
  buildMetadata,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { FRIDAY, MONDAY, WEDNESDAY } from "@/testing/dates";
import { renderApp } from "@/testing/render-app";

const TRAINING_DAY = { kind: "training", start: null, end: null, horseName: "Juniper" } as const;

test("highlights the next ride with its trainer, horse and venue", async () => {
  const bookings = [buildBooking(), buildBooking({ date: MONDAY, horseName: "Biscuit" })];

  await renderApp({ profileId: "emma", records: buildRecords({ bookings }) });

  expect(screen.getByRole("button", { name: /Next ride/ })).toHaveTextContent(
    /in 2 hours.*Today, 10:00 AM.*Jumping with Sarah Cole.*Biscuit.*Main arena/,
  );
});

test("lists a training day under Coming up", async () => {
  const bookings = [buildBooking({ ...TRAINING_DAY, date: WEDNESDAY })];

  await renderApp({ profileId: "emma", records: buildRecords({ bookings }) });

  expect(screen.getByRole("heading", { name: "Coming up" })).toBeVisible();
  expect(screen.getByRole("button", { name: /Juniper in training/ })).toBeVisible();
});

test("names the month above a later month's bookings", async () => {
  const bookings = [buildBooking(), buildBooking({ date: "2027-03-02" })];

  await renderApp({ profileId: "emma", records: buildRecords({ bookings }) });

  expect(screen.getByRole("heading", { name: "March 2027" })).toBeVisible();
});

test("shows the position on a class's waitlist", async () => {
  const records = buildRecords({
    groupClasses: [buildGroupClass({ id: "class", date: FRIDAY })],
    waitlistEntries: [
      {
        ...buildMetadata(),
        groupClassId: "class",
        clientProfileId: "emma",
        horseId: null,
        position: 2,
      },
    ],
  });

  await renderApp({ profileId: "emma", records });

  expect(screen.getByRole("button", { name: /Pony club/ })).toHaveTextContent(/Waitlist #2/);
});

test("marks a ride that was booked offline as not sent", async () => {
  const { runtime } = await renderApp({ profileId: "emma" });

  await act(async () => runtime.findSession("emma")?.confirmBookings([buildBooking()]));

  expect(screen.getByRole("button", { name: /Next ride/ })).toHaveTextContent(/Not sent yet/);
});

test("moves to the next day when midnight passes", async () => {
  const bookings = [buildBooking(), buildBooking({ ...TRAINING_DAY, date: MONDAY })];
  jest.setSystemTime(Date.parse("2027-01-11T23:59:30-05:00"));
  await renderApp({ profileId: "emma", records: buildRecords({ bookings }) });
  expect(screen.getByText("Tomorrow, 10:00 AM")).toBeVisible();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText("Today, 10:00 AM")).toBeVisible();
  expect(screen.queryByText("Juniper in training")).toBeNull();
});

test("counts the days left in the trial", async () => {
  await renderApp({ profileId: "emma" });

  expect(screen.getByText("12 days left in your free trial")).toBeVisible();
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeVisible();
});

test.each([
  { timeZone: "America/Los_Angeles", expectedCount: 1 },
  { timeZone: "America/Toronto", expectedCount: 0 },
])(
  "shows $expectedCount time zone notes for a barn in $timeZone",
  async ({ timeZone, expectedCount }) => {
    await renderApp({
      profileId: "emma",
      records: buildRecords({ barn: buildBarn({ timeZone }) }),
    });

    expect(screen.queryAllByText(/^Times are the barn’s/)).toHaveLength(expectedCount);
  },
);

describe("without bookings", () => {
  test("names the trainer's next opening", async () => {
    await renderApp({ profileId: "emma" });

    expect(screen.getByRole("heading", { name: "No bookings yet" })).toBeVisible();
    expect(screen.getByText("Sarah’s next opening is today at 9:00 AM.")).toBeVisible();
  });

  test("opens the Lesson tab from Book", async () => {
    await renderApp({ profileId: "emma" });

    await userEvent.press(screen.getByRole("button", { name: "Book" }));

    expect(screen.getByRole("tab", { name: "Lesson" })).toBeSelected();
  });

  test("says that the barn has yet to assign a trainer", async () => {
    await renderApp({ profileId: "emma", records: buildRecords({ assignments: [] }) });

    expect(
      screen.getByText("You can book once Maple Stables assigns you a trainer."),
    ).toBeVisible();
  });

  test("offers an expired client History in place of Book", async () => {
    const profiles = [buildProfile({ id: "emma", state: "expired" })];

    await renderApp({ profileId: "emma", records: buildRecords({ profiles }) });

    expect(screen.getByRole("button", { name: "Open History" })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Book" })).toBeNull();
  });
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildRestDay } from "@/testing/booking-builders";
import { renderClassDetail } from "@/testing/booking-screens";
import { buildBarn, buildBooking, buildHorse } from "@/testing/builders";
import {
  buildClassSeries,
  buildClassWaitlistEntry,
  buildSeatSeries,
  CLASS_DATES,
} from "@/testing/class-builders";
import { MONDAY, NEXT_TUESDAY, TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";

const SEATS = buildSeatSeries("emma", { horseId: "clover", horseName: "Clover" });
const EARLIER_RIDE = buildBooking({
  clientProfileId: "leo",
  horseId: "clover",
  start: "09:00",
  end: "10:00",
});

test.each<[string, Partial<BarnRecords>]>([
  ["Clover’s only ride that day", {}],
  ["Clover’s 2nd ride that day", { bookings: [...SEATS, EARLIER_RIDE] }],
  ["Own horse", { horses: [buildHorse({ id: "clover" })] }],
  ["Clover is resting", { horseRestPeriods: [buildRestDay("clover", TUESDAY)] }],
  ["No horse yet", { bookings: buildSeatSeries("emma") }],
])("describes a rider's horse as %s", async (expectedText, overrides) => {
  await renderClassDetail("sarah", { bookings: SEATS, ...overrides });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("assigns a horse only to the following seats on which it is free", async () => {
  const { listQueuedDrafts } = await renderClassDetail("sarah", {
    bookings: buildSeatSeries("emma"),
    horseRestPeriods: [buildRestDay("clover", NEXT_TUESDAY)],
  });
  await pressButton(/No horse yet/);
  await pressControl("radio", "This and following");
  await pressButton(/Pick one later/);
  await pressControl("radio", /Clover/);

  await pressButton("Save horse for 1 class");

  await waitFor(() =>
    expect(listQueuedDrafts()).toMatchObject([
      { type: "updateSeries", payload: { occurrenceId: `emma ${TUESDAY}`, horseId: "clover" } },
    ]),
  );
});

test("does not offer to clear the later horses of a rider who has none in this class", async () => {
  await renderClassDetail("sarah", {
    bookings: [...buildSeatSeries("emma").slice(0, 1), ...SEATS.slice(1)],
  });
  await pressButton(/No horse yet/);

  await pressControl("radio", "This and following");

  expect(screen.queryByRole("button", { name: /^Save horse/ })).toBeNull();
});

test("removes one rider from this and following classes", async () => {
  const { listQueuedDrafts } = await renderClassDetail("sarah", {
    bookings: [...SEATS, ...buildSeatSeries("leo")],
  });
  await pressButton(/only ride/);
  await pressControl("radio", "This and following");

  await pressButton("Remove from 2 classes");
  await pressButton("Remove");

  await screen.findByText("Riders · 1 of 4");
  expect(listQueuedDrafts()).toEqual([
    {
      type: "cancelBookings",
      payload: { bookingIds: SEATS.map(({ id }) => id), cause: "seriesEnd" },
    },
  ]);
});

test("removes a rider from one class as their own late cancellation", async () => {
  const { listQueuedDrafts } = await renderClassDetail("sarah", { bookings: SEATS });
  await pressButton(/only ride/);
  await pressButton("Remove from this class");

  await pressControl("radio", "Rider’s, late");
  await pressButton("Remove");

  await screen.findByText("Riders · 0 of 4");
  expect(listQueuedDrafts()).toMatchObject([{ payload: { cause: "rider", isLate: true } }]);
});

test("adds a rider to this and following classes", async () => {
  const { listQueuedDrafts } = await renderClassDetail("sarah");
  await pressButton("Add a rider");
  await pressControl("radio", "This and following");
  await pressButton(/Tap to choose/);
  await pressControl("radio", /Leo Grant/);

  await pressButton("Add to 2 classes");

  await screen.findByText("Riders · 1 of 4");
  expect(listQueuedDrafts()).toMatchObject([
    {
      payload: {
        bookings: CLASS_DATES.map((groupClassId) => ({
          groupClassId,
          clientProfileId: "leo",
          seriesId: expect.any(String),
        })),
      },
    },
  ]);
});

test("marks the unmarked riders present once the class has started", async () => {
  const { listQueuedDrafts } = await renderClassDetail("sarah", {
    groupClasses: buildClassSeries({ date: MONDAY, start: "07:30" }),
    bookings: [...SEATS, ...buildSeatSeries("leo", { attendance: "noShow" })],
  });

  await pressButton("Mark the rest present");

  await screen.findByRole("checkbox", { name: "Emma Ward: Present", checked: true });
  expect(listQueuedDrafts()).toHaveLength(1);
});

test("records attendance for a rider while another rider's is being saved", async () => {
  await renderClassDetail("sarah", {
    groupClasses: buildClassSeries({ date: MONDAY, start: "07:30" }),
    bookings: [...SEATS, ...buildSeatSeries("leo")],
  });

  fireEvent.press(screen.getByRole("checkbox", { name: "Emma Ward: Present" }));
  fireEvent.press(screen.getByRole("checkbox", { name: "Leo Grant: No-show" }));

  await waitFor(() => expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2));
});

test("adds a rider to the end of the waitlist", async () => {
  await renderClassDetail("sarah", {
    groupClasses: buildClassSeries({ capacity: 1 }),
    bookings: SEATS,
    waitlistEntries: [buildClassWaitlistEntry("other", 1)],
  });
  await pressButton("Add to waitlist");
  await pressButton(/Tap to choose/);
  await pressControl("radio", /Leo Grant/);

  await pressButton("Put on the waitlist");

  expect(await screen.findByText("2nd in line · Not sent yet")).toBeVisible();
});

test("shows the reason after the class is cancelled", async () => {
  await renderClassDetail("owner");
  await pressButton("Cancel class");
  fireEvent.changeText(screen.getByLabelText("Reason (optional)"), "Arena frozen");

  await pressButton("Cancel this class");

  expect(await screen.findByText("“Arena frozen”")).toBeVisible();
});

test.each(["Cancel class", "Edit or move"])(
  "%s offers a trainer no following dates that another trainer teaches",
  async (buttonName) => {
    const substituteClasses = buildClassSeries({ trainerProfileId: "tom" }).slice(1);
    await renderClassDetail("sarah", {
      groupClasses: [...buildClassSeries().slice(0, 1), ...substituteClasses],
    });

    await pressButton(buttonName);

    expect(screen.queryByRole("radio", { name: "This and following" })).toBeNull();
  },
);

test("refills the form from a class that the server refused", async () => {
  const refusal = { state: "cancelled", conflictCode: "trainer_busy" } as const;
  await renderClassDetail("owner", {
    groupClasses: buildClassSeries(refusal),
    bookings: buildSeatSeries("emma", { ...refusal, horseId: "clover" }),
  });

  await pressButton("Set it up again");

  expect(screen.getByLabelText("Class name")).toHaveDisplayValue("Pony club");
  expect(screen.getByRole("button", { name: "Horse for Emma Ward: Clover" })).toBeVisible();
});

test.each<[string, string, Partial<BarnRecords>]>([
  ["another trainer", "tom", {}],
  [
    "the owner of an expired barn",
    "owner",
    { barn: buildBarn({ state: "expired" }), bookings: SEATS },
  ],
])("offers %s no changes", async (_description, profileId, overrides) => {
  await renderClassDetail(profileId, overrides);

  expect(screen.getByRole("heading", { name: "Pony club" })).toBeVisible();
  expect(screen.queryAllByRole("button", { name: /Add|Edit|Cancel|Horse/ })).toEqual([]);
});

test("explains a class that is not on the phone", async () => {
  await renderClassDetail("owner", { groupClasses: [] });

  expect(await screen.findByText("This class isn’t here")).toBeVisible();
});

import { screen } from "@testing-library/react-native";

import { addOpenEndedSeries } from "@/testing/booking-builders";
import { renderClassDetail } from "@/testing/booking-screens";
import { buildClassSeries } from "@/testing/class-builders";
import { TUESDAY, WEDNESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";

const OPEN_ENDED_CLASS = addOpenEndedSeries({ groupClasses: buildClassSeries() });

test.each([
  [TUESDAY, /every Tuesday$/],
  [WEDNESDAY, /Moved from Tuesday$/],
  ["2027-01-20", /Moved from Jan 12$/],
])("a Tuesday class on %s is described as %s", async (date, expectedText) => {
  const groupClasses = buildClassSeries().map((groupClass) =>
    groupClass.id === TUESDAY ? { ...groupClass, date } : groupClass,
  );

  await renderClassDetail("sarah", { groupClasses });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("a class with no end date says so instead of offering more weeks", async () => {
  await renderClassDetail("sarah", OPEN_ENDED_CLASS);

  expect(screen.getByText(/^No end date/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Add more weeks" })).toBeNull();
});

test("a regular rider of a class with no end date has none either", async () => {
  const { listQueuedDrafts } = await renderClassDetail("emma", OPEN_ENDED_CLASS);
  await pressControl("switch", /Ride every Tuesday/);

  await pressButton("Take a spot in 2 classes");

  await screen.findByText(/Every week · No end date/);
  expect(listQueuedDrafts()).toMatchObject([
    { payload: { bookings: Array(2).fill({ isOpenEnded: true }) } },
  ]);
});

import { fireEvent, screen } from "@testing-library/react-native";

import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import {
  buildBooking,
  buildGroupClass,
  buildProfile,
  buildRecords,
  buildVenue,
} from "@/testing/builders";
import { FRIDAY, MONDAY, TUESDAY } from "@/testing/dates";
import { pickDate, pickOption, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const TOM_IN_RING = { trainerProfileId: "tom", venueId: "ring" };

const records = buildRecords({
  profiles: [
    buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" }),
    buildProfile({ id: "leo", displayName: "Leo Grant" }),
  ],
  venues: [buildVenue({ id: "arena" }), buildVenue({ id: "ring", name: "Outdoor ring" })],
  groupClasses: [buildGroupClass({ id: "class", date: MONDAY, ...TOM_IN_RING })],
  bookings: [
    buildBooking({ id: "ended", date: MONDAY, start: "07:00", end: "08:00" }),
    buildBooking({ id: "training", date: MONDAY, ...TRAINING_DAY_FIELDS }),
    buildBooking({ id: "lesson", date: MONDAY }),
    buildBooking({
      id: "seat",
      date: MONDAY,
      groupClassId: "class",
      clientProfileId: "leo",
      ...TOM_IN_RING,
    }),
    buildBooking({ id: "tomorrow", date: TUESDAY }),
  ],
});

function renderScreen(profileId: string, params?: { date: string }) {
  return renderApp({ profileId, records, route: { name: "BulkCancellation", params } });
}

test("names each affected client once", async () => {
  await renderScreen("owner");

  expect(screen.getByText("2 clients: Emma Ward and Leo Grant")).toBeVisible();
});

test("cancels everything in the range that has not ended with one mutation", async () => {
  const { listQueuedDrafts } = await renderScreen("owner");

  await pickDate(/Last day/, TUESDAY);
  await pressButton("Review and cancel");
  fireEvent.changeText(screen.getByLabelText("Reason (optional)"), "Snow");
  await pressButton("Cancel and notify");

  expect(await screen.findByRole("heading", { name: "Not sent yet" })).toBeVisible();
  expect(listQueuedDrafts()).toEqual([
    {
      type: "cancelBookings",
      payload: {
        bookingIds: ["training", "lesson", "tomorrow"],
        groupClassIds: ["class"],
        reason: "Snow",
      },
    },
  ]);
});

test.each([
  [/^Trainer:/, /Tom Reyes/],
  [/^Venue:/, /Outdoor ring/],
])("narrows the list by %s", async (chipName, optionName) => {
  await renderScreen("owner");

  await pickOption(chipName, optionName);

  expect(screen.getByText("1 class")).toBeVisible();
});

test("limits a trainer to their own bookings and classes", async () => {
  await renderScreen("sarah");

  expect(screen.getByText("1 lesson and 1 training day")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Trainer:/ })).toBeNull();
});

test("has nothing to cancel on an empty date", async () => {
  await renderScreen("owner", { date: FRIDAY });

  expect(screen.getByRole("button", { name: "Nothing to cancel" })).toBeDisabled();
});

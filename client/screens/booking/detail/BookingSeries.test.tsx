import { screen, waitFor } from "@testing-library/react-native";

import { buildSeries } from "@/testing/booking-builders";
import { buildRecords } from "@/testing/builders";
import { NEXT_TUESDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import { fillField, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

function renderMovedLesson() {
  const bookings = [
    ...buildSeries([TUESDAY], { date: WEDNESDAY }),
    ...buildSeries([NEXT_TUESDAY, "2027-01-26"]),
  ];
  return renderApp({
    profileId: "emma",
    records: buildRecords({ bookings }),
    route: { name: "BookingDetail", params: { bookingId: TUESDAY } },
  });
}

test("a moved lesson names its original day and its series’ pattern", async () => {
  await renderMovedLesson();

  expect(screen.getByText("Moved from Tuesday")).toBeVisible();
  expect(screen.getByRole("button", { name: /Every Tuesday/ })).toBeVisible();
});

test("cancelling this and following names the dates", async () => {
  await renderMovedLesson();
  await pressButton("Cancel booking");

  await pressControl("radio", "This and following");

  expect(screen.getByText(/then Jan 19 and Jan 26\. It stops repeating\./)).toBeVisible();
});

test("a note for this and following edits the series", async () => {
  const { listQueuedDrafts } = await renderMovedLesson();
  await pressButton("Add a note");
  await pressControl("radio", "This and following");
  await fillField("Anything to know?", "Short stirrups");

  await pressButton("Save note");

  await waitFor(() =>
    expect(listQueuedDrafts()).toMatchObject([
      { type: "updateSeries", payload: { occurrenceId: TUESDAY, note: "Short stirrups" } },
    ]),
  );
});

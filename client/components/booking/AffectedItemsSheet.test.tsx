import { fireEvent, screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildBarn, buildBooking, buildGroupClass, buildRecords } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

async function saveDayAway(overrides: Partial<BarnRecords> = {}) {
  const records = buildRecords({
    bookings: [buildBooking({ id: "lesson", date: MONDAY })],
    groupClasses: [buildGroupClass({ id: "class", date: MONDAY, start: "14:00", end: "15:00" })],
    ...overrides,
  });
  const app = await renderApp({
    profileId: "sarah",
    records,
    route: { name: "LessonHours", params: undefined },
  });
  await pressButton("Add days");
  await pressButton("Add");
  await pressButton("Save hours");
  return app;
}

test("lists what a change affects before anything is queued", async () => {
  const { listQueuedDrafts } = await saveDayAway();

  expect(screen.getByText("1 lesson and 1 class no longer fit after this change.")).toBeVisible();
  expect(screen.getByText("Emma Ward")).toBeVisible();
  expect(listQueuedDrafts()).toEqual([]);
});

test("queues only the change when the bookings are kept", async () => {
  const { listQueuedDrafts } = await saveDayAway();

  await pressButton("Save and keep them");

  expect(listQueuedDrafts()).toMatchObject([{ type: "saveHoursException" }]);
});

test("queues the change with one cancellation and its reason", async () => {
  const { listQueuedDrafts } = await saveDayAway();

  fireEvent.changeText(screen.getByLabelText("Reason, if you cancel"), " At a show ");
  await pressButton("Save and cancel them");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "saveHoursException" },
    {
      type: "cancelBookings",
      payload: { bookingIds: ["lesson"], groupClassIds: ["class"], reason: "At a show" },
    },
  ]);
});

test("refuses the save in a paused barn without a review", async () => {
  const { listQueuedDrafts } = await saveDayAway({ barn: buildBarn({ state: "expired" }) });

  expect(await screen.findByText(/^Not saved\. Barn paused/)).toBeVisible();
  expect(listQueuedDrafts()).toEqual([]);
});

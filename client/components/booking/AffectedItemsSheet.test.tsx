import { act, fireEvent, screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import {
  buildBarn,
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildMetadata,
  buildPullResponse,
  buildRecords,
} from "@/testing/builders";
import { getInstantInDays, MONDAY, TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { SyncServer } from "@/testing/sync-server";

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
  return { ...app, records };
}

test("lists what a change affects before anything is queued", async () => {
  const { listQueuedDrafts } = await saveDayAway();

  expect(screen.getByText("1 lesson and 1 class no longer fit after this change.")).toBeVisible();
  expect(screen.getByText("Emma Ward")).toBeVisible();
  expect(listQueuedDrafts()).toEqual([]);
});

test("queues the change and the decision when the bookings are kept", async () => {
  const { listQueuedDrafts } = await saveDayAway();

  await pressButton("Save and keep them");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "saveHoursException" },
    {
      type: "keepScheduleProblems",
      payload: { code: "trainer_away", bookingIds: ["lesson"], groupClassIds: ["class"] },
    },
  ]);
});

test("queues the change with one cancellation and its reason", async () => {
  const { listQueuedDrafts } = await saveDayAway();

  fireEvent.changeText(screen.getByLabelText("Reason, if you cancel"), " At a show ");
  await pressButton("Save and cancel them");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "saveHoursException" },
    {
      type: "cancelBookings",
      payload: {
        bookingIds: ["lesson"],
        groupClassIds: ["class"],
        reason: "At a show",
        onlyIfInvalid: true,
      },
    },
  ]);
});

test("refuses the save in a paused barn without a review", async () => {
  const { listQueuedDrafts } = await saveDayAway({ barn: buildBarn({ state: "expired" }) });

  expect(await screen.findByText(/^Not saved\. The barn was paused/)).toBeVisible();
  expect(listQueuedDrafts()).toEqual([]);
});

test("leaves alone a lesson that moves to an open day during the review", async () => {
  const { runtime, listQueuedDrafts } = await saveDayAway();
  const bookings = [buildBooking({ id: "lesson", date: TUESDAY })];

  await act(async () =>
    runtime.findSession("sarah")?.replica.applyPull(buildPullResponse({ revision: 2, bookings })),
  );
  await pressButton("Save and cancel it");

  expect(listQueuedDrafts()[1]).toMatchObject({
    payload: { bookingIds: [], groupClassIds: ["class"] },
  });
});

test("claims only the cancellations that the server made", async () => {
  const { server, setOnline, records } = await saveDayAway();
  await pressButton("Save and cancel them");
  new SyncServer(server).records = {
    ...records,
    bookings: [buildBooking({ id: "lesson", date: TUESDAY })],
  };

  await act(async () => setOnline(true));

  expect(await screen.findByText("Saved. 1 class cancelled.")).toBeVisible();
});

describe("over a lowered limit", () => {
  function buildTrainingDay(name: string, createdDay: number, updatedDay: number) {
    return buildBooking({
      ...TRAINING_DAY_FIELDS,
      id: `day of ${name}`,
      horseId: name,
      horseName: name,
      createdAt: getInstantInDays(createdDay),
      updatedAt: getInstantInDays(updatedDay),
    });
  }

  async function lowerLimit() {
    const records = buildRecords({
      horseLimits: [{ ...buildMetadata(), trainerProfileId: "sarah", perDay: 2 }],
      horses: ["Atlas", "Willow"].map((name) => buildHorse({ id: name, name })),
      bookings: [buildTrainingDay("Willow", -2, -2), buildTrainingDay("Atlas", -3, -1)],
    });
    const app = await renderApp({
      profileId: "sarah",
      records,
      route: { name: "HorseLimits", params: undefined },
    });
    await pressButton("Decrease Horses a day");
    await pressButton("Save limits");
    return app;
  }

  test("preselects the last booked, not the last edited", async () => {
    await lowerLimit();

    expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/^Willow/);
  });

  test("cancels the booking that the user selects instead", async () => {
    const { listQueuedDrafts } = await lowerLimit();

    await pressControl("checkbox", /^Atlas/);
    await pressButton("Save and cancel 1 selected");

    expect(listQueuedDrafts()[1]).toMatchObject({ payload: { bookingIds: ["day of Atlas"] } });
  });
});

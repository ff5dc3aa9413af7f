import { screen, userEvent } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildClosedDate } from "@/testing/booking-builders";
import { buildMetadata, buildProfile, buildRecords, buildWeekly } from "@/testing/builders";
import { FRIDAY, WEDNESDAY } from "@/testing/dates";
import { pickDate, pickOption, pickTime, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const route = { name: "LessonHours", params: undefined } as const;
const TOM = buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" });

function renderEditor(profileId = "sarah", overrides: Partial<BarnRecords> = {}) {
  return renderApp({ profileId, route, records: buildRecords(overrides) });
}

async function saveShorterMonday() {
  await pressButton("Monday hours: 9 AM – 5 PM");
  await pickTime(/End time/, "12:00");
  await pressButton("Update");
  await pressButton("Save hours");
}

test("says that hours saved offline are not sent yet", async () => {
  await renderEditor();

  await saveShorterMonday();

  expect(await screen.findByText("Saved on this phone. Not sent yet.")).toBeVisible();
});

test("queues an edited range while offline", async () => {
  const { listQueuedDrafts } = await renderEditor();

  await saveShorterMonday();

  const weekly = buildWeekly([1], "09:00", "12:00");
  expect(listQueuedDrafts()).toEqual([
    { type: "saveTrainerHours", payload: { trainerProfileId: "sarah", weekdays: [1], weekly } },
  ]);
});

test("merges a new range with the one that it touches", async () => {
  await renderEditor();

  await pressButton("Add Monday hours");
  await pickTime(/Start time/, "17:00");
  await pressButton("Add");

  expect(screen.getByRole("button", { name: /^Monday hours/ })).toHaveTextContent("9 AM – 8 PM");
});

test("shows a day off once its last range is removed", async () => {
  await renderEditor();

  await pressButton(/^Monday hours/);
  await pressButton("Remove");

  expect(screen.getAllByText("Day off")).toHaveLength(2);
});

test("refuses a range that ends before it starts", async () => {
  await renderEditor();

  await pressButton("Add Sunday hours");
  await pickTime(/End time/, "08:00");

  expect(screen.getByRole("alert")).toHaveTextContent("The end time must be after the start time.");
  expect(screen.getByRole("button", { name: "Add" })).toBeDisabled();
});

test("copies a day to another", async () => {
  await renderEditor();

  await pressButton("Copy a day");
  await userEvent.press(screen.getByRole("checkbox", { name: "Sunday" }));
  await pressButton("Copy to 1 day");

  expect(screen.getByRole("button", { name: "Sunday hours: 9 AM – 5 PM" })).toBeVisible();
});

test("starts the week on the locale's first weekday", async () => {
  await renderEditor();

  expect(screen.getAllByRole("button", { name: /^Add .* hours/ })[0]).toHaveAccessibleName(
    "Add Monday hours",
  );
});

describe("with a stored day away", () => {
  const hoursExceptions = [{ ...buildClosedDate(FRIDAY), id: "away", trainerProfileId: "sarah" }];

  test("sends only a new day away", async () => {
    const { listQueuedDrafts } = await renderEditor("sarah", { hoursExceptions });

    await pressButton("Add days");
    await pickDate(/First day/, WEDNESDAY);
    await pressButton("Add");
    await pressButton("Save hours");

    expect(listQueuedDrafts()).toMatchObject([
      {
        type: "saveHoursException",
        payload: {
          trainerProfileId: "sarah",
          startDate: WEDNESDAY,
          endDate: WEDNESDAY,
          ranges: [],
        },
      },
    ]);
  });

  test("removes it", async () => {
    const { listQueuedDrafts } = await renderEditor("sarah", { hoursExceptions });

    await pressButton(/Fri, Jan 15/);
    await pressButton("Remove");
    await pressButton("Save hours");

    expect(listQueuedDrafts()).toEqual([
      { type: "deleteHoursException", payload: { hoursExceptionId: "away" } },
    ]);
  });

  test("refuses different hours on the same date", async () => {
    await renderEditor("sarah", { hoursExceptions });

    await pressButton("Add a date");
    await pickDate(/First day/, FRIDAY);

    expect(screen.getByRole("alert")).toHaveTextContent(/already an entry for Fri, Jan 15/);
  });
});

test("warns of hours during which the barn is closed", async () => {
  const barnHours = {
    ...buildMetadata(),
    weekly: buildWeekly([2, 3, 4, 5, 6], "07:00", "20:00"),
    cancellationNoticeHours: 0,
  };

  await renderEditor("sarah", { barnHours });

  expect(screen.getByText(/^Some hours on Monday can’t be booked/)).toBeVisible();
});

test("lets the barn edit the trainer that it picks", async () => {
  const { listQueuedDrafts } = await renderEditor("owner", { profiles: [TOM] });

  await pickOption(/Sarah Cole/, /Tom Reyes/);
  await pickOption(/Lesson length/, "45 min");
  await pressButton("Save hours");

  expect(listQueuedDrafts()).toMatchObject([
    { payload: { trainerProfileId: "tom", slotMinutes: 45 } },
  ]);
});

test("tells a barn without a trainer what to do", async () => {
  await renderEditor("owner", {
    profiles: [buildProfile({ id: "sarah", role: "trainer", state: "pending" })],
  });

  expect(screen.getByRole("heading", { name: "No trainers yet" })).toBeVisible();
});

test("keeps the edits when the user declines to discard them", async () => {
  const { services } = await renderEditor();
  services.confirmAction.mockResolvedValue(false);
  await pickOption(/Lesson length/, "45 min");

  await pressButton("Back");

  expect(screen.getByText("45 min")).toBeVisible();
});

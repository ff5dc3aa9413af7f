import { MONDAY, WEDNESDAY } from "@/testing/dates";
import { pickDate, pickOption, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const route = { name: "BarnHours", params: undefined } as const;

test("saves the cancellation notice without the unchanged weekly hours", async () => {
  const { listQueuedDrafts } = await renderApp({ profileId: "owner", route });

  await pickOption(/Cancellation notice/, "24 hours");
  await pressButton("Save hours");

  expect(listQueuedDrafts()).toEqual([
    {
      type: "saveBarnHours",
      payload: { cancellationNoticeHours: 24 },
    },
  ]);
});

test.each([
  ["closed dates", "Add days", []],
  ["different hours", "Add a date", [{ start: "09:00", end: "17:00" }]],
])("saves %s for the whole barn", async (_, addLabel, ranges) => {
  const { listQueuedDrafts } = await renderApp({ profileId: "owner", route });

  await pressButton(addLabel);
  await pickDate(/Last day/, WEDNESDAY);
  await pressButton("Add");
  await pressButton("Save hours");

  expect(listQueuedDrafts()).toMatchObject([
    {
      type: "saveHoursException",
      payload: { trainerProfileId: null, startDate: MONDAY, endDate: WEDNESDAY, ranges },
    },
  ]);
});

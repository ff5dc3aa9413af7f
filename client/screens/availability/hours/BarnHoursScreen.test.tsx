import { MONDAY, WEDNESDAY } from "@/testing/dates";
import { pickDate, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const route = { name: "BarnHours", params: undefined } as const;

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

import { FRIDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import { pickDate, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

test.each([
  ["moves a one-day range", WEDNESDAY, TUESDAY],
  ["extends a longer range", FRIDAY, FRIDAY],
])("an earlier first day %s", async (_, lastDay, expectedEndDate) => {
  const app = await renderApp({
    profileId: "owner",
    route: { name: "BarnHours", params: undefined },
  });
  await pressButton("Add days");
  await pickDate(/First day/, WEDNESDAY);
  await pickDate(/Last day/, lastDay);

  await pickDate(/First day/, TUESDAY);
  await pressButton("Add");
  await pressButton("Save hours");

  expect(app.listQueuedDrafts()).toMatchObject([
    { payload: { startDate: TUESDAY, endDate: expectedEndDate } },
  ]);
});

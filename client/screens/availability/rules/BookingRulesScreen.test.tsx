import { buildRecords } from "@/testing/builders";
import { pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { buildPolicy } from "@/testing/level-builders";
import { renderApp } from "@/testing/render-app";

const route = { name: "BookingRules", params: undefined } as const;

test("saves only the changed limits, together with the cancellation notice", async () => {
  const { listQueuedDrafts } = await renderApp({ profileId: "owner", route });

  await pickOption(/Booking notice/, "12 hours");
  await pressControl("switch", /Limit upcoming lessons/);
  await pickOption(/Cancellation notice/, "24 hours");
  await pressButton("Save rules");

  expect(listQueuedDrafts()).toEqual([
    { type: "saveBookingPolicy", payload: { minNoticeHours: 12, maxUpcomingLessons: 3 } },
    { type: "saveBarnHours", payload: { cancellationNoticeHours: 24 } },
  ]);
});

test("removes a limit", async () => {
  const records = buildRecords({ bookingPolicy: buildPolicy({ maxDaysAhead: 30 }) });
  const { listQueuedDrafts } = await renderApp({ profileId: "owner", records, route });

  await pickOption(/How far ahead/, "No limit");
  await pressButton("Save rules");

  expect(listQueuedDrafts()).toEqual([
    { type: "saveBookingPolicy", payload: { maxDaysAhead: null } },
  ]);
});

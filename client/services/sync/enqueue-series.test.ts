import { buildPullResponse, buildRecords } from "@/testing/builders";
import { NEXT_TUESDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import { buildNewLesson, launchSyncedPhone } from "@/testing/launch-runtime";
import type { MutationDraft } from "@/types/mutations";

const NEW_TIME = { date: WEDNESDAY, start: "14:00", end: "15:00" };

/** Offline, books an open-ended series whose lessons' ids are their dates, then queues `draft`. */
async function changeUnsentSeries(draft: MutationDraft) {
  const { session, getState } = await launchSyncedPhone({ isOnline: false });
  await session.replica.applyPull(buildPullResponse({ ...buildRecords(), isSnapshot: true }));
  await session.confirmBookings(
    [TUESDAY, NEXT_TUESDAY].map((date) =>
      buildNewLesson({
        id: date,
        date,
        start: "10:00",
        end: "11:00",
        seriesId: "series",
        repeatWeeks: 1,
        isOpenEnded: true,
      }),
    ),
  );
  await session.enqueueMutations(draft);
  const { queue, records } = getState();
  return { types: queue.map(({ mutation }) => mutation.type), series: records.series };
}

test("a move of the first date folds into the creation without changing its series", async () => {
  const payload = { moves: [{ bookingId: TUESDAY, ...NEW_TIME }] };

  expect(await changeUnsentSeries({ type: "moveBookings", payload })).toMatchObject({
    types: ["createBookings"],
    series: [{ nextDates: ["2027-01-26"], start: "10:00" }],
  });
});

test.each([
  [TUESDAY, WEDNESDAY, ["createBookings"]],
  [NEXT_TUESDAY, "2027-01-20", ["createBookings", "updateSeries"]],
])(
  "an edit of an unsent series from %s on, to %s, queues %j",
  async (occurrenceId, date, expectedTypes) => {
    const payload = { ...NEW_TIME, id: "series", occurrenceId, date };

    expect(await changeUnsentSeries({ type: "updateSeries", payload })).toMatchObject({
      types: expectedTypes,
      series: [{ nextDates: ["2027-01-27"], start: "14:00" }],
    });
  },
);

test("an edit that excludes an occurrence does not fold into an unsent series", async () => {
  const payload = { ...NEW_TIME, id: "series", occurrenceId: TUESDAY, excludedIds: [NEXT_TUESDAY] };

  expect(await changeUnsentSeries({ type: "updateSeries", payload })).toMatchObject({
    types: ["createBookings", "updateSeries"],
  });
});

test("the end of an unsent open-ended series reaches the server", async () => {
  const draft: MutationDraft = {
    type: "cancelBookings",
    payload: { bookingIds: [NEXT_TUESDAY], cause: "seriesEnd" },
  };

  expect(await changeUnsentSeries(draft)).toMatchObject({
    types: ["createBookings", "cancelBookings"],
    series: [{ state: "ended" }],
  });
});

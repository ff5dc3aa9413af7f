import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { listBlockedIntervals, listTrainerIntervals } from "@/lib/booking-rules/schedule";
import { buildClosedHoursDrafts, buildVenueBlockDrafts } from "@/lib/sync/closures";
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import { buildMetadata, buildRecords } from "@/testing/builders";
import { MONDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import type { HoursExceptionRecord } from "@/types/api.generated";

const MIDDAY = { start: "12:00", end: "14:00" };

const generateId = () => buildMetadata().id;

/** Closes Sarah's midday on TUESDAY, and returns her hours from MONDAY to WEDNESDAY. */
function closeMidday(hoursExceptions: HoursExceptionRecord[]) {
  const records = buildRecords({ hoursExceptions });
  const period = { ...MIDDAY, startDate: TUESDAY, endDate: TUESDAY, trainerProfileId: "sarah" };
  const drafts = buildClosedHoursDrafts(buildSchedule(records), period, generateId);
  const schedule = buildSchedule(previewDrafts(records, drafts));
  return [MONDAY, TUESDAY, WEDNESDAY].map((date) =>
    listTrainerIntervals(schedule, "sarah", date)
      .map(({ start, end }) => `${start}-${end}`)
      .join(),
  );
}

test("keeps the hours before and after the closed times", () => {
  expect(closeMidday([])).toEqual(["09:00-17:00", "09:00-12:00,14:00-17:00", "09:00-17:00"]);
});

test("splits a stored exception that spans the closed date", () => {
  const exception = {
    ...buildMetadata(),
    trainerProfileId: "sarah",
    startDate: MONDAY,
    endDate: WEDNESDAY,
    ranges: [{ start: "13:00", end: "19:00" }],
  };

  expect(closeMidday([exception])).toEqual(["13:00-19:00", "14:00-19:00", "13:00-19:00"]);
});

test("blocks a venue for the same times on each date, and not overnight", () => {
  const block = { ...MIDDAY, startDate: MONDAY, endDate: TUESDAY, venueId: "arena", reason: "" };

  const records = previewDrafts(buildRecords(), buildVenueBlockDrafts(block, generateId));

  const schedule = buildSchedule(records);
  expect([MONDAY, TUESDAY].map((date) => listBlockedIntervals(schedule, "arena", date))).toEqual([
    [MIDDAY],
    [MIDDAY],
  ]);
});

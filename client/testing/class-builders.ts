import type { BarnRecords } from "@/lib/core/records";
import {
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildMetadata,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { NEXT_TUESDAY, TUESDAY } from "@/testing/dates";
import type { BookingRecord, GroupClassRecord } from "@/types/api.generated";

export const CLASS_DATES = [TUESDAY, NEXT_TUESDAY];

/** Sarah's weekly class from 10:00 to 11:00 on CLASS_DATES. Each class's id is its date. */
export function buildClassSeries(overrides: Partial<GroupClassRecord> = {}) {
  return CLASS_DATES.map((date) =>
    buildGroupClass({
      id: date,
      date,
      originalDate: date,
      seriesId: "classes",
      repeatWeeks: 1,
      ...overrides,
    }),
  );
}

/** A client's seats in `buildClassSeries`, with ids such as "emma 2027-01-12". */
export function buildSeatSeries(clientProfileId: string, overrides: Partial<BookingRecord> = {}) {
  return CLASS_DATES.map((date) =>
    buildBooking({
      id: `${clientProfileId} ${date}`,
      date,
      originalDate: date,
      clientProfileId,
      groupClassId: date,
      groupClassTitle: "Pony club",
      seriesId: `seats of ${clientProfileId}`,
      repeatWeeks: 1,
      ...overrides,
    }),
  );
}

export function buildClassWaitlistEntry(clientProfileId: string, position: number) {
  return {
    ...buildMetadata(),
    id: `entry of ${clientProfileId}`,
    groupClassId: TUESDAY,
    clientProfileId,
    horseId: null,
    position,
  };
}

/** Adds the client Leo Grant, the trainer Tom Reyes and the lesson horse Clover to the test barn. */
export function buildClassRecords(overrides: Partial<BarnRecords> = {}) {
  return buildRecords({
    profiles: [
      buildProfile({ id: "leo" }),
      buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" }),
    ],
    horses: [buildHorse({ id: "clover", name: "Clover", ownerProfileId: "owner" })],
    ...overrides,
  });
}

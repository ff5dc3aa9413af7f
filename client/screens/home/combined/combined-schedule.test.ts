import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import {
  findTrainerOverlaps,
  listCombinedEntries,
} from "@/screens/home/combined/combined-schedule";
import {
  buildBarn,
  buildBooking,
  buildGroupClass,
  buildMetadata,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { NOW_MS } from "@/testing/dates";
import type { BookingRecord, ProfileRecord } from "@/types/api.generated";

function buildSource(profileId: string, overrides: Partial<BarnRecords>) {
  const records = buildRecords(overrides);
  return { records, profile: buildProfile(findById(records.profiles, profileId)) };
}

/** Sarah teaches from 10:00 to 11:00 in New York; `lesson` is in Chicago, one hour behind. */
function listTwoBarnEntries(lesson: Partial<BookingRecord>, trainer: Partial<ProfileRecord> = {}) {
  const sources = [
    buildSource("sarah", { bookings: [buildBooking({ id: "newYork" })] }),
    buildSource("other", {
      barn: buildBarn({ id: "fox", timeZone: "America/Chicago" }),
      profiles: [buildProfile({ id: "other", role: "trainer", ...trainer })],
      bookings: [buildBooking({ id: "chicago", trainerProfileId: "other", ...lesson })],
    }),
  ];
  return listCombinedEntries(sources, NOW_MS);
}

test("orders a day's entries by instant across time zones", () => {
  const entries = listTwoBarnEntries({ start: "09:30", end: "10:30" });

  expect(entries.map(({ id }) => id)).toEqual(["newYork", "chicago"]);
});

test.each([
  { start: "09:30", end: "10:30", expectedIds: ["newYork", "chicago"] },
  { start: "10:00", end: "11:00", expectedIds: [] },
  { start: null, end: null, expectedIds: [] },
])("flags $expectedIds for a booking at $start in Chicago", ({ start, end, expectedIds }) => {
  const overlaps = findTrainerOverlaps(listTwoBarnEntries({ start, end }));

  expect(new Set(overlaps.keys())).toEqual(new Set(expectedIds));
});

test("does not flag two trainers who share a phone", () => {
  const entries = listTwoBarnEntries(
    { start: "09:30", end: "10:30" },
    { accountId: "tom", displayName: "Tom Reyes" },
  );

  expect(findTrainerOverlaps(entries).size).toBe(0);
});

test("lists an owner's own lesson once, under their trainer profile", () => {
  const bookings = [buildBooking()];
  const sources = [buildSource("owner", { bookings }), buildSource("sarah", { bookings })];

  expect(listCombinedEntries(sources, NOW_MS)).toMatchObject([{ profile: { id: "sarah" } }]);
});

test("lists both siblings who wait for the same class", () => {
  const sources = ["emma", "leo"].map((clientProfileId) =>
    buildSource(clientProfileId, {
      profiles: [buildProfile({ id: "leo" })],
      groupClasses: [buildGroupClass({ id: "class" })],
      waitlistEntries: [
        { ...buildMetadata(), groupClassId: "class", clientProfileId, horseId: null, position: 1 },
      ],
    }),
  );

  expect(listCombinedEntries(sources, NOW_MS).map(({ profile }) => profile.id)).toEqual([
    "emma",
    "leo",
  ]);
});

import { shiftTime } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { listAffectedItems } from "@/lib/sync/review";
import { buildBookingContext, buildRestDay } from "@/testing/booking-builders";
import { getInstantInDays, MONDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import { buildHorseRecords, buildLessonOnPepper } from "@/testing/horse-builders";
import type { BookingRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const REST_DRAFT: MutationDraft = {
  type: "saveHorseRestPeriod",
  payload: { id: "rest", horseId: "pepper", startDate: MONDAY, endDate: TUESDAY },
};
const DELETION_DRAFT: MutationDraft = { type: "deleteHorse", payload: { horseId: "pepper" } };

function listAffectedIds(
  overrides: Partial<BarnRecords>,
  draft: MutationDraft,
  viewerId = "sarah",
) {
  const context = buildBookingContext(viewerId, buildHorseRecords(overrides));
  return listAffectedItems(context, [draft]).map(({ id }) => id);
}

test.each<[string, Partial<BookingRecord>, number]>([
  ["a lesson", {}, 1],
  ["a class seat", { groupClassId: "class" }, 1],
  ["a training day", { kind: "training", start: null, end: null }, 1],
  ["a later lesson", { date: WEDNESDAY }, 0],
  ["a lesson that has ended", { date: MONDAY, start: "07:00", end: "08:00" }, 0],
  ["a cancelled lesson", { state: "cancelled" }, 0],
  ["another horse's lesson", { horseId: "clover" }, 0],
])("a rest period lists %s (%j) %i times", (_name, overrides, expectedCount) => {
  const bookings = [buildLessonOnPepper(overrides)];

  expect(listAffectedIds({ bookings }, REST_DRAFT)).toHaveLength(expectedCount);
});

test("a deletion lists a lesson that was kept during a rest period", () => {
  const overrides = {
    bookings: [buildLessonOnPepper({ id: "lesson" })],
    horseRestPeriods: [buildRestDay("pepper", TUESDAY)],
  };

  expect(listAffectedIds(overrides, DELETION_DRAFT)).toEqual(["lesson"]);
});

test("omits a started lesson for a client, who cannot cancel it", () => {
  const bookings = [buildLessonOnPepper({ date: MONDAY, start: "07:30", end: "08:30" })];

  expect(listAffectedIds({ bookings }, DELETION_DRAFT, "emma")).toEqual([]);
});

test("omits a started training day for a trainer who is only its client", () => {
  const participants = { trainerProfileId: "tom", clientProfileId: "sarah" };
  const bookings = [
    buildLessonOnPepper({
      ...participants,
      kind: "training",
      date: MONDAY,
      start: null,
      end: null,
    }),
  ];

  expect(listAffectedIds({ bookings }, REST_DRAFT)).toEqual([]);
});

test.each([
  [1, ["09:00"]],
  [2, []],
  [null, []],
])(
  "changing a daily maximum of 2 to %s lists the last booked over it: %j",
  (maxLessonsPerDay, expectedIds) => {
    const bookings = ["14:00", "09:00"].map((start, index) =>
      buildLessonOnPepper({
        id: start,
        start,
        end: shiftTime(start, 60),
        createdAt: getInstantInDays(index - 2),
      }),
    );
    const payload = { id: "pepper", name: "Pepper", ownerProfileId: "owner", maxLessonsPerDay };

    expect(listAffectedIds({ bookings }, { type: "saveHorse", payload })).toEqual(expectedIds);
  },
);

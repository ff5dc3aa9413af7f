import type { CreditRecords } from "@/lib/credits/ledger";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking } from "@/testing/builders";
import {
  buildLedger,
  buildMissedLesson,
  buildPackage,
  buildTuition,
  buildWeeklyLesson,
} from "@/testing/credit-builders";
import type { BookingRecord } from "@/types/api.generated";

function listResults(records: Partial<CreditRecords>) {
  return buildLedger(records).lines.map(({ result }) => result);
}

test("allocates a winter of tuition, make-ups and a package of two", () => {
  const { lines } = buildLedger({
    tuitions: [buildTuition({ makeUpsPerMonth: 1, makeUpDays: 30 })],
    packages: [buildPackage({ bookingCount: 2, endDate: "2027-03-31" })],
    bookings: [
      buildWeeklyLesson("2027-01-05"),
      buildMissedLesson("2027-01-12", "barn"),
      buildMissedLesson("2027-01-19", "rider"),
      buildMissedLesson("2027-01-26", "rider"),
      buildBooking({ date: "2027-01-30" }),
      buildMissedLesson("2027-02-02", "rider", { isLateCancellation: true }),
      buildBooking({ date: "2027-02-20" }),
      buildBooking({ date: "2027-02-27", attendance: "noShow" }),
      buildBooking({ date: "2027-03-06" }),
    ],
  });

  expect(lines).toMatchObject([
    { result: "tuition" },
    { result: "makeUpEarned", makeUp: { endDate: "2027-02-11" } },
    { result: "makeUpEarned", makeUp: { endDate: "2027-02-18", booking: null } },
    { result: "overMakeUpLimit" },
    { result: "makeUpUsed", makeUp: { missedBooking: { date: "2027-01-12" } } },
    { result: "tuition" },
    { result: "package", remainingCount: 1 },
    { result: "package", remainingCount: 0 },
    { result: "toBill" },
  ]);
});

test.each<[string, Partial<BookingRecord>, string[]]>([
  ["a class spot", { groupClassId: "class" }, ["package"]],
  ["a late cancellation", { state: "cancelled", isLateCancellation: true }, ["package"]],
  ["a lesson on its last date", { date: "2027-01-31" }, ["package"]],
  ["a lesson after its last date", { date: "2027-02-01" }, ["toBill"]],
  ["a lesson before its first date", { date: "2026-12-31" }, ["toBill"]],
  ["a training day", TRAINING_DAY_FIELDS, ["toBill"]],
  ["a lunged training day", { ...TRAINING_DAY_FIELDS, trainingOutcome: "lunged" }, ["toBill"]],
  [
    "a skipped training day",
    { ...TRAINING_DAY_FIELDS, trainingOutcome: "skipped" },
    ["notCounted"],
  ],
  ["a cancellation in time", { state: "cancelled", cancellationCause: "rider" }, ["notCounted"]],
  ["a waived no-show", { attendance: "noShow", isWaived: true }, ["waived"]],
  ["a refused booking", { state: "cancelled", conflictCode: "trainer_busy" }, []],
])("with a package of lessons, allocates %s", (_, fields, expectedResults) => {
  const packages = [buildPackage({ endDate: "2027-01-31" })];

  expect(listResults({ packages, bookings: [buildBooking(fields)] })).toEqual(expectedResults);
});

test.each([
  ["ending a series", buildMissedLesson("2027-01-12", "seriesEnd")],
  ["waiving", buildMissedLesson("2027-01-12", "barn", { isWaived: true })],
  ["a single lesson", buildMissedLesson("2027-01-12", "barn", { seriesId: null })],
  ["a lesson before the tuition", buildMissedLesson("2026-12-29", "barn")],
])("%s earns no make-up", (_, booking) => {
  expect(buildLedger({ tuitions: [buildTuition()], bookings: [booking] }).makeUps).toEqual([]);
});

test("the barn's cancellation earns a make-up even with a limit of none", () => {
  const tuitions = [buildTuition({ makeUpsPerMonth: 0 })];

  expect(listResults({ tuitions, bookings: [buildMissedLesson("2027-01-12", "barn")] })).toEqual([
    "makeUpEarned",
  ]);
});

test("a later cancellation of an earlier date leaves the earned make-up alone", () => {
  const bookings = [
    buildMissedLesson("2027-01-12", "rider"),
    buildMissedLesson("2027-01-26", "rider", { cancelledAt: "2027-01-04T12:00:00Z" }),
  ];

  expect(listResults({ tuitions: [buildTuition()], bookings })).toEqual([
    "overMakeUpLimit",
    "makeUpEarned",
  ]);
});

test("a make-up is valid from the cancellation, even before the missed date", () => {
  const bookings = [
    buildBooking({ date: "2027-01-04", start: "09:00", end: "10:00" }),
    buildBooking({ date: "2027-01-04", start: "15:00", end: "16:00" }),
    buildMissedLesson("2027-01-26", "rider", { cancelledAt: "2027-01-04T17:00:00Z" }),
  ];

  expect(listResults({ tuitions: [buildTuition()], bookings })).toEqual([
    "toBill",
    "makeUpUsed",
    "makeUpEarned",
  ]);
});

test("tuition still covers a lesson that was moved past its last day", () => {
  const tuitions = [buildTuition({ endDate: "2027-01-31" })];
  const bookings = [buildWeeklyLesson("2027-02-01", { originalDate: "2027-01-26" })];

  expect(listResults({ tuitions, bookings })).toEqual(["tuition"]);
});

test("uses a package that expires before a make-up", () => {
  const results = listResults({
    tuitions: [buildTuition()],
    packages: [buildPackage({ endDate: "2027-01-31" })],
    bookings: [buildMissedLesson("2027-01-12", "barn"), buildBooking({ date: "2027-01-16" })],
  });

  expect(results).toEqual(["makeUpEarned", "package"]);
});

test("uses a package without an end date last", () => {
  const packages = [buildPackage(), buildPackage({ id: "expiring", endDate: "2027-06-30" })];

  expect(buildLedger({ packages, bookings: [buildBooking()] }).lines).toMatchObject([
    { credit: { id: "expiring" } },
  ]);
});

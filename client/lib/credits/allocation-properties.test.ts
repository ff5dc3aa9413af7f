import {
  array,
  assert,
  boolean,
  constant,
  constantFrom,
  integer,
  option,
  property,
  record,
  shuffledSubarray,
} from "fast-check";

import { convertToInstantMs } from "@/lib/core/barn-time";
import { shiftDate } from "@/lib/core/dates";
import { allocateCredits, trimLedger } from "@/lib/credits/allocation";
import { findLastCreditKind } from "@/lib/credits/balances";
import type { CreditRecords, Ledger } from "@/lib/credits/ledger";
import { getMonthBalance } from "@/lib/credits/month-totals";
import { buildBooking } from "@/testing/builders";
import { buildPackage, buildTuition } from "@/testing/credit-builders";
import type { BookingRecord } from "@/types/api.generated";

const RUN_PARAMETERS = { seed: 20_270_105, numRuns: 300 };
const TIME_ZONE = "America/New_York";
const MAKE_UP_DAYS = 10;
const FEBRUARY = { startDate: "2027-02-01", endDate: "2027-02-28" };
const NOW = { date: "2027-02-03", time: "08:00" };

const dates = integer({ min: 0, max: 70 }).map((dayCount) => shiftDate("2027-01-01", dayCount));
const kinds = constantFrom("lesson", "lesson", "training");
const periods = record({
  kind: kinds,
  startDate: dates,
  dayCount: option(integer({ min: 0, max: 60 })),
}).map(({ dayCount, ...fields }) => ({
  ...fields,
  endDate: dayCount === null ? null : shiftDate(fields.startDate, dayCount),
}));
const packages = record({ period: periods, bookingCount: integer({ min: 1, max: 3 }) }).map(
  ({ period, ...fields }) => buildPackage({ ...period, ...fields }),
);
const tuitions = record({ period: periods, makeUpsPerMonth: integer({ min: 0, max: 2 }) }).map(
  ({ period, ...fields }) => buildTuition({ ...period, ...fields, makeUpDays: MAKE_UP_DAYS }),
);
const outcomes = constantFrom<Partial<BookingRecord>[]>(
  {},
  {},
  { attendance: "noShow" },
  { isWaived: true },
  { state: "cancelled", cancellationCause: "barn" },
  { state: "cancelled", cancellationCause: "rider" },
  { state: "cancelled", cancellationCause: "rider", isLateCancellation: true },
  { state: "cancelled", cancellationCause: "seriesEnd" },
  { state: "cancelled", conflictCode: "trainer_busy" },
);
const bookings = record({
  kind: kinds,
  date: dates,
  isRepeating: boolean(),
  outcome: outcomes,
  noticeDays: integer({ min: 0, max: 14 }),
}).map(({ isRepeating, outcome, noticeDays, ...fields }) =>
  buildBooking({
    ...fields,
    ...outcome,
    seriesId: isRepeating ? "weekly" : null,
    cancelledAt: outcome.state ? `${shiftDate(fields.date, -noticeDays)}T20:00:00Z` : null,
  }),
);
const creditRecords = record({
  bookings: array(bookings, { minLength: 20, maxLength: 60 }),
  packages: array(packages, { maxLength: 4 }),
  tuitions: array(tuitions, { maxLength: 3 }),
  timeZone: constant(TIME_ZONE),
});

function checkLedgers(checkLedger: (ledger: Ledger, records: CreditRecords) => void) {
  expect.hasAssertions();
  assert(
    property(creditRecords, (records) => checkLedger(allocateCredits(records), records)),
    RUN_PARAMETERS,
  );
}

function shuffleItems<T>(items: T[]) {
  return shuffledSubarray(items, { minLength: items.length });
}

test("no package covers more bookings than it holds", () => {
  checkLedgers(({ records, lines }) => {
    for (const { id, bookingCount } of records.packages) {
      const uses = lines.filter((line) => line.result === "package" && line.credit.id === id);
      expect(uses.length).toBeLessThanOrEqual(bookingCount);
    }
  });
});

test("no make-up is used twice", () => {
  checkLedgers(({ lines }) => {
    const missedIds = lines.flatMap((line) =>
      line.result === "makeUpUsed" ? line.makeUp.missedBooking.id : [],
    );
    expect(missedIds).toEqual([...new Set(missedIds)]);
  });
});

test("each booking that was not refused has exactly one line", () => {
  checkLedgers(({ lines }, records) => {
    const expectedIds = records.bookings
      .filter(({ conflictCode }) => !conflictCode)
      .map(({ id }) => id);
    expect(lines.map(({ booking }) => booking.id).sort()).toEqual(expectedIds.sort());
  });
});

test("no package is used outside its dates or for another kind", () => {
  checkLedgers(({ lines }) => {
    for (const { booking, credit } of lines.filter((line) => line.result === "package")) {
      const orderedDates = [credit.startDate, booking.date, credit.endDate ?? booking.date];
      expect([...orderedDates].sort()).toEqual(orderedDates);
      expect(credit.kind).toBe(booking.kind);
    }
  });
});

test("no make-up is used before its cancellation or after its deadline", () => {
  checkLedgers(({ lines }) => {
    for (const line of lines) {
      if (line.result !== "makeUpUsed") continue;
      const { date, end } = line.booking;
      const { missedBooking } = line.makeUp;
      const endMs = convertToInstantMs({ date, time: end ?? "24:00" }, TIME_ZONE);
      expect(endMs).toBeGreaterThan(Date.parse(missedBooking.cancelledAt ?? ""));
      expect(date <= shiftDate(missedBooking.date, MAKE_UP_DAYS)).toBe(true);
    }
  });
});

test("the order of the records does not matter", () => {
  const recordPairs = creditRecords.chain((records) =>
    record({
      original: constant(records),
      bookings: shuffleItems(records.bookings),
      packages: shuffleItems(records.packages),
      tuitions: shuffleItems(records.tuitions),
    }),
  );

  assert(
    property(recordPairs, ({ original, ...shuffled }) => {
      expect(allocateCredits({ ...original, ...shuffled }).lines).toEqual(
        allocateCredits(original).lines,
      );
    }),
    RUN_PARAMETERS,
  );
});

test("trimming a ledger to a month keeps that month's balance", () => {
  checkLedgers((ledger) => {
    expect(getMonthBalance(trimLedger(ledger, FEBRUARY), FEBRUARY, NOW)).toEqual(
      getMonthBalance(ledger, FEBRUARY, NOW),
    );
  });
});

test("trimming a ledger to the current month keeps its last credit", () => {
  checkLedgers((ledger) => {
    expect(findLastCreditKind(trimLedger(ledger, FEBRUARY), NOW)).toBe(
      findLastCreditKind(ledger, NOW),
    );
  });
});

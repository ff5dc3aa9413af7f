import { findLastCreditKind, listCurrentPackages } from "@/lib/credits/balances";
import { buildBooking } from "@/testing/builders";
import { buildLedger, buildPackage } from "@/testing/credit-builders";
import { MONDAY } from "@/testing/dates";

const NOW = { date: MONDAY, time: "08:00" };
const BOOKINGS = [buildBooking({ date: "2027-01-05" }), buildBooking({ date: "2027-01-12" })];
const PACKAGE_OF_TWO = buildPackage({ bookingCount: 2 });

test.each([
  ["one booked lesson is left", [PACKAGE_OF_TWO], "lesson"],
  [
    "only training days remain besides",
    [PACKAGE_OF_TWO, buildPackage({ kind: "training" })],
    "lesson",
  ],
  ["two lessons are left", [buildPackage({ bookingCount: 3 })], undefined],
  [
    "the next package is bought",
    [PACKAGE_OF_TWO, buildPackage({ startDate: "2027-02-01" })],
    undefined,
  ],
  ["the package has expired", [{ ...PACKAGE_OF_TWO, endDate: "2027-01-10" }], undefined],
])("finds the last credit's kind when %s", (_, packages, expectedKind) => {
  expect(findLastCreditKind(buildLedger({ packages, bookings: BOOKINGS }), NOW)).toBe(expectedKind);
});

test.each([
  ["2027-02-11", 1],
  ["2027-02-12", 0],
])("on %s, lists %i package that ran out on January 12", (date, expectedCount) => {
  const ledger = buildLedger({ packages: [PACKAGE_OF_TWO], bookings: BOOKINGS });

  expect(listCurrentPackages(ledger, { ...NOW, date })).toHaveLength(expectedCount);
});

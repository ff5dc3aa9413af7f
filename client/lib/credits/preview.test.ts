import type { CreditBooking, CreditRecords } from "@/lib/credits/ledger";
import { describeCreditChange } from "@/lib/credits/preview";
import { buildBooking } from "@/testing/builders";
import {
  buildLedger,
  buildMissedLesson,
  buildPackage,
  buildTuition,
} from "@/testing/credit-builders";
import { dateFormatter } from "@/testing/dates";

const LESSON = buildBooking({ date: "2027-01-20" });
const PACKAGE_OF_ONE = buildPackage({ bookingCount: 1 });

function describeChange(records: Partial<CreditRecords>, ...bookings: CreditBooking[]) {
  const ledgers = new Map([["emma", buildLedger(records)]]);
  return describeCreditChange(ledgers, bookings, dateFormatter).replaceAll("\u00A0", " ");
}

test("warns when a booking takes the credit of a later one", () => {
  const text = describeChange(
    { packages: [PACKAGE_OF_ONE], bookings: [LESSON] },
    buildBooking({ date: "2027-01-13" }),
  );

  expect(text).toBe("Uses lesson 1 of 1 in the package. 1 other booking will be billed instead.");
});

test("a move keeps the booking's own credit", () => {
  const text = describeChange(
    { packages: [PACKAGE_OF_ONE], bookings: [LESSON] },
    { ...LESSON, date: "2027-01-27" },
  );

  expect(text).toBe("Uses lesson 1 of 1 in the package.");
});

test("counts the results of several bookings", () => {
  const text = describeChange(
    { packages: [PACKAGE_OF_ONE] },
    LESSON,
    buildBooking(),
    buildBooking(),
  );

  expect(text).toBe("1 from the package · 2 to bill.");
});

test.each([
  [false, "The lesson goes back into the package."],
  [true, "Still uses lesson 1 of 1 in the package."],
])(
  "describes cancelling a package's lesson when isLateCancellation is %s",
  (isLateCancellation, expectedText) => {
    const text = describeChange(
      { packages: [PACKAGE_OF_ONE], bookings: [LESSON] },
      { ...LESSON, state: "cancelled", isLateCancellation },
    );

    expect(text).toBe(expectedText);
  },
);

test("cancelling a make-up lesson in time keeps the deadline", () => {
  const bookings = [buildMissedLesson("2027-01-12", "barn"), LESSON];

  const text = describeChange(
    { tuitions: [buildTuition()], bookings },
    { ...LESSON, state: "cancelled" },
  );

  expect(text).toBe("The make-up can be used again until Feb 11.");
});

import { mergePulledChanges } from "@/lib/core/records";
import { buildBooking, buildHorse, buildPullResponse, buildRecords } from "@/testing/builders";

test("a changed record replaces its earlier version", () => {
  const horse = buildHorse();
  const renamedHorse = { ...horse, name: "June" };

  const records = mergePulledChanges(
    buildRecords({ horses: [horse] }),
    buildPullResponse({ horses: [renamedHorse] }),
  );

  expect(records.horses).toEqual([renamedHorse]);
});

test("a booking that arrives as a busy record loses its details", () => {
  const booking = buildBooking();

  const records = mergePulledChanges(
    buildRecords({ bookings: [booking] }),
    buildPullResponse({ busyBookings: [booking] }),
  );

  expect(records.bookings).toEqual([]);
});

test("a snapshot drops the records that it lacks", () => {
  const records = mergePulledChanges(
    buildRecords({ horses: [buildHorse()] }),
    buildPullResponse({ isSnapshot: true }),
  );

  expect(records.horses).toEqual([]);
});

test("a list without changes keeps its identity", () => {
  const records = buildRecords({ horses: [buildHorse()] });

  const merged = mergePulledChanges(records, buildPullResponse({ bookings: [buildBooking()] }));

  expect(merged.horses).toBe(records.horses);
});

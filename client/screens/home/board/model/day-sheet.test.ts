import type { BarnRecords } from "@/lib/core/records";
import {
  type DaySheet,
  listEventLines,
  renderDaySheet,
} from "@/screens/home/board/model/day-sheet";
import { buildBoardColumns } from "@/testing/board-builders";
import { buildDayAway } from "@/testing/booking-builders";
import {
  buildBarn,
  buildBooking,
  buildGroupClass,
  buildProfile,
  buildRecords,
  buildVenue,
} from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";
import { buildEvent } from "@/testing/event-builders";

function renderSheet(records: BarnRecords, overrides: Partial<DaySheet> = {}) {
  const sections = buildBoardColumns(records, "owner", "trainer");
  return renderDaySheet({
    barnName: records.barn.name,
    date: TUESDAY,
    sections,
    eventLines: [],
    isBarnClosed: false,
    unsentIds: new Set(),
    ...overrides,
  });
}

test("lists each rider of a class beside their horse", () => {
  const records = buildRecords({
    profiles: [buildProfile({ id: "leo" })],
    groupClasses: [buildGroupClass({ id: "class" })],
    bookings: [
      buildBooking({ groupClassId: "class", clientProfileId: "leo", horseName: "Dot" }),
      buildBooking({ groupClassId: "class", horseName: "Clover" }),
    ],
  });

  expect(renderSheet(records)).toMatch(
    /10:00 – 11:00\sAM.*Pony club.*Emma Ward.*Clover.*Leo Grant.*Dot/,
  );
});

test("escapes every text that a user typed", () => {
  const markup = "<img src=x>";
  const records = buildRecords({
    barn: buildBarn({ name: markup }),
    profiles: [
      buildProfile({ id: "emma", displayName: markup }),
      buildProfile({ id: "sarah", role: "trainer", displayName: markup }),
    ],
    categories: [{ id: "jumping", barnId: "maple", name: markup }],
    venues: [buildVenue({ id: "arena", name: markup })],
    groupClasses: [buildGroupClass({ title: markup })],
    bookings: [buildBooking({ horseName: markup, offSiteText: markup })],
  });

  const html = renderSheet(records);

  expect(html).not.toContain("<img");
  expect(html).toContain("&lt;img src=x&gt;");
});

test("omits a booking's note from the sheet", () => {
  const records = buildRecords({ bookings: [buildBooking({ note: "Nervous after a fall" })] });

  expect(renderSheet(records)).not.toContain("Nervous");
});

test("says so when nothing is booked", () => {
  expect(renderSheet(buildRecords())).toContain("Nothing is booked for this day.");
});

test("prints an entry's problem under it", () => {
  const records = buildRecords({
    bookings: [buildBooking()],
    hoursExceptions: [buildDayAway(TUESDAY)],
  });

  expect(renderSheet(records)).toMatch(/Emma Ward.*Sarah Cole is away/);
});

test.each([
  ["class", ">Not sent yet<"],
  ["seat", ">Emma Ward: Not sent yet<"],
])("marks an unsent %s", (unsentId, expectedText) => {
  const records = buildRecords({
    groupClasses: [buildGroupClass({ id: "class" })],
    bookings: [buildBooking({ id: "seat", groupClassId: "class" })],
  });

  expect(renderSheet(records, { unsentIds: new Set([unsentId]) })).toContain(expectedText);
});

test("says that the barn is closed", () => {
  expect(renderSheet(buildRecords(), { isBarnClosed: true })).toContain("The barn is closed");
});

test("escapes an event's title", () => {
  const events = [buildEvent({ title: "<Farrier>" })];
  const records = buildRecords();

  const html = renderSheet(records, { eventLines: listEventLines({ records, events }) });

  expect(html).toContain("&lt;Farrier&gt;");
});

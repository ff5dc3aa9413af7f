import { parse } from "papaparse";

import { buildHistoryCsv } from "@/lib/bookings/csv";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildRecords } from "@/testing/builders";
import type { BookingRecord } from "@/types/api.generated";

function exportRow(fields: Partial<BookingRecord>) {
  const { content } = buildHistoryCsv(buildRecords(), [buildBooking(fields)]);
  return parse(content, { header: true }).data[0];
}

test("starts with the byte order mark that Excel needs for accents", () => {
  expect(buildHistoryCsv(buildRecords(), [buildBooking()]).content).toMatch(/^\uFEFFDate,/);
});

test.each<[Partial<BookingRecord>, Record<string, string>]>([
  [{ end: "10:45" }, { Type: "Lesson", Minutes: "45", Status: "Completed" }],
  [TRAINING_DAY_FIELDS, { Type: "Training day", Minutes: "", Horse: "Juniper" }],
  [
    { groupClassId: "class", groupClassTitle: "Pony club" },
    { Type: "Class spot", Class: "Pony club" },
  ],
  [{ attendance: "noShow" }, { Status: "No-show" }],
  [{ state: "cancelled", attendance: "noShow" }, { Status: "Cancelled" }],
  [{ state: "cancelled", isLateCancellation: true }, { Status: "Cancelled late" }],
  [{ cancelledAt: "2027-01-12T02:30:00Z" }, { "Cancelled at": "2027-01-11 21:30" }],
  [{ note: 'Zoë said "yes",\nthen no' }, { Note: 'Zoë said "yes",\nthen no' }],
  [{ trainerNote: "Bring gloves" }, { "Trainer’s note": "Bring gloves" }],
])("writes %j as %j", (fields, expectedCells) => {
  expect(exportRow(fields)).toMatchObject(expectedCells);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line"])("keeps %j as text", (note) => {
  expect(exportRow({ note })).toMatchObject({ Note: `'${note}` });
});

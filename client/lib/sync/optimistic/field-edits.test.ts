import {
  buildEditDrafts,
  type FieldValues,
  omitUnchangedFields,
} from "@/lib/sync/optimistic/field-edits";
import { buildBooking, buildHorse, buildWeekly } from "@/testing/builders";
import { FRIDAY, TUESDAY } from "@/testing/dates";

const HORSE = buildHorse({ id: "juniper", notes: "Shy", maxLessonsPerDay: 2 });
const TIME = { date: TUESDAY, start: "10:00", end: "11:00" };
const MOVE = {
  bookingId: "lesson",
  trainerProfileId: "sarah",
  venueId: "arena",
  offSiteText: null,
};
const HOURS = {
  trainerProfileId: "sarah",
  slotMinutes: 60,
  weekly: buildWeekly([1, 2, 6], "09:00", "17:00"),
};
const SHORT_MONDAY = buildWeekly([1], "09:00", "12:00");

test.each<[string, FieldValues | undefined, FieldValues, FieldValues | undefined]>([
  [
    "keeps the key and a changed field",
    HORSE,
    { ...HORSE, name: "June" },
    { id: "juniper", name: "June" },
  ],
  [
    "keeps a null that clears a field",
    HORSE,
    { ...HORSE, maxLessonsPerDay: null },
    { id: "juniper", maxLessonsPerDay: null },
  ],
  ["returns nothing for unchanged values", HORSE, HORSE, undefined],
  ["keeps every field of a new record", undefined, HORSE, HORSE],
  [
    "keeps the times with a changed date",
    buildBooking(),
    { ...MOVE, ...TIME, date: FRIDAY },
    { bookingId: "lesson", ...TIME, date: FRIDAY },
  ],
  [
    "keeps the off-site text with a changed venue",
    buildBooking(),
    { ...MOVE, ...TIME, venueId: "ring" },
    { bookingId: "lesson", venueId: "ring", offSiteText: null },
  ],
  [
    "keeps only the changed weekdays",
    HOURS,
    { ...HOURS, weekly: [...SHORT_MONDAY, ...buildWeekly([2], "09:00", "17:00")] },
    { trainerProfileId: "sarah", weekdays: [1, 6], weekly: SHORT_MONDAY },
  ],
  [
    "omits unchanged weekly hours",
    HOURS,
    { ...HOURS, slotMinutes: 45 },
    { trainerProfileId: "sarah", slotMinutes: 45 },
  ],
])("omitUnchangedFields %s", (_, record, edit, expectedEdit) => {
  expect(omitUnchangedFields(record, edit)).toStrictEqual(expectedEdit);
});

test("an edit's draft carries the revision at which its form opened", () => {
  const payload = { id: "juniper", name: "June" };

  const drafts = buildEditDrafts({ record: HORSE, revision: 7 }, { type: "saveHorse", payload });

  expect(drafts).toEqual([{ type: "saveHorse", payload, baseRevision: 7 }]);
});

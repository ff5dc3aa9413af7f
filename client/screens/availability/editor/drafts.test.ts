import { type EditorDraft, mergeDraft } from "@/screens/availability/editor/drafts";
import { buildClosedDate } from "@/testing/booking-builders";
import { buildRecords, buildWeekly } from "@/testing/builders";
import { FRIDAY, TUESDAY } from "@/testing/dates";

const records = buildRecords({ hoursExceptions: [{ ...buildClosedDate(FRIDAY), id: "stored" }] });
const BASE = { record: undefined, revision: 7 };

function buildHoursDraft(end: string): EditorDraft {
  const weekly = [1, 2, 3, 4, 5, 6].map((weekday) => ({ end, start: "09:00", weekday }));
  return {
    type: "saveTrainerHours",
    payload: { trainerProfileId: "sarah", weekly, slotMinutes: 60 },
  };
}

function buildDeletionDraft(hoursExceptionId: string): EditorDraft {
  return { type: "deleteHoursException", payload: { hoursExceptionId } };
}

function buildClosureDraft(id: string): EditorDraft {
  return {
    type: "saveHoursException",
    payload: { id, trainerProfileId: null, startDate: TUESDAY, endDate: TUESDAY, ranges: [] },
  };
}

test("a later draft replaces the earlier one for the same record", () => {
  const drafts = mergeDraft(records, [buildHoursDraft("12:00")], buildHoursDraft("13:00"), BASE);

  const weekdays = [1, 2, 3, 4, 5, 6];
  const weekly = buildWeekly(weekdays, "09:00", "13:00");
  const payload = { trainerProfileId: "sarah", weekdays, weekly };
  expect(drafts).toEqual([{ type: "saveTrainerHours", payload, baseRevision: 7 }]);
});

test("a sheet does not send back the dates that another phone changed while it was open", () => {
  const openedEntry = { ...buildClosedDate(TUESDAY), id: "stored" };
  const ranges = [{ start: "09:00", end: "12:00" }];
  const draft: EditorDraft = { type: "saveHoursException", payload: { ...openedEntry, ranges } };

  const [edit] = mergeDraft(records, [], draft, { ...BASE, record: openedEntry });

  expect(edit?.payload).toEqual({ id: "stored", ranges });
});

test("restoring the stored values leaves no draft, whatever the order of fields", () => {
  expect(mergeDraft(records, [buildHoursDraft("12:00")], buildHoursDraft("17:00"), BASE)).toEqual(
    [],
  );
});

test("deleting a record that was never saved leaves no draft", () => {
  expect(mergeDraft(records, [buildClosureDraft("new")], buildDeletionDraft("new"), BASE)).toEqual(
    [],
  );
});

test("deleting an edited record leaves only the deletion", () => {
  const drafts = mergeDraft(
    records,
    [buildClosureDraft("stored")],
    buildDeletionDraft("stored"),
    BASE,
  );

  expect(drafts).toEqual([buildDeletionDraft("stored")]);
});

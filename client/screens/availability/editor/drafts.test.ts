import { type EditorDraft, mergeDraft } from "@/screens/availability/editor/drafts";
import { buildClosedDate } from "@/testing/booking-builders";
import { buildRecords } from "@/testing/builders";
import { FRIDAY, TUESDAY } from "@/testing/dates";

const records = buildRecords({ hoursExceptions: [{ ...buildClosedDate(FRIDAY), id: "stored" }] });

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
  const drafts = mergeDraft(records, [buildHoursDraft("12:00")], buildHoursDraft("13:00"));

  expect(drafts).toEqual([buildHoursDraft("13:00")]);
});

test("restoring the stored values leaves no draft, whatever the order of fields", () => {
  expect(mergeDraft(records, [buildHoursDraft("12:00")], buildHoursDraft("17:00"))).toEqual([]);
});

test("deleting a record that was never saved leaves no draft", () => {
  expect(mergeDraft(records, [buildClosureDraft("new")], buildDeletionDraft("new"))).toEqual([]);
});

test("deleting an edited record leaves only the deletion", () => {
  const drafts = mergeDraft(records, [buildClosureDraft("stored")], buildDeletionDraft("stored"));

  expect(drafts).toEqual([buildDeletionDraft("stored")]);
});

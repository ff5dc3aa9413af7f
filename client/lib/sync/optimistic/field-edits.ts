// Reducing a payload to its record's key and the fields that the user changed. The units are those
// of `server/tackboard/transactions/field_units.py`.
import { isEqual } from "es-toolkit/predicate/isEqual";

import { listDayRanges } from "@/lib/availability/hours";
import { listWeekdays } from "@/lib/core/dates";
import type { SaveBarnHoursPayload, SupersededFields } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

// These fields make sense only together. Any other field is a unit of its own.
const FIELD_GROUPS = [
  ["date", "startDate", "endDate", "start", "end"],
  ["venueId", "offSiteText"],
  ["categoryIds", "newCategoryNames", "categoryNames"],
];

/** A record, or the payload that edits one. */
export type FieldValues = Record<string, unknown> & Pick<SaveBarnHoursPayload, "weekly">;

/** Fields that an edit replaces together; `weekday` narrows `weekly` to one day's ranges. */
export type FieldUnit = Pick<SupersededFields, "fields" | "weekday">;

/** What a form started from; `record` is undefined for a new one. */
export interface EditBase {
  record: FieldValues | undefined;
  revision: number;
}

/** Turns `draft`, which has all of a form's values, into the edit to queue: none if unchanged. */
export function buildEditDrafts<Draft extends MutationDraft>(
  base: EditBase,
  draft: Draft,
): Draft[] {
  const payload = omitUnchangedFields(base.record, draft.payload);
  return payload ? [{ ...draft, payload, baseRevision: base.revision }] : [];
}

/** Returns undefined if `edit` changes nothing, and all of it if there is no `record` yet. */
export function omitUnchangedFields<Edit extends FieldValues>(
  record: FieldValues | undefined,
  edit: Edit,
): Edit | undefined {
  if (!record) return edit;
  const units = listChangedUnits(record, edit);
  return units.length > 0 ? selectUnits(edit, units) : undefined;
}

function listChangedUnits(record: FieldValues, edit: FieldValues): FieldUnit[] {
  const keyFields = listKeyFields(edit);
  const editedFields = Object.keys(edit).filter((field) => !keyFields.includes(field));
  return editedFields.flatMap((field): FieldUnit[] => {
    if (field !== "weekly") {
      return isEqual(record[field], edit[field]) ? [] : [{ fields: [field], weekday: null }];
    }
    const [before, after] = [record.weekly ?? [], edit.weekly ?? []];
    return listWeekdays(0)
      .filter((weekday) => !isEqual(listDayRanges(before, weekday), listDayRanges(after, weekday)))
      .map((weekday) => ({ fields: [field], weekday }));
  });
}

/** Returns `edit` with only its key and `units`; the API requires no other field of an edit. */
export function selectUnits<Edit extends FieldValues>(edit: Edit, units: FieldUnit[]): Edit {
  const selectedFields = units
    .flatMap(({ fields }) => fields)
    .flatMap((field) => FIELD_GROUPS.find((group) => group.includes(field)) ?? field);
  const keptFields = [...listKeyFields(edit), ...selectedFields];
  const selection = { ...edit };
  for (const field of Object.keys(edit)) {
    if (!keptFields.includes(field)) delete selection[field];
  }
  const weekdays = units.flatMap(({ weekday }) => weekday ?? []);
  if (weekdays.length === 0) return selection;
  const weekly = edit.weekly?.filter(({ weekday }) => weekdays.includes(weekday));
  return { ...selection, weekdays, weekly };
}

/** A payload without the record's own id names its record by the ids that it refers to. */
function listKeyFields(edit: FieldValues): string[] {
  const idField = ["id", "bookingId"].find((field) => field in edit);
  return idField ? [idField] : Object.keys(edit).filter((field) => field.endsWith("Id"));
}

// Editing classes. The checks and their order follow `server/tackboard/group_classes/updates.py`.

import { buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { PLACEMENT_FIELDS, TIME_FIELDS } from "@/lib/bookings/placement";
import { planBookings, planEntries, type SkippedEntry } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import { countTakenSeats } from "@/lib/core/selectors";
import { extractClassDetails } from "@/lib/group-classes/creation";
import { listClassSeats, listManagedClasses } from "@/lib/group-classes/roster";
import { omitUnchangedFields } from "@/lib/sync/optimistic/field-edits";
import { planSeriesEdit, type SeriesEdit } from "@/lib/sync/series-edits";
import type { GroupClassEdit, GroupClassRecord, SeriesRecord } from "@/types/api.generated";
import type { GroupClassDetails } from "@/types/mutations";

export type ClassEdits = Partial<Omit<GroupClassDetails, "id">>;

interface ClassChange {
  original: GroupClassRecord;
  target: GroupClassDetails;
}

/** Edits `groupClass` alone, or `series` from that class on. */
export function planClassUpdate(
  context: BookingContext,
  groupClass: GroupClassRecord,
  edits: ClassEdits,
  series?: SeriesRecord,
): SeriesEdit<GroupClassDetails> {
  const target = extractClassDetails({ ...groupClass, ...edits });
  if (!series) {
    const edit = omitUnchangedFields<GroupClassEdit>(groupClass, target);
    return {
      targets: [target],
      drafts: edit ? [{ type: "updateGroupClasses", payload: { groupClasses: [edit] } }] : [],
      conflicts: listUpdateConflicts([{ original: groupClass, target }], context),
    };
  }
  const buildChange = (editedClass: GroupClassRecord): ClassChange => ({
    original: findById(context.records.groupClasses, editedClass.id) ?? editedClass,
    target: editedClass,
  });
  return planSeriesEdit(context, {
    series,
    occurrence: groupClass,
    values: target,
    listCandidates: (records) => listManagedClasses(records, context.viewer),
    listConflicts: (targets) => listUpdateConflicts(targets.map(buildChange), context),
  });
}

function changesAnyField(
  { original, target }: ClassChange,
  fields: readonly (keyof GroupClassDetails)[],
): boolean {
  return fields.some((field) => original[field] !== target[field]);
}

function listUpdateConflicts(changes: ClassChange[], context: BookingContext): SkippedEntry[] {
  const { records } = context;
  const movedOrGrownClasses = changes
    .filter(
      (change) =>
        changesAnyField(change, PLACEMENT_FIELDS) ||
        change.target.capacity > change.original.capacity,
    )
    .map(({ target }) => target);
  const classPlan = planEntries(movedOrGrownClasses, buildGroupClassEntry, context);
  if (classPlan.skipped.length > 0) return classPlan.skipped;

  const capacityConflicts = changes
    .filter(({ target }) => countTakenSeats(records, target.id) > target.capacity)
    .map(({ target }): SkippedEntry => ({ ...buildGroupClassEntry(target), code: "class_full" }));
  if (capacityConflicts.length > 0) return capacityConflicts;

  const rescheduledSeats = changes
    .filter((change) => changesAnyField(change, TIME_FIELDS))
    .flatMap(({ target: { id, date, start, end } }) =>
      listClassSeats(records, id).map((seat) => ({
        ...seat,
        date,
        start,
        end,
        // The server moves a seat without a horse that has left.
        horseId: findById(context.schedule.horses, seat.horseId)?.id,
      })),
    );
  return planBookings(rescheduledSeats, classPlan.context).skipped;
}

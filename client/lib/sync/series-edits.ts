// Turning a form's values for one occurrence into an edit of its series, with a preview.
import type { BookingContext } from "@/lib/bookings/forms/form";
import {
  listOccurrencesInScope,
  type Occurrence,
  type SkippedEntry,
} from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { applyMutations } from "@/lib/sync/optimistic/apply-mutations";
import { omitUnchangedFields } from "@/lib/sync/optimistic/field-edits";
import type { SeriesRecord, UpdateSeriesPayload } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

interface SeriesEditRequest<T extends Occurrence> {
  series: SeriesRecord;
  occurrence: T;
  /** The later occurrences take only those that differ from `occurrence`. */
  values: Omit<UpdateSeriesPayload, "id" | "occurrenceId">;
  listCandidates: (records: BarnRecords) => T[];
  listConflicts: (targets: T[]) => SkippedEntry[];
}

export interface SeriesEdit<T> {
  /** Empty if the form changes nothing. */
  drafts: MutationDraft[];
  /** Every occurrence that the edit applies to, as edited. */
  targets: T[];
  /** The server refuses the whole edit if there is one. */
  conflicts: SkippedEntry[];
  /** Absent for an edit of one occurrence. */
  preview?: { series: SeriesRecord; excludedEntries: SkippedEntry[] };
}

/** A later occurrence that would break a rule is excluded, so that it does not block the others. */
export function planSeriesEdit<T extends Occurrence>(
  context: BookingContext,
  request: SeriesEditRequest<T>,
  excludedEntries: SkippedEntry[] = [],
): SeriesEdit<T> {
  const { records, viewer } = context;
  const { series, occurrence, listCandidates, listConflicts } = request;
  const excludedIds = [...new Set(excludedEntries.map(getOccurrenceId))];
  const drafts = buildDrafts(request, excludedIds);
  const mutations = drafts.map((draft) => ({ ...draft, id: "draft", updatedAt: "" }));
  const editedRecords = applyMutations(records, mutations, viewer.id);
  const editedCandidates = listCandidates(editedRecords);
  const targets = listOccurrencesInScope(listCandidates(records), occurrence, "following")
    .filter(({ id }) => !excludedIds.includes(id))
    .map((original) => findById(editedCandidates, original.id) ?? original);

  const conflicts = drafts.length > 0 ? listConflicts(targets) : [];
  if (conflicts.length > 0 && !conflicts.map(getOccurrenceId).includes(occurrence.id))
    return planSeriesEdit(context, request, [...excludedEntries, ...conflicts]);
  const editedSeries = findById(editedRecords.series, series.id) ?? series;
  return { drafts, targets, conflicts, preview: { series: editedSeries, excludedEntries } };
}

/** A seat's conflict is that of its class. */
function getOccurrenceId({ id, groupClassId }: SkippedEntry): string {
  return groupClassId ?? id;
}

function buildDrafts<T extends Occurrence>(
  { series, occurrence, values: { date, ...values } }: SeriesEditRequest<T>,
  excludedIds: string[],
): MutationDraft[] {
  // The date is a unit of its own here, so that a new time keeps a date that was moved.
  const changes = {
    ...omitUnchangedFields(occurrence, { ...values, id: series.id }),
    ...(date !== occurrence.date && { date }),
  };
  if (Object.keys(changes).length === 0) return [];
  const payload = {
    ...changes,
    ...(excludedIds.length > 0 && { excludedIds }),
    id: series.id,
    occurrenceId: occurrence.id,
  };
  return [{ type: "updateSeries", payload }];
}

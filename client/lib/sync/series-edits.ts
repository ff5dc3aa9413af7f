// Turning a form's values for one occurrence into an edit of its series, with a preview.
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { Occurrence } from "@/lib/bookings/series";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { applyMutations } from "@/lib/sync/apply-mutations";
import { omitUnchangedFields } from "@/lib/sync/field-edits";
import type { SeriesRecord, UpdateSeriesPayload } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

export interface SeriesEdit {
  /** Empty if the form changes nothing. */
  drafts: MutationDraft[];
  editedSeries: SeriesRecord;
  editedRecords: BarnRecords;
}

/** The later occurrences take only those of `values` that differ from `occurrence`. */
export function planSeriesEdit(
  { records, viewer }: BookingContext,
  series: SeriesRecord,
  occurrence: Occurrence,
  { date, ...values }: Omit<UpdateSeriesPayload, "id" | "occurrenceId">,
): SeriesEdit {
  // The date is a unit of its own here, so that a new time keeps a date that was moved.
  const changes = {
    ...omitUnchangedFields(occurrence, { ...values, id: series.id }),
    ...(date !== occurrence.date && { date }),
  };
  if (Object.keys(changes).length === 0)
    return { drafts: [], editedSeries: series, editedRecords: records };

  const payload = { ...changes, id: series.id, occurrenceId: occurrence.id };
  const draft: MutationDraft = { type: "updateSeries", payload };
  const editedRecords = applyMutations(
    records,
    [{ ...draft, id: "draft", updatedAt: "" }],
    viewer.id,
  );
  const editedSeries = findById(editedRecords.series, series.id) ?? series;
  return { drafts: [draft], editedSeries, editedRecords };
}

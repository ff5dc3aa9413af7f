// The local effect of mutations on series, as in `server/tackboard/bookings/series_records.py`.
import type { Occurrence } from "@/lib/bookings/series/series";
import {
  getLatestDate,
  getPatternDate,
  listDatesAfter,
} from "@/lib/bookings/series/series-pattern";
import { findById, groupByKey } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { canSeeBooking } from "@/lib/permissions";
import {
  type MutationContext,
  removeRecord,
  updateRecords,
} from "@/lib/sync/optimistic/list-edits";
import type { NewBooking, SeriesRecord } from "@/types/api.generated";

const EMPTY_TEMPLATE = {
  categoryId: null,
  venueId: null,
  offSiteText: null,
  start: null,
  end: null,
  title: null,
  capacity: null,
  audience: null,
  minLevelId: null,
  clientProfileId: null,
  horseId: null,
  horseName: null,
  note: "",
  classSeriesId: null,
};

type Template = Pick<SeriesRecord, "kind" | "trainerProfileId"> & Partial<SeriesRecord>;

function extractTemplate(records: BarnRecords, occurrence: Occurrence): Template {
  const { trainerProfileId, categoryId, venueId, offSiteText, start, end } = occurrence;
  const slot = { trainerProfileId, categoryId, venueId, offSiteText, start, end };
  if ("title" in occurrence) {
    const { title, capacity, audience, minLevelId } = occurrence;
    return { ...slot, kind: "class", title, capacity, audience, minLevelId };
  }

  const { kind, clientProfileId, horseId, horseName, note, groupClassId } = occurrence;
  const rider = { clientProfileId, horseId, horseName, note };
  if (groupClassId === null) return { ...slot, ...rider, kind };
  const classSeriesId = findById(records.groupClasses, groupClassId)?.seriesId ?? null;
  // The first class may have a substitute.
  const regularTrainerId = findById(records.series, classSeriesId)?.trainerProfileId;
  return {
    ...rider,
    kind: "seat",
    classSeriesId,
    trainerProfileId: regularTrainerId ?? trainerProfileId,
  };
}

/** Creates the series of each new `seriesId` in `newOccurrences`, and extends a stored one. */
export function storeSeries(
  { records, metadata }: MutationContext,
  newOccurrences: Occurrence[],
  requests: Pick<NewBooking, "seriesId" | "isOpenEnded">[],
): SeriesRecord[] {
  let result = records.series;
  for (const [id, occurrences] of groupByKey(newOccurrences, ({ seriesId }) => seriesId ?? "")) {
    const [first] = occurrences;
    if (!first?.seriesId) continue;
    const dates = occurrences.map(getPatternDate);
    const lastDate = getLatestDate(dates);
    const template = extractTemplate(records, first);
    const series: SeriesRecord = findById(result, id) ?? {
      ...metadata,
      ...EMPTY_TEMPLATE,
      ...template,
      id,
      state: "fixedTerm",
      repeatWeeks: first.repeatWeeks ?? 1,
      nextDates: template.kind === "seat" ? [lastDate] : dates,
    };
    const isOpenEnded = requests.some((request) => request.seriesId === id && request.isOpenEnded);
    const { venueId, offSiteText } = findById(records.venues, series.venueId)?.isDeleted
      ? first
      : series;
    result = [
      ...removeRecord(result, id),
      {
        ...series,
        state: isOpenEnded || series.state === "openEnded" ? "openEnded" : "fixedTerm",
        nextDates: listDatesAfter(series, lastDate),
        venueId,
        offSiteText,
      },
    ];
  }
  return result;
}

/** Ends the series of `occurrenceIds`, with those of a class's regular riders. */
export function endSeries(
  records: BarnRecords,
  actor: Profile,
  occurrenceIds: Set<string | null>,
): SeriesRecord[] {
  const endedIds = new Set<string | null>();
  for (const { id, seriesId } of [...records.bookings, ...records.groupClasses]) {
    const series = occurrenceIds.has(id) && findById(records.series, seriesId);
    if (series && canSeeBooking(actor, series)) endedIds.add(series.id);
  }
  return updateRecords(
    records.series,
    ({ id, classSeriesId }) =>
      (endedIds.has(id) || endedIds.has(classSeriesId)) && { state: "ended" },
  );
}

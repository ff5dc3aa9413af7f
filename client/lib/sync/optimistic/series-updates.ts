// "This and following", as in `server/tackboard/series/updates.py`.
import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { listOccurrencesInScope, type Occurrence } from "@/lib/bookings/series/series";
import { getPatternDate, shiftPatternDate } from "@/lib/bookings/series/series-pattern";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { listManagedClasses } from "@/lib/group-classes/roster";
import { planHorseAssignment } from "@/lib/horses/assignment";
import { editBookings } from "@/lib/sync/optimistic/booking-changes";
import { updateGroupClasses } from "@/lib/sync/optimistic/class-changes";
import { type MutationContext, updateRecords } from "@/lib/sync/optimistic/list-edits";
import type { BookingRecord, UpdateSeriesPayload } from "@/types/api.generated";

export function updateSeries(
  context: MutationContext,
  { id, occurrenceId, excludedIds = [], date, horseId, ...fields }: UpdateSeriesPayload,
): Partial<BarnRecords> {
  const { records, profileId } = context;
  const series = findById(records.series, id);
  const actor = findById(records.profiles, profileId);
  const groupClasses = actor ? listManagedClasses(records, actor) : records.groupClasses;
  const candidates = series?.kind === "class" ? groupClasses : records.bookings;
  const occurrence = findById<Occurrence>(candidates, occurrenceId);
  if (!series || !occurrence) return {};

  const getNewPatternDate = (patternDate: string): string =>
    date ? shiftPatternDate(series, patternDate, getPatternDate(occurrence), date) : patternDate;
  const edits = listOccurrencesInScope<Occurrence>(candidates, occurrence, "following")
    .filter((other) => !excludedIds.includes(other.id))
    .map((other) => {
      const newDate = getNewPatternDate(getPatternDate(other));
      return { ...fields, ...(date && { date: newDate, originalDate: newDate }), id: other.id };
    });
  const horse =
    horseId === undefined
      ? undefined
      : { horseId, horseName: findById(records.horses, horseId)?.name ?? null };

  const editedSeries = updateRecords(records.series, (other) => {
    const nextDates = [...new Set(other.nextDates.map(getNewPatternDate))].sort();
    if (other.id === id) return { ...fields, ...horse, nextDates };
    if (other.classSeriesId !== id || other.state === "ended") return undefined;
    const hasEndedEarlier = other.nextDates.some((next) => next < getPatternDate(occurrence));
    const { trainerProfileId = other.trainerProfileId } = fields;
    return { trainerProfileId, ...(!hasEndedEarlier && { nextDates }) };
  });
  if (series.kind === "class")
    return { ...updateGroupClasses(context, edits), series: editedSeries };

  const bookings = records.bookings.filter((booking) => findById(edits, booking.id));
  const horsePlan = horse && planHorseAssignment(bookings, horse.horseId, buildSchedule(records));
  function findChanges(booking: BookingRecord): Partial<BookingRecord> | undefined {
    const edit = findById(edits, booking.id);
    const { note = booking.note } = fields;
    return (
      edit && {
        ...edit,
        ...(horsePlan && findById(horsePlan.accepted, booking.id) && horse),
        ...(note !== booking.note && { noteAuthorId: note ? profileId : null }),
      }
    );
  }
  return { ...editBookings(records, findChanges), series: editedSeries };
}

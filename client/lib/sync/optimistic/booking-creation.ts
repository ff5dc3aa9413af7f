// The local effect of `createBookings`.
import { getPatternDate } from "@/lib/bookings/series/series-pattern";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { addMissingRecords, type MutationContext } from "@/lib/sync/optimistic/list-edits";
import { storeSeries } from "@/lib/sync/optimistic/series-changes";
import type { BookingRecord, NewBooking } from "@/types/api.generated";
import type { GroupClassDetails } from "@/types/mutations";

export function extractSeatFields(groupClass: GroupClassDetails): Partial<BookingRecord> {
  const { title, trainerProfileId, categoryId, venueId, offSiteText, date, start, end } =
    groupClass;
  return {
    groupClassTitle: title,
    trainerProfileId,
    categoryId,
    venueId,
    offSiteText,
    date,
    start,
    end,
  };
}

function buildBookingRecord(
  { records, metadata, profileId }: MutationContext,
  { isOpenEnded, ...booking }: NewBooking,
): BookingRecord {
  const series = findById(records.series, booking.seriesId);
  const groupClass = findById(records.groupClasses, booking.groupClassId);
  const horse = findById(records.horses, booking.horseId);
  return {
    ...metadata,
    state: "booked",
    createdBy: profileId,
    createdAt: metadata.updatedAt,
    // A client's phone lacks the lesson horse that their series passes on.
    horseName: horse?.name ?? (booking.horseId && series?.horseName) ?? null,
    start: null,
    end: null,
    categoryId: null,
    venueId: null,
    offSiteText: null,
    horseId: null,
    groupClassId: null,
    groupClassTitle: null,
    note: "",
    seriesId: null,
    repeatWeeks: null,
    attendance: null,
    trainingOutcome: null,
    cancelledAt: null,
    cancelledBy: null,
    cancellationReason: null,
    isLateCancellation: false,
    cancellationCause: null,
    horseProblemCode: null,
    keptProblemCodes: [],
    conflictCode: null,
    isWaived: false,
    replacesBookingId: null,
    ...booking,
    originalDate: booking.seriesId ? getPatternDate(groupClass ?? booking) : null,
    noteAuthorId: booking.note ? profileId : null,
    trainerNote: "",
    trainerNoteAuthorId: null,
    ...(booking.kind === "training" && horse && { clientProfileId: horse.ownerProfileId }),
    ...(groupClass && extractSeatFields(groupClass)),
  };
}

export function createBookings(
  context: MutationContext,
  newBookings: NewBooking[],
): Partial<BarnRecords> {
  const bookings = newBookings.map((booking) => buildBookingRecord(context, booking));
  return {
    bookings: addMissingRecords(context.records.bookings, bookings),
    series: storeSeries(context, bookings, newBookings),
  };
}

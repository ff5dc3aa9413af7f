// The local effect of the mutations that create, move or cancel bookings and classes.
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { addMissingRecords, type RecordMetadata, updateRecords } from "@/lib/sync/list-edits";
import type {
  BookingMove,
  BookingRecord,
  CancelBookingsPayload,
  CreateGroupClassesPayload,
  GroupClassDetails,
  GroupClassRecord,
  NewBooking,
} from "@/types/api.generated";

export interface MutationContext {
  records: BarnRecords;
  metadata: RecordMetadata;
  profileId: string;
}

export function findHorseName(
  records: BarnRecords,
  horseId: string | null | undefined,
): string | null {
  return findById(records.horses, horseId)?.name ?? null;
}

function extractSeatFields(groupClass: GroupClassDetails): Partial<BookingRecord> {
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
  booking: NewBooking,
): BookingRecord {
  const groupClass = findById(records.groupClasses, booking.groupClassId);
  return {
    ...metadata,
    state: "booked",
    createdBy: profileId,
    horseName: findHorseName(records, booking.horseId),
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
    cancelledAt: null,
    cancelledBy: null,
    cancellationReason: null,
    isLateCancellation: false,
    conflictCode: null,
    ...booking,
    ...(groupClass && extractSeatFields(groupClass)),
  };
}

export function createBookings(
  context: MutationContext,
  newBookings: NewBooking[],
): Partial<BarnRecords> {
  const bookings = newBookings.map((booking) => buildBookingRecord(context, booking));
  return { bookings: addMissingRecords(context.records.bookings, bookings) };
}

export function moveBookings(
  { records }: MutationContext,
  moves: BookingMove[],
): Partial<BarnRecords> {
  const changesById = new Map(moves.map(({ bookingId, ...changes }) => [bookingId, changes]));
  return { bookings: updateRecords(records.bookings, ({ id }) => changesById.get(id)) };
}

export function cancelBookings(
  { records, metadata, profileId }: MutationContext,
  { bookingIds, groupClassIds = [], reason = null }: CancelBookingsPayload,
): Partial<BarnRecords> {
  const ids = new Set<string | null>([...bookingIds, ...groupClassIds]);
  const changes = { state: "cancelled", cancellationReason: reason } as const;
  return {
    groupClasses: updateRecords(
      records.groupClasses,
      ({ id, state }) => state === "booked" && ids.has(id) && changes,
    ),
    bookings: updateRecords(
      records.bookings,
      ({ id, state, groupClassId }) =>
        state === "booked" &&
        (ids.has(id) || ids.has(groupClassId)) && {
          ...changes,
          cancelledAt: metadata.updatedAt,
          cancelledBy: profileId,
        },
    ),
  };
}

export function createGroupClasses(
  context: MutationContext,
  payload: CreateGroupClassesPayload,
): Partial<BarnRecords> {
  const { records, metadata } = context;
  const newClasses = payload.groupClasses.map((groupClass): GroupClassRecord => ({
    ...metadata,
    state: "booked",
    seriesId: null,
    repeatWeeks: null,
    cancellationReason: null,
    conflictCode: null,
    ...groupClass,
  }));
  const groupClasses = addMissingRecords(records.groupClasses, newClasses);
  const seatContext = { ...context, records: { ...records, groupClasses } };
  return { groupClasses, ...createBookings(seatContext, payload.seats ?? []) };
}

export function updateGroupClasses(
  { records }: MutationContext,
  details: GroupClassDetails[],
): Partial<BarnRecords> {
  return {
    groupClasses: updateRecords(records.groupClasses, ({ id }) => findById(details, id)),
    bookings: updateRecords(records.bookings, ({ state, groupClassId }) => {
      const groupClass = findById(details, groupClassId);
      return state === "booked" && groupClass && extractSeatFields(groupClass);
    }),
  };
}

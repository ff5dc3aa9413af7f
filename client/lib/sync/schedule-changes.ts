// The local effect of the mutations that change bookings and classes.
import { listInvalidIds } from "@/lib/bookings/stored-conflicts";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { addMissingRecords, type MutationContext, updateRecords } from "@/lib/sync/list-edits";
import type {
  AssignBookingHorsePayload,
  BookingMove,
  GroupClassEdit,
  SetAttendancePayload,
  UpdateBookingNotePayload,
  BookingRecord,
  CancelBookingsPayload,
  CreateGroupClassesPayload,
  GroupClassRecord,
  NewBooking,
} from "@/types/api.generated";
import type { GroupClassDetails } from "@/types/mutations";

export const TIME_FIELDS = ["date", "start", "end"] as const;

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
  const horse = findById(records.horses, booking.horseId);
  return {
    ...metadata,
    state: "booked",
    createdBy: profileId,
    createdAt: metadata.updatedAt,
    horseName: horse?.name ?? null,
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
    replacesBookingId: null,
    ...booking,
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
  return { bookings: addMissingRecords(context.records.bookings, bookings) };
}

/** Edits bookings that are not cancelled. Attendance describes one time, so a new time clears it. */
function editBookings(
  { bookings }: BarnRecords,
  findChanges: (booking: BookingRecord) => Partial<BookingRecord> | false | undefined,
): Partial<BarnRecords> {
  return {
    bookings: updateRecords(bookings, (booking) => {
      const changes = booking.state === "booked" && findChanges(booking);
      if (!changes) return undefined;
      const edited = { ...booking, ...changes };
      const isRescheduled = TIME_FIELDS.some((field) => edited[field] !== booking[field]);
      return isRescheduled ? { ...changes, attendance: null } : changes;
    }),
  };
}

export function moveBookings(
  { records }: MutationContext,
  moves: BookingMove[],
): Partial<BarnRecords> {
  const changesById = new Map(moves.map(({ bookingId, ...changes }) => [bookingId, changes]));
  return editBookings(records, ({ id }) => changesById.get(id));
}

export function setAttendance(
  { records }: MutationContext,
  { bookingId, attendance }: SetAttendancePayload,
): Partial<BarnRecords> {
  return editBookings(records, ({ id }) => id === bookingId && { attendance });
}

export function assignBookingHorse(
  { records }: MutationContext,
  { bookingIds, horseId }: AssignBookingHorsePayload,
): Partial<BarnRecords> {
  const horseName = findById(records.horses, horseId)?.name ?? null;
  return editBookings(records, ({ id }) => bookingIds.includes(id) && { horseId, horseName });
}

export function updateBookingNote(
  { records, profileId }: MutationContext,
  payload: UpdateBookingNotePayload,
): Partial<BarnRecords> {
  const getAuthorId = (text: string): string | null => (text ? profileId : null);
  return {
    bookings: updateRecords(records.bookings, (booking) => {
      if (booking.id !== payload.bookingId) return undefined;
      const { note = booking.note, trainerNote = booking.trainerNote } = payload;
      return {
        ...(note !== booking.note && { note, noteAuthorId: getAuthorId(note) }),
        ...(trainerNote !== booking.trainerNote && {
          trainerNote,
          trainerNoteAuthorId: getAuthorId(trainerNote),
        }),
      };
    }),
  };
}

export function cancelBookings(
  { records, metadata, profileId }: MutationContext,
  { bookingIds, groupClassIds = [], reason, onlyIfInvalid }: CancelBookingsPayload,
): Partial<BarnRecords> {
  const namedIds = [...bookingIds, ...groupClassIds];
  const ids = new Set<string | null>(onlyIfInvalid ? listInvalidIds(records, namedIds) : namedIds);
  const changes = { state: "cancelled", cancellationReason: reason || null } as const;
  return {
    waitlistEntries: records.waitlistEntries.filter(({ groupClassId }) => !ids.has(groupClassId)),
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
    createdAt: metadata.updatedAt,
    ...groupClass,
  }));
  const groupClasses = addMissingRecords(records.groupClasses, newClasses);
  const seatContext = { ...context, records: { ...records, groupClasses } };
  return { groupClasses, ...createBookings(seatContext, payload.seats ?? []) };
}

export function updateGroupClasses(
  { records }: MutationContext,
  edits: GroupClassEdit[],
): Partial<BarnRecords> {
  const groupClasses = updateRecords(
    records.groupClasses,
    ({ id, state }) => state === "booked" && findById(edits, id),
  );
  const editedClasses = groupClasses.filter(({ id }) => findById(edits, id));
  const seatChanges = editBookings(records, ({ groupClassId }) => {
    const groupClass = findById(editedClasses, groupClassId);
    return groupClass && extractSeatFields(groupClass);
  });
  return { groupClasses, ...seatChanges };
}

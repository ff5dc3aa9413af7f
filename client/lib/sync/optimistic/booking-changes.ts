// The local effect of the mutations that edit bookings.
import { isHorseCode } from "@/lib/booking-rules/rules";
import { TIME_FIELDS } from "@/lib/bookings/placement";
import type { Occurrence } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { type MutationContext, updateRecords } from "@/lib/sync/optimistic/list-edits";
import type {
  AssignBookingHorsePayload,
  BookingMove,
  BookingRecord,
  KeepScheduleProblemsPayload,
  SetAttendancePayload,
  SetTrainingOutcomePayload,
  UpdateBookingNotePayload,
} from "@/types/api.generated";

/** Edits bookings that are not cancelled. A new time clears the attendance and the outcome. */
export function editBookings(
  { bookings }: BarnRecords,
  findChanges: (booking: BookingRecord) => Partial<BookingRecord> | false | undefined,
): Partial<BarnRecords> {
  return {
    bookings: updateRecords(bookings, (booking) => {
      const changes = booking.state === "booked" && findChanges(booking);
      if (!changes) return undefined;
      const edited = { ...booking, ...changes };
      const isRescheduled = TIME_FIELDS.some((field) => edited[field] !== booking[field]);
      return isRescheduled
        ? { ...changes, ...clearProblems(booking), attendance: null, trainingOutcome: null }
        : changes;
    }),
  };
}

/** A moved booking passes the rules, if necessary without a horse that has left. */
export function clearProblems({ horseProblemCode }: BookingRecord): Partial<BookingRecord> {
  return {
    keptProblemCodes: [],
    horseProblemCode: null,
    ...(horseProblemCode === "horse_departed" && { horseId: null, horseName: null }),
  };
}

export function moveBookings(
  { records }: MutationContext,
  moves: BookingMove[],
): Partial<BarnRecords> {
  const changesById = new Map(moves.map(({ bookingId, ...changes }) => [bookingId, changes]));
  return editBookings(records, (booking) => {
    const changes = changesById.get(booking.id);
    return changes && { ...changes, ...clearProblems(booking), attendance: null };
  });
}

export function setAttendance(
  { records }: MutationContext,
  { bookingId, attendance }: SetAttendancePayload,
): Partial<BarnRecords> {
  return editBookings(records, ({ id }) => id === bookingId && { attendance });
}

export function setTrainingOutcome(
  { records }: MutationContext,
  { bookingId, trainingOutcome }: SetTrainingOutcomePayload,
): Partial<BarnRecords> {
  return editBookings(records, ({ id }) => id === bookingId && { trainingOutcome });
}

export function assignBookingHorse(
  { records }: MutationContext,
  { bookingIds, horseId }: AssignBookingHorsePayload,
): Partial<BarnRecords> {
  const horseName = findById(records.horses, horseId)?.name ?? null;
  return editBookings(
    records,
    (booking) =>
      bookingIds.includes(booking.id) &&
      booking.horseId !== horseId && {
        horseId,
        horseName,
        horseProblemCode: null,
        keptProblemCodes: booking.keptProblemCodes.filter((code) => !isHorseCode(code)),
      },
  );
}

export function keepScheduleProblems(
  { records }: MutationContext,
  { code, bookingIds, groupClassIds = [] }: KeepScheduleProblemsPayload,
): Partial<BarnRecords> {
  const ids = new Set([...bookingIds, ...groupClassIds]);
  const addCode = ({
    id,
    keptProblemCodes,
  }: Occurrence): Pick<Occurrence, "keptProblemCodes"> | false =>
    ids.has(id) && { keptProblemCodes: [...new Set([...keptProblemCodes, code])].sort() };
  return {
    bookings: updateRecords(records.bookings, addCode),
    groupClasses: updateRecords(records.groupClasses, addCode),
  };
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

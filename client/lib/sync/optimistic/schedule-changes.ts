// The local effect of the mutations that change bookings and classes.
import { isHorseCode } from "@/lib/booking-rules/rules";
import type { Occurrence } from "@/lib/bookings/series/series";
import { getPatternDate } from "@/lib/bookings/series/series-pattern";
import { listInvalidIds } from "@/lib/bookings/stored-conflicts";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { isStaffForBooking } from "@/lib/permissions";
import {
  addMissingRecords,
  type MutationContext,
  updateRecords,
} from "@/lib/sync/optimistic/list-edits";
import { endSeries, storeSeries } from "@/lib/sync/optimistic/series-changes";
import type {
  KeepScheduleProblemsPayload,
  AssignBookingHorsePayload,
  BookingMove,
  GroupClassEdit,
  SetAttendancePayload,
  SetTrainingOutcomePayload,
  UpdateBookingNotePayload,
  BookingRecord,
  CancelBookingsPayload,
  CreateGroupClassesPayload,
  GroupClassRecord,
  NewBooking,
} from "@/types/api.generated";
import type { GroupClassDetails } from "@/types/mutations";

export const TIME_FIELDS = ["date", "start", "end"] as const;
export const PLACEMENT_FIELDS = [
  ...TIME_FIELDS,
  "trainerProfileId",
  "venueId",
  "offSiteText",
] as const;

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

export function cancelBookings(
  { records, metadata, profileId }: MutationContext,
  {
    bookingIds,
    groupClassIds = [],
    reason,
    onlyIfInvalid,
    cause,
    isLate = false,
  }: CancelBookingsPayload,
): Partial<BarnRecords> {
  const namedIds = [...bookingIds, ...groupClassIds];
  const ids = new Set<string | null>(onlyIfInvalid ? listInvalidIds(records, namedIds) : namedIds);
  const changes = { state: "cancelled", cancellationReason: reason || null } as const;
  const actor = findById(records.profiles, profileId);

  /** A client's late mark depends on when the mutation arrives, so only the server sets it. */
  function resolveCause(booking: BookingRecord): Partial<BookingRecord> {
    if (cause === "seriesEnd") return { cancellationCause: cause };
    if (!actor || !isStaffForBooking(actor, booking)) return { cancellationCause: "rider" };
    if (cause !== "rider" || !ids.has(booking.id)) return { cancellationCause: "barn" };
    return { cancellationCause: cause, isLateCancellation: isLate };
  }

  return {
    series: cause === "seriesEnd" && actor ? endSeries(records, actor, ids) : records.series,
    waitlistEntries: records.waitlistEntries.filter(({ groupClassId }) => !ids.has(groupClassId)),
    groupClasses: updateRecords(
      records.groupClasses,
      ({ id, state }) => state === "booked" && ids.has(id) && changes,
    ),
    bookings: updateRecords(
      records.bookings,
      (booking) =>
        booking.state === "booked" &&
        (ids.has(booking.id) || ids.has(booking.groupClassId)) && {
          ...changes,
          ...resolveCause(booking),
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
  const newClasses = payload.groupClasses.map(
    ({ isOpenEnded, ...groupClass }): GroupClassRecord => ({
      ...metadata,
      state: "booked",
      seriesId: null,
      repeatWeeks: null,
      cancellationReason: null,
      conflictCode: null,
      keptProblemCodes: [],
      audience: "trainerClients",
      minLevelId: null,
      createdAt: metadata.updatedAt,
      ...groupClass,
      originalDate: groupClass.seriesId ? getPatternDate(groupClass) : null,
    }),
  );
  const groupClasses = addMissingRecords(records.groupClasses, newClasses);
  const series = storeSeries(context, newClasses, payload.groupClasses);
  const seatContext = { ...context, records: { ...records, groupClasses, series } };
  return { groupClasses, ...createBookings(seatContext, payload.seats ?? []) };
}

export function updateGroupClasses(
  { records }: MutationContext,
  edits: GroupClassEdit[],
): Partial<BarnRecords> {
  const groupClasses = updateRecords(records.groupClasses, (groupClass) => {
    const edit = groupClass.state === "booked" && findById(edits, groupClass.id);
    if (!edit) return undefined;
    const isMoved = PLACEMENT_FIELDS.some(
      (field) => field in edit && edit[field] !== groupClass[field],
    );
    return isMoved ? { ...edit, keptProblemCodes: [] } : edit;
  });
  const editedClasses = groupClasses.filter(({ id }) => findById(edits, id));
  const seatChanges = editBookings(records, ({ groupClassId, seriesId }) => {
    const groupClass = findById(editedClasses, groupClassId);
    if (!groupClass) return undefined;
    const { originalDate } = groupClass;
    return { ...extractSeatFields(groupClass), ...(seriesId && originalDate && { originalDate }) };
  });
  return { groupClasses, ...seatChanges };
}

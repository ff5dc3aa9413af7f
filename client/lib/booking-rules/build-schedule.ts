import { RULE_COLLECTIONS, type Schedule, type ScheduleEntry } from "@/lib/booking-rules/schedule";
import { groupByKey } from "@/lib/core/collections";
import { WHOLE_DAY } from "@/lib/core/intervals";
import type { BarnRecords } from "@/lib/core/records";
import { isClosedProfile, listBookableTrainers, listVenues } from "@/lib/core/selectors";
import type { BookingRecord, NewBooking, NewGroupClass } from "@/types/api.generated";

/** The fields that a new booking, a stored one and a busy record have in common. */
type BookingFields = Pick<NewBooking, "id" | "kind" | "date" | "trainerProfileId"> &
  Partial<NewBooking & Pick<BookingRecord, "createdBy">>;

export function buildBookingEntry(booking: BookingFields): ScheduleEntry {
  const { seriesId, clientProfileId, createdBy = clientProfileId } = booking;
  return {
    id: booking.id,
    kind: booking.groupClassId ? "seat" : booking.kind,
    date: booking.date,
    start: booking.start ?? WHOLE_DAY.start,
    end: booking.end ?? WHOLE_DAY.end,
    trainerProfileId: booking.trainerProfileId,
    clientProfileId: clientProfileId ?? null,
    horseId: booking.horseId ?? null,
    venueId: booking.venueId ?? null,
    groupClassId: booking.groupClassId ?? null,
    riderCount: 1,
    isInStaffSeries: Boolean(seriesId) && createdBy !== clientProfileId,
  };
}

export function buildGroupClassEntry(groupClass: NewGroupClass): ScheduleEntry {
  return {
    id: groupClass.id,
    kind: "class",
    date: groupClass.date,
    start: groupClass.start,
    end: groupClass.end,
    trainerProfileId: groupClass.trainerProfileId,
    clientProfileId: null,
    horseId: null,
    venueId: groupClass.venueId,
    groupClassId: null,
    riderCount: groupClass.capacity,
    audience: groupClass.audience,
    minLevelId: groupClass.minLevelId,
  };
}

/** Lists all that `buildSchedule` reads, apart from the bookings and classes. */
export function listRuleInputs(records: BarnRecords): unknown[] {
  return [records.barnHours, records.profiles, ...RULE_COLLECTIONS.map((name) => records[name])];
}

export function buildSchedule(records: BarnRecords): Schedule {
  const entries = [
    ...records.bookings.filter(({ state }) => state === "booked").map(buildBookingEntry),
    ...records.busyBookings.map(buildBookingEntry),
    ...records.groupClasses.filter(({ state }) => state === "booked").map(buildGroupClassEntry),
  ];
  const formerMemberIds = new Set(records.profiles.filter(isClosedProfile).map(({ id }) => id));
  return {
    ...records,
    barnWeekly: records.barnHours?.weekly ?? [],
    trainers: listBookableTrainers(records),
    venues: listVenues(records),
    horses: records.horses.filter(({ ownerProfileId }) => !formerMemberIds.has(ownerProfileId)),
    entriesByDate: groupByKey(entries, ({ date }) => date),
  };
}

const schedulesByRecords = new WeakMap<BarnRecords, Schedule>();

/** Builds the schedule once for each version of the records. */
export function getCachedSchedule(records: BarnRecords): Schedule {
  const schedule = schedulesByRecords.get(records) ?? buildSchedule(records);
  schedulesByRecords.set(records, schedule);
  return schedule;
}

import { buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import type { RuleContext } from "@/lib/booking-rules/rules";
import { findNextFreeDate, listFreeSlots } from "@/lib/booking-rules/slots";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { getSlotMinutes } from "@/lib/bookings/forms/lesson";
import { normalizeLocation, resolveLocation } from "@/lib/bookings/location";
import { listOccurrenceDrafts, type Repeat } from "@/lib/bookings/series/repeat";
import { type Plan, planEntries } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import { countMinutesBetween, shiftTime } from "@/lib/core/dates";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { listBarnCategories } from "@/lib/core/selectors";
import type { Rider } from "@/lib/group-classes/roster";
import { assignSeatIds, buildSeat, planSeats, type SeatPlan } from "@/lib/group-classes/seats";
import type { CreateGroupClassesPayload, NewGroupClass, TimeRange } from "@/types/api.generated";
import type { GroupClassDetails } from "@/types/mutations";
import type { ClassPrefill } from "@/types/routes";

const DEFAULT_CAPACITY = 6;
const DEFAULT_START = "09:00";

interface CreationPlan {
  classPlan: Plan<NewGroupClass>;
  seatPlan: SeatPlan;
}

/** Returns the interval that begins at `start` and lasts `minuteCount`, at most until midnight. */
export function buildClassInterval(start: string, minuteCount: number): TimeRange {
  const remainingMinutes = countMinutesBetween(start, WHOLE_DAY.end);
  return { start, end: shiftTime(start, Math.min(minuteCount, remainingMinutes)) };
}

/** Completes `prefill` with the trainer's next free time and a size that fits the venue. */
export function buildDefaultClass(
  context: BookingContext,
  trainerProfileId: string,
  prefill: ClassPrefill,
): GroupClassDetails {
  const { records, schedule, now } = context;
  const location = resolveLocation(records, prefill);
  const venueCapacity = findById(records.venues, location.venueId)?.capacity ?? DEFAULT_CAPACITY;
  const query = {
    id: "new",
    date: now.date,
    trainerProfileId,
    clientProfileId: null,
    horseId: null,
    venueId: location.venueId,
    slotMinutes: getSlotMinutes(schedule, trainerProfileId),
  };
  // A client's booking window excludes the times that have passed.
  const futureContext = { ...context, isStaff: false };
  const date = prefill.date ?? findNextFreeDate(query, futureContext) ?? now.date;
  const start = prefill.start ?? listFreeSlots({ ...query, date }, futureContext)[0]?.start;

  return {
    ...location,
    ...buildClassInterval(start ?? DEFAULT_START, query.slotMinutes),
    id: query.id,
    title: "",
    trainerProfileId,
    categoryId: listBarnCategories(records)[0]?.id ?? null,
    date,
    capacity: Math.min(DEFAULT_CAPACITY, venueCapacity),
    audience: "trainerClients",
    minLevelId: null,
  };
}

/** Returns only the fields that the API takes. */
export function extractClassDetails(groupClass: GroupClassDetails): GroupClassDetails {
  const { id, title, trainerProfileId, categoryId, date, start, end, capacity } = groupClass;
  return {
    ...normalizeLocation(groupClass),
    id,
    title,
    trainerProfileId,
    categoryId,
    date,
    start,
    end,
    capacity,
    audience: groupClass.audience,
    minLevelId: groupClass.minLevelId,
  };
}

/** Plans the class on each of its dates, with a seat for each rider. Dates are the placeholder ids. */
export function planClassCreation(
  details: GroupClassDetails,
  repeat: Repeat | null,
  riders: Rider[],
  context: RuleContext,
): CreationPlan {
  const fields = extractClassDetails(details);
  const drafts = listOccurrenceDrafts([details.date], repeat, context.now).map((draft) => ({
    ...fields,
    ...draft,
  }));
  const classPlan = planEntries(drafts, buildGroupClassEntry, context);
  const seats = classPlan.accepted.flatMap((draft) =>
    riders.map((rider) => buildSeat(draft, rider)),
  );
  return { classPlan, seatPlan: planSeats(seats, classPlan.context) };
}

export function buildCreationPayload(
  { classPlan, seatPlan }: CreationPlan,
  generateId: () => string,
): CreateGroupClassesPayload {
  const seriesId = generateId();
  const groupClasses = classPlan.accepted.map((draft) => ({
    ...draft,
    id: generateId(),
    seriesId: draft.repeatWeeks ? seriesId : null,
  }));
  const classIdsByDate = new Map(groupClasses.map(({ date, id }) => [date, id]));
  const seats = seatPlan.accepted.map((seat) => ({
    ...seat,
    groupClassId: classIdsByDate.get(seat.date),
  }));
  return { groupClasses, seats: assignSeatIds(seats, generateId) };
}

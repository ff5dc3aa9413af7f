// What the lesson form and the training form share. A form stores only the user's edits and derives
// every other value, so its preselections follow the records as they sync.
import type { BookingLocation } from "@/lib/booking-forms/location";
import type { RuleContext } from "@/lib/booking-rules/rules";
import { findById, sortChronologically } from "@/lib/collections";
import { isOffSite } from "@/lib/format/bookings";
import type { BarnRecords, Profile } from "@/lib/records";
import { listVenues } from "@/lib/selectors";
import {
  listRepeatDates,
  type Plan,
  planBookings,
  type Repeat,
  type SkippedEntry,
} from "@/lib/series";
import type { BookingRecord, NewBooking } from "@/services/api/types.generated";

export interface BookingContext extends RuleContext {
  records: BarnRecords;
  viewer: Profile;
}

/** The reason why a booking form cannot be used. */
export type FormBlocker =
  | "barnExpired"
  | "memberExpired"
  | "noAssignedTrainer"
  | "trainerExpired"
  | "notOffered"
  | "noTrainers"
  | "noClients"
  | "noHorses"
  | "noHours"
  | "noHorseLimit";

export interface BookingEdits extends Partial<NewBooking> {
  repeat?: Repeat | null;
  /** What the server refused in the last attempt, which the records may not show yet. */
  serverConflicts?: SkippedEntry[];
}

/** Returns the latest booked on-site booking, whose choices a form preselects. */
export function findTemplateBooking(
  records: BarnRecords,
  bookings: BookingRecord[],
): BookingRecord | undefined {
  const candidates = bookings.filter(
    (booking) =>
      booking.state === "booked" && booking.groupClassId === null && !isOffSite(records, booking),
  );
  return sortChronologically(candidates).at(-1);
}

/** Takes the first of `candidates` that is off-site text or an existing venue, else a venue on site. */
export function resolveLocation(
  records: BarnRecords,
  ...candidates: (Partial<BookingLocation> | undefined)[]
): BookingLocation {
  const venues = listVenues(records);
  for (const candidate of candidates) {
    const { venueId = null, offSiteText = null } = candidate ?? {};
    if (offSiteText !== null) return { venueId: null, offSiteText };
    if (findById(venues, venueId)) return { venueId, offSiteText };
  }
  return { venueId: venues.find(({ offSite }) => !offSite)?.id ?? null, offSiteText: null };
}

/** Plans `booking` on each of `dates` and their repeats. A date stands in for its booking's id. */
export function planRepeats(
  booking: Omit<NewBooking, "id" | "date">,
  dates: string[],
  { repeat = null, note = "", serverConflicts = [] }: BookingEdits,
  context: RuleContext,
): Plan<NewBooking> {
  const fields = { ...booking, note: note.trim(), repeatWeeks: repeat?.repeatWeeks ?? null };
  const bookings = [...new Set(dates.flatMap((date) => listRepeatDates(date, repeat)))]
    .filter((date) => !serverConflicts.some((conflict) => conflict.date === date))
    .sort()
    .map((date) => ({ ...fields, id: date, date }));
  const plan = planBookings(bookings, context);
  return { ...plan, skipped: sortChronologically([...plan.skipped, ...serverConflicts]) };
}

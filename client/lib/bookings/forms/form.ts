// What the lesson form and the training form share. A form stores only the user's edits and derives
// every other value, so its preselections follow the records as they sync.
import type { RuleContext } from "@/lib/booking-rules/rules";
import { isOffSite } from "@/lib/bookings/location";
import { listOccurrenceDrafts, type Repeat } from "@/lib/bookings/series/repeat";
import { type Plan, planBookings, type SkippedEntry } from "@/lib/bookings/series/series";
import { findById, sortChronologically } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { findAssignedTrainer, listMembers } from "@/lib/core/selectors";
import { canManageBarn, isTrainer } from "@/lib/permissions";
import type { BookingRecord, NewBooking } from "@/types/api.generated";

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

/** Plans `booking` on each of `dates` and their repeats. Dates are the placeholder ids. */
export function planRepeats(
  booking: Omit<NewBooking, "id" | "date">,
  dates: string[],
  { repeat = null, note = "", serverConflicts = [] }: BookingEdits,
  context: RuleContext,
): Plan<NewBooking> {
  const bookings = listOccurrenceDrafts(dates, repeat, context.now)
    .filter(({ date }) => !serverConflicts.some((conflict) => conflict.date === date))
    .map((draft) => ({ ...booking, ...draft, note: note.trim() }));
  const plan = planBookings(bookings, context);
  return { ...plan, skipped: sortChronologically([...plan.skipped, ...serverConflicts]) };
}

type BookingSubject = Pick<NewBooking, "kind" | "horseId">;

/** Lists the trainers whom the server lets the viewer book, whether or not they take bookings. */
function listPermittedTrainers(
  { records, viewer }: BookingContext,
  { kind, horseId }: BookingSubject,
): Profile[] {
  const trainers = listMembers(records, "trainer");
  if (canManageBarn(viewer)) return trainers;
  if (isTrainer(viewer)) return [viewer];
  const horse = kind === "training" ? findById(records.horses, horseId) : undefined;
  const ownTrainer = findAssignedTrainer(records, viewer.id);
  return trainers.filter(({ id }) => id === ownTrainer?.id || id === horse?.assignedTrainerId);
}

export function listTrainerChoices(context: BookingContext, subject: BookingSubject): Profile[] {
  return listPermittedTrainers(context, subject).filter(
    ({ state, offersLessons, offersTraining }) =>
      state !== "expired" && (subject.kind === "lesson" ? offersLessons : offersTraining),
  );
}

/** Gives the reason why `listTrainerChoices` is empty. */
export function getTrainerBlocker(context: BookingContext, subject: BookingSubject): FormBlocker {
  if (canManageBarn(context.viewer)) return "noTrainers";
  const [trainer] = listPermittedTrainers(context, subject);
  if (!trainer) return "noAssignedTrainer";
  return trainer.state === "expired" ? "trainerExpired" : "notOffered";
}

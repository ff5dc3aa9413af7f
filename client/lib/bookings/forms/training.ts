import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import type { RuleContext } from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import {
  type BookingContext,
  type BookingEdits,
  findTemplateBooking,
  listTrainerChoices,
  planRepeats,
} from "@/lib/bookings/forms/form";
import { type BookingLocation, normalizeLocation, resolveLocation } from "@/lib/bookings/location";
import type { Plan } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import type { Profile } from "@/lib/core/records";
import { findAssignedTrainer, isMember, listHorses } from "@/lib/core/selectors";
import type { HorseRecord, NewBooking } from "@/types/api.generated";

export interface TrainingEdits extends BookingEdits {
  /** Replaces a prefilled `date` once the user has tapped the calendar. */
  dates?: string[];
}

export interface TrainingForm {
  dates: string[];
  location: BookingLocation;
  /** The training day as the rules see it; the calendar varies its date. */
  entry: ScheduleEntry;
  plan: Plan<NewBooking>;
}

/** Lists the horses of current members. A client's records hold only their own. */
export function listTrainingHorses({ records }: BookingContext): HorseRecord[] {
  const members = records.profiles.filter(isMember);
  return listHorses(records).filter(({ ownerProfileId }) => findById(members, ownerProfileId));
}

export function findTrainingHorse(
  context: BookingContext,
  edits: TrainingEdits,
): HorseRecord | undefined {
  const { records } = context;
  const horses = listTrainingHorses(context);
  const template = findTemplateBooking(
    records,
    records.bookings.filter(({ kind }) => kind === "training"),
  );
  return findById(horses, edits.horseId) ?? findById(horses, template?.horseId) ?? horses[0];
}

export function findTrainingTrainer(
  context: BookingContext,
  horse: HorseRecord,
  edits: TrainingEdits,
): Profile | undefined {
  const trainers = listTrainerChoices(context, { kind: "training", horseId: horse.id });
  return (
    findById(trainers, edits.trainerProfileId) ??
    findById(trainers, horse.assignedTrainerId) ??
    findById(trainers, findAssignedTrainer(context.records, horse.ownerProfileId)?.id) ??
    trainers[0]
  );
}

export function hasHorseLimit({ schedule, now }: RuleContext, trainerId: string): boolean {
  return (
    schedule.horseLimits.some(
      ({ trainerProfileId, perDay }) => trainerProfileId === trainerId && perDay > 0,
    ) ||
    schedule.horseLimitOverrides.some(
      ({ trainerProfileId, limit, date }) =>
        trainerProfileId === trainerId && limit > 0 && date >= now.date,
    )
  );
}

export function resolveTrainingForm(
  context: BookingContext,
  horse: HorseRecord,
  trainerProfileId: string,
  edits: TrainingEdits,
): TrainingForm {
  const { records, now } = context;
  const template = findTemplateBooking(
    records,
    records.bookings.filter(({ kind, horseId }) => kind === "training" && horseId === horse.id),
  );
  const location = resolveLocation(records, edits, template);
  const dates = edits.dates ?? (edits.date && edits.date >= now.date ? [edits.date] : []);
  const booking = {
    ...normalizeLocation(location),
    kind: "training",
    trainerProfileId,
    clientProfileId: horse.ownerProfileId,
    horseId: horse.id,
  } as const;
  return {
    dates,
    location,
    entry: buildBookingEntry({ ...booking, id: "new", date: now.date }),
    plan: planRepeats(booking, dates, edits, context),
  };
}

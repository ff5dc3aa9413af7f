import type { FormBlocker, BookingContext } from "@/lib/booking-forms/form";
import { findById } from "@/lib/collections";
import type { Profile } from "@/lib/records";
import { findAssignedTrainer, listMembers } from "@/lib/selectors";
import type { NewBooking } from "@/services/api/types.generated";

type BookingSubject = Pick<NewBooking, "kind" | "horseId">;

/** Lists the trainers whom the server lets the viewer book, whether or not they take bookings. */
function listPermittedTrainers(
  { records, viewer }: BookingContext,
  { kind, horseId }: BookingSubject,
): Profile[] {
  const trainers = listMembers(records, "trainer");
  if (viewer.role === "barn") return trainers;
  if (viewer.role === "trainer") return [viewer];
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
  if (context.viewer.role === "barn") return "noTrainers";
  const [trainer] = listPermittedTrainers(context, subject);
  if (!trainer) return "noAssignedTrainer";
  return trainer.state === "expired" ? "trainerExpired" : "notOffered";
}

import { findRiderLevel, findUnmetHorseLevel, findUnmetLevel } from "@/lib/booking-rules/levels";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatList } from "@/lib/core/text";
import type { BookingRecord, GroupClassRecord, LevelRecord } from "@/types/api.generated";

type Ride = Pick<BookingRecord, "clientProfileId" | "horseId">;

export const AUDIENCE_LABELS: Record<GroupClassRecord["audience"], string> = {
  trainerClients: "The trainer’s clients",
  allClients: "All clients",
  staffOnly: "Staff add the riders",
};

export function formatMinLevel({ name }: LevelRecord): string {
  return `${name} and up`;
}

/** Lists "the class" and the horse's name, each with its minimum, if the rider is below it. */
function listUnmetMinimums(
  records: BarnRecords,
  { clientProfileId, horseId }: Ride,
  classMinLevelId: string | null | undefined,
): { subject: string; level: LevelRecord }[] {
  const horse = findById(records.horses, horseId);
  const classLevel = findUnmetLevel(records, clientProfileId, classMinLevelId);
  const horseLevel = horse && findUnmetHorseLevel(records, clientProfileId, horse);
  return [
    ...(classLevel ? [{ subject: "the class", level: classLevel }] : []),
    ...(horseLevel ? [{ subject: horse.name, level: horseLevel }] : []),
  ];
}

/** Gives "Emma Ward is at Beginner, but the class is for Novice and up." */
export function describeLevelWarning(
  records: BarnRecords,
  ride: Ride,
  classMinLevelId?: string | null,
): string | undefined {
  const minimums = listUnmetMinimums(records, ride, classMinLevelId).map(
    ({ subject, level }) => `${subject} is for ${formatMinLevel(level)}`,
  );
  if (minimums.length === 0) return undefined;
  const level = findRiderLevel(records, ride.clientProfileId);
  const levelText = level ? `is at ${level.name}` : "has no level yet";
  return `${getProfileName(records, ride.clientProfileId)} ${levelText}, but ${minimums.join(", and ")}.`;
}

/** Gives "Below the level for the class and Comet", for a row that names the rider. */
export function summarizeLevelWarning(
  records: BarnRecords,
  ride: Ride,
  classMinLevelId?: string | null,
): string | undefined {
  const subjects = listUnmetMinimums(records, ride, classMinLevelId).map(({ subject }) => subject);
  return subjects.length > 0 ? `Below the level for ${formatList(subjects)}` : undefined;
}

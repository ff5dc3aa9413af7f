import { findRiderLevel, findUnmetHorseLevel } from "@/lib/booking-rules/levels";
import { formatMinLevel } from "@/lib/bookings/level-descriptions";
import { describeRecentHorse } from "@/lib/bookings/recent-horses";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { listLessonHorses } from "@/lib/core/selectors";
import { formatCount, joinDetails } from "@/lib/core/text";
import { findRestPeriod } from "@/lib/horses/missing-horses";
import type { HorseSuggestion } from "@/lib/horses/suggestions";

/** Says why the suggestion has its horse, or none. */
export function describeSuggestion(records: BarnRecords, suggestion: HorseSuggestion): string {
  const { lesson, horseId, isManual, usualHorse, weekRideCount } = suggestion;
  const horse = findById(records.horses, horseId);
  if (isManual) {
    if (!horse) return "Left for later";
    const unmetLevel = findUnmetHorseLevel(records, lesson.clientProfileId, horse);
    return joinDetails(
      "Your pick",
      unmetLevel && `${horse.name} is for ${formatMinLevel(unmetLevel)}`,
    );
  }
  if (usualHorse?.horseId === horseId) return describeRecentHorse(usualHorse);
  const lines = [
    describeReplacedHorse(records, suggestion),
    horse
      ? `Evens the work: ${formatCount(weekRideCount, "ride")} that week`
      : describeShortage(records, lesson.clientProfileId),
    // Notes can hold a limit that no rule checks, such as the rider's weight.
    horse?.notes.split("\n")[0],
  ];
  return lines.filter(Boolean).join("\n");
}

/** Says why the rider gets neither the lesson's present horse nor their usual one. */
function describeReplacedHorse(
  records: BarnRecords,
  { lesson, usualHorse }: HorseSuggestion,
): string | undefined {
  const horse = findById(records.horses, lesson.horseId ?? usualHorse?.horseId);
  if (!horse) return undefined;
  if (findRestPeriod(records, { horseId: horse.id, date: lesson.date })) {
    return `${horse.name} is resting`;
  }
  const unmetLevel = findUnmetHorseLevel(records, lesson.clientProfileId, horse);
  return `${horse.name} ${unmetLevel ? `is for ${formatMinLevel(unmetLevel)}` : "isn’t free"}`;
}

function describeShortage(records: BarnRecords, riderId: string): string {
  const horses = listLessonHorses(records);
  if (horses.length === 0) return "Pick another horse";
  if (!horses.some((horse) => findUnmetHorseLevel(records, riderId, horse))) {
    return "No lesson horse is free";
  }
  const level = findRiderLevel(records, riderId);
  return `No free horse suits ${level ? `${level.name} level` : "a rider with no level"}`;
}

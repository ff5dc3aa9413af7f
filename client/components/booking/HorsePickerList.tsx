import type { ReactNode } from "react";

import { type PickerOption, PickerList } from "@/components/forms/Picker";
import { HorseAvatar } from "@/components/images/HorseAvatar";
import { IconTile } from "@/components/images/IconTile";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { findHorseMinLevel, findRiderLevel } from "@/lib/booking-rules/levels";
import type { Schedule, ScheduleEntry } from "@/lib/booking-rules/schedule";
import { type HorseChoice, listHorseChoices } from "@/lib/bookings/horse-choices";
import { describeRecentHorse } from "@/lib/bookings/recent-horses";
import { findById } from "@/lib/core/collections";
import { hasOverlap } from "@/lib/core/intervals";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName, isLessonHorse } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { formatRideCount } from "@/lib/horses/workload";
import { formatStart } from "@/services/locale";
import type { HorseRecord } from "@/types/api.generated";

const UNAVAILABLE_REASONS = {
  horse_unavailable: "Resting",
  horse_busy: "In another lesson then",
  horse_lesson_limit_reached: "No rides left",
};

export type HorseOption = PickerOption<string | null>;

export interface HorseChoiceProps {
  /** The lesson or class seat; its `horseId` is the selected horse. */
  entry: ScheduleEntry;
  /** Replaces the stored schedule in a form that has unsaved changes. */
  draftSchedule?: Schedule;
  /** Count towards a horse's rides that day, but do not make it unavailable. */
  suggestedRides?: ScheduleEntry[];
  onChange: (horseId: string | null) => void;
}

export function buildNoHorseOption(isStaff: boolean): HorseOption {
  return {
    value: null,
    label: "No horse yet",
    description: isStaff ? "Pick one later" : "Your trainer can pick a lesson horse",
    leading: <IconTile icon="help" tone="neutral" />,
  };
}

export function buildHorseOption(
  records: BarnRecords,
  horse: HorseRecord,
  riderId: string | null,
): PickerOption<string> {
  const ownerText =
    horse.ownerProfileId === riderId
      ? "Own horse"
      : `${getProfileName(records, horse.ownerProfileId)}’s horse`;
  return {
    value: horse.id,
    label: horse.name,
    description: isLessonHorse(records, horse) ? "Lesson horse" : ownerText,
    leading: <HorseAvatar horse={horse} size={38} />,
  };
}

export function HorsePickerList({
  entry,
  draftSchedule,
  suggestedRides = [],
  ...listProps
}: HorseChoiceProps & { onClose: () => void }): ReactNode {
  const context = useBookingContext();
  const { records } = context;
  const rider = findById(records.profiles, entry.clientProfileId);

  function buildOption(choice: HorseChoice): HorseOption {
    const { horse, recentHorse, conflictCode, isAboveLevel } = choice;
    const option = buildHorseOption(records, horse, entry.clientProfileId);
    const minLevel = findHorseMinLevel(records, horse);
    const dayRides = suggestedRides.filter(
      ({ horseId, date }) => horseId === horse.id && date === entry.date,
    );
    const otherRiderId = dayRides.find(
      (ride) => ride.id !== entry.id && hasOverlap(ride, entry),
    )?.clientProfileId;
    const rideCount = choice.rideCount + dayRides.length;
    const isOwnedByBarn = isLessonHorse(records, horse);
    const details = joinDetails(
      conflictCode && UNAVAILABLE_REASONS[conflictCode],
      isAboveLevel && "Above the rider’s level",
      otherRiderId && `Suggested for ${getProfileName(records, otherRiderId)}`,
      recentHorse && describeRecentHorse(recentHorse),
      !isOwnedByBarn && option.description,
    );
    const loadText =
      (isOwnedByBarn || rideCount > 0) &&
      `${formatRideCount(rideCount, horse.maxLessonsPerDay)} that day`;
    return {
      ...option,
      description: [details, loadText].filter(Boolean).join("\n"),
      note: horse.notes,
      status: minLevel && {
        label: `${minLevel.name}+`,
        tone: isAboveLevel ? "warning" : "neutral",
      },
      isDisabled: conflictCode !== null,
    };
  }

  const choices = listHorseChoices(entry, {
    ...context,
    schedule: draftSchedule ?? context.schedule,
  });
  return (
    <PickerList
      {...listProps}
      title="Horse"
      heading={{
        title: rider ? `For ${rider.displayName}` : "For this lesson",
        subtitle: joinDetails(
          // A form's entry has an empty interval until its time is picked.
          formatStart({ date: entry.date, start: entry.start < entry.end ? entry.start : null }),
          findRiderLevel(records, entry.clientProfileId)?.name,
        ),
      }}
      options={[...choices.map(buildOption), buildNoHorseOption(context.isStaff)]}
      value={entry.horseId}
    />
  );
}

import type { ReactNode } from "react";

import { Picker, type PickerOption } from "@/components/forms/Picker";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { useRuleContext } from "@/hooks/useBookingContext";
import { useRecords } from "@/hooks/useProfileSession";
import type { ConflictCode } from "@/lib/booking-rules/rules";
import type { Schedule, ScheduleEntry } from "@/lib/booking-rules/schedule";
import { type HorseChoice, listHorseChoices } from "@/lib/bookings/horse-choices";
import { getProfileName, isLessonHorse } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { formatRideCount } from "@/lib/horses/workload";

const UNAVAILABLE_REASONS: Partial<Record<ConflictCode, string>> = {
  horse_unavailable: "Resting",
  horse_busy: "In another lesson then",
  horse_lesson_limit_reached: "No rides left",
};

function describeLoad({ horse, rideCount }: HorseChoice): string {
  return `${formatRideCount(rideCount, horse.maxLessonsPerDay)} that day`;
}

interface HorsePickerProps {
  /** The lesson or class seat; its `horseId` is the selected horse. */
  entry: ScheduleEntry;
  /** Replaces the stored schedule in a form that has unsaved seats. */
  draftSchedule?: Schedule;
  onChange: (horseId: string | null) => void;
  renderTrigger: (
    openPicker: () => void,
    selectedOption: PickerOption<string | null> | undefined,
  ) => ReactNode;
}

export function HorsePicker({ entry, draftSchedule, ...pickerProps }: HorsePickerProps): ReactNode {
  const records = useRecords();
  const { schedule, isStaff } = useRuleContext();

  function describeOwner({ horse: { ownerProfileId } }: HorseChoice): string {
    if (ownerProfileId === entry.clientProfileId) return "Own horse";
    return `${getProfileName(records, ownerProfileId)}’s horse`;
  }

  const horseOptions = listHorseChoices(records, draftSchedule ?? schedule, entry).map(
    (choice) => ({
      value: choice.horse.id,
      label: choice.horse.name,
      description: joinDetails(
        choice.conflictCode && UNAVAILABLE_REASONS[choice.conflictCode],
        choice.isLastRidden && "Rode last time",
        isLessonHorse(records, choice.horse) ? describeLoad(choice) : describeOwner(choice),
      ),
      leading: <Avatar name={choice.horse.name} size={38} />,
      isDisabled: choice.conflictCode !== null,
    }),
  );
  const noHorseOption = {
    value: null,
    label: "No horse yet",
    description: isStaff ? "Pick one later" : "Your trainer can pick a lesson horse",
    leading: <IconTile icon="help" tone="neutral" />,
  };
  return (
    <Picker<string | null>
      {...pickerProps}
      title="Horse"
      options={[...horseOptions, noHorseOption]}
      value={entry.horseId}
    />
  );
}

import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { Picker } from "@/components/forms/Picker";
import { PickerRow } from "@/components/forms/PickerRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useBookingContext } from "@/hooks/useBookingContext";
import { listTrainerChoices } from "@/lib/booking-forms/trainers";
import { listTrainingHorses, type TrainingEdits } from "@/lib/booking-forms/training";
import type { Profile } from "@/lib/records";
import { getProfileName, isLessonHorse } from "@/lib/selectors";
import type { HorseRecord } from "@/services/api/types.generated";

interface TrainingParticipantsProps {
  horse: HorseRecord;
  trainer: Profile | undefined;
  onChange: (changes: TrainingEdits) => void;
  /** Further rows of the same card. */
  children?: ReactNode;
}

export function TrainingParticipants({
  horse,
  trainer,
  onChange,
  children,
}: TrainingParticipantsProps): ReactNode {
  const context = useBookingContext();
  const { records, isStaff, viewer } = context;
  const trainers = listTrainerChoices(context, { kind: "training", horseId: horse.id });
  const hasTrainerChoice = trainers.length > 1;

  function describeOwner(candidate: HorseRecord): string {
    if (!isStaff) return "Your horse";
    return isLessonHorse(records, candidate)
      ? "Lesson horse"
      : `${getProfileName(records, candidate.ownerProfileId)}’s horse`;
  }

  const horseOptions = listTrainingHorses(context).map((candidate) => ({
    value: candidate.id,
    label: candidate.name,
    description: describeOwner(candidate),
    leading: <Avatar name={candidate.name} size={38} />,
  }));
  return (
    <RowGroup>
      <Picker
        title="Horse"
        options={horseOptions}
        value={horse.id}
        onChange={(horseId) => onChange({ horseId, trainerProfileId: undefined })}
        renderTrigger={(openPicker, option) => (
          <ListRow
            title={horse.name}
            subtitle={
              trainer && !hasTrainerChoice && trainer.id !== viewer.id
                ? `With ${trainer.displayName}`
                : option?.description
            }
            leading={option?.leading}
            onPress={openPicker}
          />
        )}
      />
      {hasTrainerChoice && (
        <PickerRow
          title="Trainer"
          icon="person-outline"
          options={trainers.map(buildProfileOption)}
          value={trainer?.id}
          onChange={(trainerProfileId) => onChange({ trainerProfileId })}
        />
      )}
      {children}
    </RowGroup>
  );
}

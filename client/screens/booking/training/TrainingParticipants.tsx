import type { ReactNode } from "react";

import { buildHorseOption } from "@/components/booking/HorsePickerList";
import { Picker } from "@/components/forms/Picker";
import { PickerRow } from "@/components/forms/PickerRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { listTrainerChoices } from "@/lib/bookings/forms/form";
import { listTrainingHorses, type TrainingEdits } from "@/lib/bookings/forms/training";
import type { Profile } from "@/lib/core/records";
import type { HorseRecord } from "@/types/api.generated";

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
  const { records, viewer } = context;
  const trainers = listTrainerChoices(context, { kind: "training", horseId: horse.id });
  const hasTrainerChoice = trainers.length > 1;

  const horseOptions = listTrainingHorses(context).map((candidate) =>
    buildHorseOption(records, candidate, viewer.id),
  );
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

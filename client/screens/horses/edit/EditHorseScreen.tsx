import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { type Control, useController, useForm, useFormState } from "react-hook-form";

import { FormTextField } from "@/components/forms/FormTextField";
import { PickerRow } from "@/components/forms/PickerRow";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/lists/RowGroup";
import { NO_TRAINER_OPTION, useTrainerOptions } from "@/components/membership/useTrainerOptions";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { canManageBarn, isStaff } from "@/lib/permissions";
import { useReviewedHorseChange } from "@/screens/horses/assignment/useReviewedHorseChange";
import {
  buildHorseDrafts,
  buildHorseValues,
  HORSE_SCHEMA,
  type HorseValues,
  type InitialHorse,
} from "@/screens/horses/edit/horse-form";
import { OwnershipFields } from "@/screens/horses/edit/OwnershipFields";
import { MissingHorseScreen } from "@/screens/horses/MissingHorseScreen";
import { generateId } from "@/services/ids";
import type { ScreenProps } from "@/types/routes";

export function EditHorseScreen({ navigation, route }: ScreenProps<"EditHorse">): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const { horseId, ownerProfileId = viewer.id } = route.params;
  const isNew = horseId === undefined;
  const storedHorse = findById(records.horses, horseId);
  const [horse] = useState<InitialHorse>(() => storedHorse ?? { id: generateId(), ownerProfileId });
  const base = useEditBase(storedHorse);
  const isMissing = !isNew && !storedHorse;

  const form = useForm({
    resolver: zodResolver(HORSE_SCHEMA),
    defaultValues: buildHorseValues(records, horse),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const leaveScreen = useDiscardGuard(isDirty && !isMissing);
  const openDetail = (): void => navigation.replace("HorseDetail", { horseId: horse.id });
  const { saveDrafts, reviewSheet } = useReviewedHorseChange(horse.id, () =>
    leaveScreen(isNew ? openDetail : undefined),
  );
  const submit = useFormSubmit(form, (values) =>
    saveDrafts(buildHorseDrafts(records, horse, values, base)),
  );

  if (isMissing) return <MissingHorseScreen />;
  return (
    <Screen
      title={isNew ? "New horse" : "Edit horse"}
      subtitle={horse.name}
      footer={<SubmitFooter label="Save horse" control={control} submit={submit} />}
    >
      <AccessBanner />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes (optional)"
        placeholder="Temperament, tack, anything a trainer should know"
        hint="Only the owner, the trainers and the barn see these."
        multiline
      />
      {isStaff(viewer) && <OwnershipFields control={control} isNew={isNew} />}
      {canManageBarn(viewer) && <TrainerField control={control} />}
      {reviewSheet}
    </Screen>
  );
}

function TrainerField({ control }: { control: Control<HorseValues> }): ReactNode {
  const { field } = useController({ control, name: "assignedTrainerId" });
  const trainerOptions = useTrainerOptions(({ offersTraining }) =>
    offersTraining ? undefined : "Offers only lessons, so no training days can be booked",
  );
  const options = [...trainerOptions, NO_TRAINER_OPTION];
  return (
    <RowGroup>
      <PickerRow
        title="Trainer"
        icon="person-outline"
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}

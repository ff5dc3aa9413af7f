import type { PickerOption } from "@/components/forms/Picker";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { listBookableTrainers } from "@/lib/core/selectors";
import { describeTrainerWorkload, hasBookableOffer } from "@/lib/memberships/roster";

export const NO_TRAINER_OPTION: PickerOption<null> = {
  value: null,
  label: "No trainer yet",
  description: "You can assign one later.",
  leading: <IconTile icon="person-outline" tone="neutral" />,
};

interface TrainerOption extends PickerOption<string | null> {
  hasWarning: boolean;
}

/** Returns the trainers whom the barn can assign; a warning replaces a trainer's description. */
export function useTrainerOptions(
  findWarning?: (trainer: Profile) => string | undefined,
): TrainerOption[] {
  const records = useRecords();
  return listBookableTrainers(records).map((trainer) => {
    const warning = findWarning?.(trainer);
    return {
      value: trainer.id,
      label: trainer.displayName,
      description: warning ?? describeTrainerWorkload(records, trainer),
      leading: <Avatar name={trainer.displayName} size={38} />,
      hasWarning: warning !== undefined,
    };
  });
}

/** `clientId` is null for a rider who is yet to be added. */
export function useClientTrainerOptions(clientId: string | null): TrainerOption[] {
  const records = useRecords();
  return useTrainerOptions((trainer) =>
    hasBookableOffer(records, trainer, clientId)
      ? undefined
      : "Offers only training, so a rider with no horse can’t book",
  );
}

/** Returns the only trainer, unless the barn should read a warning before choosing them. */
export function findDefaultTrainerId([option, ...otherOptions]: TrainerOption[]): string | null {
  return option && !option.hasWarning && otherOptions.length === 0 ? option.value : null;
}

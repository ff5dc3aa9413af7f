import type { PickerOption } from "@/components/forms/Picker";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { useRecords } from "@/hooks/useProfileSession";
import { listBookableTrainers } from "@/lib/core/selectors";
import { describeTrainerWorkload } from "@/lib/memberships/roster";

export const NO_TRAINER_OPTION: PickerOption<null> = {
  value: null,
  label: "No trainer yet",
  description: "You can assign one later.",
  leading: <IconTile icon="person-outline" tone="neutral" />,
};

/** Returns the trainers to whom the barn can assign clients, with their profile ids as values. */
export function useTrainerOptions(): PickerOption<string | null>[] {
  const records = useRecords();
  return listBookableTrainers(records).map((trainer) => ({
    value: trainer.id,
    label: trainer.displayName,
    description: describeTrainerWorkload(records, trainer),
    leading: <Avatar name={trainer.displayName} size={38} />,
  }));
}

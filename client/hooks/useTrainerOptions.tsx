import { Avatar } from "@/components/Avatar";
import type { PickerOption } from "@/components/forms/Picker";
import { IconTile } from "@/components/IconTile";
import { useRecords } from "@/hooks/useProfileSession";
import { describeTrainerWorkload } from "@/lib/members/trainers";
import { listBookableTrainers } from "@/lib/selectors";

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

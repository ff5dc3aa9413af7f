import type { ReactNode } from "react";

import { PickerChip } from "@/components/forms/PickerChip";
import { buildProfileOption } from "@/components/forms/profile-options";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { listTrainerChoices } from "@/lib/bookings/forms/form";
import { canManageBarn } from "@/lib/permissions";
import type { NewBooking } from "@/types/api.generated";

interface TrainerChipProps extends Pick<NewBooking, "kind" | "trainerProfileId"> {
  onChange: (trainerProfileId: string) => void;
}

/** Shown only to the barn, as nobody else can change a booking's trainer. */
export function TrainerChip({ kind, trainerProfileId, onChange }: TrainerChipProps): ReactNode {
  const context = useBookingContext();
  if (!canManageBarn(context.viewer)) return null;
  return (
    <PickerChip
      title="Trainer"
      tone="primary"
      options={listTrainerChoices(context, { kind }).map(buildProfileOption)}
      value={trainerProfileId}
      onChange={onChange}
    />
  );
}

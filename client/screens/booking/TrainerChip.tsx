import type { ReactNode } from "react";

import { PickerChip } from "@/components/forms/PickerChip";
import { listTrainerChoices } from "@/lib/booking-forms/trainers";
import { buildProfileOption } from "@/screens/booking/profile-options";
import { useBookingContext } from "@/screens/booking/useBookingContext";
import type { NewBooking } from "@/services/api/types.generated";

interface TrainerChipProps extends Pick<NewBooking, "kind" | "trainerProfileId"> {
  onChange: (trainerProfileId: string) => void;
}

/** Shown only to the barn, as nobody else can change a booking's trainer. */
export function TrainerChip({ kind, trainerProfileId, onChange }: TrainerChipProps): ReactNode {
  const context = useBookingContext();
  if (context.viewer.role !== "barn") return null;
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

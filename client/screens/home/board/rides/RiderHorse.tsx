import type { ReactNode } from "react";

import { HorseChipButton } from "@/components/booking/HorseChip";
import { StatusChip } from "@/components/messages/StatusChip";
import type { StatusLabel } from "@/lib/core/labels";
import type { BoardRider } from "@/screens/home/board/model/entries";
import type { HorseAssignment } from "@/screens/home/board/rides/useHorseAssignment";

const FAILED_CHIP: StatusLabel = { label: "Not saved. Retry", tone: "danger" };

interface RiderHorseProps {
  rider: BoardRider;
  /** Undefined if the viewer cannot change the horse. */
  assignment: HorseAssignment | undefined;
}

/** Renders nothing for a rider without a horse in a barn that has no lesson horses. */
export function RiderHorse({ rider, assignment }: RiderHorseProps): ReactNode {
  const { booking, name, horseLabel, needsHorse } = rider;
  if (horseLabel === null) return null;

  const tone = needsHorse ? "warning" : "primary";
  if (!assignment) return <StatusChip label={horseLabel} tone={tone} />;
  const label = needsHorse ? "Pick a horse" : horseLabel;
  return (
    <HorseChipButton
      riderName={name}
      chip={assignment.failedBookingIds.includes(booking.id) ? FAILED_CHIP : { label, tone }}
      onPress={() => assignment.openPicker(booking.id)}
    />
  );
}

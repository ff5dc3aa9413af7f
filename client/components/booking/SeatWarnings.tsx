import type { ReactNode } from "react";

import { SkippedDates } from "@/components/booking/SkippedDates";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/collections";
import { formatClassCount } from "@/lib/group-classes/descriptions";
import type { Rider, SeatPlan } from "@/lib/group-classes/seats";
import { getProfileName } from "@/lib/selectors";
import type { SkippedEntry } from "@/lib/series";

interface SeatWarningsProps {
  rider: Rider;
  plan: SeatPlan;
}

/** Names the dates on which `rider` gets no spot, or a spot without their horse. */
export function SeatWarnings({ rider, plan }: SeatWarningsProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const riderName =
    viewer.id === rider.clientProfileId ? "You" : getProfileName(records, rider.clientProfileId);
  const horseName = findById(records.horses, rider.horseId)?.name ?? "the horse";
  const isRiderSeat = (seat: SkippedEntry): boolean =>
    seat.clientProfileId === rider.clientProfileId;
  const missedSeats = plan.skipped.filter(isRiderSeat);

  return (
    <>
      <SkippedDates
        title={`${riderName} will miss ${formatClassCount(missedSeats.length)}`}
        skipped={missedSeats}
      />
      <SkippedDates
        title={`${riderName} will have a spot, but not ${horseName}`}
        skipped={plan.horseConflicts.filter(isRiderSeat)}
      />
    </>
  );
}

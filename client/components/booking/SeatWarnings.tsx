import type { ReactNode } from "react";

import { SkippedDates } from "@/components/booking/SkippedDates";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatClassCount } from "@/lib/bookings/descriptions";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import type { Rider } from "@/lib/group-classes/roster";
import { getRiderConflicts, type SeatPlan } from "@/lib/group-classes/seats";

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
  const { skipped, horseConflicts } = getRiderConflicts(plan, rider);

  return (
    <>
      <SkippedDates
        title={`${riderName} will miss ${formatClassCount(skipped.length)}`}
        skipped={skipped}
      />
      <SkippedDates
        title={`${riderName} will have a spot, but not ${horseName}`}
        skipped={horseConflicts}
      />
    </>
  );
}

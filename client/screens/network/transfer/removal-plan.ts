import { partition } from "es-toolkit/array/partition";

import type { AgendaItem } from "@/lib/bookings/agenda";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { listHorses } from "@/lib/core/selectors";
import { hasBookableOffer, listTrainerClients } from "@/lib/memberships/roster";
import type { HorseRecord } from "@/types/api.generated";

export interface Transfer {
  records: BarnRecords;
  /** The profile that is removed or merged. */
  member: Profile;
  upcomingItems: AgendaItem[];
}

export interface RemovalPlan {
  transferredItems: AgendaItem[];
  cancelledItems: AgendaItem[];
  transferredClients: Profile[];
  unassignedClients: Profile[];
  transferredHorses: HorseRecord[];
  unassignedHorses: HorseRecord[];
}

/** Predicts the server's removal, which hands over nothing of the member's own horses. */
export function planRemoval(
  { records, member, upcomingItems }: Transfer,
  replacement: Profile | undefined,
): RemovalPlan {
  const [cancelledItems, transferredItems] = partition(
    upcomingItems,
    (item) => !replacement || (item.type === "booking" && item.clientProfileId === member.id),
  );
  const [unassignedClients, transferredClients] = partition(
    listTrainerClients(records, member.id),
    ({ id }) => !replacement || !hasBookableOffer(records, replacement, id),
  );
  const [unassignedHorses, transferredHorses] = partition(
    listHorses(records).filter(({ assignedTrainerId }) => assignedTrainerId === member.id),
    ({ ownerProfileId }) => !replacement?.offersTraining || ownerProfileId === member.id,
  );
  return {
    transferredItems,
    cancelledItems,
    transferredClients,
    unassignedClients,
    transferredHorses,
    unassignedHorses,
  };
}

import type { BarnRecords } from "@/lib/records";
import { listHorses } from "@/lib/selectors";
import type { HorseRecord } from "@/services/api/types.generated";

/** Lists the horses that a client owns, or that a trainer is assigned to. */
export function listMemberHorses(records: BarnRecords, profileId: string): HorseRecord[] {
  return listHorses(records).filter(
    ({ ownerProfileId, assignedTrainerId }) =>
      ownerProfileId === profileId || assignedTrainerId === profileId,
  );
}

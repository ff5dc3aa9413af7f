import type { ReactNode } from "react";

import { HorseRow } from "@/components/booking/HorseRow";
import type { PickerOption } from "@/components/forms/Picker";
import { PickerRow } from "@/components/forms/PickerRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { LevelWarning } from "@/components/levels/LevelWarning";
import { RowGroup } from "@/components/lists/RowGroup";
import { useRiderCreation } from "@/components/membership/useRiderCreation";
import type { Profile } from "@/lib/core/records";
import { listMembers } from "@/lib/core/selectors";
import {
  countFreeSeats,
  listClassSeats,
  listWaitlist,
  type Rider,
} from "@/lib/group-classes/roster";
import { buildRider, buildSeatEntry } from "@/lib/group-classes/seats";
import { describeRosterMember } from "@/lib/memberships/roster";
import type { GroupClassProps } from "@/screens/classes/props";

interface RiderFieldsProps extends GroupClassProps {
  rider: Rider | undefined;
  onChange: (rider: Rider) => void;
}

/** Picks a client who has no seat in the class, and their horse. */
export function RiderFields({ groupClass, context, rider, onChange }: RiderFieldsProps): ReactNode {
  const { records, viewer } = context;
  const renderAddButton = useRiderCreation();
  const seatedIds = listClassSeats(records, groupClass.id).map((seat) => seat.clientProfileId);
  const waitlistedIds = listWaitlist(records, groupClass.id).map((entry) => entry.clientProfileId);
  const isFull = countFreeSeats(records, groupClass) === 0;

  function buildOption(client: Profile): PickerOption<string> {
    const option = buildProfileOption(client);
    if (seatedIds.includes(client.id))
      return { ...option, description: "Already in this class", isDisabled: true };
    if (waitlistedIds.includes(client.id))
      return { ...option, description: "On the waitlist", isDisabled: isFull };
    return { ...option, description: describeRosterMember(records, viewer, client) };
  }

  return (
    <>
      <RowGroup>
        <PickerRow
          title="Rider"
          icon="person-outline"
          options={listMembers(records, "client").map(buildOption)}
          value={rider?.clientProfileId}
          renderAddButton={renderAddButton}
          onChange={(profileId) => onChange(buildRider(context, groupClass, profileId))}
        />
        {rider && records.horses.length > 0 && (
          <HorseRow
            entry={buildSeatEntry(groupClass, rider)}
            onChange={(horseId) => onChange({ ...rider, horseId })}
          />
        )}
      </RowGroup>
      {rider && <LevelWarning rider={rider} classMinLevelId={groupClass.minLevelId} />}
    </>
  );
}

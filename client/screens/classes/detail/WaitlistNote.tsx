import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { IconNote } from "@/components/messages/IconNote";
import { isClientBusy, listOtherEntries } from "@/lib/booking-rules/rules";
import type { Rider } from "@/lib/group-classes/roster";
import { buildSeatEntry } from "@/lib/group-classes/seats";
import type { GroupClassProps } from "@/screens/classes/props";

interface WaitlistNoteProps extends GroupClassProps {
  rider: Rider;
}

/** Says how the waitlist works, or why it would skip `rider`. */
export function WaitlistNote({
  groupClass,
  context: { schedule },
  rider,
}: WaitlistNoteProps): ReactNode {
  const entry = buildSeatEntry(groupClass, rider);
  return isClientBusy(entry, listOtherEntries(entry, schedule)) ? (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message="Another lesson is booked at this time. While it stands, a free spot goes to the next rider."
    />
  ) : (
    <IconNote
      icon="notifications-outline"
      text="When a spot opens up, the first rider waiting gets it and is told."
    />
  );
}

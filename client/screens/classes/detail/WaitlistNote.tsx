import type { ReactNode } from "react";

import { CreditPreview } from "@/components/credits/CreditPreview";
import { Banner } from "@/components/messages/Banner";
import { IconNote } from "@/components/messages/IconNote";
import type { ClientLimitCode } from "@/lib/booking-rules/client-limits";
import { isClientBusy, listOtherEntries, findClientLimitConflict } from "@/lib/booking-rules/rules";
import { buildCreditBooking } from "@/lib/credits/preview";
import type { Rider } from "@/lib/group-classes/roster";
import { buildSeat, buildSeatEntry } from "@/lib/group-classes/seats";
import type { GroupClassProps } from "@/screens/classes/props";

const SKIP_REASONS: Partial<Record<ClientLimitCode, string>> = {
  class_staff_only: "The barn now picks the riders for this class.",
  level_too_low: "This class needs a higher level than yours.",
  upcoming_limit_reached: "You have as many upcoming lessons as the barn allows.",
};

interface WaitlistNoteProps extends GroupClassProps {
  rider: Rider;
}

/** Says how the waitlist works, or why it would skip `rider`. */
export function WaitlistNote({ groupClass, context, rider }: WaitlistNoteProps): ReactNode {
  const entry = buildSeatEntry(groupClass, rider);
  const limitCode = findClientLimitConflict(entry, context);
  const skipReason = limitCode && SKIP_REASONS[limitCode];
  if (skipReason) {
    const message = `${skipReason} Unless staff put you on the list, a free spot goes to the next rider.`;
    return <Banner tone="warning" icon="alert-circle-outline" message={message} />;
  }
  if (isClientBusy(entry, listOtherEntries(entry, context.schedule))) {
    const message =
      "Another lesson is booked at this time. While it stands, a free spot goes to the next rider.";
    return <Banner tone="warning" icon="alert-circle-outline" message={message} />;
  }
  // A promotion books one seat, also in a repeating class, so tuition does not cover it.
  const seat = buildCreditBooking({ ...buildSeat(groupClass, rider), repeatWeeks: null });
  return (
    <>
      <IconNote
        icon="notifications-outline"
        text="When a spot opens up, the first rider waiting gets it and is told."
      />
      <CreditPreview prefix="With a spot: " bookings={[seat]} />
    </>
  );
}

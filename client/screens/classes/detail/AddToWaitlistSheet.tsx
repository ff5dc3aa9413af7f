import { type ReactNode, useState } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import { Sheet } from "@/components/layout/Sheet";
import type { Rider } from "@/lib/group-classes/roster";
import { RiderFields } from "@/screens/classes/detail/RiderFields";
import { useJoinWaitlist } from "@/screens/classes/detail/useWaitlistActions";
import { WaitlistNote } from "@/screens/classes/detail/WaitlistNote";
import type { GroupClassSheetProps } from "@/screens/classes/props";

export function AddToWaitlistSheet({ onClose, ...props }: GroupClassSheetProps): ReactNode {
  const [rider, setRider] = useState<Rider>();
  const submit = useJoinWaitlist(props.groupClass.id, onClose);
  const footer = (
    <BookingFooter
      label="Put on the waitlist"
      status={submit}
      missingStep={rider ? undefined : "Pick a rider"}
      onPress={() => rider && submit.run(rider)}
    />
  );
  return (
    <Sheet title="Add to waitlist" footer={footer} onClose={onClose}>
      <RiderFields {...props} rider={rider} onChange={setRider} />
      {rider && <WaitlistNote {...props} rider={rider} />}
    </Sheet>
  );
}

import { type ReactNode, useState } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import { SeatWarnings } from "@/components/booking/SeatWarnings";
import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { Sheet } from "@/components/layout/Sheet";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { formatClassCount } from "@/lib/bookings/descriptions";
import { hasFollowingOccurrences, type SeriesScope } from "@/lib/bookings/series/series";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { listMembers } from "@/lib/core/selectors";
import type { Rider } from "@/lib/group-classes/roster";
import { assignSeatIds, planEnrollment } from "@/lib/group-classes/seats";
import { RiderFields } from "@/screens/classes/detail/RiderFields";
import { NoClientsSheet } from "@/screens/classes/NoClientsSheet";
import type { GroupClassSheetProps } from "@/screens/classes/props";
import { generateId } from "@/services/ids";

export function AddSeatSheet({ groupClass, context, onClose }: GroupClassSheetProps): ReactNode {
  const session = useProfileSession();
  const { records } = context;
  const [rider, setRider] = useState<Rider>();
  const [scope, setScope] = useState<SeriesScope>("single");
  const plan = rider && planEnrollment(context, groupClass, rider, scope);
  const seats = plan?.accepted ?? [];
  const conflict = seats.length === 0 ? plan?.skipped[0] : undefined;

  const submit = useAction(async () => {
    await session.enqueueMutations({
      type: "createBookings",
      payload: { bookings: assignSeatIds(seats, generateId) },
    });
    onClose();
  });

  if (listMembers(records, "client").length === 0) return <NoClientsSheet onClose={onClose} />;

  const footer = (
    <BookingFooter
      label={`Add to ${scope === "single" || conflict ? "this class" : formatClassCount(seats.length)}`}
      bookings={plan?.accepted}
      status={submit}
      missingStep={seats.length === 0 && !conflict ? "Pick a rider" : undefined}
      conflictMessage={conflict && CONFLICT_MESSAGES[conflict.code]}
      onPress={submit.run}
    />
  );

  return (
    <Sheet title="Add a rider" footer={footer} onClose={onClose}>
      {hasFollowingOccurrences(records.groupClasses, groupClass) && (
        <SeriesScopeControl scope={scope} onChange={setScope} />
      )}
      <RiderFields groupClass={groupClass} context={context} rider={rider} onChange={setRider} />
      {rider && plan && !conflict && <SeatWarnings rider={rider} plan={plan} />}
    </Sheet>
  );
}

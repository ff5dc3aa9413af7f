import { type ReactNode, useState } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import { HorseRow } from "@/components/booking/HorseRow";
import { SeatWarnings } from "@/components/booking/SeatWarnings";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useBookingForm } from "@/hooks/bookings/useBookingForm";
import { formatClassCount } from "@/lib/bookings/descriptions";
import { listOccurrencesInScope } from "@/lib/bookings/series/series";
import { describePatternDays } from "@/lib/bookings/series/series-descriptions";
import { findById } from "@/lib/core/collections";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { countFreeSeats } from "@/lib/group-classes/roster";
import { buildRider, buildSeatEntry, planEnrollment } from "@/lib/group-classes/seats";
import { ClassFrame } from "@/screens/classes/detail/ClassFrame";
import { SeatCountCard } from "@/screens/classes/detail/SeatCountCard";
import { useJoinWaitlist } from "@/screens/classes/detail/useWaitlistActions";
import { WaitlistNote } from "@/screens/classes/detail/WaitlistNote";
import type { GroupClassProps } from "@/screens/classes/props";
import { dateFormatter, formatDate } from "@/services/locale";

const CLIENT_CONFLICT_MESSAGES = {
  ...CONFLICT_MESSAGES,
  client_busy: "You already have a lesson then.",
};

/** Lets a client take a seat, or join the waitlist of a full class. */
export function EnrollmentForm(props: GroupClassProps): ReactNode {
  const { groupClass, context } = props;
  const { records, viewer } = context;
  const [rider, setRider] = useState(() => buildRider(context, groupClass, viewer.id));
  const [isRepeating, setIsRepeating] = useState(false);
  const { submit } = useBookingForm(undefined);
  const waitlistJoin = useJoinWaitlist(groupClass.id);

  const isFull = countFreeSeats(records, groupClass) === 0;
  const hasHorses = records.horses.length > 0;
  const lastClass = listOccurrencesInScope(records.groupClasses, groupClass, "following")
    .slice(1)
    .at(-1);
  const series = findById(records.series, groupClass.seriesId);
  const canRepeat = !isFull && series !== undefined && lastClass !== undefined;
  const plan = planEnrollment(context, groupClass, rider, isRepeating ? "following" : "single");
  const seatCount = plan.accepted.length;
  const conflict = seatCount === 0 ? plan.skipped[0] : undefined;

  const footer = isFull ? (
    <>
      <ErrorBanner message={submit.errorMessage} />
      <BookingFooter
        label="Join the waitlist"
        status={waitlistJoin}
        onPress={() => waitlistJoin.run(rider)}
      />
    </>
  ) : (
    <BookingFooter
      label={seatCount > 1 ? `Take a spot in ${formatClassCount(seatCount)}` : "Take a spot"}
      bookings={plan.accepted}
      status={submit}
      conflictMessage={conflict && CLIENT_CONFLICT_MESSAGES[conflict.code]}
      onPress={() => submit.run(plan.accepted)}
    />
  );

  return (
    <ClassFrame {...props} footer={footer}>
      <SeatCountCard {...props} />
      {(hasHorses || canRepeat) && (
        <RowGroup>
          {hasHorses && (
            <HorseRow
              entry={buildSeatEntry(groupClass, rider)}
              onChange={(horseId) => setRider({ ...rider, horseId })}
            />
          )}
          {canRepeat && (
            <SwitchRow
              title={`Ride every ${describePatternDays(series, dateFormatter)}`}
              subtitle={
                series.state === "openEnded"
                  ? "No end date"
                  : `Until ${formatDate(lastClass.date, "monthDay")}`
              }
              leading={<IconTile icon="repeat" tone="neutral" />}
              isOn={isRepeating}
              onChange={setIsRepeating}
            />
          )}
        </RowGroup>
      )}
      {isFull && <WaitlistNote {...props} rider={rider} />}
      {!isFull && !conflict && <SeatWarnings rider={rider} plan={plan} />}
    </ClassFrame>
  );
}

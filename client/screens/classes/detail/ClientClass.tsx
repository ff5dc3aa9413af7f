import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ClientLimitNotice } from "@/components/booking/ClientLimitNotice";
import { Button } from "@/components/buttons/Button";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IconNote } from "@/components/messages/IconNote";
import { useCanWrite } from "@/hooks/usePermissions";
import { useIsUnsent } from "@/hooks/useProfileSession";
import { findSignUpConflict, findClientLimitConflict } from "@/lib/booking-rules/rules";
import { describeRiderHorse } from "@/lib/bookings/descriptions";
import { formatOrdinal } from "@/lib/core/text";
import {
  findSeat,
  findWaitlistEntry,
  hasClassStarted,
  isForOtherClients,
} from "@/lib/group-classes/roster";
import { buildSeatEntry } from "@/lib/group-classes/seats";
import { ClassFrame } from "@/screens/classes/detail/ClassFrame";
import { EnrollmentForm } from "@/screens/classes/detail/EnrollmentForm";
import { SeatCountCard } from "@/screens/classes/detail/SeatCountCard";
import { useLeaveWaitlist } from "@/screens/classes/detail/useWaitlistActions";
import { WaitlistNote } from "@/screens/classes/detail/WaitlistNote";
import type { GroupClassProps } from "@/screens/classes/props";
import type { BookingRecord, WaitlistEntryRecord } from "@/types/api.generated";

/** A booked class as a client sees it. */
export function ClientClass(props: GroupClassProps): ReactNode {
  const hasWriteAccess = useCanWrite();
  const { groupClass } = props;
  const { records, schedule, viewer, now } = props.context;
  const seat = findSeat(records, groupClass.id, viewer.id);
  const waitlistEntry = findWaitlistEntry(records, groupClass.id, viewer.id);
  const isStarted = hasClassStarted(groupClass, now);
  const isInAudience = !isForOtherClients(records, groupClass, viewer.id);
  const seatEntry = buildSeatEntry(groupClass, { clientProfileId: viewer.id, horseId: null });
  const limitCode = findClientLimitConflict(seatEntry, props.context);
  const isOnHold = findSignUpConflict(seatEntry, schedule) !== null;
  const isOpen = isInAudience && !isStarted && !isOnHold;

  if (seat) return <SeatedClass {...props} seat={seat} />;
  if (waitlistEntry && !isStarted) return <WaitlistedClass {...props} entry={waitlistEntry} />;
  if (hasWriteAccess && isOpen && !limitCode) return <EnrollmentForm {...props} />;
  return (
    <ClassFrame {...props}>
      <SeatCountCard {...props} />
      {isOpen && limitCode && (
        <ClientLimitNotice codes={[limitCode]} trainerProfileId={groupClass.trainerProfileId} />
      )}
      {isStarted && <IconNote icon="time-outline" text="Sign-up closed when the class started." />}
      {!isStarted && isOnHold && (
        <IconNote
          icon="pause-circle-outline"
          text="Sign-up is on hold. Ask the barn if you’d like a spot."
        />
      )}
      {!isStarted && !isOnHold && !isInAudience && (
        <IconNote
          icon="information-circle-outline"
          text="This class is for its trainer’s clients. Ask the barn if you’d like a spot."
        />
      )}
    </ClassFrame>
  );
}

function SeatedClass({ seat, ...props }: GroupClassProps & { seat: BookingRecord }): ReactNode {
  const navigation = useNavigation();
  const isUnsent = useIsUnsent(seat.id);
  const openSeat = (): void =>
    navigation.navigate("BookingDetail", { bookingId: seat.id }, { pop: true });

  return (
    <ClassFrame {...props} footer={<Button label="View your spot" onPress={openSeat} />}>
      <RowGroup>
        <ListRow
          leading={
            isUnsent ? (
              <IconTile icon="cloud-offline-outline" tone="neutral" />
            ) : (
              <IconTile icon="checkmark-circle" />
            )
          }
          title={isUnsent ? "Your spot isn’t sent yet" : "You’re in this class"}
          subtitle={describeRiderHorse(seat.horseName)}
        />
      </RowGroup>
      <SeatCountCard {...props} />
    </ClassFrame>
  );
}

function WaitlistedClass({
  entry,
  ...props
}: GroupClassProps & { entry: WaitlistEntryRecord }): ReactNode {
  const removal = useLeaveWaitlist();
  const hasWriteAccess = useCanWrite();
  const hasPosition = entry.position > 0;
  const footer = hasWriteAccess && (
    <>
      <ErrorBanner message={removal.errorMessage} />
      <Button
        label="Leave the waitlist"
        variant="danger"
        isPending={removal.isPending}
        onPress={() => removal.run(entry)}
      />
    </>
  );

  return (
    <ClassFrame {...props} footer={footer}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="hourglass-outline" tone="class" />}
          title={
            hasPosition
              ? `You’re ${formatOrdinal(entry.position)} on the waitlist`
              : "Joining the waitlist"
          }
          subtitle={hasPosition ? undefined : "You’ll see your place in line once this is sent."}
        />
      </RowGroup>
      <SeatCountCard {...props} />
      <WaitlistNote {...props} rider={entry} />
    </ClassFrame>
  );
}

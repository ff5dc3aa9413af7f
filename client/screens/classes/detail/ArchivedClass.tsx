import type { ReactNode } from "react";

import { Avatar } from "@/components/images/Avatar";
import { Screen } from "@/components/layout/Screen";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { StatusChip } from "@/components/messages/StatusChip";
import { useStoredSeats } from "@/hooks/bookings/useHistory";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findBookingStatus } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import { sortByName } from "@/lib/core/collections";
import { describeQueryError } from "@/lib/core/error-messages";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { isStaff } from "@/lib/permissions";
import { formatBookingTime, formatDate } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

/** Shows a class that is too old for the store from its seats, which the phone keeps at any age. */
export function ArchivedClass({ groupClassId }: { groupClassId: string }): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const query = useStoredSeats(groupClassId);
  const seats = query.data;
  if (!seats) {
    return (
      <Screen title="Class">
        <ErrorBanner message={describeQueryError(query)} onRetry={() => void query.refetch()} />
      </Screen>
    );
  }

  // A cancelled seat keeps the time that the class had then.
  const seat = seats.find(({ state }) => state === "booked") ?? seats[0];
  if (!seat) {
    return (
      <UnavailableScreen
        screenTitle="Class"
        title="This class isn’t here"
        message="It may not have reached this phone yet."
      />
    );
  }

  const trainerName = getProfileName(records, seat.trainerProfileId);
  const sortedSeats = sortByName(seats, ({ clientProfileId }) =>
    getProfileName(records, clientProfileId),
  );
  return (
    <Screen
      title={seat.groupClassTitle ?? "Class"}
      subtitle={`${formatDate(seat.date, "short")}, ${formatBookingTime(seat)}`}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={trainerName} size={38} />}
          title={trainerName}
          subtitle={findLocationName(records, seat) ?? "At the barn"}
        />
      </RowGroup>
      <Section title={isStaff(viewer) ? "Riders" : "Your spot"}>
        <RowGroup>
          {sortedSeats.map((row) => (
            <ArchivedSeatRow key={row.id} seat={row} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function ArchivedSeatRow({ seat }: { seat: BookingRecord }): ReactNode {
  const records = useRecords();
  const openRoute = useOpenRoute();
  const name = getProfileName(records, seat.clientProfileId);
  const status = findBookingStatus(records, seat, false);
  return (
    <ListRow
      leading={<Avatar name={name} size={38} />}
      title={name}
      subtitle={joinDetails(
        seat.horseName && `On ${seat.horseName}`,
        seat.attendance === "present" && "Present",
      )}
      trailing={status && <StatusChip {...status} />}
      onPress={() => openRoute({ name: "BookingDetail", params: { bookingId: seat.id } })}
    />
  );
}

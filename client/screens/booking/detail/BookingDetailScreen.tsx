import type { ReactNode } from "react";

import { NearestFreeTimes } from "@/components/booking/NearestFreeTimes";
import { Button } from "@/components/buttons/Button";
import { RidersToCallSection } from "@/components/contacts/RidersToCall";
import { StaffContactRows } from "@/components/contacts/StaffContactRows";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { ProblemBanners } from "@/components/schedule/ProblemBanners";
import { StatusBanners } from "@/components/status/StatusBanners";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { useRiderName } from "@/hooks/accounts/useRiderName";
import { useBookAgain } from "@/hooks/bookings/useBookAgain";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useBooking } from "@/hooks/bookings/useHistory";
import { useCanWrite } from "@/hooks/usePermissions";
import { hasEnded } from "@/lib/bookings/agenda";
import { getBookingTypeName } from "@/lib/bookings/descriptions";
import { joinDetails } from "@/lib/core/text";
import { isStaff } from "@/lib/permissions";
import { getBookingActions } from "@/screens/booking/detail/booking-actions";
import { BookingDetailRows } from "@/screens/booking/detail/BookingDetailRows";
import { BookingSummary } from "@/screens/booking/detail/BookingSummary";
import { NoShowSwitch, WaiveSwitch } from "@/screens/booking/detail/BookingSwitches";
import { CalendarRow } from "@/screens/booking/detail/CalendarRow";
import { CancellationDetails } from "@/screens/booking/detail/CancellationDetails";
import { ChangeButtons } from "@/screens/booking/detail/ChangeButtons";
import { MissingBooking } from "@/screens/booking/detail/MissingBooking";
import { RiderCard } from "@/screens/booking/detail/RiderCard";
import { TrainingOutcomeRow } from "@/screens/booking/detail/TrainingOutcomeRow";
import type { BookingRecord } from "@/types/api.generated";
import type { ScreenProps } from "@/types/routes";

export function BookingDetailScreen({ route }: ScreenProps<"BookingDetail">): ReactNode {
  const { booking, errorMessage, retry } = useBooking(route.params.bookingId);
  if (booking) return <BookingDetail key={booking.id} booking={booking} />;
  return (
    <Screen title="Booking">
      <StatusBanners />
      <ErrorBanner message={errorMessage} onRetry={retry} />
      {booking === null && <MissingBooking bookingId={route.params.bookingId} />}
    </Screen>
  );
}

function BookingDetail({ booking }: { booking: BookingRecord }): ReactNode {
  const context = useBookingContext();
  const { barn } = context.records;
  const actions = getBookingActions(booking, context, useCanWrite());
  const bookAgain = useBookAgain();
  const riderName = useRiderName();
  const canReplace = actions.canBookAgain && booking.conflictCode !== null;
  // Staff can still change an ended booking, but that is no longer the screen's main action.
  const isChangePrimary = actions.canCancel && !hasEnded(booking, context.now);
  const changeButtons = <ChangeButtons booking={booking} canMove={actions.canMove} />;

  function renderFooter(): ReactNode {
    if (isChangePrimary) return changeButtons;
    if (canReplace || !actions.canBookAgain) return null;
    return <Button label="Book again" icon="repeat" onPress={() => bookAgain(booking)} />;
  }

  return (
    <Screen
      title={getBookingTypeName(booking)}
      subtitle={joinDetails(riderName, barn.name)}
      footer={renderFooter()}
    >
      <StatusBanners hasOwnCallList />
      <BookingSummary booking={booking} />
      <RidersToCallSection occurrenceId={booking.id} />
      <ProblemBanners occurrence={booking} />
      <TimeZoneNote />
      {actions.isLockedByStart && (
        <Banner
          tone="neutral"
          icon="time-outline"
          message="It has started, so only your trainer or the barn can move or cancel it."
        />
      )}
      {booking.state === "cancelled" && <CancellationDetails booking={booking} />}
      {canReplace && <NearestFreeTimes booking={booking} />}
      {actions.canMarkTraining && <TrainingOutcomeRow booking={booking} />}
      {actions.canMarkNoShow && <NoShowSwitch booking={booking} />}
      {isStaff(context.viewer) && <RiderCard booking={booking} />}
      <BookingDetailRows booking={booking} actions={actions} />
      <StaffContactRows trainerProfileId={booking.trainerProfileId} />
      {actions.canWaive && <WaiveSwitch booking={booking} />}
      {(actions.canAddToCalendar || isChangePrimary) && (
        <RowGroup>
          {actions.canAddToCalendar && <CalendarRow booking={booking} />}
          {isChangePrimary && (
            <ListRow
              leading={<IconTile icon="repeat" />}
              title="Book again"
              onPress={() => bookAgain(booking)}
            />
          )}
        </RowGroup>
      )}
      {actions.canCancel && !isChangePrimary && changeButtons}
    </Screen>
  );
}

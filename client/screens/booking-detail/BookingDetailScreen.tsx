import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { IllustratedMessage } from "@/components/IllustratedMessage";
import { SignpostScene } from "@/components/illustrations/SignpostScene";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { StatusBanners } from "@/components/status/StatusBanners";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { useBookAgain } from "@/hooks/useBookAgain";
import { useAccess } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useProfileSession";
import { useRuleContext } from "@/hooks/useRuleContext";
import { canWrite } from "@/lib/access";
import { hasEnded } from "@/lib/agenda";
import { getBookingPermissions } from "@/lib/booking-detail/permissions";
import { getBookingTypeName } from "@/lib/format/bookings";
import type { ScreenProps } from "@/navigation/stack";
import { BookingDetailRows } from "@/screens/booking-detail/BookingDetailRows";
import { BookingSummary } from "@/screens/booking-detail/BookingSummary";
import { CalendarRow } from "@/screens/booking-detail/CalendarRow";
import { CancellationDetails } from "@/screens/booking-detail/CancellationDetails";
import { ChangeButtons } from "@/screens/booking-detail/ChangeButtons";
import { NearestFreeTimes } from "@/screens/booking-detail/NearestFreeTimes";
import { NoShowSwitch } from "@/screens/booking-detail/NoShowSwitch";
import { useBooking } from "@/screens/booking-detail/useBooking";
import type { BookingRecord } from "@/services/api/types.generated";

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<"BookingDetail">): ReactNode {
  const { booking, isLoading } = useBooking(route.params.bookingId);
  if (booking) return <BookingDetail key={booking.id} booking={booking} />;
  return (
    <Screen title="Booking">
      <StatusBanners />
      {!isLoading && (
        <IllustratedMessage
          illustration={<SignpostScene />}
          title="This booking isn’t here"
          message="It may have gone to another trainer, or not have reached this phone yet."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

function BookingDetail({ booking }: { booking: BookingRecord }): ReactNode {
  const { barn } = useRecords();
  const context = useRuleContext();
  const permissions = getBookingPermissions(booking, context, canWrite(useAccess()));
  const bookAgain = useBookAgain();
  const canReplace = permissions.canBookAgain && booking.conflictCode !== null;
  // Staff can still change an ended booking, but that is no longer the screen's main action.
  const isChangePrimary = permissions.canCancel && !hasEnded(booking, context.now);
  const changeButtons = <ChangeButtons booking={booking} canMove={permissions.canMove} />;

  function renderFooter(): ReactNode {
    if (isChangePrimary) return changeButtons;
    if (canReplace || !permissions.canBookAgain) return null;
    return <Button label="Book again" icon="repeat" onPress={() => bookAgain(booking)} />;
  }

  return (
    <Screen title={getBookingTypeName(booking)} subtitle={barn.name} footer={renderFooter()}>
      <StatusBanners />
      <BookingSummary booking={booking} />
      <TimeZoneNote />
      {permissions.isLockedByStart && (
        <Banner
          tone="neutral"
          icon="time-outline"
          message="It has started, so only your trainer or the barn can move or cancel it."
        />
      )}
      {booking.state === "cancelled" && <CancellationDetails booking={booking} />}
      {canReplace && (
        <Card>
          <NearestFreeTimes booking={booking} />
        </Card>
      )}
      {permissions.canMarkNoShow && <NoShowSwitch booking={booking} />}
      <BookingDetailRows booking={booking} permissions={permissions} />
      {(permissions.canAddToCalendar || isChangePrimary) && (
        <RowGroup>
          {permissions.canAddToCalendar && <CalendarRow booking={booking} />}
          {isChangePrimary && (
            <ListRow
              leading={<IconTile icon="repeat" />}
              title="Book again"
              onPress={() => bookAgain(booking)}
            />
          )}
        </RowGroup>
      )}
      {permissions.canCancel && !isChangePrimary && changeButtons}
    </Screen>
  );
}

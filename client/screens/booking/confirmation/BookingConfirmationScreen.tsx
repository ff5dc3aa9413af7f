import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useEffect } from "react";

import { SkippedDates } from "@/components/booking/SkippedDates";
import { Button } from "@/components/buttons/Button";
import { Screen } from "@/components/layout/Screen";
import { BookingCard } from "@/components/schedule/BookingCard";
import { AccessBanner } from "@/components/status/AccessBanner";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";
import { useRiderName } from "@/hooks/accounts/useRiderName";
import { useBookAgain } from "@/hooks/bookings/useBookAgain";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useProfileState, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { joinDetails } from "@/lib/core/text";
import { ConfirmationDetails } from "@/screens/booking/confirmation/ConfirmationDetails";
import { ConfirmationHeading } from "@/screens/booking/confirmation/ConfirmationHeading";
import {
  type ConfirmationStatus,
  summarizeConfirmation,
} from "@/screens/booking/confirmation/summary";
import type { ScreenProps } from "@/types/routes";

const FEEDBACK_TYPES: Record<ConfirmationStatus, NotificationFeedbackType> = {
  unsent: NotificationFeedbackType.Success,
  booked: NotificationFeedbackType.Success,
  partlyBooked: NotificationFeedbackType.Warning,
  cancelled: NotificationFeedbackType.Warning,
  notBooked: NotificationFeedbackType.Error,
};

export function BookingConfirmationScreen({
  navigation,
  route,
}: ScreenProps<"BookingConfirmation">): ReactNode {
  const openTab = useOpenTab();
  const riderName = useRiderName();
  const bookAgain = useBookAgain();
  const records = useRecords();
  const unsentIds = useProfileState((state) => state.unsentIds);
  const { status, bookings, conflicts, cancelledBooking } = summarizeConfirmation(
    records,
    unsentIds,
    route.params.bookingIds,
  );
  const [firstBooking] = bookings;
  const refusedBooking = findById(records.bookings, conflicts[0]?.id);

  useEffect(() => {
    void notificationAsync(FEEDBACK_TYPES[status]);
  }, [status]);

  const footer = refusedBooking ? (
    <Button
      label={refusedBooking.kind === "training" ? "Pick another day" : "Pick another time"}
      onPress={() => bookAgain(refusedBooking)}
    />
  ) : (
    <Button label="Done" onPress={() => openTab({ screen: "Home" })} />
  );
  return (
    <Screen
      title="Your booking"
      subtitle={joinDetails(riderName, records.barn.name)}
      footer={footer}
    >
      <AccessBanner />
      <ConfirmationHeading status={status} />
      <SkippedDates title="No longer free" skipped={conflicts} />
      {status === "notBooked" &&
        (refusedBooking ? (
          <ConfirmationDetails booking={refusedBooking} dates={conflicts.map(({ date }) => date)} />
        ) : (
          <UnsavedChangesBanner />
        ))}
      {status === "cancelled" && cancelledBooking && (
        <BookingCard
          booking={cancelledBooking}
          lead="date"
          onPress={() => navigation.replace("BookingDetail", { bookingId: cancelledBooking.id })}
        />
      )}
      {firstBooking && (
        <>
          <ConfirmationDetails booking={firstBooking} dates={bookings.map(({ date }) => date)} />
          <TimeZoneNote />
          <Button
            variant="plain"
            label={bookings.length > 1 ? "View the first one" : "View or change"}
            onPress={() => navigation.replace("BookingDetail", { bookingId: firstBooking.id })}
          />
        </>
      )}
    </Screen>
  );
}

import type { ReactNode } from "react";

import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { hasStarted } from "@/lib/booking-rules/rules";
import { isLateToCancel } from "@/lib/bookings/cancellation";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { findById } from "@/lib/core/collections";
import { ERROR_MESSAGES } from "@/lib/core/error-messages";
import { isStaffForBooking } from "@/lib/permissions";
import { LateMoveOffer } from "@/screens/booking/move/LateMoveOffer";
import { MoveBookingForm } from "@/screens/booking/move/MoveBookingForm";
import type { BookingRecord } from "@/types/api.generated";
import type { ScreenProps } from "@/types/routes";

function findRefusalMessage(booking: BookingRecord, context: BookingContext): string | undefined {
  if (booking.state === "cancelled") return ERROR_MESSAGES.booking_cancelled;
  if (booking.groupClassId)
    return "A spot moves only with its class. Cancel it and take a spot in another class.";
  if (isStaffForBooking(context.viewer, booking)) return undefined;
  if (hasStarted(buildBookingEntry(booking), context)) return ERROR_MESSAGES.booking_started;
  return undefined;
}

export function MoveBookingScreen({ route }: ScreenProps<"MoveBooking">): ReactNode {
  const context = useBookingContext();
  const booking = findById(context.records.bookings, route.params.bookingId);
  const refusalMessage = booking && findRefusalMessage(booking, context);
  if (booking && !refusalMessage) {
    if (isLateToCancel(booking, context)) return <LateMoveOffer booking={booking} />;
    const isStaff = isStaffForBooking(context.viewer, booking);
    return <MoveBookingForm booking={booking} context={{ ...context, isStaff }} />;
  }
  return (
    <UnavailableScreen
      screenTitle="Move booking"
      title="This can’t be moved"
      message={refusalMessage ?? "The booking is too old or is no longer yours."}
    />
  );
}

import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { DatedHeading } from "@/components/calendar/DatedHeading";
import { StatusChip } from "@/components/messages/StatusChip";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useIsUnsent } from "@/hooks/useProfileSession";
import { getBookingTone } from "@/lib/bookings/descriptions";
import { findRepeatLabel } from "@/lib/bookings/series/series-descriptions";
import { countMinutesBetween } from "@/lib/core/dates";
import { formatLength, joinDetails } from "@/lib/core/text";
import { getDetailHeading, getDetailStatus } from "@/screens/booking/detail/descriptions";
import { dateFormatter, formatBookingTime, formatDate } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

export function BookingSummary({ booking }: { booking: BookingRecord }): ReactNode {
  const context = useBookingContext();
  const { records, viewer } = context;
  const isUnsent = useIsUnsent(booking.id);
  const { date, start, end } = booking;
  const isCancelled = booking.state === "cancelled";
  const repeatLabel = isCancelled ? undefined : findRepeatLabel(booking, dateFormatter);
  const tone = getBookingTone(records, booking);
  return (
    <Card accent={tone} gap="m">
      <DatedHeading
        date={date}
        tone={tone}
        title={getDetailHeading(records, booking, viewer)}
        timeText={formatBookingTime(booking)}
        dateText={joinDetails(
          formatDate(date, "monthDayYear"),
          start && end && formatLength(countMinutesBetween(start, end)),
        )}
        isCancelled={isCancelled}
      />
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        <StatusChip {...getDetailStatus(records, booking, isUnsent, context)} />
        {repeatLabel !== undefined && <StatusChip label={repeatLabel} tone="neutral" />}
      </Box>
    </Card>
  );
}

import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { DateTile } from "@/components/calendar/DateTile";
import { StatusChip } from "@/components/messages/StatusChip";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useProfileState } from "@/hooks/useProfileSession";
import { getBookingTone } from "@/lib/bookings/descriptions";
import { findRepeatLabel } from "@/lib/bookings/series/series-descriptions";
import { countMinutesBetween } from "@/lib/core/dates";
import { joinDetails } from "@/lib/core/text";
import { getDetailHeading, getDetailStatus } from "@/screens/booking/detail/descriptions";
import { dateFormatter, formatBookingTime, formatDate } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

export function BookingSummary({ booking }: { booking: BookingRecord }): ReactNode {
  const context = useBookingContext();
  const { records, viewer } = context;
  const isUnsent = useProfileState(({ unsentIds }) => unsentIds.has(booking.id));
  const { date, start, end } = booking;
  const isCancelled = booking.state === "cancelled";
  const repeatLabel = isCancelled ? undefined : findRepeatLabel(booking, dateFormatter);
  const tone = getBookingTone(records, booking);
  return (
    <Card accent={tone} gap="m">
      <Box flexDirection="row" alignItems="center" gap="l">
        <DateTile date={date} tone={tone} />
        <Box flex={1} gap="xs">
          <Text role="heading" variant="title">
            {getDetailHeading(records, booking, viewer)}
          </Text>
          <Text variant="strong" textDecorationLine={isCancelled ? "line-through" : "none"}>
            {formatBookingTime(booking)}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              formatDate(date, "monthDayYear"),
              start && end && `${countMinutesBetween(start, end)} min`,
            )}
          </Text>
        </Box>
      </Box>
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        <StatusChip {...getDetailStatus(records, booking, isUnsent, context)} />
        {repeatLabel !== undefined && <StatusChip label={repeatLabel} tone="neutral" />}
      </Box>
    </Card>
  );
}

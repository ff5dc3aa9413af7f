import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { DateTile } from "@/components/calendar/DateTile";
import { StatusChip } from "@/components/messages/StatusChip";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useProfileState, useRecords } from "@/hooks/useProfileSession";
import { getBookingTone } from "@/lib/bookings/descriptions";
import { findRepeatLabel } from "@/lib/bookings/series/series-descriptions";
import { countMinutesBetween } from "@/lib/core/dates";
import { joinDetails } from "@/lib/core/text";
import { getDetailHeading, getDetailStatus } from "@/screens/booking/detail/descriptions";
import { dateFormatter, formatBookingTime, formatDate } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

export function BookingSummary({ booking }: { booking: BookingRecord }): ReactNode {
  const records = useRecords();
  const context = useRuleContext();
  const isUnsent = useProfileState(({ unsentIds }) => unsentIds.has(booking.id));
  const { date, start, end } = booking;
  const repeatLabel = findRepeatLabel(booking, dateFormatter);
  const tone = getBookingTone(records, booking);
  return (
    <Card accent={tone} gap="m">
      <Box flexDirection="row" alignItems="center" gap="l">
        <DateTile date={date} tone={tone} />
        <Box flex={1} gap="xs">
          <Text role="heading" variant="title">
            {getDetailHeading(records, booking)}
          </Text>
          <Text
            variant="strong"
            textDecorationLine={booking.state === "cancelled" ? "line-through" : "none"}
          >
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

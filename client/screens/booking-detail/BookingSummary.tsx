import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { useProfileState, useRecords } from "@/hooks/useProfileSession";
import { useRuleContext } from "@/hooks/useRuleContext";
import { getDetailHeading, getDetailStatus } from "@/lib/booking-detail/descriptions";
import { countMinutesBetween } from "@/lib/dates";
import { formatBookingTime, getBookingTone } from "@/lib/format/bookings";
import { formatDate } from "@/lib/format/dates";
import { REPEAT_LABELS } from "@/lib/format/labels";
import { joinDetails } from "@/lib/format/text";
import type { BookingRecord } from "@/services/api/types.generated";

export function BookingSummary({ booking }: { booking: BookingRecord }): ReactNode {
  const records = useRecords();
  const context = useRuleContext();
  const isUnsent = useProfileState(({ unsentIds }) => unsentIds.has(booking.id));
  const { date, start, end, repeatWeeks } = booking;
  const tone = getBookingTone(records, booking);
  return (
    <Card accent={tone} gap="m">
      <Box flexDirection="row" alignItems="center" gap="l">
        <Box
          aria-hidden
          minWidth={64}
          alignItems="center"
          padding="m"
          borderRadius="cell"
          backgroundColor={`${tone}Tint`}
        >
          <Text variant="caption" color={tone}>
            {formatDate(date, "weekday")}
          </Text>
          <Text variant="display" color={tone}>
            {formatDate(date, "day")}
          </Text>
        </Box>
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
        {repeatWeeks !== null && <StatusChip label={REPEAT_LABELS[repeatWeeks]} tone="neutral" />}
      </Box>
    </Card>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { BrandGradient } from "@/components/base/BrandGradient";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { ProblemMark } from "@/components/schedule/ProblemMark";
import { useProblemDescriptions } from "@/hooks/bookings/useScheduleProblems";
import { useBarnTime } from "@/hooks/useClock";
import { useIsUnsent, useRecords } from "@/hooks/useProfileSession";
import { getActivityName, UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import { findRepeatLabel } from "@/lib/bookings/series/series-descriptions";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { getProfileName } from "@/lib/core/selectors";
import { formatCountdown } from "@/screens/home/client/countdown";
import { dateFormatter, formatRelativeDate, formatTime } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

export function NextRideCard({ booking }: { booking: BookingRecord }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const problemDescriptions = useProblemDescriptions(booking);
  const now = useBarnTime();
  const isUnsent = useIsUnsent(booking.id);
  const start = { date: booking.date, time: booking.start ?? WHOLE_DAY.start };
  const repeatLabel = findRepeatLabel(booking, dateFormatter);
  const badgeLabel = isUnsent ? UNSENT_STATUS.label : repeatLabel;
  return (
    <Touchable onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}>
      <BrandGradient padding="l" gap="xs" borderRadius="highlight">
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
          <Text variant="label" color="onBrandSecondary" flexGrow={1}>
            Next ride · {formatCountdown(start, now)}
          </Text>
          {badgeLabel ? <Badge label={badgeLabel} /> : null}
        </Box>
        <Text variant="display" color="onBrand">
          {formatRelativeDate(start.date, now.date)}, {formatTime(start.time)}
        </Text>
        <Text color="onBrand">
          {getActivityName(records, booking)} with{" "}
          {getProfileName(records, booking.trainerProfileId)}
        </Text>
        {problemDescriptions.map((description) => (
          <ProblemMark key={description} description={description} />
        ))}
        <Box flexDirection="row" gap="s" marginTop="s">
          <DetailTile label="Your horse" value={booking.horseName ?? "None yet"} />
          <DetailTile label="Where" value={findLocationName(records, booking) ?? "At the barn"} />
        </Box>
      </BrandGradient>
    </Touchable>
  );
}

function Badge({ label }: { label: string }): ReactNode {
  return (
    <Box
      paddingHorizontal="m"
      paddingVertical="xs"
      borderRadius="round"
      backgroundColor="brandSurface"
    >
      <Text variant="caption" color="onBrand">
        {label}
      </Text>
    </Box>
  );
}

function DetailTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Box flex={1} padding="m" borderRadius="card" backgroundColor="brandSurface">
      <Text variant="secondary" color="onBrand">
        {label}
      </Text>
      <Text variant="strong" color="onBrand" numberOfLines={3}>
        {value}
      </Text>
    </Box>
  );
}

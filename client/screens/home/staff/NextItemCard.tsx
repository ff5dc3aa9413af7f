import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { BrandGradient } from "@/components/base/BrandGradient";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { CallButton } from "@/components/contacts/CallButton";
import { ProblemMark } from "@/components/schedule/ProblemMark";
import { useProblemDescriptions } from "@/hooks/bookings/useScheduleProblems";
import { useBarnTime } from "@/hooks/useClock";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useIsUnsent, useProfile, useRecords } from "@/hooks/useProfileSession";
import { type AgendaItem, buildItemEntry, getDetailRoute } from "@/lib/bookings/agenda";
import { getActivityName, getBookingTitle, UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import type { BarnTime } from "@/lib/core/barn-time";
import { countTakenSeats, getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { formatRelativeDate, formatTime } from "@/services/locale";

function describeTiming(item: AgendaItem, now: BarnTime): string {
  const { date, start, end } = buildItemEntry(item);
  if (date !== now.date)
    return `Next · ${formatRelativeDate(date, now.date)}, ${formatTime(start)}`;
  return start > now.time ? `Next · ${formatTime(start)}` : `Now · until ${formatTime(end)}`;
}

/** The lesson or class that is in progress, or else the next one. */
export function NextItemCard({ item }: { item: AgendaItem }): ReactNode {
  const openRoute = useOpenRoute();
  const records = useRecords();
  const viewer = useProfile();
  const now = useBarnTime();
  const problemDescriptions = useProblemDescriptions(item);
  const isUnsent = useIsUnsent(item.id);
  const isLesson = item.type === "booking";
  const title = isLesson
    ? getBookingTitle(records, item, viewer)
    : `${item.title} · ${countTakenSeats(records, item.id)} of ${item.capacity}`;
  const details = joinDetails(
    isLesson ? getActivityName(records, item) : "Class",
    item.trainerProfileId !== viewer.id && getProfileName(records, item.trainerProfileId),
    findLocationName(records, item),
  );
  return (
    <BrandGradient flexDirection="row" alignItems="center" borderRadius="highlight">
      <Touchable flex={1} padding="l" gap="xs" onPress={() => openRoute(getDetailRoute(item))}>
        <Text variant="label" color="onBrandSecondary">
          {describeTiming(item, now)}
        </Text>
        <Text variant="title" color="onBrand">
          {title}
        </Text>
        <Text color="onBrand">{details}</Text>
        {isUnsent && (
          <Text variant="label" color="onBrandSecondary">
            {UNSENT_STATUS.label}
          </Text>
        )}
        {problemDescriptions.map((description) => (
          <ProblemMark key={description} description={description} />
        ))}
      </Touchable>
      {isLesson && (
        <Box paddingRight="l">
          <CallButton
            profileId={item.clientProfileId}
            color="onBrand"
            backgroundColor="brandSurface"
          />
        </Box>
      )}
    </BrandGradient>
  );
}

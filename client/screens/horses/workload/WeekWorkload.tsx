import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { IconButton } from "@/components/buttons/IconButton";
import { RowGroup } from "@/components/lists/RowGroup";
import { IconNote } from "@/components/messages/IconNote";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useProfile } from "@/hooks/useProfileSession";
import { getBookingWindow } from "@/lib/booking-rules/rules";
import { getWeekStart, includesDate, listDates, shiftDate } from "@/lib/core/dates";
import { getDayLoad } from "@/lib/horses/workload";
import { isTrainer } from "@/lib/permissions";
import { WorkloadRow } from "@/screens/horses/workload/WorkloadRow";
import { FIRST_WEEKDAY, formatDate, formatDateRange } from "@/services/locale";
import type { HorseRecord } from "@/types/api.generated";

const WEEK_BUTTONS = [
  { step: -1, icon: "chevron-back", label: "Previous week" },
  { step: 1, icon: "chevron-forward", label: "Next week" },
] as const;

interface WeekWorkloadProps {
  horses: HorseRecord[];
  onOpenHorse?: (horseId: string) => void;
}

/** A grid of each horse's rides by day, paged by week. */
export function WeekWorkload({ horses, onOpenHorse }: WeekWorkloadProps): ReactNode {
  const context = useRuleContext();
  const { schedule, now } = context;
  const viewer = useProfile();
  const [weekOffset, setWeekOffset] = useState(0);
  const startDate = shiftDate(getWeekStart(now.date, FIRST_WEEKDAY), 7 * weekOffset);
  const dates = listDates(startDate, 7);
  // Before the booking window the store lacks bookings, so the counts would be too low.
  const bounds = getBookingWindow(context);
  return (
    <Box gap="s">
      <Box flexDirection="row" alignItems="center">
        <Text role="heading" variant="section" flex={1}>
          {formatDateRange(startDate, shiftDate(startDate, 6))}
        </Text>
        {WEEK_BUTTONS.map(({ step, ...buttonProps }) => (
          <IconButton
            key={step}
            {...buttonProps}
            color="text"
            isDisabled={!includesDate(bounds, shiftDate(startDate, 7 * step))}
            onPress={() => setWeekOffset(weekOffset + step)}
          />
        ))}
      </Box>
      <RowGroup>
        <DateLabels dates={dates} today={now.date} />
        {horses.map((horse) => (
          <WorkloadRow
            key={horse.id}
            horseName={horse.name}
            loads={dates.map((date) => getDayLoad(schedule, horse, date))}
            onPress={onOpenHorse && (() => onOpenHorse(horse.id))}
          />
        ))}
      </RowGroup>
      <IconNote
        icon="moon-outline"
        text="Each day shows rides out of the daily maximum. A moon marks a rest day."
      />
      {isTrainer(viewer) && startDate < now.date && (
        <IconNote icon="eye-off-outline" text="Days before today count only your own lessons." />
      )}
    </Box>
  );
}

function DateLabels({ dates, today }: { dates: string[]; today: string }): ReactNode {
  return (
    <Box aria-hidden flexDirection="row" gap="xs" paddingHorizontal="m" paddingVertical="s">
      {dates.map((date) => {
        const isToday = date === today;
        return (
          <Box
            key={date}
            flex={1}
            alignItems="center"
            paddingVertical="xs"
            borderRadius="card"
            backgroundColor={isToday ? "primary" : "transparent"}
          >
            <Text
              variant="caption"
              color={isToday ? "onPrimary" : "secondaryText"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatDate(date, "weekday")}
            </Text>
            <Text
              variant="strong"
              color={isToday ? "onPrimary" : "text"}
              maxFontSizeMultiplier={1.5}
            >
              {formatDate(date, "day")}
            </Text>
          </Box>
        );
      })}
    </Box>
  );
}

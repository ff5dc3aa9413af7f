import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Chip } from "@/components/buttons/Chip";
import { DateSheet } from "@/components/calendar/DateSheet";
import { WeekStrip } from "@/components/calendar/WeekStrip";
import { useRuleContext } from "@/hooks/useBookingContext";
import { useIsWindowTall } from "@/hooks/useWindowSize";
import { getBookingWindow, occupiesTrainerAndVenue } from "@/lib/booking-rules/rules";
import { listEntries } from "@/lib/booking-rules/schedule";
import { formatCount } from "@/lib/core/text";
import type { BoardDayState } from "@/screens/home/board/useBoardDay";
import { formatDate, formatRelativeDate } from "@/services/locale";

export function BoardDatePicker({ day }: { day: BoardDayState }): ReactNode {
  const context = useRuleContext();
  const isCompact = !useIsWindowTall();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selection = { date: day.date, bounds: getBookingWindow(context), onChange: day.selectDate };

  function describeMarker(date: string): string | undefined {
    const lessonCount = listEntries(context.schedule, date).filter(occupiesTrainerAndVenue).length;
    return lessonCount > 0 ? formatCount(lessonCount, "lesson") : undefined;
  }

  if (!isCompact) {
    return (
      <Box flexGrow={12} flexShrink={1} flexBasis={340} paddingBottom="xs">
        <WeekStrip {...selection} describeMarker={describeMarker} />
      </Box>
    );
  }
  return (
    <>
      <Chip
        role="button"
        tone="primary"
        label={day.date === context.now.date ? "Today" : formatDate(day.date, "monthDay")}
        accessibilityLabel={`Pick a date: ${formatRelativeDate(day.date, context.now.date)}`}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <DateSheet {...selection} title="Pick a date" onClose={() => setIsCalendarOpen(false)} />
      )}
    </>
  );
}

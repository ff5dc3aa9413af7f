import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { IconButton } from "@/components/buttons/IconButton";
import { TextButton } from "@/components/buttons/TextButton";
import { DateSheet } from "@/components/calendar/DateSheet";
import { CELL_PADDING, WeekStripCell } from "@/components/calendar/WeekStripCell";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { useBarnTime } from "@/hooks/useClock";
import {
  clampDate,
  type DateRange,
  getWeekday,
  getWeekStart,
  includesDate,
  listDates,
  shiftDate,
} from "@/lib/core/dates";
import { formatDate } from "@/services/locale";

// Seven touch targets fit a narrow window only by extending into the page's gutters.
const NARROW_OVERHANG = 12;

interface WeekStripProps {
  date: string;
  /** The dates that can be picked. */
  bounds: DateRange;
  /** Returns what a date's dot means, such as "3 free times", or undefined for no dot. */
  describeMarker: (date: string) => string | undefined;
  onChange: (date: string) => void;
}

/** Seven days at a time, counted from today, under a heading that pages and opens a calendar. */
export function WeekStrip({ date, bounds, describeMarker, onChange }: WeekStripProps): ReactNode {
  const today = useBarnTime().date;
  const overhang = useIsWindowNarrow() ? NARROW_OVERHANG : CELL_PADDING;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const weekStart = getWeekStart(date, getWeekday(today));
  const shiftWeek = (weekCount: number): void =>
    onChange(clampDate(shiftDate(date, 7 * weekCount), bounds));
  return (
    <Box>
      <Box flexDirection="row" alignItems="center">
        <Box flex={1} flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
          <Text role="heading" variant="section" flexGrow={1}>
            {formatDate(date, "month")}
          </Text>
          <TextButton label="Pick a date" onPress={() => setIsCalendarOpen(true)} />
        </Box>
        <Box flexDirection="row" marginLeft="s">
          <IconButton
            icon="chevron-back"
            label="Previous week"
            color="text"
            isDisabled={weekStart <= bounds.startDate}
            onPress={() => shiftWeek(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next week"
            color="text"
            isDisabled={shiftDate(weekStart, 7) > bounds.endDate}
            onPress={() => shiftWeek(1)}
          />
        </Box>
      </Box>
      <Box role="radiogroup" flexDirection="row" style={{ marginHorizontal: -overhang }}>
        {listDates(weekStart, 7).map((cellDate) => {
          const isEnabled = includesDate(bounds, cellDate);
          return (
            <WeekStripCell
              key={cellDate}
              date={cellDate}
              marker={isEnabled ? describeMarker(cellDate) : undefined}
              isSelected={cellDate === date}
              isEnabled={isEnabled}
              isToday={cellDate === today}
              onPress={() => onChange(cellDate)}
            />
          );
        })}
      </Box>
      {isCalendarOpen && (
        <DateSheet
          title="Pick a date"
          date={date}
          bounds={bounds}
          onChange={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Box>
  );
}

import { createContext, type ReactNode, use, useState } from "react";
import { Calendar, type DateData } from "react-native-calendars";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { IconButton } from "@/components/buttons/IconButton";
import { DayCell, type DayRole, type DayStatus } from "@/components/calendar/DayCell";
import { LIGHT_THEME } from "@/constants/theme";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { useBarnTime } from "@/hooks/useClock";
import {
  type DateRange,
  getMonthStart,
  includesDate,
  listWeekdays,
  shiftMonth,
} from "@/lib/core/dates";
import { FIRST_WEEKDAY, formatDate, formatWeekday } from "@/services/locale";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 2 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };
// Seven touch targets fit a narrow window only without the page's gutters.
const FULL_WIDTH_STYLE = { marginHorizontal: -LIGHT_THEME.spacing.l, borderRadius: 0 };

interface MonthCalendarProps {
  initialDate: string;
  /** Dates outside these are disabled. */
  bounds: DateRange;
  dayRole: DayRole;
  selectedDates: string[];
  getDayStatus?: (date: string) => DayStatus;
  onPressDate: (date: string) => void;
}

// The library memoizes its cells, so they read the props from a context.
const CalendarPropsContext = createContext<(MonthCalendarProps & { today: string }) | null>(null);

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { initialDate, bounds } = props;
  const today = useBarnTime().date;
  const isNarrow = useIsWindowNarrow();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const nextMonthStart = shiftMonth(monthStart, 1);
  return (
    <Card paddingHorizontal="xs" paddingVertical="s" style={isNarrow && FULL_WIDTH_STYLE}>
      <Box flexDirection="row" alignItems="center" paddingLeft="m">
        <Text role="heading" variant="section" flex={1}>
          {formatDate(monthStart, "monthYear")}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          color="text"
          isDisabled={monthStart <= bounds.startDate}
          onPress={() => setMonthStart(shiftMonth(monthStart, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          color="text"
          isDisabled={nextMonthStart > bounds.endDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Box>
      <CalendarPropsContext value={{ ...props, today }}>
        <Calendar
          initialDate={monthStart}
          firstDay={FIRST_WEEKDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
        />
      </CalendarPropsContext>
    </Card>
  );
}

function WeekdayNames(): ReactNode {
  return (
    <Box aria-hidden flexDirection="row" paddingVertical="xs">
      {listWeekdays(FIRST_WEEKDAY).map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          textAlign="center"
          flex={1}
          maxFontSizeMultiplier={1.3}
        >
          {formatWeekday(weekday, "weekday")}
        </Text>
      ))}
    </Box>
  );
}

function CalendarDay({ date: dateData }: { date?: DateData }): ReactNode {
  const props = use(CalendarPropsContext);
  if (!props || !dateData) return null;
  const date = dateData.dateString;
  const status = includesDate(props.bounds, date)
    ? props.getDayStatus?.(date)
    : { isDisabled: true };
  return (
    <DayCell
      {...status}
      role={props.dayRole}
      date={date}
      isToday={date === props.today}
      isSelected={props.selectedDates.includes(date)}
      onPress={() => props.onPressDate(date)}
    />
  );
}

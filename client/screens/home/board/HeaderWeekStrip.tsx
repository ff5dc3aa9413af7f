import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { Text } from "@/components/base/Text";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { getWeekday, getWeekStart, includesDate, listDates } from "@/lib/core/dates";
import { SwipeArea } from "@/screens/home/board/SwipeArea";
import type { DateSelection } from "@/screens/home/board/useBoardDate";
import { FIRST_WEEKDAY, formatDate } from "@/services/locale";

/** The week of the selected date, on the brand gradient. A swipe changes the week. */
export function HeaderWeekStrip({ selection }: { selection: DateSelection }): ReactNode {
  const { date, today, bounds, selectDate, shiftDays } = selection;
  const isNarrow = useIsWindowNarrow();
  // A client cannot open past dates, so their weeks start today.
  const firstWeekday = bounds.startDate === today ? getWeekday(today) : FIRST_WEEKDAY;
  return (
    <SwipeArea onSwipe={(step) => shiftDays(7 * step)}>
      <Box
        {...CENTERED_COLUMN}
        role="radiogroup"
        flexDirection="row"
        paddingHorizontal={isNarrow ? "xs" : "m"}
        paddingBottom="s"
      >
        {listDates(getWeekStart(date, firstWeekday), 7).map((cellDate) => (
          <DateCell
            key={cellDate}
            date={cellDate}
            isSelected={cellDate === date}
            isToday={cellDate === today}
            isEnabled={includesDate(bounds, cellDate)}
            onSelect={selectDate}
          />
        ))}
      </Box>
    </SwipeArea>
  );
}

interface DateCellProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isEnabled: boolean;
  onSelect: (date: string) => void;
}

function DateCell({ date, isSelected, isToday, isEnabled, onSelect }: DateCellProps): ReactNode {
  const textProps = {
    color: isSelected ? "brand" : "onBrand",
    opacity: isEnabled ? 1 : 0.4,
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <PlainTouchable
      role="radio"
      aria-label={formatDate(date, "long")}
      aria-checked={isSelected}
      disabled={!isEnabled}
      onPress={() => onSelect(date)}
      flex={1}
      alignItems="center"
      paddingVertical="xs"
      borderRadius="cell"
      backgroundColor={isSelected ? "onBrand" : "transparent"}
    >
      <Text {...textProps} variant="caption">
        {isToday ? "Today" : formatDate(date, "weekday")}
      </Text>
      <Text {...textProps} variant="section">
        {formatDate(date, "day")}
      </Text>
    </PlainTouchable>
  );
}

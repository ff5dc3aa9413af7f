import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { PlainTouchable } from "@/components/base/PlainTouchable";
import { DateSheet } from "@/components/calendar/DateSheet";
import { Header, type HeaderAction, HeaderButton, HeaderText } from "@/components/layout/Header";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { HeaderWeekStrip } from "@/screens/home/board/HeaderWeekStrip";
import type { DateSelection } from "@/screens/home/board/useBoardDate";
import { formatDate } from "@/services/locale";

interface BoardHeaderProps {
  selection: DateSelection;
  subtitle: string;
  action?: HeaderAction;
}

export function BoardHeader({ selection, subtitle, action }: BoardHeaderProps): ReactNode {
  const { date, today, bounds, selectDate } = selection;
  const navigation = useNavigation();
  const isNarrow = useIsWindowNarrow();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const title = formatDate(date, "short");
  return (
    <Header footer={<HeaderWeekStrip selection={selection} />}>
      <HeaderButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <PlainTouchable
        flex={1}
        flexDirection="row"
        aria-label={`Pick a date: ${title}, ${subtitle}`}
        onPress={() => setIsCalendarOpen(true)}
      >
        <HeaderText title={title} titleIcon="chevron-down" subtitle={subtitle} />
      </PlainTouchable>
      {date !== today && !isNarrow && (
        <HeaderButton icon="today-outline" label="Go to today" onPress={() => selectDate(today)} />
      )}
      {action && <HeaderButton {...action} />}
      {isCalendarOpen && (
        <DateSheet
          title="Pick a date"
          date={date}
          bounds={bounds}
          onChange={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Header>
  );
}

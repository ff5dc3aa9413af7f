import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Box } from "@/components/base/Box";
import { RowGroup } from "@/components/lists/RowGroup";
import { useBottomInset } from "@/hooks/layout/useBottomInset";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { type DateRange, includesDate } from "@/lib/core/dates";
import { useBoardWeek } from "@/screens/home/board/useBoardDay";
import { WeekDayRow } from "@/screens/home/board/week/WeekDayRow";

interface WeekViewProps {
  date: string;
  /** The dates that can be opened. */
  bounds: DateRange;
  onOpenDay: (date: string) => void;
}

export function WeekView({ date, bounds, onOpenDay }: WeekViewProps): ReactNode {
  const days = useBoardWeek(date);
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      <Box paddingHorizontal="l" paddingVertical="s">
        <RowGroup>
          {days.map((day) => (
            <WeekDayRow
              key={day.date}
              day={day}
              isEnabled={includesDate(bounds, day.date)}
              onOpen={onOpenDay}
            />
          ))}
        </RowGroup>
      </Box>
    </ScrollView>
  );
}

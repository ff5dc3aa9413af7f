import { type ReactNode, useState } from "react";

import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { listDayRanges, replaceDayRanges } from "@/lib/availability/hours";
import { listWeekdays } from "@/lib/core/dates";
import { CopyDaySheet } from "@/screens/availability/hours/CopyDaySheet";
import { DayHoursRow } from "@/screens/availability/hours/DayHoursRow";
import { FIRST_WEEKDAY, formatWeekday } from "@/services/locale";
import type { WeeklyRange } from "@/types/api.generated";

interface WeeklyHoursSectionProps {
  weekly: WeeklyRange[];
  /** Shown for a day without hours. */
  emptyLabel: string;
  onChange: (weekly: WeeklyRange[]) => void;
}

export function WeeklyHoursSection(props: WeeklyHoursSectionProps): ReactNode {
  const { weekly, emptyLabel, onChange } = props;
  const [isCopying, setIsCopying] = useState(false);
  return (
    <Section title="Every week" action={{ label: "Copy a day", onPress: () => setIsCopying(true) }}>
      <RowGroup>
        {listWeekdays(FIRST_WEEKDAY).map((weekday) => (
          <DayHoursRow
            key={weekday}
            label={formatWeekday(weekday, "weekday")}
            title={`${formatWeekday(weekday, "longWeekday")} hours`}
            emptyLabel={emptyLabel}
            ranges={listDayRanges(weekly, weekday)}
            onChange={(ranges) => onChange(replaceDayRanges(weekly, [weekday], ranges))}
          />
        ))}
      </RowGroup>
      {isCopying && <CopyDaySheet {...props} onClose={() => setIsCopying(false)} />}
    </Section>
  );
}

import type { ReactNode } from "react";

import { MonthCalendar } from "@/components/calendar/MonthCalendar";
import { Sheet } from "@/components/layout/Sheet";
import type { DateRange } from "@/lib/core/dates";

export interface DateSheetProps {
  title: string;
  date: string;
  /** The dates that can be picked. */
  bounds: DateRange;
  onChange: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ title, date, bounds, onChange, onClose }: DateSheetProps): ReactNode {
  function selectDate(pressedDate: string): void {
    onClose();
    onChange(pressedDate);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        initialDate={date}
        bounds={bounds}
        dayRole="radio"
        selectedDates={[date]}
        onPressDate={selectDate}
      />
    </Sheet>
  );
}

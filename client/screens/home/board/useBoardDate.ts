import { useState } from "react";

import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { getBookingWindow } from "@/lib/booking-rules/rules";
import { clampDate, type DateRange, shiftDate } from "@/lib/core/dates";

export interface DateSelection {
  date: string;
  today: string;
  bounds: DateRange;
  selectDate: (date: string) => void;
  shiftDays: (dayCount: number) => void;
}

export function useBoardDate(initialDate?: string): DateSelection {
  const context = useRuleContext();
  const today = context.now.date;
  const bounds = getBookingWindow(context);
  // Undefined means today, so that the date advances at midnight.
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const date = clampDate(selectedDate ?? today, bounds);
  const selectDate = (value: string): void => setSelectedDate(value === today ? undefined : value);
  const shiftDays = (dayCount: number): void => selectDate(shiftDate(date, dayCount));
  return { date, today, bounds, selectDate, shiftDays };
}

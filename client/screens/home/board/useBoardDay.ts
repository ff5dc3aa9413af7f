import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useScheduleProblems } from "@/hooks/bookings/useScheduleProblems";
import { getWeekStart, listDates } from "@/lib/core/dates";
import { type BoardDay, buildBoardDay } from "@/screens/home/board/model/day";
import { FIRST_WEEKDAY } from "@/services/locale";

export function useBoardDay(date: string): BoardDay {
  const context = useBookingContext();
  const problems = useScheduleProblems();
  return buildBoardDay(context, date, problems);
}

/** Returns the seven days of the week that includes `date`. */
export function useBoardWeek(date: string): BoardDay[] {
  const context = useBookingContext();
  const problems = useScheduleProblems();
  const weekStart = getWeekStart(date, FIRST_WEEKDAY);
  return listDates(weekStart, 7).map((weekDate) => buildBoardDay(context, weekDate, problems));
}

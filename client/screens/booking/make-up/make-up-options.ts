import { listFreeSlots } from "@/lib/booking-rules/slots";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { findLessonTrainer, resolveLessonForm } from "@/lib/bookings/forms/lesson";
import { groupByKey, sortChronologically } from "@/lib/core/collections";
import { countDaysBetween, listDates } from "@/lib/core/dates";
import { buildRider, planEnrollment } from "@/lib/group-classes/seats";
import type { GroupClassRecord, NewBooking } from "@/types/api.generated";

/** A seat in `groupClass`, or else a private lesson with the client's trainer. */
export interface MakeUpOption {
  key: string;
  date: string;
  start: string;
  groupClass?: GroupClassRecord;
}

interface MakeUpDay {
  date: string;
  options: MakeUpOption[];
}

/** Lists what the viewer could book from today to `endDate`, leaving out the days with nothing. */
export function listMakeUpDays(context: BookingContext, endDate: string): MakeUpDay[] {
  const { date: today } = context.now;
  const dates = listDates(today, countDaysBetween(today, endDate) + 1);
  const options = [...listSeatOptions(context, dates), ...listLessonOptions(context, dates)];
  return [...groupByKey(sortChronologically(options), ({ date }) => date)].map(
    ([date, dayOptions]) => ({ date, options: dayOptions }),
  );
}

function listSeatOptions(context: BookingContext, dates: string[]): MakeUpOption[] {
  return context.records.groupClasses
    .filter(({ state, date }) => state === "booked" && dates.includes(date))
    .map((groupClass) => ({
      key: groupClass.id,
      date: groupClass.date,
      start: groupClass.start,
      groupClass,
    }))
    .filter((option) => planMakeUp(context, option).length > 0);
}

function listLessonOptions(context: BookingContext, dates: string[]): MakeUpOption[] {
  const trainer = findLessonTrainer(context, {});
  if (!trainer) return [];
  const { query } = resolveLessonForm(context, trainer.id, {});
  return dates.flatMap((date) =>
    listFreeSlots({ ...query, date }, context).map(({ start }) => ({
      key: `${date} ${start}`,
      date,
      start,
    })),
  );
}

/** Returns the booking, with the client's usual horse and venue, or none if a rule refuses it. */
export function planMakeUp(
  context: BookingContext,
  { date, start, groupClass }: MakeUpOption,
): NewBooking[] {
  if (groupClass) {
    const rider = buildRider(context, groupClass, context.viewer.id);
    return planEnrollment(context, groupClass, rider, "single").accepted;
  }
  const trainer = findLessonTrainer(context, {});
  return (trainer && resolveLessonForm(context, trainer.id, { date, start }).plan?.accepted) ?? [];
}

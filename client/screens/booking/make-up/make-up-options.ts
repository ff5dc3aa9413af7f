import type { ClientLimitCode } from "@/lib/booking-rules/client-limits";
import { findDateLimitCode, listFreeSlots, type SlotQuery } from "@/lib/booking-rules/slots";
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

interface MakeUpOffer {
  /** Only those with an option. */
  days: MakeUpDay[];
  trainerProfileId: string | undefined;
  /** The limits of the booking policy that hide some of the trainer's times. */
  limitCodes: ClientLimitCode[];
}

/** Finds what the viewer could book from today to `endDate`. */
export function buildMakeUpOffer(context: BookingContext, endDate: string): MakeUpOffer {
  const { date: today } = context.now;
  const dates = listDates(today, countDaysBetween(today, endDate) + 1);
  const trainer = findLessonTrainer(context, {});
  const lessonQuery = trainer && resolveLessonForm(context, trainer.id, {}).query;
  const queries = lessonQuery ? dates.map((date) => ({ ...lessonQuery, date })) : [];
  const options = sortChronologically([
    ...listSeatOptions(context, dates),
    ...queries.flatMap((query) => listLessonOptions(context, query)),
  ]);
  return {
    days: [...groupByKey(options, ({ date }) => date)].map(([date, dayOptions]) => ({
      date,
      options: dayOptions,
    })),
    trainerProfileId: trainer?.id,
    limitCodes: [...new Set(queries.flatMap((query) => findDateLimitCode(query, context) ?? []))],
  };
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

function listLessonOptions(context: BookingContext, query: SlotQuery): MakeUpOption[] {
  const { date } = query;
  return listFreeSlots(query, context).map(({ start }) => ({
    key: `${date} ${start}`,
    date,
    start,
  }));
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

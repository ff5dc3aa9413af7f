// Arithmetic on `YYYY-MM-DD` dates and `HH:mm` times, which belong to no time zone.
// `Date` parses a date as midnight UTC, where every day has the same length.
import { addMonths } from "date-fns/addMonths";
import { millisecondsInDay } from "date-fns/constants";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** Includes both of its dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function includesDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

export function clampDate(date: string, { startDate, endDate }: DateRange): string {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function shiftMonth(date: string, monthCount: number): string {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: "date" });
}

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns 0 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

export function getWeekStart(date: string, firstWeekday: number): string {
  return shiftDate(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}

export function convertTimeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function convertMinutesToTime(minutes: number): string {
  const hour = String(Math.floor(minutes / 60)).padStart(2, "0");
  return `${hour}:${String(minutes % 60).padStart(2, "0")}`;
}

export function shiftTime(time: string, minutes: number): string {
  return convertMinutesToTime(convertTimeToMinutes(time) + minutes);
}

export function countMinutesBetween(start: string, end: string): number {
  return convertTimeToMinutes(end) - convertTimeToMinutes(start);
}

// The only conversions between instants and a barn's wall clock.
import { memoize } from "es-toolkit/function/memoize";

export interface BarnTime {
  date: string;
  time: string;
}

// Constructing a formatter is slow on Hermes.
const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    }),
);

export function convertToBarnTime(instantMs: number, timeZone: string): BarnTime {
  const parts = getFormatter(timeZone).formatToParts(instantMs);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ date, time }: BarnTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function convertToInstantMs(barnTime: BarnTime, timeZone: string): number {
  const getOffsetMs = (instantMs: number): number =>
    parseAsUtc(convertToBarnTime(instantMs, timeZone)) - instantMs;
  const wallClockMs = parseAsUtc(barnTime);
  // The estimate can lie on the other side of a daylight-saving change, so take its offset again.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return wallClockMs - getOffsetMs(estimateMs);
}

export function isAtOrBefore(first: BarnTime, second: BarnTime): boolean {
  return first.date === second.date ? first.time <= second.time : first.date < second.date;
}

import { sortByName } from "@/lib/core/collections";
import { type DateRange, getMonthStart, shiftDate, shiftMonth } from "@/lib/core/dates";
import type { BarnRecords, Profile, Role } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { formatNonZeroCounts } from "@/lib/core/text";
import { canManageBarn } from "@/lib/permissions";
import type { HorseRecord } from "@/types/api.generated";

export const ALL_DATES: DateRange = { startDate: "0001-01-01", endDate: "9999-12-31" };

export type PeriodPreset = "allTime" | "thisMonth" | "lastMonth" | "lastThreeMonths" | "thisYear";
export type Period = PeriodPreset | DateRange;

export interface HistoryFilter {
  period: Period;
  horseId: string | null;
  /** Matches a booking's client or its trainer. */
  memberId: string | null;
}

export type NamedHorse = Pick<HorseRecord, "id" | "name">;

export const EMPTY_FILTER: HistoryFilter = { period: "allTime", horseId: null, memberId: null };

export function isFilterEmpty({ period, horseId, memberId }: HistoryFilter): boolean {
  return period === "allTime" && horseId === null && memberId === null;
}

/** A preset covers whole months, so that a month's totals are complete. */
export function resolvePeriod(period: Period, today: string): DateRange {
  const monthStart = getMonthStart(today);
  switch (period) {
    case "allTime":
      return ALL_DATES;
    case "thisMonth":
      return buildMonthRange(monthStart, 1);
    case "lastMonth":
      return buildMonthRange(shiftMonth(monthStart, -1), 1);
    case "lastThreeMonths":
      return buildMonthRange(shiftMonth(monthStart, -2), 3);
    case "thisYear":
      return buildMonthRange(getYearStart(today), 12);
    default:
      return period;
  }
}

export function getYearStart(date: string): string {
  return `${date.slice(0, 4)}-01-01`;
}

export function getMonthRange(date: string): DateRange {
  return buildMonthRange(getMonthStart(date), 1);
}

function buildMonthRange(startDate: string, monthCount: number): DateRange {
  return { startDate, endDate: shiftDate(shiftMonth(startDate, monthCount), -1) };
}

/** Bookings supply the horses that `records.horses` lacks: deleted ones, and other people's. */
export function listFilterHorses(records: BarnRecords, storedHorses: NamedHorse[]): NamedHorse[] {
  const recentHorses = records.bookings.flatMap(({ horseId, horseName }) =>
    horseId && horseName ? [{ id: horseId, name: horseName }] : [],
  );
  const horsesById = new Map(
    [...storedHorses, ...recentHorses, ...records.horses].map((horse) => [horse.id, horse]),
  );
  return sortByName([...horsesById.values()], ({ name }) => name);
}

/** Includes former members. A trainer sees only their own bookings, so gets no trainers. */
export function listFilterMembers(records: BarnRecords, viewer: Profile): Profile[] {
  const roles: Role[] = canManageBarn(viewer) ? ["client", "trainer"] : ["client"];
  const members = records.profiles.filter(
    (profile) => roles.includes(profile.role) && (isMember(profile) || profile.state === "removed"),
  );
  return sortByName(members, ({ displayName }) => displayName);
}

/** Each booking is in exactly one of the counts. A class seat counts as a lesson. */
export interface MonthTotals {
  monthStart: string;
  lessonCount: number;
  trainingDayCount: number;
  noShowCount: number;
  cancelledCount: number;
}

export function formatMonthTotals(totals: MonthTotals): string {
  return formatNonZeroCounts(
    [totals.lessonCount, "lesson"],
    [totals.trainingDayCount, "training day"],
    [totals.noShowCount, "no-show"],
    [totals.cancelledCount, "cancelled", "cancelled"],
  );
}

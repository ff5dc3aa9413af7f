import { buildSchedule, listRuleInputs } from "@/lib/booking-rules/build-schedule";
import { listProblemCodes, type ProblemCode } from "@/lib/booking-rules/problem-codes";
import { listEntries, type Schedule } from "@/lib/booking-rules/schedule";
import {
  type AgendaItem,
  buildBookingItem,
  buildGroupClassItem,
  hasEnded,
  splitItemIds,
} from "@/lib/bookings/agenda";
import type { Occurrence } from "@/lib/bookings/series/series";
import type { BarnTime } from "@/lib/core/barn-time";
import { findById, groupByKey, hasSameItems, sortByKey } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isStaff, isStaffForBooking } from "@/lib/permissions";
import type { MutationDraft } from "@/types/mutations";

const LIMIT_CODES: ProblemCode[] = [
  "venue_full",
  "horse_lesson_limit_reached",
  "training_limit_reached",
];

/**
 * The order in which a day's entries count towards a limit. A busy record has no `createdAt`, so it
 * comes first: a viewer sees every excess that one of their own bookings is part of.
 */
const RANKS = { busy: "0", class: "1", booking: "2", keptExcess: "3" };

export interface ScheduleProblem {
  /** A booking or a class. */
  item: AgendaItem;
  code: ProblemCode;
  /** True once staff have decided to leave the item as it is. */
  isKept: boolean;
}

interface DayCheck {
  /** The records that `problems` were derived from. */
  inputs: unknown[];
  problems: ScheduleProblem[];
}

// Most changes touch one date, so the checks of the other dates are reused.
const dayChecksByViewer = new WeakMap<Profile, Map<string, DayCheck>>();

/** Lists each rule that a booking or class which has not ended breaks, earliest item first. */
export function listScheduleProblems(
  records: BarnRecords,
  viewer: Profile,
  now: BarnTime,
): ScheduleProblem[] {
  const ruleInputs = listRuleInputs(records);
  const busyBookingsByDate = groupByKey(records.busyBookings, ({ date }) => date);
  const upcomingOccurrences = [...records.groupClasses, ...records.bookings].filter(
    ({ state, date }) => state === "booked" && date >= now.date,
  );
  const days = [...groupByKey(upcomingOccurrences, ({ date }) => date)].map(
    ([date, occurrences]) => ({
      date,
      occurrences,
      inputs: [...ruleInputs, ...occurrences, ...(busyBookingsByDate.get(date) ?? [])],
    }),
  );

  const dayChecks = dayChecksByViewer.get(viewer) ?? new Map<string, DayCheck>();
  dayChecksByViewer.set(viewer, dayChecks);
  const changedDays = days.filter(
    ({ date, inputs }) => !hasSameItems(dayChecks.get(date)?.inputs ?? [], inputs),
  );
  const schedule = buildScheduleOfDates(records, new Set(changedDays.map(({ date }) => date)));
  for (const { date, occurrences, inputs } of changedDays) {
    dayChecks.set(date, { inputs, problems: listDayProblems(date, occurrences, schedule, viewer) });
  }

  const problems = days
    .flatMap(({ date }) => dayChecks.get(date)?.problems ?? [])
    .filter(({ item }) => !hasEnded(item, now));
  return sortByKey(problems, ({ item }) => `${item.date} ${item.start ?? ""}`);
}

function buildScheduleOfDates(records: BarnRecords, dates: Set<string>): Schedule {
  const isIncluded = ({ date }: { date: string }): boolean => dates.has(date);
  return buildSchedule({
    ...records,
    bookings: records.bookings.filter(isIncluded),
    busyBookings: records.busyBookings.filter(isIncluded),
    groupClasses: records.groupClasses.filter(isIncluded),
  });
}

function listDayProblems(
  date: string,
  occurrences: Occurrence[],
  schedule: Schedule,
  viewer: Profile,
): ScheduleProblem[] {
  const occurrencesById = new Map(occurrences.map((occurrence) => [occurrence.id, occurrence]));
  const entries = sortByKey(listEntries(schedule, date), ({ id }) =>
    getPrecedenceKey(occurrencesById.get(id)),
  );
  return entries.flatMap((entry, index) => {
    const occurrence = occurrencesById.get(entry.id);
    if (!occurrence) return [];
    const isBooking = "kind" in occurrence;
    const precedingEntries = entries.slice(0, index);
    // A client's phone holds only their own horses, so the server reports on any other.
    const isHorseHidden =
      isBooking && !isStaff(viewer) && !findById(schedule.horses, entry.horseId);
    const checkedEntry = isHorseHidden ? { ...entry, horseId: null } : entry;
    const codes = listProblemCodes(checkedEntry, precedingEntries, schedule);
    if (isHorseHidden && occurrence.horseProblemCode) codes.push(occurrence.horseProblemCode);
    return codes.map((code) => ({
      item: isBooking ? buildBookingItem(occurrence) : buildGroupClassItem(occurrence),
      code,
      isKept: occurrence.keptProblemCodes.includes(code),
    }));
  });
}

function getPrecedenceKey(occurrence: Occurrence | undefined): string {
  if (!occurrence) return RANKS.busy;
  const isKeptExcess = occurrence.keptProblemCodes.some((code) => LIMIT_CODES.includes(code));
  const kindRank = "kind" in occurrence ? RANKS.booking : RANKS.class;
  const rank = isKeptExcess ? RANKS.keptExcess : kindRank;
  return `${rank} ${occurrence.createdAt} ${occurrence.id}`;
}

export interface ItemReference {
  id: string;
  groupClassId?: string | null;
}

/** A seat has the problems of its class too, and a class those of its seats. */
export function listItemProblems(
  problems: ScheduleProblem[],
  { id, groupClassId }: ItemReference,
): ScheduleProblem[] {
  return problems.filter(
    ({ item }) =>
      item.id === id ||
      item.id === groupClassId ||
      (item.type === "booking" && item.groupClassId === id),
  );
}

/** True for a problem that is a task of `viewer`. */
export function needsDecision({ item, isKept }: ScheduleProblem, viewer: Profile): boolean {
  return !isKept && isStaffForBooking(viewer, item);
}

export function buildKeepDrafts(problems: ScheduleProblem[]): MutationDraft[] {
  return [...new Set(problems.map(({ code }) => code))].map((code) => {
    const items = problems.filter((problem) => problem.code === code).map(({ item }) => item);
    return { type: "keepScheduleProblems", payload: { code, ...splitItemIds(items) } };
  });
}

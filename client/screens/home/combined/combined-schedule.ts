import { millisecondsInMinute } from "date-fns/constants";
import { uniqBy } from "es-toolkit/array/uniqBy";

import { type AgendaItem, listUnfinishedItems } from "@/lib/bookings/agenda";
import { convertToBarnTime, convertToInstantMs } from "@/lib/core/barn-time";
import { groupByKey, sortByKey } from "@/lib/core/collections";
import { countMinutesBetween } from "@/lib/core/dates";
import type { Barn, Profile, ProfileRecords, Role } from "@/lib/core/records";
import { isTrainer } from "@/lib/permissions";

const NOON = "12:00";
/** An item that several profiles see belongs to the one that takes part in it most directly. */
const ROLE_PRECEDENCE: Role[] = ["trainer", "client", "barn"];

export interface CombinedEntry {
  type: "entry";
  id: string;
  item: AgendaItem;
  profile: Profile;
  barn: Barn;
  /** Null for a training day. */
  interval: { startMs: number; endMs: number } | null;
}

/** Merges the profiles' upcoming items: by the barn's date, then by the instant of their start. */
export function listCombinedEntries(sources: ProfileRecords[], nowMs: number): CombinedEntry[] {
  const entries = ROLE_PRECEDENCE.flatMap((role) =>
    sources.filter(({ profile }) => profile.role === role),
  ).flatMap((source) => listProfileEntries(source, nowMs));
  return sortByKey(
    uniqBy(entries, ({ id }) => id),
    ({ item, interval }) =>
      `${item.date} ${interval ? new Date(interval.startMs).toISOString() : ""}`,
  );
}

/** Maps the id of each entry to one that its trainer teaches at the same time at another barn. */
export function findTrainerOverlaps(entries: CombinedEntry[]): Map<string, CombinedEntry> {
  const lessons = entries
    .flatMap((entry) =>
      entry.interval && isTrainer(entry.profile) ? [{ ...entry, ...entry.interval }] : [],
    )
    .sort((first, second) => first.startMs - second.startMs);
  const overlaps = new Map<string, CombinedEntry>();
  let runningLessons: typeof lessons = [];
  for (const lesson of lessons) {
    runningLessons = runningLessons.filter(({ endMs }) => endMs > lesson.startMs);
    for (const other of runningLessons) {
      if (isSamePersonAtOtherBarn(lesson, other))
        overlaps.set(lesson.id, other).set(other.id, lesson);
    }
    runningLessons.push(lesson);
  }
  return overlaps;
}

function listProfileEntries({ profile, records }: ProfileRecords, nowMs: number): CombinedEntry[] {
  const { barn } = records;
  const now = convertToBarnTime(nowMs, barn.timeZone);
  const items = listUnfinishedItems(records, profile, now);
  return [...groupByKey(items, ({ date }) => date)].flatMap(([date, dayItems]) => {
    // Converting is slow on Hermes and offsets change at night, so convert once for each date.
    const noonMs = convertToInstantMs({ date, time: NOON }, barn.timeZone);
    const getInstantMs = (time: string): number =>
      noonMs + countMinutesBetween(NOON, time) * millisecondsInMinute;
    return dayItems.map((item): CombinedEntry => {
      const { start, end } = item;
      const id = item.type === "waitlist" ? item.entry.id : item.id;
      const interval =
        start && end ? { startMs: getInstantMs(start), endMs: getInstantMs(end) } : null;
      return { type: "entry", id, item, profile, barn, interval };
    });
  });
}

/** Two trainers can share a phone, so their profiles must also share an account or a name. */
function isSamePersonAtOtherBarn(first: CombinedEntry, second: CombinedEntry): boolean {
  return (
    first.barn.id !== second.barn.id &&
    (first.profile.accountId === second.profile.accountId ||
      first.profile.displayName === second.profile.displayName)
  );
}

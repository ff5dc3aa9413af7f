import { type BarnTime, isAtOrBefore } from "@/lib/core/barn-time";
import { findById, sortByKey, sortByName } from "@/lib/core/collections";
import type { DateFormatter } from "@/lib/core/date-formatter";
import { includesDate } from "@/lib/core/dates";
import { WHOLE_DAY } from "@/lib/core/intervals";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isClosedProfile, listHorses } from "@/lib/core/selectors";
import { isStaff } from "@/lib/permissions";
import type { BarnEventRecord, HorseRecord, TimeRange } from "@/types/api.generated";

/** An event in a list by date. Once it has begun, `date` is today. */
export type EventItem = BarnEventRecord & { type: "event"; date: string };

export function getEventTimes({ start, end }: BarnEventRecord): TimeRange {
  return start && end ? { start, end } : WHOLE_DAY;
}

export function listEventsOnDate(records: BarnRecords, date: string): BarnEventRecord[] {
  return sortByKey(
    records.barnEvents.filter((event) => includesDate(event, date)),
    ({ start, title }) => `${start ?? ""} ${title}`,
  );
}

/** Lists the events that have not ended, soonest first. */
export function listUpcomingEvents(records: BarnRecords, now: BarnTime): EventItem[] {
  const items = records.barnEvents
    .filter((event) => !hasEventEnded(event, now))
    .map((event): EventItem => ({
      ...event,
      type: "event",
      date: event.startDate > now.date ? event.startDate : now.date,
    }));
  return sortByKey(items, ({ date, start, title }) => `${date} ${start ?? ""} ${title}`);
}

export function hasEventEnded(event: BarnEventRecord, now: BarnTime): boolean {
  return isAtOrBefore({ date: event.endDate, time: getEventTimes(event).end }, now);
}

/** Omits a horse that has been deleted, or whose owner has left, since it was added. */
export function listEventHorses(
  records: BarnRecords,
  { horseIds }: Pick<BarnEventRecord, "horseIds">,
): HorseRecord[] {
  const formerMembers = records.profiles.filter(isClosedProfile);
  return listHorses(records).filter(
    ({ id, ownerProfileId }) => horseIds.includes(id) && !findById(formerMembers, ownerProfileId),
  );
}

export function listEventHorseNames(
  records: BarnRecords,
  event: Pick<BarnEventRecord, "horseIds">,
): string[] {
  return listEventHorses(records, event).map(({ name }) => name);
}

export function isInAudience(profile: Profile, { audience }: BarnEventRecord): boolean {
  return audience === "everyone" || isStaff(profile);
}

/** A client's records hold only their own sign-up. */
export function listAttendees(records: BarnRecords, event: BarnEventRecord): Profile[] {
  const profileIds = new Set(
    records.eventSignUps
      .filter(({ barnEventId, isGoing }) => event.hasSignUp && barnEventId === event.id && isGoing)
      .map(({ profileId }) => profileId),
  );
  return sortByName(
    records.profiles.filter(
      (profile) => profileIds.has(profile.id) && isInAudience(profile, event),
    ),
    ({ displayName }) => displayName,
  );
}

/** Gives "Farrier, 9 AM – 12 PM", or only the title of an event that lasts all day. */
export function summarizeEvent(
  event: BarnEventRecord,
  { formatCompactRange }: DateFormatter,
): string {
  return event.start ? `${event.title}, ${formatCompactRange(getEventTimes(event))}` : event.title;
}

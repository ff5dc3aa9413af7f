import { difference } from "es-toolkit/array/difference";
import { partition } from "es-toolkit/array/partition";

import {
  type AgendaItem,
  type BookingItem,
  hasEnded,
  listAgendaItems,
} from "@/lib/bookings/agenda";
import type { BarnTime } from "@/lib/core/barn-time";
import { sortByKey } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { type EventItem, listUpcomingEvents } from "@/lib/events/events";

interface StaffAgenda {
  /** The lesson or class that is in progress, or else the next one. */
  nextItem: AgendaItem | undefined;
  /** The viewer's own training days of today. */
  checklistItems: BookingItem[];
  /** Everything else that has not ended, by date. */
  listedItems: (AgendaItem | EventItem)[];
  /** Today's lessons and classes that have not ended. */
  remainingItems: AgendaItem[];
  remainingEvents: EventItem[];
  /** True if nothing is booked from today on. */
  isEmpty: boolean;
}

export function buildStaffAgenda(
  records: BarnRecords,
  viewer: Profile,
  now: BarnTime,
): StaffAgenda {
  const isToday = ({ date }: { date: string }): boolean => date === now.date;
  const items = listAgendaItems(records, viewer, now.date);
  const [timedItems, trainingDays] = partition(
    items.filter((item) => !hasEnded(item, now)),
    ({ start }) => start !== null,
  );
  const checklistItems = trainingDays.filter(
    (item): item is BookingItem =>
      item.type === "booking" && isToday(item) && item.trainerProfileId === viewer.id,
  );
  const events = listUpcomingEvents(records, now);
  return {
    nextItem: timedItems[0],
    checklistItems,
    // The sort is stable. Training days come last, or they would hide a day's next lesson.
    listedItems: sortByKey(
      [...events, ...timedItems.slice(1), ...difference(trainingDays, checklistItems)],
      ({ date }) => date,
    ),
    remainingItems: timedItems.filter(isToday),
    remainingEvents: events.filter(isToday),
    isEmpty: items.length === 0,
  };
}

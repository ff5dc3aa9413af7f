import { type AgendaItem, listAgendaItems } from "@/lib/agenda";
import { buildBookingEntry, buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import { hasStarted, isTrainerAvailable, type RuleContext } from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import type { BarnRecords, Profile } from "@/lib/records";

function buildEntry(item: AgendaItem): ScheduleEntry {
  return item.type === "booking" ? buildBookingEntry(item) : buildGroupClassEntry(item);
}

/** Lists what `member` rides in or teaches that has not started, as far as `records` hold it. */
export function listUpcomingItems(
  records: BarnRecords,
  member: Profile,
  context: RuleContext,
): AgendaItem[] {
  const involvesMember = (item: AgendaItem): boolean =>
    item.trainerProfileId === member.id ||
    (item.type === "booking" && item.clientProfileId === member.id);
  return listAgendaItems(records, member, context.now.date).filter(
    (item) => involvesMember(item) && !hasStarted(buildEntry(item), context),
  );
}

/** Lists the items outside the trainer's hours or offers, which a hand-over does not check. */
export function listUnavailableItems(
  items: AgendaItem[],
  trainerProfileId: string,
  { schedule }: RuleContext,
): AgendaItem[] {
  return items.filter(
    (item) => !isTrainerAvailable({ ...buildEntry(item), trainerProfileId }, schedule),
  );
}

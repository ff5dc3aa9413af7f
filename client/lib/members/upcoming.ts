import { type AgendaItem, buildItemEntry, listAgendaItems } from "@/lib/agenda";
import { hasStarted, isTrainerAvailable, type RuleContext } from "@/lib/booking-rules/rules";
import type { BarnRecords, Profile } from "@/lib/records";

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
    (item) => involvesMember(item) && !hasStarted(buildItemEntry(item), context),
  );
}

/** Lists the items outside the trainer's hours or offers, which a hand-over does not check. */
export function listUnavailableItems(
  items: AgendaItem[],
  trainerProfileId: string,
  { schedule }: RuleContext,
): AgendaItem[] {
  return items.filter(
    (item) => !isTrainerAvailable({ ...buildItemEntry(item), trainerProfileId }, schedule),
  );
}

import type { AgendaItem } from "@/lib/bookings/agenda";
import { summarizeItems } from "@/lib/bookings/descriptions";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { findAssignedTrainer, listMemberHorses, listMembers } from "@/lib/core/selectors";
import { formatCount, formatList } from "@/lib/core/text";
import { listTrainerClients } from "@/lib/memberships/roster";
import { isTrainer } from "@/lib/permissions";

/** One effect of a link or a removal, for the barn to read before it confirms. */
export interface TransferEffect {
  subject: "bookings" | "cancellations" | "history" | "horses" | "people" | "hours" | "access";
  title: string;
  description: string;
}

interface Transfer {
  records: BarnRecords;
  /** The profile that is removed or merged. */
  member: Profile;
  upcomingItems: AgendaItem[];
}

/** Lists the other members of the same role, face-to-face ones first. */
export function listLinkCandidates(records: BarnRecords, profile: Profile): Profile[] {
  const members = listMembers(records, profile.role).filter(({ id }) => id !== profile.id);
  return [
    ...members.filter(({ faceToFace }) => faceToFace),
    ...members.filter(({ faceToFace }) => !faceToFace),
  ];
}

export function listLinkEffects(transfer: Transfer): TransferEffect[] {
  const { records, member, upcomingItems } = transfer;
  return [
    ...buildEffect("bookings", "Upcoming bookings", summarizeItems(upcomingItems)),
    ...buildEffect("history", "History", "Past and cancelled bookings"),
    ...buildEffect("horses", "Horses", formatHorseNames(transfer)),
    ...buildEffect("people", "Trainer", findAssignedTrainer(records, member.id)?.displayName),
    ...buildEffect("people", "Clients", formatClientCount(transfer)),
    ...buildEffect(
      "hours",
      "Availability",
      isTrainer(member) && "Lesson hours, days away and horse limits",
    ),
    ...buildEffect(
      "access",
      "Subscription",
      member.subscriptionActive && "The time already paid for",
    ),
  ];
}

export function listRemovalEffects(
  transfer: Transfer,
  replacement: Profile | undefined,
): TransferEffect[] {
  const { member, upcomingItems } = transfer;
  const horseNames = isTrainer(member) && formatHorseNames(transfer);
  const outcome = replacement ? `go to ${replacement.displayName}` : "lose their trainer";
  return [
    ...(replacement
      ? buildEffect("bookings", `Bookings ${outcome}`, summarizeItems(upcomingItems))
      : buildEffect("cancellations", "Bookings are cancelled", summarizeItems(upcomingItems))),
    ...buildEffect("people", `Clients ${outcome}`, formatClientCount(transfer)),
    ...buildEffect("horses", `Horses ${outcome}`, horseNames),
    ...buildEffect(
      "access",
      "Their access ends",
      member.accountId !== null && "The barn’s schedule leaves their phone",
    ),
    ...buildEffect("history", "Your History stays", "Past bookings keep their name"),
  ];
}

/** Returns no effect if there is nothing to describe. */
function buildEffect(
  subject: TransferEffect["subject"],
  title: string,
  description: string | false | undefined,
): TransferEffect[] {
  return description ? [{ subject, title, description }] : [];
}

function formatHorseNames({ records, member }: Transfer): string {
  return formatList(listMemberHorses(records, member.id).map(({ name }) => name));
}

function formatClientCount({ records, member }: Transfer): string {
  const clientCount = listTrainerClients(records, member.id).length;
  return clientCount > 0 ? formatCount(clientCount, "client") : "";
}

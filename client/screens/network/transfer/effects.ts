import { sortBy } from "es-toolkit/array/sortBy";

import { summarizeItems } from "@/lib/bookings/descriptions";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { findAssignedTrainer, listMemberHorses, listMembers } from "@/lib/core/selectors";
import { formatCount, formatList, getNameKey } from "@/lib/core/text";
import { listClientPrepayments } from "@/lib/credits/balances";
import { listTrainerClients } from "@/lib/memberships/roster";
import { isTrainer } from "@/lib/permissions";
import { listContacts } from "@/lib/profiles/contacts";
import { planRemoval, type Transfer } from "@/screens/network/transfer/removal-plan";
import type { HorseRecord } from "@/types/api.generated";

/** One effect of a link or a removal, for the barn to read before it confirms. */
export interface TransferEffect {
  subject:
    | "bookings"
    | "cancellations"
    | "history"
    | "horses"
    | "packages"
    | "people"
    | "hours"
    | "access";
  title: string;
  description: string;
}

/** Lists the other members of the same role: namesakes first, then face-to-face ones. */
export function listLinkCandidates(records: BarnRecords, profile: Profile): Profile[] {
  const members = listMembers(records, profile.role).filter(({ id }) => id !== profile.id);
  const nameKey = getNameKey(profile.displayName);
  return sortBy(members, [
    ({ displayName }) => getNameKey(displayName) !== nameKey,
    ({ faceToFace }) => !faceToFace,
  ]);
}

export function listLinkEffects(
  { records, member, upcomingItems }: Transfer,
  newProfile: Profile,
): TransferEffect[] {
  return [
    ...buildEffect("bookings", "Upcoming bookings", summarizeItems(upcomingItems)),
    ...buildEffect("history", "History", "Past and cancelled bookings"),
    ...buildEffect(
      "packages",
      "Packages and tuition",
      listClientPrepayments(records, member.id).length > 0 && "With what is left, and any make-ups",
    ),
    ...buildEffect("horses", "Horses", formatHorseNames(listMemberHorses(records, member.id))),
    ...buildEffect(
      "people",
      "Trainer",
      !findAssignedTrainer(records, newProfile.id) &&
        findAssignedTrainer(records, member.id)?.displayName,
    ),
    ...buildEffect(
      "people",
      "Contact details",
      listContacts(records, member).length > 0 && "Added to any that they have entered",
    ),
    ...buildEffect("people", "Clients", formatClientCount(listTrainerClients(records, member.id))),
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
  const plan = planRemoval(transfer, replacement);
  const name = replacement?.displayName;
  const unassignedNames = formatList(plan.unassignedClients.map(({ displayName }) => displayName));
  return [
    ...buildEffect("bookings", `Bookings go to ${name}`, summarizeItems(plan.transferredItems)),
    ...buildEffect(
      "cancellations",
      replacement ? "Their own horses’ days are cancelled" : "Bookings are cancelled",
      summarizeItems(plan.cancelledItems),
    ),
    ...buildEffect("people", `Clients go to ${name}`, formatClientCount(plan.transferredClients)),
    ...buildEffect(
      "people",
      "Clients lose their trainer",
      replacement && unassignedNames
        ? `${unassignedNames}: they have no horse, and ${name} offers only training`
        : formatClientCount(plan.unassignedClients),
    ),
    ...buildEffect("horses", `Horses go to ${name}`, formatHorseNames(plan.transferredHorses)),
    ...buildEffect("horses", "Horses lose their trainer", formatHorseNames(plan.unassignedHorses)),
    ...buildEffect(
      "access",
      "Their access ends",
      transfer.member.accountId !== null && "The barn’s schedule leaves their phone",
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

function formatHorseNames(horses: HorseRecord[]): string {
  return formatList(horses.map(({ name }) => name));
}

function formatClientCount(clients: Profile[]): string {
  return clients.length > 0 ? formatCount(clients.length, "client") : "";
}

import type { LastCredit } from "@/hooks/bookings/useLedgers";
import { formatList } from "@/lib/core/text";
import { KIND_NOUNS } from "@/lib/credits/descriptions";
import type { StaffTask } from "@/screens/home/staff/staff-tasks";

const MAX_NAME_COUNT = 4;

export function findLastCreditTask(lastCredits: LastCredit[]): StaffTask | null {
  const [first] = lastCredits;
  if (!first) return null;
  const task = { id: "lastCredits", icon: "ticket-outline" } as const;
  const noun = [...new Set(lastCredits.map(({ kind }) => KIND_NOUNS[kind]))].sort().join(" or ");
  if (lastCredits.length === 1) {
    return {
      ...task,
      title: `${first.client.displayName} is on their last ${noun}`,
      subtitle: "Offer them a new package",
      target: { route: { name: "MemberDetail", params: { profileId: first.client.id } } },
    };
  }
  const names = lastCredits.slice(0, MAX_NAME_COUNT).map(({ client }) => client.displayName);
  const otherCount = lastCredits.length - names.length;
  return {
    ...task,
    title: `${lastCredits.length} clients are on their last ${noun}`,
    subtitle: formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names),
    target: { route: { name: "Packages", params: undefined } },
  };
}

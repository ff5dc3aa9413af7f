// Sentences about a barn's listing and its members' access.
import { describeAccess, type StatusLabel } from "@/lib/core/labels";
import type { Access, Barn, Profile } from "@/lib/core/records";
import { canManageBarn, getAccess } from "@/lib/permissions";
import { formatBarnDate } from "@/services/locale";

/** Only the owner sees the days left, which a member would mistake for their own. */
export function describeBarnStatus(barn: Barn, viewer: Profile, access: Access): StatusLabel {
  if (canManageBarn(viewer) || access.status === "barn_expired") return describeAccess(access);
  if (barn.state === "trial") return { label: "Trial barn", tone: "warning" };
  return describeAccess({ status: "active" });
}

export function describeListing(barn: Barn, ownerAccess: Access): string {
  if (ownerAccess.status === "barn_expired") return "Not listed while the barn is paused.";
  if (barn.listed || !barn.trialEndsAt) return "Listed, and open to requests.";
  if (barn.state === "active")
    return "Taken off the barn list by Tackboard. The join code still works.";
  const listingDate = formatBarnDate(barn.trialEndsAt, barn);
  return barn.subscriptionActive
    ? `Will be listed on ${listingDate}.`
    : `Subscribe to be listed from ${listingDate}.`;
}

/** Returns undefined if the viewer's phone does not hold the dates of `member`. */
export function describeMemberAccess(
  barn: Barn,
  member: Profile,
  nowMs: number,
): string | undefined {
  if (member.coveredByBarn) return "Covered by the barn’s subscription.";
  if (member.accountId === null) return "The barn and its trainers book for them.";
  if (!member.accessEndsAt) return undefined;
  const endDate = formatBarnDate(member.accessEndsAt, barn);
  switch (getAccess(barn, member, nowMs).status) {
    case "trial":
      return `Free trial ends on ${endDate}.`;
    case "active":
      return `Subscribed until ${endDate}.`;
    case "member_expired":
      return `Read-only since ${endDate}.`;
    default:
      return undefined;
  }
}

// Sentences about a barn's listing, its invitation and its members' access.
import { type Access, getAccess } from "@/lib/access";
import { convertToBarnTime } from "@/lib/barn-time";
import { formatDate } from "@/lib/format/dates";
import { describeAccess, type StatusLabel } from "@/lib/format/labels";
import type { Barn, Profile, Role } from "@/lib/records";

export function formatBarnDate(instant: string, barn: Barn): string {
  return formatDate(convertToBarnTime(Date.parse(instant), barn.timeZone).date, "monthDayYear");
}

/** Only the owner sees the days left, which a member would take for their own. */
export function describeBarnStatus(barn: Barn, viewerRole: Role, access: Access): StatusLabel {
  if (viewerRole === "barn" || access.status === "barn_expired") return describeAccess(access);
  if (barn.state === "trial") return { label: "Trial barn", tone: "warning" };
  return describeAccess({ status: "active" });
}

export function describeListing(barn: Barn, ownerAccess: Access): string {
  if (ownerAccess.status === "barn_expired") return "Not listed while the barn is paused.";
  if (barn.listed || !barn.trialEndsAt) return "Listed, and open to requests.";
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
      return `Free month ends on ${endDate}.`;
    case "active":
      return `Subscribed until ${endDate}.`;
    case "member_expired":
      return `Read-only since ${endDate}.`;
    default:
      return undefined;
  }
}

export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, 3)} ${joinCode.slice(3)}`;
}

export function buildInvitation(barnName: string, joinCode: string): string {
  return `Join ${barnName} on Tackboard to book lessons and training. Open the app and enter the join code ${formatJoinCode(joinCode)}.`;
}

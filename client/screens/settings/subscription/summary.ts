import type { Barn, Profile } from "@/lib/core/records";
import { formatCount } from "@/lib/core/text";
import { getAccess, getSubscriber, isBarnProfile } from "@/lib/permissions";
import { formatBarnDate } from "@/services/locale";

export interface SubscriptionSummary {
  title: string;
  message: string;
}

export type BillingPeriod = "Monthly" | "Yearly";

/** Returns undefined for a subscription that was not bought in the app. */
export function findBillingPeriod({ subscriptionPlan }: Barn | Profile): BillingPeriod | undefined {
  if (!subscriptionPlan) return undefined;
  return subscriptionPlan.endsWith("Yearly") ? "Yearly" : "Monthly";
}

/** Formats the barn's date at `instant`; returns undefined unless `instant` is in the future. */
function formatFutureDate(
  instant: string | null | undefined,
  barn: Barn,
  nowMs: number,
): string | undefined {
  if (!instant || Date.parse(instant) <= nowMs) return undefined;
  return formatBarnDate(instant, barn);
}

export function describeSubscription(
  barn: Barn,
  profile: Profile,
  nowMs: number,
): SubscriptionSummary {
  const access = getAccess(barn, profile, nowMs);
  const isBarn = isBarnProfile(profile);
  switch (access.status) {
    case "pending":
      return {
        title: "Nothing to pay yet",
        message: profile.trialEndsAt
          ? `Any free or paid time that you have left applies once ${barn.name} approves your request.`
          : `Your free trial starts when ${barn.name} approves your request.`,
      };
    case "rejected":
    case "removed":
      return {
        title: "Not a member",
        message: `This profile isn’t part of ${barn.name}. If you were paying for it, cancel in your phone’s app store.`,
      };
    case "barn_expired":
      return {
        title: "Barn paused",
        message: isBarn
          ? "Nobody at your barn can book or change anything. Subscribe, and everything is back as you left it."
          : `Nothing can be booked until ${barn.name} renews. Your own subscription doesn’t restart the barn.`,
      };
    case "member_expired":
      return {
        title: profile.subscriptionExpiresAt ? "Subscription ended" : "Free trial ended",
        message: "Your bookings stand, and you can still look back. Subscribe to book again.",
      };
  }

  const subscriber = getSubscriber(barn, profile);
  const accessEndDate = formatFutureDate(subscriber.accessEndsAt, barn, nowMs);
  const trialEndDate = formatFutureDate(subscriber.trialEndsAt, barn, nowMs);
  if (!accessEndDate) {
    return {
      title: "Covered by the barn",
      message: `The subscription of ${barn.name} includes this profile. There’s nothing to pay.`,
    };
  }
  if (access.status === "trial" && !subscriber.subscriptionActive) {
    const benefit = isBarn ? "keep your barn running and get it listed" : "keep booking";
    return {
      title: `${formatCount(access.daysLeft, "free day")} left`,
      message: `Your free trial ends on ${accessEndDate}. Subscribe to ${benefit}. Your unused free days are added to the time you buy.`,
    };
  }
  const period = findBillingPeriod(subscriber);
  const status = `Active until ${accessEndDate}${period ? ` on the ${period.toLowerCase()} plan` : ""}.`;
  if (!trialEndDate) return { title: "Subscribed", message: status };
  const trialNote = isBarn
    ? `Your barn joins the barn list on ${trialEndDate}, when its free trial ends.`
    : `Your free trial runs until ${trialEndDate}.`;
  return { title: "Subscribed", message: `${status} ${trialNote}` };
}

// Reports the store's status of a profile's subscription to the server.
import { ApiError } from "@/lib/core/api-error";
import { getSubscriber } from "@/lib/permissions";
import { putSubscription } from "@/services/api/subscriptions";
import type { Billing, BillingPlan } from "@/services/services";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { SubscriptionStatus } from "@/types/api.generated";

export type ReportOutcome = "recorded" | "unchanged" | "inactive";

async function reportStatus(
  session: ProfileSession,
  status: SubscriptionStatus,
): Promise<ReportOutcome> {
  if (!status.active || !status.expiresAt) return "inactive";
  const { records, profile } = session.store.getState();
  const { subscriptionExpiresAt, subscriptionPlan } = getSubscriber(records.barn, profile);
  if (subscriptionExpiresAt) {
    const addedMs = Date.parse(status.expiresAt) - Date.parse(subscriptionExpiresAt);
    const isSamePlan = !status.plan || status.plan === subscriptionPlan;
    if (addedMs < 0 || (addedMs === 0 && isSamePlan)) return "unchanged";
  }
  await putSubscription(session.api, session.profileId, status);
  await session.requestSync();
  return "recorded";
}

/** Buys `plan`, unless an earlier purchase is still unreported, so that a retry never charges twice. */
export async function purchasePlan(
  session: ProfileSession,
  billing: Billing,
  plan: BillingPlan,
): Promise<ReportOutcome> {
  const outcome = await reportStatus(session, await billing.getStatus());
  if (outcome === "recorded") return outcome;
  return reportStatus(session, { plan, ...(await billing.purchase(plan)) });
}

export async function restorePurchase(
  session: ProfileSession,
  billing: Billing,
): Promise<ReportOutcome> {
  return reportStatus(session, await billing.restore());
}

/** Reports an automatic renewal, or a purchase whose report failed. */
export async function reconcileSubscription(
  session: ProfileSession,
  billing: Billing,
): Promise<void> {
  try {
    await reportStatus(session, await billing.getStatus());
  } catch (error) {
    // The last known status is kept until the next reconnect or foreground tries again.
    if (!(error instanceof ApiError)) throw error;
  }
}

import { addMonths } from "date-fns/addMonths";
import { max } from "date-fns/max";
import { subDays } from "date-fns/subDays";

import { ApiError } from "@/lib/core/api-error";
import type { Billing, BillingPlan } from "@/services/services";
import type { SubscriptionStatus } from "@/types/api.generated";

import { devStore } from "../dev-store";

const statusesByProfileId = new Map<string, SubscriptionStatus>();

/** A store in which each purchase or restore ends as the dev panel's billing outcome says. */
export function createFakeBilling(profileId: string): Billing {
  async function getStatus(): Promise<SubscriptionStatus> {
    if (devStore.getState().billingOutcome === "failed") {
      throw new ApiError({ code: "billing_unavailable", message: 'billingOutcome is "failed"' });
    }
    return statusesByProfileId.get(profileId) ?? { active: false, expiresAt: null };
  }

  function completeTransaction(plan?: BillingPlan): Promise<SubscriptionStatus> {
    const { billingOutcome } = devStore.getState();
    if (billingOutcome === "active") {
      const previousStatus = statusesByProfileId.get(profileId);
      const periodEnd = addMonths(Date.now(), plan?.endsWith("Yearly") ? 12 : 1);
      statusesByProfileId.set(profileId, {
        active: true,
        // A change to a shorter plan keeps the time that was paid for.
        expiresAt: max([periodEnd, previousStatus?.expiresAt ?? 0]).toISOString(),
        plan: plan ?? previousStatus?.plan,
      });
    } else if (billingOutcome === "expired") {
      statusesByProfileId.set(profileId, {
        active: false,
        expiresAt: subDays(Date.now(), 1).toISOString(),
      });
    }
    return getStatus();
  }

  return {
    isAvailable: devStore.getState().billingOutcome !== "unavailable",
    getStatus,
    purchase: completeTransaction,
    restore: completeTransaction,
  };
}

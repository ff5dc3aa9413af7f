import { addMonths, subDays } from "date-fns";

import { ApiError } from "@/lib/core/api-error";
import type { Billing } from "@/services/services";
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

  function completeTransaction(monthCount: number): Promise<SubscriptionStatus> {
    const { billingOutcome } = devStore.getState();
    if (billingOutcome === "active") {
      statusesByProfileId.set(profileId, {
        active: true,
        expiresAt: addMonths(Date.now(), monthCount).toISOString(),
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
    getStatus,
    purchase: (plan) => completeTransaction(plan.endsWith("Yearly") ? 12 : 1),
    restore: () => completeTransaction(1),
  };
}

import { ApiError } from "@/lib/core/api-error";
import type { Billing } from "@/services/services";

/** The `Billing` of a build that is connected to no store. */
export function createUnavailableBilling(profileId: string): Billing {
  const rejectCall = (): Promise<never> =>
    Promise.reject(
      new ApiError({
        code: "billing_unavailable",
        message: `no store is connected for profile ${profileId}`,
      }),
    );
  return { isAvailable: false, getStatus: rejectCall, purchase: rejectCall, restore: rejectCall };
}

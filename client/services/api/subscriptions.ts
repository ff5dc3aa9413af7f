import type { ApiClient } from "@/services/api/client";
import type { SubscriptionStatus } from "@/types/api.generated";

export async function putSubscription(
  api: ApiClient,
  profileId: string,
  status: SubscriptionStatus,
): Promise<void> {
  await api.put(`/profiles/${profileId}/subscription`, status);
}

import type { NotificationRecord } from "@/services/api/types.generated";
import { buildStamp } from "@/testing/builders";
import { getInstantInDays } from "@/testing/dates";

/** A message to Emma that opens her subscription. */
export function buildNotification(overrides: Partial<NotificationRecord> = {}): NotificationRecord {
  return {
    ...buildStamp(),
    profileId: "emma",
    type: "trialEnding",
    title: "Free trial ends soon",
    body: "Subscribe to keep booking.",
    subjectType: "subscription",
    subjectId: "emma",
    createdAt: getInstantInDays(0),
    ...overrides,
  };
}

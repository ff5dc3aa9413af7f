import { buildMetadata } from "@/testing/builders";
import { getInstantInDays } from "@/testing/dates";
import type { NotificationRecord } from "@/types/api.generated";

/** A message to Emma that opens her subscription. */
export function buildNotification(overrides: Partial<NotificationRecord> = {}): NotificationRecord {
  return {
    ...buildMetadata(),
    profileId: "emma",
    type: "trialEnding",
    title: "Free trial ends soon",
    body: "Subscribe to keep booking.",
    bodyParts: null,
    subjectType: "subscription",
    subjectId: "emma",
    createdAt: getInstantInDays(0),
    ...overrides,
  };
}

import { buildMetadata } from "@/testing/builders";
import type { ContactDetailsRecord, EmailReachabilityRecord } from "@/types/api.generated";

/** Emma's number, her mother's number and a safety note. */
export function buildContactDetails(
  overrides: Partial<ContactDetailsRecord> = {},
): ContactDetailsRecord {
  return {
    ...buildMetadata(),
    profileId: "emma",
    phone: "(845) 555-0142",
    emergencyContacts: [{ name: "Kate Ward", relationship: "Mother", phone: "845.555.0177" }],
    safetyNote: "Asthma.",
    ...overrides,
  };
}

export function buildReachability(
  profileId: string,
  isReachable: boolean,
): EmailReachabilityRecord {
  return { id: `reachability-of-${profileId}`, profileId, isReachable };
}

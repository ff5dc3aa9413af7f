import { buildMetadata } from "@/testing/builders";
import type { BookingPolicyRecord } from "@/types/api.generated";

/** The levels "beginner", "novice" and "advanced", and the level of each given client. */
export function buildLevelRecords(levelIdsByClientId: Record<string, string> = {}) {
  return {
    levels: ["Beginner", "Novice", "Advanced"].map((name, index) => ({
      ...buildMetadata(),
      id: name.toLowerCase(),
      name,
      rank: index + 1,
    })),
    riderLevels: Object.entries(levelIdsByClientId).map(([clientProfileId, levelId]) => ({
      ...buildMetadata(),
      clientProfileId,
      levelId,
    })),
  };
}

export function buildPolicy(overrides: Partial<BookingPolicyRecord>): BookingPolicyRecord {
  return {
    ...buildMetadata(),
    minNoticeHours: null,
    maxDaysAhead: null,
    maxUpcomingLessons: null,
    canClientsBookLessons: true,
    ...overrides,
  };
}

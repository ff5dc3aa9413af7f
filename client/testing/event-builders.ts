import { buildMetadata } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";
import type { BarnEventRecord } from "@/types/api.generated";

/** The farrier's visit, all day on TUESDAY. */
export function buildEvent(overrides: Partial<BarnEventRecord> = {}): BarnEventRecord {
  return {
    ...buildMetadata(),
    id: "event",
    title: "Farrier",
    startDate: TUESDAY,
    endDate: TUESDAY,
    start: null,
    end: null,
    audience: "everyone",
    note: "",
    horseIds: [],
    hasSignUp: false,
    isAnnounced: false,
    ...overrides,
  };
}

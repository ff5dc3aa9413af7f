import type { Tone } from "@/constants/theme";
import type { Access, Role } from "@/lib/core/records";
import { formatCount, joinDetails } from "@/lib/core/text";
import type { VenueRecord } from "@/types/api.generated";

export interface StatusLabel {
  label: string;
  tone: Tone;
}

export const ROLE_NAMES: Record<Role, string> = {
  barn: "Barn",
  trainer: "Trainer",
  client: "Client",
};

const ACCESS_LABELS: Record<Exclude<Access["status"], "trial">, StatusLabel> = {
  active: { label: "Active", tone: "primary" },
  pending: { label: "Pending", tone: "neutral" },
  rejected: { label: "Declined", tone: "danger" },
  removed: { label: "Removed", tone: "danger" },
  member_expired: { label: "Read-only", tone: "danger" },
  barn_expired: { label: "Barn paused", tone: "danger" },
};

export function describeAccess(access: Access): StatusLabel {
  if (access.status !== "trial") return ACCESS_LABELS[access.status];
  return { label: `Trial · ${formatCount(access.daysLeft, "day")}`, tone: "warning" };
}

export function describeVenue({ offSite, capacity }: VenueRecord): string {
  return joinDetails(offSite && "Off-site", `Up to ${formatCount(capacity, "rider")}`);
}

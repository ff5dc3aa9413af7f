import type { Tone } from "@/constants/theme";
import type { Access } from "@/lib/access";
import { formatCount } from "@/lib/format/text";
import type { Role } from "@/lib/records";
import type { RepeatWeeks } from "@/lib/series";

export interface StatusLabel {
  label: string;
  tone: Tone;
}

export const ROLE_NAMES: Record<Role, string> = {
  barn: "Barn",
  trainer: "Trainer",
  client: "Client",
};

export const REPEAT_LABELS: Record<RepeatWeeks, string> = { 1: "Every week", 2: "Every 2 weeks" };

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

import type { Barn, Profile } from "@/lib/records";

const DAY_MS = 24 * 60 * 60 * 1000;

export type Access =
  | { status: "trial"; daysLeft: number }
  | { status: "active" | "pending" | "rejected" | "removed" | "member_expired" | "barn_expired" };

function hasPassed(instant: string | null | undefined, nowMs: number): boolean {
  return typeof instant === "string" && Date.parse(instant) <= nowMs;
}

/** Goes by the clock, as the server does, so that a phone without signal agrees with it. */
export function getAccess(barn: Barn, profile: Profile, nowMs: number): Access {
  const { state } = profile;
  if (state === "pending" || state === "rejected" || state === "removed") return { status: state };
  if (barn.state === "expired" || hasPassed(barn.accessEndsAt, nowMs))
    return { status: "barn_expired" };
  if (state === "expired" || hasPassed(profile.accessEndsAt, nowMs))
    return { status: "member_expired" };

  const { trialEndsAt, accessEndsAt } = profile.role === "barn" ? barn : profile;
  if (!trialEndsAt || trialEndsAt !== accessEndsAt) return { status: "active" };
  return {
    status: "trial",
    daysLeft: Math.max(1, Math.round((Date.parse(trialEndsAt) - nowMs) / DAY_MS)),
  };
}

export function canWrite({ status }: Access): boolean {
  return status === "active" || status === "trial";
}

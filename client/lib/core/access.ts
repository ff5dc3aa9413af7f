import { millisecondsInDay } from "date-fns/constants";

import type { Barn, Profile } from "@/lib/core/records";

export type Access =
  | { status: "trial"; daysLeft: number }
  | { status: "active" | "pending" | "rejected" | "removed" | "member_expired" | "barn_expired" };

function hasPassed(instant: string | null | undefined, nowMs: number): boolean {
  return typeof instant === "string" && Date.parse(instant) <= nowMs;
}

/** Compares `accessEndsAt` with `nowMs`, as the server does, so that an offline phone agrees. */
export function getAccess(barn: Barn, profile: Profile, nowMs: number): Access {
  const { state } = profile;
  if (state === "pending" || state === "rejected" || state === "removed") return { status: state };
  if (barn.state === "expired" || hasPassed(barn.accessEndsAt, nowMs))
    return { status: "barn_expired" };
  if (state === "expired" || hasPassed(profile.accessEndsAt, nowMs))
    return { status: "member_expired" };

  const { trialEndsAt, accessEndsAt } = getSubscriber(barn, profile);
  if (!trialEndsAt || trialEndsAt !== accessEndsAt) return { status: "active" };
  return {
    status: "trial",
    daysLeft: Math.max(1, Math.round((Date.parse(trialEndsAt) - nowMs) / millisecondsInDay)),
  };
}

export function canWrite({ status }: Access): boolean {
  return status === "active" || status === "trial";
}

/** Returns the record that holds the trial and the subscription of `profile`. */
export function getSubscriber(barn: Barn, profile: Profile): Barn | Profile {
  return profile.role === "barn" ? barn : profile;
}

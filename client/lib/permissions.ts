// Every decision by role. contract/permission-cases.json tests the functions that the server has
// under the same names. Only `getAccess` considers expiry, so a write also needs `canWrite`.
import { millisecondsInDay } from "date-fns/constants";

import type { Access, Barn, Profile } from "@/lib/core/records";
import { isClosedProfile, isMember } from "@/lib/core/selectors";

export function isBarnProfile({ role }: Pick<Profile, "role">): boolean {
  return role === "barn";
}

export function isTrainer({ role }: Pick<Profile, "role">): boolean {
  return role === "trainer";
}

export function isClient({ role }: Pick<Profile, "role">): boolean {
  return role === "client";
}

export function isStaff(profile: Profile): boolean {
  return isBarnProfile(profile) || isTrainer(profile);
}

export function canManageBarn(actor: Profile): boolean {
  return isBarnProfile(actor);
}

export function canManageProfile(actor: Profile, profileId: string): boolean {
  return canManageBarn(actor) || actor.id === profileId;
}

export function canEditProfile(actor: Profile, profile: Profile): boolean {
  return canManageProfile(actor, profile.id) && isMember(actor) && !isClosedProfile(profile);
}

/** A client's phone holds no assignments, horses or bookings of another client. */
export function canSeeRecordsOf(actor: Profile, member: Profile): boolean {
  return isStaff(actor) || actor.id === member.id;
}

export function canManageSchedule(actor: Profile, trainerProfileId: string): boolean {
  return canManageBarn(actor) || (isTrainer(actor) && actor.id === trainerProfileId);
}

export function canScheduleLessons(actor: Profile): boolean {
  return canManageBarn(actor) || (isTrainer(actor) && actor.offersLessons);
}

/** A trainer whose horse another trainer trains is only that booking's client. */
export function isStaffForBooking(actor: Profile, booking: { trainerProfileId: string }): boolean {
  return canManageSchedule(actor, booking.trainerProfileId);
}

export function canSeeBooking(
  actor: Profile,
  booking: { trainerProfileId: string; clientProfileId: string | null },
): boolean {
  return isStaffForBooking(actor, booking) || actor.id === booking.clientProfileId;
}

export function canEditHorse(actor: Profile, barn: Barn, ownerProfileId: string): boolean {
  const isLessonHorse = ownerProfileId === barn.ownerProfileId;
  return isLessonHorse ? isStaff(actor) : canManageProfile(actor, ownerProfileId);
}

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
  return isBarnProfile(profile) ? barn : profile;
}

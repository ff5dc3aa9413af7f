import type { ConfirmationRequest } from "@/constants/confirmations";
import type { Barn, Profile } from "@/lib/core/records";
import { formatCount, formatList } from "@/lib/core/text";
import { isBarnProfile } from "@/lib/permissions";
import { listUnsentMutations } from "@/lib/sync/queue";
import type { ProfileState } from "@/stores/profile-store";
import type { AccountProfile } from "@/types/api.generated";

function formatProfileName(profile: Profile, barn: Barn): string {
  return isBarnProfile(profile) ? barn.name : `${profile.displayName} at ${barn.name}`;
}

function describeRecovery(email: string | null): string {
  return email
    ? `You can sign back in with ${email}.`
    : "This account has no email, so you won’t be able to sign back in. Add one first to keep it.";
}

function describeLocalErasure(states: ProfileState[], email: string | null): string {
  const names = states.map(({ profile, records }) => formatProfileName(profile, records.barn));
  const unsentCount = states.flatMap(({ queue }) => listUnsentMutations(queue)).length;
  const paragraphs = [
    `This takes ${formatList(names)} off this phone. Bookings stay with the barn.`,
    unsentCount > 0 && `${formatCount(unsentCount, "change")} not sent yet will be lost.`,
    describeRecovery(email),
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}

export function buildSignOutConfirmation(
  states: ProfileState[],
  email: string | null,
): ConfirmationRequest {
  return {
    title: "Sign out?",
    message: describeLocalErasure(states, email),
    confirmLabel: "Sign out",
    cancelLabel: "Stay signed in",
  };
}

export function buildRemovalConfirmation(
  state: ProfileState,
  email: string | null,
): ConfirmationRequest {
  return {
    title: "Remove this profile?",
    message: describeLocalErasure([state], email),
    confirmLabel: "Remove",
    cancelLabel: "Keep profile",
  };
}

export function buildDeletionConfirmation(accountProfiles: AccountProfile[]): ConfirmationRequest {
  const lines = accountProfiles.map(({ profile, barn }) => {
    const scope = isBarnProfile(profile) ? ": the whole barn, for all its members" : "";
    return `• ${formatProfileName(profile, barn)}${scope}`;
  });
  return {
    title: "Delete your account?",
    message: [
      `This deletes, on every phone:\n${lines.join("\n")}`,
      "Your email, names, notes and photos are erased, and upcoming bookings are cancelled. This can’t be undone.",
      "If you have a subscription, cancel it in your phone’s app store.",
    ].join("\n\n"),
    confirmLabel: "Delete account",
    cancelLabel: "Keep account",
  };
}

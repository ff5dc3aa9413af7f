import { type ConfirmationRequest, SUBSCRIPTION_REMINDER } from "@/constants/confirmations";
import type { Barn, Profile } from "@/lib/core/records";
import { formatCount, formatList, joinParagraphs } from "@/lib/core/text";
import { isTrainer } from "@/lib/permissions";
import { formatProfileName } from "@/lib/profiles/names";
import { listUnsentMutations } from "@/lib/sync/queue";
import type { ProfileState } from "@/stores/profile-store";

function describeRecovery(email: string | null): string {
  return email
    ? `You can sign back in with ${email}.`
    : "This account has no email, so you won’t be able to sign back in. Add one first to keep it.";
}

function describeLocalErasure(states: ProfileState[], email: string | null): string {
  const names = states.map(({ profile, records }) => formatProfileName(profile, records.barn));
  const unsentCount = states.flatMap(({ queue }) => listUnsentMutations(queue)).length;
  return joinParagraphs(
    `This takes ${formatList(names)} off this phone. Bookings stay with the barn.`,
    unsentCount > 0 && `${formatCount(unsentCount, "change")} not sent yet will be lost.`,
    describeRecovery(email),
  );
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

export function buildLeavingConfirmation(profile: Profile, barn: Barn): ConfirmationRequest {
  return {
    title: `Leave ${barn.name}?`,
    message: joinParagraphs(
      `${profile.displayName} will no longer be a member, on any phone. Upcoming bookings are cancelled, past ones stay with the barn, and the barn is told.`,
      isTrainer(profile) &&
        "To pass your lessons and clients to another trainer, ask the barn to remove you instead.",
      SUBSCRIPTION_REMINDER,
    ),
    confirmLabel: "Leave barn",
    cancelLabel: "Stay",
  };
}

export function buildBarnDeletionConfirmation(barn: Barn): ConfirmationRequest {
  return {
    title: `Delete ${barn.name}?`,
    message: joinParagraphs(
      "Its schedule, history, horses and members’ profiles are erased on every phone, and each member is told. This can’t be undone.",
      "To pass it to a new owner instead, open More tools in the menu.",
      SUBSCRIPTION_REMINDER,
    ),
    confirmLabel: "Delete barn",
    cancelLabel: "Keep barn",
  };
}

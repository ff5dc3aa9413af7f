import type { ConfirmationRequest } from "@/constants/confirmations";
import type { ProfileRecords } from "@/lib/core/records";
import { joinParagraphs } from "@/lib/core/text";
import { findOwnerTrainer } from "@/lib/memberships/roster";
import { formatProfileName } from "@/lib/profiles/names";
import type { DelegateRecord } from "@/types/api.generated";

export function buildRevocationConfirmation({ email }: DelegateRecord): ConfirmationRequest {
  return {
    title: "Stop sharing?",
    message: `${email} can no longer use this profile, and their phone erases it when it next has signal. Bookings they made stay. Changes their phone hasn’t sent yet are dropped.`,
    confirmLabel: "Stop sharing",
    cancelLabel: "Keep sharing",
  };
}

export function buildTransferConfirmation(
  { profile, records }: ProfileRecords,
  { email }: DelegateRecord,
  holderHasEmail: boolean,
): ConfirmationRequest {
  // Only the barn and that trainer receive `coveredByBarn`, and a transfer of either ends it.
  const coveredTrainer = findOwnerTrainer(records);
  return {
    title: `Hand over ${formatProfileName(profile, records.barn)}?`,
    message: joinParagraphs(
      `Only ${email} will be able to share it, hand it back or delete it.`,
      holderHasEmail
        ? "You can keep using it until they stop sharing it with you."
        : "Your account has no email, so you lose it at once. Add an email first to keep using it.",
      coveredTrainer &&
        `The barn’s subscription stops covering ${coveredTrainer.displayName}, who gets a free trial.`,
      "Time that is paid for stays. If you pay for it, cancel the renewal in your phone’s app store.",
    ),
    confirmLabel: "Hand over",
    cancelLabel: "Keep it",
  };
}

import { type ConfirmationRequest, SUBSCRIPTION_REMINDER } from "@/constants/confirmations";
import { type Action, useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";
import { formatList, joinParagraphs } from "@/lib/core/text";
import { isBarnProfile } from "@/lib/permissions";
import { formatProfileName } from "@/lib/profiles/names";
import { deleteAccountAndProfiles } from "@/services/account-actions";
import { fetchAccountProfiles } from "@/services/api/account";
import type { AccountProfile } from "@/types/api.generated";

function describeDeletedProfiles(ownProfiles: AccountProfile[]): string {
  if (ownProfiles.length === 0) return "Your email is erased. This can’t be undone.";
  const lines = ownProfiles.map(({ profile, barn }) => {
    const scope = isBarnProfile(profile) ? ": the whole barn, for all its members" : "";
    return `• ${formatProfileName(profile, barn)}${scope}`;
  });
  return joinParagraphs(
    `This deletes, on every phone:\n${lines.join("\n")}`,
    "Your email, names, notes and photos are erased, and upcoming bookings are cancelled. This can’t be undone.",
  );
}

function buildConfirmation(accountId: string, profiles: AccountProfile[]): ConfirmationRequest {
  const sharedNames = profiles
    .filter(({ profile }) => profile.accountId !== accountId)
    .map(({ profile, barn }) => formatProfileName(profile, barn));
  return {
    title: "Delete your account?",
    message: joinParagraphs(
      describeDeletedProfiles(profiles.filter(({ profile }) => profile.accountId === accountId)),
      sharedNames.length > 0 &&
        `You lose the use of ${formatList(sharedNames)}. Nothing that was shared with you is deleted.`,
      SUBSCRIPTION_REMINDER,
    ),
    confirmLabel: "Delete account",
    cancelLabel: "Keep account",
  };
}

/** Returns the action that deletes an account, after a confirmation that lists what it holds. */
export function useAccountDeletion(accountId: string): Action {
  const runtime = useRuntime();
  return useAction(async () => {
    // The account can have profiles that are not on this phone.
    const profiles = await fetchAccountProfiles(runtime.accounts.createAccountApi(accountId));
    if (!(await runtime.services.confirmAction(buildConfirmation(accountId, profiles)))) return;
    await deleteAccountAndProfiles(runtime, accountId);
  });
}

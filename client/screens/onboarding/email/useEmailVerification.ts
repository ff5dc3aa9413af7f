import { useRef } from "react";

import { useRuntime } from "@/hooks/useRuntime";
import { NEXT_ROUTE_NAMES } from "@/screens/onboarding/email/next-routes";
import { addEmailToAccount } from "@/services/account-actions";
import { importOpenProfiles } from "@/services/profile-import";
import type { ScreenProps } from "@/types/routes";

/** Returns a function that redeems a sign-in code and then continues with the route's `purpose`. */
export function useEmailVerification({
  navigation,
  route,
}: ScreenProps<"Code">): (code: string) => Promise<void> {
  const { purpose, email, anonymousAccountId } = route.params;
  const runtime = useRuntime();
  // A code is single-use, so a retry after a later step has failed must not redeem it again.
  const verifiedAccountIdRef = useRef<string>(null);

  function redeemCode(code: string): Promise<string> {
    return anonymousAccountId
      ? addEmailToAccount(runtime, anonymousAccountId, { email, code })
      : runtime.accounts.signIn({ email, code });
  }

  /** Keeps the active profile if it is one of `profileIds`; otherwise offers the choice. */
  function activateSignedInProfile(firstProfileId: string, profileIds: string[]): Promise<void> {
    const activeProfileId = runtime.store.getState().activation?.session.profileId;
    if (activeProfileId && profileIds.includes(activeProfileId)) {
      return runtime.activateProfile(activeProfileId);
    }
    if (profileIds.length === 1) return runtime.activateProfile(firstProfileId);
    return runtime.activateProfile(firstProfileId, { name: "ProfileSwitcher", params: undefined });
  }

  function openNextScreen(accountId: string): void {
    // The user can go back while the request runs.
    if (!navigation.isFocused()) return;
    // Removes the Email and Code screens, so that Back does not return to a used code.
    navigation.pop(2);
    // After a lost response, the account has the email of the first attempt.
    const params = { accountId, email: runtime.accounts.getEmail(accountId) ?? email };
    if (purpose === "addEmail")
      navigation.navigate("EmailAdded", {
        email: params.email,
        isEarlierAttempt: params.email !== email,
      });
    else navigation.navigate(NEXT_ROUTE_NAMES[purpose], params);
  }

  return async (code) => {
    const accountId = verifiedAccountIdRef.current ?? (await redeemCode(code));
    verifiedAccountIdRef.current = accountId;
    const isSameAccount = accountId === anonymousAccountId;
    const profileIds = isSameAccount ? [] : await importOpenProfiles(runtime, accountId);
    const [firstProfileId] = profileIds;
    if (firstProfileId && purpose === "signIn") {
      await activateSignedInProfile(firstProfileId, profileIds);
    } else if (firstProfileId && purpose !== "addEmail" && !runtime.store.getState().activation) {
      // A returning user on a new phone finds the account's profiles behind the form.
      await runtime.activateProfile(firstProfileId, {
        name: NEXT_ROUTE_NAMES[purpose],
        params: { accountId, email },
      });
    } else {
      openNextScreen(accountId);
    }
  };
}

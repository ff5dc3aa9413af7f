import { use, useRef, useState } from "react";

import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { useRuntime } from "@/hooks/useRuntime";
import type { ProfileValues } from "@/lib/profiles/profile-form";
import type { SeparateAccountSwitchProps } from "@/screens/onboarding/SeparateAccountSwitch";
import { fetchAccountProfiles } from "@/services/api/account";
import type { ApiClient } from "@/services/api/client";
import { generateId } from "@/services/ids";
import { activateNewProfile } from "@/services/profile-import";
import type { AccountProfile, JoinRequest, ProfileRecord } from "@/types/api.generated";
import type { SignUpParams } from "@/types/routes";

type SendRequest = (
  api: ApiClient,
  applicant: Pick<JoinRequest, "id" | "role">,
) => Promise<ProfileRecord>;

interface Attempt {
  accountId: string;
  id: string;
  values: ProfileValues;
}

/** A profile that an attempt with other values created, although its response was lost. */
export interface EarlierSignUp extends AccountProfile {
  accountId: string;
}

interface SignUp {
  /** Null if there is no choice of account. */
  accountSwitch: SeparateAccountSwitchProps | null;
  earlierSignUp: EarlierSignUp | undefined;
  /** Runs `sendRequest` as the chosen account, then switches to the profile that it returns. */
  createProfile: (values: ProfileValues, sendRequest: SendRequest) => Promise<void>;
}

/** Chooses the account and the id of a new trainer or client profile; a retry reuses both. */
export function useSignUp({ role, accountId: signedInAccountId }: SignUpParams): SignUp {
  const runtime = useRuntime();
  const session = use(ProfileSessionContext);
  const sharedAccountId = session?.isSignedOut() ? undefined : session?.accountId;
  const [isSeparateAccount, setIsSeparateAccount] = useState(false);
  // One id for each account, because the server refuses an id that another account has used.
  const [profileIds] = useState(() => ({ shared: generateId(), separate: generateId() }));
  const [earlierSignUp, setEarlierSignUp] = useState<EarlierSignUp>();
  const lastAttemptRef = useRef<Attempt>(null);

  async function findSignUp({ accountId, id }: Attempt): Promise<EarlierSignUp | undefined> {
    const profiles = await fetchAccountProfiles(runtime.accounts.createAccountApi(accountId));
    const accountProfile = profiles.find(({ profile }) => profile.id === id);
    return accountProfile && { ...accountProfile, accountId };
  }

  async function createProfile(values: ProfileValues, sendRequest: SendRequest): Promise<void> {
    const activeAccountId = isSeparateAccount ? undefined : sharedAccountId;
    const accountId =
      signedInAccountId ?? activeAccountId ?? (await runtime.getOrCreateEmptyAccount());
    const id = isSeparateAccount ? profileIds.separate : profileIds.shared;
    const attempt = { accountId, id, values };
    const lastAttempt = lastAttemptRef.current;
    // The server ignores the values of a retry whose first attempt it stored.
    if (lastAttempt && JSON.stringify(lastAttempt) !== JSON.stringify(attempt)) {
      const signUp = await findSignUp(lastAttempt);
      if (signUp) return setEarlierSignUp(signUp);
    }
    lastAttemptRef.current = attempt;
    // The id differs if the account already has a profile with this name and role in the barn.
    const profile = await sendRequest(runtime.accounts.createAccountApi(accountId), { id, role });
    await activateNewProfile(runtime, accountId, profile.id);
  }

  const hasChoice = sharedAccountId !== undefined && signedInAccountId === undefined;
  return {
    accountSwitch: hasChoice ? { isOn: isSeparateAccount, onChange: setIsSeparateAccount } : null,
    earlierSignUp,
    createProfile,
  };
}

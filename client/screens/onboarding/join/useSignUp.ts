import { use, useState } from "react";

import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { useRuntime } from "@/hooks/useRuntime";
import type { SeparateAccountSwitchProps } from "@/screens/onboarding/SeparateAccountSwitch";
import type { ApiClient } from "@/services/api/client";
import { generateId } from "@/services/ids";
import type { JoinRequest } from "@/types/api.generated";
import type { SignUpParams } from "@/types/routes";

type SendRequest = (api: ApiClient, applicant: Pick<JoinRequest, "id" | "role">) => Promise<void>;

interface SignUp {
  /** Null if there is no choice of account. */
  accountSwitch: SeparateAccountSwitchProps | null;
  /** Runs `sendRequest` as the chosen account, then switches to the profile that it created. */
  createProfile: (sendRequest: SendRequest) => Promise<void>;
}

/** Chooses the account and the id of a new trainer or client profile; a retry reuses both. */
export function useSignUp({ role, accountId: signedInAccountId }: SignUpParams): SignUp {
  const runtime = useRuntime();
  const session = use(ProfileSessionContext);
  const [isSeparateAccount, setIsSeparateAccount] = useState(false);
  // One id for each account, because the server refuses an id that another account has used.
  const [profileIds] = useState(() => ({ shared: generateId(), separate: generateId() }));

  async function createProfile(sendRequest: SendRequest): Promise<void> {
    const activeAccountId = isSeparateAccount ? undefined : session?.accountId;
    const accountId =
      signedInAccountId ?? activeAccountId ?? (await runtime.getOrCreateEmptyAccount());
    const id = isSeparateAccount ? profileIds.separate : profileIds.shared;
    await sendRequest(runtime.accounts.createAccountApi(accountId), { id, role });
    await runtime.activateNewProfile(accountId, id);
  }

  const hasChoice = session !== null && signedInAccountId === undefined;
  return {
    accountSwitch: hasChoice ? { isOn: isSeparateAccount, onChange: setIsSeparateAccount } : null,
    createProfile,
  };
}

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { fetchAccount } from "@/services/api/account";
import { updateAccount } from "@/services/api/account-settings";
import type { AccountRecord } from "@/services/api/types.generated";

export interface AccountSettings {
  /** Undefined until the server has answered. */
  account: AccountRecord | undefined;
  loadAccount: Action;
  setEmailNotifications: Action<[isEnabled: boolean]>;
}

/** Loads the active profile's account on each focus and reconnect. */
export function useAccountSettings(): AccountSettings {
  const { api } = useProfileSession();
  const isOnline = useDeviceState((state) => state.isOnline);
  const isFocused = useIsFocused();
  const [account, setAccount] = useState<AccountRecord>();
  const loadAccount = useAction(() => fetchAccount(api).then(setAccount));
  const setEmailNotifications = useAction((emailNotificationsEnabled: boolean) =>
    updateAccount(api, { emailNotificationsEnabled }).then(setAccount),
  );

  const refreshAccount = useEffectEvent(() => loadAccount.run());
  useEffect(() => {
    if (isFocused && isOnline) refreshAccount();
  }, [isFocused, isOnline]);

  return { account, loadAccount, setEmailNotifications };
}

import { useEffect, useEffectEvent, useState } from "react";

import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { fetchAccount, updateAccount } from "@/services/api/account";
import type { AccountRecord } from "@/types/api.generated";

interface EmailUpdates {
  /** Undefined until the server has answered. */
  isEnabled: boolean | undefined;
  load: Action;
  save: Action<[isEnabled: boolean]>;
}

/** Loads the account's `emailNotificationsEnabled`, which other phones can change, when online. */
export function useEmailUpdates(): EmailUpdates {
  const { api } = useProfileSession();
  const isOnline = useDeviceState((state) => state.isOnline);
  const [account, setAccount] = useState<AccountRecord>();
  const load = useAction(() => fetchAccount(api).then(setAccount));
  const save = useAction((emailNotificationsEnabled: boolean) =>
    updateAccount(api, { emailNotificationsEnabled }).then(setAccount),
  );

  const loadAccount = useEffectEvent(load.run);
  useEffect(() => {
    if (isOnline) loadAccount();
  }, [isOnline]);

  return { isEnabled: account?.emailNotificationsEnabled, load, save };
}

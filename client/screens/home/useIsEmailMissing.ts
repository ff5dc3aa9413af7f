import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useProfileSession } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { fetchAccount } from "@/services/api/account";
import { ApiError } from "@/services/api/api-error";
import type { AccountRecord } from "@/services/api/types.generated";

/** While `isEnabled`, asks the server on each focus and reconnect until the account has an email. */
export function useIsEmailMissing(isEnabled: boolean): boolean {
  const { api } = useProfileSession();
  const isFocused = useIsFocused();
  const isOnline = useDeviceState((state) => state.isOnline);
  const [account, setAccount] = useState<AccountRecord>();
  const shouldFetch = isEnabled && isFocused && isOnline && !account?.email;

  useEffect(() => {
    if (!shouldFetch) return;
    void fetchAccount(api).then(setAccount, (error: unknown) => {
      // `SyncBanner` reports a server that is unreachable or refuses the token.
      if (!(error instanceof ApiError)) throw error;
    });
  }, [api, shouldFetch]);

  return isEnabled && account?.email === null;
}

import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { fetchAccount, updateAccount } from "@/services/api/account";
import type { AccountRecord, UpdateAccountRequest } from "@/types/api.generated";

interface AccountSettings {
  account: UseQueryResult<AccountRecord>;
  save: Action<[UpdateAccountRequest]>;
}

/** Reads the settings from the server, since the account's other phones can change them. */
export function useAccountSettings(): AccountSettings {
  const { api } = useProfileSession();
  const queryClient = useQueryClient();
  const isOnline = useDeviceState((state) => state.isOnline);
  const queryKey = ["account", useProfileState(({ deviceProfile }) => deviceProfile.accountId)];
  const account = useQuery({ queryKey, queryFn: () => fetchAccount(api), enabled: isOnline });
  const save = useAction(async (changes: UpdateAccountRequest) => {
    queryClient.setQueryData(queryKey, await updateAccount(api, changes));
  });
  return { account, save };
}

import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { SwitchRow } from "@/components/forms/SwitchRow";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { describeQueryError } from "@/lib/core/error-messages";
import { fetchAccount, updateAccount } from "@/services/api/account";

interface AccountSwitchCardProps {
  settingName: "emailNotificationsEnabled" | "busyTimeMirroringEnabled";
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** Rows above the switch. */
  children?: ReactNode;
}

/** Reads its setting from the server, since the account's other phones can change it. */
export function AccountSwitchCard({
  settingName,
  children,
  ...rowProps
}: AccountSwitchCardProps): ReactNode {
  const { api } = useProfileSession();
  const queryClient = useQueryClient();
  const isOnline = useDeviceState((state) => state.isOnline);
  const queryKey = ["account", useProfileState(({ deviceProfile }) => deviceProfile.accountId)];
  const query = useQuery({ queryKey, queryFn: () => fetchAccount(api), enabled: isOnline });
  const settingChange = useAction(async (isOn: boolean) => {
    queryClient.setQueryData(queryKey, await updateAccount(api, { [settingName]: isOn }));
  });
  return (
    <>
      <RowGroup>
        {children}
        {query.data ? (
          <SwitchRow {...rowProps} isOn={query.data[settingName]} onChange={settingChange.run} />
        ) : (
          <ListRow
            {...rowProps}
            subtitle={query.isFetching ? "Checking…" : "Change this when you have signal"}
          />
        )}
      </RowGroup>
      <ErrorBanner message={describeQueryError(query)} onRetry={() => void query.refetch()} />
      <ErrorBanner message={settingChange.errorMessage} />
    </>
  );
}

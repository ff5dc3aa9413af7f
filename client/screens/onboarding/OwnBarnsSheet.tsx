import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";
import { isBarnProfile } from "@/lib/permissions";
import { fetchAccountProfiles } from "@/services/api/account";
import { activateNewProfile } from "@/services/profile-import";

/** Offers the barns that an account already runs, if any, before it creates another. */
export function OwnBarnsSheet({ accountId }: { accountId: string }): ReactNode {
  const runtime = useRuntime();
  const [isDismissed, setIsDismissed] = useState(false);
  const { data: accountProfiles = [] } = useQuery({
    queryKey: ["profiles", accountId],
    queryFn: () => fetchAccountProfiles(runtime.accounts.createAccountApi(accountId)),
  });
  const activation = useAction((profileId: string) =>
    activateNewProfile(runtime, accountId, profileId),
  );
  const barnProfiles = accountProfiles.filter(({ profile }) => isBarnProfile(profile));
  if (isDismissed || barnProfiles.length === 0) return null;

  const dismissSheet = (): void => setIsDismissed(true);
  return (
    <Sheet
      title="Welcome back"
      onClose={dismissSheet}
      footer={<Button variant="plain" label="Create another barn" onPress={dismissSheet} />}
    >
      <Text color="secondaryText">
        You already run {barnProfiles.length > 1 ? "these barns" : "a barn"} on Tackboard.
      </Text>
      <RowGroup>
        {barnProfiles.map(({ profile, barn }) => (
          <ListRow
            key={profile.id}
            title={`Open ${barn.name}`}
            subtitle={barn.locale}
            leading={<IconTile icon="home-outline" />}
            onPress={() => activation.run(profile.id)}
          />
        ))}
      </RowGroup>
      <ErrorBanner message={activation.errorMessage} />
    </Sheet>
  );
}

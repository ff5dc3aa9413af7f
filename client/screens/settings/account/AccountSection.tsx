import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { ErrorBanner } from "@/components/ErrorBanner";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useColors } from "@/hooks/useColors";
import { useAccountActions } from "@/screens/settings/account/useAccountActions";

export function AccountSection(): ReactNode {
  const { signOut, removeProfile, deleteAccount } = useAccountActions();
  const spinner = <ActivityIndicator color={useColors().secondaryText} />;
  return (
    <Section title="Account">
      <ErrorBanner
        message={deleteAccount.errorMessage ?? signOut.errorMessage ?? removeProfile.errorMessage}
      />
      <RowGroup>
        <ListRow
          title="Sign out"
          leading={<IconTile icon="log-out-outline" tone="neutral" />}
          trailing={signOut.isPending && spinner}
          onPress={signOut.run}
        />
        <ListRow
          title="Remove profile from this phone"
          leading={<IconTile icon="person-remove-outline" tone="neutral" />}
          onPress={removeProfile.run}
        />
        <ListRow
          title="Delete account"
          titleColor="danger"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          trailing={deleteAccount.isPending && spinner}
          onPress={deleteAccount.run}
        />
      </RowGroup>
    </Section>
  );
}

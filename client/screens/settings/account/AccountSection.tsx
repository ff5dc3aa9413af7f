import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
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

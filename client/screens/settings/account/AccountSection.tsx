import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { ACCOUNT_DELETION_URL } from "@/constants/configuration";
import { useColors } from "@/hooks/layout/useColors";
import { useOpenWebPage } from "@/hooks/useOpenWebPage";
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
      {ACCOUNT_DELETION_URL ? <DeletionPageLink url={ACCOUNT_DELETION_URL} /> : null}
    </Section>
  );
}

function DeletionPageLink({ url }: { url: string }): ReactNode {
  const openWebPage = useOpenWebPage();
  return (
    <>
      <Button
        variant="plain"
        icon="open-outline"
        label="Request deletion on the web"
        onPress={() => openWebPage.run(url)}
      />
      <ErrorBanner message={openWebPage.errorMessage} />
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAccountEmail } from "@/hooks/accounts/useAccountEmail";
import { useProfileState } from "@/hooks/useProfileSession";
import { describeQueryError } from "@/lib/core/error-messages";
import { useAccountSettings } from "@/screens/settings/account/useAccountSettings";

const ADDRESS_ICON = <IconTile icon="at-outline" tone="class" />;
const UPDATES_ICON = <IconTile icon="mail-outline" tone="class" />;

export function EmailSection(): ReactNode {
  const navigation = useNavigation();
  const email = useAccountEmail();
  const isSignedOut = useProfileState(({ syncStatus }) => syncStatus === "signedOut");
  return (
    <Section title="Email">
      {email !== null && !isSignedOut ? (
        <SignedInRows email={email} />
      ) : (
        <RowGroup>
          <ListRow
            title={isSignedOut ? "Sign in again" : "Add your email"}
            subtitle={email ?? "To sign in on another phone, or if you lose this one"}
            leading={ADDRESS_ICON}
            onPress={() =>
              navigation.navigate("Email", { purpose: isSignedOut ? "signIn" : "addEmail" })
            }
          />
        </RowGroup>
      )}
    </Section>
  );
}

function SignedInRows({ email }: { email: string }): ReactNode {
  const { account, save } = useAccountSettings();
  return (
    <>
      <RowGroup>
        <ListRow title="Your email" subtitle={email} leading={ADDRESS_ICON} />
        {account.data === undefined ? (
          <ListRow
            title="Email updates"
            subtitle={account.isFetching ? "Checking…" : "Change this when you have signal"}
            leading={UPDATES_ICON}
          />
        ) : (
          <SwitchRow
            title="Email updates"
            subtitle="A copy of each inbox message"
            leading={UPDATES_ICON}
            isOn={account.data.emailNotificationsEnabled}
            onChange={(emailNotificationsEnabled) => save.run({ emailNotificationsEnabled })}
          />
        )}
      </RowGroup>
      <ErrorBanner message={describeQueryError(account)} onRetry={() => void account.refetch()} />
      <ErrorBanner message={save.errorMessage} />
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ErrorBanner } from "@/components/ErrorBanner";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useDeviceState } from "@/hooks/useRuntime";
import type { AccountSettings } from "@/screens/settings/account/useAccountSettings";

export function EmailSection(accountSettings: AccountSettings): ReactNode {
  const { loadAccount, setEmailNotifications } = accountSettings;
  return (
    <Section title="Email">
      {loadAccount.errorMessage ? (
        <ErrorBanner message={loadAccount.errorMessage} onRetry={loadAccount.run} />
      ) : (
        <EmailRows {...accountSettings} />
      )}
      <ErrorBanner message={setEmailNotifications.errorMessage} />
    </Section>
  );
}

function EmailRows({ account, setEmailNotifications }: AccountSettings): ReactNode {
  const navigation = useNavigation();
  const isOnline = useDeviceState((state) => state.isOnline);
  const addressIcon = <IconTile icon="at-outline" tone="class" />;
  if (!account) {
    return (
      <RowGroup>
        <ListRow
          title="Your email"
          subtitle={isOnline ? "Checking…" : "Shows when you have signal"}
          leading={addressIcon}
        />
      </RowGroup>
    );
  }
  if (!account.email) {
    return (
      <RowGroup>
        <ListRow
          title="Add your email"
          subtitle="To sign in on another phone, or if you lose this one"
          leading={addressIcon}
          onPress={() => navigation.navigate("Email", { purpose: "addEmail" })}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow title="Your email" subtitle={account.email} leading={addressIcon} />
      <SwitchRow
        title="Email updates"
        subtitle="A copy of each inbox message"
        leading={<IconTile icon="mail-outline" tone="class" />}
        isOn={account.emailNotificationsEnabled}
        onChange={setEmailNotifications.run}
      />
    </RowGroup>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { useAccountEmail } from "@/hooks/accounts/useAccountEmail";
import { useProfileState } from "@/hooks/useProfileSession";
import { AccountSwitchCard } from "@/screens/settings/account/AccountSwitchCard";

const ADDRESS_ICON = <IconTile icon="at-outline" tone="class" />;

export function EmailSection(): ReactNode {
  const navigation = useNavigation();
  const email = useAccountEmail();
  const isSignedOut = useProfileState(({ syncStatus }) => syncStatus === "signedOut");
  return (
    <Section title="Email">
      {email !== null && !isSignedOut ? (
        <AccountSwitchCard
          settingName="emailNotificationsEnabled"
          title="Email updates"
          subtitle="A copy of each inbox message"
          leading={<IconTile icon="mail-outline" tone="class" />}
        >
          <ListRow title="Your email" subtitle={email} leading={ADDRESS_ICON} />
        </AccountSwitchCard>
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

import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { APP_VERSION } from "@/constants/configuration";
import { useAccess } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { describeAccess, ROLE_NAMES } from "@/lib/format/labels";
import { joinDetails } from "@/lib/format/text";
import { isMember } from "@/lib/selectors";
import type { ScreenProps } from "@/navigation/stack";
import { AccountSection } from "@/screens/settings/account/AccountSection";
import { EmailSection } from "@/screens/settings/account/EmailSection";
import { NotificationSection } from "@/screens/settings/account/NotificationSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const profile = useProfile();
  const { barn } = useRecords();
  const accessLabel = describeAccess(useAccess());
  const isBarn = profile.role === "barn";

  function openProfileEditor(): void {
    navigation.navigate("EditProfile", { profileId: profile.id });
  }

  return (
    <Screen title="Settings">
      <RowGroup>
        <ListRow
          title={profile.displayName}
          subtitle={joinDetails(ROLE_NAMES[profile.role], isBarn ? barn.locale : barn.name)}
          leading={<Avatar name={profile.displayName} size={38} />}
          onPress={isMember(profile) ? openProfileEditor : undefined}
        />
        <ListRow
          title="Subscription"
          subtitle={accessLabel.label}
          leading={<IconTile icon="card-outline" tone={accessLabel.tone} />}
          onPress={() => navigation.navigate("Subscription")}
        />
      </RowGroup>
      <NotificationSection />
      <EmailSection />
      <AccountSection />
      <Text variant="secondary" textAlign="center" paddingVertical="m">
        Tackboard {APP_VERSION}
      </Text>
    </Screen>
  );
}

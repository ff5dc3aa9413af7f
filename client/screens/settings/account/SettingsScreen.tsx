import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { APP_VERSION, BUILD_NUMBER } from "@/constants/configuration";
import { useAccess } from "@/hooks/useClock";
import { useIsDelegate } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { describeAccess, ROLE_NAMES } from "@/lib/core/labels";
import { isMember } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { isBarnProfile } from "@/lib/permissions";
import { AccountSection } from "@/screens/settings/account/AccountSection";
import { EmailSection } from "@/screens/settings/account/EmailSection";
import { MembershipSection } from "@/screens/settings/account/MembershipSection";
import { NotificationSection } from "@/screens/settings/account/NotificationSection";
import { OtherBarnsSection } from "@/screens/settings/account/OtherBarnsSection";
import type { ScreenProps } from "@/types/routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const profile = useProfile();
  const { barn } = useRecords();
  const accessLabel = describeAccess(useAccess());
  const isBarn = isBarnProfile(profile);
  const isDelegate = useIsDelegate();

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
        {isMember(profile) && isDelegate && (
          <ListRow
            title="Shared with you"
            leading={<IconTile icon="people-outline" tone="class" />}
            onPress={() => navigation.navigate("Sharing")}
          />
        )}
      </RowGroup>
      <NotificationSection />
      <EmailSection />
      <OtherBarnsSection />
      {isMember(profile) && !isDelegate && <MembershipSection />}
      <AccountSection />
      <Text variant="secondary" textAlign="center" paddingVertical="m">
        {joinDetails(`Tackboard ${APP_VERSION}`, BUILD_NUMBER && `Build ${BUILD_NUMBER}`)}
      </Text>
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { sumBy } from "es-toolkit/math/sumBy";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { Text } from "@/components/base/Text";
import { Logo } from "@/components/illustrations/Logo";
import { Header, HeaderButton, HeaderText } from "@/components/layout/Header";
import { LIGHT_THEME } from "@/constants/theme";
import { useAllProfileStates } from "@/hooks/accounts/useAllProfileStates";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { useProfile, useProfileState } from "@/hooks/useProfileSession";
import { ROLE_NAMES } from "@/lib/core/labels";
import { getFirstName, joinDetails } from "@/lib/core/text";
import { isBarnProfile } from "@/lib/permissions";
import { countRefusedChanges, countUnreadMessages } from "@/stores/profile-counts";

const MAX_BADGE_COUNT = 9;

interface TabHeaderProps {
  title: string;
  subtitle: string | undefined;
}

export function TabHeader({ title, subtitle }: TabHeaderProps): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const isNarrow = useIsWindowNarrow();
  const barnName = useProfileState(({ records }) => records.barn.name);
  const hasUnread = useProfileState(countUnreadMessages) > 0;
  // The inbox button already shows the active profile's messages.
  const alertCount = sumBy(
    useAllProfileStates(),
    (state) =>
      countRefusedChanges(state) +
      (state.profile.id === profile.id ? 0 : countUnreadMessages(state)),
  );
  const profileSummary = isBarnProfile(profile)
    ? joinDetails(barnName, ROLE_NAMES.barn)
    : joinDetails(getFirstName(profile.displayName), barnName);
  return (
    <Header>
      <PlainTouchable
        aria-label={`${title}, ${profileSummary}. ${alertCount > 0 ? `${alertCount} to review. ` : ""}Switch profile`}
        onPress={() => navigation.navigate("ProfileSwitcher")}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="s"
      >
        {!isNarrow && <Logo size={38} />}
        <HeaderText title={title} subtitle={subtitle ?? profileSummary}>
          {alertCount > 0 && <CountBadge count={alertCount} />}
          <Icon name="chevron-down" color="onBrandSecondary" size={13} />
        </HeaderText>
      </PlainTouchable>
      <Box>
        <HeaderButton
          icon="notifications-outline"
          label={hasUnread ? "Inbox, unread messages" : "Inbox"}
          onPress={() => navigation.navigate("Inbox")}
        />
        {hasUnread && (
          <Box
            pointerEvents="none"
            position="absolute"
            top={8}
            right={9}
            width={10}
            height={10}
            borderRadius="round"
            backgroundColor="brandAccent"
          />
        )}
      </Box>
      <HeaderButton icon="menu" label="Menu" onPress={() => navigation.navigate("Menu")} />
    </Header>
  );
}

function CountBadge({ count }: { count: number }): ReactNode {
  return (
    <Box minWidth={18} paddingHorizontal="xs" borderRadius="round" backgroundColor="brandAccent">
      <Text
        variant="caption"
        textAlign="center"
        maxFontSizeMultiplier={1.4}
        style={{ color: LIGHT_THEME.colors.text }}
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </Box>
  );
}

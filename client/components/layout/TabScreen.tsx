import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Touchable } from "@/components/base/Touchable";
import { Logo } from "@/components/illustrations/Logo";
import { Header, HeaderButton, HeaderText } from "@/components/layout/Header";
import { ScreenBody, type ScreenBodyProps } from "@/components/layout/ScreenBody";
import { SkeletonList } from "@/components/lists/SkeletonList";
import { MembershipNotice } from "@/components/status/MembershipNotice";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useProfile, useProfileState } from "@/hooks/useProfileSession";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useIsWindowNarrow } from "@/hooks/useWindowSize";
import { ROLE_NAMES } from "@/lib/core/labels";
import { isMember } from "@/lib/core/selectors";
import { getFirstName, joinDetails } from "@/lib/core/text";
import { isBarnProfile } from "@/lib/permissions";

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** Defaults to the profile's and the barn's names. */
  subtitle?: string;
}

/**
 * The frame of a tab. It shows `children` only to a member after the first pull, below the status
 * banners; a tab that sets `hasOwnScrolling` places `StatusBanners` itself.
 */
export function TabScreen({
  title,
  subtitle,
  children,
  footer,
  hasOwnScrolling,
}: TabScreenProps): ReactNode {
  const profile = useProfile();
  const hasSynced = useProfileState(({ deviceProfile }) => deviceProfile.revision !== null);
  const refreshControl = useRefreshControl();
  return (
    <Box flex={1} backgroundColor="page">
      <TabHeader title={title} subtitle={subtitle} />
      {isMember(profile) && hasSynced ? (
        <ScreenBody
          footer={footer}
          hasOwnScrolling={hasOwnScrolling}
          refreshControl={refreshControl}
        >
          {!hasOwnScrolling && <StatusBanners />}
          {children}
        </ScreenBody>
      ) : (
        <ScreenBody refreshControl={refreshControl}>
          <StatusBanners />
          {isMember(profile) ? <SkeletonList /> : <MembershipNotice />}
        </ScreenBody>
      )}
    </Box>
  );
}

function TabHeader({ title, subtitle }: Pick<TabScreenProps, "title" | "subtitle">): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const isNarrow = useIsWindowNarrow();
  const barnName = useProfileState(({ records }) => records.barn.name);
  const hasUnread = useProfileState(({ records, deviceProfile }) =>
    records.notifications.some(
      ({ createdAt }) => Date.parse(createdAt) > deviceProfile.inboxReadAtMs,
    ),
  );
  const profileSummary = isBarnProfile(profile)
    ? joinDetails(barnName, ROLE_NAMES.barn)
    : joinDetails(getFirstName(profile.displayName), barnName);
  return (
    <Header>
      <Touchable
        aria-label={`${title}, ${profileSummary}. Switch profile`}
        onPress={() => navigation.navigate("ProfileSwitcher")}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="s"
      >
        {!isNarrow && <Logo size={38} />}
        <HeaderText title={title} subtitle={subtitle ?? profileSummary} hasDropdownIcon />
      </Touchable>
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

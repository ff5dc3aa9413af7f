import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { ScreenBody, type ScreenBodyProps } from "@/components/layout/ScreenBody";
import { TabHeader } from "@/components/layout/TabHeader";
import { SkeletonList } from "@/components/lists/SkeletonList";
import { MembershipNotice } from "@/components/status/MembershipNotice";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useProfile, useProfileState } from "@/hooks/useProfileSession";
import { isMember } from "@/lib/core/selectors";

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

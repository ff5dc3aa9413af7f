import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { Avatar } from "@/components/images/Avatar";
import { ROW_LAYOUT } from "@/components/lists/ListRow";
import { StatusChip } from "@/components/messages/StatusChip";
import { useAccess } from "@/hooks/useClock";
import { useIsDelegate } from "@/hooks/usePermissions";
import { useProfile, useProfileState } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { describeAccess, ROLE_NAMES, type StatusLabel } from "@/lib/core/labels";
import { formatCount, joinDetails } from "@/lib/core/text";
import { countRefusedChanges, countUnreadMessages } from "@/stores/profile-counts";

const SIGNED_OUT_STATUS: StatusLabel = { label: "Signed out", tone: "warning" };

interface ProfileCardProps {
  isActive: boolean;
}

/** Shows the profile of the enclosing `ProfileSessionContext`, and switches to it when pressed. */
export function ProfileCard({ isActive }: ProfileCardProps): ReactNode {
  const runtime = useRuntime();
  const { id, displayName, role } = useProfile();
  const barnName = useProfileState(({ records }) => records.barn.name);
  const isSignedOut = useProfileState(({ syncStatus }) => syncStatus === "signedOut");
  const access = useAccess();
  const status = isSignedOut ? SIGNED_OUT_STATUS : describeAccess(access);
  const unreadCount = useProfileState(countUnreadMessages);
  const refusedCount = useProfileState(countRefusedChanges);
  const roleText = joinDetails(ROLE_NAMES[role], useIsDelegate() && "Shared with you");
  const unreadText = unreadCount > 0 && formatCount(unreadCount, "unread message");
  const refusedText =
    refusedCount > 0 && `${formatCount(refusedCount, "change")} didn’t go through`;
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={[displayName, roleText, barnName, status.label, unreadText, refusedText]
        .filter(Boolean)
        .join(", ")}
      onPress={() => void runtime.activateProfile(id)}
    >
      <Card padding="none">
        <Box
          {...ROW_LAYOUT}
          borderWidth={2}
          borderRadius="card"
          borderColor={isActive ? "primary" : "transparent"}
        >
          <Avatar name={displayName} />
          <Box
            flex={1}
            flexDirection="row"
            flexWrap="wrap"
            alignItems="center"
            justifyContent="space-between"
            gap="xs"
          >
            <Box maxWidth="100%">
              <Text variant="strong">{displayName}</Text>
              <Text variant="secondary">{roleText}</Text>
            </Box>
            <StatusChip {...status} />
            {unreadText && (
              <Text variant="label" color="primary" width="100%">
                {unreadText}
              </Text>
            )}
            {refusedText && (
              <Text variant="label" color="warning" width="100%">
                {refusedText}
              </Text>
            )}
          </Box>
          {isActive && <Icon name="checkmark-circle" color="primary" size={24} />}
        </Box>
      </Card>
    </Touchable>
  );
}

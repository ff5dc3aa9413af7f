import type { ComponentProps, ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { IconTile } from "@/components/images/IconTile";
import { formatNotificationBody } from "@/lib/notifications/messages";
import { dateFormatter, formatTime } from "@/services/locale";
import type { NotificationRecord } from "@/types/api.generated";

type TileProps = ComponentProps<typeof IconTile>;

const TILES_BY_TYPE: Record<NotificationRecord["type"], TileProps> = {
  bookingCreated: { icon: "calendar-outline", tone: "primary" },
  bookingMoved: { icon: "swap-horizontal-outline", tone: "class" },
  bookingCancelled: { icon: "close-circle-outline", tone: "danger" },
  bookingConflict: { icon: "alert-circle-outline", tone: "warning" },
  seriesSkipped: { icon: "repeat-outline", tone: "warning" },
  waitlistPromoted: { icon: "ticket-outline", tone: "class" },
  eventAnnounced: { icon: "pin-outline", tone: "offSite" },
  eventCancelled: { icon: "close-circle-outline", tone: "danger" },
  editReplaced: { icon: "create-outline", tone: "warning" },
  membershipRequested: { icon: "person-add-outline", tone: "offSite" },
  memberJoined: { icon: "people-outline", tone: "offSite" },
  memberLeft: { icon: "exit-outline", tone: "neutral" },
  membershipApproved: { icon: "checkmark-circle-outline", tone: "primary" },
  membershipRejected: { icon: "hand-left-outline", tone: "danger" },
  membershipRemoved: { icon: "person-remove-outline", tone: "danger" },
  profileTransferred: { icon: "key-outline", tone: "class" },
  trainerChanged: { icon: "school-outline", tone: "class" },
  trialEnding: { icon: "hourglass-outline", tone: "warning" },
  barnPaused: { icon: "pause-circle-outline", tone: "danger" },
  barnResumed: { icon: "play-circle-outline", tone: "primary" },
};
// A newer server can send a type that this release does not know.
const UNKNOWN_TYPE_TILE: TileProps = { icon: "notifications-outline", tone: "neutral" };

interface NotificationCardProps {
  notification: NotificationRecord;
  /** `HH:mm` on the barn's clock. */
  time: string;
  isUnread: boolean;
  onPress: () => void;
}

export function NotificationCard({
  notification,
  time,
  isUnread,
  onPress,
}: NotificationCardProps): ReactNode {
  const { type, title } = notification;
  const body = formatNotificationBody(notification, dateFormatter);
  return (
    <Touchable
      aria-label={`${isUnread ? "Unread. " : ""}${title}, ${formatTime(time)}. ${body}`}
      onPress={() => onPress()}
    >
      <Card flexDirection="row" gap="m">
        <IconTile {...(TILES_BY_TYPE[type] ?? UNKNOWN_TYPE_TILE)} />
        <Box flex={1} gap="xs">
          <Box flexDirection="row" alignItems="center" gap="s">
            <Text variant="strong" flex={1}>
              {title}
            </Text>
            {isUnread && (
              <Box width={10} height={10} borderRadius="round" backgroundColor="primary" />
            )}
          </Box>
          <Text variant="secondary" color={isUnread ? "text" : "secondaryText"}>
            {body}
          </Text>
          <Text variant="caption">{formatTime(time)}</Text>
        </Box>
      </Card>
    </Touchable>
  );
}

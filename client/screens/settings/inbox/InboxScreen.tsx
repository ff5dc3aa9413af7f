import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { MailboxScene } from "@/components/illustrations/MailboxScene";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { DeletedProfileBanners } from "@/components/status/DeletedProfileBanners";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useBarnTime } from "@/hooks/useClock";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfileSession, useProfileState, useRecords } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { type BarnTime, convertToBarnTime } from "@/lib/core/barn-time";
import { sortByKey } from "@/lib/core/collections";
import { getSubjectRoute } from "@/lib/notifications/messages";
import { NotificationCard } from "@/screens/settings/inbox/NotificationCard";
import { formatRelativeDate } from "@/services/locale";
import type { NotificationRecord } from "@/types/api.generated";
import type { ScreenProps } from "@/types/routes";

/** Marks everything up to `newest` as read; returns `inboxReadAtMs` from before the screen opened. */
function useReadMarker(newest: NotificationRecord | undefined): number {
  const session = useProfileSession();
  const isFocused = useIsFocused();
  const readAtMs = useProfileState(({ deviceProfile }) => deviceProfile.inboxReadAtMs);
  const [initialReadAtMs] = useState(readAtMs);
  const newestMs = newest ? Date.parse(newest.createdAt) : 0;
  useEffect(() => {
    if (isFocused && newestMs > readAtMs) void session.markInboxRead(newestMs);
  }, [session, isFocused, newestMs, readAtMs]);
  return initialReadAtMs;
}

export function InboxScreen({ navigation }: ScreenProps<"Inbox">): ReactNode {
  const openRoute = useOpenRoute();
  const records = useRecords();
  const displayName = useProfileState(({ profile }) => profile.displayName);
  const today = useBarnTime().date;
  const refreshControl = useRefreshControl();
  const notifications = sortByKey(records.notifications, ({ createdAt }) => createdAt).reverse();
  const readAtMs = useReadMarker(notifications[0]);
  const hasNotices = useDeviceState(({ preferences }) => preferences.deletedProfiles.length > 0);
  const hasMessages = notifications.length > 0 || hasNotices;
  // Called only for rendered rows, because time zone conversions are slow on Hermes.
  const getCreationTime = ({ createdAt }: NotificationRecord): BarnTime =>
    convertToBarnTime(Date.parse(createdAt), records.barn.timeZone);

  function renderNotification(notification: NotificationRecord, index: number): ReactElement {
    const { date, time } = getCreationTime(notification);
    const previous = notifications[index - 1];
    const isFirstOfDay = !previous || getCreationTime(previous).date !== date;
    return (
      <Box gap="m">
        {isFirstOfDay && (
          <Text role="heading" variant="section" marginTop="xs">
            {formatRelativeDate(date, today)}
          </Text>
        )}
        <NotificationCard
          notification={notification}
          time={time}
          isUnread={Date.parse(notification.createdAt) > readAtMs}
          onPress={() => openRoute(getSubjectRoute(notification))}
        />
      </Box>
    );
  }

  return (
    <Screen title="Inbox" subtitle={displayName} hasOwnScrolling={hasMessages}>
      {hasMessages ? (
        <ScreenList
          data={notifications}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderNotification(item, index)}
          ListHeaderComponent={
            hasNotices ? (
              <Box paddingBottom="m">
                <DeletedProfileBanners />
              </Box>
            ) : null
          }
          refreshControl={refreshControl}
        />
      ) : (
        <IllustratedMessage
          illustration={<MailboxScene />}
          title="No messages yet"
          message="When someone books, moves or cancels something of yours, you’ll read it here."
          action={{
            label: "Notification settings",
            onPress: () => navigation.navigate("Settings"),
          }}
        />
      )}
    </Screen>
  );
}

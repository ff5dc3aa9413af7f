import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Divider } from "@/components/base/Divider";
import { Text } from "@/components/base/Text";
import { Avatar } from "@/components/images/Avatar";
import { IconNote } from "@/components/messages/IconNote";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { getDetailRoute } from "@/lib/bookings/agenda";
import { convertToBarnTime } from "@/lib/core/barn-time";
import { ROLE_NAMES } from "@/lib/core/labels";
import { joinDetails } from "@/lib/core/text";
import { isBarnProfile } from "@/lib/permissions";
import type { CombinedEntry } from "@/screens/home/combined/combined-schedule";
import { formatTime, PHONE_TIME_ZONE } from "@/services/locale";

interface CombinedEntryCardProps {
  entry: CombinedEntry;
  overlappingEntry: CombinedEntry | undefined;
}

export function CombinedEntryCard(props: CombinedEntryCardProps): ReactNode {
  const { item, profile } = props.entry;
  const runtime = useRuntime();
  const activeProfile = useProfile();
  const openRoute = useOpenRoute();

  function openEntry(): void {
    const route = getDetailRoute(item);
    if (profile.id === activeProfile.id) openRoute(route);
    else
      void runtime.activateProfile(
        profile.id,
        { name: "CombinedSchedule", params: undefined },
        route,
      );
  }

  const session = runtime.findSession(profile.id);
  if (!session) return null;
  return (
    <ProfileSessionContext value={session}>
      <AgendaCard item={item} lead="time" footer={<EntryFooter {...props} />} onPress={openEntry} />
    </ProfileSessionContext>
  );
}

function EntryFooter({ entry, overlappingEntry }: CombinedEntryCardProps): ReactNode {
  const { item, profile, barn, interval } = entry;
  const phoneStart = interval && convertToBarnTime(interval.startMs, PHONE_TIME_ZONE).time;
  return (
    <>
      <Divider />
      <Box paddingHorizontal="l" paddingVertical="s" gap="xs">
        <Box flexDirection="row" alignItems="center" gap="s">
          <Avatar name={profile.displayName} size={26} />
          <Text variant="label" flex={1}>
            {isBarnProfile(profile)
              ? joinDetails(barn.name, ROLE_NAMES.barn)
              : joinDetails(profile.displayName, barn.name)}
          </Text>
        </Box>
        {phoneStart !== null && phoneStart !== item.start && (
          <IconNote
            icon="globe-outline"
            text={`Barn time. That’s ${formatTime(phoneStart)} where you are.`}
          />
        )}
        {overlappingEntry && (
          <IconNote
            icon="warning-outline"
            tone="danger"
            text={`Overlaps a lesson at ${overlappingEntry.barn.name}`}
          />
        )}
      </Box>
    </>
  );
}

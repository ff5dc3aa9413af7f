import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useCanWrite } from "@/hooks/usePermissions";
import { formatCount } from "@/lib/core/text";
import { EventBanner } from "@/screens/home/board/EventBanner";
import type { BoardDay } from "@/screens/home/board/model/day";
import { countRidersWithoutHorse } from "@/screens/home/board/model/rides";

/** What applies to the whole day. It scrolls away above the rides. */
export function BoardBanners({ day }: { day: BoardDay }): ReactNode {
  const navigation = useNavigation();
  const hasWriteAccess = useCanWrite();
  const riderCount = countRidersWithoutHorse(day);
  return (
    <>
      {day.events.map((event) => (
        <EventBanner key={event.id} event={event} />
      ))}
      {day.isClosed && (
        <Banner tone="neutral" icon="lock-closed-outline" message="The barn is closed this day" />
      )}
      {hasWriteAccess && riderCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={`${formatCount(riderCount, "rider needs", "riders need")} a horse`}
          action={{ label: "Pick", onPress: () => navigation.navigate("RidersWithoutHorse") }}
        />
      )}
    </>
  );
}

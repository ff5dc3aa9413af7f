import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useCanWrite } from "@/hooks/usePermissions";
import { formatCount } from "@/lib/core/text";
import { EventBanner } from "@/screens/home/board/EventBanner";
import type { BoardDay } from "@/screens/home/board/model/day";

/** What applies to the whole day. It scrolls away above the rides. */
export function BoardBanners({ day }: { day: BoardDay }): ReactNode {
  const navigation = useNavigation();
  const hasWriteAccess = useCanWrite();
  const { date, ridersToAssignCount: riderCount } = day;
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
          icon="sparkles-outline"
          message={`${formatCount(riderCount, "rider needs", "riders need")} a horse`}
          action={{
            label: "Suggest",
            onPress: () => navigation.navigate("SuggestHorses", { date, period: "day" }),
          }}
        />
      )}
    </>
  );
}

import type { ReactNode } from "react";

import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useWritePermission } from "@/hooks/usePermissions";
import { canScheduleLessons } from "@/lib/permissions";
import { BoardBanners } from "@/screens/home/board/BoardBanners";
import type { BoardDay } from "@/screens/home/board/model/day";
import { listRideSections } from "@/screens/home/board/model/rides";
import { RidesList } from "@/screens/home/board/rides/RidesList";
import type { HorseAssignment } from "@/screens/home/board/rides/useHorseAssignment";

interface RidesViewProps {
  day: BoardDay;
  horseAssignment: HorseAssignment;
}

export function RidesView({ day, horseAssignment }: RidesViewProps): ReactNode {
  const entries = listRideSections(day.entries).flatMap((section) => section.entries);
  if (entries.length === 0) return <NoRides day={day} />;
  return <RidesList day={day} entries={entries} horseAssignment={horseAssignment} />;
}

function NoRides({ day }: { day: BoardDay }): ReactNode {
  const openTab = useOpenTab();
  const canBook = useWritePermission(canScheduleLessons) && !day.isClosed;
  const refreshControl = useRefreshControl();
  const action = {
    label: "Book a lesson",
    onPress: () => openTab({ screen: "Lesson", params: { date: day.date } }),
  };
  return (
    <ScreenBody refreshControl={refreshControl}>
      <BoardBanners day={day} />
      <IllustratedMessage
        illustration={<EmptyArenaScene />}
        title="No rides this day"
        message="Swipe sideways to see another day."
        action={canBook ? action : undefined}
      />
    </ScreenBody>
  );
}

import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { ListHeading } from "@/components/lists/ListHeading";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useBarnTime } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useProfileSession";
import { insertDateHeadings } from "@/lib/bookings/agenda";
import { listLessonsWithoutHorse } from "@/lib/horses/missing-horses";
import { HorseAssignmentCard } from "@/screens/horses/assignment/HorseAssignmentCard";
import { useHorseAssignment } from "@/screens/horses/assignment/useHorseAssignment";
import { formatRelativeDate } from "@/services/locale";
import type { ScreenProps } from "@/types/routes";

export function RidersWithoutHorseScreen({
  navigation,
}: ScreenProps<"RidersWithoutHorse">): ReactNode {
  const records = useRecords();
  const now = useBarnTime();
  const { assignHorse, resultBanner } = useHorseAssignment();
  const lessons = listLessonsWithoutHorse(records, now);
  const screenProps = { title: "Need a horse", subtitle: "Next 7 days", footer: resultBanner };

  if (lessons.length === 0) {
    return (
      <Screen {...screenProps}>
        <StatusBanners />
        <IllustratedMessage
          illustration={<RosetteScene />}
          title="Everyone has a horse"
          message="All lessons in the next 7 days are covered."
          action={{ label: "Done", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} hasOwnScrolling>
      <ScreenList
        data={insertDateHeadings(lessons, ({ date }) => date)}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ("kind" in row ? "lesson" : "heading")}
        ListHeaderComponent={
          <Box gap="m">
            <StatusBanners />
          </Box>
        }
        renderItem={({ item }) =>
          "kind" in item ? (
            <HorseAssignmentCard
              // Without a key, a recycled cell would keep its open picker for another lesson.
              key={item.id}
              booking={item}
              seriesCandidates={records.bookings}
              pickLabel="Pick a horse"
              onAssign={assignHorse}
            />
          ) : (
            <ListHeading title={formatRelativeDate(item.date, now.date)} />
          )
        }
      />
    </Screen>
  );
}

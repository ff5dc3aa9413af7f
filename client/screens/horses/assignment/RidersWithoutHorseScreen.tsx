import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useBarnTime } from "@/hooks/useClock";
import { useCanWrite } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { findRiderLevel } from "@/lib/booking-rules/levels";
import { listRecentHorses } from "@/lib/bookings/recent-horses";
import {
  hasFollowingOccurrences,
  listOccurrencesInScope,
  type SeriesScope,
} from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import { joinDetails } from "@/lib/core/text";
import { listLessonsWithoutHorse } from "@/lib/horses/missing-horses";
import { HorseScopeControl } from "@/screens/horses/assignment/HorseScopeControl";
import { groupByClass, LessonGroupCard } from "@/screens/horses/assignment/LessonGroupCard";
import { RiderHorseRow } from "@/screens/horses/assignment/RiderHorseRow";
import { useHorseAssignment } from "@/screens/horses/assignment/useHorseAssignment";
import type { BookingRecord } from "@/types/api.generated";
import type { ScreenProps } from "@/types/routes";

export function RidersWithoutHorseScreen({
  navigation,
}: ScreenProps<"RidersWithoutHorse">): ReactNode {
  const records = useRecords();
  const now = useBarnTime();
  const hasWriteAccess = useCanWrite();
  const [scope, setScope] = useState<SeriesScope>("single");
  const { assignHorse, resultBanner } = useHorseAssignment();
  const lessons = listLessonsWithoutHorse(records, now);
  const screenProps = { title: "Need a horse", subtitle: "Next 7 days" };

  function renderRow(lesson: BookingRecord): ReactNode {
    const riderId = lesson.clientProfileId;
    const riderBookings = records.bookings.filter((other) => other.clientProfileId === riderId);
    const lastHorse = findById(records.horses, listRecentHorses(riderBookings, now)[0]?.horseId);
    return (
      <RiderHorseRow
        key={lesson.id}
        lesson={lesson}
        horseId={null}
        subtitle={joinDetails(
          findRiderLevel(records, riderId)?.name,
          lastHorse && `Last rode ${lastHorse.name}`,
        )}
        onChange={(horseId) =>
          assignHorse(listOccurrencesInScope(riderBookings, lesson, scope), horseId)
        }
      />
    );
  }

  if (lessons.length === 0) {
    return (
      <Screen {...screenProps} footer={resultBanner}>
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
  const hasRepeats = lessons.some((lesson) => hasFollowingOccurrences(records.bookings, lesson));
  const footer = (
    <>
      {resultBanner}
      <Button
        label="Suggest horses"
        icon="sparkles-outline"
        onPress={() => navigation.navigate("SuggestHorses", { date: now.date, period: "week" })}
      />
    </>
  );
  return (
    <Screen {...screenProps} footer={hasWriteAccess ? footer : resultBanner} hasOwnScrolling>
      <ScreenList
        data={groupByClass(records, lessons, (lesson) => lesson)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Box gap="m" paddingBottom="xs">
            <StatusBanners />
            {hasRepeats && <HorseScopeControl scope={scope} onChange={setScope} />}
          </Box>
        }
        renderItem={({ item }) => <LessonGroupCard group={item} renderRow={renderRow} />}
      />
    </Screen>
  );
}

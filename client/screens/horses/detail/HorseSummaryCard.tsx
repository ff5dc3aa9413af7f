import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { PastureScene } from "@/components/illustrations/PastureScene";
import { Photo } from "@/components/images/Photo";
import { IconNote } from "@/components/messages/IconNote";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findHorseMinLevel } from "@/lib/booking-rules/levels";
import { formatMinLevel } from "@/lib/bookings/level-descriptions";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount, joinDetails } from "@/lib/core/text";
import { findRestPeriod } from "@/lib/horses/missing-horses";
import { PhotoControls } from "@/screens/horses/detail/PhotoControls";
import { describeHorseOwner } from "@/screens/horses/horse-list";
import { LOAD_TONES } from "@/screens/horses/workload/load-tones";
import { formatDate } from "@/services/locale";
import type { HorseRecord } from "@/types/api.generated";

interface HorseSummaryCardProps {
  horse: HorseRecord;
  canEdit: boolean;
}

export function HorseSummaryCard({ horse, canEdit }: HorseSummaryCardProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const { date } = useBarnTime();
  const restPeriod = findRestPeriod(records, { horseId: horse.id, date });
  const minLevel = findHorseMinLevel(records, horse);
  const { photoId, assignedTrainerId, maxLessonsPerDay } = horse;
  return (
    <Card padding="none">
      <Box
        aspectRatio={photoId === null ? 2.2 : 1.5}
        borderTopLeftRadius="card"
        borderTopRightRadius="card"
        overflow="hidden"
      >
        <Photo photoId={photoId} label={`Photo of ${horse.name}`}>
          <PastureScene />
        </Photo>
      </Box>
      <Box padding="l" gap="s">
        <Text variant="title">{horse.name}</Text>
        {horse.notes !== "" && <Text>{horse.notes}</Text>}
        <IconNote
          icon="home-outline"
          text={joinDetails(
            describeHorseOwner(records, viewer, horse),
            maxLessonsPerDay !== null && `Up to ${formatCount(maxLessonsPerDay, "ride")} a day`,
          )}
        />
        <IconNote
          icon="ribbon-outline"
          text={
            assignedTrainerId
              ? `Trains with ${getProfileName(records, assignedTrainerId)}`
              : "No trainer yet"
          }
        />
        {minLevel && <IconNote icon="podium-outline" text={`For ${formatMinLevel(minLevel)}`} />}
        {restPeriod && (
          <IconNote
            icon="moon-outline"
            tone={LOAD_TONES.resting}
            text={`Resting through ${formatDate(restPeriod.endDate, "short")}`}
          />
        )}
      </Box>
      {canEdit && <PhotoControls horse={horse} />}
    </Card>
  );
}

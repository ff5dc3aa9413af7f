import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { HorseAvatar } from "@/components/HorseAvatar";
import { Icon } from "@/components/Icon";
import { ROW_LAYOUT } from "@/components/ListRow";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { describeHorseOwner } from "@/lib/horses/horse-list";
import { type DayLoad, formatDayLoad, getLoadLevel } from "@/lib/horses/workload";
import { getProfileName, isLessonHorse } from "@/lib/selectors";
import { LOAD_TONES } from "@/screens/horses/workload/load-tones";
import type { HorseRecord } from "@/services/api/types.generated";

const PHOTO_SIZE = 52;

export function HorseCard({ horse, load }: { horse: HorseRecord; load: DayLoad }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const isOwnedByBarn = isLessonHorse(records, horse);
  const showsLoad = load.rideCount > 0 || (isOwnedByBarn && !load.isResting);
  return (
    <Card padding="none">
      <Touchable
        {...ROW_LAYOUT}
        onPress={() => navigation.navigate("HorseDetail", { horseId: horse.id })}
      >
        <HorseAvatar horse={horse} size={PHOTO_SIZE} />
        <Box flex={1}>
          <Text variant="strong">{horse.name}</Text>
          {!isOwnedByBarn && (
            <Text variant="secondary">{describeHorseOwner(records, viewer, horse)}</Text>
          )}
          {horse.assignedTrainerId !== null && (
            <Text variant="secondary">
              Trains with {getProfileName(records, horse.assignedTrainerId)}
            </Text>
          )}
          {(showsLoad || load.isResting) && (
            <Box flexDirection="row" flexWrap="wrap" gap="xs" marginTop="xs">
              {load.isResting && <StatusChip label="Resting" tone={LOAD_TONES.resting} />}
              {showsLoad && (
                <StatusChip
                  label={`${formatDayLoad(load)} today`}
                  tone={LOAD_TONES[getLoadLevel(load)]}
                />
              )}
            </Box>
          )}
        </Box>
        <Icon name="chevron-forward" color="secondaryText" size={18} />
      </Touchable>
    </Card>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { HorseAvatar } from "@/components/images/HorseAvatar";
import { ROW_LAYOUT } from "@/components/lists/ListRow";
import { StatusChip } from "@/components/messages/StatusChip";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { getProfileName, isLessonHorse } from "@/lib/core/selectors";
import { type DayLoad, formatDayLoad, getLoadLevel } from "@/lib/horses/workload";
import { describeHorseOwner } from "@/screens/horses/horse-list";
import { LOAD_TONES } from "@/screens/horses/workload/load-tones";
import type { HorseRecord } from "@/types/api.generated";

const PHOTO_SIZE = 52;

export function HorseCard({ horse, load }: { horse: HorseRecord; load: DayLoad }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const isOwnedByBarn = isLessonHorse(records, horse);
  const isLoadShown = load.rideCount > 0 || (isOwnedByBarn && !load.isResting);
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
          {(isLoadShown || load.isResting) && (
            <Box flexDirection="row" flexWrap="wrap" gap="xs" marginTop="xs">
              {load.isResting && <StatusChip label="Resting" tone={LOAD_TONES.resting} />}
              {isLoadShown && (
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

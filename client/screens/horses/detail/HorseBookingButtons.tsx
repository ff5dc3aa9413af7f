import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useProfile } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/records";
import type { HorseRecord } from "@/services/api/types.generated";

export function HorseBookingButtons({
  horse,
  owner,
}: {
  horse: HorseRecord;
  owner: Profile;
}): ReactNode {
  const openTab = useOpenTab();
  const { role, offersLessons, offersTraining } = useProfile();
  const canBookLesson = role !== "trainer" || offersLessons;
  const canBookTraining = role !== "trainer" || offersTraining;
  const params = {
    horseId: horse.id,
    ...(owner.role === "client" && { clientProfileId: owner.id }),
  };
  return (
    <Box flexDirection="row" gap="s">
      {canBookTraining && (
        <Box flex={1}>
          <Button
            label="Book training"
            variant={canBookLesson ? "tinted" : "primary"}
            onPress={() => openTab({ screen: "Training", params })}
          />
        </Box>
      )}
      {canBookLesson && (
        <Box flex={1}>
          <Button label="Book lesson" onPress={() => openTab({ screen: "Lesson", params })} />
        </Box>
      )}
    </Box>
  );
}

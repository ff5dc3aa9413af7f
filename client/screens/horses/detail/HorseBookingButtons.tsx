import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useProfile } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/records";

interface HorseBookingButtonsProps {
  horseId: string;
  owner: Profile;
}

export function HorseBookingButtons({ horseId, owner }: HorseBookingButtonsProps): ReactNode {
  const openTab = useOpenTab();
  const { role, offersLessons, offersTraining } = useProfile();
  const canBookLesson = role !== "trainer" || offersLessons;
  const canBookTraining = role !== "trainer" || offersTraining;
  const clientProfileId = owner.role === "client" ? owner.id : undefined;
  return (
    <Box flexDirection="row" gap="s">
      {canBookTraining && (
        <Box flex={1}>
          <Button
            label="Book training"
            variant={canBookLesson ? "tinted" : "primary"}
            onPress={() => openTab({ screen: "Training", params: { horseId } })}
          />
        </Box>
      )}
      {canBookLesson && (
        <Box flex={1}>
          <Button
            label="Book lesson"
            onPress={() => openTab({ screen: "Lesson", params: { horseId, clientProfileId } })}
          />
        </Box>
      )}
    </Box>
  );
}

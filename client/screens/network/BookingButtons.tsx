import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useRecords } from "@/hooks/useProfileSession";
import { listMemberHorses } from "@/lib/members/horses";
import type { Profile } from "@/lib/records";

interface BookingButtonsProps {
  member: Profile;
  canBookLesson: boolean;
  canBookTraining: boolean;
}

export function BookingButtons({
  member,
  canBookLesson,
  canBookTraining,
}: BookingButtonsProps): ReactNode {
  const openTab = useOpenTab();
  const records = useRecords();
  const params =
    member.role === "trainer" ? { trainerProfileId: member.id } : { clientProfileId: member.id };
  const horseId = listMemberHorses(records, member.id)[0]?.id;
  return (
    <Box flexDirection="row" gap="s">
      {canBookTraining && (
        <Box flex={1}>
          <Button
            label="Book training"
            variant={canBookLesson ? "tinted" : "primary"}
            onPress={() => openTab({ screen: "Training", params: { ...params, horseId } })}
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

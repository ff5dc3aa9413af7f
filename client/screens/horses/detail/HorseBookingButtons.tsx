import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { Picker } from "@/components/forms/Picker";
import { buildProfileOption } from "@/components/forms/profile-options";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/records";
import { listMembers } from "@/lib/selectors";

interface HorseBookingButtonsProps {
  horseId: string;
  owner: Profile;
}

export function HorseBookingButtons({ horseId, owner }: HorseBookingButtonsProps): ReactNode {
  const openTab = useOpenTab();
  const { role, offersLessons, offersTraining } = useProfile();
  const canBookLesson = role !== "trainer" || offersLessons;
  const canBookTraining = role !== "trainer" || offersTraining;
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
          <BookLessonButton horseId={horseId} owner={owner} />
        </Box>
      )}
    </Box>
  );
}

/** Asks for the rider unless a client owns the horse, as the form drops it with a change of rider. */
function BookLessonButton({ horseId, owner }: HorseBookingButtonsProps): ReactNode {
  const openTab = useOpenTab();
  const clients = listMembers(useRecords(), "client");
  const riders = owner.role === "client" ? [owner] : clients;
  const openForm = (clientProfileId: string | undefined): void =>
    openTab({ screen: "Lesson", params: { horseId, clientProfileId } });
  return (
    <Picker<string>
      title="Rider"
      options={riders.map(buildProfileOption)}
      value={undefined}
      onChange={openForm}
      renderTrigger={(openPicker) => (
        <Button
          label="Book lesson"
          onPress={riders.length > 1 ? openPicker : () => openForm(riders[0]?.id)}
        />
      )}
    />
  );
}

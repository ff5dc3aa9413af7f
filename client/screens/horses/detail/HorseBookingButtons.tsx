import type { ReactNode } from "react";

import { BookingButtonRow } from "@/components/booking/BookingButtonRow";
import { useProfile } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { isClient, isTrainer } from "@/lib/permissions";

interface HorseBookingButtonsProps {
  horseId: string;
  owner: Profile;
}

export function HorseBookingButtons({ horseId, owner }: HorseBookingButtonsProps): ReactNode {
  const viewer = useProfile();
  const canBookLesson = !isTrainer(viewer) || viewer.offersLessons;
  const canBookTraining = !isTrainer(viewer) || viewer.offersTraining;
  const clientProfileId = isClient(owner) ? owner.id : undefined;
  return (
    <BookingButtonRow
      lessonPrefill={canBookLesson ? { horseId, clientProfileId } : null}
      trainingPrefill={canBookTraining ? { horseId } : null}
    />
  );
}

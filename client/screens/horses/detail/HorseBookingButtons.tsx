import type { ReactNode } from "react";

import { BookingButtonRow } from "@/components/booking/BookingButtonRow";
import { useProfile } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";

interface HorseBookingButtonsProps {
  horseId: string;
  owner: Profile;
}

export function HorseBookingButtons({ horseId, owner }: HorseBookingButtonsProps): ReactNode {
  const { role, offersLessons, offersTraining } = useProfile();
  const canBookLesson = role !== "trainer" || offersLessons;
  const canBookTraining = role !== "trainer" || offersTraining;
  const clientProfileId = owner.role === "client" ? owner.id : undefined;
  return (
    <BookingButtonRow
      lessonPrefill={canBookLesson ? { horseId, clientProfileId } : null}
      trainingPrefill={canBookTraining ? { horseId } : null}
    />
  );
}

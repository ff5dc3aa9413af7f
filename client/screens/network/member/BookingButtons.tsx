import type { ReactNode } from "react";

import { BookingButtonRow } from "@/components/booking/BookingButtonRow";
import { useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { listMemberHorses } from "@/lib/core/selectors";
import { isTrainer } from "@/lib/permissions";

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
  const records = useRecords();
  const params = isTrainer(member)
    ? { trainerProfileId: member.id }
    : { clientProfileId: member.id };
  const horseId = listMemberHorses(records, member.id)[0]?.id;
  return (
    <BookingButtonRow
      lessonPrefill={canBookLesson ? params : null}
      trainingPrefill={canBookTraining ? { ...params, horseId } : null}
    />
  );
}

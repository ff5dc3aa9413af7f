import type { ReactNode } from "react";

import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findAssignedTrainer } from "@/lib/core/selectors";
import { getFirstName } from "@/lib/core/text";
import { findNextFreeLesson } from "@/screens/home/client/next-free-lesson";
import { NoBookings } from "@/screens/home/NoBookings";
import { formatDatePhrase, formatTime } from "@/services/locale";

export function NoClientBookings(): ReactNode {
  const openTab = useOpenTab();
  const records = useRecords();
  const profile = useProfile();
  const context = useRuleContext();
  const trainer = findAssignedTrainer(records, profile.id);
  if (!trainer) {
    return <NoBookings message={`You can book once ${records.barn.name} assigns you a trainer.`} />;
  }

  const trainerName = getFirstName(trainer.displayName);
  if (!trainer.offersLessons) {
    return (
      <NoBookings
        message={`Book training days for your horse with ${trainerName}.`}
        onBook={() => openTab({ screen: "Training" })}
      />
    );
  }

  if (context.policyLimits?.canBookLessons === false) {
    return (
      <NoBookings
        message={`Call ${trainerName} or the barn for a private lesson, or look for a class.`}
        onBook={() => openTab({ screen: "Lesson" })}
      />
    );
  }

  const lesson = findNextFreeLesson(
    { clientProfileId: profile.id, trainerProfileId: trainer.id },
    context,
  );
  const message = lesson
    ? `${trainerName}’s next opening is ${formatDatePhrase(lesson.date, context.now.date)} at ${formatTime(lesson.start)}.`
    : `${trainerName} has no free lessons right now.`;
  return (
    <NoBookings message={message} onBook={() => openTab({ screen: "Lesson", params: lesson })} />
  );
}

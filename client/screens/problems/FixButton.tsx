import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { HorsePicker } from "@/components/booking/HorsePicker";
import { TextButton } from "@/components/buttons/TextButton";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAssignHorse } from "@/hooks/bookings/useAssignHorse";
import { useProfile } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { isHorseCode } from "@/lib/booking-rules/rules";
import { isLessonItem } from "@/lib/bookings/agenda";
import type { ScheduleProblem } from "@/lib/bookings/problems";
import type { Profile } from "@/lib/core/records";
import { canManageBarn } from "@/lib/permissions";
import type { BookingRecord } from "@/types/api.generated";

/** Returns undefined if no move that `viewer` may make resolves the problem. */
function findMoveLabel({ item, code }: ScheduleProblem, viewer: Profile): string | undefined {
  if (code.startsWith("trainer_") && canManageBarn(viewer)) return "Change trainer";
  if (code.startsWith("venue_")) return "Change venue";
  const isSeat = isLessonItem(item) && item.groupClassId !== null;
  return isSeat || code === "horse_departed" || code === "trainer_unavailable" ? undefined : "Move";
}

export function FixButton({ problem }: { problem: ScheduleProblem }): ReactNode {
  const navigation = useNavigation();
  const moveLabel = findMoveLabel(problem, useProfile());
  const { item, code } = problem;

  function openMoveForm(): void {
    if (item.type === "booking") navigation.navigate("MoveBooking", { bookingId: item.id });
    else navigation.navigate("EditGroupClass", { groupClassId: item.id });
  }

  if (isLessonItem(item) && isHorseCode(code)) return <SwapHorseButton lesson={item} />;
  return moveLabel !== undefined && <TextButton label={moveLabel} onPress={openMoveForm} />;
}

function SwapHorseButton({ lesson }: { lesson: BookingRecord }): ReactNode {
  const assignment = useAssignHorse(lesson);
  return (
    <>
      <HorsePicker
        entry={buildBookingEntry(lesson)}
        onChange={assignment.run}
        renderTrigger={(openPicker) => <TextButton label="Swap horse" onPress={openPicker} />}
      />
      <ErrorBanner message={assignment.errorMessage} />
    </>
  );
}

import type { ReactNode } from "react";

import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Screen } from "@/components/layout/Screen";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useScheduleProblems } from "@/hooks/bookings/useScheduleProblems";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { groupOpenProblems } from "@/lib/bookings/problem-descriptions";
import { ProblemSection } from "@/screens/problems/ProblemSection";
import type { ScreenProps } from "@/types/routes";

export function ScheduleProblemsScreen({ navigation }: ScreenProps<"ScheduleProblems">): ReactNode {
  const groups = groupOpenProblems(useRecords(), useProfile(), useScheduleProblems());
  return (
    <Screen title="Schedule problems" subtitle="Fix, cancel or keep each one">
      <StatusBanners />
      {groups.map((group) => (
        <ProblemSection key={group.description} {...group} />
      ))}
      {groups.length === 0 && (
        <IllustratedMessage
          illustration={<RosetteScene />}
          title="Nothing left to decide"
          message="Anything you kept stays marked on the schedule."
          action={{ label: "Done", onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

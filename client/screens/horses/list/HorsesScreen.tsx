import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { PastureScene } from "@/components/illustrations/PastureScene";
import { Screen } from "@/components/layout/Screen";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { listLessonHorses } from "@/lib/core/selectors";
import { isClient } from "@/lib/permissions";
import { HorseList } from "@/screens/horses/list/HorseList";
import { WeekWorkload } from "@/screens/horses/workload/WeekWorkload";
import type { ScreenProps } from "@/types/routes";

const VIEW_OPTIONS = [
  { value: "list", label: "All horses" },
  { value: "workload", label: "Workload" },
] as const;

export function HorsesScreen({ navigation }: ScreenProps<"Horses">): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const canAdd = useCanWrite();
  const [view, setView] = useState<"list" | "workload">("list");
  const lessonHorses = listLessonHorses(records);
  const hasWorkload = lessonHorses.length > 0;

  const titleProps = {
    title: isClient(viewer) ? "My horses" : "Horses",
    subtitle: records.barn.name,
  };
  const header = (
    <>
      <StatusBanners />
      {hasWorkload && <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />}
    </>
  );
  const footer = canAdd && (
    <Button label="Add a horse" icon="add" onPress={() => navigation.navigate("EditHorse", {})} />
  );

  if (records.horses.length === 0) {
    return (
      <Screen {...titleProps} footer={footer}>
        {header}
        <IllustratedMessage
          illustration={<PastureScene />}
          title="No horses yet"
          message={
            isClient(viewer)
              ? "Add your horse to book training days, or to ride it in your lessons."
              : "Add the lesson horses to match them with riders and see how much each one works."
          }
        />
      </Screen>
    );
  }
  if (hasWorkload && view === "workload") {
    return (
      <Screen {...titleProps}>
        {header}
        <WeekWorkload
          horses={lessonHorses}
          onOpenHorse={(horseId) => navigation.navigate("HorseDetail", { horseId })}
        />
      </Screen>
    );
  }
  return (
    <Screen {...titleProps} footer={footer} hasOwnScrolling>
      <HorseList header={header} />
    </Screen>
  );
}

import type { ReactNode } from "react";

import { DeleteButton } from "@/components/buttons/DeleteButton";
import type { HeaderAction } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { Banner } from "@/components/messages/Banner";
import { IconNote } from "@/components/messages/IconNote";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useScheduleProblems } from "@/hooks/bookings/useScheduleProblems";
import { useAction } from "@/hooks/useAction";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { findById } from "@/lib/core/collections";
import { isLessonHorse, isMember } from "@/lib/core/selectors";
import { formatCount } from "@/lib/core/text";
import { listLessonsToSwap } from "@/lib/horses/missing-horses";
import { canEditHorse } from "@/lib/permissions";
import { useReviewedHorseChange } from "@/screens/horses/assignment/useReviewedHorseChange";
import { HorseBookingButtons } from "@/screens/horses/detail/HorseBookingButtons";
import { HorseBookingsSection } from "@/screens/horses/detail/HorseBookingsSection";
import { HorseSummaryCard } from "@/screens/horses/detail/HorseSummaryCard";
import { RestPeriodsSection } from "@/screens/horses/detail/RestPeriodsSection";
import { MissingHorseScreen } from "@/screens/horses/MissingHorseScreen";
import { WeekWorkload } from "@/screens/horses/workload/WeekWorkload";
import type { ScreenProps } from "@/types/routes";

export function HorseDetailScreen({ navigation, route }: ScreenProps<"HorseDetail">): ReactNode {
  const { horseId } = route.params;
  const records = useRecords();
  const viewer = useProfile();
  const hasWriteAccess = useCanWrite();
  const swapCount = listLessonsToSwap(useScheduleProblems(), viewer, horseId).length;
  const { confirmAction } = useServices();
  const { saveDrafts, reviewSheet } = useReviewedHorseChange(horseId, navigation.goBack);
  const deletion = useAction(async (horseName: string) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${horseName}?`,
      message:
        "Its notes and photo are erased, and past bookings keep its name. Nothing is cancelled unless you say so.",
      confirmLabel: "Delete",
      cancelLabel: "Keep horse",
    });
    if (isConfirmed) await saveDrafts([{ type: "deleteHorse", payload: { horseId } }]);
  });

  const horse = findById(records.horses, horseId);
  if (!horse) return <MissingHorseScreen />;
  const canEdit = hasWriteAccess && canEditHorse(viewer, records.barn, horse.ownerProfileId);
  const owner = findById(records.profiles.filter(isMember), horse.ownerProfileId);
  const editAction: HeaderAction = {
    icon: "create-outline",
    label: "Edit horse",
    onPress: () => navigation.navigate("EditHorse", { horseId }),
  };
  return (
    <Screen
      title={horse.name}
      subtitle={records.barn.name}
      action={canEdit ? editAction : undefined}
      footer={hasWriteAccess && owner && <HorseBookingButtons horseId={horseId} owner={owner} />}
    >
      <StatusBanners />
      {hasWriteAccess && swapCount > 0 && (
        <Banner
          tone="warning"
          icon="sparkles-outline"
          message={`${formatCount(swapCount, "ride needs", "rides need")} another horse`}
          action={{
            label: "Suggest",
            onPress: () => navigation.navigate("SuggestHorses", { horseId }),
          }}
        />
      )}
      <HorseSummaryCard horse={horse} canEdit={canEdit} />
      {!owner && (
        <IconNote
          icon="information-circle-outline"
          text="Its owner has left the barn. It needs a new one before it can go into training."
        />
      )}
      {isLessonHorse(records, horse) && <WeekWorkload horses={[horse]} />}
      <HorseBookingsSection horseId={horseId} />
      <RestPeriodsSection horseId={horseId} canEdit={canEdit} />
      {canEdit && (
        <DeleteButton
          label="Delete horse"
          status={deletion}
          onPress={() => deletion.run(horse.name)}
        />
      )}
      {reviewSheet}
    </Screen>
  );
}

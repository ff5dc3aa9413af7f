import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { Section } from "@/components/lists/Section";
import { useBarnTime } from "@/hooks/useClock";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { canManageBarn } from "@/lib/permissions";
import { AgendaList } from "@/screens/home/AgendaList";
import { HomeBanners } from "@/screens/home/HomeBanners";
import { HomePrompt } from "@/screens/home/HomePrompt";
import { HomeShortcuts } from "@/screens/home/HomeShortcuts";
import { NoBookings } from "@/screens/home/NoBookings";
import { BoardCard } from "@/screens/home/staff/BoardCard";
import { NextItemCard } from "@/screens/home/staff/NextItemCard";
import { getSetupProgress } from "@/screens/home/staff/setup-progress";
import { SetupChecklist } from "@/screens/home/staff/SetupChecklist";
import { buildStaffAgenda } from "@/screens/home/staff/staff-agenda";
import { StaffTasks } from "@/screens/home/staff/StaffTasks";
import { TrainingChecklist } from "@/screens/home/staff/TrainingChecklist";
import { usePromptDismissal } from "@/screens/home/usePromptDismissal";

const SETUP_PROMPT_ID = "setupChecklist";

export function StaffHome(): ReactNode {
  const openTab = useOpenTab();
  const records = useRecords();
  const profile = useProfile();
  const now = useBarnTime();
  const hasWriteAccess = useCanWrite();
  const { isDismissed, dismissPrompt, restorePrompt } = usePromptDismissal();

  const agenda = buildStaffAgenda(records, profile, now);
  const { nextItem, checklistItems, listedItems } = agenda;
  const needsSetup =
    canManageBarn(profile) && hasWriteAccess && !getSetupProgress(records).hasBooking;
  const isSettingUp = needsSetup && !isDismissed(SETUP_PROMPT_ID);

  return (
    <AgendaList
      items={listedItems}
      lead="time"
      today={now.date}
      hasEmptyState={agenda.isEmpty}
      todayFooter={
        <>
          <HomeShortcuts />
          <HomePrompt />
        </>
      }
    >
      <HomeBanners />
      {nextItem && <NextItemCard item={nextItem} />}
      <BoardCard events={agenda.remainingEvents} remainingItems={agenda.remainingItems} />
      {hasWriteAccess && <StaffTasks />}
      {checklistItems.length > 0 && <TrainingChecklist bookings={checklistItems} />}
      {isSettingUp && <SetupChecklist onDismiss={() => dismissPrompt(SETUP_PROMPT_ID)} />}
      {needsSetup && !isSettingUp && (
        <Button
          variant="plain"
          label="Show the set-up steps"
          onPress={() => restorePrompt(SETUP_PROMPT_ID)}
        />
      )}
      {agenda.isEmpty && !isSettingUp && (
        <NoBookings
          message="Lessons, classes and training days appear here as they’re booked."
          onBook={() => openTab({ screen: "Lesson" })}
        />
      )}
      {listedItems[0]?.date === now.date && <Section title="Today" />}
    </AgendaList>
  );
}

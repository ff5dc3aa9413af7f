import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { Section } from "@/components/lists/Section";
import { useBarnTime } from "@/hooks/useClock";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { hasEnded, listAgendaItems } from "@/lib/bookings/agenda";
import { findById, sortByKey } from "@/lib/core/collections";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { listUpcomingEvents } from "@/lib/events/events";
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

  const items = listAgendaItems(records, profile, now.date);
  const checklistItems = records.bookings.filter(
    ({ kind, state, date, trainerProfileId }) =>
      kind === "training" &&
      state === "booked" &&
      date === now.date &&
      trainerProfileId === profile.id,
  );
  // Training days sort last, or they would hide the next lesson for the whole day.
  const upcomingItems = sortByKey(
    items.filter((item) => !hasEnded(item, now) && !findById(checklistItems, item.id)),
    ({ date, start }) => `${date} ${start ?? WHOLE_DAY.end}`,
  );
  const timedItems = upcomingItems.filter(({ start }) => start !== null);
  const [nextItem] = timedItems;
  const events = listUpcomingEvents(records, now);
  const listedItems = sortByKey(
    [...events, ...upcomingItems.filter((item) => item !== nextItem)],
    ({ date }) => date,
  );
  const needsSetup =
    canManageBarn(profile) && hasWriteAccess && !getSetupProgress(records).hasBooking;
  const isSettingUp = needsSetup && !isDismissed(SETUP_PROMPT_ID);

  return (
    <AgendaList
      items={listedItems}
      lead="time"
      today={now.date}
      todayFooter={
        <>
          <HomeShortcuts />
          <HomePrompt />
        </>
      }
    >
      <HomeBanners />
      {nextItem && <NextItemCard item={nextItem} />}
      <BoardCard
        events={events.filter(({ date }) => date === now.date)}
        remainingItems={timedItems.filter(({ date }) => date === now.date)}
      />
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
      {items.length === 0 && !isSettingUp && (
        <NoBookings
          message="Lessons, classes and training days appear here as they’re booked."
          onBook={() => openTab({ screen: "Lesson" })}
        />
      )}
      {listedItems[0]?.date === now.date && <Section title="Today" />}
    </AgendaList>
  );
}

import type { ReactNode } from "react";

import { PunchCard } from "@/components/credits/PunchCard";
import { Section } from "@/components/lists/Section";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { isLessonItem, listUnfinishedItems } from "@/lib/bookings/agenda";
import { sortChronologically } from "@/lib/core/collections";
import { listUpcomingEvents } from "@/lib/events/events";
import { AgendaList } from "@/screens/home/AgendaList";
import { NextRideCard } from "@/screens/home/client/NextRideCard";
import { NoClientBookings } from "@/screens/home/client/NoClientBookings";
import { HomeBanners } from "@/screens/home/HomeBanners";
import { HomePrompt } from "@/screens/home/HomePrompt";
import { HomeShortcuts } from "@/screens/home/HomeShortcuts";

export function ClientHome(): ReactNode {
  const records = useRecords();
  const profile = useProfile();
  const now = useBarnTime();
  const items = listUnfinishedItems(records, profile, now);
  const isEmpty = items.length === 0;
  const nextRide = items.find(isLessonItem);
  const otherItems = sortChronologically([
    ...listUpcomingEvents(records, now),
    ...items.filter((item) => item !== nextRide),
  ]);
  return (
    <AgendaList items={otherItems} lead="date" today={now.date} hasEmptyState={isEmpty}>
      <HomeBanners />
      {nextRide && <NextRideCard booking={nextRide} />}
      <PunchCard clientProfileId={profile.id} />
      {isEmpty && <NoClientBookings />}
      <HomeShortcuts />
      <HomePrompt />
      {otherItems.length > 0 && <Section title="Coming up" />}
    </AgendaList>
  );
}

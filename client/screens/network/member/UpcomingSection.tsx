import type { ReactNode } from "react";

import { Section } from "@/components/lists/Section";
import { NoteCard } from "@/components/messages/NoteCard";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { getDetailRoute, listUpcomingItems } from "@/lib/bookings/agenda";
import type { Profile } from "@/lib/core/records";
import { canManageProfile } from "@/lib/permissions";

const PREVIEW_ITEM_COUNT = 3;

interface UpcomingSectionProps {
  member: Profile;
}

export function UpcomingSection({ member }: UpcomingSectionProps): ReactNode {
  const openRoute = useOpenRoute();
  const viewer = useProfile();
  const items = listUpcomingItems(useRecords(), member, useRuleContext());
  const seesEveryBooking = canManageProfile(viewer, member.id);
  const action = {
    label: "See all",
    onPress: () => openRoute({ name: "MemberSchedule", params: { profileId: member.id } }),
  };
  return (
    <Section title="Coming up" action={items.length > PREVIEW_ITEM_COUNT ? action : undefined}>
      {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
        <AgendaCard
          key={item.id}
          item={item}
          lead="date"
          onPress={() => openRoute(getDetailRoute(item))}
        />
      ))}
      {items.length === 0 && (
        <NoteCard message={seesEveryBooking ? "Nothing booked." : "Nothing booked with you."} />
      )}
    </Section>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Section } from "@/components/Section";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useRuleContext } from "@/hooks/useRuleContext";
import { listUpcomingItems } from "@/lib/members/upcoming";
import type { Profile } from "@/lib/records";
import { NoteCard } from "@/screens/network/NoteCard";
import { UpcomingItemCard } from "@/screens/network/UpcomingItemCard";

const PREVIEW_ITEM_COUNT = 3;

interface UpcomingSectionProps {
  member: Profile;
}

export function UpcomingSection({ member }: UpcomingSectionProps): ReactNode {
  const navigation = useNavigation();
  const viewer = useProfile();
  const items = listUpcomingItems(useRecords(), member.id, useRuleContext());
  const seesEveryBooking = viewer.role === "barn" || viewer.id === member.id;
  const action = {
    label: "See all",
    onPress: () => navigation.navigate("MemberSchedule", { profileId: member.id }),
  };
  return (
    <Section title="Coming up" action={items.length > PREVIEW_ITEM_COUNT ? action : undefined}>
      {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
        <UpcomingItemCard key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <NoteCard message={seesEveryBooking ? "Nothing booked." : "Nothing booked with you."} />
      )}
    </Section>
  );
}

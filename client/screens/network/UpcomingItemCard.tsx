import type { ReactNode } from "react";

import { BookingCard } from "@/components/schedule/BookingCard";
import { GroupClassCard } from "@/components/schedule/GroupClassCard";
import { isGroupClass, type UpcomingItem } from "@/lib/members/upcoming";
import { useOpenItem } from "@/screens/network/useOpenItem";

interface UpcomingItemCardProps {
  item: UpcomingItem;
}

export function UpcomingItemCard({ item }: UpcomingItemCardProps): ReactNode {
  const openItem = useOpenItem();
  return isGroupClass(item) ? (
    <GroupClassCard groupClass={item} lead="date" onPress={() => openItem(item)} />
  ) : (
    <BookingCard booking={item} lead="date" onPress={() => openItem(item)} />
  );
}

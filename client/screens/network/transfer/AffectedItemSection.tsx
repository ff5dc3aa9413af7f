import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { usePagedItems } from "@/components/lists/usePagedItems";
import type { Tone } from "@/constants/theme";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { type AgendaItem, getDetailRoute } from "@/lib/bookings/agenda";
import { getBookingTitle } from "@/lib/bookings/descriptions";
import { joinDetails } from "@/lib/core/text";
import { formatBookingTime, formatDate } from "@/services/locale";

const PAGE_SIZE = 5;

interface AffectedItemSectionProps {
  title: string;
  message: string;
  tone: Tone;
  items: AgendaItem[];
}

/** Names bookings and classes that need attention; each opens, so that it can be moved. */
export function AffectedItemSection({
  title,
  message,
  tone,
  items,
}: AffectedItemSectionProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const openRoute = useOpenRoute();
  const { visibleItems, showMoreButton } = usePagedItems(items, PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} · ${items.length}`}>
      <RowGroup>
        <Text variant="label" color={tone} paddingHorizontal="l" paddingVertical="m">
          {message}
        </Text>
        {visibleItems.map((item) => (
          <ListRow
            key={item.id}
            title={item.type === "booking" ? getBookingTitle(records, item, viewer) : item.title}
            subtitle={joinDetails(formatDate(item.date, "short"), formatBookingTime(item))}
            leading={<IconTile icon="alert-circle-outline" tone={tone} />}
            onPress={() => openRoute(getDetailRoute(item))}
          />
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}

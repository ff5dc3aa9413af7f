import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import type { Tone } from "@/constants/theme";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useRecords } from "@/hooks/useProfileSession";
import { type AgendaItem, getDetailRoute } from "@/lib/agenda";
import { formatBookingTime, getBookingTitle } from "@/lib/format/bookings";
import { formatDate } from "@/lib/format/dates";
import { CONFLICT_MESSAGES } from "@/lib/format/errors";
import { joinDetails } from "@/lib/format/text";
import type { TransferEffect } from "@/lib/members/transfers";
import type { BookingConflict } from "@/services/api/types.generated";

const PAGE_SIZE = 5;

const EFFECT_ICONS: Record<TransferEffect["subject"], { icon: IconName; tone: Tone }> = {
  bookings: { icon: "calendar-outline", tone: "primary" },
  cancellations: { icon: "close-circle-outline", tone: "danger" },
  history: { icon: "time-outline", tone: "neutral" },
  horses: { icon: "heart-outline", tone: "training" },
  people: { icon: "people-outline", tone: "class" },
  hours: { icon: "alarm-outline", tone: "primary" },
  access: { icon: "key-outline", tone: "warning" },
};

interface EffectSectionProps {
  title: string;
  effects: TransferEffect[];
}

export function EffectSection({ title, effects }: EffectSectionProps): ReactNode {
  return (
    <Section title={title}>
      <RowGroup>
        {effects.map((effect) => (
          <ListRow
            key={effect.title}
            title={effect.title}
            subtitle={effect.description}
            leading={<IconTile {...EFFECT_ICONS[effect.subject]} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface ConflictSectionProps {
  upcomingItems: AgendaItem[];
  conflicts: BookingConflict[];
}

export function ConflictSection({ upcomingItems, conflicts }: ConflictSectionProps): ReactNode {
  const reasonsById = new Map(
    conflicts.map(({ bookingId, code }) => [bookingId, CONFLICT_MESSAGES[code]]),
  );
  const items = upcomingItems.filter(({ id }) => reasonsById.has(id));
  return (
    <AffectedItemSection
      title="Would be double-booked"
      message={[...new Set(reasonsById.values())].join(" ")}
      tone="danger"
      items={items}
    />
  );
}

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
  const openRoute = useOpenRoute();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} · ${items.length}`}>
      <RowGroup>
        <Text variant="label" color={tone} paddingHorizontal="l" paddingVertical="m">
          {message}
        </Text>
        {items.slice(0, visibleCount).map((item) => (
          <ListRow
            key={item.id}
            title={item.type === "booking" ? getBookingTitle(records, item, "barn") : item.title}
            subtitle={joinDetails(formatDate(item.date, "short"), formatBookingTime(item))}
            leading={<IconTile icon="alert-circle-outline" tone={tone} />}
            onPress={() => openRoute(getDetailRoute(item))}
          />
        ))}
        {items.length > visibleCount && (
          <Button
            label="Show more"
            variant="plain"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

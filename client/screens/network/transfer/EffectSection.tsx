import type { ReactNode } from "react";

import type { IconName } from "@/components/base/Icon";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import type { Tone } from "@/constants/theme";
import type { TransferEffect } from "@/screens/network/transfer/effects";

const EFFECT_ICONS: Record<TransferEffect["subject"], { icon: IconName; tone: Tone }> = {
  bookings: { icon: "calendar-outline", tone: "primary" },
  cancellations: { icon: "close-circle-outline", tone: "danger" },
  history: { icon: "time-outline", tone: "neutral" },
  horses: { icon: "heart-outline", tone: "training" },
  packages: { icon: "ticket-outline", tone: "primary" },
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

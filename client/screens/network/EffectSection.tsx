import type { ReactNode } from "react";

import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import type { Tone } from "@/constants/theme";
import type { TransferEffect } from "@/lib/members/transfers";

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

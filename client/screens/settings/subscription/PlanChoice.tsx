import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { IconTile } from "@/components/images/IconTile";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { joinDetails } from "@/lib/core/text";
import type { BillingPeriod } from "@/screens/settings/subscription/summary";

const PLAN_OPTIONS = [
  { label: "Monthly", description: "Renews every month", icon: "today-outline" },
  { label: "Yearly", description: "Renews once a year", icon: "calendar-outline" },
] as const;

interface PlanChoiceProps {
  period: BillingPeriod;
  currentPeriod: BillingPeriod | undefined;
  onChange: (period: BillingPeriod) => void;
}

export function PlanChoice({ period, currentPeriod, onChange }: PlanChoiceProps): ReactNode {
  return (
    <Section title="Plans">
      <RowGroup>
        {PLAN_OPTIONS.map(({ label, description, icon }) => (
          <ChoiceRow
            key={label}
            role="radio"
            label={label}
            description={joinDetails(label === currentPeriod && "Current plan", description)}
            leading={<IconTile icon={icon} />}
            isSelected={label === period}
            onPress={() => onChange(label)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">
        Your app store shows the price before you pay. You can cancel there at any time.
      </Text>
    </Section>
  );
}

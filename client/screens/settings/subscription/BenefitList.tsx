import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Section } from "@/components/lists/Section";
import type { Role } from "@/lib/core/records";

const BENEFITS_BY_ROLE: Record<Role, string[]> = {
  barn: [
    "One board for the whole barn",
    "Your barn in the public barn list",
    "A trainer profile for you, if you teach",
  ],
  trainer: [
    "Clients book inside the hours you set",
    "Classes, waitlists and weekly repeats",
    "Training days within your horse limit",
  ],
  client: [
    "Book lessons, classes and training days",
    "Move or cancel, even without signal",
    "Join the waitlist of a full class",
  ],
};

export function BenefitList({ role }: { role: Role }): ReactNode {
  return (
    <Section title="What’s included">
      <Card gap="m">
        {[...BENEFITS_BY_ROLE[role], "No ads, no feed and no tracking"].map((benefit) => (
          <Box key={benefit} flexDirection="row" gap="m">
            <Icon name="checkmark" color="primary" size={22} />
            <Text flex={1}>{benefit}</Text>
          </Box>
        ))}
      </Card>
    </Section>
  );
}

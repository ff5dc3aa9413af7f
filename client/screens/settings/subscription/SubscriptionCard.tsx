import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { BrandGradient } from "@/components/base/BrandGradient";
import { Text } from "@/components/base/Text";
import { Logo } from "@/components/illustrations/Logo";
import type { SubscriptionSummary } from "@/screens/settings/subscription/summary";

interface SubscriptionCardProps extends SubscriptionSummary {
  barnName: string;
}

export function SubscriptionCard({ barnName, title, message }: SubscriptionCardProps): ReactNode {
  return (
    <BrandGradient gap="s" padding="l" borderRadius="highlight">
      <Box flexDirection="row" alignItems="center" gap="m">
        <Text variant="label" color="onBrandSecondary" flex={1}>
          {barnName}
        </Text>
        <Logo size={28} />
      </Box>
      <Text role="heading" variant="display" color="onBrand">
        {title}
      </Text>
      <Text color="onBrand">{message}</Text>
    </BrandGradient>
  );
}

import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { BarnCover } from "@/components/listing/BarnCover";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { StatusChip } from "@/components/messages/StatusChip";
import { useOpenWebPage } from "@/hooks/useOpenWebPage";
import type { StatusLabel } from "@/lib/core/labels";
import type { BarnCard } from "@/types/api.generated";

interface ListingCardProps {
  barn: BarnCard;
  status?: StatusLabel;
}

/** A barn as someone outside it sees it. */
export function ListingCard({ barn, status }: ListingCardProps): ReactNode {
  const { description, websiteUrl } = barn;
  const openWebsite = useOpenWebPage();
  return (
    <Card padding="none">
      <BarnCover barn={barn} />
      <Box padding="l" gap="m">
        <Box flexDirection="row" alignItems="center" gap="m">
          <Box flex={1}>
            <Text variant="section">{barn.name}</Text>
            {barn.locale ? <Text variant="secondary">{barn.locale}</Text> : null}
          </Box>
          {status && <StatusChip {...status} />}
        </Box>
        <Box flexDirection="row" flexWrap="wrap" gap="s">
          {barn.categoryNames.map((name) => (
            <StatusChip key={name} label={name} tone="primary" />
          ))}
        </Box>
        {description ? <Text>{description}</Text> : null}
        {websiteUrl ? (
          <Button
            variant="tinted"
            icon="open-outline"
            label="Visit website"
            onPress={() => openWebsite.run(websiteUrl)}
          />
        ) : null}
        <ErrorBanner message={openWebsite.errorMessage} />
      </Box>
    </Card>
  );
}

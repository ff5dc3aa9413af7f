import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Divider } from "@/components/base/Divider";
import { Text } from "@/components/base/Text";
import { BarnCover } from "@/components/listing/BarnCover";
import { JoinCodeButton } from "@/components/membership/JoinCodeButton";
import { StatusChip } from "@/components/messages/StatusChip";
import { useAccess } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { CoverPhotoButton } from "@/screens/network/barn/CoverPhotoButton";
import { ListingRow } from "@/screens/network/barn/ListingRow";
import { describeBarnStatus } from "@/screens/network/descriptions";
import { useCanManageBarn } from "@/screens/network/usePermissions";

export function BarnOverviewCard(): ReactNode {
  const { barn } = useRecords();
  const { role } = useProfile();
  const access = useAccess();
  const canManageBarn = useCanManageBarn();
  return (
    <Card padding="none">
      <BarnCover barn={barn} />
      {canManageBarn && <CoverPhotoButton />}
      <Box paddingHorizontal="l" paddingVertical="m" gap="s">
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          gap="s"
        >
          <Box flexShrink={1}>
            <Text role="heading" variant="section">
              {barn.name}
            </Text>
            {barn.locale !== "" && <Text variant="secondary">{barn.locale}</Text>}
          </Box>
          <StatusChip {...describeBarnStatus(barn, role, access)} />
        </Box>
        {canManageBarn && barn.joinCode ? <JoinCodeButton joinCode={barn.joinCode} /> : null}
      </Box>
      <Divider />
      <ListingRow />
    </Card>
  );
}

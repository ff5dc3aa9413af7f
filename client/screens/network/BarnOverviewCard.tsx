import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { BarnCover } from "@/components/listing/BarnCover";
import { JoinCodeButton } from "@/components/membership/JoinCodeButton";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { useAccess } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { describeBarnStatus } from "@/lib/members/descriptions";
import { CoverPhotoButton } from "@/screens/network/CoverPhotoButton";
import { ListingRow } from "@/screens/network/ListingRow";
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

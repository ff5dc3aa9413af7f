import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Divider } from "@/components/base/Divider";
import { Text } from "@/components/base/Text";
import { BarnCover } from "@/components/listing/BarnCover";
import { JoinCodeButton } from "@/components/membership/JoinCodeButton";
import { StatusChip } from "@/components/messages/StatusChip";
import { useAccess } from "@/hooks/useClock";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { canManageBarn } from "@/lib/permissions";
import { CoverPhotoButton } from "@/screens/network/barn/CoverPhotoButton";
import { ListingRow } from "@/screens/network/barn/ListingRow";
import { describeBarnStatus } from "@/screens/network/descriptions";

export function BarnOverviewCard(): ReactNode {
  const { barn } = useRecords();
  const viewer = useProfile();
  const access = useAccess();
  const canManage = useWritePermission(canManageBarn);
  return (
    <Card padding="none">
      <BarnCover barn={barn} />
      {canManage && <CoverPhotoButton />}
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
          <StatusChip {...describeBarnStatus(barn, viewer, access)} />
        </Box>
        {canManage && barn.joinCode ? <JoinCodeButton joinCode={barn.joinCode} /> : null}
      </Box>
      <Divider />
      <ListingRow />
    </Card>
  );
}

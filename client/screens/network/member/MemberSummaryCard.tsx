import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Avatar } from "@/components/images/Avatar";
import { StatusChip } from "@/components/messages/StatusChip";
import { useIsTextLarge } from "@/hooks/layout/useWindowSize";
import { useNowMs } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { ROLE_NAMES } from "@/lib/core/labels";
import type { Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { describeMemberState, describeOffers } from "@/lib/memberships/roster";
import { isTrainer } from "@/lib/permissions";
import { describeMemberAccess } from "@/screens/network/descriptions";

interface MemberSummaryCardProps {
  member: Profile;
}

export function MemberSummaryCard({ member }: MemberSummaryCardProps): ReactNode {
  const { barn } = useRecords();
  const viewer = useProfile();
  const nowMs = useNowMs();
  const isTextLarge = useIsTextLarge();
  const accessNote = isMember(member) ? describeMemberAccess(barn, member, nowMs) : undefined;
  return (
    <Card gap="m">
      <Box flexDirection="row" alignItems="center" gap="l">
        {!isTextLarge && <Avatar name={member.displayName} size={68} />}
        <Box flex={1} alignItems="flex-start" gap="xs">
          <Text role="heading" variant="title" maxWidth="100%">
            {member.displayName}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              member.id === viewer.id && "You",
              isTrainer(member) ? describeOffers(member) : ROLE_NAMES.client,
            )}
          </Text>
          <StatusChip {...describeMemberState(member)} />
        </Box>
      </Box>
      {accessNote !== undefined && (
        <Box paddingTop="m" borderTopWidth={1} borderColor="border">
          <Text variant="secondary">{accessNote}</Text>
        </Box>
      )}
    </Card>
  );
}

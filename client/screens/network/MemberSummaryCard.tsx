import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { useNowMs } from "@/hooks/useClock";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { ROLE_NAMES } from "@/lib/format/labels";
import { joinDetails } from "@/lib/format/text";
import { describeMemberAccess } from "@/lib/members/descriptions";
import { describeMemberState } from "@/lib/members/roster";
import { describeOffers } from "@/lib/members/trainers";
import type { Profile } from "@/lib/records";
import { isMember } from "@/lib/selectors";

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
              member.role === "trainer" ? describeOffers(member) : ROLE_NAMES.client,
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

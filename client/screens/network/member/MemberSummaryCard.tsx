import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Avatar } from "@/components/images/Avatar";
import { StatusTitle } from "@/components/lists/StatusTitle";
import { useIsTextLarge } from "@/hooks/layout/useWindowSize";
import { useNowMs } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useProfileSession";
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
  const nowMs = useNowMs();
  const isTextLarge = useIsTextLarge();
  const accessNote = isMember(member) ? describeMemberAccess(barn, member, nowMs) : undefined;
  const details = [
    isTrainer(member) && joinDetails(ROLE_NAMES.trainer, describeOffers(member)),
    accessNote,
  ].filter(Boolean);
  return (
    <Card flexDirection="row" alignItems="center" gap="m" paddingVertical="m">
      {!isTextLarge && <Avatar name={member.displayName} />}
      <Box flex={1}>
        <StatusTitle title={member.displayName} status={describeMemberState(member)} />
        <Text variant="secondary">{details.join("\n") || ROLE_NAMES.client}</Text>
      </Box>
    </Card>
  );
}

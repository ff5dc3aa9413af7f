import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Avatar } from "@/components/images/Avatar";
import { ListRow } from "@/components/lists/ListRow";
import { MembershipDecision } from "@/components/membership/MembershipDecision";
import type { Profile } from "@/lib/core/records";

interface MembershipRequestCardProps {
  profile: Profile;
}

export function MembershipRequestCard({ profile }: MembershipRequestCardProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Card padding="none" paddingTop="xs">
      <ListRow
        title={profile.displayName}
        subtitle={`Asked to join as a ${profile.role}`}
        leading={<Avatar name={profile.displayName} />}
        onPress={() => navigation.navigate("MemberDetail", { profileId: profile.id })}
      />
      <Box paddingHorizontal="l" paddingBottom="l">
        <MembershipDecision profile={profile} />
      </Box>
    </Card>
  );
}

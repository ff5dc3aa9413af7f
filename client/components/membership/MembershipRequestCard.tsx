import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { MembershipDecision } from "@/components/membership/MembershipDecision";
import type { Profile } from "@/lib/records";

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

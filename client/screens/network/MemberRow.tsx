import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { Avatar } from "@/components/images/Avatar";
import { ROW_LAYOUT } from "@/components/lists/ListRow";
import { StatusChip } from "@/components/messages/StatusChip";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { describeRosterMember, findRosterStatus } from "@/lib/memberships/roster";
import type { StackRoutes } from "@/types/routes";

interface MemberRowProps {
  member: Profile;
}

export function MemberRow({ member }: MemberRowProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const records = useRecords();
  const viewer = useProfile();
  const status = findRosterStatus(records, viewer, member);
  const description = describeRosterMember(records, viewer, member);
  return (
    <Touchable
      {...ROW_LAYOUT}
      onPress={() => navigation.push("MemberDetail", { profileId: member.id })}
    >
      <Avatar name={member.displayName} />
      {/* Unlike in `ListRow`, the chip wraps below a name that needs the width. */}
      <Box
        flex={1}
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        gap="xs"
      >
        <Box flexShrink={1}>
          <Text variant="strong">{member.displayName}</Text>
          {description !== "" && <Text variant="secondary">{description}</Text>}
        </Box>
        {status && <StatusChip {...status} />}
      </Box>
      {!status && <Icon name="chevron-forward" color="secondaryText" size={18} />}
    </Touchable>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";
import { StatusChip } from "@/components/StatusChip";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { describeRosterMember, findRosterStatus } from "@/lib/members/roster";
import type { Profile } from "@/lib/records";
import type { StackRoutes } from "@/navigation/stack";

interface MemberRowProps {
  member: Profile;
}

export function MemberRow({ member }: MemberRowProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const records = useRecords();
  const viewer = useProfile();
  const status = findRosterStatus(records, viewer, member);
  return (
    <ListRow
      title={member.displayName}
      subtitle={describeRosterMember(records, viewer, member)}
      leading={<Avatar name={member.displayName} />}
      trailing={status && <StatusChip {...status} />}
      onPress={() => navigation.push("MemberDetail", { profileId: member.id })}
    />
  );
}

import { Stack } from "@/navigation/stack";
import { AddOwnerTrainerScreen } from "@/screens/network/AddOwnerTrainerScreen";
import { AddRiderScreen } from "@/screens/network/AddRiderScreen";
import { LinkMemberScreen } from "@/screens/network/LinkMemberScreen";
import { MemberDetailScreen } from "@/screens/network/MemberDetailScreen";
import { MemberScheduleScreen } from "@/screens/network/MemberScheduleScreen";
import { RemoveMemberScreen } from "@/screens/network/RemoveMemberScreen";
import { TrainerClientsScreen } from "@/screens/network/TrainerClientsScreen";

export type NetworkRoutes = {
  MemberDetail: { profileId: string };
  MemberSchedule: { profileId: string };
  TrainerClients: { profileId: string };
  LinkMember: { profileId: string };
  RemoveMember: { profileId: string };
  AddRider: undefined;
  AddOwnerTrainer: undefined;
};

export const NETWORK_SCREENS = (
  <>
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="MemberSchedule" component={MemberScheduleScreen} />
    <Stack.Screen name="TrainerClients" component={TrainerClientsScreen} />
    <Stack.Screen name="LinkMember" component={LinkMemberScreen} />
    <Stack.Screen name="RemoveMember" component={RemoveMemberScreen} />
    <Stack.Screen name="AddRider" component={AddRiderScreen} />
    <Stack.Screen name="AddOwnerTrainer" component={AddOwnerTrainerScreen} />
  </>
);

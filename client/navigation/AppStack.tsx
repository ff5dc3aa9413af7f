import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, use } from "react";

import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { StackScreenLayout } from "@/navigation/ScreenLayouts";
import { Tabs } from "@/navigation/Tabs";
import { BarnHoursScreen } from "@/screens/availability/hours/BarnHoursScreen";
import { LessonHoursScreen } from "@/screens/availability/hours/LessonHoursScreen";
import { TrainerDefaultsScreen } from "@/screens/availability/hours/TrainerDefaultsScreen";
import { HorseLimitsScreen } from "@/screens/availability/limits/HorseLimitsScreen";
import { BookingRulesScreen } from "@/screens/availability/rules/BookingRulesScreen";
import { EditVenueScreen } from "@/screens/availability/venues/EditVenueScreen";
import { VenuesScreen } from "@/screens/availability/venues/VenuesScreen";
import { BookingConfirmationScreen } from "@/screens/booking/confirmation/BookingConfirmationScreen";
import { BookingDetailScreen } from "@/screens/booking/detail/BookingDetailScreen";
import { ExtendSeriesScreen } from "@/screens/booking/extend/ExtendSeriesScreen";
import { BookMakeUpScreen } from "@/screens/booking/make-up/BookMakeUpScreen";
import { MoveBookingScreen } from "@/screens/booking/move/MoveBookingScreen";
import { ChangeDayScreen } from "@/screens/change-day/ChangeDayScreen";
import { GroupClassDetailScreen } from "@/screens/classes/detail/GroupClassDetailScreen";
import { CreateGroupClassScreen } from "@/screens/classes/form/CreateGroupClassScreen";
import { EditGroupClassScreen } from "@/screens/classes/form/EditGroupClassScreen";
import { EditEventScreen } from "@/screens/events/EditEventScreen";
import { EventDetailScreen } from "@/screens/events/EventDetailScreen";
import { BoardScreen } from "@/screens/home/board/BoardScreen";
import { VenueBoardScreen } from "@/screens/home/board/venue/VenueBoardScreen";
import { CombinedScheduleScreen } from "@/screens/home/combined/CombinedScheduleScreen";
import { RidersWithoutHorseScreen } from "@/screens/horses/assignment/RidersWithoutHorseScreen";
import { SuggestHorsesScreen } from "@/screens/horses/assignment/SuggestHorsesScreen";
import { HorseDetailScreen } from "@/screens/horses/detail/HorseDetailScreen";
import { EditHorseScreen } from "@/screens/horses/edit/EditHorseScreen";
import { EditRestPeriodScreen } from "@/screens/horses/edit/EditRestPeriodScreen";
import { HorsesScreen } from "@/screens/horses/list/HorsesScreen";
import { LevelsScreen } from "@/screens/levels/LevelsScreen";
import { AddOwnerTrainerScreen } from "@/screens/network/add/AddOwnerTrainerScreen";
import { AddRiderScreen } from "@/screens/network/add/AddRiderScreen";
import { ImportRidersScreen } from "@/screens/network/import/ImportRidersScreen";
import { MemberDetailScreen } from "@/screens/network/member/MemberDetailScreen";
import { MemberScheduleScreen } from "@/screens/network/member/MemberScheduleScreen";
import { TrainerClientsScreen } from "@/screens/network/roster/TrainerClientsScreen";
import { LinkMemberScreen } from "@/screens/network/transfer/LinkMemberScreen";
import { RemoveMemberScreen } from "@/screens/network/transfer/RemoveMemberScreen";
import { AcceptInvitationScreen } from "@/screens/onboarding/AcceptInvitationScreen";
import { CreateBarnScreen } from "@/screens/onboarding/CreateBarnScreen";
import { CodeScreen } from "@/screens/onboarding/email/CodeScreen";
import { EmailAddedScreen } from "@/screens/onboarding/email/EmailAddedScreen";
import { EmailScreen } from "@/screens/onboarding/email/EmailScreen";
import { FindBarnScreen } from "@/screens/onboarding/join/FindBarnScreen";
import { JoinBarnScreen } from "@/screens/onboarding/join/JoinBarnScreen";
import { RequestMembershipScreen } from "@/screens/onboarding/join/RequestMembershipScreen";
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";
import { EditPackageScreen } from "@/screens/packages/EditPackageScreen";
import { PackagesScreen } from "@/screens/packages/PackagesScreen";
import { StatementScreen } from "@/screens/packages/StatementScreen";
import { ScheduleProblemsScreen } from "@/screens/problems/ScheduleProblemsScreen";
import { EditContactDetailsScreen } from "@/screens/profiles/EditContactDetailsScreen";
import { EditListingScreen } from "@/screens/profiles/EditListingScreen";
import { EditProfileScreen } from "@/screens/profiles/EditProfileScreen";
import { ProfileSwitcherScreen } from "@/screens/profiles/ProfileSwitcherScreen";
import { SharingScreen } from "@/screens/profiles/sharing/SharingScreen";
import { SettingsScreen } from "@/screens/settings/account/SettingsScreen";
import { HelpScreen } from "@/screens/settings/help/HelpScreen";
import { HelpTopicScreen } from "@/screens/settings/help/HelpTopicScreen";
import { InboxScreen } from "@/screens/settings/inbox/InboxScreen";
import { MenuScreen } from "@/screens/settings/menu/MenuScreen";
import { SubscriptionScreen } from "@/screens/settings/subscription/SubscriptionScreen";
import { ToolsScreen } from "@/screens/settings/tools/ToolsScreen";
import { UnsavedChangesScreen } from "@/screens/unsaved/UnsavedChangesScreen";
import type { StackRoutes } from "@/types/routes";

const Stack = createNativeStackNavigator<StackRoutes>();

/**
 * Starts at the tabs, or at the welcome screen while the phone has no profile. With `getComponent`,
 * a screen's modules are evaluated when it first opens.
 */
export function AppStack(): ReactNode {
  const hasProfile = use(ProfileSessionContext) !== null;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <StackScreenLayout {...props} />}
    >
      {hasProfile && (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />

          <Stack.Screen name="LessonHours" getComponent={() => LessonHoursScreen} />
          <Stack.Screen name="HorseLimits" getComponent={() => HorseLimitsScreen} />
          <Stack.Screen name="Venues" getComponent={() => VenuesScreen} />
          <Stack.Screen name="EditVenue" getComponent={() => EditVenueScreen} />
          <Stack.Screen name="BarnHours" getComponent={() => BarnHoursScreen} />
          <Stack.Screen name="BookingRules" getComponent={() => BookingRulesScreen} />
          <Stack.Screen name="Levels" getComponent={() => LevelsScreen} />
          <Stack.Screen name="TrainerDefaults" getComponent={() => TrainerDefaultsScreen} />
          <Stack.Screen name="ChangeDay" getComponent={() => ChangeDayScreen} />
          <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
          <Stack.Screen name="EditEvent" getComponent={() => EditEventScreen} />

          <Stack.Screen name="BookingConfirmation" getComponent={() => BookingConfirmationScreen} />
          <Stack.Screen name="MoveBooking" getComponent={() => MoveBookingScreen} />
          <Stack.Screen name="ExtendSeries" getComponent={() => ExtendSeriesScreen} />

          <Stack.Screen name="BookingDetail" getComponent={() => BookingDetailScreen} />
          <Stack.Screen name="UnsavedChanges" getComponent={() => UnsavedChangesScreen} />

          <Stack.Screen name="GroupClassDetail" getComponent={() => GroupClassDetailScreen} />
          <Stack.Screen name="CreateGroupClass" getComponent={() => CreateGroupClassScreen} />
          <Stack.Screen name="EditGroupClass" getComponent={() => EditGroupClassScreen} />

          <Stack.Screen name="CombinedSchedule" getComponent={() => CombinedScheduleScreen} />
          {/* A swipe changes their day, so iOS goes back only from the edge. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen name="Board" getComponent={() => BoardScreen} />
            <Stack.Screen name="VenueBoard" getComponent={() => VenueBoardScreen} />
          </Stack.Group>

          <Stack.Screen name="Horses" getComponent={() => HorsesScreen} />
          <Stack.Screen name="HorseDetail" getComponent={() => HorseDetailScreen} />
          <Stack.Screen name="EditHorse" getComponent={() => EditHorseScreen} />
          <Stack.Screen name="EditRestPeriod" getComponent={() => EditRestPeriodScreen} />
          <Stack.Screen name="ScheduleProblems" getComponent={() => ScheduleProblemsScreen} />
          <Stack.Screen name="RidersWithoutHorse" getComponent={() => RidersWithoutHorseScreen} />
          <Stack.Screen name="SuggestHorses" getComponent={() => SuggestHorsesScreen} />

          <Stack.Screen name="Packages" getComponent={() => PackagesScreen} />
          <Stack.Screen name="EditPackage" getComponent={() => EditPackageScreen} />
          <Stack.Screen name="Statement" getComponent={() => StatementScreen} />
          <Stack.Screen name="BookMakeUp" getComponent={() => BookMakeUpScreen} />

          <Stack.Screen name="MemberDetail" getComponent={() => MemberDetailScreen} />
          <Stack.Screen name="MemberSchedule" getComponent={() => MemberScheduleScreen} />
          <Stack.Screen name="TrainerClients" getComponent={() => TrainerClientsScreen} />
          <Stack.Screen name="LinkMember" getComponent={() => LinkMemberScreen} />
          <Stack.Screen name="RemoveMember" getComponent={() => RemoveMemberScreen} />
          <Stack.Screen name="AddRider" getComponent={() => AddRiderScreen} />
          <Stack.Screen name="ImportRiders" getComponent={() => ImportRidersScreen} />
          <Stack.Screen name="AddOwnerTrainer" getComponent={() => AddOwnerTrainerScreen} />

          <Stack.Screen name="ProfileSwitcher" getComponent={() => ProfileSwitcherScreen} />
          <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
          <Stack.Screen name="EditContactDetails" getComponent={() => EditContactDetailsScreen} />
          <Stack.Screen name="EditListing" getComponent={() => EditListingScreen} />
          <Stack.Screen name="Sharing" getComponent={() => SharingScreen} />

          <Stack.Screen name="Menu" getComponent={() => MenuScreen} />
          <Stack.Screen name="Tools" getComponent={() => ToolsScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Subscription" getComponent={() => SubscriptionScreen} />
          <Stack.Screen name="Help" getComponent={() => HelpScreen} />
          <Stack.Screen name="HelpTopic" getComponent={() => HelpTopicScreen} />
          <Stack.Screen name="Inbox" getComponent={() => InboxScreen} />
        </>
      )}
      <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Stack.Screen name="Email" getComponent={() => EmailScreen} />
      <Stack.Screen name="Code" getComponent={() => CodeScreen} />
      <Stack.Screen name="EmailAdded" getComponent={() => EmailAddedScreen} />
      <Stack.Screen name="CreateBarn" getComponent={() => CreateBarnScreen} />
      <Stack.Screen name="AcceptInvitation" getComponent={() => AcceptInvitationScreen} />
      <Stack.Screen name="JoinBarn" getComponent={() => JoinBarnScreen} />
      <Stack.Screen name="FindBarn" getComponent={() => FindBarnScreen} />
      <Stack.Screen name="RequestMembership" getComponent={() => RequestMembershipScreen} />
    </Stack.Navigator>
  );
}

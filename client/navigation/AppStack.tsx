import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, use } from "react";

import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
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

/** Starts at the tabs, or at the welcome screen while the phone has no profile. */
export function AppStack(): ReactNode {
  const hasProfile = use(ProfileSessionContext) !== null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasProfile && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />

          <Stack.Screen name="LessonHours" component={LessonHoursScreen} />
          <Stack.Screen name="HorseLimits" component={HorseLimitsScreen} />
          <Stack.Screen name="Venues" component={VenuesScreen} />
          <Stack.Screen name="EditVenue" component={EditVenueScreen} />
          <Stack.Screen name="BarnHours" component={BarnHoursScreen} />
          <Stack.Screen name="BookingRules" component={BookingRulesScreen} />
          <Stack.Screen name="Levels" component={LevelsScreen} />
          <Stack.Screen name="TrainerDefaults" component={TrainerDefaultsScreen} />
          <Stack.Screen name="ChangeDay" component={ChangeDayScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="EditEvent" component={EditEventScreen} />

          <Stack.Screen name="BookingConfirmation" component={BookingConfirmationScreen} />
          <Stack.Screen name="MoveBooking" component={MoveBookingScreen} />
          <Stack.Screen name="ExtendSeries" component={ExtendSeriesScreen} />

          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen name="UnsavedChanges" component={UnsavedChangesScreen} />

          <Stack.Screen name="GroupClassDetail" component={GroupClassDetailScreen} />
          <Stack.Screen name="CreateGroupClass" component={CreateGroupClassScreen} />
          <Stack.Screen name="EditGroupClass" component={EditGroupClassScreen} />

          <Stack.Screen name="CombinedSchedule" component={CombinedScheduleScreen} />
          {/* A swipe changes their day, so iOS goes back only from the edge. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen name="Board" component={BoardScreen} />
            <Stack.Screen name="VenueBoard" component={VenueBoardScreen} />
          </Stack.Group>

          <Stack.Screen name="Horses" component={HorsesScreen} />
          <Stack.Screen name="HorseDetail" component={HorseDetailScreen} />
          <Stack.Screen name="EditHorse" component={EditHorseScreen} />
          <Stack.Screen name="EditRestPeriod" component={EditRestPeriodScreen} />
          <Stack.Screen name="ScheduleProblems" component={ScheduleProblemsScreen} />
          <Stack.Screen name="RidersWithoutHorse" component={RidersWithoutHorseScreen} />
          <Stack.Screen name="SuggestHorses" component={SuggestHorsesScreen} />

          <Stack.Screen name="Packages" component={PackagesScreen} />
          <Stack.Screen name="EditPackage" component={EditPackageScreen} />
          <Stack.Screen name="Statement" component={StatementScreen} />
          <Stack.Screen name="BookMakeUp" component={BookMakeUpScreen} />

          <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          <Stack.Screen name="MemberSchedule" component={MemberScheduleScreen} />
          <Stack.Screen name="TrainerClients" component={TrainerClientsScreen} />
          <Stack.Screen name="LinkMember" component={LinkMemberScreen} />
          <Stack.Screen name="RemoveMember" component={RemoveMemberScreen} />
          <Stack.Screen name="AddRider" component={AddRiderScreen} />
          <Stack.Screen name="ImportRiders" component={ImportRidersScreen} />
          <Stack.Screen name="AddOwnerTrainer" component={AddOwnerTrainerScreen} />

          <Stack.Screen name="ProfileSwitcher" component={ProfileSwitcherScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="EditContactDetails" component={EditContactDetailsScreen} />
          <Stack.Screen name="EditListing" component={EditListingScreen} />
          <Stack.Screen name="Sharing" component={SharingScreen} />

          <Stack.Screen name="Menu" component={MenuScreen} />
          <Stack.Screen name="Tools" component={ToolsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
        </>
      )}
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="EmailAdded" component={EmailAddedScreen} />
      <Stack.Screen name="CreateBarn" component={CreateBarnScreen} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
      <Stack.Screen name="JoinBarn" component={JoinBarnScreen} />
      <Stack.Screen name="FindBarn" component={FindBarnScreen} />
      <Stack.Screen name="RequestMembership" component={RequestMembershipScreen} />
    </Stack.Navigator>
  );
}

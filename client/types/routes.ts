import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { BarnCard, JoinRequest, NewBooking, TimeRange } from "@/types/api.generated";
import type { GroupClassDetails } from "@/types/mutations";

export type ClassPrefill = Partial<
  Pick<GroupClassDetails, "date" | "start" | "trainerProfileId" | "venueId">
>;

/** What a booking form starts with, for "Book again" and for a tap on free time. */
export type BookingPrefill = Partial<
  Pick<
    NewBooking,
    | "clientProfileId"
    | "trainerProfileId"
    | "categoryId"
    | "venueId"
    | "offSiteText"
    | "horseId"
    | "date"
    | "start"
    | "note"
    | "replacesBookingId"
  > & { slotMinutes: number }
>;

export type DayAction = "move" | "substitute" | "cancel";

/** The times apply to each date. A null id matches every trainer or venue. */
export interface DayFilter extends TimeRange {
  startDate: string;
  endDate: string;
  trainerProfileId: string | null;
  venueId: string | null;
}

export interface DayChangeParams extends Partial<
  Pick<DayFilter, "endDate" | "trainerProfileId" | "venueId">
> {
  date: string;
  action?: DayAction;
  /** The bookings and classes that start ticked; all if omitted. */
  itemIds?: string[];
}

export type EmailPurpose = "signIn" | "createBarn" | "acceptInvitation" | "addEmail";

interface VerifiedAccount {
  accountId: string;
  email: string;
}

export interface SignUpParams {
  role: JoinRequest["role"];
  /** An account that has just signed in and has no profile; the new profile joins it. */
  accountId?: string;
}

interface EmailParams {
  purpose: EmailPurpose;
  /** The account that gets the email. Without it, the code signs in to the email's own account. */
  anonymousAccountId?: string;
}

export interface SuggestionPeriod {
  date: string;
  period: "day" | "week";
}

export type HelpTopicId =
  "riders" | "trainers" | "barnOwners" | "tools" | "offline" | "subscriptions" | "privacy";

export type TabRoutes = {
  Home: undefined;
  Lesson: BookingPrefill | undefined;
  Training: BookingPrefill | undefined;
  History: undefined;
  Network: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  LessonHours: { trainerProfileId: string } | undefined;
  HorseLimits: { trainerProfileId: string } | undefined;
  Venues: undefined;
  EditVenue: { venueId: string } | undefined;
  BarnHours: undefined;
  BookingRules: undefined;
  Levels: undefined;
  TrainerDefaults: undefined;
  ChangeDay: DayChangeParams | undefined;

  EventDetail: { barnEventId: string };
  EditEvent: { barnEventId?: string; date?: string } | undefined;

  BookingConfirmation: { bookingIds: string[] };
  MoveBooking: { bookingId: string };
  ExtendSeries: { seriesId: string };

  BookingDetail: { bookingId: string };
  UnsavedChanges: undefined;

  GroupClassDetail: { groupClassId: string };
  /** `templateClassId` names a cancelled class whose details the form starts with. */
  CreateGroupClass: ClassPrefill & { templateClassId?: string };
  EditGroupClass: { groupClassId: string };

  CombinedSchedule: undefined;
  Board: undefined;
  VenueBoard: { date?: string };

  Horses: undefined;
  HorseDetail: { horseId: string };
  EditHorse: { horseId?: string; ownerProfileId?: string };
  EditRestPeriod: { horseId: string; restPeriodId?: string };
  RidersWithoutHorse: undefined;
  /** With `horseId`, covers the rides that this horse can no longer take. */
  SuggestHorses: SuggestionPeriod | { horseId: string };
  ScheduleProblems: undefined;

  Packages: undefined;
  /** `prepaymentId` names a package or a tuition. */
  EditPackage: { clientProfileId: string; prepaymentId?: string };
  Statement: { clientProfileId: string; monthStart?: string };
  BookMakeUp: undefined;

  MemberDetail: { profileId: string };
  MemberSchedule: { profileId: string };
  TrainerClients: { profileId: string };
  LinkMember: { profileId: string; counterpartId?: string };
  RemoveMember: { profileId: string };
  AddRider: { displayName: string } | undefined;
  ImportRiders: undefined;
  AddOwnerTrainer: undefined;

  Welcome: VerifiedAccount | undefined;
  Email: EmailParams;
  Code: EmailParams & { email: string };
  EmailAdded: { email: string; isEarlierAttempt: boolean };
  CreateBarn: VerifiedAccount;
  AcceptInvitation: VerifiedAccount;
  JoinBarn: SignUpParams;
  FindBarn: SignUpParams;
  RequestMembership: SignUpParams & { barn: BarnCard };

  ProfileSwitcher: undefined;
  EditProfile: { profileId: string };
  /** Defaults to the active profile. */
  EditContactDetails: { profileId: string } | undefined;
  EditListing: undefined;
  Sharing: undefined;

  Menu: undefined;
  Tools: undefined;
  Settings: undefined;
  Subscription: undefined;
  Help: undefined;
  HelpTopic: { topicId: HelpTopicId };
  Inbox: undefined;
};

/** The name of a stack screen with its parameters. */
export type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // Types `useNavigation` throughout the app.
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

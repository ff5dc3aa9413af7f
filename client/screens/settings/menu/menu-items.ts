import type { IconName } from "@/components/base/Icon";
import type { Tone } from "@/constants/theme";
import type { Profile, Role } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";

interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  routeName:
    | "LessonHours"
    | "HorseLimits"
    | "Venues"
    | "BarnHours"
    | "BookingRules"
    | "Levels"
    | "TrainerDefaults"
    | "EditListing"
    | "Packages"
    | "EditContactDetails"
    | "Horses"
    | "ChangeDay"
    | "EditEvent"
    | "Welcome"
    | "ProfileSwitcher"
    | "Settings"
    | "Help";
}

const TRAINER_PANELS: MenuItem[] = [
  { title: "Lesson hours", icon: "time-outline", tone: "primary", routeName: "LessonHours" },
  { title: "Horse limits", icon: "ribbon-outline", tone: "primary", routeName: "HorseLimits" },
];

const BARN_PANELS: MenuItem[] = [
  { title: "Venues", icon: "location-outline", tone: "class", routeName: "Venues" },
  { title: "Barn hours", icon: "sunny-outline", tone: "class", routeName: "BarnHours" },
  { title: "Booking rules", icon: "options-outline", tone: "class", routeName: "BookingRules" },
  { title: "Levels", icon: "podium-outline", tone: "class", routeName: "Levels" },
  { title: "Trainer defaults", icon: "copy-outline", tone: "class", routeName: "TrainerDefaults" },
  { title: "Listing", icon: "storefront-outline", tone: "class", routeName: "EditListing" },
  { title: "Packages", icon: "ticket-outline", tone: "class", routeName: "Packages" },
];

const HORSES_ITEM: MenuItem = {
  title: "Horses",
  icon: "heart-outline",
  tone: "training",
  routeName: "Horses",
};

const CONTACT_ITEM: MenuItem = {
  title: "Contact details",
  icon: "call-outline",
  tone: "primary",
  routeName: "EditContactDetails",
};

const STAFF_ITEMS: MenuItem[] = [
  HORSES_ITEM,
  CONTACT_ITEM,
  {
    title: "Add an event",
    subtitle: "The farrier, the vet or a show",
    icon: "pin-outline",
    tone: "offSite",
    routeName: "EditEvent",
  },
  {
    title: "Change the day",
    subtitle: "Move, find a substitute or cancel",
    icon: "rainy-outline",
    tone: "warning",
    routeName: "ChangeDay",
  },
];

const GROUPS_BY_ROLE: Record<Role, MenuItem[][]> = {
  barn: [[...TRAINER_PANELS, ...BARN_PANELS], STAFF_ITEMS],
  trainer: [TRAINER_PANELS, STAFF_ITEMS],
  client: [[HORSES_ITEM, CONTACT_ITEM]],
};

const GENERAL_ITEMS: MenuItem[] = [
  {
    title: "Sign up",
    subtitle: "Join or create a barn",
    icon: "person-add-outline",
    tone: "neutral",
    routeName: "Welcome",
  },
  {
    title: "Sign in",
    subtitle: "Use another profile",
    icon: "swap-horizontal-outline",
    tone: "neutral",
    routeName: "ProfileSwitcher",
  },
  { title: "Settings", icon: "settings-outline", tone: "neutral", routeName: "Settings" },
  { title: "Help", icon: "help-circle-outline", tone: "neutral", routeName: "Help" },
];

export function listMenuGroups(profile: Profile): MenuItem[][] {
  return isMember(profile) ? [...GROUPS_BY_ROLE[profile.role], GENERAL_ITEMS] : [GENERAL_ITEMS];
}

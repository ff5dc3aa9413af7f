import type { IconName } from "@/components/base/Icon";
import { STORE_URL } from "@/constants/configuration";
import type { Tone } from "@/constants/theme";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { isBarnProfile, isStaff } from "@/lib/permissions";
import { BARN_TOOLS, type Tool } from "@/screens/settings/tools/barn-tools";

type MenuRouteName =
  | Tool["routeName"]
  | "ChangeDay"
  | "EditEvent"
  | "Horses"
  | "LessonHours"
  | "HorseLimits"
  | "TrainerDefaults"
  | "BarnHours"
  | "Venues"
  | "EditListing"
  | "EditContactDetails"
  | "Welcome"
  | "ProfileSwitcher"
  | "Settings"
  | "Help"
  | "Tools";

export type MenuItem = { title: string; subtitle?: string; icon: IconName; tone: Tone } & (
  { routeName: MenuRouteName } | { url: string }
);

export interface MenuGroup {
  title: string;
  items: MenuItem[];
}

const HORSES_ITEM: MenuItem = {
  title: "Horses",
  icon: "heart-outline",
  tone: "training",
  routeName: "Horses",
};

const CONTACT_ITEM: MenuItem = {
  title: "Contact details",
  icon: "call-outline",
  tone: "neutral",
  routeName: "EditContactDetails",
};

const DAILY_GROUP: MenuGroup = {
  title: "Day to day",
  items: [
    { title: "Add an event", icon: "pin-outline", tone: "offSite", routeName: "EditEvent" },
    { title: "Change the day", icon: "rainy-outline", tone: "warning", routeName: "ChangeDay" },
    HORSES_ITEM,
  ],
};

const TRAINER_PANELS: MenuItem[] = [
  { title: "Lesson hours", icon: "time-outline", tone: "primary", routeName: "LessonHours" },
  { title: "Horse limits", icon: "ribbon-outline", tone: "primary", routeName: "HorseLimits" },
];

const BARN_PANELS: MenuItem[] = [
  { title: "Venues", icon: "location-outline", tone: "primary", routeName: "Venues" },
  { title: "Barn hours", icon: "sunny-outline", tone: "class", routeName: "BarnHours" },
  { title: "Trainer defaults", icon: "copy-outline", tone: "class", routeName: "TrainerDefaults" },
  { title: "Listing", icon: "storefront-outline", tone: "class", routeName: "EditListing" },
];

const STORE_ITEMS: MenuItem[] = STORE_URL
  ? [{ title: "Store page", icon: "star-outline", tone: "neutral", url: STORE_URL }]
  : [];

const GENERAL_ITEMS: MenuItem[] = [
  {
    title: "Sign up",
    subtitle: "Add a profile",
    icon: "person-add-outline",
    tone: "neutral",
    routeName: "Welcome",
  },
  {
    title: "Sign in",
    subtitle: "Switch profile",
    icon: "swap-horizontal-outline",
    tone: "neutral",
    routeName: "ProfileSwitcher",
  },
  { title: "Settings", icon: "settings-outline", tone: "neutral", routeName: "Settings" },
  { title: "Help", icon: "help-circle-outline", tone: "neutral", routeName: "Help" },
];

function buildGeneralGroup(...roleItems: MenuItem[]): MenuGroup {
  return { title: "You and the app", items: [...GENERAL_ITEMS, ...roleItems, ...STORE_ITEMS] };
}

export function listMenuGroups(profile: Profile, records: BarnRecords): MenuGroup[] {
  if (!isMember(profile)) return [buildGeneralGroup()];
  if (!isStaff(profile)) {
    return [{ title: "At the barn", items: [HORSES_ITEM, CONTACT_ITEM] }, buildGeneralGroup()];
  }
  const usedTools = BARN_TOOLS.filter(({ isInUse }) => isInUse(records));
  const panelGroup = isBarnProfile(profile)
    ? { title: "Your barn", items: [...TRAINER_PANELS, ...BARN_PANELS, ...usedTools] }
    : { title: "Your availability", items: TRAINER_PANELS };
  return [DAILY_GROUP, panelGroup, buildGeneralGroup(CONTACT_ITEM)];
}

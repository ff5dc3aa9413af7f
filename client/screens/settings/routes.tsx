import { Stack } from "@/navigation/stack";
import { SettingsScreen } from "@/screens/settings/account/SettingsScreen";
import type { HelpTopicId } from "@/screens/settings/help/help-topics";
import { HelpScreen } from "@/screens/settings/help/HelpScreen";
import { HelpTopicScreen } from "@/screens/settings/help/HelpTopicScreen";
import { InboxScreen } from "@/screens/settings/inbox/InboxScreen";
import { MenuScreen } from "@/screens/settings/menu/MenuScreen";
import { SubscriptionScreen } from "@/screens/settings/subscription/SubscriptionScreen";

export type SettingsRoutes = {
  Menu: undefined;
  Settings: undefined;
  Subscription: undefined;
  Help: undefined;
  HelpTopic: { topicId: HelpTopicId };
  Inbox: undefined;
};

export const SETTINGS_SCREENS = (
  <>
    <Stack.Screen name="Menu" component={MenuScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </>
);

import { Stack } from "@/navigation/stack";
import { MenuScreen } from "@/screens/settings/menu/MenuScreen";

export type SettingsRoutes = {
  Menu: undefined;
  Settings: undefined;
  Subscription: undefined;
  Help: undefined;
  Inbox: undefined;
};

export const SETTINGS_SCREENS = (
  <>
    <Stack.Screen name="Menu" component={MenuScreen} />
  </>
);

export type SettingsRoutes = {
  Menu: undefined;
  Settings: undefined;
  Subscription: undefined;
  Help: undefined;
  Inbox: undefined;
};

export const SETTINGS_SCREENS = <></>;

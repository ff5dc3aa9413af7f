import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";

import type { TabRoutes } from "@/navigation/stack";

/** Returns a function that closes any screens above the tabs and shows the given tab. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabRoutes>) => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate("Tabs", tab, { pop: true });
}

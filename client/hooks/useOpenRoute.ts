import { CommonActions, type NavigatorScreenParams, useNavigation } from "@react-navigation/native";

import type { StackRoute, TabRoutes } from "@/types/routes";

/** Returns a function that opens a route whose name is known only at run time. */
export function useOpenRoute(): (route: StackRoute) => void {
  const navigation = useNavigation();
  // Without `pop`, a second set of tabs would open above the current screen.
  return ({ name, params }) =>
    navigation.dispatch(CommonActions.navigate(name, params, { pop: name === "Tabs" }));
}

/** Returns a function that closes any screens above the tabs and shows the given tab. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabRoutes>) => void {
  const openRoute = useOpenRoute();
  return (tab) => openRoute({ name: "Tabs", params: tab });
}

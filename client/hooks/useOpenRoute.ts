import { CommonActions, useNavigation } from "@react-navigation/native";

import type { StackRoute } from "@/navigation/stack";

/** Returns a function that opens a route whose name is known only at run time. */
export function useOpenRoute(): (route: StackRoute) => void {
  const navigation = useNavigation();
  return ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params));
}

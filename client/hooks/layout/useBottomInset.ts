import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LIGHT_THEME, SIZES } from "@/constants/theme";
import { HasFooterContext } from "@/contexts/HasFooterContext";

/** Returns the distance between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, LIGHT_THEME.spacing.l);
}

/** Returns the height at the bottom of the content that the tab bar or the home bar covers. */
export function useBottomInset(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const insets = useSafeAreaInsets();
  if (use(HasFooterContext)) return 0;
  return isInsideTab ? tabBarOffset + SIZES.tabBar : insets.bottom;
}

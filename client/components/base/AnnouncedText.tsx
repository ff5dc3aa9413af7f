import { type ComponentProps, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { Text } from "@/components/base/Text";

interface AnnouncedTextProps extends ComponentProps<typeof Text> {
  children: string;
}

/** Text that a screen reader speaks when it appears or changes. */
export function AnnouncedText({ children, ...props }: AnnouncedTextProps): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
    }
  }, [children]);
  // React Native maps `aria-live` only on a `View`.
  return (
    <Text accessibilityLiveRegion="polite" {...props}>
      {children}
    </Text>
  );
}

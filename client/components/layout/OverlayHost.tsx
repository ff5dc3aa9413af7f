import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, type View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { createStore, useStore } from "zustand";

import {
  type OverlayEntry,
  type OverlayStore,
  OverlayStoreContext,
} from "@/contexts/OverlayStoreContext";

const FADE_DURATION_MS = 300;
const FADE_IN = FadeIn.duration(FADE_DURATION_MS);

/** On iOS, draws each `Overlay` among `children` on top of them. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState<OverlayStore>(() => createStore(() => ({})));
  const entries = Object.entries(useStore(store));
  const [topId] = entries.findLast(([, { isVisible }]) => isVisible) ?? [];
  return (
    <OverlayStoreContext value={store}>
      {children}
      {entries.map(([id, entry]) => (
        <OverlayLayer key={id} {...entry} isTop={id === topId} />
      ))}
    </OverlayStoreContext>
  );
}

interface OverlayLayerProps extends OverlayEntry {
  isTop: boolean;
}

function OverlayLayer({ content, isVisible, isTop, onClose }: OverlayLayerProps): ReactNode {
  const viewRef = useRef<View>(null);

  // A covered or hidden field would keep the keyboard, and receive what is typed.
  useLayoutEffect(() => Keyboard.dismiss(), [isVisible]);

  // VoiceOver does not move to a plain view by itself, and skips one that is still transparent.
  useEffect(() => {
    if (!isTop) return;
    const timeoutId = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
    }, FADE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isTop]);

  return (
    <Animated.View
      ref={viewRef}
      entering={FADE_IN}
      accessibilityViewIsModal={isTop}
      onAccessibilityEscape={() => onClose()}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {content}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });

// iOS presents a `Modal` as a view controller. Dismissing one that presents another (a nested sheet,
// the share sheet, the photo picker) closes only the upper one, and the lower one stays, empty, and
// blocks every touch. So on iOS an overlay is a plain view, which `OverlayHost` draws over the screens.
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { omit } from "es-toolkit/object/omit";
import { type ReactNode, use, useId, useLayoutEffect } from "react";
import { Keyboard, Modal, Platform, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { createStore, useStore } from "zustand";

import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The mounted overlays by id, from bottom to top. */
const overlayStore = createStore<Record<string, OverlayProps>>(() => ({}));

/**
 * Covers the window for as long as it is mounted. Of the contexts that a screen provides, `children`
 * get the navigation, the route and the profile session. Keep a text input's state inside `children`:
 * on iOS, props arrive one commit later, which moves the cursor.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  if (Platform.OS === "ios") return <OverlayPortal onClose={onClose}>{children}</OverlayPortal>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function OverlayPortal({ onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const session = use(ProfileSessionContext);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ProfileSessionContext value={session}>{children}</ProfileSessionContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
    overlayStore.setState({ [id]: { onClose, children: content } });
  }, [id, navigation, route, session, onClose, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => overlayStore.setState((overlays) => omit(overlays, [id]), true);
  }, [id]);

  return null;
}

/** Draws the overlays on iOS. Mount it once, after the screens. */
export function OverlayHost(): ReactNode {
  const overlays = Object.entries(useStore(overlayStore));
  return overlays.map(([id, { onClose, children }], index) => (
    <Animated.View
      key={id}
      entering={FadeIn}
      accessibilityViewIsModal={index === overlays.length - 1}
      onAccessibilityEscape={() => onClose()}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Animated.View>
  ));
}

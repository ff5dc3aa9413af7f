// iOS presents a `Modal` as a view controller. Dismissing one that presents another (a nested sheet,
// the share sheet, the photo picker) closes only the upper one, and the lower one stays, empty, and
// blocks every touch. So on iOS an overlay is a plain view, which `OverlayHost` draws over the screens.
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { omit } from "es-toolkit/object/omit";
import { type ReactNode, use, useId, useLayoutEffect, useSyncExternalStore } from "react";
import { Modal, Platform } from "react-native";

import { OverlayStoreContext } from "@/contexts/OverlayStoreContext";
import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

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
  const store = use(OverlayStoreContext);
  if (!store) throw new Error("Overlay must be rendered below an OverlayHost");
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const session = use(ProfileSessionContext);
  const isVisible = useIsScreenFocused();

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ProfileSessionContext value={session}>{children}</ProfileSessionContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
    store.setState({ [id]: { content, isVisible, onClose } });
  }, [store, id, navigation, route, session, isVisible, onClose, children]);

  useLayoutEffect(() => () => store.setState((entries) => omit(entries, [id]), true), [store, id]);

  return null;
}

/** Unlike `useIsFocused`, this works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);

  function subscribeToFocus(onChange: () => void): () => void {
    const unsubscribeFromFocus = navigation?.addListener("focus", onChange);
    const unsubscribeFromBlur = navigation?.addListener("blur", onChange);
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromBlur?.();
    };
  }

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

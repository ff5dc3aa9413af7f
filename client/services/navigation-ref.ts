import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigating from outside the screens. */
export const navigationRef = createNavigationContainerRef();

import { type ReactNode, use } from "react";

import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { Stack } from "@/navigation/stack";
import { Tabs } from "@/navigation/Tabs";
import { AVAILABILITY_SCREENS } from "@/screens/availability/routes";
import { BOOKING_SCREENS } from "@/screens/booking/routes";
import { BOOKING_DETAIL_SCREENS } from "@/screens/booking-detail/routes";
import { CLASS_SCREENS } from "@/screens/classes/routes";
import { HOME_SCREENS } from "@/screens/home/routes";
import { HORSE_SCREENS } from "@/screens/horses/routes";
import { NETWORK_SCREENS } from "@/screens/network/routes";
import { ONBOARDING_SCREENS } from "@/screens/onboarding/routes";
import { PROFILE_SCREENS } from "@/screens/profiles/routes";
import { SETTINGS_SCREENS } from "@/screens/settings/routes";

/** Starts at the tabs, or at the welcome screen while the phone has no profile. */
export function AppStack(): ReactNode {
  const hasProfile = use(ProfileSessionContext) !== null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasProfile && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {AVAILABILITY_SCREENS}
          {BOOKING_SCREENS}
          {BOOKING_DETAIL_SCREENS}
          {CLASS_SCREENS}
          {HOME_SCREENS}
          {HORSE_SCREENS}
          {NETWORK_SCREENS}
          {PROFILE_SCREENS}
          {SETTINGS_SCREENS}
        </>
      )}
      {ONBOARDING_SCREENS}
    </Stack.Navigator>
  );
}

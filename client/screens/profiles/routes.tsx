import { Stack } from "@/navigation/stack";
import { EditListingScreen } from "@/screens/profiles/EditListingScreen";
import { EditProfileScreen } from "@/screens/profiles/EditProfileScreen";
import { ProfileSwitcherScreen } from "@/screens/profiles/ProfileSwitcherScreen";

export type ProfileRoutes = {
  ProfileSwitcher: undefined;
  EditProfile: { profileId: string };
  EditListing: undefined;
};

export const PROFILE_SCREENS = (
  <>
    <Stack.Screen name="ProfileSwitcher" component={ProfileSwitcherScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="EditListing" component={EditListingScreen} />
  </>
);

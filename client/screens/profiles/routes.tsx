export type ProfileRoutes = {
  ProfileSwitcher: undefined;
  EditProfile: { profileId: string };
  EditListing: undefined;
};

export const PROFILE_SCREENS = <></>;

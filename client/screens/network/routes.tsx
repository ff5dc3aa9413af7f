export type NetworkRoutes = {
  MemberDetail: { profileId: string };
  AddRider: undefined;
  AddOwnerTrainer: undefined;
};

export const NETWORK_SCREENS = <></>;

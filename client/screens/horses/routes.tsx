export type HorseRoutes = {
  Horses: undefined;
  HorseDetail: { horseId: string };
  EditHorse: { horseId?: string; ownerProfileId?: string };
  RidersWithoutHorse: undefined;
};

export const HORSE_SCREENS = <></>;

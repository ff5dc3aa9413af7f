export type HomeRoutes = {
  CombinedSchedule: undefined;
  VenueBoard: undefined;
};

export const HOME_SCREENS = <></>;

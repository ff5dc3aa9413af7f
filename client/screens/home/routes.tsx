export type HomeRoutes = {
  CombinedSchedule: undefined;
};

export const HOME_SCREENS = <></>;

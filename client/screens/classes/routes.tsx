export type ClassRoutes = {
  GroupClassDetail: { groupClassId: string };
  CreateGroupClass: { date?: string; start?: string; trainerProfileId?: string; venueId?: string };
};

export const CLASS_SCREENS = <></>;

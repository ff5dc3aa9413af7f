export type AvailabilityRoutes = {
  LessonHours: { trainerProfileId: string } | undefined;
  HorseLimits: { trainerProfileId: string } | undefined;
  Venues: undefined;
  BarnHours: undefined;
  TrainerDefaults: undefined;
  BulkCancellation: { date: string } | undefined;
};

export const AVAILABILITY_SCREENS = <></>;

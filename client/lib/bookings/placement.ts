// The fields that say when, where and with whom a booking or class takes place.
export const TIME_FIELDS = ["date", "start", "end"] as const;
export const PLACEMENT_FIELDS = [
  ...TIME_FIELDS,
  "trainerProfileId",
  "venueId",
  "offSiteText",
] as const;

import type { BookingRecord } from "@/services/api/types.generated";

/** A venue, or free text for a place off-site. A form holds "" until that text is typed. */
export type BookingLocation = Pick<BookingRecord, "venueId" | "offSiteText">;

/** Returns only the location fields, as the API takes them. */
export function normalizeLocation({ venueId, offSiteText }: BookingLocation): BookingLocation {
  return { venueId, offSiteText: offSiteText?.trim() || null };
}

/** Returns the user's text for what `location` lacks, or undefined if it is complete. */
export function findLocationStep(location: BookingLocation): string | undefined {
  return location.offSiteText?.trim() === "" ? "Say where off-site" : undefined;
}

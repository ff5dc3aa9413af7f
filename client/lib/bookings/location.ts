import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { listVenues } from "@/lib/core/selectors";
import type { BookingRecord } from "@/types/api.generated";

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

export function isOffSite(
  records: BarnRecords,
  { venueId, offSiteText }: BookingLocation,
): boolean {
  return Boolean(offSiteText) || findById(records.venues, venueId)?.offSite === true;
}

export function findLocationName(
  records: BarnRecords,
  { venueId, offSiteText }: BookingLocation,
): string | undefined {
  return offSiteText || findById(records.venues, venueId)?.name;
}

/** Takes the first of `candidates` that is off-site text or an existing venue, else a venue on site. */
export function resolveLocation(
  records: BarnRecords,
  ...candidates: (Partial<BookingLocation> | undefined)[]
): BookingLocation {
  const venues = listVenues(records);
  for (const candidate of candidates) {
    const { venueId = null, offSiteText = null } = candidate ?? {};
    if (offSiteText !== null) return { venueId: null, offSiteText };
    if (findById(venues, venueId)) return { venueId, offSiteText };
  }
  return { venueId: venues.find(({ offSite }) => !offSite)?.id ?? null, offSiteText: null };
}

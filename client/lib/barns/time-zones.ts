import { sortByName } from "@/lib/core/collections";

// Hermes has no `Intl.supportedValuesOf`.
const CITIES_BY_AREA = {
  Africa: ["Cairo", "Casablanca", "Johannesburg", "Lagos", "Nairobi"],
  America: [
    "Anchorage",
    "Argentina/Buenos_Aires",
    "Bogota",
    "Chicago",
    "Costa_Rica",
    "Denver",
    "Edmonton",
    "Halifax",
    "Lima",
    "Los_Angeles",
    "Mexico_City",
    "Montevideo",
    "New_York",
    "Phoenix",
    "Puerto_Rico",
    "Regina",
    "Santiago",
    "Sao_Paulo",
    "St_Johns",
    "Toronto",
    "Vancouver",
    "Winnipeg",
  ],
  Asia: [
    "Bangkok",
    "Dhaka",
    "Dubai",
    "Hong_Kong",
    "Jerusalem",
    "Karachi",
    "Kolkata",
    "Riyadh",
    "Seoul",
    "Shanghai",
    "Singapore",
    "Tokyo",
  ],
  Atlantic: ["Azores", "Reykjavik"],
  Australia: ["Adelaide", "Brisbane", "Darwin", "Melbourne", "Perth", "Sydney"],
  Europe: [
    "Amsterdam",
    "Athens",
    "Berlin",
    "Brussels",
    "Copenhagen",
    "Dublin",
    "Helsinki",
    "Istanbul",
    "Lisbon",
    "London",
    "Madrid",
    "Moscow",
    "Oslo",
    "Paris",
    "Prague",
    "Rome",
    "Stockholm",
    "Vienna",
    "Warsaw",
    "Zurich",
  ],
  Pacific: ["Auckland", "Fiji", "Honolulu"],
};

const COMMON_TIME_ZONES = Object.entries(CITIES_BY_AREA).flatMap(([area, cities]) =>
  cities.map((city) => `${area}/${city}`),
);

const TIME_ZONE_LABELS: Record<string, string> = {
  "America/New_York": "New York (Eastern)",
  "America/Chicago": "Chicago (Central)",
  "America/Denver": "Denver (Mountain)",
  "America/Phoenix": "Phoenix (Arizona)",
  "America/Los_Angeles": "Los Angeles (Pacific)",
  "America/Anchorage": "Anchorage (Alaska)",
  "Pacific/Honolulu": "Honolulu (Hawaii)",
};

export function formatTimeZone(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? timeZone.replace(/.*\//, "").replaceAll("_", " ");
}

/** Lists `preferredTimeZones`, then the other common IANA time zones by city. */
export function listTimeZoneOptions(
  preferredTimeZones: string[],
): { value: string; label: string }[] {
  const timeZones = new Set([
    ...preferredTimeZones,
    ...sortByName(COMMON_TIME_ZONES, formatTimeZone),
  ]);
  return [...timeZones].map((value) => ({ value, label: formatTimeZone(value) }));
}

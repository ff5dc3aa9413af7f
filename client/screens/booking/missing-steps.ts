import { type BookingLocation, isLocationComplete } from "@/lib/location";

export function findLocationStep(location: BookingLocation): string | undefined {
  return isLocationComplete(location) ? undefined : "Say where off-site";
}

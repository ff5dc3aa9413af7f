import type { IconName } from "@/components/base/Icon";
import type { Tone } from "@/constants/theme";
import { getBookingPolicy } from "@/lib/booking-rules/client-limits";
import { isUsingLevels } from "@/lib/booking-rules/levels";
import type { BarnRecords } from "@/lib/core/records";
import { isUsingPackages } from "@/lib/credits/balances";

export interface Tool {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  routeName: "BookingRules" | "Levels" | "Packages" | "Sharing";
}

interface BarnTool extends Tool {
  isInUse: (records: BarnRecords) => boolean;
}

export function isUsingBookingRules(records: BarnRecords): boolean {
  const { canClientsBookLessons, ...limits } = getBookingPolicy(records);
  return (
    !canClientsBookLessons ||
    [...Object.values(limits), records.barnHours?.cancellationNoticeHours].some(Boolean)
  );
}

/** The optional features. Until one is in use, only More tools and its Help page mention it. */
export const BARN_TOOLS: BarnTool[] = [
  {
    title: "Booking rules",
    description: "Notice and limits for clients",
    icon: "options-outline",
    tone: "offSite",
    routeName: "BookingRules",
    isInUse: isUsingBookingRules,
  },
  {
    title: "Levels",
    description: "Match riders to classes and horses",
    icon: "podium-outline",
    tone: "offSite",
    routeName: "Levels",
    isInUse: isUsingLevels,
  },
  {
    title: "Packages",
    description: "Prepaid lessons and monthly tuition",
    icon: "ticket-outline",
    tone: "offSite",
    routeName: "Packages",
    isInUse: isUsingPackages,
  },
];

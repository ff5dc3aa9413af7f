import type { Tone } from "@/constants/theme";
import type { LoadLevel } from "@/lib/horses/workload";

export const LOAD_TONES: Record<LoadLevel, Tone> = {
  idle: "neutral",
  available: "primary",
  full: "warning",
  exceeded: "danger",
  resting: "offSite",
};

// Values that depend on the time. They follow the server's clock and change once a minute.
import { millisecondsInMinute } from "date-fns/constants";

import { useProfile, useProfileState } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { type BarnTime, convertToBarnTime } from "@/lib/core/barn-time";
import type { Access } from "@/lib/core/records";
import { getAccess } from "@/lib/permissions";

export function useNowMs(): number {
  // Whole seconds, so that the jitter of each pull does not re-render every screen.
  const offsetSeconds = useProfileState(({ deviceProfile }) =>
    Math.round(deviceProfile.clockOffsetMs / 1000),
  );
  return useDeviceState(
    ({ clockMs }) =>
      Math.floor((clockMs + offsetSeconds * 1000) / millisecondsInMinute) * millisecondsInMinute,
  );
}

// Every row of a list asks for the same minute, and converting it is slow on Hermes.
let lastConversion: { nowMs: number; timeZone: string; barnTime: BarnTime } | undefined;

function getCachedBarnTime(nowMs: number, timeZone: string): BarnTime {
  if (lastConversion?.nowMs !== nowMs || lastConversion.timeZone !== timeZone) {
    lastConversion = { nowMs, timeZone, barnTime: convertToBarnTime(nowMs, timeZone) };
  }
  return lastConversion.barnTime;
}

export function useBarnTime(): BarnTime {
  const timeZone = useProfileState(({ records }) => records.barn.timeZone);
  const nowMs = useNowMs();
  return getCachedBarnTime(nowMs, timeZone);
}

export function useAccess(): Access {
  const barn = useProfileState(({ records }) => records.barn);
  const profile = useProfile();
  const nowMs = useNowMs();
  return getAccess(barn, profile, nowMs);
}

import { convertToInstantMs } from "@/lib/core/barn-time";

import { BARN_TIME_ZONE, getBarnDate } from "./dates";
import type { Phone } from "./phone";

/** Makes the active profile's screens show `time` on `date`, until a pull corrects the clock. */
export function setBarnClock({ page }: Phone, time: string, date = getBarnDate(0)) {
  const instantMs = convertToInstantMs({ date, time }, BARN_TIME_ZONE);
  return page.evaluate(async (targetMs) => {
    const session = window.tackboard?.runtime.store.getState().activation?.session;
    await session?.requestSync();
    await session?.replica.updateDeviceProfile({ clockOffsetMs: targetMs - Date.now() });
  }, instantMs);
}

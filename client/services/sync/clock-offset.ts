/**
 * Returns the offset nearest to `previousOffsetMs` that `serverTime` allows. The server read its
 * clock between `requestedAtMs` and now, which are hours apart if the app was suspended meanwhile.
 */
export function estimateClockOffset(
  previousOffsetMs: number,
  serverTime: string,
  requestedAtMs: number,
): number {
  const serverTimeMs = Date.parse(serverTime);
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - requestedAtMs;
  return Math.min(Math.max(previousOffsetMs, minOffsetMs), maxOffsetMs);
}

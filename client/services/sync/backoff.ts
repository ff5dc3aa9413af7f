const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** A timer whose delay doubles with each use. Jitter keeps a barn's phones from retrying together. */
export class BackoffTimer {
  private attemptCount = 0;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  scheduleRetry(retry: () => void): void {
    this.cancelRetry();
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** this.attemptCount, MAX_DELAY_MS);
    this.attemptCount += 1;
    this.timeoutId = setTimeout(retry, delayMs * (0.5 + Math.random() / 2));
  }

  cancelRetry(): void {
    clearTimeout(this.timeoutId);
  }

  resetDelay(): void {
    this.attemptCount = 0;
  }
}

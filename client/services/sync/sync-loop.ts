import { Mutex } from "async-mutex";

import { ApiError, hasErrorCode } from "@/lib/core/api-error";
import { listUnsentMutations } from "@/lib/sync/queue";
import type { ApiClient } from "@/services/api/client";
import { fetchChanges, fetchPastBookings } from "@/services/api/sync";
import { BackoffTimer } from "@/services/sync/backoff";
import { pushQueue } from "@/services/sync/push";
import type { Replica } from "@/services/sync/replica";
import type { ProfileState } from "@/stores/profile-store";

/** An upgrade's snapshot waits for the queue, since `storedIds` needs the last pulled revision. */
function getPullRevision({ deviceProfile, queue }: ProfileState): number {
  const { revision, isSnapshotRequired, isQueueBlocked } = deviceProfile;
  const isPushPending = !isQueueBlocked && listUnsentMutations(queue).length > 0;
  return isSnapshotRequired && !isPushPending ? 0 : (revision ?? 0);
}

/** Pushes, pulls and backfills one profile, one request at a time, and retries after a failure. */
export class SyncLoop {
  private readonly backoffTimer = new BackoffTimer();
  private readonly mutex = new Mutex();
  private isEnabled = false;
  /** The cycle that is requested but has not started, which further requests share. */
  private nextCycle: Promise<void> | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
    private readonly onProfileDeleted: (error: ApiError) => Promise<void>,
  ) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.backoffTimer.cancelRetry();
    this.backoffTimer.resetDelay();
    void this.requestSync();
  }

  /** Resolves after the first cycle that starts after this call; its result is in `syncStatus`. */
  requestSync(): Promise<void> {
    this.nextCycle ??= this.mutex.runExclusive(async () => {
      this.nextCycle = null;
      if (!this.isEnabled) return;
      this.backoffTimer.cancelRetry();
      await this.runCycle().catch((error: unknown) => this.handleFailure(error));
    });
    return this.nextCycle;
  }

  private async runCycle(): Promise<void> {
    const { api, replica } = this;
    try {
      await pushQueue(api, replica);
    } finally {
      // A failing push must not keep other people's changes from arriving.
      const since = getPullRevision(replica.store.getState());
      const requestedAtMs = Date.now();
      await replica.applyPull(await fetchChanges(api, since), requestedAtMs);
    }
    const { backfill } = replica.store.getState().deviceProfile;
    if (backfill) {
      const page = await fetchPastBookings(api, backfill.cursor);
      await replica.applyBackfillPage(page);
      // One page a cycle, so that a long history delays neither the queue nor `requestSync`.
      if (page.nextCursor !== null) void this.requestSync();
    }
    this.backoffTimer.resetDelay();
    replica.store.setState({ syncStatus: "ok" });
  }

  private async handleFailure(error: unknown): Promise<void> {
    if (hasErrorCode(error, "account_deleted", "profile_deleted")) {
      // A profile that was already removed from the phone has its loop disabled.
      if (this.isEnabled) await this.onProfileDeleted(error);
    } else if (hasErrorCode(error, "invalid_token", "forbidden")) {
      this.replica.store.setState({ syncStatus: "signedOut" });
    } else {
      this.replica.store.setState({ syncStatus: "failed" });
      if (this.isEnabled) this.backoffTimer.scheduleRetry(() => void this.requestSync());
      if (!(error instanceof ApiError)) throw error;
    }
  }
}

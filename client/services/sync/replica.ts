import { Mutex } from "async-mutex";

import { findById } from "@/lib/core/collections";
import { buildEmptyRecords, mergePulledChanges } from "@/lib/core/records";
import { addMissingRecords } from "@/lib/sync/list-edits";
import { type MutationOutcome, pruneQueue, type QueuedMutation } from "@/lib/sync/queue";
import type { Database, SqlConnection } from "@/services/database/database";
import { deleteDeviceProfile, updateDeviceProfile } from "@/services/database/device-profiles";
import { loadQueue, saveQueue } from "@/services/database/mutations";
import {
  deleteAllRecords,
  deleteRecords,
  loadRecords,
  saveRecords,
} from "@/services/database/records";
import { estimateClockOffset } from "@/services/sync/clock-offset";
import { applyRetention, getFirstLoadedDate } from "@/services/sync/retention";
import {
  createProfileStore,
  deriveProfileState,
  type DeviceProfile,
  type ProfileStore,
  type StoredProfileState,
} from "@/stores/profile-store";
import type { BookingPage, PullResponse } from "@/types/api.generated";

/** One profile's local copy. Every change is committed to SQLite before `store` shows it. */
export class Replica {
  private readonly mutex = new Mutex();
  private isErased = false;

  constructor(
    private readonly database: Database,
    readonly profileId: string,
    readonly store: ProfileStore,
  ) {}

  updateDeviceProfile(changes: Partial<DeviceProfile>): Promise<void> {
    return this.commitChange(({ deviceProfile }) => ({
      deviceProfile: { ...deviceProfile, ...changes },
    }));
  }

  appendToQueue(items: QueuedMutation[]): Promise<void> {
    return this.commitChange(({ queue }) => ({ queue: [...queue, ...items] }));
  }

  removeFromQueue(mutationIds: string[]): Promise<void> {
    return this.commitChange(({ queue }) => ({
      queue: queue.filter(({ mutation }) => !mutationIds.includes(mutation.id)),
    }));
  }

  recordOutcomes(outcomes: MutationOutcome[]): Promise<void> {
    return this.commitChange(({ queue }) => ({
      queue: queue.map((item) => {
        const outcome = findById(outcomes, item.mutation.id);
        return outcome ? { ...item, outcome } : item;
      }),
    }));
  }

  applyPull(response: PullResponse, requestedAtMs = Date.now()): Promise<void> {
    const { revision, isSnapshot, serverTime } = response;
    return this.commitChange(async ({ deviceProfile, confirmedRecords, queue }, connection) => {
      const changes = applyRetention(response, confirmedRecords);
      if (isSnapshot) await deleteAllRecords(connection, this.profileId);
      await deleteRecords(connection, this.profileId, changes.removedIds);
      await saveRecords(
        connection,
        this.profileId,
        mergePulledChanges(buildEmptyRecords(confirmedRecords.barn), changes),
      );
      const backfill = isSnapshot ? { cursor: null } : deviceProfile.backfill;
      const hasChanges =
        isSnapshot || revision !== deviceProfile.revision || changes.removedIds.length > 0;
      return {
        deviceProfile: {
          ...deviceProfile,
          revision,
          isSnapshotRequired: deviceProfile.isSnapshotRequired && !isSnapshot,
          clockOffsetMs: estimateClockOffset(
            deviceProfile.clockOffsetMs,
            serverTime,
            requestedAtMs,
          ),
          backfill: revision === 0 ? null : backfill,
        },
        confirmedRecords: hasChanges
          ? mergePulledChanges(confirmedRecords, changes)
          : confirmedRecords,
        queue: pruneQueue(queue, revision),
      };
    });
  }

  applyBackfillPage({ items, nextCursor }: BookingPage): Promise<void> {
    return this.commitChange(async ({ deviceProfile, confirmedRecords }, connection) => {
      await saveRecords(connection, this.profileId, { bookings: items });
      const firstDate = getFirstLoadedDate(Date.now() + deviceProfile.clockOffsetMs);
      const recentBookings = items.filter(({ date }) => date >= firstDate);
      return {
        deviceProfile: { ...deviceProfile, backfill: nextCursor ? { cursor: nextCursor } : null },
        confirmedRecords: {
          ...confirmedRecords,
          bookings: addMissingRecords(confirmedRecords.bookings, recentBookings),
        },
      };
    });
  }

  eraseData(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.database.runTransaction((connection) =>
        deleteDeviceProfile(connection, this.profileId),
      );
      this.isErased = true;
    });
  }

  private commitChange(
    computeChange: (
      state: StoredProfileState,
      connection: SqlConnection,
    ) => Partial<StoredProfileState> | Promise<Partial<StoredProfileState>>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A response can still arrive after the profile was removed from the phone.
      if (this.isErased) return;
      const { deviceProfile, confirmedRecords, queue } = this.store.getState();
      let nextState = { deviceProfile, confirmedRecords, queue };
      await this.database.runTransaction(async (connection) => {
        nextState = { ...nextState, ...(await computeChange(nextState, connection)) };
        await updateDeviceProfile(connection, nextState.deviceProfile);
        await saveQueue(connection, this.profileId, queue, nextState.queue);
      });
      this.store.setState({ ...nextState, ...deriveProfileState(nextState) });
    });
  }
}

export async function loadReplica(
  database: Database,
  deviceProfile: DeviceProfile,
): Promise<Replica> {
  const { profileId } = deviceProfile;
  const confirmedRecords = await loadRecords(
    database,
    profileId,
    getFirstLoadedDate(Date.now() + deviceProfile.clockOffsetMs),
  );
  const queue = await loadQueue(database, profileId);
  return new Replica(
    database,
    profileId,
    createProfileStore({ deviceProfile, confirmedRecords, queue }),
  );
}

import { Mutex } from "async-mutex";

import { findById } from "@/lib/core/collections";
import type { DateFormatter } from "@/lib/core/date-formatter";
import { buildEmptyRecords, mergePulledChanges } from "@/lib/core/records";
import { addMissingRecords, updateRecords } from "@/lib/sync/optimistic/list-edits";
import {
  listScheduleIds,
  type MutationOutcome,
  omitStoredMutations,
  pruneQueue,
  type QueuedMutation,
  type QueueItem,
  resolveStoredCreations,
} from "@/lib/sync/queue";
import type { Database, SqlConnection } from "@/services/database/database";
import { deleteDeviceProfile, updateDeviceProfile } from "@/services/database/device-profiles";
import { loadBookingsById } from "@/services/database/history";
import { loadQueue, saveQueue } from "@/services/database/mutations";
import {
  deleteAllRecords,
  deleteRecords,
  loadRecords,
  saveRecords,
} from "@/services/database/records";
import { estimateClockOffset } from "@/services/sync/clock-offset";
import { addMissingDescriptions, extendQueue } from "@/services/sync/enqueue";
import { applyRetention, getFirstLoadedDate } from "@/services/sync/retention";
import {
  createProfileStore,
  deriveProfileState,
  type DeviceProfile,
  hasSameEffects,
  type ProfileState,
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
    private readonly dateFormatter: DateFormatter,
  ) {}

  updateDeviceProfile(changes: Partial<DeviceProfile>): Promise<void> {
    return this.commitChange(({ deviceProfile }) => ({
      deviceProfile: { ...deviceProfile, ...changes },
    }));
  }

  /** Folds or appends `items`, and returns the ids of the mutations that now carry their changes. */
  async addToQueue(items: QueueItem[]): Promise<string[]> {
    const namedIds = items.flatMap(({ mutation }) => listScheduleIds(mutation));
    const namedBookings = await loadBookingsById(this.database, this.profileId, namedIds);
    let mutationIds: string[] = [];
    await this.commitChange((state) => {
      const queue = extendQueue(state, items, namedBookings, this.dateFormatter);
      const previousItems = new Set(state.queue);
      mutationIds = queue
        .filter((item) => !previousItems.has(item))
        .map(({ mutation }) => mutation.id);
      return { queue };
    });
    return mutationIds;
  }

  updateQueueItems(
    findChanges: (item: QueuedMutation) => Partial<QueuedMutation> | false | undefined,
  ): Promise<void> {
    return this.commitChange(({ queue }) => ({ queue: updateRecords(queue, findChanges) }));
  }

  removeFromQueue(mutationIds: string[]): Promise<void> {
    return this.commitChange(({ queue }) => ({
      queue: queue.filter(({ mutation }) => !mutationIds.includes(mutation.id)),
    }));
  }

  recordOutcomes(outcomes: MutationOutcome[]): Promise<void> {
    return this.updateQueueItems(({ mutation }) => {
      const outcome = findById(outcomes, mutation.id);
      return outcome && { outcome };
    });
  }

  applyPull(response: PullResponse, requestedAtMs = Date.now()): Promise<void> {
    const { revision, isSnapshot, serverTime, storedIds } = response;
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
      const records = hasChanges ? mergePulledChanges(confirmedRecords, changes) : confirmedRecords;
      const resolvedQueue = resolveStoredCreations(
        omitStoredMutations(queue, storedIds ?? []),
        records,
      );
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
          trackedBookings: revision === 0 ? [] : deviceProfile.trackedBookings,
        },
        confirmedRecords: records,
        queue: pruneQueue(resolvedQueue, revision),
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
      // Ends a push in progress, which can no longer record its outcomes.
      this.store.setState({ queue: [] });
    });
  }

  private commitChange(
    computeChange: (
      state: ProfileState,
      connection: SqlConnection,
    ) => Partial<StoredProfileState> | Promise<Partial<StoredProfileState>>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A response can still arrive after the profile was removed from the phone.
      if (this.isErased) return;
      const state = this.store.getState();
      let changes: Partial<ProfileState> = {};
      await this.database.runTransaction(async (connection) => {
        const storedChanges = await computeChange(state, connection);
        const nextState = { ...state, ...storedChanges };
        // Derived before the commit, so that a state which cannot be shown is never stored.
        changes = {
          ...storedChanges,
          ...(hasSameEffects(state, nextState) ? {} : deriveProfileState(nextState)),
        };
        await updateDeviceProfile(connection, nextState.deviceProfile);
        await saveQueue(connection, this.profileId, state.queue, nextState.queue);
      });
      this.store.setState(changes);
    });
  }
}

export async function loadReplica(
  database: Database,
  deviceProfile: DeviceProfile,
  dateFormatter: DateFormatter,
): Promise<Replica> {
  const { profileId } = deviceProfile;
  const confirmedRecords = await loadRecords(
    database,
    profileId,
    getFirstLoadedDate(Date.now() + deviceProfile.clockOffsetMs),
  );
  const queue = addMissingDescriptions(
    confirmedRecords,
    await loadQueue(database, profileId),
    dateFormatter,
  );
  return new Replica(
    database,
    profileId,
    createProfileStore({ deviceProfile, confirmedRecords, queue }),
    dateFormatter,
  );
}

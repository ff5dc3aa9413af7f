import { createStore, type StoreApi } from "zustand/vanilla";

import type { TrackedBooking } from "@/lib/bookings/riders-to-call";
import { findById, hasSameItems } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { applyMutations } from "@/lib/sync/optimistic/apply-mutations";
import {
  isAccepted,
  listScheduleIds,
  listUnsentMutations,
  type QueuedMutation,
  type QueueItem,
} from "@/lib/sync/queue";

/** What this phone keeps about one of its profiles, apart from the barn's records. */
export interface DeviceProfile {
  profileId: string;
  accountId: string;
  /** The profile with the latest value is the active one. */
  lastUsedAtMs: number;
  inboxReadAtMs: number;
  dismissedPromptIds: string[];
  /** The bookings that staff changed on this phone, until they have told the riders. */
  trackedBookings: TrackedBooking[];
  /** Null until the first pull. */
  revision: number | null;
  /** True from an upgrade of the database until the next snapshot. */
  isSnapshotRequired: boolean;
  /** The next page of past bookings to fetch; null once all have arrived. */
  backfill: { cursor: string | null } | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** True while the server refuses the queue because access has expired. */
  isQueueBlocked: boolean;
}

export function buildDeviceProfile(profileId: string, accountId: string): DeviceProfile {
  return {
    profileId,
    accountId,
    lastUsedAtMs: 0,
    inboxReadAtMs: 0,
    dismissedPromptIds: [],
    trackedBookings: [],
    revision: null,
    isSnapshotRequired: false,
    backfill: null,
    clockOffsetMs: 0,
    isQueueBlocked: false,
  };
}

/** The part of a profile's state that SQLite holds. */
export interface StoredProfileState {
  deviceProfile: DeviceProfile;
  confirmedRecords: BarnRecords;
  queue: QueuedMutation[];
}

interface DerivedProfileState {
  /** What screens show: the confirmed records with the queue applied on top. */
  records: BarnRecords;
  profile: Profile;
  /** The bookings, classes and waitlist entries that have a change which the server lacks. */
  unsentIds: Set<string>;
}

/** How the last attempt to synchronize ended. */
type SyncStatus = "ok" | "failed" | "signedOut";

export interface ProfileState extends StoredProfileState, DerivedProfileState {
  syncStatus: SyncStatus;
}

export type ProfileStore = StoreApi<ProfileState>;

/** An accepted mutation stays on top until a pull brings its effects, so that nothing flickers. */
function isPending({ outcome }: QueueItem, deviceProfile: DeviceProfile): boolean {
  if (outcome === null) return !deviceProfile.isQueueBlocked;
  return isAccepted(outcome) && outcome.revision > (deviceProfile.revision ?? 0);
}

/** Applies the queue to `records`, which are the confirmed ones or a page of them from SQLite. */
export function applyQueue(
  records: BarnRecords,
  { queue, deviceProfile }: { queue: QueueItem[]; deviceProfile: DeviceProfile },
): BarnRecords {
  const pendingItems = queue.filter((item) => isPending(item, deviceProfile));
  const result = applyMutations(
    records,
    pendingItems.map(({ mutation }) => mutation),
    deviceProfile.profileId,
  );
  const conflicts = pendingItems.flatMap(({ outcome }) => outcome?.conflicts ?? []);
  if (conflicts.length === 0) return result;
  const refusedIds = new Set(conflicts.map(({ bookingId }) => bookingId));
  return {
    ...result,
    bookings: result.bookings.filter(({ id }) => !refusedIds.has(id)),
    groupClasses: result.groupClasses.filter(({ id }) => !refusedIds.has(id)),
  };
}

export function deriveProfileState(state: StoredProfileState): DerivedProfileState {
  const { profileId, isQueueBlocked } = state.deviceProfile;
  const records = applyQueue(state.confirmedRecords, state);
  const profile = findById(records.profiles, profileId);
  if (!profile) throw new Error(`records.profiles must include own profile ${profileId}`);
  const unsentMutations = isQueueBlocked ? [] : listUnsentMutations(state.queue);
  return { records, profile, unsentIds: new Set(unsentMutations.flatMap(listScheduleIds)) };
}

/** True if the states are equal in everything that `deriveProfileState` reads. */
export function hasSameEffects(first: StoredProfileState, second: StoredProfileState): boolean {
  const listInputs = ({
    deviceProfile,
    confirmedRecords,
    queue,
  }: StoredProfileState): unknown[] => [
    deviceProfile.revision,
    deviceProfile.isQueueBlocked,
    confirmedRecords,
    ...queue.flatMap(({ mutation, outcome }) => [mutation, outcome]),
  ];
  return hasSameItems(listInputs(first), listInputs(second));
}

export function createProfileStore(state: StoredProfileState): ProfileStore {
  return createStore<ProfileState>(() => ({
    ...state,
    ...deriveProfileState(state),
    syncStatus: "ok",
  }));
}

import { addTrackedBookings, listChangedBookings } from "@/lib/bookings/riders-to-call";
import { ApiError, hasErrorCode, isTransientError } from "@/lib/core/api-error";
import { convertToBarnTime } from "@/lib/core/barn-time";
import { isClosedProfile } from "@/lib/core/selectors";
import { isStaffForBooking, canWrite, getAccess } from "@/lib/permissions";
import { splitOversizedDraft } from "@/lib/sync/limits";
import { buildQueueItem, listUnsentMutations } from "@/lib/sync/queue";
import type { Accounts } from "@/services/accounts";
import type { ApiClient } from "@/services/api/client";
import { postBookings } from "@/services/api/sync";
import { generateId } from "@/services/ids";
import type { Services } from "@/services/services";
import type { Replica } from "@/services/sync/replica";
import { RevisionSocket } from "@/services/sync/revision-socket";
import { SyncLoop } from "@/services/sync/sync-loop";
import type { ProfileStore } from "@/stores/profile-store";
import type { BookingRecord, NewBooking } from "@/types/api.generated";
import type { Mutation, MutationDraft } from "@/types/mutations";

interface ProfileSessionOptions {
  services: Services;
  accounts: Accounts;
  replica: Replica;
  onProfileDeleted: (error: ApiError) => Promise<void>;
}

/** One profile on this phone: its local copy, its API client, and the changes that it makes. */
export class ProfileSession {
  readonly profileId: string;
  readonly replica: Replica;
  readonly store: ProfileStore;
  /** Acts as this profile, whichever profile is active. */
  readonly api: ApiClient;
  private readonly accounts: Accounts;
  private readonly syncLoop: SyncLoop;
  private readonly revisionSocket: RevisionSocket;
  private lastUpdatedAtMs = 0;

  constructor({ services, accounts, replica, onProfileDeleted }: ProfileSessionOptions) {
    const { profileId, store } = replica;
    this.profileId = profileId;
    this.replica = replica;
    this.store = store;
    this.accounts = accounts;
    this.api = accounts.createApi(() => this.getHeaders());
    this.syncLoop = new SyncLoop(this.api, replica, onProfileDeleted);
    this.revisionSocket = new RevisionSocket({
      apiUrl: services.apiUrl,
      network: services.network,
      getCredentials: () => ({ token: accounts.getToken(this.accountId), profileId }),
      shouldReconnect: () => {
        const { syncStatus, profile } = store.getState();
        return syncStatus !== "signedOut" && !isClosedProfile(profile);
      },
      onRevision: (revision) => {
        if (revision !== store.getState().deviceProfile.revision) void this.requestSync();
      },
      // The server closes the socket when access is lost, and a pull finds out why.
      onDisconnect: () => void this.requestSync(),
    });
  }

  get accountId(): string {
    return this.store.getState().deviceProfile.accountId;
  }

  /** True if the server has refused the token, or if the phone has none, as after a restore. */
  isSignedOut(): boolean {
    const isTokenMissing = this.accounts.getToken(this.accountId) === null;
    return isTokenMissing || this.store.getState().syncStatus === "signedOut";
  }

  getHeaders(): Record<string, string> {
    return { ...this.accounts.getHeaders(this.accountId), "X-Profile-Id": this.profileId };
  }

  /** Returns the phone's clock, corrected by its last known offset from the server's. */
  getServerTimeMs(): number {
    return Date.now() + this.store.getState().deviceProfile.clockOffsetMs;
  }

  /** Returns the barn revision that this phone has pulled. */
  getRevision(): number {
    return this.store.getState().deviceProfile.revision ?? 0;
  }

  setSyncEnabled(isEnabled: boolean): void {
    this.syncLoop.setEnabled(isEnabled);
    this.revisionSocket.setEnabled(isEnabled);
  }

  requestSync(): Promise<void> {
    return this.syncLoop.requestSync();
  }

  /** Queues `drafts` and returns the ids of the mutations that carry them; needs write access. */
  async enqueueMutations(...drafts: MutationDraft[]): Promise<string[]> {
    this.checkWriteAccess();
    const mutations = drafts.flatMap(splitOversizedDraft).map((draft) => this.buildMutation(draft));
    const { bookings } = this.store.getState().records;
    const mutationIds = await this.replica.addToQueue(mutations.map(buildQueueItem));
    await this.trackBookings(listChangedBookings(bookings, this.store.getState().records.bookings));
    void this.requestSync();
    return mutationIds;
  }

  /**
   * Books at once if the server answers quickly, so that a taken slot rejects with its conflicts.
   * Otherwise queues the same bookings, whose ids make a duplicate delivery harmless.
   */
  async confirmBookings(bookings: NewBooking[]): Promise<void> {
    const draft: MutationDraft = { type: "createBookings", payload: { bookings } };
    if (!this.accounts.isOnline() || listUnsentMutations(this.store.getState().queue).length > 0) {
      await this.enqueueMutations(draft);
      return;
    }
    const item = { ...buildQueueItem(this.buildMutation(draft)), isAttempted: true };
    try {
      const { revision } = await postBookings(this.api, bookings);
      await this.replica.addToQueue([
        {
          ...item,
          outcome: { id: item.mutation.id, status: "applied", code: null, conflicts: [], revision },
        },
      ]);
    } catch (error) {
      if (!isTransientError(error) && !hasErrorCode(error, "invalid_token")) throw error;
      await this.replica.addToQueue([item]);
    } finally {
      void this.requestSync();
    }
  }

  /** Removes failed or unsent mutations from the queue. */
  discardMutations(mutationIds: string[]): Promise<void> {
    return this.replica.removeFromQueue(mutationIds);
  }

  /** Remembers `bookings` as they are, so that staff see whom to call once they have changed. */
  async trackBookings(bookings: BookingRecord[]): Promise<void> {
    const { records, profile, deviceProfile } = this.store.getState();
    const managedBookings = bookings.filter(
      (booking) => isStaffForBooking(profile, booking) && booking.clientProfileId !== profile.id,
    );
    if (managedBookings.length === 0) return;
    const { date } = convertToBarnTime(this.getServerTimeMs(), records.barn.timeZone);
    await this.replica.updateDeviceProfile({
      trackedBookings: addTrackedBookings(
        records,
        deviceProfile.trackedBookings,
        managedBookings,
        date,
      ),
    });
  }

  clearTrackedBookings(): Promise<void> {
    return this.replica.updateDeviceProfile({ trackedBookings: [] });
  }

  markInboxRead(inboxReadAtMs: number): Promise<void> {
    return this.replica.updateDeviceProfile({ inboxReadAtMs });
  }

  setPromptDismissed(promptId: string, isDismissed: boolean): Promise<void> {
    const { dismissedPromptIds } = this.store.getState().deviceProfile;
    const otherIds = dismissedPromptIds.filter((id) => id !== promptId);
    return this.replica.updateDeviceProfile({
      dismissedPromptIds: isDismissed ? [...otherIds, promptId] : otherIds,
    });
  }

  /** Queues a failed mutation again. It gets a new id, since the server replays an id's result. */
  async retryMutation(mutationId: string): Promise<void> {
    this.checkWriteAccess();
    await this.replica.updateQueueItems(
      ({ mutation }) =>
        mutation.id === mutationId && {
          mutation: { ...mutation, id: generateId() },
          outcome: null,
          serverErrorCount: 0,
        },
    );
    await this.requestSync();
  }

  private checkWriteAccess(): void {
    const { records, profile } = this.store.getState();
    const access = getAccess(records.barn, profile, this.getServerTimeMs());
    if (canWrite(access)) return;
    const { status } = access;
    const code = status === "barn_expired" || status === "member_expired" ? status : "forbidden";
    throw new ApiError({ code, message: `profile ${profile.id} has access status ${status}` });
  }

  private buildMutation(draft: MutationDraft): Mutation {
    // Never earlier than the previous one, so that a clock correction cannot reorder own edits.
    this.lastUpdatedAtMs = Math.max(this.lastUpdatedAtMs, this.getServerTimeMs());
    return {
      baseRevision: this.getRevision(),
      ...draft,
      id: generateId(),
      updatedAt: new Date(this.lastUpdatedAtMs).toISOString(),
    };
  }
}

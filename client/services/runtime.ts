import { Mutex } from "async-mutex";

import { ApiError } from "@/lib/core/api-error";
import { isClosedProfile } from "@/lib/core/selectors";
import { Accounts } from "@/services/accounts";
import { deleteAccount, fetchAccountProfiles, revokeToken } from "@/services/api/account";
import { type Database, prepareDatabase } from "@/services/database/database";
import { insertDeviceProfile, loadDeviceProfiles } from "@/services/database/device-profiles";
import { loadPreferences, savePreferences } from "@/services/database/preferences";
import { saveRecords } from "@/services/database/records";
import { generateId } from "@/services/ids";
import { dateFormatter } from "@/services/locale";
import type { Services } from "@/services/services";
import { ProfileSession } from "@/services/sync/profile-session";
import { loadReplica } from "@/services/sync/replica";
import { createDeviceStore, type DeviceStore, type Preferences } from "@/stores/device-store";
import type { DeviceProfile } from "@/stores/profile-store";
import type { AccountProfile, EmailVerification, ProfileRecord } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

/** The running app apart from its screens: the profiles on this phone, and which one is active. */
export class Runtime {
  readonly accounts: Accounts;
  /** An anonymous account that a sign-up attempt created, until it gets its first profile. */
  private emptyAccountId: string | null = null;
  /** The account that this phone is deleting, whose profiles need no deletion notice. */
  private deletingAccountId: string | null = null;
  private readonly deletedProfilesMutex = new Mutex();

  constructor(
    readonly services: Services,
    readonly database: Database,
    readonly store: DeviceStore<ProfileSession>,
  ) {
    this.accounts = new Accounts(services, () => store.getState().isOnline);
  }

  findSession(profileId: string): ProfileSession | undefined {
    return this.store.getState().sessions.find((session) => session.profileId === profileId);
  }

  /** The active session is last, so that removing them in order switches profile only once. */
  listAccountSessions(accountId: string): ProfileSession[] {
    const { sessions, activation } = this.store.getState();
    const accountSessions = sessions.filter((session) => session.accountId === accountId);
    return [
      ...accountSessions.filter((session) => session !== activation?.session),
      ...accountSessions.filter((session) => session === activation?.session),
    ];
  }

  async restoreSessions(): Promise<void> {
    for (const deviceProfile of await loadDeviceProfiles(this.database)) {
      await this.accounts.restoreCredentials(deviceProfile.accountId);
      await this.openSession(deviceProfile);
    }
    this.activateLastUsedProfile();
  }

  /**
   * Puts the account's profiles on this phone, or only `onlyProfileId`, and returns their ids.
   * One that is already here keeps its records and its queue.
   */
  importProfiles(accountId: string, onlyProfileId?: string): Promise<string[]> {
    return this.importMatchingProfiles(
      accountId,
      ({ id }) => !onlyProfileId || id === onlyProfileId,
    );
  }

  /** Like `importProfiles`, but adds no rejected or removed profile to this phone. */
  importOpenProfiles(accountId: string): Promise<string[]> {
    return this.importMatchingProfiles(
      accountId,
      (profile) => !isClosedProfile(profile) || this.findSession(profile.id) !== undefined,
    );
  }

  /** Returns the id of an anonymous account without a profile; failed sign-ups share one. */
  async getOrCreateEmptyAccount(): Promise<string> {
    this.emptyAccountId ??= await this.accounts.signInAnonymously();
    return this.emptyAccountId;
  }

  /** Returns the id of the account that has the email, to which this phone's profiles move. */
  async addAccountEmail(accountId: string, verification: EmailVerification): Promise<string> {
    const targetAccountId = await this.accounts.addEmail(accountId, verification);
    if (targetAccountId === accountId) return accountId;
    for (const { replica } of this.listAccountSessions(accountId)) {
      await replica.updateDeviceProfile({ accountId: targetAccountId });
    }
    await this.accounts.deleteCredentials(accountId);
    return targetAccountId;
  }

  /** Switches to the profile's Home, with `route` open on top of it. */
  async activateProfile(profileId: string, route: StackRoute | null = null): Promise<void> {
    const session = this.findSession(profileId);
    // A notification can outlive the profile that it was for.
    if (!session) return;
    this.store.setState({ activation: { id: generateId(), session, route } });
    await session.replica.updateDeviceProfile({ lastUsedAtMs: Date.now() });
  }

  /** Puts a profile that the server has just created on this phone, and switches to it. */
  async activateNewProfile(accountId: string, profileId: string): Promise<void> {
    await this.importProfiles(accountId, profileId);
    await this.activateProfile(profileId);
  }

  /** Erases the profile's local copy, and its account's token if no other profile uses it. */
  async removeProfile(session: ProfileSession): Promise<void> {
    session.setSyncEnabled(false);
    await session.replica.eraseData();
    const sessions = this.store.getState().sessions.filter((other) => other !== session);
    this.store.setState({ sessions });
    if (this.store.getState().activation?.session === session) this.activateLastUsedProfile();
    if (!sessions.some(({ accountId }) => accountId === session.accountId)) {
      await this.accounts.deleteCredentials(session.accountId);
    }
  }

  async signOut(accountId: string): Promise<void> {
    await revokeToken(this.accounts.createAccountApi(accountId)).catch((error: unknown) => {
      // The only copy of the token is erased next, so signing out needs no connection.
      if (!(error instanceof ApiError)) throw error;
    });
    await this.removeAccountProfiles(accountId);
  }

  async deleteAccount(accountId: string): Promise<void> {
    // A sync can learn of the deletion before its response arrives.
    this.deletingAccountId = accountId;
    try {
      await deleteAccount(this.accounts.createAccountApi(accountId));
      await this.removeAccountProfiles(accountId);
    } finally {
      this.deletingAccountId = null;
    }
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    await savePreferences(this.database, changes);
    this.store.setState(({ preferences }) => ({ preferences: { ...preferences, ...changes } }));
  }

  async addProfile(accountId: string, { profile, barn }: AccountProfile): Promise<ProfileSession> {
    const deviceProfile: DeviceProfile = {
      profileId: profile.id,
      accountId,
      lastUsedAtMs: 0,
      inboxReadAtMs: 0,
      dismissedPromptIds: [],
      revision: null,
      isSnapshotRequired: false,
      backfill: null,
      clockOffsetMs: 0,
      isQueueBlocked: false,
    };
    await this.database.runTransaction(async (connection) => {
      await insertDeviceProfile(connection, deviceProfile);
      await saveRecords(connection, profile.id, { barn, profiles: [profile] });
    });
    if (accountId === this.emptyAccountId) this.emptyAccountId = null;
    return this.openSession(deviceProfile);
  }

  activateLastUsedProfile(): void {
    const getLastUsedAtMs = ({ store }: ProfileSession): number =>
      store.getState().deviceProfile.lastUsedAtMs;
    const [session] = [...this.store.getState().sessions].sort(
      (first, second) => getLastUsedAtMs(second) - getLastUsedAtMs(first),
    );
    this.store.setState({
      activation: session ? { id: generateId(), session, route: null } : null,
    });
  }

  private async importMatchingProfiles(
    accountId: string,
    isMatch: (profile: ProfileRecord) => boolean,
  ): Promise<string[]> {
    const accountProfiles = await fetchAccountProfiles(this.accounts.createAccountApi(accountId));
    const selectedProfiles = accountProfiles.filter(({ profile }) => isMatch(profile));
    if (selectedProfiles.length > 0) await this.accounts.persistCredentials(accountId);
    for (const accountProfile of selectedProfiles) {
      const session =
        this.findSession(accountProfile.profile.id) ??
        (await this.addProfile(accountId, accountProfile));
      await session.replica.updateDeviceProfile({ accountId });
      session.setSyncEnabled(true);
    }
    return selectedProfiles.map(({ profile }) => profile.id);
  }

  private async openSession(deviceProfile: DeviceProfile): Promise<ProfileSession> {
    const session: ProfileSession = new ProfileSession({
      services: this.services,
      accounts: this.accounts,
      replica: await loadReplica(this.database, deviceProfile, dateFormatter),
      onProfileDeleted: () => this.removeDeletedProfile(session),
    });
    this.store.setState(({ sessions }) => ({ sessions: [...sessions, session] }));
    return session;
  }

  private async removeAccountProfiles(accountId: string): Promise<void> {
    for (const session of this.listAccountSessions(accountId)) await this.removeProfile(session);
  }

  private async removeDeletedProfile(session: ProfileSession): Promise<void> {
    if (session.accountId === this.deletingAccountId) return this.removeProfile(session);
    const { profile, records } = session.store.getState();
    const { id, displayName, role } = profile;
    // Before the removal, which can erase the account's token.
    const notice = await this.accounts.findDeletionNotice(session.accountId, id);
    await this.removeProfile(session);
    // The profiles of one barn or account are deleted at the same moment.
    await this.deletedProfilesMutex.runExclusive(() => {
      const { deletedProfiles } = this.store.getState().preferences;
      const deletedProfile = { id, displayName, role, barnName: records.barn.name, notice };
      return this.updatePreferences({ deletedProfiles: [...deletedProfiles, deletedProfile] });
    });
  }
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const database = await prepareDatabase(await services.openDatabase());
  const runtime = new Runtime(
    services,
    database,
    createDeviceStore(await loadPreferences(database)),
  );
  await runtime.restoreSessions();
  return runtime;
}

import { Mutex } from "async-mutex";
import { maxBy } from "es-toolkit/array/maxBy";

import type { ApiError } from "@/lib/core/api-error";
import { Accounts } from "@/services/accounts";
import { type Database, prepareDatabase } from "@/services/database/database";
import { insertDeviceProfile, loadDeviceProfiles } from "@/services/database/device-profiles";
import { loadPreferences, savePreferences } from "@/services/database/preferences";
import { saveRecords } from "@/services/database/records";
import { buildDeletedProfile } from "@/services/deleted-profiles";
import { generateId } from "@/services/ids";
import { dateFormatter } from "@/services/locale";
import type { Services } from "@/services/services";
import { ProfileSession } from "@/services/sync/profile-session";
import { loadReplica } from "@/services/sync/replica";
import { createDeviceStore, type DeviceStore, type Preferences } from "@/stores/device-store";
import { buildDeviceProfile, type DeviceProfile } from "@/stores/profile-store";
import type { AccountProfile } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

/** The running app apart from its screens: the profiles on this phone, and which one is active. */
export class Runtime {
  readonly accounts: Accounts;
  /** An anonymous account that a sign-up attempt created, until it gets its first profile. */
  private emptyAccountId: string | null = null;
  /** The profiles that this phone is closing, which need no notice. */
  private closingSessions: ProfileSession[] = [];
  private readonly sessionsMutex = new Mutex();
  private readonly preferencesMutex = new Mutex();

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

  async restoreSessions(): Promise<void> {
    for (const deviceProfile of await loadDeviceProfiles(this.database)) {
      await this.accounts.restoreCredentials(deviceProfile.accountId);
      await this.openSession(deviceProfile);
    }
    this.activateLastUsedProfile();
  }

  /** Returns the id of an anonymous account without a profile; failed sign-ups share one. */
  async getOrCreateEmptyAccount(): Promise<string> {
    this.emptyAccountId ??= await this.accounts.signInAnonymously();
    return this.emptyAccountId;
  }

  /** Switches to the profile's Home, with `routes` open on top of it. */
  async activateProfile(profileId: string, ...routes: StackRoute[]): Promise<void> {
    const session = this.findSession(profileId);
    // A notification can outlive the profile that it was for.
    if (!session) return;
    this.store.setState({ activation: { id: generateId(), session, routes } });
    await session.replica.updateDeviceProfile({ lastUsedAtMs: Date.now() });
  }

  /** Erases the profile's local copy, and keeps it off this phone until the user imports it. */
  async removeProfile(session: ProfileSession): Promise<void> {
    await this.changePreferences(({ removedProfileIds }) => ({
      removedProfileIds: [...removedProfileIds, session.profileId],
    }));
    await this.eraseProfiles([session]);
  }

  /** Sends a request that ends the account's use of `sessions`, then erases their local copies. */
  async closeProfiles(sessions: ProfileSession[], sendRequest: () => Promise<void>): Promise<void> {
    // A sync can learn of the request's effect before its response arrives.
    this.closingSessions = sessions;
    try {
      await sendRequest();
      await this.eraseProfiles(sessions);
    } finally {
      this.closingSessions = [];
    }
  }

  /** Also erases the token of an account that no other profile uses. */
  eraseProfiles(erasedSessions: ProfileSession[]): Promise<void> {
    return this.sessionsMutex.runExclusive(async () => {
      for (const session of erasedSessions) {
        session.setSyncEnabled(false);
        await session.replica.eraseData();
        const sessions = this.store.getState().sessions.filter((other) => other !== session);
        this.store.setState({ sessions });
        if (this.store.getState().activation?.session === session) this.activateLastUsedProfile();
        if (!sessions.some(({ accountId }) => accountId === session.accountId)) {
          await this.accounts.deleteCredentials(session.accountId);
        }
      }
    });
  }

  updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return this.changePreferences(() => changes);
  }

  async addProfile(accountId: string, { profile, barn }: AccountProfile): Promise<ProfileSession> {
    const deviceProfile = buildDeviceProfile(profile.id, accountId);
    await this.database.runTransaction(async (connection) => {
      await insertDeviceProfile(connection, deviceProfile);
      await saveRecords(connection, profile.id, { barn, profiles: [profile] });
    });
    if (accountId === this.emptyAccountId) this.emptyAccountId = null;
    return this.openSession(deviceProfile);
  }

  activateLastUsedProfile(): void {
    const session = maxBy(
      this.store.getState().sessions,
      ({ store }) => store.getState().deviceProfile.lastUsedAtMs,
    );
    this.store.setState({
      activation: session ? { id: generateId(), session, routes: [] } : null,
    });
  }

  /** Returns the profiles' ids. One that is already on this phone keeps its records and queue. */
  addProfiles(accountId: string, accountProfiles: AccountProfile[]): Promise<string[]> {
    return this.sessionsMutex.runExclusive(async () => {
      // The user can sign out while `accountProfiles` are being fetched.
      if (accountProfiles.length === 0 || this.accounts.getToken(accountId) === null) return [];
      await this.accounts.persistCredentials(accountId);
      for (const accountProfile of accountProfiles) {
        const { id, accountId: holderId } = accountProfile.profile;
        const session = this.findSession(id) ?? (await this.addProfile(accountId, accountProfile));
        // A delegate who signs in on the holder's phone must not replace the holder's rights.
        if (session.accountId !== holderId)
          await session.replica.updateDeviceProfile({ accountId });
        session.setSyncEnabled(true);
      }
      const profileIds = accountProfiles.map(({ profile }) => profile.id);
      await this.changePreferences(({ removedProfileIds }) => ({
        removedProfileIds: removedProfileIds.filter((id) => !profileIds.includes(id)),
      }));
      return profileIds;
    });
  }

  private async openSession(deviceProfile: DeviceProfile): Promise<ProfileSession> {
    const session: ProfileSession = new ProfileSession({
      services: this.services,
      accounts: this.accounts,
      replica: await loadReplica(this.database, deviceProfile, dateFormatter),
      onProfileDeleted: (error) => this.eraseDeletedProfile(session, error),
    });
    this.store.setState(({ sessions }) => ({ sessions: [...sessions, session] }));
    return session;
  }

  private async eraseDeletedProfile(session: ProfileSession, error: ApiError): Promise<void> {
    if (!this.closingSessions.includes(session)) {
      const deletedProfile = await buildDeletedProfile(this.accounts, session, error);
      await this.changePreferences(({ deletedProfiles }) => ({
        deletedProfiles: [...deletedProfiles, deletedProfile],
      }));
    }
    await this.eraseProfiles([session]);
  }

  /** Serialized, because the profiles of one barn or account are deleted at the same moment. */
  private changePreferences(
    computeChanges: (preferences: Preferences) => Partial<Preferences>,
  ): Promise<void> {
    return this.preferencesMutex.runExclusive(async () => {
      const changes = computeChanges(this.store.getState().preferences);
      await savePreferences(this.database, changes);
      this.store.setState(({ preferences }) => ({ preferences: { ...preferences, ...changes } }));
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

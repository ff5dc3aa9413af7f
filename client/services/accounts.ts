import { millisecondsInDay } from "date-fns/constants";
import { createStore } from "zustand/vanilla";

import { ApiError, hasErrorCode } from "@/lib/core/api-error";
import {
  addAccountEmail,
  createAnonymousAccount,
  fetchAccount,
  refreshToken,
  verifySignInCode,
} from "@/services/api/account";
import { type ApiClient, createApiClient } from "@/services/api/client";
import type { Services } from "@/services/services";
import type { EmailVerification, TokenResponse } from "@/types/api.generated";

const TOKEN_REFRESH_AGE_MS = 30 * millisecondsInDay;

interface Credentials {
  token: string;
  issuedAtMs: number;
  /** Null for an anonymous account. Only this phone can add an email, and none ever changes. */
  email: string | null;
}

/** The credentials of the accounts on this phone, and the API clients that send their tokens. */
export class Accounts {
  /** Keyed by account id. */
  readonly store = createStore<Record<string, Credentials | undefined>>(() => ({}));
  /** For the routes that need no token. */
  readonly publicApi: ApiClient;

  constructor(
    private readonly services: Services,
    readonly isOnline: () => boolean,
  ) {
    this.publicApi = this.createApi(() => ({}));
  }

  createApi(getHeaders: () => Record<string, string>): ApiClient {
    return createApiClient({ ...this.services, isOnline: this.isOnline, getHeaders });
  }

  createAccountApi(accountId: string): ApiClient {
    return this.createApi(() => this.getHeaders(accountId));
  }

  getHeaders(accountId: string): Record<string, string> {
    const token = this.getToken(accountId);
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  getToken(accountId: string): string | null {
    return this.store.getState()[accountId]?.token ?? null;
  }

  getEmail(accountId: string): string | null {
    return this.store.getState()[accountId]?.email ?? null;
  }

  /** Returns the id of the email's account, which the server creates if there is none. */
  async signIn(verification: EmailVerification): Promise<string> {
    const response = await verifySignInCode(this.publicApi, verification);
    this.setCredentials(response, verification.email);
    return response.accountId;
  }

  /** Returns the id of a new account that has no email. */
  async signInAnonymously(): Promise<string> {
    const response = await createAnonymousAccount(this.publicApi);
    this.setCredentials(response, null);
    return response.accountId;
  }

  /** Returns `accountId`, or the id of the email's existing account, into which this one is merged. */
  async addEmail(accountId: string, verification: EmailVerification): Promise<string> {
    const api = this.createAccountApi(accountId);
    const { email, ...response } = await addAccountEmail(api, verification).then(
      (tokenResponse) => ({ ...tokenResponse, email: verification.email }),
      async (error: unknown) => {
        if (!hasErrorCode(error, "invalid_state")) throw error;
        // An earlier attempt stored another email, and its response was lost.
        return { ...(await refreshToken(api)), email: (await fetchAccount(api)).email };
      },
    );
    this.setCredentials(response, email);
    await this.persistCredentials(response.accountId);
    return response.accountId;
  }

  /** In memory only until `persistCredentials`, so that an abandoned sign-up leaves no token. */
  setCredentials({ accountId, token }: TokenResponse, email: string | null): void {
    this.store.setState({ [accountId]: { token, email, issuedAtMs: Date.now() } });
  }

  async persistCredentials(accountId: string): Promise<void> {
    const credentials = this.store.getState()[accountId];
    if (credentials) await this.services.tokenStore.setItem(accountId, JSON.stringify(credentials));
  }

  async restoreCredentials(accountId: string): Promise<void> {
    const json = await this.services.tokenStore.getItem(accountId);
    if (json) this.store.setState({ [accountId]: JSON.parse(json) });
  }

  deleteCredentials(accountId: string): Promise<void> {
    this.store.setState({ [accountId]: undefined });
    return this.services.tokenStore.deleteItem(accountId);
  }

  async refreshTokenIfDue(accountId: string): Promise<void> {
    const credentials = this.store.getState()[accountId];
    if (!credentials || Date.now() - credentials.issuedAtMs < TOKEN_REFRESH_AGE_MS) return;
    try {
      const { token } = await refreshToken(this.createAccountApi(accountId));
      // The user can sign out, or in again, while the request runs.
      if (this.getToken(accountId) !== credentials.token) return;
      this.setCredentials({ accountId, token }, credentials.email);
      await this.persistCredentials(accountId);
    } catch (error) {
      // The old token stays valid until the next attempt, and the sync loop reports a revoked one.
      if (!(error instanceof ApiError)) throw error;
    }
  }
}

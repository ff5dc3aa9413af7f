import {
  addAccountEmail,
  createAnonymousAccount,
  refreshToken,
  verifySignInCode,
} from "@/services/api/account";
import { ApiError } from "@/services/api/api-error";
import { type ApiClient, createApiClient } from "@/services/api/client";
import type { EmailVerification, TokenResponse } from "@/services/api/types.generated";
import type { Services } from "@/services/services";

const TOKEN_REFRESH_AGE_MS = 30 * 24 * 60 * 60 * 1000;

interface StoredToken {
  token: string;
  issuedAtMs: number;
}

/** The tokens of the accounts on this phone, and the API clients that send them. */
export class Accounts {
  /** For the routes that need no token. */
  readonly publicApi: ApiClient;

  constructor(
    private readonly services: Services,
    private readonly isOnline: () => boolean,
  ) {
    this.publicApi = this.createApi(async () => ({}));
  }

  createApi(getHeaders: () => Promise<Record<string, string>>): ApiClient {
    return createApiClient({ ...this.services, isOnline: this.isOnline, getHeaders });
  }

  createAccountApi(accountId: string): ApiClient {
    return this.createApi(() => this.getHeaders(accountId));
  }

  async getHeaders(accountId: string): Promise<Record<string, string>> {
    const token = await this.getToken(accountId);
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async getToken(accountId: string): Promise<string | null> {
    return (await this.loadStoredToken(accountId))?.token ?? null;
  }

  /** Returns the id of the email's account, which the server creates if there is none. */
  async signIn(verification: EmailVerification): Promise<string> {
    return this.saveToken(await verifySignInCode(this.publicApi, verification));
  }

  /** Returns the id of a new account that has no email. */
  async signInAnonymously(): Promise<string> {
    return this.saveToken(await createAnonymousAccount(this.publicApi));
  }

  /** Returns `accountId`, or the id of the email's existing account, which absorbs this one. */
  async addEmail(accountId: string, verification: EmailVerification): Promise<string> {
    return this.saveToken(await addAccountEmail(this.createAccountApi(accountId), verification));
  }

  /** Returns the id of the token's account. */
  async saveToken({ accountId, token }: TokenResponse): Promise<string> {
    const storedToken: StoredToken = { token, issuedAtMs: Date.now() };
    await this.services.tokenStore.setItem(accountId, JSON.stringify(storedToken));
    return accountId;
  }

  deleteToken(accountId: string): Promise<void> {
    return this.services.tokenStore.deleteItem(accountId);
  }

  async refreshTokenIfDue(accountId: string): Promise<void> {
    const storedToken = await this.loadStoredToken(accountId);
    if (!storedToken || Date.now() - storedToken.issuedAtMs < TOKEN_REFRESH_AGE_MS) return;
    try {
      const { token } = await refreshToken(this.createAccountApi(accountId));
      await this.saveToken({ accountId, token });
    } catch (error) {
      // The old token stays valid until the next attempt, and the sync loop reports a revoked one.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  private async loadStoredToken(accountId: string): Promise<StoredToken | null> {
    return JSON.parse((await this.services.tokenStore.getItem(accountId)) ?? "null");
  }
}

import { z } from "zod";

import { type ApiClient, readValidBody } from "@/services/api/client";
import type {
  AccountLocale,
  AccountNoticeRecord,
  AccountProfile,
  AccountRecord,
  EmailVerification,
  TokenResponse,
  UpdateAccountRequest,
} from "@/types/api.generated";

const TOKEN_SCHEMA = z.object({ accountId: z.string(), token: z.string() });
const PROFILES_SCHEMA = z.array(z.object({ profile: z.object({}), barn: z.object({}) }));

export async function createAnonymousAccount(api: ApiClient): Promise<TokenResponse> {
  return readValidBody(await api.post<TokenResponse>("/auth/anonymous"), TOKEN_SCHEMA);
}

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.post("/auth/code", { email });
}

export async function verifySignInCode(
  api: ApiClient,
  verification: EmailVerification,
): Promise<TokenResponse> {
  return readValidBody(await api.post<TokenResponse>("/auth/verify", verification), TOKEN_SCHEMA);
}

export async function refreshToken(api: ApiClient): Promise<TokenResponse> {
  return readValidBody(await api.post<TokenResponse>("/auth/refresh"), TOKEN_SCHEMA);
}

export async function fetchAccount(api: ApiClient): Promise<AccountRecord> {
  return (await api.get<AccountRecord>("/account")).data;
}

export async function addAccountEmail(
  api: ApiClient,
  verification: EmailVerification,
): Promise<TokenResponse> {
  return readValidBody(await api.post<TokenResponse>("/account/email", verification), TOKEN_SCHEMA);
}

export async function fetchAccountProfiles(api: ApiClient): Promise<AccountProfile[]> {
  return readValidBody(await api.get<AccountProfile[]>("/profiles"), PROFILES_SCHEMA);
}

export async function updateAccount(
  api: ApiClient,
  request: UpdateAccountRequest,
): Promise<AccountRecord> {
  return (await api.patch<AccountRecord>("/account", request)).data;
}

export async function putAccountLocale(api: ApiClient, locale: AccountLocale): Promise<void> {
  await api.put("/account/locale", locale);
}

export async function fetchAccountNotices(api: ApiClient): Promise<AccountNoticeRecord[]> {
  // The erasure of a deleted profile waits for this request.
  const options = { "axios-retry": { retries: 0 } };
  return (await api.get<AccountNoticeRecord[]>("/account/notices", options)).data;
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.post("/auth/sign-out");
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete("/account");
}

import type { ApiClient } from "@/services/api/client";
import type {
  AccountProfile,
  AccountRecord,
  EmailVerification,
  TokenResponse,
  UpdateAccountRequest,
} from "@/types/api.generated";

export async function createAnonymousAccount(api: ApiClient): Promise<TokenResponse> {
  return (await api.post<TokenResponse>("/auth/anonymous")).data;
}

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.post("/auth/code", { email });
}

export async function verifySignInCode(
  api: ApiClient,
  verification: EmailVerification,
): Promise<TokenResponse> {
  return (await api.post<TokenResponse>("/auth/verify", verification)).data;
}

export async function refreshToken(api: ApiClient): Promise<TokenResponse> {
  return (await api.post<TokenResponse>("/auth/refresh")).data;
}

export async function fetchAccount(api: ApiClient): Promise<AccountRecord> {
  return (await api.get<AccountRecord>("/account")).data;
}

export async function addAccountEmail(
  api: ApiClient,
  verification: EmailVerification,
): Promise<TokenResponse> {
  return (await api.post<TokenResponse>("/account/email", verification)).data;
}

export async function fetchAccountProfiles(api: ApiClient): Promise<AccountProfile[]> {
  return (await api.get<AccountProfile[]>("/profiles")).data;
}

export async function updateAccount(
  api: ApiClient,
  request: UpdateAccountRequest,
): Promise<AccountRecord> {
  return (await api.patch<AccountRecord>("/account", request)).data;
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.post("/auth/sign-out");
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete("/account");
}

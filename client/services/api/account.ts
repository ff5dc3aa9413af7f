import type { ApiClient } from "@/services/api/client";
import type { AccountProfile, TokenResponse } from "@/services/api/types.generated";

export async function refreshToken(api: ApiClient): Promise<TokenResponse> {
  return (await api.post<TokenResponse>("/auth/refresh")).data;
}

export async function fetchAccountProfiles(api: ApiClient): Promise<AccountProfile[]> {
  return (await api.get<AccountProfile[]>("/profiles")).data;
}

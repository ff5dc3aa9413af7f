import type { ApiClient } from "@/services/api/client";
import type { AccountRecord, UpdateAccountRequest } from "@/services/api/types.generated";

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

import type { ApiClient } from "@/services/api/client";
import type { AccountProfile, DelegateList, NewInvitation } from "@/types/api.generated";

export async function fetchDelegates(api: ApiClient, profileId: string): Promise<DelegateList> {
  return (await api.get<DelegateList>(`/profiles/${profileId}/delegates`)).data;
}

export async function createInvitation(api: ApiClient, profileId: string): Promise<NewInvitation> {
  return (await api.post<NewInvitation>(`/profiles/${profileId}/invitations`)).data;
}

export async function deleteInvitations(api: ApiClient, profileId: string): Promise<void> {
  await api.delete(`/profiles/${profileId}/invitations`);
}

export async function acceptInvitation(api: ApiClient, code: string): Promise<AccountProfile> {
  return (await api.post<AccountProfile>("/invitations/accept", { code })).data;
}

export async function revokeDelegate(
  api: ApiClient,
  profileId: string,
  accountId: string,
): Promise<void> {
  await api.delete(`/profiles/${profileId}/delegates/${accountId}`);
}

export async function transferProfile(
  api: ApiClient,
  profileId: string,
  accountId: string,
): Promise<void> {
  await api.post(`/profiles/${profileId}/transfer`, { accountId });
}

// The barn's management of its members.
import type { ApiClient } from "@/services/api/client";
import type {
  ApprovalRequest,
  LinkRequest,
  NewProfile,
  NewRider,
  RemovalRequest,
} from "@/types/api.generated";

export async function approveRequest(
  api: ApiClient,
  profileId: string,
  request: ApprovalRequest,
): Promise<void> {
  await api.post(`/memberships/${profileId}/approve`, request);
}

export async function rejectRequest(api: ApiClient, profileId: string): Promise<void> {
  await api.post(`/memberships/${profileId}/reject`);
}

export async function removeMember(
  api: ApiClient,
  profileId: string,
  request: RemovalRequest,
): Promise<void> {
  await api.post(`/memberships/${profileId}/remove`, request);
}

export async function linkProfiles(
  api: ApiClient,
  profileId: string,
  request: LinkRequest,
): Promise<void> {
  await api.post(`/memberships/${profileId}/link`, request);
}

export async function addRider(api: ApiClient, rider: NewRider): Promise<void> {
  await api.post("/memberships/riders", rider);
}

export async function addRiders(api: ApiClient, riders: NewRider[]): Promise<void> {
  await api.post("/memberships/riders/batch", { riders });
}

export async function addOwnerTrainer(api: ApiClient, trainer: NewProfile): Promise<void> {
  await api.post("/memberships/owner-trainer", trainer);
}

export async function replaceJoinCode(api: ApiClient): Promise<void> {
  await api.post("/join-code");
}

import type { ApiClient } from "@/services/api/client";
import type {
  BarnPage,
  CategoryRecord,
  CreateBarnRequest,
  CreateBarnResponse,
  JoinRequest,
  MembershipRequest,
  paths,
  ProfileRecord,
} from "@/types/api.generated";

type BarnSearch = paths["/barns"]["get"]["parameters"]["query"];

export async function fetchBuiltInCategories(api: ApiClient): Promise<CategoryRecord[]> {
  return (await api.get<CategoryRecord[]>("/categories")).data;
}

export async function searchBarns(api: ApiClient, search: BarnSearch): Promise<BarnPage> {
  return (await api.get<BarnPage>("/barns", { params: search })).data;
}

export async function createBarn(
  api: ApiClient,
  request: CreateBarnRequest,
): Promise<CreateBarnResponse> {
  return (await api.post<CreateBarnResponse>("/barns", request)).data;
}

export async function joinBarn(api: ApiClient, request: JoinRequest): Promise<ProfileRecord> {
  return (await api.post<ProfileRecord>("/join", request)).data;
}

export async function requestMembership(
  api: ApiClient,
  request: MembershipRequest,
): Promise<ProfileRecord> {
  return (await api.post<ProfileRecord>("/memberships", request)).data;
}

export async function withdrawRequest(api: ApiClient, profileId: string): Promise<void> {
  await api.post(`/memberships/${profileId}/withdraw`);
}

export async function leaveBarn(api: ApiClient, profileId: string): Promise<void> {
  await api.post(`/memberships/${profileId}/leave`);
}

export async function deleteBarn(api: ApiClient, barnId: string): Promise<void> {
  await api.delete(`/barns/${barnId}`);
}

import type { ApiClient } from "@/services/api/client";
import type {
  BookingPage,
  CreateBookingsResponse,
  NewBooking,
  PullResponse,
  PushResponse,
} from "@/types/api.generated";
import type { Mutation } from "@/types/mutations";

const CONFIRMATION_TIMEOUT_MS = 3000;
// The sync loop has its own backoff.
const WITHOUT_RETRY = { "axios-retry": { retries: 0 } };

export async function fetchChanges(api: ApiClient, since: number): Promise<PullResponse> {
  return (await api.get<PullResponse>("/sync", { params: { since }, ...WITHOUT_RETRY })).data;
}

export async function fetchPastBookings(
  api: ApiClient,
  cursor: string | null,
): Promise<BookingPage> {
  return (await api.get<BookingPage>("/bookings", { params: { cursor }, ...WITHOUT_RETRY })).data;
}

export async function postMutations(api: ApiClient, mutations: Mutation[]): Promise<PushResponse> {
  return (await api.post<PushResponse>("/sync", { mutations })).data;
}

export async function postBookings(
  api: ApiClient,
  bookings: NewBooking[],
): Promise<CreateBookingsResponse> {
  const options = { timeout: CONFIRMATION_TIMEOUT_MS };
  return (await api.post<CreateBookingsResponse>("/bookings", { bookings }, options)).data;
}

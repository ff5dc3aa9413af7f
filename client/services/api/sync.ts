import { z } from "zod";

import { type ApiClient, readValidBody } from "@/services/api/client";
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

const REVISION_SCHEMA = z.object({ revision: z.int().nonnegative() });
const LIST_SCHEMA = z.custom(Array.isArray);
const PULL_SCHEMA = REVISION_SCHEMA.extend({
  isSnapshot: z.boolean(),
  serverTime: z.iso.datetime({ offset: true }),
  profiles: LIST_SCHEMA,
  bookings: LIST_SCHEMA,
  removedIds: LIST_SCHEMA,
});
const PAGE_SCHEMA = z.object({ items: LIST_SCHEMA, nextCursor: z.string().nullable() });
const PUSH_SCHEMA = REVISION_SCHEMA.extend({
  results: z.array(z.object({ id: z.string(), status: z.string(), conflicts: LIST_SCHEMA })),
});

export async function fetchChanges(api: ApiClient, since: number): Promise<PullResponse> {
  const response = await api.get<PullResponse>("/sync", { params: { since }, ...WITHOUT_RETRY });
  return readValidBody(response, PULL_SCHEMA);
}

export async function fetchPastBookings(
  api: ApiClient,
  cursor: string | null,
): Promise<BookingPage> {
  const response = await api.get<BookingPage>("/bookings", {
    params: { cursor },
    ...WITHOUT_RETRY,
  });
  return readValidBody(response, PAGE_SCHEMA);
}

export async function postMutations(api: ApiClient, mutations: Mutation[]): Promise<PushResponse> {
  const schema = PUSH_SCHEMA.refine(
    ({ results }) => mutations.every(({ id }, index) => results[index]?.id === id),
    "results must have an entry for each mutation",
  );
  return readValidBody(await api.post<PushResponse>("/sync", { mutations }), schema);
}

export async function postBookings(
  api: ApiClient,
  bookings: NewBooking[],
): Promise<CreateBookingsResponse> {
  const options = { timeout: CONFIRMATION_TIMEOUT_MS };
  const response = await api.post<CreateBookingsResponse>("/bookings", { bookings }, options);
  return readValidBody(response, REVISION_SCHEMA);
}

import { QueryCache, QueryClient, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { ApiError } from "@/lib/core/api-error";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // SQLite needs no connection, and the API client has its own retries and offline error.
    defaultOptions: { queries: { networkMode: "always", retry: false, gcTime: 0 } },
    queryCache: new QueryCache({
      onError: (error) => {
        // Any other error is a defect, which the crash reporter receives as an unhandled rejection.
        if (!(error instanceof ApiError)) void Promise.reject(error);
      },
    }),
  });
}

/** Runs the queries again whose key starts with `["replica", profileId]`. */
export function invalidateReplicaQueries(queryClient: QueryClient, profileId: string): void {
  const filters = { queryKey: ["replica", profileId] };
  // `invalidateQueries` would not restart a first read that began before the change.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

/** Guards `onEndReached`, which a list calls again after each render that gives it new data. */
export function canFetchNextPage(query: UseInfiniteQueryResult): boolean {
  return query.hasNextPage && !query.isFetching && !query.isError;
}

import { onlineManager, QueryObserver } from "@tanstack/react-query";

import { createQueryClient, invalidateReplicaQueries } from "@/services/query-client";

afterEach(() => onlineManager.setOnline(true));

/** Observes a query of "emma" whose first read returns "stale" and whose later ones "current". */
function observeReplicaQuery() {
  const queryClient = createQueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ["replica", "emma", "history"],
    queryFn: jest.fn().mockResolvedValueOnce("stale").mockResolvedValue("current"),
  });
  observer.subscribe(jest.fn());
  return { queryClient, observer };
}

test("runs a query while offline", async () => {
  onlineManager.setOnline(false);

  const { observer } = observeReplicaQuery();
  await jest.runAllTimersAsync();

  expect(observer.getCurrentResult().isSuccess).toBe(true);
});

test("restarts a first read that began before the profile's change", async () => {
  const { queryClient, observer } = observeReplicaQuery();

  invalidateReplicaQueries(queryClient, "emma");
  await jest.runAllTimersAsync();

  expect(observer.getCurrentResult().data).toBe("current");
});

test("does not read again after another profile's change", async () => {
  const { queryClient, observer } = observeReplicaQuery();

  invalidateReplicaQueries(queryClient, "sarah");
  await jest.runAllTimersAsync();

  expect(observer.options.queryFn).toHaveBeenCalledTimes(1);
});

import { listFailedMutations } from "@/lib/sync/queue";
import { buildProfile, buildRecords } from "@/testing/builders";
import { installProfile } from "@/testing/fake-phone";
import { ErrorReply } from "@/testing/fake-server";
import {
  advancePastBackoff,
  buildSaveHorse,
  launchRuntime,
  launchSyncedPhone,
  listHorseNames,
} from "@/testing/launch-runtime";

type SyncedPhone = Awaited<ReturnType<typeof launchSyncedPhone>>;

function failNextPush({ phone, syncServer }: SyncedPhone, reply: ErrorReply) {
  const handlePush = jest.fn(async ({ body }) => syncServer.pushMutations(body.mutations));
  phone.server.setRoute("POST /sync", handlePush.mockRejectedValueOnce(reply));
}

test("a queued change survives a restart", async () => {
  const { phone, session, stopLifecycle } = await launchSyncedPhone({ isOnline: false });
  await session.enqueueMutations(buildSaveHorse("Juniper"));
  stopLifecycle();

  const { getState } = await launchRuntime(phone);

  expect(listHorseNames(getState().records)).toEqual(["Juniper"]);
});

test("reconnecting sends the queue", async () => {
  const { phone, session, syncServer } = await launchSyncedPhone({ isOnline: false });
  await session.enqueueMutations(buildSaveHorse("Juniper"));

  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listHorseNames(syncServer.records)).toEqual(["Juniper"]);
});

test("after one 503 the queue drains with no user action", async () => {
  const syncedPhone = await launchSyncedPhone();
  failNextPush(syncedPhone, new ErrorReply(503, { code: "service_unavailable" }));

  await syncedPhone.session.enqueueMutations(buildSaveHorse("Juniper"));
  await advancePastBackoff();

  expect(syncedPhone.getState().queue).toEqual([]);
  expect(listHorseNames(syncedPhone.syncServer.records)).toEqual(["Juniper"]);
});

test("a queue of valid, invalid, valid applies both valid mutations", async () => {
  const syncedPhone = await launchSyncedPhone();
  const fieldErrors = [{ field: "mutations.1.saveHorse.payload.name", message: "too long" }];
  failNextPush(syncedPhone, new ErrorReply(422, { code: "validation_failed", fieldErrors }));

  await syncedPhone.session.enqueueMutations(...["Atlas", "Invalid", "Willow"].map(buildSaveHorse));
  await syncedPhone.session.requestSync();

  expect(listHorseNames(syncedPhone.syncServer.records)).toEqual(["Atlas", "Willow"]);
});

test.each(["rejected", "superseded"] as const)(
  "a %s change is rolled back and reported",
  async (status) => {
    const { session, syncServer, getState } = await launchSyncedPhone();
    syncServer.findRefusal = () => ({ status });

    await session.enqueueMutations(buildSaveHorse("Juniper"));
    await session.requestSync();

    expect(getState().records.horses).toEqual([]);
    expect(listFailedMutations(getState().queue)).toMatchObject([{ outcome: { status } }]);
  },
);

test("an applied change stays on screen while the pull that follows it fails", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  phone.server.setError("GET /sync", 503, { code: "service_unavailable" });

  await session.enqueueMutations(buildSaveHorse("Juniper"));
  await session.requestSync();

  expect(listHorseNames(getState().records)).toEqual(["Juniper"]);
});

test("a horse added, synced and deleted at once stays deleted", async () => {
  const { session, getState } = await launchSyncedPhone();

  await session.enqueueMutations(buildSaveHorse("Juniper"));
  await session.enqueueMutations({ type: "deleteHorse", payload: { horseId: "Juniper" } });
  await session.requestSync();

  expect(getState().records.horses).toEqual([]);
});

test.each(["member_expired", "barn_expired"] as const)(
  "on %s the queue is kept but not shown as saved",
  async (code) => {
    const { phone, session, getState } = await launchSyncedPhone();
    phone.server.setError("POST /sync", 403, { code });

    await session.enqueueMutations(buildSaveHorse("Juniper"));
    await session.requestSync();

    expect(getState().queue).toMatchObject([{ outcome: null }]);
    expect(getState().records.horses).toEqual([]);
  },
);

test("a queue blocked by expiry is sent after renewal", async () => {
  const syncedPhone = await launchSyncedPhone();
  failNextPush(syncedPhone, new ErrorReply(403, { code: "member_expired" }));
  await syncedPhone.session.enqueueMutations(buildSaveHorse("Juniper"));
  await advancePastBackoff();

  await syncedPhone.session.requestSync();

  expect(listHorseNames(syncedPhone.getState().records)).toEqual(["Juniper"]);
});

test("a mutation that always causes status 500 is rejected, and the others are sent", async () => {
  const { phone, session, syncServer, getState } = await launchSyncedPhone();
  phone.server.setRoute("POST /sync", ({ body }) => {
    if (JSON.stringify(body).includes("Faulty"))
      throw new ErrorReply(500, { code: "internal_error" });
    return syncServer.pushMutations(body.mutations);
  });

  await session.enqueueMutations(...["Atlas", "Faulty", "Willow"].map(buildSaveHorse));
  await advancePastBackoff();

  expect(listHorseNames(syncServer.records)).toEqual(["Atlas", "Willow"]);
  expect(getState().queue).toMatchObject([
    { mutation: buildSaveHorse("Faulty"), outcome: { code: "internal_error" } },
  ]);
});

test("a long outage rejects nothing", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  phone.server.setError("POST /sync", 503, { code: "service_unavailable" });

  await session.enqueueMutations(buildSaveHorse("Juniper"));
  await advancePastBackoff();

  expect(getState().queue).toMatchObject([{ outcome: null }]);
});

test("a retry of a mutation that failed on the server is applied", async () => {
  const { session, syncServer } = await launchSyncedPhone();
  syncServer.findRefusal = jest
    .fn()
    .mockReturnValueOnce({ status: "rejected", code: "internal_error" });
  const [mutationId = ""] = await session.enqueueMutations(buildSaveHorse("Juniper"));
  await session.requestSync();

  await session.retryMutation(mutationId);

  expect(listHorseNames(syncServer.records)).toEqual(["Juniper"]);
});

describe.each([null, {}, { revision: 2, results: [] }])("the malformed body %j", (body) => {
  test.each(["POST /sync", "GET /sync"])("of %s is a failure that is retried", async (route) => {
    const { phone, session, getState } = await launchSyncedPhone();
    const handleRequest = jest.fn(() => body);
    phone.server.setRoute(route, handleRequest);

    await session.enqueueMutations(buildSaveHorse("Juniper"));
    await jest.advanceTimersByTimeAsync(1000);

    expect(handleRequest).toHaveBeenCalledTimes(2);
    expect(getState()).toMatchObject({
      syncStatus: "failed",
      records: { horses: [{ name: "Juniper" }] },
    });
  });
});

test("a long queue is sent in requests of at most 200 mutations", async () => {
  const { phone, session } = await launchSyncedPhone();

  await session.enqueueMutations(
    ...Array.from({ length: 201 }, (_, index) => buildSaveHorse(`Horse ${index}`)),
  );
  await session.requestSync();

  expect(phone.server.listRequests("POST /sync").map(({ body }) => body.mutations.length)).toEqual([
    200, 1,
  ]);
});

test("a change queued by one profile is sent as that profile after a switch to another", async () => {
  const { phone, runtime, session } = await launchSyncedPhone({ isOnline: false });
  const trainer = buildProfile({ id: "sarah", role: "trainer", accountId: "other-account" });
  await installProfile(runtime, "sarah", buildRecords({ profiles: [trainer] }));
  await session.enqueueMutations(buildSaveHorse("Juniper"));
  await runtime.activateProfile("sarah");

  phone.setOnline(true);
  await session.requestSync();

  expect(phone.server.listRequests("POST /sync")).toMatchObject([
    { headers: { Authorization: "Bearer token-of-account", "X-Profile-Id": "emma" } },
  ]);
});

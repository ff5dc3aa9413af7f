import { millisecondsInHour } from "date-fns/constants";

import { createRuntime } from "@/services/runtime";
import {
  buildBarn,
  buildBooking,
  buildHorse,
  buildProfile,
  buildPullResponse,
  buildRecords,
} from "@/testing/builders";
import { NOW_MS } from "@/testing/dates";
import { ErrorReply } from "@/testing/fake-server";
import {
  advancePastBackoff,
  buildSaveHorse,
  launchRuntime,
  launchSyncedPhone,
  listHorseNames,
} from "@/testing/launch-runtime";

test("the pull runs although the push failed", async () => {
  const { phone, session, syncServer, getState } = await launchSyncedPhone();
  phone.server.setError("POST /sync", 500, { code: "internal_error" });
  syncServer.records = buildRecords({ horses: [buildHorse({ name: "Atlas" })] });

  await session.enqueueMutations(buildSaveHorse("Juniper"));
  await session.requestSync();

  expect(listHorseNames(getState().records)).toEqual(["Atlas", "Juniper"]);
});

test("a revision signal starts a pull", async () => {
  const { phone, syncServer, getState } = await launchSyncedPhone();
  syncServer.records = buildRecords({ horses: [buildHorse({ name: "Atlas" })] });

  phone.sockets[0]?.onmessage({ data: '{"revision": 2}' });
  await jest.advanceTimersByTimeAsync(0);

  expect(listHorseNames(getState().records)).toEqual(["Atlas"]);
});

test("a closed socket is reopened", async () => {
  const { phone } = await launchSyncedPhone();

  phone.sockets[0]?.onclose();
  await advancePastBackoff();

  expect(phone.sockets).toHaveLength(2);
});

test("a revoked token keeps the queue while the user signs in again", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  phone.server.setError("POST /sync", 401, { code: "invalid_token" });
  phone.server.setError("GET /sync", 401, { code: "invalid_token" });

  await session.enqueueMutations(buildSaveHorse("Juniper"));
  await session.requestSync();

  expect(getState()).toMatchObject({ syncStatus: "signedOut", queue: [{ outcome: null }] });
});

test.each(["account_deleted", "profile_deleted"] as const)(
  "%s erases the local copy",
  async (code) => {
    const { phone, session } = await launchSyncedPhone();
    phone.server.setError("GET /sync", 410, { code });

    await session.requestSync();

    const { database } = await createRuntime(phone.services);
    expect(await database.queryRows("SELECT id FROM records", [])).toEqual([]);
  },
);

test("a removed profile keeps only its own record and the barn's card", async () => {
  const { phone, runtime, session } = await launchSyncedPhone();
  const profiles = [buildProfile({ id: "emma", state: "removed" })];
  phone.server.setRoute("GET /sync", () =>
    buildPullResponse({ revision: 0, isSnapshot: true, barn: buildBarn(), profiles }),
  );

  await session.requestSync();

  expect(await runtime.database.queryRows("SELECT id FROM records ORDER BY id", [])).toEqual([
    { id: "emma" },
    { id: "maple" },
  ]);
});

test("an incremental pull is the same after a restart", async () => {
  const { phone, session, stopLifecycle } = await launchSyncedPhone();
  phone.server.setRoute("GET /sync", () =>
    buildPullResponse({ revision: 2, horses: [buildHorse()], removedIds: ["arena"] }),
  );
  await session.requestSync();
  stopLifecycle();
  phone.setOnline(false);

  const { getState } = await launchRuntime(phone);

  expect(getState().records).toMatchObject({ horses: [{ name: "Juniper" }], venues: [] });
});

test("a response with an unknown field or collection is applied", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  const horses = [{ ...buildHorse(), breed: "Connemara" }];
  phone.server.setRoute("GET /sync", () => ({
    ...buildPullResponse({ revision: 2, horses }),
    invoices: [{ total: 1 }],
  }));

  await session.requestSync();

  expect(getState()).toMatchObject({
    syncStatus: "ok",
    records: { horses: [{ name: "Juniper" }] },
  });
});

test("an interrupted backfill continues from its cursor after a restart", async () => {
  const { phone, session, stopLifecycle } = await launchSyncedPhone();
  phone.server.setRoute("GET /bookings", ({ params }) => {
    if (params.cursor) throw new ErrorReply(503, { code: "service_unavailable" });
    phone.server.setRoute("GET /sync", () => buildPullResponse());
    return { items: [buildBooking({ date: "2026-06-01" })], nextCursor: "page-2" };
  });
  await session.requestSync();
  stopLifecycle();
  const earlierRequestCount = phone.server.listRequests("GET /bookings").length;

  await launchRuntime(phone);

  expect(phone.server.listRequests("GET /bookings")[earlierRequestCount]?.params).toEqual({
    cursor: "page-2",
  });
});

describe("a backfill of ten pages", () => {
  async function startBackfill() {
    const { phone, session, getState } = await launchSyncedPhone();
    phone.server.setRoute("GET /bookings", ({ params }) => {
      phone.server.setRoute("GET /sync", () => buildPullResponse());
      const pageNumber = Number(params.cursor ?? 1);
      return { items: [], nextCursor: pageNumber < 10 ? String(pageNumber + 1) : null };
    });
    await session.requestSync();
    return () => getState().deviceProfile.backfill;
  }

  test("does not delay requestSync", async () => {
    const getBackfill = await startBackfill();

    expect(getBackfill()).not.toBeNull();
  });

  test("finishes without another call of requestSync", async () => {
    const getBackfill = await startBackfill();

    await jest.advanceTimersByTimeAsync(0);

    expect(getBackfill()).toBeNull();
  });
});

test("a change is dated by the server's clock on a phone that is an hour slow", async () => {
  const { phone, session, syncServer } = await launchSyncedPhone();
  const serverTime = new Date(NOW_MS + millisecondsInHour).toISOString();
  phone.server.setRoute("GET /sync", () => buildPullResponse({ serverTime }));
  await session.requestSync();

  await session.enqueueMutations(buildSaveHorse("Juniper"));
  await session.requestSync();

  expect(syncServer.appliedMutations).toMatchObject([{ updatedAt: serverTime }]);
});

import { readdirSync, readFileSync } from "node:fs";

import type { BarnRecords } from "@/lib/core/records";
import { createRuntime } from "@/services/runtime";
import { buildBooking, buildGroupClass, buildHorse, buildRecords } from "@/testing/builders";
import { createFakePhone, type FakePhone } from "@/testing/fake-phone";
import { launchRuntime } from "@/testing/launch-runtime";
import { SyncServer } from "@/testing/sync-server";

const DUMP_DIRECTORY = "client/services/database/released";

async function restoreDump(fileName: string, { isOnline = false } = {}) {
  const phone = await createFakePhone({ isOnline });
  const connection = await phone.services.openDatabase();
  await connection.execAsync(readFileSync(`${DUMP_DIRECTORY}/${fileName}`, "utf8"));
  return phone;
}

async function openDump(fileName: string) {
  return createRuntime((await restoreDump(fileName)).services);
}

function listPulledRevisions({ server }: FakePhone) {
  return server.listRequests("GET /sync").map(({ params }) => params.since);
}

function listFieldPaths(records: BarnRecords) {
  return Object.entries(records).flatMap(([collection, value]) =>
    Object.keys([value].flat()[0] ?? {}).map((field) => `${collection}.${field}`),
  );
}

describe.each(readdirSync(DUMP_DIRECTORY))("the database in %s", (fileName) => {
  test("opens with its records and its unsent change", async () => {
    const runtime = await openDump(fileName);

    expect(runtime.findSession("emma")?.store.getState().records).toMatchObject({
      barn: { name: "Maple Stables" },
      horses: [{ name: "Juniper" }],
      groupClasses: [{ title: "Pony club" }],
      bookings: [{ id: "lesson", note: "Not sent before the update" }],
    });
  });

  test("loads every stored record", async () => {
    const phone = await restoreDump(fileName);
    const connection = await phone.services.openDatabase();
    const rows = await connection.getAllAsync<{ id: string }>("SELECT id FROM records", []);

    const { getState } = await launchRuntime(phone);

    const records = Object.values(getState().confirmedRecords).flatMap((value) => value ?? []);
    expect(records.map(({ id }) => id).sort()).toEqual(rows.map(({ id }) => id).sort());
  });

  test("gives each record every field of the current version", async () => {
    const { getState } = await launchRuntime(await restoreDump(fileName));
    const currentRecords = buildRecords({
      horses: [buildHorse()],
      bookings: [buildBooking()],
      groupClasses: [buildGroupClass()],
    });
    const storedPaths = listFieldPaths(getState().confirmedRecords);

    expect(listFieldPaths(currentRecords).filter((path) => !storedPaths.includes(path))).toEqual(
      [],
    );
  });

  test("opens with its preferences", async () => {
    const runtime = await openDump(fileName);

    expect(runtime.store.getState().preferences.reminderLeadMinutes).toBe(30);
  });
});

test.each([
  { fileName: "1.0.0.sql", baseRevision: undefined },
  { fileName: "1.1.0.sql", baseRevision: 2 },
])(
  "the unsent change in $fileName is sent as it was written",
  async ({ fileName, baseRevision }) => {
    const phone = await restoreDump(fileName, { isOnline: true });
    const syncServer = new SyncServer(phone.server);

    await launchRuntime(phone);

    expect(syncServer.appliedMutations).toEqual([
      {
        id: "92a94923-abbe-43ea-9915-e7cd73ac1788",
        type: "updateBookingNote",
        payload: { bookingId: "lesson", note: "Not sent before the update" },
        updatedAt: "2027-01-11T13:00:00.000Z",
        baseRevision,
      },
    ]);
  },
);

test("an upgraded database takes one snapshot, also if the first launch was offline", async () => {
  const phone = await restoreDump("1.0.0.sql");
  const syncServer = new SyncServer(phone.server);
  (await launchRuntime(phone)).stopLifecycle();
  phone.setOnline(true);

  const { session } = await launchRuntime(phone);
  await session.requestSync();

  expect(listPulledRevisions(phone)).toEqual([0, syncServer.revision]);
});

test("a change that release 1.1.0 stored as rejected keeps its error code", async () => {
  const runtime = await openDump("1.1.0.sql");

  expect(runtime.findSession("emma")?.store.getState().queue[0]).toMatchObject({
    mutation: { type: "saveHorse", payload: { name: "Pepper" } },
    outcome: { status: "rejected", code: "limit_reached" },
  });
});

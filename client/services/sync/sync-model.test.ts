// Runs the sync loop through random changes, faults and restarts. MODEL_SEED_COUNT sets how many.
import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";

import { listFailedMutations } from "@/lib/sync/queue";
import type { SqlConnection } from "@/services/database/database";
import { startLifecycle } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";
import { buildRecords } from "@/testing/builders";
import { createFakePhone, type FakePhone, installProfile } from "@/testing/fake-phone";
import { ErrorReply } from "@/testing/fake-server";
import { advancePastBackoff, buildSaveHorse, listHorseNames } from "@/testing/launch-runtime";
import { SyncServer } from "@/testing/sync-server";
import type { MutationDraft } from "@/types/mutations";

const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 50);
const TIMEOUT_MS = 60_000 + SEED_COUNT * 1000;
const INVALID_NAME = "Invalid";

const STEPS = array(
  record({
    action: constantFrom(
      "save",
      "delete",
      "saveInvalid",
      "saveElsewhere",
      "goOffline",
      "goOnline",
      "loseRequest",
      "loseResponse",
      "restart",
      "wait",
    ),
    horseIndex: nat(2),
    // How far the sync loop gets before the next step, so that a restart can fall on any await.
    microtaskCount: nat(150),
  }),
  { minLength: 5, maxLength: 30, size: "max" },
);

/** Starts the app as a process whose I/O stops permanently, in mid-transaction too, when it is killed. */
async function startProcess({ services }: FakePhone) {
  const connection = await services.openDatabase();
  let isKilled = false;
  let isInTransaction = false;
  const runUnlessKilled = <T>(operation: () => Promise<T>) =>
    isKilled ? new Promise<T>(() => undefined) : operation();
  const executeStatement = (source: string) =>
    runUnlessKilled(() => {
      if (source === "BEGIN" || source === "COMMIT") isInTransaction = source === "BEGIN";
      return connection.execAsync(source);
    });
  const killableConnection: SqlConnection = {
    execAsync: executeStatement,
    runAsync: (source, parameters) =>
      runUnlessKilled(() => connection.runAsync(source, parameters)),
    getAllAsync: (source, parameters) =>
      runUnlessKilled(() => connection.getAllAsync(source, parameters)),
    withTransactionAsync: (task) =>
      executeStatement("BEGIN")
        .then(task)
        .then(() => executeStatement("COMMIT")),
  };
  const runtime = await createRuntime({
    ...services,
    openDatabase: async () => killableConnection,
    network: {
      ...services.network,
      httpAdapter: (config) => runUnlessKilled(() => services.network.httpAdapter(config)),
    },
  });
  const session =
    runtime.findSession("emma") ?? (await installProfile(runtime, "emma", buildRecords()));
  const stopLifecycle = startLifecycle(runtime);

  async function killProcess() {
    isKilled = true;
    stopLifecycle();
    if (isInTransaction) await connection.execAsync("ROLLBACK");
  }

  return { session, killProcess };
}

/** Makes each fault in the returned list break one later sync request. */
function injectFaults({ server }: FakePhone, syncServer: SyncServer) {
  const faults: ("loseRequest" | "loseResponse")[] = [];
  function handleWithFault(handleRequest: () => unknown) {
    const fault = faults.shift();
    const response = fault === "loseRequest" ? undefined : handleRequest();
    if (fault) throw new ErrorReply(504, {});
    return response;
  }
  server.setRoute("GET /sync", () => handleWithFault(() => syncServer.pullChanges()));
  server.setRoute("POST /sync", ({ body }) =>
    handleWithFault(() => syncServer.pushMutations(body.mutations)),
  );
  return faults;
}

test(
  "every change takes effect once and in order, or is reported, and the phone converges",
  () =>
    assert(
      asyncProperty(STEPS, async (steps) => {
        const phone = await createFakePhone({ isOnline: true });
        const syncServer = new SyncServer(phone.server);
        syncServer.findRefusal = ({ payload }) =>
          "name" in payload && payload.name === INVALID_NAME ? { status: "rejected" } : undefined;
        const faults = injectFaults(phone, syncServer);
        let app = await startProcess(phone);
        const validDrafts: MutationDraft[] = [];

        for (const [index, { action, horseIndex, microtaskCount }] of steps.entries()) {
          const horseId = `Horse ${horseIndex}`;
          if (action === "save" || action === "delete") {
            const draft: MutationDraft =
              action === "save"
                ? buildSaveHorse(horseId)
                : { type: "deleteHorse", payload: { horseId } };
            validDrafts.push(draft);
            await app.session.enqueueMutations(draft);
          } else if (action === "saveInvalid") {
            await app.session.enqueueMutations(buildSaveHorse(INVALID_NAME));
          } else if (action === "saveElsewhere") {
            syncServer.pushMutations([
              { ...buildSaveHorse(horseId), id: `elsewhere-${index}`, updatedAt: "" },
            ]);
            phone.sockets
              .at(-1)
              ?.onmessage({ data: JSON.stringify({ revision: syncServer.revision }) });
          } else if (action === "goOffline" || action === "goOnline") {
            phone.setOnline(action === "goOnline");
          } else if (action === "restart") {
            await app.killProcess();
            app = await startProcess(phone);
          } else if (action === "wait") {
            await jest.advanceTimersByTimeAsync(2000);
          } else {
            faults.push(action);
          }
          for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
        }
        await jest.advanceTimersByTimeAsync(0);
        faults.length = 0;
        phone.setOnline(true);
        await advancePastBackoff();
        await app.killProcess();

        const { queue, records } = app.session.store.getState();
        const ownMutations = syncServer.appliedMutations.filter(
          ({ id }) => !id.startsWith("elsewhere"),
        );
        expect(ownMutations).toMatchObject(validDrafts);
        expect(queue).toEqual(listFailedMutations(queue));
        expect(queue).toHaveLength(steps.filter(({ action }) => action === "saveInvalid").length);
        expect(listHorseNames(records)).toEqual(listHorseNames(syncServer.records));
      }),
      { seed: 1, numRuns: SEED_COUNT },
    ),
  TIMEOUT_MS,
);

import type { SqlConnection } from "@/services/database/database";
import { startLifecycle } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";
import { buildRecords } from "@/testing/builders";
import { type FakePhone, installProfile } from "@/testing/fake-phone";

/** Starts the app as a process whose I/O stops permanently, in mid-transaction too, when it is killed. */
export async function startProcess({ services }: FakePhone) {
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

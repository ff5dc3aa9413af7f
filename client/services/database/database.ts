import { Mutex } from "async-mutex";

import { MIGRATIONS } from "@/services/database/migrations";

// An earlier version advanced its revision past the collections that it did not store.
const REQUIRE_SNAPSHOT_SQL =
  "UPDATE device_profiles SET data = json_set(data, '$.isSnapshotRequired', json('true'))";

export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync: (source: string) => Promise<void>;
  runAsync: (source: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(source: string, parameters: SqlValue[]) => Promise<Row[]>;
  withTransactionAsync: (task: () => Promise<void>) => Promise<void>;
}

/** Serializes access, because statements on one connection join whichever transaction is open. */
export class Database {
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqlConnection) {}

  queryRows<Row>(source: string, parameters: SqlValue[]): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.connection.getAllAsync<Row>(source, parameters));
  }

  runTransaction(task: (connection: SqlConnection) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.connection.withTransactionAsync(() => task(this.connection)),
    );
  }
}

export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync("PRAGMA foreign_keys = ON");
  const database = new Database(connection);
  const [row] = await database.queryRows<{ user_version: number }>("PRAGMA user_version", []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version++) {
    await database.runTransaction(() =>
      connection.execAsync(
        `${MIGRATIONS[version]}; ${REQUIRE_SNAPSHOT_SQL}; PRAGMA user_version = ${version + 1}`,
      ),
    );
  }
  return database;
}

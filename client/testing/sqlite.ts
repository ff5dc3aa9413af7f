import initializeSqlJs from "sql.js";

import type { SqlConnection, SqlValue } from "@/services/database/database";

/** Opens an in-memory database on real SQLite, compiled to WebAssembly. */
export async function openTestDatabase(): Promise<SqlConnection> {
  const database = new (await initializeSqlJs()).Database();
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),

    async getAllAsync(source: string, parameters: SqlValue[]) {
      const { columns = [], values = [] } = database.exec(source, parameters)[0] ?? {};
      return values.map((row) => {
        const entries = columns.map((column, index) => [column, row[index]]);
        return Object.fromEntries(entries);
      });
    },

    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };
}

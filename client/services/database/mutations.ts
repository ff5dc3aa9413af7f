import type { QueuedMutation } from "@/lib/sync/queue";
import type { Database, SqlConnection } from "@/services/database/database";

export async function loadQueue(database: Database, profileId: string): Promise<QueuedMutation[]> {
  const rows = await database.queryRows<{ mutation: string; outcome: string }>(
    "SELECT mutation, outcome FROM mutations WHERE profile_id = ? ORDER BY sequence",
    [profileId],
  );
  return rows.map((row) => ({
    mutation: JSON.parse(row.mutation),
    outcome: JSON.parse(row.outcome),
  }));
}

/** Writes the difference between `storedQueue` and `queue`. */
export async function saveQueue(
  connection: SqlConnection,
  profileId: string,
  storedQueue: QueuedMutation[],
  queue: QueuedMutation[],
): Promise<void> {
  await connection.runAsync(
    "DELETE FROM mutations WHERE profile_id = ? AND id NOT IN (SELECT value FROM json_each(?))",
    [profileId, JSON.stringify(queue.map(({ mutation }) => mutation.id))],
  );
  const storedItems = new Set(storedQueue);
  for (const { mutation, outcome } of queue.filter((item) => !storedItems.has(item))) {
    await connection.runAsync(
      `INSERT INTO mutations (profile_id, id, mutation, outcome) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET outcome = excluded.outcome`,
      [profileId, mutation.id, JSON.stringify(mutation), JSON.stringify(outcome)],
    );
  }
}

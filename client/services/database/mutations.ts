import type { QueueItem } from "@/lib/sync/queue";
import type { Database, SqlConnection } from "@/services/database/database";

export async function loadQueue(database: Database, profileId: string): Promise<QueueItem[]> {
  const rows = await database.queryRows<{ data: string }>(
    "SELECT data FROM mutations WHERE profile_id = ? ORDER BY sequence",
    [profileId],
  );
  return rows.map(({ data }) => JSON.parse(data));
}

/** Writes the difference between `storedQueue` and `queue`. */
export async function saveQueue(
  connection: SqlConnection,
  profileId: string,
  storedQueue: QueueItem[],
  queue: QueueItem[],
): Promise<void> {
  const ids = queue.map(({ mutation }) => mutation.id);
  const idSet = new Set(ids);
  const keptItems = storedQueue.filter(({ mutation }) => idSet.has(mutation.id));
  // Rows load in the order of insertion, so those from the first new or moved one on are inserted.
  const movedIndex = keptItems.findIndex(({ mutation }, index) => mutation.id !== ids[index]);
  const unmovedCount = movedIndex === -1 ? keptItems.length : movedIndex;
  await connection.runAsync(
    "DELETE FROM mutations WHERE profile_id = ? AND id NOT IN (SELECT value FROM json_each(?))",
    [profileId, JSON.stringify(ids.slice(0, unmovedCount))],
  );
  for (const [index, item] of queue.entries()) {
    if (index < unmovedCount && item === keptItems[index]) continue;
    await connection.runAsync(
      `INSERT INTO mutations (profile_id, id, data) VALUES (?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
      [profileId, item.mutation.id, JSON.stringify(item)],
    );
  }
}

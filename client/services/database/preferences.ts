import type { Database } from "@/services/database/database";
import type { Preferences } from "@/stores/device-store";

const DEFAULT_PREFERENCES: Preferences = {
  notificationsEnabled: null,
  reminderLeadMinutes: 120,
  boardLayout: { view: "rides", grouping: "trainer" },
  deletedProfiles: [],
  removedProfileIds: [],
};

export async function loadPreferences(database: Database): Promise<Preferences> {
  const rows = await database.queryRows<{ name: string; value: string }>(
    "SELECT name, value FROM preferences",
    [],
  );
  return {
    ...DEFAULT_PREFERENCES,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  };
}

export function savePreferences(database: Database, changes: Partial<Preferences>): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const [name, value] of Object.entries(changes)) {
      await connection.runAsync("REPLACE INTO preferences (name, value) VALUES (?, ?)", [
        name,
        JSON.stringify(value),
      ]);
    }
  });
}

import type { Profile } from "@/lib/records";
import type { Database } from "@/services/database/database";

export interface DeletedProfile extends Pick<Profile, "id" | "displayName" | "role"> {
  barnName: string;
}

/** The settings of this phone, shared by its profiles. */
export interface Preferences {
  /** Null until the user has been asked. */
  notificationsEnabled: boolean | null;
  reminderLeadMinutes: number;
  /** Profiles that the server deleted, until the user dismisses their notices. */
  deletedProfiles: DeletedProfile[];
}

const DEFAULT_PREFERENCES: Preferences = {
  notificationsEnabled: null,
  reminderLeadMinutes: 120,
  deletedProfiles: [],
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

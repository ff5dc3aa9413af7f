import type { Database, SqlConnection } from "@/services/database/database";

/** What this phone keeps about one of its profiles, apart from the barn's records. */
export interface DeviceProfile {
  profileId: string;
  accountId: string;
  /** The profile with the latest value is the active one. */
  lastUsedAtMs: number;
  inboxReadAtMs: number;
  dismissedPromptIds: string[];
  /** Null until the first pull. */
  revision: number | null;
  /** The next page of past bookings to fetch; null once all have arrived. */
  backfill: { cursor: string | null } | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** True while the server refuses the queue because access has expired. */
  isQueueBlocked: boolean;
}

export async function loadDeviceProfiles(database: Database): Promise<DeviceProfile[]> {
  const rows = await database.queryRows<{ data: string }>(
    "SELECT data FROM device_profiles ORDER BY rowid",
    [],
  );
  return rows.map(({ data }) => JSON.parse(data));
}

export async function insertDeviceProfile(
  connection: SqlConnection,
  deviceProfile: DeviceProfile,
): Promise<void> {
  await connection.runAsync("INSERT INTO device_profiles (profile_id, data) VALUES (?, ?)", [
    deviceProfile.profileId,
    JSON.stringify(deviceProfile),
  ]);
}

export async function updateDeviceProfile(
  connection: SqlConnection,
  deviceProfile: DeviceProfile,
): Promise<void> {
  await connection.runAsync("UPDATE device_profiles SET data = ? WHERE profile_id = ?", [
    JSON.stringify(deviceProfile),
    deviceProfile.profileId,
  ]);
}

/** Also deletes the profile's records and mutations. */
export async function deleteDeviceProfile(
  connection: SqlConnection,
  profileId: string,
): Promise<void> {
  await connection.runAsync("DELETE FROM device_profiles WHERE profile_id = ?", [profileId]);
}

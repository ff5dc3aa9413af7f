import type { Database, SqlConnection } from "@/services/database/database";
import type { DeviceProfile } from "@/stores/profile-store";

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

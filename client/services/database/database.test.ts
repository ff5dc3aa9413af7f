import { prepareDatabase } from "@/services/database/database";
import { MIGRATIONS } from "@/services/database/migrations";
import { loadPreferences, savePreferences } from "@/services/database/preferences";
import { openTestDatabase } from "@/testing/sqlite";

test("a new database is migrated to the latest version", async () => {
  const database = await prepareDatabase(await openTestDatabase());

  expect(await database.queryRows("PRAGMA user_version", [])).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test("reopening a database keeps its data", async () => {
  const connection = await openTestDatabase();
  await savePreferences(await prepareDatabase(connection), { reminderLeadMinutes: 30 });

  const preferences = await loadPreferences(await prepareDatabase(connection));

  expect(preferences.reminderLeadMinutes).toBe(30);
});

test("a failed transaction does not undo a concurrent one", async () => {
  const database = await prepareDatabase(await openTestDatabase());

  await Promise.allSettled([
    database.runTransaction(() => Promise.reject(new Error("the disk is full"))),
    savePreferences(database, { reminderLeadMinutes: 30 }),
  ]);

  expect((await loadPreferences(database)).reminderLeadMinutes).toBe(30);
});

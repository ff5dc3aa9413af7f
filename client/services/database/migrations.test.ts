import { readdirSync, readFileSync } from "node:fs";

import { createRuntime } from "@/services/runtime";
import { createFakePhone } from "@/testing/fake-phone";

const DUMP_DIRECTORY = "client/services/database/released";

async function openDump(fileName: string) {
  const { services } = await createFakePhone();
  const connection = await services.openDatabase();
  await connection.execAsync(readFileSync(`${DUMP_DIRECTORY}/${fileName}`, "utf8"));
  return createRuntime(services);
}

describe.each(readdirSync(DUMP_DIRECTORY))("the database in %s", (fileName) => {
  test("opens with its records and its unsent change", async () => {
    const runtime = await openDump(fileName);

    expect(runtime.findSession("emma")?.store.getState().records).toMatchObject({
      barn: { name: "Maple Stables" },
      horses: [{ name: "Juniper" }],
      groupClasses: [{ title: "Pony club" }],
      bookings: [{ id: "lesson", note: "Not sent before the update" }],
    });
  });

  test("opens with its preferences", async () => {
    const runtime = await openDump(fileName);

    expect(runtime.store.getState().preferences.reminderLeadMinutes).toBe(30);
  });
});

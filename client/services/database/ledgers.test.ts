import { loadLedgers } from "@/services/database/ledgers";
import { saveRecords } from "@/services/database/records";
import { createRuntime } from "@/services/runtime";
import { buildBooking, buildRecords } from "@/testing/builders";
import { buildPackage } from "@/testing/credit-builders";
import { createFakePhone, installProfile } from "@/testing/fake-phone";

const LESSON = buildBooking();
const PACKAGE = buildPackage();

/** Loads Emma's ledger, and returns a function that loads it again with that earlier result. */
async function loadFirstLedger() {
  const runtime = await createRuntime((await createFakePhone()).services);
  const { database } = runtime;
  const records = buildRecords({ bookings: [LESSON], packages: [PACKAGE] });
  const session = await installProfile(runtime, "owner", records);
  const month = { startDate: "2027-01-01", endDate: "2027-01-31" };
  const request = { clientProfileIds: ["emma"], month, scope: "month" as const };
  const previousLedgers = await loadLedgers(database, session.store.getState(), request);

  async function reloadLedger() {
    const state = session.store.getState();
    return (await loadLedgers(database, state, { ...request, previousLedgers })).get("emma");
  }

  return { database, session, firstLedger: previousLedgers.get("emma"), reloadLedger };
}

test("reuses a ledger whose records are unchanged", async () => {
  const { firstLedger, reloadLedger } = await loadFirstLedger();

  expect(await reloadLedger()).toBe(firstLedger);
});

test("allocates again after a stored booking changes", async () => {
  const { database, reloadLedger } = await loadFirstLedger();

  await database.runTransaction((connection) =>
    saveRecords(connection, "owner", { bookings: [{ ...LESSON, isWaived: true }] }),
  );

  expect(await reloadLedger()).toMatchObject({ lines: [{ result: "waived" }] });
});

test.each([
  {
    draft: { type: "waiveBooking", payload: { bookingId: LESSON.id, isWaived: true } },
    result: "waived",
  },
  { draft: { type: "deletePackage", payload: { packageId: PACKAGE.id } }, result: "toBill" },
] as const)("allocates again after $draft.type is queued", async ({ draft, result }) => {
  const { session, reloadLedger } = await loadFirstLedger();

  await session.enqueueMutations(draft);

  expect(await reloadLedger()).toMatchObject({ lines: [{ result }] });
});

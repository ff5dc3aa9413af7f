// Runs the sync loop through random changes, faults and restarts. MODEL_SEED_COUNT sets how many.
import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";

import { hasErrorCode } from "@/lib/core/api-error";
import { findById, sortByKey } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { listFailedMutations, listScheduleIds } from "@/lib/sync/queue";
import type { ProfileSession } from "@/services/sync/profile-session";
import { TUESDAY } from "@/testing/dates";
import { createFakePhone, type FakePhone } from "@/testing/fake-phone";
import { ErrorReply } from "@/testing/fake-server";
import { startProcess } from "@/testing/killable-process";
import {
  advancePastBackoff,
  buildNewLesson,
  buildSaveHorse,
  listHorseNames,
} from "@/testing/launch-runtime";
import { SyncServer } from "@/testing/sync-server";
import type { BookingRecord } from "@/types/api.generated";
import type { Mutation, MutationDraft } from "@/types/mutations";

const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 100);
const TIMEOUT_MS = 60_000 + SEED_COUNT * 1000;
const INVALID_DRAFT: MutationDraft = { type: "deleteVenue", payload: { venueId: "arena" } };

const USER_ACTIONS = ["save", "delete", "saveInvalid", "book", "move", "note", "cancel"] as const;
const FAULTS = ["loseRequest", "loseResponse", "corruptResponse"] as const;
const OTHER_ACTIONS = [
  "saveElsewhere",
  "bookElsewhere",
  "goOffline",
  "goOnline",
  "restart",
  "wait",
] as const;

interface Step {
  action: (typeof USER_ACTIONS | typeof FAULTS | typeof OTHER_ACTIONS)[number];
  recordIndex: number;
  slotIndex: number;
  /** How far the sync loop gets before the next step, so that a restart can fall on any await. */
  microtaskCount: number;
}

const STEPS = array(
  record<Step>({
    action: constantFrom(...USER_ACTIONS, ...FAULTS, ...OTHER_ACTIONS),
    recordIndex: nat(2),
    slotIndex: nat(4),
    microtaskCount: nat(150),
  }),
  { minLength: 5, maxLength: 60, size: "max" },
);

function getSlot(slotIndex: number) {
  return { date: TUESDAY, start: `${10 + slotIndex}:00`, end: `${11 + slotIndex}:00` };
}

/** Makes the user's changes, and records the result that the user expects of them. */
class UserModel {
  readonly expectedHorseNames = new Set<string>();
  readonly expectedBookingsById = new Map<string, Partial<BookingRecord>>();

  async runStep(
    session: ProfileSession,
    { action, recordIndex, slotIndex }: Step,
    stepIndex: number,
  ) {
    const horseId = `Horse ${recordIndex}`;
    const slot = getSlot(slotIndex);
    const ownBookings = session.store
      .getState()
      .records.bookings.filter(
        ({ id, state }) => state === "booked" && this.expectedBookingsById.has(id),
      );
    const bookingId = ownBookings.at(-1 - (recordIndex % ownBookings.length))?.id;
    if (action === "save") {
      this.expectedHorseNames.add(horseId);
      await session.enqueueMutations(buildSaveHorse(horseId));
    } else if (action === "delete") {
      this.expectedHorseNames.delete(horseId);
      await session.enqueueMutations({ type: "deleteHorse", payload: { horseId } });
    } else if (action === "saveInvalid") {
      await session.enqueueMutations(INVALID_DRAFT);
    } else if (action === "book") {
      await this.bookLesson(session, `lesson-${stepIndex}`, slot);
    } else if (bookingId && action === "move") {
      this.expectFields(bookingId, slot);
      await session.enqueueMutations({
        type: "moveBookings",
        payload: { moves: [{ bookingId, ...slot }] },
      });
    } else if (bookingId && action === "note") {
      const note = `Note ${stepIndex}`;
      this.expectFields(bookingId, { note });
      await session.enqueueMutations({ type: "updateBookingNote", payload: { bookingId, note } });
    } else if (bookingId && action === "cancel") {
      this.expectedBookingsById.delete(bookingId);
      await session.enqueueMutations({
        type: "cancelBookings",
        payload: { bookingIds: [bookingId] },
      });
    }
  }

  private async bookLesson(session: ProfileSession, id: string, slot: ReturnType<typeof getSlot>) {
    try {
      await session.confirmBookings([buildNewLesson({ id, ...slot })]);
      this.expectFields(id, { id, ...slot });
    } catch (error) {
      if (!hasErrorCode(error, "booking_conflict")) throw error;
    }
  }

  private expectFields(bookingId: string, fields: Partial<BookingRecord>) {
    this.expectedBookingsById.set(bookingId, {
      ...this.expectedBookingsById.get(bookingId),
      ...fields,
    });
  }
}

/** Makes each fault in the returned list break one later request, and makes pulls incremental. */
function injectFaults({ server }: FakePhone, syncServer: SyncServer) {
  const faults: Step["action"][] = [];
  function handleWithFault(handleRequest: () => unknown) {
    const fault = faults.shift();
    const response = fault === "loseRequest" ? undefined : handleRequest();
    if (fault === "corruptResponse") return {};
    if (fault) throw new ErrorReply(504, {});
    return response;
  }
  server.setRoute("GET /sync", ({ params }) =>
    handleWithFault(() => syncServer.pullChanges(params.since)),
  );
  server.setRoute("POST /sync", ({ body }) =>
    handleWithFault(() => syncServer.pushMutations(body.mutations)),
  );
  server.setRoute("POST /bookings", ({ body }) =>
    handleWithFault(() => syncServer.createBookings(body)),
  );
  return faults;
}

async function runSteps(steps: Step[]) {
  const phone = await createFakePhone({ isOnline: true });
  const syncServer = new SyncServer(phone.server);
  syncServer.findRefusal = ({ type }) =>
    type === INVALID_DRAFT.type ? { status: "rejected" } : undefined;
  const faults = injectFaults(phone, syncServer);
  const user = new UserModel();
  let app = await startProcess(phone);

  for (const [index, step] of steps.entries()) {
    const { action, slotIndex, microtaskCount } = step;
    if (action === "saveElsewhere" || action === "bookElsewhere") {
      const id = `elsewhere-${index}`;
      const bookings = [buildNewLesson({ id, ...getSlot(slotIndex) })];
      syncServer.applyElsewhere(
        action === "saveElsewhere"
          ? buildSaveHorse(id)
          : { type: "createBookings", payload: { bookings } },
      );
      phone.sockets.at(-1)?.onmessage({ data: JSON.stringify({ revision: syncServer.revision }) });
    } else if (action === "goOffline" || action === "goOnline") {
      phone.setOnline(action === "goOnline");
    } else if (action === "restart") {
      await app.killProcess();
      app = await startProcess(phone);
    } else if (action === "wait") {
      await jest.advanceTimersByTimeAsync(2000);
    } else if (FAULTS.some((fault) => fault === action)) {
      faults.push(action);
    } else {
      await user.runStep(app.session, step, index);
    }
    for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
  }
  await jest.advanceTimersByTimeAsync(0);
  faults.length = 0;
  phone.setOnline(true);
  await advancePastBackoff();
  await app.killProcess();

  const sentMutations: Mutation[] = phone.server
    .listRequests("POST /sync")
    .flatMap(({ body }) => body.mutations);
  return { ...app.session.store.getState(), user, syncServer, sentMutations };
}

function sortById<T extends { id?: string }>(records: T[]) {
  return sortByKey(records, ({ id = "" }) => id);
}

function listModelRecords({ horses, bookings }: BarnRecords) {
  return sortById([...horses, ...bookings]);
}

function isOwnId(id: string) {
  return !id.startsWith("elsewhere");
}

test(
  "every change takes effect or is reported, none is rewritten once sent, and the phone converges",
  () =>
    assert(
      asyncProperty(STEPS, async (steps) => {
        const { queue, records, user, syncServer, sentMutations } = await runSteps(steps);
        const reportedIds = queue.flatMap(({ mutation }) => listScheduleIds(mutation));
        const isUnreported = ({ id = "" }) => !reportedIds.includes(id);
        const bookedLessons = syncServer.records.bookings.filter(
          ({ id, state }) => isOwnId(id) && state === "booked",
        );

        expect(listHorseNames(syncServer.records).filter(isOwnId)).toEqual(
          [...user.expectedHorseNames].sort(),
        );
        expect(sortById(bookedLessons.filter(isUnreported))).toMatchObject(
          sortById([...user.expectedBookingsById.values()].filter(isUnreported)),
        );
        expect(bookedLessons.filter(({ id }) => !user.expectedBookingsById.has(id))).toEqual([]);
        expect(sentMutations).toEqual(sentMutations.map(({ id }) => findById(sentMutations, id)));
        expect(queue).toEqual(listFailedMutations(queue));
        expect(queue.filter(({ outcome }) => outcome?.conflicts.length === 0)).toHaveLength(
          steps.filter(({ action }) => action === "saveInvalid").length,
        );
        expect(listModelRecords(records)).toEqual(listModelRecords(syncServer.records));
      }),
      { seed: 1, numRuns: SEED_COUNT },
    ),
  TIMEOUT_MS,
);

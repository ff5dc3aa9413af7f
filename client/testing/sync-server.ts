import { listInvalidIds } from "@/lib/bookings/stored-conflicts";
import type { BarnRecords } from "@/lib/core/records";
import { applyMutations } from "@/lib/sync/optimistic/apply-mutations";
import { updateRecords } from "@/lib/sync/optimistic/list-edits";
import { listScheduleIds } from "@/lib/sync/queue";
import { generateId } from "@/services/ids";
import { buildPullResponse, buildRecords } from "@/testing/builders";
import { ErrorReply, type FakeServer } from "@/testing/fake-server";
import type { BookingConflict, CreateBookingsPayload, MutationResult } from "@/types/api.generated";
import type { Mutation, MutationDraft } from "@/types/mutations";

/** A model of the server's half of the sync protocol. */
export class SyncServer {
  records = buildRecords();
  revision = 1;
  /** Each mutation that took effect, in order. */
  readonly appliedMutations: Mutation[] = [];
  /** Returns the result of a mutation that must not apply. */
  findRefusal: (mutation: Mutation) => Partial<MutationResult> | undefined = () => undefined;
  private readonly resultsById = new Map<string, MutationResult>();
  private readonly recordsByRevision = new Map<number, BarnRecords>();

  /** The route answers every pull with a snapshot, so that a test can assign `records`. */
  constructor(server: FakeServer) {
    server.setRoute("GET /sync", () => this.pullChanges());
    server.setRoute("POST /sync", ({ body }) => this.pushMutations(body.mutations));
    server.setRoute("GET /bookings", () => ({ items: [], nextCursor: null }));
    server.setRoute("POST /bookings", ({ body }) => this.createBookings(body));
  }

  /** Returns the changes after a revision that an earlier pull reported, or else a snapshot. */
  pullChanges(since = 0) {
    const { records, revision } = this;
    const previousRecords = this.recordsByRevision.get(since);
    this.recordsByRevision.set(revision, records);
    const changes = previousRecords
      ? diffRecords(previousRecords, records)
      : { ...records, isSnapshot: true };
    return buildPullResponse({ ...changes, revision });
  }

  pushMutations(mutations: Mutation[]) {
    this.revision += 1;
    return {
      revision: this.revision,
      results: mutations.map(
        (mutation) => this.resultsById.get(mutation.id) ?? this.processMutation(mutation),
      ),
    };
  }

  createBookings(payload: CreateBookingsPayload) {
    const mutation = buildMutation({ type: "createBookings", payload });
    const conflicts = listConflicts(applyMutations(this.records, [mutation], "emma"), mutation);
    if (conflicts.length > 0) throw new ErrorReply(409, { code: "booking_conflict", conflicts });
    return this.pushMutations([mutation]);
  }

  /** Applies a change from another phone, which `appliedMutations` does not list. */
  applyElsewhere(draft: MutationDraft) {
    const mutation = buildMutation(draft);
    const records = applyMutations(this.records, [mutation], "owner");
    if (listConflicts(records, mutation).length === 0) this.records = records;
    this.revision += 1;
  }

  private processMutation(mutation: Mutation) {
    const result: MutationResult = {
      id: mutation.id,
      status: "applied",
      code: null,
      conflicts: [],
      ...(this.findRefusal(mutation) ?? this.applyMutation(mutation)),
    };
    this.resultsById.set(mutation.id, result);
    return result;
  }

  private applyMutation(mutation: Mutation): Partial<MutationResult> {
    const records = applyMutations(this.records, [mutation], "emma");
    const conflicts = listConflicts(records, mutation);
    if (conflicts.length > 0 && mutation.type === "moveBookings")
      return { status: "rejected", conflicts };
    const bookings = updateRecords(records.bookings, ({ id }) => {
      const conflict = conflicts.find(({ bookingId }) => bookingId === id);
      return conflict && ({ state: "cancelled", conflictCode: conflict.code } as const);
    });
    this.records = { ...records, bookings };
    this.appliedMutations.push(mutation);
    return conflicts.length > 0 ? { status: "conflict", conflicts } : {};
  }
}

function buildMutation(draft: MutationDraft): Mutation {
  return { ...draft, id: generateId(), updatedAt: new Date().toISOString() };
}

/** Reports every broken rule as `trainer_busy`. */
function listConflicts(records: BarnRecords, mutation: Mutation): BookingConflict[] {
  if (mutation.type !== "createBookings" && mutation.type !== "moveBookings") return [];
  return listInvalidIds(records, listScheduleIds(mutation)).map((bookingId) => ({
    bookingId,
    code: "trainer_busy",
  }));
}

/** Compares by identity, since a record that did not change is the same object. */
function diffRecords(previousRecords: BarnRecords, records: BarnRecords) {
  const listAllRecords = (collections: BarnRecords) =>
    Object.values(collections).flat().filter(Boolean);
  const previousSet = new Set(listAllRecords(previousRecords));
  const ids = new Set(listAllRecords(records).map(({ id }) => id));
  const changedCollections = Object.entries(records).map(([collection, value]) => [
    collection,
    Array.isArray(value) ? value.filter((record) => !previousSet.has(record)) : value,
  ]);
  const removedIds = [...previousSet].map(({ id }) => id).filter((id) => !ids.has(id));
  return { ...Object.fromEntries(changedCollections), removedIds };
}

import { applyMutations } from "@/lib/sync/apply-mutations";
import { generateId } from "@/services/ids";
import { buildPullResponse, buildRecords } from "@/testing/builders";
import type { FakeServer } from "@/testing/fake-server";
import type { MutationResult } from "@/types/api.generated";
import type { Mutation } from "@/types/mutations";

/** A model of the server's half of the sync protocol, whose every pull is a snapshot. */
export class SyncServer {
  records = buildRecords();
  revision = 1;
  /** Each mutation that took effect, in order. */
  readonly appliedMutations: Mutation[] = [];
  /** Returns the result of a mutation that must not apply. */
  findRefusal: (mutation: Mutation) => Partial<MutationResult> | undefined = () => undefined;
  private readonly resultsById = new Map<string, MutationResult>();

  constructor(server: FakeServer) {
    server.setRoute("GET /sync", () => this.pullChanges());
    server.setRoute("POST /sync", ({ body }) => this.pushMutations(body.mutations));
    server.setRoute("GET /bookings", () => ({ items: [], nextCursor: null }));
    server.setRoute("POST /bookings", ({ body }) =>
      this.pushMutations([
        { id: generateId(), type: "createBookings", updatedAt: "", payload: body },
      ]),
    );
  }

  pullChanges() {
    return buildPullResponse({ ...this.records, revision: this.revision, isSnapshot: true });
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

  private processMutation(mutation: Mutation) {
    const refusal = this.findRefusal(mutation);
    if (!refusal) {
      this.records = applyMutations(this.records, [mutation], "emma");
      this.appliedMutations.push(mutation);
    }
    const result: MutationResult = {
      id: mutation.id,
      status: "applied",
      code: null,
      conflicts: [],
      ...refusal,
    };
    this.resultsById.set(mutation.id, result);
    return result;
  }
}

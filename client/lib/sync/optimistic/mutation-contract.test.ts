// The app's half of `contract/mutation-cases.json`; the server's stored result is the other.
import { isEqual } from "es-toolkit/predicate/isEqual";
import { readFileSync } from "node:fs";

import type { BarnRecords } from "@/lib/core/records";
import { applyMutations } from "@/lib/sync/optimistic/apply-mutations";
import type { FieldValues } from "@/lib/sync/optimistic/field-edits";
import { buildProfile, buildRecords } from "@/testing/builders";
import type { MutationDraft } from "@/types/mutations";

type ContractCase = MutationDraft & {
  given?: string[];
  actor?: string;
  serverFields?: string[];
  expected: object;
};

const { ignoredFields, cases } = JSON.parse(readFileSync("contract/mutation-cases.json", "utf8"));
const EMPTY_VALUES = ["null", '""', "[]", "false"];
const RECORDS = buildRecords({
  profiles: [buildProfile({ id: "tom", role: "trainer" }), buildProfile({ id: "leo" })],
});

function listGivenCases({ given = [] }: ContractCase): ContractCase[] {
  return [...new Set(given.flatMap((name) => [...listGivenCases(cases[name]), cases[name]]))];
}

function applyCase(records: BarnRecords, contractCase: ContractCase) {
  const mutation = { ...contractCase, id: "mutation", updatedAt: "2027-01-11T13:00:00Z" };
  return applyMutations(records, [mutation], contractCase.actor ?? "owner");
}

function findRecord(records: BarnRecords, path: string): FieldValues | undefined {
  const [collection = "", key] = path.split("/");
  const candidates: FieldValues[] = [new Map(Object.entries(records)).get(collection) ?? []].flat();
  return (
    candidates.find(({ id }) => !key || id === key) ??
    candidates.find((record) => Object.values(record).includes(key))
  );
}

function listChanges(before: FieldValues | undefined, after: FieldValues) {
  return Object.entries(after).filter(([field, value]) =>
    before ? !isEqual(value, before[field]) : !EMPTY_VALUES.includes(JSON.stringify(value)),
  );
}

test.each(Object.entries<ContractCase>(cases))("%s", (_, contractCase) => {
  const { expected, serverFields = [] } = contractCase;
  const before = listGivenCases(contractCase).reduce(applyCase, RECORDS);

  const after = applyCase(before, contractCase);

  const changesByPath = Object.keys(expected).map((path) => {
    const record = findRecord(after, path);
    if (!record) return [path, null];
    const changes = listChanges(findRecord(before, path), record).filter(
      ([field]) => !ignoredFields.includes(field) && !serverFields.includes(field),
    );
    return [path, Object.fromEntries(changes)];
  });
  expect(Object.fromEntries(changesByPath)).toEqual(expected);
});

test("the contract has a case for every mutation type", () => {
  const { PushRequest } = JSON.parse(readFileSync("server/openapi.json", "utf8")).components
    .schemas;
  const expectedTypes = Object.keys(PushRequest.properties.mutations.items.discriminator.mapping);

  const types = Object.values<ContractCase>(cases).map(({ type }) => type);

  expect(new Set(types)).toEqual(new Set(expectedTypes));
});

import type { GroupClassEdit, PushRequest } from "@/types/api.generated";

export type Mutation = PushRequest["mutations"][number];

type Draft<T> = T extends Mutation ? Pick<T, "type" | "payload" | "baseRevision"> : never;

/** A mutation before the queue gives it an id and a time. */
export type MutationDraft = Draft<Mutation>;

/** Every field of a class that its form edits. */
export type GroupClassDetails = Required<GroupClassEdit>;
